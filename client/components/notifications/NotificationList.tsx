import { Button, Icon, PagedList, PageHeader, Screen, Text, Touchable, View } from '@/components/ui';
import { useMarkNotificationsRead } from '@/hooks/notifications/useMarkNotificationsRead';
import { useNotifications } from '@/hooks/notifications/useNotifications';
import { useNow } from '@/hooks/useNow';
import { openLink } from '@/hooks/useOpen';
import { isOffline } from '@/stores/connection';
import { formatRecent } from '@/utils/dates';
import { AllowNotifications } from './AllowNotifications';
import { KIND_ICONS } from './kinds';

export function NotificationList() {
  const now = useNow();
  const notifications = useNotifications();
  const markRead = useMarkNotificationsRead();
  return (
    <Screen
      header={
        <PageHeader title="Notifications" back="/chats">
          {notifications.items.some((item) => !item.read) && (
            <Button variant="ghost" label="Mark all read" onPress={() => markRead.run(undefined)} />
          )}
        </PageHeader>
      }
    >
      <AllowNotifications className="mx-4 mb-2 max-w-[728px]" />
      <PagedList
        query={notifications}
        items={notifications.items}
        keyExtractor={(item) => item.id}
        empty={{
          icon: 'notifications-none',
          title: 'Nothing new',
          message: 'Mentions, replies, tasks, approvals and alerts appear here.',
        }}
        renderItem={({ item }) => (
          <Touchable
            onPress={() => {
              if (!item.read && !isOffline()) markRead.run([item.id]);
              openLink(`${item.link}${item.link.includes('?') ? '&' : '?'}from=notifications`);
            }}
            className="max-w-[760px] flex-row items-center gap-3 px-4 py-2.5 web:hover:bg-card"
          >
            <View className="h-10 w-10 items-center justify-center rounded-full bg-field">
              <Icon name={KIND_ICONS[item.kind]} size={20} color={item.kind === 'alert' ? 'danger' : 'link'} />
            </View>
            <View className="flex-1">
              <Text weight={item.read ? 'regular' : 'bold'}>{item.title}</Text>
              {/* No other screen has the text of a notice about the account. */}
              <Text tone="muted" numberOfLines={item.kind === 'account' ? undefined : 2}>
                {item.body}
              </Text>
            </View>
            <View className="items-end gap-1.5">
              <Text size="detail" tone="muted">
                {formatRecent(item.createdAt, now)}
              </Text>
              {!item.read && <View role="img" aria-label="Unread" className="h-2.5 w-2.5 rounded-full bg-filled" />}
            </View>
          </Touchable>
        )}
      />
    </Screen>
  );
}
