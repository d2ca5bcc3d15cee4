import { fitsView, orderOf, taskRoutes, trackingRoutes } from '@muster/contract';
import type { Removed, Route, Task, TaskView } from '@muster/contract';
import { cachedItems, editItems, forget, keyOf, queryClient, refetch, storeAnswer } from '@/services/offline/cache';
import { runWithin } from '@/services/runWithin';
import { useSession } from '@/stores/session';
import { dayOf } from '@/utils/dates';
import { showsOtherPart } from './work';

const REFETCH_WAIT_MS = 400;
export const COUNT_ROUTES = [
  trackingRoutes.counts,
  trackingRoutes.month,
  trackingRoutes.figures,
  trackingRoutes.workloads,
];

export const refetchSoon = (route: Route, input: object = {}, delayMs = 0) =>
  runWithin(REFETCH_WAIT_MS + delayMs, JSON.stringify(keyOf(route, input)), () => void refetch(route, input));

const detailCopy = (id: string) => queryClient.getQueryData<Task>(keyOf(taskRoutes.get, { params: { id } }));

/** The tasks in this device's lists, without the copies that show somebody else's part. */
export function listedTasks(): Task[] {
  const viewerId = useSession.getState().user?.id ?? '';
  return cachedItems(trackingRoutes.list).filter((task) => !showsOtherPart(task, viewerId));
}

/** The newest copy on this device. One from a list lets a task be opened offline. */
export function cachedTask(id: string, detail = detailCopy(id)): Task | undefined {
  const copies = listedTasks().filter((task) => task.id === id);
  return copies.reduce((newest, copy) => (newest && newest.version >= copy.version ? newest : copy), detail);
}

/** Puts a changed task where the server would. One that belongs past the loaded pages is left for its page. */
export function withTaskPlaced(
  tasks: Task[],
  task: Task,
  fits: boolean | undefined,
  view: TaskView,
  complete: boolean,
): Task[] {
  if (fits === undefined)
    return tasks.map((other) => (other.id === task.id && other.part?.userId === task.part?.userId ? task : other));
  const others = tasks.filter(({ id }) => id !== task.id);
  if (!fits) return others;
  const precedes = (other: Task) => orderOf(view)(task, other) <= 0;
  const at = others.findIndex(precedes);
  if (at >= 0) return [...others.slice(0, at), task, ...others.slice(at)];
  return complete || tasks.some(precedes) ? [...others, task] : others;
}

/** Lists are edited in place, so that a change seen by 5,000 people is not followed by 5,000 requests. */
function storeInLists(task: Task | Removed, delayMs: number): void {
  const viewerId = useSession.getState().user?.id;
  if (!viewerId) return;
  editItems(trackingRoutes.list, {}, (tasks, { input, complete }) => {
    if ('removed' in task) return tasks.filter(({ id }) => id !== task.id);
    if (tasks.some(({ id, version }) => id === task.id && version > task.version)) return tasks;
    const view = input.query as TaskView;
    const fits = fitsView(task, view, { viewerId, now: Date.now(), dayOf });
    if (fits === undefined) refetchSoon(trackingRoutes.list, input, delayMs);
    return withTaskPlaced(tasks, task, fits, view, complete);
  });
  COUNT_ROUTES.forEach((route) => refetchSoon(route, {}, delayMs));
}

/** Stores a task from an event or an answer. `delayMs` postpones the requests that this causes. */
export function storeTask(task: Task | Removed, delayMs = 0): void {
  const input = { params: { id: task.id } };
  if ('removed' in task) {
    [taskRoutes.get, taskRoutes.part, taskRoutes.timeline, trackingRoutes.parts].forEach((route) =>
      forget(route, input),
    );
  } else {
    const known = detailCopy(task.id);
    if (known && known.version > task.version) return;
    storeAnswer(taskRoutes.get, input, task);
    if (known?.version !== task.version) void refetch(taskRoutes.timeline, input);
    if (task.hasPeople) [trackingRoutes.parts, taskRoutes.part].forEach((route) => refetchSoon(route, input));
  }
  storeInLists(task, delayMs);
}
