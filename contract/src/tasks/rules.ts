import type { Task, TaskFields, TaskStatus } from './records';

export const isUnfinished = (status: TaskStatus): status is 'open' | 'inProgress' =>
  status === 'open' || status === 'inProgress';

type Statuses = Pick<Task, 'status'> & Partial<Pick<Task, 'myStatus'>>;

/** The status that matters to the viewer: their own part, until the whole is closed without it. */
export const viewerStatus = ({ status, myStatus }: Statuses): TaskStatus =>
  myStatus && (isUnfinished(status) || myStatus === 'done') ? myStatus : status;

export const isOverdue = (task: Pick<Task, 'dueAt' | 'status'>, now: number) =>
  task.dueAt !== null && Date.parse(task.dueAt) < now && isUnfinished(task.status);

/** The request fields that change together, and so clash together. */
export const TASK_ASPECTS = {
  title: ['title'],
  description: ['description'],
  assignee: ['assigneeUserId', 'assigneeGroupId', 'groupMode'],
  due: ['dueAt', 'dueDate', 'timeZone'],
  priority: ['priority'],
  repeat: ['repeat'],
  reminder: ['reminderMinutes'],
  checklist: ['checklist'],
  status: [],
} as const satisfies Record<string, (keyof TaskFields)[]>;
export type TaskAspect = keyof typeof TASK_ASPECTS;

/** What a 409 with the code `editConflict` carries besides its message. */
export interface TaskConflict {
  task: Task;
  conflicts: TaskAspect[];
}

export interface Step {
  id: string;
  text: string;
}

/**
 * Applies the difference between `base` and `mine` to `theirs`. Where both sides changed a step differently, mine is
 * taken and `clashes` is set.
 */
export function mergeSteps(base: Step[], mine: Step[], theirs: Step[]): { steps: Step[]; clashes: boolean } {
  const textsOf = (steps: Step[]) => new Map(steps.map(({ id, text }) => [id, text]));
  const [was, my, their] = [textsOf(base), textsOf(mine), textsOf(theirs)];
  const orderOf = (steps: Step[]) => steps.flatMap(({ id }) => (was.has(id) && my.has(id) ? id : [])).join();
  const [leading, following] = orderOf(base) === orderOf(mine) ? [theirs, mine] : [mine, theirs];
  const ids = leading.map(({ id }) => id);
  following.forEach(({ id }, at) => {
    if (!ids.includes(id)) ids.splice(at === 0 ? 0 : ids.indexOf(following[at - 1]!.id) + 1, 0, id);
  });

  const changedByMe = (id: string) => my.get(id) !== was.get(id);
  return {
    steps: ids.flatMap((id) => {
      const text = (changedByMe(id) ? my : their).get(id);
      return text === undefined ? [] : { id, text };
    }),
    clashes: ids.some((id) => changedByMe(id) && their.get(id) !== was.get(id) && their.get(id) !== my.get(id)),
  };
}

export interface TaskViewer {
  userId: string;
  /** In the task's group. */
  role: 'member' | 'admin' | null;
  /** Whether they have a part that counts in an `everyone` task. */
  hasPart: boolean;
}

type Ownership = Pick<Task, 'creatorId' | 'assigneeUserId' | 'groupMode' | 'status'>;

export function isAssignee(task: Ownership, { userId, role, hasPart }: TaskViewer): boolean {
  if (task.groupMode === 'everyone') return hasPart;
  return task.assigneeUserId ? task.assigneeUserId === userId : role !== null;
}

/** The table of roles and actions, for someone who can see the task. */
export function taskAbilities(task: Ownership, viewer: TaskViewer): Task['can'] {
  const isCreator = task.creatorId === viewer.userId;
  const forEveryone = task.groupMode === 'everyone';
  const unfinished = isUnfinished(task.status);
  const isNamedAssignee = task.assigneeUserId === viewer.userId;
  const assigned = isAssignee(task, viewer);
  return {
    edit: isCreator,
    delete: isCreator,
    manage: isCreator || viewer.role === 'admin',
    changeStatus: assigned || (isCreator && !forEveryone),
    close: isCreator && forEveryone,
    attach: assigned || isCreator,
    claim: unfinished && task.groupMode === 'anyone' && !task.assigneeUserId && viewer.role !== null,
    release: unfinished && task.groupMode === 'anyone' && isNamedAssignee,
    handBack: unfinished && isNamedAssignee && !isCreator,
  };
}
