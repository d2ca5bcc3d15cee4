import { conversationStream, personStream, SECOND, sortKeyOf } from '@muster/contract';
import type { ChangeOrigin, FieldChange } from '@muster/contract';
import { rolesIn } from '../../groups';
import { defineHook, newId, publish, publishPerViewer, rowInserter, schedule } from '../../platform';
import type { Job, Tx, UserActor } from '../../platform';
import { lockTask, type AccessedTask } from '../access';
import { cancelPendingEmail, notifyAssignees, notifyOfChange, withdrawFromOutsiders } from '../notices/changes';
import { presentProgress } from '../presenters';
import { reminderTime } from '../series/schedule';
import { listStateOf, type TaskEntryRow, type TaskRow } from '../tables';
import { describeChanges } from './history';
import { changedAspects, timeOfChange, withFieldVersions } from './origin';
import { alignParts } from './parts';

/** In a larger group, members' progress reaches the others at most once in the interval. */
const MAX_PARTS_SENT_AT_ONCE = 50;
const PROGRESS_INTERVAL_MS = 2 * SECOND;

/** Fired in the transaction, after a task and its parts have been stored. `before` is null for a new task. */
export const taskSaved = defineHook<{ before: TaskRow | null; after: TaskRow }>();

/** These reach everyone who sees, or saw, any of these versions of a task. */
function streamsOf(...versions: TaskRow[]): Set<string> {
  const streams = versions.flatMap(({ creatorId, assigneeGroupId, assigneeUserId }) => [
    personStream(creatorId),
    assigneeGroupId ? conversationStream(assigneeGroupId) : personStream(assigneeUserId!),
  ]);
  return new Set(streams.sort());
}

function publishTask(tx: Tx, ...versions: TaskRow[]): void {
  for (const stream of streamsOf(...versions)) publishPerViewer(tx, stream, 'task:update', versions[0]!.id);
}

export const publishTaskTo = (tx: Tx, userId: string, task: TaskRow) =>
  publishPerViewer(tx, personStream(userId), 'task:update', task.id);

export const progressJob: Job<string> = {
  kind: 'taskProgress',
  async run(tx, taskId) {
    const task = await lockTask(tx, taskId);
    for (const stream of streamsOf(task)) publish(tx, stream, 'task:progress', presentProgress(task));
  },
};

const insertTasks = rowInserter('tasks');
const insertEntries = rowInserter('taskEntries');

const computedColumns = (task: TaskRow) => ({
  sortTitle: sortKeyOf(task.title),
  remindAt: reminderTime(task, task.reminderMinutes),
});

export async function insertTask(tx: Tx, actor: UserActor | null, draft: TaskRow): Promise<TaskRow> {
  const task = await alignParts(tx, null, { ...draft, ...computedColumns(draft) });
  await insertTasks(tx.db, [task]);
  publishTask(tx, task);
  await notifyAssignees(tx, actor, task);
  await taskSaved.fire(tx, { before: null, after: task });
  return task;
}

interface Change {
  /** Null when Muster acts by itself. */
  actor: UserActor | null;
  origin?: ChangeOrigin;
  reason?: string;
  /** Notifies nobody. */
  quiet?: boolean;
  /** For the timeline, besides the fields that differ. */
  notes?: FieldChange[];
  entry?: Partial<TaskEntryRow>;
  /** The member whose own part is all that changed. */
  partOf?: string;
}

/** An assignee who left the group while a task was finished does not get it back when it reopens. */
async function withoutAbsentAssignee(tx: Tx, before: TaskRow, task: TaskRow): Promise<TaskRow> {
  const { assigneeGroupId, assigneeUserId } = task;
  if (!assigneeGroupId || !assigneeUserId || before.listState === 'unfinished' || task.listState !== 'unfinished')
    return task;
  return (await rolesIn(tx, assigneeGroupId, [assigneeUserId])).size > 0 ? task : { ...task, assigneeUserId: null };
}

function withDerivedColumns(tx: Tx, before: TaskRow, task: TaskRow, { actor, origin }: Change): TaskRow {
  const listState = listStateOf(task.status);
  const completion =
    listState === 'unfinished'
      ? { completedAt: null, completedBy: null }
      : { completedAt: timeOfChange(tx, origin, task.createdAt), completedBy: actor?.id ?? task.creatorId };
  return {
    ...task,
    ...(task.status !== before.status && completion),
    listState: task.listState === 'deleted' ? 'deleted' : listState,
    ...computedColumns(task),
    version: before.version + 1,
    updatedAt: tx.now(),
  };
}

/** Stores a change to a locked task with all that follows from it. The caller has checked that it is allowed. */
export async function saveTask(
  tx: Tx,
  before: TaskRow,
  changes: Partial<AccessedTask>,
  change: Change,
): Promise<TaskRow> {
  const { actor, origin } = change;
  const { can: _can, part: _part, ...wanted }: TaskRow & Partial<AccessedTask> = { ...before, ...changes };
  const derived = await withoutAbsentAssignee(tx, before, withDerivedColumns(tx, before, wanted, change));
  const after = await alignParts(tx, before, derived);
  const aspects = changedAspects(before, after);
  after.fieldVersions = withFieldVersions(before.fieldVersions, aspects, after.version, origin);
  const differing = Object.entries(after).filter(([column, value]) => value !== before[column as keyof TaskRow]);
  await tx.db.updateTable('tasks').set(Object.fromEntries(differing)).where('id', '=', after.id).execute();

  const described = [...(change.notes ?? []), ...(await describeChanges(tx, before, after, aspects))];
  if (described.length > 0 || change.entry) {
    const entry: TaskEntryRow = {
      id: origin?.changeId ?? newId(),
      taskId: after.id,
      version: after.version,
      actorId: actor?.id ?? null,
      kind: 'change',
      body: change.reason ?? '',
      mentions: '[]',
      changes: JSON.stringify(described),
      createdAt: timeOfChange(tx, origin, after.createdAt),
      ...change.entry,
    };
    await insertEntries(tx.db, [entry]);
  }

  if (change.partOf && aspects.length === 0 && after.partsTotal > MAX_PARTS_SENT_AT_ONCE) {
    publishTaskTo(tx, change.partOf, after);
    const runAt = tx.now() + PROGRESS_INTERVAL_MS;
    await schedule(tx, progressJob, { key: after.id, payload: after.id, runAt, keepEarlier: true });
  } else {
    publishTask(tx, before, after);
  }
  await withdrawFromOutsiders(tx, before, after);
  await cancelPendingEmail(tx, actor, before, after);
  if (!change.quiet) await notifyOfChange(tx, actor, before, after, aspects);
  await taskSaved.fire(tx, { before, after });
  return after;
}
