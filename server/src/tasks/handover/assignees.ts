import { peopleDisabled } from '../../directory';
import { emptyGroupIds, groupIdsOfPeople, membersLeft } from '../../groups';
import { inBatches, type Tx } from '../../platform';
import { lockTask } from '../access';
import { saveTask } from '../actions/save';
import type { TaskRow } from '../tables';
import { HANDOVER_PAGE, notifyOfHandover, tasksOf } from './notices';

/** One notification for each creator who is still here, however many of their tasks are concerned. */
async function notifyCreators(tx: Tx, tasks: TaskRow[], what: (count: number) => string, link: string) {
  const titles = new Map<string, string[]>();
  for (const { creatorId, title } of tasks)
    (titles.get(creatorId) ?? titles.set(creatorId, []).get(creatorId)!).push(title);
  const active = await inBatches([...titles.keys()], (ids) =>
    tx.db.selectFrom('users').select('id').where('id', 'in', ids).where('status', '=', 'active').execute(),
  );
  for (const { id } of active)
    await notifyOfHandover(tx, id, what(titles.get(id)!.length), titles.get(id)!.slice(0, 10).join(', '), link);
}

const askForAssignees = (tx: Tx, tasks: TaskRow[]) =>
  notifyCreators(
    tx,
    tasks,
    (count) => `${tasksOf(count)} ${count === 1 ? 'needs' : 'need'} a new assignee`,
    HANDOVER_PAGE,
  );

const tasksAssignedTo = (tx: Tx, userIds: string[]) =>
  inBatches(userIds, (ids) =>
    tx.db
      .selectFrom('taskParts as part')
      .innerJoin('tasks', 'tasks.id', 'part.taskId')
      .selectAll('tasks')
      .where('part.assigneeId', 'in', ids)
      .where('part.listState', '=', 'unfinished')
      .whereRef('tasks.assigneeUserId', '=', 'part.assigneeId')
      .execute(),
  );

/** Returns claimed tasks to their groups, and gives the unfinished tasks of those groups that are now empty. */
async function leaveGroups(tx: Tx, claimed: TaskRow[], groupIds: string[], reason: string): Promise<TaskRow[]> {
  const returned: TaskRow[] = [];
  for (const { id, assigneeUserId } of claimed) {
    const task = await lockTask(tx, id);
    if (task.assigneeUserId !== assigneeUserId || task.listState !== 'unfinished') continue;
    returned.push(
      await saveTask(tx, task, { assigneeUserId: null, status: 'open' }, { actor: null, reason, quiet: true }),
    );
  }
  const ofEmptyGroups = await inBatches(groupIds, (ids) =>
    tx.db
      .selectFrom('tasks')
      .selectAll()
      .where('assigneeGroupId', 'in', emptyGroupIds(tx).where('conversations.id', 'in', ids))
      .where('listState', '=', 'unfinished')
      .execute(),
  );
  const emptyGroups = new Set(ofEmptyGroups.map((task) => task.assigneeGroupId));
  await notifyCreators(
    tx,
    returned.filter((task) => !emptyGroups.has(task.assigneeGroupId)),
    (count) => `${tasksOf(count)} went back to the group, because someone left`,
    '/tasks?filter=created&personId=nobody',
  );
  return ofEmptyGroups;
}

export const handOverOnLeaving = membersLeft.listen(async (tx, { groupId, userIds }) => {
  const claimed = (await tasksAssignedTo(tx, userIds)).filter((task) => task.assigneeGroupId === groupId);
  await askForAssignees(tx, await leaveGroups(tx, claimed, [groupId], 'Its holder left the group.'));
});

export const handOverOnDisabling = peopleDisabled.listen(async (tx, { userIds }) => {
  const held = await tasksAssignedTo(tx, userIds);
  const ofEmptyGroups = await leaveGroups(
    tx,
    held.filter((task) => task.assigneeGroupId),
    await groupIdsOfPeople(tx, userIds),
    "Its holder's account was disabled.",
  );
  await askForAssignees(tx, [...held.filter((task) => !task.assigneeGroupId), ...ofEmptyGroups]);
});
