import { isUnfinished, type GroupMode, type TaskPriority, type TaskStatus } from '@muster/contract';
import type { Flag } from '../platform';

/** Stored as `dueAt` for a task without one, so that it sorts last on the same index. */
export const NO_DUE = Number.MAX_SAFE_INTEGER;

/** Which list something is on. A deleted task stays as a marker, so that a late retry cannot bring it back. */
export type ListState = 'unfinished' | 'done' | 'cancelled' | 'deleted';
export const listStateOf = (status: TaskStatus): ListState => (isUnfinished(status) ? 'unfinished' : status);

export interface TaskRow {
  id: string;
  title: string;
  sortTitle: string;
  description: string;
  creatorId: string;
  assigneeUserId: string | null;
  assigneeGroupId: string | null;
  groupMode: GroupMode | null;
  dueAt: number;
  dueDate: string | null;
  timeZone: string;
  priority: TaskPriority;
  status: TaskStatus;
  listState: ListState;
  /** When it was done or cancelled. */
  completedAt: number | null;
  /** Null on an `everyone` task that became done because all of its parts did. */
  completedBy: string | null;
  partsDone: number;
  partsTotal: number;
  /** `checklist`, `attachments`, `repeat`, `source` and `fieldVersions` are JSON. */
  checklist: string;
  attachments: string;
  repeat: string | null;
  seriesId: string | null;
  reminderMinutes: number | null;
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
 * Who is to do a task. An `everyone` task has a part for each member. Any other has one part that mirrors it, held by
 * its assignee or, while unclaimed, by its group.
 */
export interface TaskPartRow {
  taskId: string;
  assigneeId: string;
  groupId: string | null;
  participation: 'counted' | 'excused' | 'left';
  status: TaskStatus;
  /** `cancelled` if excused, or unfinished when the whole was closed; `deleted` if the assignee has left. */
  listState: ListState;
  dueAt: number;
  dueDate: string | null;
  completedAt: number | null;
  /** These three are copied from a task with one assignee, so that lists sort without reading it. */
  sortTitle: string | null;
  priority: TaskPriority | null;
  createdAt: number | null;
  /** A JSON list of the steps that this member has ticked. */
  ticks: string;
  fieldVersions: string;
}

export interface TaskEntryRow {
  id: string;
  taskId: string;
  /** The task's version after this entry, which orders the timeline. */
  version: number;
  actorId: string | null;
  /** A member's own ticks on an `everyone` task are shown to them alone. */
  kind: 'comment' | 'change' | 'private';
  body: string;
  /** JSON lists. */
  mentions: string;
  changes: string;
  createdAt: number;
}

interface TaskSeriesRow {
  id: string;
  /** The JSON of the columns that each occurrence starts from. Its due time anchors the schedule. */
  pattern: string;
  /** The occurrence whose deletion stopped the series. Restoring it resumes the series. */
  stoppedBy: string | null;
  latestTaskId: string;
  /** When the schedule had the latest occurrence due, wherever it has been moved since. */
  latestSlot: number;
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
}

export interface TaskPreferencesRow {
  userId: string;
  /** The JSON of a `DailySummary`. */
  summary: string | null;
  /** The feed's token, hashed to look it up and sealed to show it again. */
  feedHash: string | null;
  feedSealed: string | null;
}

declare module '../platform/database/store' {
  interface Tables {
    tasks: TaskRow;
    taskParts: TaskPartRow;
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
