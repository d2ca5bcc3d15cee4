import { MAX_UNREAD_COUNTED, notificationRoutes, type Notification, type Removed } from '@muster/contract';
import { editAnswer, editItems, refetch } from '@/services/offline/cache';
import { tray } from '@/services/push/tray';
import { onServerEvent } from '@/services/realtime/events';
import { useSession } from '@/stores/session';
import { isWanted } from './switches';

const newestFirst = (a: Notification, b: Notification) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1);

/** Counts here instead of asking again, or an alert would bring a request from everyone at once. */
function applyToUnread(id: string, unread: Notification | undefined) {
  let hadMore = false;
  editAnswer(notificationRoutes.unread, {}, ({ count, items: before }) => {
    const others = before.filter((item) => item.id !== id);
    const added = unread ? [{ id, targetId: unread.targetId, link: unread.link }] : [];
    const items = [...added, ...others].slice(0, MAX_UNREAD_COUNTED);
    hadMore = count === MAX_UNREAD_COUNTED && items.length < count;
    return { count: items.length, items };
  });
  if (hadMore) void refetch(notificationRoutes.unread);
}

function applyNotification(changed: Notification | Removed) {
  const present = 'removed' in changed || !isWanted(changed) ? undefined : changed;
  editItems(notificationRoutes.list, {}, (items, { complete }) => {
    const others = items.filter((item) => item.id !== changed.id);
    if (!present) return others;
    const sorted = [present, ...others].sort(newestFirst);
    const isOnLaterPage = !complete && others.length === items.length && sorted.at(-1) === present;
    return isOnLaterPage ? items : sorted;
  });
  const unread = present?.read ? undefined : present;
  applyToUnread(changed.id, unread);
  if (!unread) void tray.dismiss(changed.id);
}

onServerEvent('notification:new', applyNotification);
onServerEvent('notification:update', applyNotification);
onServerEvent('notification:reset', () => {
  for (const route of [notificationRoutes.list, notificationRoutes.unread, notificationRoutes.switches])
    void refetch(route);
});

// Not when the screens close: Android closes them with the app, and the reminders must outlast that.
useSession.subscribe(({ user }, before) => {
  if (before.user && user?.id !== before.user.id) void tray.clear();
});
