import type { PageQuery } from '@muster/contract';
import { sql, type Expression } from 'kysely';
import { recordAudit } from '../../audit';
import { holdsRole, loadPersonRefs, peopleDisabled, requireActivePeople } from '../../directory';
import { batchesOf, conflict, fetchPage, invalid, isInList, newId, notFound } from '../../platform';
import type { Context, Scope, Tx, UserActor } from '../../platform';
import { lockTask } from '../access';
import { saveTask, taskSaved } from '../actions/save';
import { inDigest, sendDigest } from '../notices/digest';
import { transferPublications } from '../publications/actions';
import { transferSeries } from '../series/editing';
import { awaitingCheck } from './checkers';
import { HANDOVER_PAGE, notifyOfHandover, tasksOf } from './notices';

const TRANSFERS_PER_WRITE = 20;

/** The tasks that still need their creator: unfinished ones, and those whose work the creator is to check. */
const needingCreator = (scope: Scope, creatorId: Expression<string>) =>
  scope.db
    .selectFrom('tasks')
    .select('id')
    .where('creatorId', '=', creatorId)
    .where('publicationId', 'is', null)
    .where('listState', '=', 'unfinished')
    .union(
      awaitingCheck(scope)
        .innerJoin('tasks as checked', 'checked.id', 'taskId')
        .clearSelect()
        .select('checked.id')
        .where('checkerId', '=', creatorId)
        .where('checked.publicationId', 'is', null),
    );

const countFor = (scope: Scope, creatorId: Expression<string>) =>
  sql<number>`(select count(*) from ${needingCreator(scope, creatorId)} as needing)
    + (select count(*) from publications where "authorId" = ${creatorId} and "endedAt" is null)`;

async function askForSuccessors(tx: Tx, userIds: string[]) {
  const counted = tx.db.selectFrom('users').select(['id', countFor(tx, sql.ref('users.id')).as('count')]);
  const leavers = (await counted.where(isInList(tx.db, 'id', userIds)).execute()).filter(({ count }) => count > 0);
  if (leavers.length === 0) return;
  for (const batch of batchesOf(leavers)) {
    await tx.db
      .insertInto('taskLeavers')
      .values(batch.map(({ id }) => ({ userId: id })))
      .onConflict((stored) => stored.doNothing())
      .execute();
  }
  const admins = await tx.db
    .selectFrom('users')
    .select('id')
    .where(holdsRole('directoryAdmin'))
    .where('status', '=', 'active')
    .execute();
  const total = leavers.reduce((sum, { count }) => sum + count, 0);
  const body = `Someone who has left created ${tasksOf(total)} that nobody now owns.`;
  for (const { id } of admins)
    await notifyOfHandover(tx, id, { title: 'Tasks need a successor', body, link: HANDOVER_PAGE });
}

export const leaverListeners = [
  peopleDisabled.listen((tx, { userIds }) => askForSuccessors(tx, userIds)),
  taskSaved.listen(async (tx, { before, after }) => {
    const isReopened = before && before.listState !== 'unfinished' && after.listState === 'unfinished';
    if (isReopened && !after.publicationId && (await statusOf(tx, after.creatorId)) === 'disabled') {
      await askForSuccessors(tx, [after.creatorId]);
    }
  }),
];

async function statusOf({ db }: Scope, userId: string) {
  return (await db.selectFrom('users').select('status').where('id', '=', userId).executeTakeFirst())?.status;
}

export async function listLeavers(scope: Scope, { userId, ...page }: PageQuery & { userId?: string }) {
  const leavers = scope.db
    .selectFrom('users')
    .select(['id', 'sortName', countFor(scope, sql.ref('users.id')).as('unfinished')])
    .where('id', 'in', scope.db.selectFrom('taskLeavers').select('userId'))
    .where('status', '=', 'disabled')
    .$if(!!userId, (all) => all.where('id', '=', userId!));
  const withTasks = scope.db.selectFrom(leavers.as('leavers')).selectAll().where('unfinished', '>', 0);
  const { items, next } = await fetchPage(withTasks, { by: { sortName: 'text', id: 'text' } }, page);
  const person = await loadPersonRefs(
    scope,
    items.map(({ id }) => id),
  );
  return { items: items.map(({ id, unfinished }) => ({ id, person: person(id), unfinished })), next };
}

async function transferSome(
  tx: Tx,
  actor: UserActor,
  transfer: Record<'leaverId' | 'successorId' | 'digestId', string>,
) {
  const { leaverId, successorId } = transfer;
  const status = await statusOf(tx, leaverId);
  if (!status) throw notFound('person');
  // Otherwise an admin could read anyone's tasks by transferring them.
  if (status !== 'disabled') throw conflict("Only a disabled person's tasks can be transferred.");
  await requireActivePeople(tx, [successorId], 'successorId');
  await tx.lock(`taskTransfer:${leaverId}`);
  const tasks = await needingCreator(tx, sql.val(leaverId)).limit(TRANSFERS_PER_WRITE).execute();
  await inDigest(tx, transfer.digestId, async () => {
    for (const { id } of tasks) {
      const task = await lockTask(tx, id);
      const isOwn = task.assigneeUserId === leaverId && !task.assigneeGroupId && task.listState === 'unfinished';
      const assigneeUserId = isOwn ? successorId : task.assigneeUserId;
      await saveTask(tx, task, { creatorId: successorId, assigneeUserId }, { actor, quiet: true });
      if (task.seriesId) await transferSeries(tx, task.seriesId, successorId);
      await notifyOfHandover(tx, successorId, {
        title: `${actor.name} transferred 1 task to you`,
        plural: `${actor.name} transferred # tasks to you`,
        body: task.title,
        link: '/tasks?filter=created',
      });
    }
  });
  const details = { successorId, count: tasks.length };
  if (tasks.length > 0) await recordAudit(tx, { action: 'tasks.transferred', actor, subjectId: leaverId, details });
  return tasks.length;
}

/** The successor becomes the creator, and also takes over what the leaver was doing for themselves. */
export async function transferTasks(ctx: Context, actor: UserActor, leaverId: string, successorId: string) {
  const transfer = { leaverId, successorId, digestId: newId() };
  let transferred = 0;
  for (let moved = TRANSFERS_PER_WRITE; moved === TRANSFERS_PER_WRITE; transferred += moved) {
    moved = await ctx.write((tx) => transferSome(tx, actor, transfer), { isBulk: true });
  }
  await ctx.write((tx) => sendDigest(tx, transfer.digestId));
  const { moved, left } = await ctx.write((tx) => transferPublications(tx, actor, leaverId, successorId));
  if (left > 0 && transferred + moved === 0) {
    throw invalid(
      'What is left is published tasks. Choose someone who may publish to everyone who gets them.',
      'successorId',
    );
  }
  return { transferred: transferred + moved };
}
