import { HOUR, notificationRoutes, taskRoutes, trackingRoutes, type Task } from '@muster/contract';
import { cachedChat } from '@/services/chat/chatCache';
import { editAnswer, editItems, keyOf, queryClient } from '@/services/offline/cache';
import { useOutbox } from '@/services/offline/outbox';
import { onServerEvent } from '@/services/realtime/events';
import { useConnection } from '@/stores/connection';
import { taskOutbox } from './changes';
import { dropOutdatedConflict } from './conflicts';
import { syncAlarmsSoon } from './deviceReminders';
import { cachedTask, COUNT_ROUTES, refetchSoon, storeTask } from './taskCache';

const JITTER_MS_PER_MEMBER = 2;
/** Long enough to allow for a device's clock. */
const NEW_MEMBER_MS = HOUR;

// All members of a group get this event at once, so each waits a random time before refetching counts and reminders.
onServerEvent('task:update', (task) => {
  const groupId = ('removed' in task ? cachedTask(task.id) : task)?.assigneeGroupId;
  const members = (groupId && cachedChat(groupId)?.memberCount) || 0;
  const delayMs = Math.random() * members * JITTER_MS_PER_MEMBER;
  storeTask(task, delayMs);
  syncAlarmsSoon(delayMs);
});

// The counts are left alone: every member's tab badge would ask for them each time.
onServerEvent('task:progress', ({ id, version, progress }) => {
  const advanced = (task: Task) => (task.id === id && task.version < version ? { ...task, progress } : task);
  const input = { params: { id } };
  editAnswer(taskRoutes.get, input, advanced);
  editItems(trackingRoutes.list, {}, (tasks) => tasks.map(advanced));
  [taskRoutes.timeline, trackingRoutes.parts].forEach((route) => refetchSoon(route, input));
  refetchSoon(trackingRoutes.workloads);
});

function forgetGroupTasks(groupId: string): void {
  for (const [, task] of queryClient.getQueriesData<Task>({ queryKey: keyOf(taskRoutes.get) })) {
    if (task?.assigneeGroupId === groupId) storeTask({ id: task.id, removed: true });
  }
  editItems(trackingRoutes.list, {}, (tasks) => tasks.filter((task) => task.assigneeGroupId !== groupId));
  syncAlarmsSoon();
}

onServerEvent('conversation:update', (chat) => {
  const hasLeft = 'removed' in chat;
  if (hasLeft) forgetGroupTasks(chat.id);
  // No event brings a new member the tasks that the group already had.
  const hasJoined = !hasLeft && chat.kind === 'group' && Date.now() - Date.parse(chat.joinedAt) < NEW_MEMBER_MS;
  if (hasLeft || hasJoined) [trackingRoutes.list, ...COUNT_ROUTES].forEach((route) => refetchSoon(route));
});

onServerEvent('notification:new', (notification) => {
  if ('targetType' in notification && notification.targetType === 'taskHandover') refetchSoon(trackingRoutes.list);
});

useOutbox.subscribe(({ entries }, before) => {
  dropOutdatedConflict(entries);
  if (taskOutbox.among([...entries, ...before.entries]).length > 0) syncAlarmsSoon();
});
useConnection.subscribe(({ state }) => state === 'online' && syncAlarmsSoon());
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'updated' && query.queryKey[0] === notificationRoutes.switches.path) syncAlarmsSoon();
});
