import type { PageQuery } from '@muster/contract';
import { recordAudit } from '../../audit';
import { holdsRole, loadPersonRefs, peopleDisabled, requireActivePeople } from '../../directory';
import { batchesOf, conflict, fetchPage, inBatches, notFound } from '../../platform';
import type { Context, Scope, Tx, UserActor } from '../../platform';
import { lockTask } from '../access';
import { saveTask, taskSaved } from '../actions/save';
import { HANDOVER_PAGE, notifyOfHandover, tasksOf } from './notices';

const TRANSFERS_PER_WRITE = 100;

const unfinishedFrom = ({ db }: Scope) => db.selectFrom('tasks').where('listState', '=', 'unfinished');

/** `creatorIds` has an entry for each unfinished task whose creator is disabled. */
async function askForSuccessors(tx: Tx, creatorIds: string[]) {
  if (creatorIds.length === 0) return;
  for (const userIds of batchesOf([...new Set(creatorIds)])) {
    await tx.db
      .insertInto('taskLeavers')
      .values(userIds.map((userId) => ({ userId })))
      .onConflict((stored) => stored.doNothing())
      .execute();
  }
  const admins = await tx.db
    .selectFrom('users')
    .select('id')
    .where(holdsRole('directoryAdmin'))
    .where('status', '=', 'active')
    .execute();
  const body = `Someone who has left created ${tasksOf(creatorIds.length)} that nobody now owns.`;
  for (const { id } of admins) await notifyOfHandover(tx, id, 'Tasks need a successor', body, HANDOVER_PAGE);
}

export const leaverListeners = [
  peopleDisabled.listen(async (tx, { userIds }) => {
    const left = await inBatches(userIds, (ids) =>
      unfinishedFrom(tx).select('creatorId').where('creatorId', 'in', ids).execute(),
    );
    await askForSuccessors(
      tx,
      left.map((task) => task.creatorId),
    );
  }),
  taskSaved.listen(async (tx, { before, after }) => {
    const isReopened = before && before.listState !== 'unfinished' && after.listState === 'unfinished';
    if (isReopened && (await statusOf(tx, after.creatorId)) === 'disabled')
      await askForSuccessors(tx, [after.creatorId]);
  }),
];

async function statusOf({ db }: Scope, userId: string) {
  return (await db.selectFrom('users').select('status').where('id', '=', userId).executeTakeFirst())?.status;
}

export async function listLeavers(scope: Scope, { userId, ...page }: PageQuery & { userId?: string }) {
  const leavers = scope.db
    .selectFrom('taskLeavers')
    .select((leaver) => [
      'userId as id',
      leaver
        .selectFrom('users')
        .select('sortName')
        .whereRef('id', '=', 'userId')
        .where('status', '=', 'disabled')
        .as('sortName'),
      leaver
        .selectFrom('tasks')
        .select((task) => task.fn.countAll<number>().as('count'))
        .whereRef('creatorId', '=', 'userId')
        .where('listState', '=', 'unfinished')
        .as('unfinished'),
    ])
    .$if(!!userId, (all) => all.where('userId', '=', userId!));
  const withTasks = scope.db
    .selectFrom(leavers.as('leavers'))
    .selectAll()
    .where('sortName', 'is not', null)
    .where('unfinished', '>', 0);
  const { items, next } = await fetchPage(withTasks, { by: { sortName: 'text', id: 'text' } }, page);
  const person = await loadPersonRefs(
    scope,
    items.map(({ id }) => id),
  );
  return { items: items.map(({ id, unfinished }) => ({ id, person: person(id), unfinished: unfinished! })), next };
}

async function transferSome(tx: Tx, actor: UserActor, leaverId: string, successorId: string): Promise<number> {
  const status = await statusOf(tx, leaverId);
  if (!status) throw notFound('person');
  // Otherwise an admin could read anyone's tasks by transferring them.
  if (status !== 'disabled') throw conflict("Only a disabled person's tasks can be transferred.");
  await requireActivePeople(tx, [successorId], 'successorId');
  await tx.lock(`taskTransfer:${leaverId}`);
  const tasks = await unfinishedFrom(tx)
    .select('id')
    .where('creatorId', '=', leaverId)
    .limit(TRANSFERS_PER_WRITE)
    .execute();
  for (const { id } of tasks) {
    const task = await lockTask(tx, id);
    const assigneeUserId = task.assigneeUserId === leaverId ? successorId : task.assigneeUserId;
    await saveTask(tx, task, { creatorId: successorId, assigneeUserId }, { actor, quiet: true });
  }
  if (tasks.length < TRANSFERS_PER_WRITE)
    await tx.db.deleteFrom('taskLeavers').where('userId', '=', leaverId).execute();
  if (tasks.length > 0) {
    await recordAudit(tx, {
      action: 'tasks.transferred',
      actorId: actor.id,
      subjectId: leaverId,
      details: { successorId, count: tasks.length },
    });
  }
  return tasks.length;
}

/** The successor becomes the creator, and also takes over what the leaver was doing for themselves. */
export async function transferTasks(ctx: Context, actor: UserActor, leaverId: string, successorId: string) {
  let transferred = 0;
  for (let moved = TRANSFERS_PER_WRITE; moved === TRANSFERS_PER_WRITE; transferred += moved) {
    moved = await ctx.write((tx) => transferSome(tx, actor, leaverId, successorId));
  }
  if (transferred > 0) {
    const title = `${actor.name} transferred ${tasksOf(transferred)} to you`;
    await ctx.write((tx) =>
      notifyOfHandover(
        tx,
        successorId,
        title,
        'Their creator has left. They are under Created by me.',
        '/tasks?filter=created',
      ),
    );
  }
  return { transferred };
}
