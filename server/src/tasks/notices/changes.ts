import type { TaskAspect } from '@muster/contract';
import { activeMemberIds } from '../../groups';
import { cancelMail, withdrawNotifications } from '../../notifications';
import { schedule, type Job, type Tx, type UserActor } from '../../platform';
import { lockTask, viewersAmong } from '../access';
import { assignmentKey, isClosed, partsOf, pendingAssignees } from '../actions/parts';
import type { TaskRow } from '../tables';
import { notifyOfTask } from './digest';

const NOTIFIED_PER_BATCH = 500;

type NamedActor = Pick<UserActor, 'id' | 'name'>;
type Extras = Partial<Parameters<typeof notifyOfTask>[2]>;

export async function notifyAboutTask(
  tx: Tx,
  actor: NamedActor | null,
  userIds: string[],
  task: TaskRow,
  title: string,
  extras: Extras = {},
): Promise<void> {
  if (userIds.every((userId) => userId === actor?.id)) return;
  await notifyOfTask(tx, userIds, {
    kind: 'task',
    actorId: actor?.id ?? null,
    targetType: 'task',
    targetId: task.id,
    containerId: task.assigneeGroupId,
    title,
    body: task.title,
    link: `/tasks/${task.id}`,
    ...extras,
  });
}

export function notifyOfAssignment(tx: Tx, actor: NamedActor | null, task: TaskRow, userIds: string[]) {
  const whom = task.groupMode === 'anyone' && !task.assigneeUserId ? 'your team' : 'you';
  const title = actor ? `${actor.name} assigned ${whom} a task` : `A new task for ${whom}`;
  return notifyAboutTask(tx, actor, userIds, task, title, { mailIfUnseen: true });
}

/** A large group is notified in batches, so that neither the answer nor other people's writes wait for all of it. */
export async function notifyAssignees(tx: Tx, actor: NamedActor | null, task: TaskRow, after = ''): Promise<void> {
  if (task.assigneeUserId) return notifyOfAssignment(tx, actor, task, [task.assigneeUserId]);
  const userIds = await pendingAssignees(tx, task, { after, size: NOTIFIED_PER_BATCH });
  await notifyOfAssignment(tx, actor, task, userIds);
  if (userIds.length < NOTIFIED_PER_BATCH) return;
  const payload = {
    taskId: task.id,
    holders: assignmentKey(task),
    actor: actor && { id: actor.id, name: actor.name },
    after: userIds.at(-1)!,
  };
  await schedule(tx, assignmentJob, { key: task.id, payload });
}

export const assignmentJob: Job<{ taskId: string; holders: string; actor: NamedActor | null; after: string }> = {
  kind: 'taskAssignment',
  async run(tx, { taskId, holders, actor, after }) {
    const task = await lockTask(tx, taskId);
    if (assignmentKey(task) === holders) await notifyAssignees(tx, actor, task, after);
  },
};

/** They may no longer be able to open the task, so it is named as they knew it and the link leads to their list. */
async function notifyFormerAssignee(tx: Tx, actor: UserActor | null, before: TaskRow, what: string) {
  if (!actor || !before.assigneeUserId || before.listState !== 'unfinished') return;
  await notifyAboutTask(tx, actor, [before.assigneeUserId], before, `${actor.name} ${what}`, { link: '/tasks' });
}

async function notifyOfReassignment(tx: Tx, actor: UserActor | null, before: TaskRow, after: TaskRow) {
  const name = actor?.name ?? 'Muster';
  const staysInGroup = before.assigneeGroupId !== null && before.assigneeGroupId === after.assigneeGroupId;
  if (staysInGroup && before.groupMode === after.groupMode) {
    const assigneeId = after.assigneeUserId;
    const verb = assigneeId === actor?.id ? 'claimed' : assigneeId ? 'reassigned' : 'released';
    const others = [after.creatorId, before.assigneeUserId ?? after.creatorId].filter((id) => id !== assigneeId);
    await notifyAboutTask(tx, actor, await viewersAmong(tx, after, others), after, `${name} ${verb} a task`);
    if (!assigneeId) return;
  } else if (before.assigneeUserId !== after.assigneeUserId && !staysInGroup) {
    await notifyFormerAssignee(tx, actor, before, 'gave a task of yours to someone else');
  }
  await notifyAssignees(tx, actor, after);
}

