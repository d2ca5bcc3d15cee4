import type { Task, TaskFields, TaskStatus } from './records';

export const isUnfinished = (status: TaskStatus): status is 'open' | 'inProgress' =>
  status === 'open' || status === 'inProgress';

type Statuses = Pick<Task, 'status'> & Partial<Pick<Task, 'myStatus' | 'cause'>>;

/** The status that matters to the viewer: on an `everyone` task their own part's, unless the whole was called off. */
export function viewerStatus({ status, myStatus, cause }: Statuses): TaskStatus {
  if (!myStatus || isUnfinished(status)) return myStatus ?? status;
  return myStatus === 'done' && (status === 'done' || cause) ? 'done' : 'cancelled';
}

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
  checkedBy: ['checkedBy'],
  status: [],
} as const satisfies Record<string, (keyof TaskFields)[]>;
export type TaskAspect = keyof typeof TASK_ASPECTS;

/** What a 409 with the code `editConflict` carries besides its message. */
export interface TaskConflict {
  task: Task;
  conflicts: TaskAspect[];
}

export interface TaskViewer {
  userId: string;
  /** In the task's group. */
  role: 'member' | 'admin' | null;
  /** Whether they have a part that counts in an `everyone` task. */
  hasPart: boolean;
  /** Whether the work shown waits for a check that they may make. */
  isChecker?: boolean;
}

type Ownership = Pick<Task, 'creatorId' | 'assigneeUserId' | 'groupMode' | 'status'> &
  Partial<Pick<Task, 'publicationId'>>;

export function isAssignee(task: Ownership, { userId, role, hasPart }: TaskViewer): boolean {
  if (task.groupMode === 'everyone') return hasPart;
  return task.assigneeUserId ? task.assigneeUserId === userId : role !== null;
}

/** The table of roles and actions, for someone who can see the task. */
export function taskAbilities(task: Ownership, viewer: TaskViewer): Task['can'] {
  // A copy of a published task is changed through its publication.
  const isCreator = task.creatorId === viewer.userId && !task.publicationId;
  const forEveryone = task.groupMode === 'everyone';
  const unfinished = isUnfinished(task.status);
  const isNamedAssignee = task.assigneeUserId === viewer.userId;
  const assigned = isAssignee(task, viewer);
  // People with no site share a published task but no group, and a file on it would be seen by them all.
  const isAmongStrangers = forEveryone && viewer.role === null;
  return {
    edit: isCreator,
    delete: isCreator,
    manage: isCreator || viewer.role === 'admin',
    changeStatus: assigned || (isCreator && !forEveryone),
    close: isCreator && forEveryone,
    attach: isCreator || (assigned && !isAmongStrangers),
    claim: unfinished && task.groupMode === 'anyone' && !task.assigneeUserId && viewer.role !== null,
    release: unfinished && task.groupMode === 'anyone' && isNamedAssignee,
    handBack: unfinished && isNamedAssignee && !isCreator,
    review: viewer.isChecker ?? false,
  };
}
