import { DEFAULT_REMINDER_MINUTES, definitionOf, isUnfinished } from '@muster/contract';
import type { Step, StepDefinition, Task } from '@muster/contract';
import { NO_DUE, type ListState, type Reason, type TaskRow, type WorkColumns } from './tables';

/** A step as it is stored in a task's `checklist`. */
export type StoredStep = Step & StepDefinition & { rewordedAt?: number };

export const stepsOf = ({ checklist }: Pick<TaskRow, 'checklist'>): StoredStep[] =>
  JSON.parse(checklist).map((step: StoredStep) => ({
    id: step.id,
    ...definitionOf(step),
    rewordedAt: step.rewordedAt,
  }));
export const attachmentsOn = (task: Pick<TaskRow, 'attachments'>): Task['attachments'] => JSON.parse(task.attachments);
export const repeatOf = (task: Pick<TaskRow, 'repeat'>): Task['repeat'] => JSON.parse(task.repeat ?? 'null');
export const reasonOf = (work: Pick<WorkColumns, 'reason'>): Reason | null => JSON.parse(work.reason ?? 'null');

export const listStateOf = ({ status, cause }: WorkColumns): ListState =>
  isUnfinished(status) ? 'unfinished' : (cause ?? status);

/** The lists that figures count. */
export const COUNTED_STATES: ListState[] = ['unfinished', 'done', 'couldNot', 'missed'];

/** Whether an `everyone` task was ended as a whole, rather than by its parts. */
export const isClosed = (task: TaskRow) => task.completedBy !== null || task.cause === 'missed';

export const assignmentKey = (task: Pick<TaskRow, 'assigneeUserId' | 'assigneeGroupId' | 'groupMode'>) =>
  `${task.assigneeUserId} ${task.assigneeGroupId} ${task.groupMode}`;

/** Whose part mirrors the task, unless it is for everyone. */
export const soleAssigneeOf = (task: TaskRow) =>
  task.groupMode === 'everyone' ? null : (task.assigneeUserId ?? task.assigneeGroupId);

/** The creator, if they hear of what happens to the task. A token cannot, and a publisher has the roll-up instead. */
export const followingCreator = (task: TaskRow) => (task.creatorName || task.publicationId ? [] : [task.creatorId]);

/** A published task that people share only because they are in no site's group. They do not read each other's comments. */
export const isAmongStrangers = (task: TaskRow) => task.publicationId !== null && task.assigneeGroupId === null;

export const NOT_STARTED: WorkColumns = {
  status: 'open',
  completedAt: null,
  completedBy: null,
  cause: null,
  review: null,
  reason: null,
};

export const workOf = ({ status, completedAt, completedBy, cause, review, reason }: WorkColumns): WorkColumns => ({
  status,
  completedAt,
  completedBy,
  cause,
  review,
  reason,
});

export const blankTask = (id: string, creatorId: string, createdAt: number): TaskRow => ({
  ...NOT_STARTED,
  id,
  title: '',
  sortTitle: '',
  description: '',
  creatorId,
  creatorName: null,
  assigneeUserId: creatorId,
  assigneeGroupId: null,
  groupMode: null,
  dueAt: NO_DUE,
  dueDate: null,
  timeZone: 'UTC',
  priority: 'normal',
  listState: 'unfinished',
  checkedBy: null,
  hasPeople: 0,
  partsDone: 0,
  partsTotal: 0,
  checklist: '[]',
  attachments: '[]',
  repeat: null,
  seriesId: null,
  slot: null,
  publicationId: null,
  reminderMinutes: DEFAULT_REMINDER_MINUTES,
  remindersFrom: createdAt,
  remindAt: null,
  hasSnoozes: 0,
  source: null,
  commentCount: 0,
  version: 1,
  fieldVersions: '{}',
  createdAt,
  updatedAt: createdAt,
});
