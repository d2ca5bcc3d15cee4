import { sortKeyOf, type ChangeOrigin, type FieldChange, type TaskAspect } from '@muster/contract';
import { rolesIn } from '../../groups';
import { defineHook, newId, rowInserter, SYSTEM, type Tx } from '../../platform';
import type { AccessedTask, NamedActor } from '../access';
import { reminderTime } from '../dueTimes';
import { publishProgressSoon, publishTask, publishTaskTo } from '../events';
import { cancelTaskEmail, notifyOfChange, withdrawFromOutsiders } from '../notices/changes';
import { partsWritten } from '../jobs/parts';
import { notifyAssignees } from '../notices/assignees';
import { notifyOfAssignment } from '../notices/notify';
import { isAmongStrangers, listStateOf } from '../rows';
import type { TaskEntryRow, TaskRow } from '../tables';
import { alignParts, type PartsChange } from './alignParts';
import { mayAwaitCheck, publishToCheckers } from './checkers';
import { describeChanges } from './history';
import { changedAspects, timeOfChange, withFieldVersions } from './origin';

/** In a larger group, the others get only the new counts when a member works on their part. */
const MAX_PARTS_SENT_WHOLE = 50;

/** Fired in the transaction, after a task and its parts have been stored. `before` is null for a new task. */
export const taskSaved = defineHook<{ before: TaskRow | null; after: TaskRow }>();

const insertTasks = rowInserter('tasks');
const insertEntries = rowInserter('taskEntries');

const withComputedColumns = (task: TaskRow): TaskRow => ({
  ...task,
  sortTitle: sortKeyOf(task.title),
  remindAt: reminderTime(task),
  listState: task.listState === 'deleted' ? 'deleted' : listStateOf(task),
});

export interface Change extends PartsChange {
  actor: NamedActor;
  origin?: ChangeOrigin;
  /** Notifies nobody. */
  quiet?: boolean;
  /** For the timeline: why, what happened besides the fields that differ, and any other columns of the entry. */
  reason?: string;
  notes?: FieldChange[];
  entry?: Partial<TaskEntryRow>;
  /** The caller sends the new counts, so the whole task goes out only if more than those changed. */
  countsOnly?: boolean;
}

/** Stores a new task with all that follows from it. The caller has locked its group. */
export async function insertTask(tx: Tx, draft: TaskRow, change: Pick<Change, 'actor' | 'quiet' | 'assigneeIds'>) {
  const task = await alignParts(tx, null, withComputedColumns(draft), change);
  await insertTasks(tx.db, [task]);
  await publishTask(tx, task);
  const { actor, assigneeIds, quiet } = change;
  if (!quiet) await (assigneeIds ? notifyOfAssignment(tx, actor, task, assigneeIds) : notifyAssignees(tx, actor, task));
  await taskSaved.fire(tx, { before: null, after: task });
  return task;
}

/** Someone who left the group while a task was finished does not get it back when it reopens. */
async function withoutAbsentAssignee(tx: Tx, before: TaskRow, task: TaskRow): Promise<TaskRow> {
  const { assigneeGroupId, assigneeUserId } = task;
  const isReopened = before.listState !== 'unfinished' && task.listState === 'unfinished';
  if (!assigneeGroupId || !assigneeUserId || !isReopened) return task;
  return (await rolesIn(tx, assigneeGroupId, [assigneeUserId])).size > 0 ? task : { ...task, assigneeUserId: null };
}

async function recordInTimeline(tx: Tx, before: TaskRow, after: TaskRow, aspects: TaskAspect[], change: Change) {
  const changes = [...(change.notes ?? []), ...(await describeChanges(tx, before, after, aspects))];
  if (changes.length === 0 && !change.entry) return;
  await insertEntries(tx.db, [
    {
      id: change.origin?.changeId ?? newId(),
      taskId: after.id,
      version: after.version,
      actorId: change.actor.id,
      kind: 'change',
      subjectId: null,
      body: change.reason ?? '',
      mentions: '[]',
      changes: JSON.stringify(changes),
      attachments: '[]',
      reopenedWork: null,
      createdAt: timeOfChange(tx, change.origin, after.createdAt),
      ...change.entry,
    },
  ]);
}

/** Stores a change to a locked task with all that follows from it. The caller has checked that it is allowed. */
export async function saveTask(tx: Tx, before: TaskRow, changes: Partial<TaskRow>, change: Change): Promise<TaskRow> {
  const { actor, origin } = change;
  const { can: _can, viewer: _viewer, ...wanted }: TaskRow & Partial<AccessedTask> = { ...before, ...changes };
  const isRetimed = wanted.dueAt !== before.dueAt || wanted.reminderMinutes !== before.reminderMinutes;
  const computed = withComputedColumns({
    ...wanted,
    remindersFrom: isRetimed ? tx.now() : wanted.remindersFrom,
    version: before.version + 1,
    updatedAt: tx.now(),
  });
  const after = await alignParts(tx, before, await withoutAbsentAssignee(tx, before, computed), change);
  const aspects = changedAspects(before, after);
  after.fieldVersions = withFieldVersions(before.fieldVersions, aspects, after.version, origin);
  const differing = Object.entries(after).filter(([column, value]) => value !== before[column as keyof TaskRow]);
  await tx.db.updateTable('tasks').set(Object.fromEntries(differing)).where('id', '=', after.id).execute();
  await recordInTimeline(tx, before, after, aspects, change);

  if (!change.countsOnly || aspects.length > 0 || before.review !== after.review) await publishTask(tx, before, after);
  if (mayAwaitCheck(before) || mayAwaitCheck(after)) await publishToCheckers(tx, after);
  await withdrawFromOutsiders(tx, before, after);
  await cancelTaskEmail(tx, actor, before, after);
  if (!change.quiet) await notifyOfChange(tx, before, after, aspects, change);
  await taskSaved.fire(tx, { before, after });
  return after;
}

/** A large task is counted and sent again once its parts are in line with it. */
export const saveWrittenTask = partsWritten.listen(async (tx, task) => {
  await saveTask(tx, task, {}, { actor: SYSTEM, endsPartsJob: true });
});

/** `saveTask` after a change to one person's part, or to their answers. */
export async function savePartChange(tx: Tx, task: TaskRow, userId: string, change: Change): Promise<TaskRow> {
  // People with no site share a published task but no stream, and one's work is nothing to the others.
  const countsOnly = task.partsTotal > MAX_PARTS_SENT_WHOLE || isAmongStrangers(task);
  // On a published task, members do not see each other's work.
  const kind = change.reason || task.publicationId ? 'restricted' : 'change';
  const after = await saveTask(
    tx,
    task,
    {},
    { ...change, countsOnly, entry: { kind, subjectId: userId, ...change.entry } },
  );
  if (countsOnly) publishTaskTo(tx, userId, after);
  if (countsOnly && change.entry?.kind !== 'private' && !isAmongStrangers(task)) await publishProgressSoon(tx, after);
  return after;
}

export const saveDeletion = (tx: Tx, task: TaskRow, change: Change, changes: Partial<TaskRow> = {}) =>
  saveTask(
    tx,
    task,
    { ...changes, listState: 'deleted' },
    { ...change, notes: [{ field: 'deleted', from: null, to: 'deleted' }] },
  );
