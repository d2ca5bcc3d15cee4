import { sql, type SqlBool } from 'kysely';
import { activeMemberIds } from '../../groups';
import { isInList, rowInserter, type Tx } from '../../platform';
import { findPart, partsOf } from '../queries/parts';
import { isClosed, NOT_STARTED, soleAssigneeOf, workOf } from '../rows';
import { SHARED, type ListState, type TaskPartRow, type TaskRow, type WorkColumns } from '../tables';

export const updateParts = ({ db }: Tx, taskId: string) => db.updateTable('taskParts').where('taskId', '=', taskId);

const insertParts = rowInserter('taskParts');

const UNSORTED = { sortTitle: null, priority: null, createdAt: null };

const newPart = (task: TaskRow, assigneeId: string): TaskPartRow => ({
  ...NOT_STARTED,
  ...UNSORTED,
  taskId: task.id,
  assigneeId,
  excusedAt: null,
  removedAt: null,
  checkerId: null,
  earlierWork: null,
  listState: 'unfinished',
  audienceId: task.assigneeGroupId ?? assigneeId,
  dueAt: task.dueAt,
  dueDate: task.dueDate,
  fieldVersions: '{}',
});

function mirrorOf(task: TaskRow) {
  const { listState, dueAt, dueDate, sortTitle, priority, createdAt } = task;
  const checker = task.review !== 'waiting' && { checkerId: null };
  return { ...workOf(task), ...checker, listState, dueAt, dueDate, sortTitle, priority, createdAt };
}

/** The list that a part is on, from its own columns and the task's state. */
function partListState(task: TaskRow) {
  if (task.listState === 'deleted') return sql.lit<ListState>('deleted');
  const isCalledOff = task.listState === 'cancelled';
  const isPending = task.groupMode === 'everyone' && !isClosed(task);
  return sql<ListState>`case
    when "removedAt" is not null and status in ('open', 'inProgress') then 'deleted'
    when "excusedAt" is not null or ${sql.raw(isCalledOff ? '1 = 1' : '1 = 0')} then 'cancelled'
    when status = 'done' then 'done'
    when status = 'cancelled' then cause
    else ${sql.lit(isPending ? 'unfinished' : 'cancelled')} end`;
}

function partAudience({ assigneeGroupId, assigneeUserId, groupMode }: TaskRow) {
  // An unclaimed task is on each member's list of things to do, so their earlier part is not listed beside it.
  if (groupMode !== 'everyone') return assigneeUserId ? (assigneeGroupId ?? assigneeUserId) : '';
  return assigneeGroupId ?? sql<string>`case when "removedAt" is null then "assigneeId" else '' end`;
}

/** Rewrites the columns that follow from the task, on these people's parts or on all but the sole one. */
export async function refreshParts(tx: Tx, task: TaskRow, userIds?: string[]): Promise<void> {
  const parts = updateParts(tx, task.id).where(
    userIds ? isInList(tx.db, 'assigneeId', userIds) : sql<SqlBool>`"assigneeId" != ${soleAssigneeOf(task) ?? ''}`,
  );
  if (task.cause === 'missed') {
    await parts
      .set({ ...NOT_STARTED, status: 'cancelled', cause: 'missed', completedAt: task.completedAt })
      .where('status', 'in', ['open', 'inProgress'])
      .where('excusedAt', 'is', null)
      .where('removedAt', 'is', null)
      .execute();
  }
  const { dueAt, dueDate } = task;
  await parts.set({ dueAt, dueDate, listState: partListState(task), audienceId: partAudience(task) }).execute();
}

/** Gives back the parts that were closed with a missed task, to these people or to all. */
export async function resetMissedParts(tx: Tx, task: TaskRow, userIds?: string[]): Promise<void> {
  await updateParts(tx, task.id)
    .set(NOT_STARTED)
    .where('cause', '=', 'missed')
    .$if(!!userIds, (parts) => parts.where(isInList(tx.db, 'assigneeId', userIds!)))
    .execute();
}

export async function storePart(tx: Tx, task: TaskRow, assigneeId: string, changes: Partial<TaskPartRow>) {
  await updateParts(tx, task.id).set(changes).where('assigneeId', '=', assigneeId).execute();
  await refreshParts(tx, task, [assigneeId]);
}

/** Expects these people to do an open `everyone` task. Whoever comes back finds their part as they left it. */
export async function addAssignees(tx: Tx, task: TaskRow, userIds: string[]): Promise<number> {
  if (userIds.length === 0) return 0;
  const returning = await updateParts(tx, task.id)
    .set({ removedAt: null })
    .where(isInList(tx.db, 'assigneeId', userIds))
    .where('removedAt', 'is not', null)
    .returning('assigneeId')
    .execute();
  if (returning.length > 0)
    await refreshParts(
      tx,
      task,
      returning.map((part) => part.assigneeId),
    );

  const { assigneeId: _, audienceId, ...shared } = newPart(task, '');
  const values = Object.entries(shared).filter(([, value]) => value !== null);
  const { numInsertedOrUpdatedRows } = await tx.db
    .insertInto('taskParts')
    .columns(['assigneeId', 'audienceId', ...values.map(([column]) => column as keyof TaskPartRow)])
    .expression(
      tx.db
        .selectFrom('users')
        .select(['id', (audienceId ? sql.val(audienceId) : sql.ref('id')).as('audienceId')])
        .select(values.map(([column, value]) => sql.val(value).as(column)))
        .where(isInList(tx.db, 'id', userIds)),
    )
    .onConflict((stored) => stored.doNothing())
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows) + returning.length;
}

