import { isUnfinished, PRIORITY_RANKS, sortKeyOf, sortOf, viewerStatus } from '@muster/contract';
import type { Task, TaskFilter, TaskSection, TaskView } from '@muster/contract';
import { addDays, dayOf, localMoment } from '@/utils/dates';

/** Among a person's own tasks, their part of an `everyone` task is what counts. */
export const statusIn = (filter: TaskFilter, task: Task) => (filter === 'assigned' ? viewerStatus(task) : task.status);

/** Sorts tasks into sections by comparing text alone, since a list may hold thousands. */
export function sectionsAt(now: number): (task: Task) => TaskSection {
  const moment = new Date(now).toISOString();
  function dueBefore(days: number) {
    const day = addDays(dayOf(now), days);
    const start = localMoment(day).toISOString();
    return ({ dueAt, dueDate }: Task) => (dueDate ? dueDate < day : dueAt! < start);
  }
  const [isToday, isThisWeek] = [dueBefore(1), dueBefore(8)];
  return (task) => {
    if (!task.dueAt) return 'none';
    if (task.dueAt < moment) return 'overdue';
    return isToday(task) ? 'today' : isThisWeek(task) ? 'week' : 'later';
  };
}

export const isLateAt = (finishedAt: string, { dueAt }: Task) => !!dueAt && finishedAt > dueAt;

function fitsPerson(task: Task, { filter, personId }: TaskView): boolean | undefined {
  if (!personId) return true;
  if (filter === 'assigned') return task.creatorId === personId;
  if (personId === 'nobody') return task.groupMode === 'anyone' && !task.assigneeUserId;
  return personId === 'departed' || task.groupMode === 'everyone' ? undefined : task.assigneeUserId === personId;
}

function fitsFinish(task: Task, { finishedFrom, finishedBefore, timing }: TaskView, isAboutPart: boolean) {
  if (!finishedFrom && !finishedBefore && !timing) return true;
  if (isAboutPart) return undefined;
  const at = task.completedAt;
  return (
    !!at &&
    (!finishedFrom || Date.parse(at) >= Date.parse(finishedFrom)) &&
    (!finishedBefore || Date.parse(at) < Date.parse(finishedBefore)) &&
    (!timing || isLateAt(at, task) === (timing === 'late'))
  );
}

/** Whether a task belongs in a view, or undefined where only the server can tell. */
export function fitsView(task: Task, view: TaskView, viewerId: string, now: number): boolean | undefined {
  const status = statusIn(view.filter, task);
  const day = task.dueDate ?? (task.dueAt && dayOf(task.dueAt));
  const isOwn = {
    assigned: task.isMine || !!task.myStatus,
    created: task.creatorId === viewerId,
    team: !!task.assigneeGroupId,
  };
  const isAboutPart = task.groupMode === 'everyone' && (view.filter === 'assigned' || !!view.personId);
  const isAboutAnotherPart = isAboutPart && view.filter !== 'assigned';
  const answers = [
    isOwn[view.filter],
    isAboutAnotherPart || (view.status ? status === view.status : isUnfinished(status)),
    !view.priority || task.priority === view.priority,
    !view.groupId || task.assigneeGroupId === view.groupId,
    !view.due || sectionsAt(now)(task) === view.due,
    !view.dueFrom || (!!day && day >= view.dueFrom),
    !view.dueTo || (!!day && day <= view.dueTo),
    fitsPerson(task, view),
    fitsFinish(task, view, isAboutPart),
    view.q ? undefined : true,
  ];
  return answers.includes(false) ? false : answers.includes(undefined) ? undefined : true;
}

type Order = (a: Task, b: Task) => number;

const ascending = <Key>(a: Key, b: Key) => (a < b ? -1 : a > b ? 1 : 0);
const by =
  (...keys: ((task: Task) => string | number)[]): Order =>
  (a, b) =>
    keys.reduce((order, key) => order || ascending(key(a), key(b)), 0) || ascending(a.id, b.id);
const reversed =
  (order: Order): Order =>
  (a, b) =>
    order(b, a);
const dueTime = ({ dueAt }: Task) => dueAt ?? 'never';

const ORDERS: Record<ReturnType<typeof sortOf>, Order> = {
  due: by(dueTime),
  priority: by(({ priority }) => PRIORITY_RANKS[priority], dueTime),
  title: by(({ title }) => sortKeyOf(title)),
  newest: reversed(by(({ createdAt }) => createdAt)),
  finished: reversed(by((task) => task.completedAt ?? task.updatedAt)),
};

export const orderOf = (view: TaskView) => ORDERS[sortOf(view)];

/** Puts a changed task where the server would. One that belongs past the loaded pages is left for its page. */
export function withTaskPlaced(
  tasks: Task[],
  task: Task,
  fits: boolean | undefined,
  view: TaskView,
  complete: boolean,
): Task[] {
  if (fits === undefined) return tasks.map((other) => (other.id === task.id ? task : other));
  const others = tasks.filter(({ id }) => id !== task.id);
  if (!fits) return others;
  const precedes = (other: Task) => orderOf(view)(task, other) <= 0;
  const at = others.findIndex(precedes);
  if (at >= 0) return [...others.slice(0, at), task, ...others.slice(at)];
  return complete || tasks.some(precedes) ? [...others, task] : others;
}
