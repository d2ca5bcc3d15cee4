import { sortKeyOf } from '../folding';
import type { Task, Work } from './records';
import { shiftDay } from './repeats';
import { isUnfinished } from './rules';
import { personShownIn, PRIORITY_RANKS, sortOf, type TaskSection, type TaskView } from './views';

/** The server's list queries as pure functions, so that a client can place a changed task without asking. */
export interface ViewContext {
  viewerId: string;
  now: number;
  /** The day, as `YYYY-MM-DD`, on which a moment falls on the viewer's calendar. */
  dayOf(time: number | string): string;
}

/** The state that a row shows: in a view of a person that person's part, and otherwise the task's own. */
export const workIn = (view: Pick<TaskView, 'filter' | 'personId'>, task: Task): Work =>
  (personShownIn(view, 'viewer') && task.part) || task;

export function sectionsAt({ now, dayOf }: Omit<ViewContext, 'viewerId'>): (task: Task) => TaskSection {
  const [moment, today] = [new Date(now).toISOString(), dayOf(now)];
  const weekEnd = shiftDay(today, 7);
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
  if (personId === 'departed') return undefined;
  return task.assigneeUserId === personId || task.part?.userId === personId;
}

function fitsWork(work: Work, task: Task, view: TaskView): boolean {
  const { finishedFrom, finishedBefore, timing, cause, review } = view;
  const at = work.completedAt;
  const status = cause ? 'cancelled' : view.status;
  const isCounted = work.status !== 'cancelled' || work.cause !== null;
  return (
    (status ? work.status === status : review ? isCounted : isUnfinished(work.status)) &&
    (!cause || work.cause === cause) &&
    (!review || work.review === review) &&
    (!finishedFrom || (!!at && Date.parse(at) >= Date.parse(finishedFrom))) &&
    (!finishedBefore || (!!at && Date.parse(at) < Date.parse(finishedBefore))) &&
    (!timing || (!!at && isLateAt(at, task) === (timing === 'late')))
  );
}

/** Whether a task belongs in a view, or undefined where only the server can tell. */
export function fitsView(task: Task, view: TaskView, context: ViewContext): boolean | undefined {
  const { viewerId, dayOf } = context;
  const day = task.dueDate ?? (task.dueAt && dayOf(task.dueAt));
  const isInScope = {
    assigned: task.isMine || task.part?.userId === viewerId,
    created: task.creatorId === viewerId && !task.publicationId,
    team: !!task.assigneeGroupId,
  };
  const personId = personShownIn(view, viewerId);
  const lacksTheirPart = view.filter !== 'assigned' && !!personId && task.hasPeople && task.part?.userId !== personId;
  const answers = [
    isInScope[view.filter],
    !view.priority || task.priority === view.priority,
    !view.groupId || task.assigneeGroupId === view.groupId,
    !view.due || sectionsAt(context)(task) === view.due,
    !view.dueFrom || (!!day && day >= view.dueFrom),
    !view.dueTo || (!!day && day <= view.dueTo),
    ...(lacksTheirPart ? [undefined] : [fitsPerson(task, view), fitsWork(workIn(view, task), task, view)]),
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

export function orderOf(view: TaskView): Order {
  return {
    due: by(dueTime),
    priority: by(({ priority }) => PRIORITY_RANKS[priority], dueTime),
    title: by(({ title }) => sortKeyOf(title)),
    newest: reversed(by(({ createdAt }) => createdAt)),
    finished: reversed(by((task) => workIn(view, task).completedAt ?? task.updatedAt)),
  }[sortOf(view)];
}
