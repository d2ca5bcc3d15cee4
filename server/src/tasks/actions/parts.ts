import { isUnfinished } from '@muster/contract';
import { sql } from 'kysely';
import { activeMembers } from '../../groups';
import { batchesOf, rowInserter, type Scope, type Tx } from '../../platform';
import type { ListState, TaskPartRow, TaskRow } from '../tables';

/** Whether the creator has closed or cancelled the whole of an `everyone` task. */
export const isClosed = (task: TaskRow) => task.completedBy !== null;

export const partsOf = ({ db }: Scope, taskId: string) => db.selectFrom('taskParts').where('taskId', '=', taskId);
export const updateParts = ({ db }: Tx, taskId: string) => db.updateTable('taskParts').where('taskId', '=', taskId);

export const assignmentKey = (task: TaskRow) => `${task.assigneeUserId} ${task.assigneeGroupId} ${task.groupMode}`;
const assigneeOf = (task: TaskRow) => task.assigneeUserId ?? task.assigneeGroupId!;
const mirrored = ({ status, listState, dueAt, dueDate, completedAt, sortTitle, priority, createdAt }: TaskRow) => ({
  status,
  listState,
  dueAt,
  dueDate,
  completedAt,
  sortTitle,
  priority,
  createdAt,
});

const newPart = (task: TaskRow): Omit<TaskPartRow, 'assigneeId'> => ({
  taskId: task.id,
  groupId: task.assigneeGroupId,
  participation: 'counted',
  status: 'open',
  listState: 'unfinished',
  dueAt: task.dueAt,
  dueDate: task.dueDate,
  completedAt: null,
  sortTitle: null,
  priority: null,
  createdAt: null,
  ticks: '[]',
  fieldVersions: '{}',
});

/** Puts each part on the list that its own state and the task's call for. */
async function updateListStates(tx: Tx, task: TaskRow): Promise<void> {
  const unfinished: ListState = isClosed(task) ? 'cancelled' : 'unfinished';
  const listState = sql<ListState>`case when participation = 'left' then 'deleted' when participation = 'excused' then 'cancelled'
    when status = 'done' then 'done' else ${sql.lit(unfinished)} end`;
  await updateParts(tx, task.id)
    .set({ dueAt: task.dueAt, dueDate: task.dueDate, listState: task.listState === 'deleted' ? 'deleted' : listState })
    .execute();
}

export async function countParts(tx: Tx, taskId: string) {
  const rows = await partsOf(tx, taskId)
    .select((part) => ['status', part.fn.countAll<number>().as('count')])
    .where('participation', '=', 'counted')
    .groupBy('status')
    .execute();
  return {
    partsDone: rows.find((row) => row.status === 'done')?.count ?? 0,
    partsTotal: rows.reduce((sum, row) => sum + row.count, 0),
  };
}

/** Gives a part to each of these members who has none, and says how many that was. */
async function addParts(tx: Tx, task: TaskRow, members = activeMembers(tx, task.assigneeGroupId!)) {
  const columns = Object.entries(newPart(task));
  const { numInsertedOrUpdatedRows } = await tx.db
    .insertInto('taskParts')
    .columns(['assigneeId', ...(columns.map(([column]) => column) as (keyof TaskPartRow)[])])
    .expression(members.select('userId').select(columns.map(([column, value]) => sql.val(value).as(column))))
    .onConflict((stored) => stored.doNothing())
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows);
}

/** Makes the people who count the same as the group's active members. `among` narrows it to those who may differ. */
export async function matchMembers(tx: Tx, task: TaskRow, among?: string[]) {
  for (const userIds of among ? batchesOf(among) : [undefined]) {
    let members = activeMembers(tx, task.assigneeGroupId!);
    let parts = updateParts(tx, task.id);
    if (userIds) [members, parts] = [members.where('userId', 'in', userIds), parts.where('assigneeId', 'in', userIds)];
    const memberIds = members.select('userId');
    await parts
      .set({ participation: 'left', listState: 'deleted' })
      .where('participation', '!=', 'left')
      .where('assigneeId', 'not in', memberIds)
      .execute();
    // Someone who comes back finds their part as they left it.
    await parts
      .set({ participation: 'counted', listState: sql`case when status = 'done' then 'done' else 'unfinished' end` })
      .where('participation', '=', 'left')
      .where('assigneeId', 'in', memberIds)
      .execute();
    await addParts(tx, task, members);
  }
  return countParts(tx, task.id);
}

/** An `everyone` task that has not been closed is done when all of its parts are. */
async function withDerivedStatus(tx: Tx, task: TaskRow): Promise<TaskRow> {
  if (isClosed(task) || task.listState === 'deleted') return task;
  if (task.partsTotal === 0 || task.partsDone < task.partsTotal) {
    return {
      ...task,
      status: isUnfinished(task.status) ? task.status : 'open',
      listState: 'unfinished',
      completedAt: null,
    };
  }
  const { completedAt } = await partsOf(tx, task.id)
    .select((part) => part.fn.max('completedAt').as('completedAt'))
    .where('participation', '=', 'counted')
    .executeTakeFirstOrThrow();
  return { ...task, status: 'done', listState: 'done', completedAt };
}

const insertParts = rowInserter('taskParts');

/** Brings a task's parts in line with it, and returns the task with what follows from them. */
export async function alignParts(tx: Tx, before: TaskRow | null, after: TaskRow): Promise<TaskRow> {
  const sameAssignment = before !== null && assignmentKey(before) === assignmentKey(after);
  if (before && !sameAssignment) await tx.db.deleteFrom('taskParts').where('taskId', '=', after.id).execute();

  if (after.groupMode !== 'everyone') {
    if (!sameAssignment)
      await insertParts(tx.db, [{ ...newPart(after), assigneeId: assigneeOf(after), ...mirrored(after) }]);
    else await updateParts(tx, after.id).set(mirrored(after)).where('participation', '=', 'counted').execute();
    return before?.groupMode === 'everyone' ? { ...after, partsDone: 0, partsTotal: 0 } : after;
  }

  const counted = sameAssignment ? after : { ...after, partsDone: 0, partsTotal: await addParts(tx, after) };
  let task = await withDerivedStatus(tx, counted);
  // Membership is followed only while a task is open, so one that opens again catches up.
  if (sameAssignment && task.listState === 'unfinished' && before.listState !== 'unfinished') {
    task = await withDerivedStatus(tx, { ...task, ...(await matchMembers(tx, task)) });
  }
  const layout = (row: TaskRow) => `${row.dueAt} ${row.dueDate} ${isClosed(row)} ${row.listState === 'deleted'}`;
  if (before && (!sameAssignment || layout(before) !== layout(task))) await updateListStates(tx, task);
  return task;
}

/** The active people who still have this task to do, or a page of them. */
export async function pendingAssignees(scope: Scope, task: TaskRow, page?: { after: string; size: number }) {
  if (task.listState !== 'unfinished') return [];
  const people =
    task.groupMode === 'anyone' && !task.assigneeUserId
      ? activeMembers(scope, task.assigneeGroupId!).select('userId').as('people')
      : partsOf(scope, task.id)
          .innerJoin('users', 'users.id', 'taskParts.assigneeId')
          .select('assigneeId as userId')
          .where('listState', '=', 'unfinished')
          .where('users.status', '=', 'active')
          .as('people');
  const rows = await scope.db
    .selectFrom(people)
    .select('userId')
    .$if(page !== undefined, (all) => all.where('userId', '>', page!.after).orderBy('userId').limit(page!.size))
    .execute();
  return rows.map((row) => row.userId);
}
