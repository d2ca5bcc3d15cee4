import type { CancelCause, CheckedBy, GroupMode, Review, StepKind, TaskPriority, TaskStatus } from '@muster/contract';
import type { Flag } from '../platform';

/** Stored as `dueAt` for a task without one, so that it sorts last on the same index. */
export const NO_DUE = Number.MAX_SAFE_INTEGER;

/**
 * Which list something is on, and how it is counted. `cancelled` counts nowhere. A deleted task stays as a marker, so
 * that a late retry cannot bring it back.
 */
export type ListState = 'unfinished' | 'done' | CancelCause | 'cancelled' | 'deleted';

/** What was done with a task or a part. A change of members, assignee or wording leaves it as it is. */
export interface WorkColumns {
  status: TaskStatus;
  /** When it was done or cancelled. */
  completedAt: number | null;
  /** Null if nobody in particular finished it: it was missed, or its status follows from its parts. */
  completedBy: string | null;
  cause: CancelCause | null;
  review: Review | null;
  /** The JSON of a `Reason`. */
  reason: string | null;
}

export interface Reason {
  text: string;
  byId: string;
  at: number;
}

export interface TaskRow extends WorkColumns {
  id: string;
  title: string;
  sortTitle: string;
  description: string;
  creatorId: string;
  /** Set when the creator is an API token, which has no entry in the directory. */
  creatorName: string | null;
  assigneeUserId: string | null;
  assigneeGroupId: string | null;
  groupMode: GroupMode | null;
  dueAt: number;
  dueDate: string | null;
  timeZone: string;
  priority: TaskPriority;
  listState: ListState;
  checkedBy: CheckedBy | null;
  /** Whether it has parts besides one that mirrors it. */
  hasPeople: Flag;
  /** A task that is no longer for everyone keeps its last counts. */
  partsDone: number;
  partsTotal: number;
  /** `checklist`, `attachments`, `repeat`, `source` and `fieldVersions` are JSON. */
  checklist: string;
  attachments: string;
  repeat: string | null;
  seriesId: string | null;
  /** The day that it fills in the schedule of its series or publication, wherever its due date has been moved. */
  slot: string | null;
  publicationId: string | null;
  reminderMinutes: number | null;
  /** When its due time or reminder was set. No reminder is planned for before this. */
  remindersFrom: number;
  /** For someone in the task's own time zone. */
  remindAt: number | null;
  hasSnoozes: Flag;
  source: string | null;
  commentCount: number;
  version: number;
  /** For each aspect, the version and the device that last changed it. */
  fieldVersions: string;
  createdAt: number;
  updatedAt: number;
}

/**
 * One assignee's share of a task. An `everyone` task has a part for each member. Any other has a sole part that mirrors
 * it, whose assignee is its group while it is unclaimed, and keeps the parts of former assignees who finished.
 */
export interface TaskPartRow extends WorkColumns {
  taskId: string;
  assigneeId: string;
  /** These two say that the person is no longer expected to do it: they were excused, or left, or it was reassigned. */
  excusedAt: number | null;
  removedAt: number | null;
  /** While it waits for a check: the creator, or the group whose admins are to check it. */
  checkerId: string | null;
  /** The JSON of the `WorkColumns` of a finished part whose person has been given the whole task since. */
  earlierWork: string | null;
  /** The rest follows from the above and the task, so that lists are read from one index. */
  listState: ListState;
  /** The group or person through whom the assignee sees the task. Leaving a group hides its parts without a write. */
  audienceId: string;
  dueAt: number;
  dueDate: string | null;
  /** These three are set on a sole part only. */
  sortTitle: string | null;
  priority: TaskPriority | null;
  createdAt: number | null;
  fieldVersions: string;
}

/** The `ownerId` of answers that belong to the task rather than to one person's part. */
export const SHARED = '';

/** A step's present answer. Earlier ones are in the timeline. */
export interface TaskAnswerRow {
  taskId: string;
  ownerId: string;
  stepId: string;
  /** The step as it was answered. */
  kind: StepKind;
  stepText: string;
  /** The JSON of a number, a text, a list of attachments, or `true`. */
  value: string;
  outOfRange: Flag;
  answeredBy: string | null;
  answeredAt: number | null;
}

export interface TaskEntryRow {
  id: string;
  taskId: string;
  /** The task's version after this entry, which orders the timeline. */
  version: number;
  actorId: string | null;
  /** A `restricted` entry is shown to its subject and the task's managers; a `private` one to managers only on request. */
  kind: 'comment' | 'change' | 'restricted' | 'private';
  /** The person whose part it is about. */
  subjectId: string | null;
  body: string;
  /** JSON lists. */
  mentions: string;
  changes: string;
  attachments: string;
  /** On a reopening, the JSON of the work as it stood before, so that Undo can bring it back. */
  reopenedWork: string | null;
  createdAt: number;
}

interface TaskSeriesRow {
  id: string;
  /** The JSON of the columns that each occurrence starts from. Its due time anchors the schedule. */
  pattern: string;
  /** The occurrence from which the series was stopped. The schedule is kept, so that stopping can be undone. */
  stoppedBy: string | null;
}

/** Notices that wait to be sent as one. `notice` is the JSON of the first, and `body` lists them all. */
export interface TaskDigestRow {
  digestId: string;
  userId: string;
  key: string;
  count: number;
  body: string;
  notice: string;
}

export interface TaskTemplateRow {
  id: string;
  ownerId: string;
  /** The owner, or the group that it is shared with. Null once deleted. */
  audienceId: string | null;
  title: string;
  description: string;
  priority: TaskPriority;
  checklist: string;
  checkedBy: CheckedBy | null;
}

export interface TaskPreferencesRow {
  userId: string;
  /** The JSON of a `DailySummary`. */
  summary: string | null;
  /** Where their device last said it was. */
  timeZone: string | null;
  /** The feed's token, hashed to look it up and sealed to show it again. */
  feedHash: string | null;
  feedSealed: string | null;
}

declare module '../platform/database/store' {
  interface Tables {
    tasks: TaskRow;
    taskParts: TaskPartRow;
    taskAnswers: TaskAnswerRow;
    taskDigests: TaskDigestRow;
    taskEntries: TaskEntryRow;
    taskSeries: TaskSeriesRow;
    taskSnoozes: { taskId: string; userId: string; until: number };
    taskTemplates: TaskTemplateRow;
    /** A task's words, once for its creator, its assignee and its group, so that a search reads only the viewer's. */
    taskWords: { ownerId: string; taskId: string; words: string };
    taskNudges: { taskId: string; sentAt: number };
    /** People who had created unfinished tasks while disabled, so that admins need not look through every leaver. */
    taskLeavers: { userId: string };
    taskPreferences: TaskPreferencesRow;
  }
}
