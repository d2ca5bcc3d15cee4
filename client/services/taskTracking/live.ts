import { HOUR, taskRoutes, trackingRoutes, type Removed, type Route, type Task, type TaskView } from '@muster/contract';
import { cachedItems, editAnswer, editItems, forget, keyOf, refetch } from '@/services/offline/cache';
import { onServerEvent } from '@/services/realtime/events';
import { runWithin } from '@/services/runWithin';
import { onTaskStored, registerTaskFinder } from '@/services/tasks/live';
import { useSession } from '@/stores/session';
import { fitsView, placed } from './viewRules';

const REFETCH_WAIT_MS = 400;
/** Long enough to allow for a device's clock. */
const NEWCOMER_MS = HOUR;
const COUNTED = [trackingRoutes.counts, trackingRoutes.month, trackingRoutes.figures, trackingRoutes.workloads];

const refetchSoon = (route: Route, input: object = {}, turnMs = 0) =>
  runWithin(REFETCH_WAIT_MS + turnMs, JSON.stringify(keyOf(route, input)), () => void refetch(route, input));

/** Most lists are edited in place, so that a change seen by 5,000 people is not followed by 5,000 requests. */
function storeInLists(task: Task | Removed, turnMs: number): void {
  const viewerId = useSession.getState().user?.id;
  if (!viewerId) return;
  editItems(trackingRoutes.list, {}, (tasks, { input, complete }) => {
    if ('removed' in task) return tasks.filter(({ id }) => id !== task.id);
    if (tasks.some(({ id, version }) => id === task.id && version > task.version)) return tasks;
    const view = input.query as TaskView;
    const fits = fitsView(task, view, viewerId, Date.now());
    if (fits === undefined) refetchSoon(trackingRoutes.list, input, turnMs);
    return placed(tasks, task, fits, view, complete);
  });
  COUNTED.forEach((route) => refetchSoon(route, {}, turnMs));
  const about = { params: { id: task.id } };
  if ('removed' in task) forget(trackingRoutes.parts, about);
  else if (task.progress) refetchSoon(trackingRoutes.parts, about);
}

onTaskStored(storeInLists);
registerTaskFinder((id) => cachedItems(trackingRoutes.list).find((task) => task.id === id));

// The counts are left alone: every member's tab badge would ask for them each time.
onServerEvent('task:progress', ({ id, version, progress }) => {
  const advanced = (task: Task) => (task.id === id && task.version < version ? { ...task, progress } : task);
  const about = { params: { id } };
  editAnswer(taskRoutes.get, about, advanced);
  editItems(trackingRoutes.list, {}, (tasks) => tasks.map(advanced));
  [taskRoutes.timeline, trackingRoutes.parts].forEach((route) => refetchSoon(route, about));
  refetchSoon(trackingRoutes.workloads);
});

onServerEvent('conversation:update', (chat) => {
  const hasLeft = 'removed' in chat;
  if (hasLeft) editItems(trackingRoutes.list, {}, (tasks) => tasks.filter((task) => task.assigneeGroupId !== chat.id));
  // No event brings a newcomer the tasks that the group already had.
  const hasJoined = !hasLeft && chat.kind === 'group' && Date.now() - Date.parse(chat.joinedAt) < NEWCOMER_MS;
  if (hasLeft || hasJoined) [trackingRoutes.list, ...COUNTED].forEach((route) => refetchSoon(route));
});

onServerEvent('notification:new', (notification) => {
  if ('targetType' in notification && notification.targetType === 'taskHandover') refetchSoon(trackingRoutes.list);
});
