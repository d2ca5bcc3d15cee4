import { isUnfinished, type TaskAspect } from '@muster/contract';
import { activeMemberIds } from '../../groups';
import { cancelMail, withdrawNotifications } from '../../notifications';
import { defineListJob, type Tx } from '../../platform';
import { loadTask, viewersAmong, type NamedActor } from '../access';
import { checkerIdsOf } from '../actions/checkers';
import type { Change } from '../actions/save';
import { followingCreator, isClosed, reasonOf } from '../rows';
import type { TaskRow } from '../tables';
import { notifyAssignees } from './assignees';
import { notifyAboutTask, notifyOfCouldNot } from './notify';

/** They may no longer be able to open the task, so it is named as they knew it and the link leads to their list. */
async function notifyFormerAssignee(tx: Tx, actor: NamedActor, before: TaskRow, what: string) {
  if (!actor.id || !before.assigneeUserId || before.listState !== 'unfinished') return;
  await notifyAboutTask(tx, actor, [before.assigneeUserId], before, `${actor.name} ${what}`, { link: '/tasks' });
}

async function notifyOfReassignment(tx: Tx, actor: NamedActor, before: TaskRow, after: TaskRow) {
  const staysInGroup = before.assigneeGroupId !== null && before.assigneeGroupId === after.assigneeGroupId;
  if (staysInGroup && before.groupMode === after.groupMode) {
    const assigneeId = after.assigneeUserId;
    const verb = !assigneeId ? 'released' : assigneeId === actor.id ? 'claimed' : 'reassigned';
    const others = [...followingCreator(after), before.assigneeUserId ?? []].flat().filter((id) => id !== assigneeId);
    await notifyAboutTask(tx, actor, await viewersAmong(tx, after, others), after, `${actor.name} ${verb} a task`);
    if (!assigneeId && before.listState === 'unfinished') return;
  } else if (before.assigneeUserId !== after.assigneeUserId && !staysInGroup) {
    await notifyFormerAssignee(tx, actor, before, 'gave a task of yours to someone else');
  }
  await notifyAssignees(tx, actor, after);
}

/** Checkers hear when a task first has work for them, not of each part that follows. Returns who was told. */
async function notifyCheckers(tx: Tx, actor: NamedActor, before: TaskRow, after: TaskRow): Promise<string[]> {
  if (after.review !== 'waiting' || before.review === 'waiting') return [];
  const checkerIds = (await checkerIdsOf(tx, after)).filter((id) => !after.publicationId || id !== after.creatorId);
  await notifyAboutTask(tx, actor, checkerIds, after, `${actor.name} finished a task for you to check`);
  return checkerIds;
}

async function notifyOfStatus(tx: Tx, actor: NamedActor, before: TaskRow, after: TaskRow, toldIds: string[]) {
  const isForEveryone = after.groupMode === 'everyone';
  if (isForEveryone && !isClosed(before) && !isClosed(after)) {
    if (after.status !== 'done') return;
    return notifyAboutTask(tx, actor, followingCreator(after), after, 'Everyone has finished a task');
  }
  if (after.cause === 'couldNot') return notifyOfCouldNot(tx, actor, after, reasonOf(after)?.text);

  const finished = isForEveryone ? 'closed' : 'finished';
  const verb = isUnfinished(after.status) ? 'reopened' : after.status === 'done' ? finished : 'cancelled';
  const [title, alsoIds] = [`${actor.name} ${verb} a task`, followingCreator(after)];
  if (isForEveryone)
    return notifyAssignees(tx, actor, after, { title, alsoIds, exceptIds: toldIds, isForAllNotDone: true });
  const assigneeIds = [after.assigneeUserId, before.assigneeUserId].flatMap((id) => id ?? []);
  const involved = [...alsoIds, ...assigneeIds].filter((id) => !toldIds.includes(id));
  await notifyAboutTask(tx, actor, await viewersAmong(tx, after, involved), after, title);
}

/** Notifies those involved of the most important change in a save. */
export async function notifyOfChange(tx: Tx, before: TaskRow, after: TaskRow, aspects: TaskAspect[], change: Change) {
  const { actor } = change;
  if (after.listState === 'deleted') return notifyFormerAssignee(tx, actor, before, 'deleted a task of yours');
  if (before.listState === 'deleted') {
    if (after.assigneeUserId)
      await notifyAssignees(tx, actor, after, { title: `${actor.name} restored a task of yours` });
    return;
  }
  if (change.keepsWork) return notifyOfReassignment(tx, actor, before, after);
  const toldIds = await notifyCheckers(tx, actor, before, after);
  if (before.listState !== after.listState) return notifyOfStatus(tx, actor, before, after, toldIds);
  if (aspects.includes('assignee')) return notifyOfReassignment(tx, actor, before, after);
  if (actor.id && aspects.includes('due') && after.listState === 'unfinished') {
    const title = `${actor.name} rescheduled a task`;
    await notifyAssignees(tx, actor, after, { title, alsoIds: followingCreator(after) });
  }
}

/** Nobody needs an e-mail about a task that is finished, or that they have worked on. */
export async function cancelTaskEmail(tx: Tx, actor: NamedActor, before: TaskRow, after: TaskRow): Promise<void> {
  const about = { kind: 'task', targetId: after.id } as const;
  if (before.listState === 'unfinished' && after.listState !== 'unfinished') await cancelMail(tx, about);
  else if (actor.id) await cancelMail(tx, { ...about, userId: actor.id });
}

export const outsidersJob = defineListJob<string, string>({
  kind: 'taskOutsiders',
  label: "Removing a reassigned task's notifications",
  batchSize: 250,
  async runBatch(tx, userIds, taskId) {
    const still = new Set(await viewersAmong(tx, await loadTask(tx, taskId), userIds));
    await withdrawNotifications(tx, { targetId: taskId, userIds: userIds.filter((userId) => !still.has(userId)) });
  },
});

/** Takes a task's notifications from those who can no longer open it. */
export async function withdrawFromOutsiders(tx: Tx, before: TaskRow, after: TaskRow): Promise<void> {
  if (after.listState === 'deleted' || before.listState === 'deleted') {
    return withdrawNotifications(tx, { targetId: after.id });
  }
  const audience = (task: TaskRow) => `${task.creatorId} ${task.assigneeGroupId ?? task.assigneeUserId}`;
  if (audience(before) === audience(after)) return;
  const assignees = before.assigneeGroupId ? await activeMemberIds(tx, before.assigneeGroupId) : before.assigneeUserId;
  await outsidersJob.start(tx, { items: [before.creatorId, assignees ?? []].flat(), payload: after.id });
}
