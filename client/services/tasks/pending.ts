import {
  ALL_DAY_REMINDER_HOUR,
  DEFAULT_REMINDER_MINUTES,
  isAssignee,
  isUnfinished,
  mergeSteps,
  MINUTE,
  MINUTES_PER_DAY,
  taskAbilities,
  unanswered,
  viewerStatus,
} from '@muster/contract';
import type { Attachment, ChangeOrigin, PersonRef, Step, Task, TaskFields, TaskStatus } from '@muster/contract';
import { addDays, deviceTimeZone, localMoment } from '@/utils/dates';

export type Fields = Partial<Omit<TaskFields, 'checklist'>> & { checklist?: Step[] };

/** How to draw an assignee before the server has answered. */
export type Names = Partial<Pick<Task, 'assignee' | 'groupName'>>;

export interface EditOptions {
  names?: Names;
  baseChecklist?: Step[];
  scope?: 'task' | 'series';
}

/** What only a new task can be given. */
export interface NewTaskLinks {
  attachments?: Attachment[];
  /** The chat message that it links back to. */
  messageId?: string;
}

export type TaskAction =
  | ({ type: 'create'; fields: Fields & { title: string }; names: Names } & NewTaskLinks)
  | ({ type: 'edit'; fields: Fields; baseVersion: number } & EditOptions)
  | { type: 'status'; status: TaskStatus; scope: 'mine' | 'task'; baseVersion: number }
  | { type: 'tick'; itemId: string; done: boolean }
  | { type: 'comment'; body: string; mentioned: { id: string; name: string }[] }
  | { type: 'delete'; scope?: 'task' | 'series' }
  | { type: 'restore' };

export type TaskChange = TaskAction & { taskId: string; title: string; origin: ChangeOrigin };

function reminderOf({ dueAt, dueDate, reminderMinutes }: Task): string | null {
  if (!dueAt || reminderMinutes === null) return null;
  if (!dueDate) return new Date(Date.parse(dueAt) - reminderMinutes * MINUTE).toISOString();
  const morning = localMoment(addDays(dueDate, -Math.floor(reminderMinutes / MINUTES_PER_DAY)));
  return new Date(morning.setHours(ALL_DAY_REMINDER_HOUR)).toISOString();
}

function withAssignee(task: Task, fields: Fields, names: Names, me: PersonRef): Task {
  if (fields.assigneeUserId === undefined && fields.assigneeGroupId === undefined) return task;
  const { assigneeGroupId = task.assigneeGroupId } = fields;
  const assigneeUserId = fields.assigneeUserId ?? (assigneeGroupId ? null : me.id);
  const groupMode = assigneeGroupId ? (fields.groupMode ?? 'anyone') : null;
  const moved: Task = {
    ...task,
    assigneeUserId,
    assigneeGroupId,
    groupMode,
    assignee: assigneeUserId === me.id ? me : (names.assignee ?? null),
    groupName: assigneeGroupId ? (names.groupName ?? task.groupName) : null,
    myStatus: groupMode === 'everyone' ? 'open' : null,
    part: null,
    progress: null,
  };
  const role = assigneeGroupId && (task.can.manage ? 'admin' : 'member');
  const relation = { userId: me.id, role: role || null, hasPart: groupMode === 'everyone' } as const;
  return { ...moved, isMine: isAssignee(moved, relation), can: taskAbilities(moved, relation) };
}

function withFields(task: Task, fields: Fields, { names = {}, baseChecklist }: EditOptions, me: PersonRef): Task {
  const { title = task.title, description = task.description, priority = task.priority } = fields;
  const { repeat = task.repeat, reminderMinutes = task.reminderMinutes, dueAt, dueDate } = fields;
  const edited = { ...withAssignee(task, fields, names, me), title, description, priority, repeat, reminderMinutes };
  if (fields.checklist) {
    const { steps } = mergeSteps(baseChecklist ?? task.checklist, fields.checklist, task.checklist);
    edited.checklist = steps.map((step) => ({
      ...(task.checklist.find(({ id, kind }) => id === step.id && kind === step.kind) ?? unanswered(step)),
      ...step,
    }));
  }
  if (dueAt !== undefined || dueDate !== undefined) {
    edited.dueDate = dueDate ?? null;
    edited.dueAt = dueDate ? new Date(localMoment(addDays(dueDate, 1)).getTime() - 1).toISOString() : (dueAt ?? null);
  }
  const retimed = edited.dueAt !== task.dueAt || reminderMinutes !== task.reminderMinutes;
  return { ...edited, remindAt: !edited.isMine ? null : retimed ? reminderOf(edited) : task.remindAt };
}

function withStatus(task: Task, { status, scope, origin }: TaskChange & { type: 'status' }): Task {
  const gained = Number(status === 'done') - Number(task.myStatus === 'done');
  const moved: Task =
    task.groupMode === 'everyone' && scope === 'mine'
      ? {
          ...task,
          myStatus: status,
          part: task.part && { ...task.part, status, completedAt: isUnfinished(status) ? null : origin.at },
          progress: task.progress && { ...task.progress, done: task.progress.done + gained },
        }
      : { ...task, status, completedAt: isUnfinished(status) ? null : origin.at };
  return isUnfinished(viewerStatus(moved)) ? moved : { ...moved, remindAt: null };
}

function blankTask({ taskId, origin }: TaskChange, me: PersonRef): Task {
  const owned = { creatorId: me.id, assigneeUserId: me.id, groupMode: null, status: 'open' } as const;
  return {
    ...owned,
    id: taskId,
    title: '',
    description: '',
    creator: me,
    assignee: me,
    assigneeGroupId: null,
    groupName: null,
    dueAt: null,
    dueDate: null,
    timeZone: deviceTimeZone(),
    priority: 'normal',
    completedAt: null,
    progress: null,
    myStatus: null,
    part: null,
    hasPeople: false,
    cause: null,
    review: null,
    reason: null,
    opensAt: null,
    checkedBy: null,
    publicationId: null,
    isMine: true,
    checklist: [],
    attachments: [],
    repeat: null,
    seriesId: null,
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
    remindAt: null,
    source: null,
    commentCount: 0,
    version: 1,
    createdAt: origin.at,
    updatedAt: origin.at,
    can: taskAbilities(owned, { userId: me.id, role: null, hasPart: false }),
  };
}

function withChange(task: Task | undefined, change: TaskChange, me: PersonRef): Task | undefined {
  if (change.type === 'create') return task ?? withFields(blankTask(change, me), change.fields, change, me);
  if (!task) return undefined;
  if (change.type === 'edit' || change.type === 'status') {
    const drawn = change.type === 'edit' ? withFields(task, change.fields, change, me) : withStatus(task, change);
    // It may hide a newer value, which a further change must not replace unseen.
    return { ...drawn, version: Math.min(task.version, change.baseVersion) };
  }
  if (change.type !== 'tick') return task;
  const { itemId, done } = change;
  return { ...task, checklist: task.checklist.map((step) => (step.id === itemId ? { ...step, done } : step)) };
}

/** A task as it will be once its waiting changes have been sent, or undefined if it will not exist. */
export function applyChanges(stored: Task | undefined, changes: TaskChange[], me: PersonRef): Task | undefined {
  const lastDeletion = changes.filter(({ type }) => type === 'delete' || type === 'restore').at(-1);
  if (lastDeletion?.type === 'delete') return undefined;
  return changes.reduce((task, change) => withChange(task, change, me), stored);
}
