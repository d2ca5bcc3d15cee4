import { useIsFocused } from '@react-navigation/native';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { useInterruptedCamera } from '@/hooks/files/useInterruptedCamera';
import { useTrayTaps } from '@/hooks/useTrayTaps';
import { useWide } from '@/hooks/useWide';
import { AlertBar } from './AlertBar';
import { MainNavigation } from './MainNavigation';
import { OfflineLists } from './OfflineLists';
import { PathFollower } from './PathFollower';
import { View } from '@/components/ui';

/** On the web the navigator only covers inactive tabs, which would leave them within the keyboard's reach. */
function OnlyWhenFocused({ children }: { children: ReactNode }) {
  return <View style={{ flex: 1, display: useIsFocused() ? 'flex' : 'none' }}>{children}</View>;
}

export function SignedInTabs() {
  const wide = useWide();
  useTrayTaps();
  useInterruptedCamera();
  return (
    <View className="flex-1">
      <AlertBar>
        {wide && <ConnectionBanner />}
        <Tabs
          backBehavior="history"
          tabBar={(props) => <MainNavigation {...props} />}
          screenLayout={({ children }) => <OnlyWhenFocused>{children}</OnlyWhenFocused>}
          screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
        />
      </AlertBar>
      <PathFollower />
      <OfflineLists />
    </View>
  );
}