async function notifyOfStatus(tx: Tx, actor: UserActor | null, before: TaskRow, after: TaskRow) {
  const forEveryone = after.groupMode === 'everyone';
  if (forEveryone && !isClosed(before) && !isClosed(after)) {
    if (after.status === 'done')
      await notifyAboutTask(tx, actor, [after.creatorId], after, 'Everyone has finished a task');
    return;
  }

  const verb = {
    unfinished: 'reopened',
    done: forEveryone ? 'closed' : 'finished',
    cancelled: 'cancelled',
    deleted: '',
  };
  const parts = await partsOf(tx, after.id)
    .select('assigneeId')
    .where('participation', '=', 'counted')
    .$if(forEveryone, (query) => query.where('status', '!=', 'done'))
    .execute();
  const involved = await viewersAmong(tx, after, [after.creatorId, ...parts.map((part) => part.assigneeId)]);
  await notifyAboutTask(tx, actor, involved, after, `${actor?.name ?? 'Muster'} ${verb[after.listState]} a task`);
}

/** Notifies those involved of the most important change in a save. */
export async function notifyOfChange(
  tx: Tx,
  actor: UserActor | null,
  before: TaskRow,
  after: TaskRow,
  aspects: TaskAspect[],
) {
  if (after.listState === 'deleted') return notifyFormerAssignee(tx, actor, before, 'deleted a task of yours');
  if (before.listState === 'deleted') {
    const assignees = after.assigneeUserId ? await pendingAssignees(tx, after) : [];
    return notifyAboutTask(tx, actor, assignees, after, `${actor?.name} restored a task of yours`);
  }
  if (aspects.includes('status') && before.listState !== after.listState)
    return notifyOfStatus(tx, actor, before, after);
  if (aspects.includes('assignee')) return notifyOfReassignment(tx, actor, before, after);
  if (actor && aspects.includes('due') && after.listState === 'unfinished') {
    const involved = [after.creatorId, ...(await pendingAssignees(tx, after))];
    await notifyAboutTask(tx, actor, involved, after, `${actor.name} rescheduled a task`);
  }
}

/** Nobody needs an e-mail about a task that is finished, or that they have worked on. */
export async function cancelPendingEmail(
  tx: Tx,
  actor: UserActor | null,
  before: TaskRow,
  after: TaskRow,
): Promise<void> {
  const about = { kind: 'task', targetId: after.id } as const;
  if (before.listState === 'unfinished' && after.listState !== 'unfinished') await cancelMail(tx, about);
  else if (actor) await cancelMail(tx, { ...about, userId: actor.id });
}

/** Takes a task's notifications from those who can no longer open it. */
export async function withdrawFromOutsiders(tx: Tx, before: TaskRow, after: TaskRow): Promise<void> {
  if (after.listState === 'deleted' || before.listState === 'deleted')
    return withdrawNotifications(tx, { targetId: after.id });
  const audience = (task: TaskRow) => `${task.creatorId} ${task.assigneeGroupId ?? task.assigneeUserId}`;
  if (audience(before) === audience(after)) return;
  const formerly = before.assigneeGroupId
    ? await activeMemberIds(tx, before.assigneeGroupId)
    : [before.assigneeUserId!];
  const still = new Set(await viewersAmong(tx, after, [before.creatorId, ...formerly]));
  const userIds = [before.creatorId, ...formerly].filter((userId) => !still.has(userId));
  await withdrawNotifications(tx, { targetId: after.id, userIds });
}
