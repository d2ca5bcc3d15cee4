import { peopleDisabled } from '../../directory';
import { emptyGroupIds, groupIdsOfPeople, loadGroups, membersAmong, membersLeft } from '../../groups';
import { defineListJob, inBatches, isInList, newId, SYSTEM, type Tx } from '../../platform';
import { lockTask } from '../access';
import { saveTask } from '../actions/save';
import { inDigest, sendDigest } from '../notices/digest';
import { isActivePerson } from '../queries/parts';
import type { TaskRow } from '../tables';
import { HANDOVER_PAGE, notifyOfHandover } from './notices';

const NEEDS_ASSIGNEE = {
  title: '1 task needs a new assignee',
  plural: '# tasks need a new assignee',
  link: HANDOVER_PAGE,
};
const WENT_BACK = {
  title: '1 task went back to the group, because someone left',
  plural: '# tasks went back to the group, because someone left',
  link: '/tasks?filter=created&personId=nobody',
};

/** Returns a task to its group if its assignee has gone, and says what its creator should be told, if anything. */
async function handOver(tx: Tx, task: TaskRow, reason: string) {
  const { assigneeGroupId: groupId, assigneeUserId: userId } = task;
  if (task.listState !== 'unfinished') return undefined;
  if (!groupId) return userId && !(await isActivePerson(tx, userId)) ? NEEDS_ASSIGNEE : undefined;
  const hasGone = userId !== null && (await membersAmong(tx, groupId, [userId])).length === 0;
  if (hasGone)
    await saveTask(tx, task, { assigneeUserId: null, status: 'open' }, { actor: SYSTEM, reason, quiet: true });
  if ((await loadGroups(tx, [groupId])).get(groupId)!.memberCount === 0) return NEEDS_ASSIGNEE;
  return hasGone ? WENT_BACK : undefined;
}

export const handoverJob = defineListJob<string, { digestId: string; reason: string }>({
  kind: 'taskHandover',
  label: "Handing over leavers' tasks",
  batchSize: 20,
  async runBatch(tx, ids, { digestId, reason }) {
    for (const id of ids) {
      const task = await lockTask(tx, id);
      const notice = await handOver(tx, task, reason);
      if (!notice || task.publicationId || !(await isActivePerson(tx, task.creatorId))) continue;
      await inDigest(tx, digestId, () => notifyOfHandover(tx, task.creatorId, { ...notice, body: task.title }));
    }
  },
  finish: (tx, { digestId }) => sendDigest(tx, digestId),
});

/** The unfinished tasks that these people have to themselves, and those of these groups if they are now empty. */
async function startHandover(tx: Tx, userIds: string[], groupIds: string[], reason: string, onlyGroupId?: string) {
  const assigned = await tx.db
    .selectFrom('taskParts')
    .select('taskId as id')
    .where(isInList(tx.db, 'assigneeId', userIds))
    .where('listState', '=', 'unfinished')
    // Only a sole part has a priority, and this way the index answers alone.
    .where('priority', 'is not', null)
    .$if(onlyGroupId !== undefined, (parts) => parts.where('audienceId', '=', onlyGroupId!))
    .execute();
  const ofEmptyGroups = await inBatches(groupIds, (ids) =>
    tx.db
      .selectFrom('tasks')
      .select('id')
      .where('assigneeGroupId', 'in', emptyGroupIds(tx).where('conversations.id', 'in', ids))
      .where('listState', '=', 'unfinished')
      .execute(),
  );
  const items = [...new Set([...assigned, ...ofEmptyGroups].map(({ id }) => id))];
  if (items.length > 0) await handoverJob.start(tx, { items, payload: { digestId: newId(), reason } });
}

export const assigneeListeners = [
  membersLeft.listen((tx, { groupId, userIds }) =>
    startHandover(tx, userIds, [groupId], 'Its assignee left the group.', groupId),
  ),
  peopleDisabled.listen(async (tx, { userIds }) =>
    startHandover(tx, userIds, await groupIdsOfPeople(tx, userIds), "Its assignee's account was disabled."),
  ),
];
