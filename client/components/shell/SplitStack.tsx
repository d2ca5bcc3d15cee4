import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Placeholder, View, type IconName } from '@/components/ui';
import { useWide } from '@/hooks/useWide';
import { PausedWhenCovered } from './PausedWhenCovered';

const STACK_OPTIONS = { headerShown: false };
const pausing = ({ children }: { children: ReactNode }) => <PausedWhenCovered>{children}</PausedWhenCovered>;

/** A notification's target opens in its own tab, where Back by button, key or swipe would stop at that tab's list. */
const returnToNotifications = ({ route }: { route: { params?: { from?: string } } }) => ({
  beforeRemove({ data }: { data: { action: { type: string } } }) {
    if (route.params?.from === 'notifications' && ['GO_BACK', 'POP'].includes(data.action.type))
      router.navigate('/notifications');
  },
});

/** A tab's layout: one stack on a phone, and from 900 px the list with the stack beside it. */
export function SplitStack({ list, listWidth = 400 }: { list?: ReactNode; listWidth?: number }) {
  const showsList = useWide() && list !== undefined;
  return (
    <View className="flex-1 flex-row">
      {showsList && (
        <View className="max-w-[42%] border-r border-hairline" style={{ width: listWidth }}>
          <PausedWhenCovered>{list}</PausedWhenCovered>
        </View>
      )}
      <View className="flex-1">
        <Stack screenOptions={STACK_OPTIONS} screenListeners={returnToNotifications} screenLayout={pausing} />
      </View>
    </View>
  );
}

/** A tab's first screen: the list on a phone, and a prompt where the list already stands beside it. */
export function ListOrPrompt({ list, icon, prompt }: { list: ReactNode; icon: IconName; prompt: string }) {
  if (!useWide()) return list;
  return (
    <View className="flex-1 bg-base">
      <Placeholder icon={icon} title={prompt} />
    </View>
  );
}
