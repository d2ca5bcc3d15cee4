import type { PageQuery } from '@muster/contract';
import { recordAudit } from '../audit';
import { membersLeft } from '../chat';
import { loadPersonRefs, peopleDisabled, requireActivePeople } from '../directory';
import { notify } from '../notifications';
import { conflict, fetchPage, inBatches, notFound, type Actor, type Context, type Scope, type Tx } from '../platform';
import { lockTask, saveTask, type TaskRow } from '../tasks';

const TRANSFERS_PER_WRITE = 100;
const HANDOVER_PAGE = '/tasks/handover';

const tasksOf = (count: number) => (count === 1 ? '1 task' : `${count} tasks`);

const tell = (tx: Tx, userId: string, title: string, body: string, link: string) =>
  notify(tx, [userId], {
    kind: 'task',
    actorId: null,
    targetType: 'taskHandover',
    targetId: userId,
    title,
    body,
    link,
  });

/** One notification for each creator who is still here, however many of their tasks are concerned. */
async function tellCreators(tx: Tx, tasks: TaskRow[], what: (count: number) => string, link: string) {
  const titles = new Map<string, string[]>();
  for (const { creatorId, title } of tasks)
    (titles.get(creatorId) ?? titles.set(creatorId, []).get(creatorId)!).push(title);
  const active = await inBatches([...titles.keys()], (ids) =>
    tx.db.selectFrom('users').select('id').where('id', 'in', ids).where('status', '=', 'active').execute(),
  );
  for (const { id } of active)
    await tell(tx, id, what(titles.get(id)!.length), titles.get(id)!.slice(0, 10).join(', '), link);
}

const askForAssignees = (tx: Tx, tasks: TaskRow[]) =>
  tellCreators(
    tx,
    tasks,
    (count) => `${tasksOf(count)} ${count === 1 ? 'needs' : 'need'} a new assignee`,
    HANDOVER_PAGE,
  );

const heldBy = (tx: Tx, userIds: string[]) =>
  inBatches(userIds, (ids) =>
    tx.db
      .selectFrom('taskParts as part')
      .innerJoin('tasks', 'tasks.id', 'part.taskId')
      .selectAll('tasks')
      .where('part.holderId', 'in', ids)
      .where('part.shelf', '=', 'unfinished')
      .whereRef('tasks.assigneeUserId', '=', 'part.holderId')
      .execute(),
  );

/** Returns claimed tasks to their groups, and gives the unfinished tasks of those groups that are now empty. */
async function leaveGroups(tx: Tx, claimed: TaskRow[], groupIds: string[], reason: string): Promise<TaskRow[]> {
  const returned: TaskRow[] = [];
  for (const { id, assigneeUserId } of claimed) {
    const task = await lockTask(tx, id);
    if (task.assigneeUserId !== assigneeUserId || task.shelf !== 'unfinished') continue;
    returned.push(
      await saveTask(tx, task, { assigneeUserId: null, status: 'open' }, { actor: null, reason, quiet: true }),
    );
  }
  const deserted = await inBatches(groupIds, (ids) =>
    tx.db
      .selectFrom('tasks')
      .selectAll()
      .where(
        'assigneeGroupId',
        'in',
        tx.db.selectFrom('conversations').select('id').where('id', 'in', ids).where('memberCount', '=', 0),
      )
      .where('shelf', '=', 'unfinished')
      .execute(),
  );
  const emptyGroups = new Set(deserted.map((task) => task.assigneeGroupId));
  await tellCreators(
    tx,
    returned.filter((task) => !emptyGroups.has(task.assigneeGroupId)),
    (count) => `${tasksOf(count)} went back to the group, because someone left`,
    '/tasks?filter=created&personId=nobody',
  );
  return deserted;
}

export const handOverOnLeaving = membersLeft.listen(async (tx, { conversationId, userIds }) => {
  const claimed = (await heldBy(tx, userIds)).filter((task) => task.assigneeGroupId === conversationId);
  await askForAssignees(tx, await leaveGroups(tx, claimed, [conversationId], 'Its holder left the group.'));
});

const unfinishedFrom = ({ db }: Scope) => db.selectFrom('tasks').where('shelf', '=', 'unfinished');

async function tellAdmins(tx: Tx, userIds: string[]) {
  const left = await inBatches(userIds, (ids) =>
    unfinishedFrom(tx).select('id').where('creatorId', 'in', ids).execute(),
  );
  if (left.length === 0) return;
  const admins = await tx.db
    .selectFrom('users')
    .select('id')
    .where('roles', 'like', '%"directoryAdmin"%')
    .where('status', '=', 'active')
    .execute();
  for (const { id } of admins) {
    await tell(
      tx,
      id,
      'Tasks need a successor',
      `Someone who has left created ${tasksOf(left.length)} that nobody now owns.`,
      HANDOVER_PAGE,
    );
  }
}

export const handOverOnDisabling = peopleDisabled.listen(async (tx, { userIds }) => {
  const held = await heldBy(tx, userIds);
  const groups = await inBatches(userIds, (ids) =>
    tx.db.selectFrom('memberships').select('conversationId').distinct().where('userId', 'in', ids).execute(),
  );
  const deserted = await leaveGroups(
    tx,
    held.filter((task) => task.assigneeGroupId),
    [...new Set(groups.map((group) => group.conversationId))],
    "Its holder's account was disabled.",
  );
  await askForAssignees(tx, [...held.filter((task) => !task.assigneeGroupId), ...deserted]);
  await tellAdmins(tx, userIds);
});

export async function listLeavers(scope: Scope, { userId, ...page }: PageQuery & { userId?: string }) {
  let leavers = scope.db
    .selectFrom('users')
    .select(['id', 'sortName'])
    .select((user) =>
      user
        .selectFrom('tasks')
        .select((task) => task.fn.countAll<number>().as('count'))
        .whereRef('creatorId', '=', 'users.id')
        .where('shelf', '=', 'unfinished')
        .as('unfinished'),
    )
    .where('status', '=', 'disabled');
  if (userId) leavers = leavers.where('id', '=', userId);
  const withTasks = scope.db.selectFrom(leavers.as('leavers')).selectAll().where('unfinished', '>', 0);
  const { items, next } = await fetchPage(withTasks, { by: { sortName: 'text', id: 'text' } }, page);
  const person = await loadPersonRefs(
    scope,
    items.map(({ id }) => id),
  );
  return { items: items.map(({ id, unfinished }) => ({ id, person: person(id), unfinished: unfinished! })), next };
}

async function transferSome(tx: Tx, actor: Actor, leaverId: string, successorId: string): Promise<number> {
  const leaver = await tx.db.selectFrom('users').select('status').where('id', '=', leaverId).executeTakeFirst();
  if (!leaver) throw notFound('person');
  // Otherwise an admin could read anyone's tasks by transferring them.
  if (leaver.status !== 'disabled') throw conflict("Only a disabled person's tasks can be transferred.");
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
export async function transferTasks(ctx: Context, actor: Actor, leaverId: string, successorId: string) {
  let transferred = 0;
  for (let moved = TRANSFERS_PER_WRITE; moved === TRANSFERS_PER_WRITE; transferred += moved) {
    moved = await ctx.write((tx) => transferSome(tx, actor, leaverId, successorId));
  }
  if (transferred > 0) {
    const title = `${actor.name} transferred ${tasksOf(transferred)} to you`;
    await ctx.write((tx) =>
      tell(tx, successorId, title, 'Their creator has left. They are under Created by me.', '/tasks?filter=created'),
    );
  }
  return { transferred };
}