/** Stops expecting these people to do an `everyone` task. What they finished stays, and still counts. */
export async function removeAssignees(tx: Tx, task: TaskRow, userIds: string[]): Promise<number> {
  if (userIds.length === 0) return 0;
  const { numUpdatedRows } = await updateParts(tx, task.id)
    .set({ removedAt: tx.now() })
    .where(isInList(tx.db, 'assigneeId', userIds))
    .where('removedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await refreshParts(tx, task, userIds);
  return Number(numUpdatedRows);
}

/** Of a series, a newcomer gets only the current occurrence. A publication chooses its own people. */
export async function takesNewcomers({ db, now }: Tx, task: TaskRow): Promise<boolean> {
  if (task.publicationId) return false;
  if (!task.seriesId || !task.slot || task.dueAt >= now()) return true;
  const later = db.selectFrom('tasks').select('id').where('seriesId', '=', task.seriesId).where('slot', '>', task.slot);
  return !(await later.limit(1).executeTakeFirst());
}

/** Membership is followed only while a task is open, so one that opens again catches up. */
export async function catchUpWithGroup(tx: Tx, task: TaskRow): Promise<void> {
  if (!task.assigneeGroupId) return;
  const memberIds = await activeMemberIds(tx, task.assigneeGroupId);
  const members = new Set(memberIds);
  const parts = await partsOf(tx, task.id).select('assigneeId').where('removedAt', 'is', null).execute();
  await removeAssignees(
    tx,
    task,
    parts.flatMap(({ assigneeId }) => (members.has(assigneeId) ? [] : assigneeId)),
  );
  if (await takesNewcomers(tx, task)) await addAssignees(tx, task, memberIds);
}

/** The task's answers go on record with this person's part, so whoever does it next must give their own. */
async function moveAnswersToPart({ db }: Tx, taskId: string, ownerId: string): Promise<void> {
  await db.deleteFrom('taskAnswers').where('taskId', '=', taskId).where('ownerId', '=', ownerId).execute();
  await db
    .updateTable('taskAnswers')
    .set({ ownerId })
    .where('taskId', '=', taskId)
    .where('ownerId', '=', SHARED)
    .execute();
}

/** Ends the present assignment, and says whether the task has a list of people from now on. */
export async function endAssignment(tx: Tx, before: TaskRow, keepsWork: boolean): Promise<boolean> {
  const soleId = soleAssigneeOf(before);
  const isKept = keepsWork && soleId === before.assigneeUserId && (before.status === 'done' || before.cause !== null);
  const sole = soleId && (await findPart(tx, before.id, soleId));
  if (sole && !isKept && !(before.hasPeople && before.assigneeUserId)) {
    await tx.db.deleteFrom('taskParts').where('taskId', '=', before.id).where('assigneeId', '=', soleId).execute();
  } else if (sole) {
    const earlier: WorkColumns | null = JSON.parse(sole.earlierWork ?? 'null');
    const keepsLatest = isKept && (before.status === 'done' || !earlier);
    const work = keepsLatest ? workOf(before) : (earlier ?? NOT_STARTED);
    if (keepsLatest) await moveAnswersToPart(tx, before.id, sole.assigneeId);
    await updateParts(tx, before.id)
      .set({ ...work, ...UNSORTED, checkerId: null, earlierWork: null })
      .where('assigneeId', '=', soleId)
      .execute();
  }
  if (!before.hasPeople && !isKept) return false;
  await updateParts(tx, before.id).set({ removedAt: tx.now() }).where('removedAt', 'is', null).execute();
  return true;
}

export async function addSolePart(tx: Tx, task: TaskRow): Promise<void> {
  const part = { ...newPart(task, soleAssigneeOf(task)!), ...mirrorOf(task) };
  const former = task.hasPeople ? await findPart(tx, task.id, part.assigneeId) : undefined;
  if (!former) return insertParts(tx.db, [part]);
  const earlierWork = former.status === 'done' ? JSON.stringify(workOf(former)) : null;
  await updateParts(tx, task.id)
    .set({ ...part, earlierWork })
    .where('assigneeId', '=', part.assigneeId)
    .execute();
}

export async function mirrorToSolePart(tx: Tx, before: TaskRow, task: TaskRow): Promise<void> {
  if (JSON.stringify(mirrorOf(before)) === JSON.stringify(mirrorOf(task))) return;
  await updateParts(tx, task.id).set(mirrorOf(task)).where('assigneeId', '=', soleAssigneeOf(task)).execute();
}
