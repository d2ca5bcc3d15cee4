import { HOUR, notificationRoutes, taskRoutes, trackingRoutes, type Task } from '@muster/contract';
import { api } from '@/services/api';
import { cachedChat } from '@/services/chat/chatCache';
import { editAnswer, editItems, keyOf, queryClient } from '@/services/offline/cache';
import { upgradeFormat1With } from '@/services/offline/cachePersistence';
import { useOutbox } from '@/services/offline/outbox';
import { onServerEvent } from '@/services/realtime/events';
import { storedValue } from '@/services/storage/storedValue';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { deviceTimeZone } from '@/utils/dates';
import { taskOutbox } from './changes';
import { dropOutdatedConflict, releaseHeldFinish } from './conflicts';
import { syncAlarmsSoon } from './deviceReminders';
import { cachedTask, COUNT_ROUTES, refetchSoon, storeTask } from './taskCache';
import { upgradeCachedTasks } from './upgradeCache';

const JITTER_MS_PER_MEMBER = 2;
/** Long enough to allow for a device's clock. */
const NEW_MEMBER_MS = HOUR;

/** All members of a group get an event at once, so each waits a random time before it asks the server for more. */
const jitterFor = (groupId?: string | null) =>
  Math.random() * ((groupId && cachedChat(groupId)?.memberCount) || 0) * JITTER_MS_PER_MEMBER;

onServerEvent('task:update', (task) => {
  const delayMs = jitterFor(('removed' in task ? cachedTask(task.id) : task)?.assigneeGroupId);
  storeTask(task, delayMs);
  syncAlarmsSoon(delayMs);
});

// The counts are left alone: every member's tab badge would ask for them each time.
onServerEvent('task:progress', ({ id, version, progress }) => {
  const advanced = (task: Task) => (task.id === id && task.version < version ? { ...task, progress } : task);
  const input = { params: { id } };
  editAnswer(taskRoutes.get, input, advanced);
  editItems(trackingRoutes.list, {}, (tasks) => tasks.map(advanced));
  [taskRoutes.timeline, taskRoutes.part, trackingRoutes.parts].forEach((route) => refetchSoon(route, input));
  refetchSoon(trackingRoutes.workloads);
});

onServerEvent('task:toCheck', () =>
  [taskRoutes.toCheck, taskRoutes.toCheckCount].forEach((route) => refetchSoon(route)),
);

onServerEvent('task:refresh', () => {
  [trackingRoutes.list, taskRoutes.get, ...COUNT_ROUTES].forEach((route) => refetchSoon(route));
  syncAlarmsSoon();
});

// A member's own list, which their tab badge always holds, shows no counts of people and is left alone.
onServerEvent('task:recount', ({ id }) => {
  const delayMs = jitterFor(id);
  for (const filter of ['created', 'team']) refetchSoon(trackingRoutes.list, { query: { filter } }, delayMs);
  for (const task of openedTasksOf(id))
    [taskRoutes.get, trackingRoutes.parts].forEach((route) => refetchSoon(route, { params: { id: task.id } }, delayMs));
  refetchSoon(trackingRoutes.workloads, {}, delayMs);
});

const openedTasksOf = (groupId: string) =>
  queryClient
    .getQueriesData<Task>({ queryKey: keyOf(taskRoutes.get) })
    .flatMap(([, task]) => (task?.assigneeGroupId === groupId ? task : []));

function forgetGroupTasks(groupId: string): void {
  for (const { id } of openedTasksOf(groupId)) storeTask({ id, removed: true });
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
  releaseHeldFinish(entries);
  if (taskOutbox.among([...entries, ...before.entries]).length > 0) syncAlarmsSoon();
});

const sentTimeZone = storedValue<string>('session:taskTimeZone');

/** An all-day task reminds each person in their own morning. If this fails, the next connection tries again. */
function sendTimeZone(): void {
  const timeZone = deviceTimeZone();
  if (sentTimeZone.read() === timeZone) return;
  api(trackingRoutes.setTimeZone, { body: { timeZone } }).then(
    () => sentTimeZone.write(timeZone),
    () => {},
  );
}

useConnection.subscribe(({ state }) => {
  if (state !== 'online') return;
  sendTimeZone();
  syncAlarmsSoon();
});

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'updated' && query.queryKey[0] === notificationRoutes.switches.path) syncAlarmsSoon();
});

upgradeFormat1With((path, data) => upgradeCachedTasks(path, data, useSession.getState().user!.id));
