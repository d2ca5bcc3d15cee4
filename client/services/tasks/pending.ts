import {
  ALL_DAY_REMINDER_HOUR,
  DEFAULT_REMINDER_MINUTES,
  isAssignee,
  isOutOfRange,
  isUnfinished,
  mergeSteps,
  MINUTE,
  MINUTES_PER_DAY,
  shiftDay,
  taskAbilities,
  unanswered,
  viewerStatus,
} from '@muster/contract';
import type { Attachment, ChecklistItem, PersonRef, Task, Work } from '@muster/contract';
import { uploadedIdOf } from '@/services/files/heldFiles';
import { deviceTimeZone, localMoment } from '@/utils/dates';
import type { EditOptions, Fields, Names, TaskChange } from './taskChange';
import { showsOtherPart } from './work';

function reminderOf({ dueAt, dueDate, reminderMinutes }: Task): string | null {
  if (!dueAt || reminderMinutes === null) return null;
  return new Date(reminderTime({ dueAt, dueDate }, reminderMinutes)).toISOString();
}

/** When a reminder falls on this device's clock. An all-day task counts whole days. */
export function reminderTime({ dueAt, dueDate }: Pick<Task, 'dueAt' | 'dueDate'>, minutes: number): number {
  if (!dueDate) return Date.parse(dueAt!) - minutes * MINUTE;
  return localMoment(shiftDay(dueDate, -Math.floor(minutes / MINUTES_PER_DAY))).setHours(ALL_DAY_REMINDER_HOUR);
}

const NOT_STARTED: Work = { status: 'open', completedAt: null, cause: null, review: null, reason: null };

function withAssignee(task: Task, fields: Fields, names: Names, me: PersonRef): Task {
  if (fields.assigneeUserId === undefined && fields.assigneeGroupId === undefined) return task;
  const { assigneeGroupId = task.assigneeGroupId } = fields;
  const assigneeUserId = fields.assigneeUserId ?? (assigneeGroupId ? null : me.id);
  const groupMode = assigneeGroupId ? (fields.groupMode ?? 'anyone') : null;
  if (
    assigneeUserId === task.assigneeUserId &&
    assigneeGroupId === task.assigneeGroupId &&
    groupMode === task.groupMode
  )
    return task;
  const hasPart = groupMode === 'everyone';
  const moved: Task = {
    ...task,
    ...(!isUnfinished(task.status) && NOT_STARTED),
    ...((task.status === 'done' || task.cause !== null) && { checklist: task.checklist.map(unanswered) }),
    assigneeUserId,
    assigneeGroupId,
    groupMode,
    assignee: assigneeUserId === me.id ? me : (names.assignee ?? null),
    groupName: assigneeGroupId ? (names.groupName ?? task.groupName) : null,
    myStatus: hasPart ? 'open' : null,
    part: hasPart ? { ...NOT_STARTED, userId: me.id } : null,
    progress: null,
  };
  const role = assigneeGroupId && (task.can.manage ? 'admin' : 'member');
  const viewer = { userId: me.id, role: role || null, hasPart } as const;
  return { ...moved, isMine: isAssignee(moved, viewer), can: taskAbilities(moved, viewer) };
}

function withFields(task: Task, fields: Fields, { names = {}, baseChecklist }: EditOptions, me: PersonRef): Task {
  const {
    title = task.title,
    description = task.description,
    priority = task.priority,
    checkedBy = task.checkedBy,
  } = fields;
  const { repeat = task.repeat, reminderMinutes = task.reminderMinutes, dueAt, dueDate } = fields;
  const edited = {
    ...withAssignee(task, fields, names, me),
    title,
    description,
    priority,
    repeat,
    reminderMinutes,
    checkedBy,
  };
  if (fields.checklist) {
    const { steps } = mergeSteps(baseChecklist ?? task.checklist, fields.checklist, task.checklist);
    edited.checklist = steps.map((step) => ({
      ...(task.checklist.find(({ id, kind }) => id === step.id && kind === step.kind) ?? unanswered(step)),
      ...step,
    }));
  }
  if (dueAt !== undefined || dueDate !== undefined) {
    edited.dueDate = dueDate ?? null;
    edited.dueAt = dueDate ? new Date(localMoment(shiftDay(dueDate, 1)).getTime() - 1).toISOString() : (dueAt ?? null);
  }
  const retimed = edited.dueAt !== task.dueAt || reminderMinutes !== task.reminderMinutes;
  return { ...edited, remindAt: !edited.isMine ? null : retimed ? reminderOf(edited) : task.remindAt };
}

