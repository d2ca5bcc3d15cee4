import { loadPersonRefs, peopleDisabled, peopleEnabled } from '../../directory';
import { groupIdsOfPeople, membersJoined, membersLeft } from '../../groups';
import { batchesOf, conflict, forbidden, inBatches, notFound, type Tx, type UserActor } from '../../platform';
import { accessTask, findPart, lockTask } from '../access';
import { notifyAboutTask, notifyOfAssignment } from '../notices/changes';
import { listStateOf, type TaskRow } from '../tables';
import { countParts, isClosed, matchMembers, updateParts } from './parts';
import { saveTask } from './save';

export async function claimTask(tx: Tx, actor: UserActor, id: string): Promise<TaskRow> {
  const task = await accessTask(tx, actor, id);
  if (task.groupMode === 'anyone' && task.assigneeUserId) {
    if (task.assigneeUserId === actor.id) return task;
    const person = await loadPersonRefs(tx, [task.assigneeUserId]);
    throw conflict(`${person(task.assigneeUserId).name} has already claimed this task.`, 'claimed');
  }
  if (!task.can.claim) throw forbidden('Only an unfinished task for anyone in your group can be claimed.');
  return saveTask(tx, task, { assigneeUserId: actor.id }, { actor });
}

export async function releaseTask(tx: Tx, actor: UserActor, id: string): Promise<TaskRow> {
  const task = await accessTask(tx, actor, id);
  if (task.can.claim) return task;
  if (!task.can.release) throw forbidden('Only the person who holds an unfinished group task can release it.');
  return saveTask(tx, task, { assigneeUserId: null, status: 'open' }, { actor });
}

export async function handBack(tx: Tx, actor: UserActor, id: string, reason: string): Promise<void> {
  const task = await accessTask(tx, actor, id);
  if (!task.can.handBack) throw forbidden('Only the person that an unfinished task was given to can hand it back.');
  const assigneeUserId = task.assigneeGroupId ? null : task.creatorId;
  await saveTask(tx, task, { assigneeUserId, status: 'open' }, { actor, reason, quiet: true });
  const body = `${task.title}: ${reason}`;
  await notifyAboutTask(tx, actor, [task.creatorId], task, `${actor.name} handed a task back`, { body });
}

export async function excuseMember(tx: Tx, actor: UserActor, id: string, userId: string, excused: boolean) {
  const task = await accessTask(tx, actor, id);
  if (!task.can.manage) throw forbidden("Only a task's creator and its group's admins can excuse a member.");
  const part = task.groupMode === 'everyone' ? await findPart(tx, id, userId) : undefined;
  if (!part || part.participation === 'left') throw notFound('member');
  if ((part.participation === 'excused') === excused) return task;
  if (isClosed(task)) throw conflict('This task has been closed.', 'closed');
  await updateParts(tx, id)
    .set(
      excused
        ? { participation: 'excused', listState: 'cancelled' }
        : { participation: 'counted', listState: listStateOf(part.status) },
    )
    .where('assigneeId', '=', userId)
    .execute();
  const { name } = (await loadPersonRefs(tx, [userId]))(userId);
  const note = { field: 'excused', from: excused ? null : name, to: excused ? name : null } as const;
  await notifyAboutTask(
    tx,
    actor,
    [userId],
    task,
    `${actor.name} ${excused ? 'excused you from' : 'assigned you'} a task`,
  );
  return saveTask(tx, task, await countParts(tx, id), { actor, notes: [note] });
}

/** Recounts each open `everyone` task of these groups, and returns those tasks. */
async function followMembers(tx: Tx, groupIds: string[], userIds: string[]): Promise<TaskRow[]> {
  const open = await inBatches(groupIds, (ids) =>
    tx.db
      .selectFrom('tasks')
      .select('id')
      .where('assigneeGroupId', 'in', ids)
      .where('listState', '=', 'unfinished')
      .where('groupMode', '=', 'everyone')
      .orderBy('id')
      .execute(),
  );
  const tasks: TaskRow[] = [];
  for (const { id } of open) {
    const task = await lockTask(tx, id);
    if (task.listState === 'unfinished')
      tasks.push(await saveTask(tx, task, await matchMembers(tx, task, userIds), { actor: null }));
  }
  return tasks;
}

async function followPeople(tx: Tx, { userIds }: { userIds: string[] }): Promise<void> {
  await followMembers(tx, await groupIdsOfPeople(tx, userIds), userIds);
}

export const membershipListeners = [
  membersJoined.listen(async (tx, { groupId, userIds }) => {
    for (const task of await followMembers(tx, [groupId], userIds)) await notifyOfAssignment(tx, null, task, userIds);
  }),
  membersLeft.listen(async (tx, { groupId, userIds }) => {
    await followMembers(tx, [groupId], userIds);
    // Finished work stays on record, but leaves the lists of someone who can no longer open it.
    for (const batch of batchesOf(userIds)) {
      await tx.db
        .updateTable('taskParts')
        .set({ participation: 'left', listState: 'deleted' })
        .where('assigneeId', 'in', batch)
        .where('listState', '!=', 'unfinished')
        .where('groupId', '=', groupId)
        .execute();
    }
  }),
  peopleDisabled.listen(followPeople),
  peopleEnabled.listen(followPeople),
];
