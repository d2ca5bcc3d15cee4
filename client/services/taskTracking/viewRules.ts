import { isUnfinished, PRIORITY_RANKS, viewerStatus } from '@muster/contract';
import type { Task, TaskSection, TaskView } from '@muster/contract';
import { addDays, dayOf } from '@/utils/dates';

/** Among a person's own tasks, their part of an `everyone` task is what counts. */
export const statusIn = ({ filter }: TaskView, task: Task) =>
  filter === 'assigned' ? viewerStatus(task) : task.status;

const dueTime = ({ dueAt }: Task) => (dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER);
const dueDay = ({ dueAt, dueDate }: Task) => dueDate ?? (dueAt && dayOf(dueAt));

export function sectionOf(task: Task, now: number): TaskSection {
  const [day, today] = [dueDay(task), dayOf(now)];
  if (!day) return 'none';
  if (dueTime(task) < now) return 'overdue';
  return day <= today ? 'today' : day <= addDays(today, 7) ? 'week' : 'later';
}

/** Whether a task belongs in a view, or undefined where only the server can tell. */
export function fitsView(task: Task, view: TaskView, viewerId: string, now: number): boolean | undefined {
  const [status, day] = [statusIn(view, task), dueDay(task)];
  const isOwn = {
    assigned: task.isMine || !!task.myStatus,
    created: task.creatorId === viewerId,
    team: !!task.assigneeGroupId,
  };
  const isAboutAnotherPart = view.filter !== 'assigned' && !!view.personId && task.groupMode === 'everyone';
  const fits =
    isOwn[view.filter] &&
    (isAboutAnotherPart || (view.status ? status === view.status : isUnfinished(status))) &&
    (!view.priority || task.priority === view.priority) &&
    (!view.groupId || task.assigneeGroupId === view.groupId) &&
    (!view.due || sectionOf(task, now) === view.due) &&
    (!view.dueFrom || (!!day && day >= view.dueFrom)) &&
    (!view.dueTo || (!!day && day <= view.dueTo));
  return (
    fits && (view.q || view.personId || view.timing || view.finishedFrom || view.finishedBefore ? undefined : true)
  );
}

const ascending = <Key>(a: Key, b: Key) => (a < b ? -1 : a > b ? 1 : 0);
const finishedAt = (task: Task) => task.completedAt ?? task.updatedAt;

const ORDERS: Record<NonNullable<TaskView['sort']> | 'finished', (a: Task, b: Task) => number> = {
  due: (a, b) => dueTime(a) - dueTime(b),
  priority: (a, b) => PRIORITY_RANKS[a.priority] - PRIORITY_RANKS[b.priority] || dueTime(a) - dueTime(b),
  title: (a, b) => ascending(a.title.toLowerCase(), b.title.toLowerCase()),
  newest: (a, b) => ascending(b.createdAt, a.createdAt),
  finished: (a, b) => ascending(finishedAt(b), finishedAt(a)),
};

/** Puts a changed task where the server would. One that belongs past the loaded pages is left for its page. */
export function placed(
  tasks: Task[],
  task: Task,
  fits: boolean | undefined,
  view: TaskView,
  complete: boolean,
): Task[] {
  if (fits === undefined) return tasks.map((other) => (other.id === task.id ? task : other));
  const others = tasks.filter(({ id }) => id !== task.id);
  if (!fits) return others;
  const order = ORDERS[view.sort ?? (view.status === 'done' ? 'finished' : 'due')];
  const precedes = (other: Task) => (order(task, other) || ascending(task.id, other.id)) <= 0;
  const at = others.findIndex(precedes);
  if (at >= 0) return [...others.slice(0, at), task, ...others.slice(at)];
  return complete || tasks.some(precedes) ? [...others, task] : others;
}
