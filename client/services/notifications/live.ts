import { notificationRoutes, type Notification, type Removed } from '@muster/contract';
import { editItems, refetch } from '@/services/offline/cache';
import { onServerEvent } from '@/services/realtime/events';

function applyNotification(changed: Notification | Removed) {
  editItems(notificationRoutes.list, {}, (items) => {
    const others = items.filter((item) => item.id !== changed.id);
    return 'removed' in changed ? others : [changed, ...others].sort((a, b) => (a.id < b.id ? 1 : -1));
  });
  void refetch(notificationRoutes.unread);
}

onServerEvent('notification:new', applyNotification);
onServerEvent('notification:update', applyNotification);
onServerEvent('notification:reset', () => {
  void refetch(notificationRoutes.list);
  void refetch(notificationRoutes.unread);
});
