import { conversationStream, personStream } from '@muster/contract';
import { peopleDisabled, peopleEnabled } from '../../directory';
import {
  groupIdsOfPeople,
  joinedGroups,
  lockGroups,
  membersAmong,
  membersJoined,
  membersLeft,
  rolesIn,
} from '../../groups';
import { defineBatchJob, defineListJob, groupBy, inBatches, isInList, publish, SYSTEM, type Tx } from '../../platform';
import { loadTask, lockTask } from '../access';
import { addAssignees, removeAssignees, takesNewcomers } from '../actions/parts';
import { saveTask } from '../actions/save';
import { publishProgress, publishToEach } from '../events';
import { notifyAboutTask, notifyOfAssignment } from '../notices/notify';

/** A batch writes about this many parts, in at most this many tasks. */
const PARTS_PER_BATCH = 1000;
const TASKS_PER_BATCH = 8;
/** Disabling more people than this is enough work for one transaction. */
const PEOPLE_FOLLOWED_AT_ONCE = 25;

interface MembershipChange {
  groupId: string;
  userIds: string[];
}

async function notifyNewcomers(tx: Tx, groupId: string, userIds: string[]): Promise<void> {
  const counts = await tx.db
    .selectFrom('taskParts')
    .select(({ fn }) => ['assigneeId', fn.countAll<number>().as('count'), fn.min('taskId').as('taskId')])
    .where('assigneeId', 'in', userIds)
    .where('listState', '=', 'unfinished')
    .where('audienceId', '=', groupId)
    .groupBy('assigneeId')
    .execute();
  for (const alike of groupBy(counts, ({ count, taskId }) => `${count} ${taskId}`).values()) {
    const { count, taskId } = alike[0]!;
    const task = await loadTask(tx, taskId);
    const ids = alike.map((part) => part.assigneeId);
    if (count === 1) {
      await notifyOfAssignment(tx, SYSTEM, task, ids);
      continue;
    }
    const extras = { targetType: 'tasks', targetId: groupId, link: '/tasks', mailIfUnseen: true };
    const body = `${task.title} and ${count - 1} more`;
    await notifyAboutTask(tx, SYSTEM, ids, task, `${count} new tasks for you`, { ...extras, body });
  }
}

/** Once their parts are in place, those who came or went fetch their lists, and a newcomer gets one notification. */
export const newcomersJob = defineListJob<string, string>({
  kind: 'taskNewcomers',
  label: 'Telling new members of their tasks',
  batchSize: 100,
  async runBatch(tx, userIds, groupId) {
    publishToEach(tx, 'task:refresh', userIds);
    const memberIds = await membersAmong(tx, groupId, userIds);
    if (memberIds.length > 0) await notifyNewcomers(tx, groupId, memberIds);
  },
});

const openEveryoneTasks = ({ db }: Tx) =>
  db
    .selectFrom('tasks')
    .where('assigneeGroupId', 'is not', null)
    .where('listState', '=', 'unfinished')
    .where('groupMode', '=', 'everyone');

/** One small event for the whole group, however many of its tasks have new counts. */
async function publishRecount(tx: Tx, groupId: string): Promise<void> {
  const creators = await openEveryoneTasks(tx)
    .select('creatorId')
    .distinct()
    .where('assigneeGroupId', '=', groupId)
    .where('publicationId', 'is', null)
    .execute();
  const creatorIds = creators.map((task) => task.creatorId);
  const roles = await rolesIn(tx, groupId, creatorIds);
  const streams = [conversationStream(groupId), ...creatorIds.filter((id) => !roles.has(id)).map(personStream)];
  for (const stream of streams) publish(tx, stream, 'task:recount', { id: groupId });
}

/** Makes these people's parts of a group's open `everyone` tasks agree with whether they are members now. */
export const membershipJob = defineBatchJob<MembershipChange>({
  kind: 'taskMembership',
  label: "Updating a group's tasks for its members",
  async runBatch(tx, { groupId, userIds }, cursor) {
    await lockGroups(tx, groupId);
    const size = Math.max(1, Math.min(TASKS_PER_BATCH, Math.floor(PARTS_PER_BATCH / userIds.length)));
    const found = await openEveryoneTasks(tx)
      .select('id')
      .where('assigneeGroupId', '=', groupId)
      .where('id', '>', cursor)
      .orderBy('id')
      .limit(size + 1)
      .execute();
    const isOnlyBatch = !cursor && found.length <= size;
    if (isOnlyBatch && found.length === 0) return null;

    const roles = await rolesIn(tx, groupId, userIds);
    const leaverIds = userIds.filter((userId) => !roles.has(userId));
    for (const { id } of found.slice(0, size)) {
      const task = await lockTask(tx, id);
      const joinerIds = roles.size > 0 && (await takesNewcomers(tx, task)) ? [...roles.keys()] : [];
      const changed = (await removeAssignees(tx, task, leaverIds)) + (await addAssignees(tx, task, joinerIds));
      if (changed === 0) continue;
      const after = await saveTask(tx, task, {}, { actor: SYSTEM, countsOnly: true });
      if (isOnlyBatch) await publishProgress(tx, after);
    }
    if (found.length > size) return { cursor: found[size - 1]!.id, done: size };
    if (!isOnlyBatch) await publishRecount(tx, groupId);
    await newcomersJob.start(tx, { items: userIds, payload: groupId });
    return null;
  },
});

/** After people are disabled or enabled, starts the above for each of their groups that has such tasks. */
export const peopleJob = defineListJob<string>({
  kind: 'taskPeople',
  label: "Updating the tasks of people's groups",
  batchSize: 1000,
  async runBatch(tx, userIds) {
    const groupIds = await groupIdsOfPeople(tx, userIds);
    const withTasks = await inBatches(groupIds, (ids) =>
      openEveryoneTasks(tx).select('assigneeGroupId').distinct().where('assigneeGroupId', 'in', ids).execute(),
    );
    for (const [at, { assigneeGroupId: groupId }] of withTasks.entries()) {
      const members = await joinedGroups(tx)
        .clearSelect()
        .select('userId')
        .where('conversations.id', '=', groupId!)
        .where(isInList(tx.db, 'userId', userIds))
        .execute();
      const payload = { groupId: groupId!, userIds: members.map((member) => member.userId) };
      await membershipJob.start(tx, { payload, defer: at > 0 || userIds.length > PEOPLE_FOLLOWED_AT_ONCE });
    }
  },
});

const followMembers = (tx: Tx, { groupId, userIds }: MembershipChange) =>
  membershipJob.start(tx, { payload: { groupId, userIds } });
const followPeople = (tx: Tx, { userIds }: { userIds: string[] }) =>
  peopleJob.start(tx, { items: userIds, payload: null });

export const membershipListeners = [
  membersJoined.listen(followMembers),
  membersLeft.listen(followMembers),
  peopleDisabled.listen(followPeople),
  peopleEnabled.listen(followPeople),
];
