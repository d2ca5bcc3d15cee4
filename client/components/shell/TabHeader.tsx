import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, CountBadge, IconButton, Text, Touchable, View } from '@/components/ui';
import { useUnreadNotificationCount } from '@/hooks/shell/useUnreadNotificationCount';
import { useMe } from '@/hooks/useMe';
import { openPath } from '@/hooks/useOpen';
import { StayConnectedOffer } from './PhoneDelivery';

/** The person's avatar, the tab's title, the notifications bell and the tab's own buttons. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  const { top } = useSafeAreaInsets();
  const unread = useUnreadNotificationCount();
  return (
    <View style={{ paddingTop: top }}>
      <View className="min-h-[60px] flex-row items-center px-2.5">
        <View className="flex-row">
          <Touchable
            aria-label="Your profile"
            onPress={() => openPath('/profile')}
            className="h-11 w-11 items-center justify-center"
          >
            <Avatar of={useMe()} size={32} />
          </Touchable>
        </View>
        <Text role="heading" size="header" numberOfLines={1} className="flex-1 pl-2">
          {title}
        </Text>
        <View className="flex-row">
          {children}
          <IconButton
            name="notifications-none"
            label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
            badge={<CountBadge count={unread} />}
            onPress={() => openPath('/notifications')}
          />
        </View>
      </View>
      <StayConnectedOffer />
    </View>
  );
}
