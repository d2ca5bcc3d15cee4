import { DAY } from '../common';
import { sortKeyOf } from '../folding';
import type { Task, TaskFilter } from './records';
import { isUnfinished, viewerStatus } from './rules';
import { PRIORITY_RANKS, sortOf, type TaskSection, type TaskView } from './views';

/** The server's list queries as pure functions, so that a client can place a changed task without asking. */
export interface ViewContext {
  viewerId: string;
  now: number;
  /** The day, as `YYYY-MM-DD`, on which a moment falls on the viewer's calendar. */
  dayOf(time: number | string): string;
}

/** In a person's own list, their part of an `everyone` task is what counts. */
export const statusIn = (filter: TaskFilter, task: Task) => (filter === 'assigned' ? viewerStatus(task) : task.status);

export function sectionsAt({ now, dayOf }: Omit<ViewContext, 'viewerId'>): (task: Task) => TaskSection {
  const [moment, today] = [new Date(now).toISOString(), dayOf(now)];
  const weekEnd = new Date(Date.parse(today) + 7 * DAY).toISOString().slice(0, 10);
  return ({ dueAt, dueDate }) => {
    if (!dueAt) return 'none';
    if (dueAt < moment) return 'overdue';
    const day = dueDate ?? dayOf(dueAt);
    return day <= today ? 'today' : day <= weekEnd ? 'week' : 'later';
  };
}

export const isLateAt = (finishedAt: string, { dueAt }: Pick<Task, 'dueAt'>) => !!dueAt && finishedAt > dueAt;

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
export function fitsView(task: Task, view: TaskView, context: ViewContext): boolean | undefined {
  const { viewerId, dayOf } = context;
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
    !view.due || sectionsAt(context)(task) === view.due,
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