function withStatus(
  task: Task,
  { status, scope, reason, origin }: TaskChange & { type: 'status' },
  me: PersonRef,
): Task {
  const moved = (work: Work): Work => ({
    status,
    completedAt: isUnfinished(status) ? null : origin.at,
    cause: status === 'cancelled' && reason ? 'couldNot' : null,
    review: status === 'done' ? (task.checkedBy ? 'waiting' : null) : work.review === 'sentBack' ? work.review : null,
    reason: reason ? { text: reason, by: me, at: origin.at } : status === 'done' || work.cause ? null : work.reason,
  });
  const gained = Number(status === 'done') - Number(task.myStatus === 'done');
  const changed: Task =
    task.groupMode === 'everyone' && scope === 'mine'
      ? {
          ...task,
          myStatus: status,
          part: { ...moved(task.part ?? NOT_STARTED), userId: me.id },
          progress: task.progress && { ...task.progress, done: task.progress.done + gained },
        }
      : { ...task, ...moved(task) };
  return isUnfinished(viewerStatus(changed)) ? changed : { ...changed, remindAt: null };
}

function withAnswer(step: ChecklistItem, change: TaskChange & { type: 'tick' }, me: PersonRef): ChecklistItem {
  const { done, value = null, addPhotos = [], removePhotos = [] } = change;
  const idOf = (photo: Attachment) => uploadedIdOf(photo) ?? photo.fileId;
  // The server's copy may already have a photo whose change is still in the outbox.
  const replaced = [...addPhotos, ...removePhotos].map(idOf);
  const attachments = [...step.attachments.filter((photo) => !replaced.includes(idOf(photo))), ...addPhotos];
  if (!(done ?? (value !== null || attachments.length > 0))) return unanswered(step);
  const outOfRange = typeof value === 'number' && isOutOfRange(step, value);
  return {
    ...step,
    done: true,
    value,
    outOfRange,
    attachments,
    answeredBy: me,
    answeredAt: change.origin.at,
    answeredText: null,
  };
}

function blankTask({ taskId, origin }: TaskChange, me: PersonRef): Task {
  const owned = { creatorId: me.id, assigneeUserId: me.id, groupMode: null, status: 'open' } as const;
  return {
    ...NOT_STARTED,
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
    part: null,
    hasPeople: false,
    opensAt: null,
    checkedBy: null,
    publicationId: null,
    progress: null,
    myStatus: null,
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
  const isOwnWork = change.type === 'tick' || (change.type === 'status' && change.scope === 'mine');
  if (!task || (isOwnWork && showsOtherPart(task, me.id))) return task;
  if (change.type === 'edit' || change.type === 'status') {
    const changed = change.type === 'edit' ? withFields(task, change.fields, change, me) : withStatus(task, change, me);
    // It may hide a newer value, which a further change must not replace unseen.
    return { ...changed, version: Math.min(task.version, change.baseVersion) };
  }
  if (change.type !== 'tick') return task;
  return {
    ...task,
    checklist: task.checklist.map((step) => (step.id === change.itemId ? withAnswer(step, change, me) : step)),
  };
}

/** A task as it will be once its waiting changes have been sent, or undefined if it will not exist. */
export function applyChanges(stored: Task | undefined, changes: TaskChange[], me: PersonRef): Task | undefined {
  const lastDeletion = changes.filter(({ type }) => type === 'delete' || type === 'restore').at(-1);
  if (lastDeletion?.type === 'delete') return undefined;
  return changes.reduce((task, change) => withChange(task, change, me), stored);
}
