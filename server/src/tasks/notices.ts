import type { TaskAspect } from '@muster/contract';
import { activeMemberIds } from '../chat';
import { cancelMail, withdrawNotifications } from '../notifications';
import { schedule, type UserActor, type Job, type Tx } from '../platform';
import { lockTask, viewersAmong } from './access';
import { notifyOfTask } from './digest';
import { holdersKey, isClosed, partsOf, pendingAssignees } from './parts';
import type { TaskRow } from './tables';

const TOLD_PER_TURN = 500;

type Doer = Pick<UserActor, 'id' | 'name'>;
type Extras = Partial<Parameters<typeof notifyOfTask>[2]>;

export async function notifyAboutTask(
  tx: Tx,
  actor: Doer | null,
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

export function notifyOfAssignment(tx: Tx, actor: Doer | null, task: TaskRow, userIds: string[]) {
  const whom = task.groupMode === 'anyone' && !task.assigneeUserId ? 'your team' : 'you';
  const title = actor ? `${actor.name} assigned ${whom} a task` : `A new task for ${whom}`;
  return notifyAboutTask(tx, actor, userIds, task, title, { mailIfUnseen: true });
}

/** A large group is told in turns, so that neither the answer nor other people's writes wait for all of it. */
export async function notifyAssignees(tx: Tx, actor: Doer | null, task: TaskRow, after = ''): Promise<void> {
  if (task.assigneeUserId) return notifyOfAssignment(tx, actor, task, [task.assigneeUserId]);
  const userIds = await pendingAssignees(tx, task, { after, size: TOLD_PER_TURN });
  await notifyOfAssignment(tx, actor, task, userIds);
  if (userIds.length < TOLD_PER_TURN) return;
  const payload = {
    taskId: task.id,
    holders: holdersKey(task),
    actor: actor && { id: actor.id, name: actor.name },
    after: userIds.at(-1)!,
  };
  await schedule(tx, assignmentJob, { key: task.id, payload });
}

export const assignmentJob: Job<{ taskId: string; holders: string; actor: Doer | null; after: string }> = {
  kind: 'taskAssignment',
  async run(tx, { taskId, holders, actor, after }) {
    const task = await lockTask(tx, taskId);
    if (holdersKey(task) === holders) await notifyAssignees(tx, actor, task, after);
  },
};

/** They may no longer be able to open the task, so it is named as they knew it and the link leads to their list. */
async function notifyFormerHolder(tx: Tx, actor: UserActor | null, before: TaskRow, what: string) {
  if (!actor || !before.assigneeUserId || before.shelf !== 'unfinished') return;
  await notifyAboutTask(tx, actor, [before.assigneeUserId], before, `${actor.name} ${what}`, { link: '/tasks' });
}

async function notifyOfReassignment(tx: Tx, actor: UserActor | null, before: TaskRow, after: TaskRow) {
  const name = actor?.name ?? 'Muster';
  const staysInGroup = before.assigneeGroupId !== null && before.assigneeGroupId === after.assigneeGroupId;
  if (staysInGroup && before.groupMode === after.groupMode) {
    const holderId = after.assigneeUserId;
    const verb = holderId === actor?.id ? 'claimed' : holderId ? 'reassigned' : 'released';
    const others = [after.creatorId, before.assigneeUserId ?? after.creatorId].filter((id) => id !== holderId);
    await notifyAboutTask(tx, actor, await viewersAmong(tx, after, others), after, `${name} ${verb} a task`);
    if (!holderId) return;
  } else if (before.assigneeUserId !== after.assigneeUserId && !staysInGroup) {
    await notifyFormerHolder(tx, actor, before, 'gave a task of yours to someone else');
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
    .select('holderId')
    .where('standing', '=', 'counted')
    .$if(forEveryone, (query) => query.where('status', '!=', 'done'))
    .execute();
  const involved = await viewersAmong(tx, after, [after.creatorId, ...parts.map((part) => part.holderId)]);
  await notifyAboutTask(tx, actor, involved, after, `${actor?.name ?? 'Muster'} ${verb[after.shelf]} a task`);
}

/** Tells those involved of the weightiest thing that a save changed. */
export async function notifyOfChange(
  tx: Tx,
  actor: UserActor | null,
  before: TaskRow,
  after: TaskRow,
  aspects: TaskAspect[],
) {
  if (after.shelf === 'deleted') return notifyFormerHolder(tx, actor, before, 'deleted a task of yours');
  if (before.shelf === 'deleted') {
    const holders = after.assigneeUserId ? await pendingAssignees(tx, after) : [];
    return notifyAboutTask(tx, actor, holders, after, `${actor?.name} restored a task of yours`);
  }
  if (aspects.includes('status') && before.shelf !== after.shelf) return notifyOfStatus(tx, actor, before, after);
  if (aspects.includes('assignee')) return notifyOfReassignment(tx, actor, before, after);
  if (actor && aspects.includes('due') && after.shelf === 'unfinished') {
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
  if (before.shelf === 'unfinished' && after.shelf !== 'unfinished') await cancelMail(tx, about);
  else if (actor) await cancelMail(tx, { ...about, userId: actor.id });
}

/** Takes a task's notifications from those who can no longer open it. */
export async function withdrawFromOutsiders(tx: Tx, before: TaskRow, after: TaskRow): Promise<void> {
  if (after.shelf === 'deleted' || before.shelf === 'deleted') return withdrawNotifications(tx, { targetId: after.id });
  const audience = (task: TaskRow) => `${task.creatorId} ${task.assigneeGroupId ?? task.assigneeUserId}`;
  if (audience(before) === audience(after)) return;
  const formerly = before.assigneeGroupId
    ? await activeMemberIds(tx, before.assigneeGroupId)
    : [before.assigneeUserId!];
  const still = new Set(await viewersAmong(tx, after, [before.creatorId, ...formerly]));
  const userIds = [before.creatorId, ...formerly].filter((userId) => !still.has(userId));
  await withdrawNotifications(tx, { targetId: after.id, userIds });
}
