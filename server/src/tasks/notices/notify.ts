import { schedule, SYSTEM, type Job, type Tx } from '../../platform';
import { lockTask, type NamedActor } from '../access';
import { adminIdsOf, pendingAssignees } from '../queries/parts';
import { assignmentKey, followingCreator } from '../rows';
import type { TaskRow } from '../tables';
import { isInDigest, notifyOfTask, type Notice } from './digest';

const NOTIFIED_PER_BATCH = 250;

export async function notifyAboutTask(
  tx: Tx,
  actor: NamedActor,
  userIds: string[],
  task: TaskRow,
  title: string,
  extras: Partial<Notice> = {},
): Promise<void> {
  if (userIds.every((userId) => userId === actor.id)) return;
  await notifyOfTask(tx, userIds, {
    kind: 'task',
    actor,
    targetType: 'task',
    targetId: task.id,
    containerId: task.assigneeGroupId,
    title,
    body: task.title,
    link: `/tasks/${task.id}`,
    ...extras,
  });
}

export function notifyOfAssignment(tx: Tx, actor: NamedActor, task: TaskRow, userIds: string[]) {
  const whom = task.groupMode === 'anyone' && !task.assigneeUserId ? 'your team' : 'you';
  const title = actor.id ? `${actor.name} assigned ${whom} a task` : `A new task for ${whom}`;
  return notifyAboutTask(tx, actor, userIds, task, title, { mailIfUnseen: true });
}

/** A large group is notified in batches, which stop if the task is taken from it meanwhile. */
export async function notifyAssignees(tx: Tx, actor: NamedActor, task: TaskRow, after = ''): Promise<void> {
  if (task.listState !== 'unfinished') return;
  if (task.assigneeUserId) return notifyOfAssignment(tx, actor, task, [task.assigneeUserId]);
  if (isInDigest(tx)) return notifyOfAssignment(tx, actor, task, await pendingAssignees(tx, task));
  const userIds = await pendingAssignees(tx, task, { after, size: NOTIFIED_PER_BATCH });
  await notifyOfAssignment(tx, actor, task, userIds);
  if (userIds.length < NOTIFIED_PER_BATCH) return;
  const by = actor.id === null ? null : { id: actor.id, name: actor.name };
  const payload = { taskId: task.id, holders: assignmentKey(task), actor: by, after: userIds.at(-1)! };
  await schedule(tx, assignmentJob, { key: task.id, payload });
}

export const assignmentJob: Job<{
  taskId: string;
  /** The task's `assignmentKey`, under the name that release 0.1.0 stored. */
  holders: string;
  actor: { id: string; name: string } | null;
  after: string;
}> = {
  kind: 'taskAssignment',
  label: 'Notifying a group of its task',
  priority: 'bulk',
  async run(tx, { taskId, holders, actor, after }) {
    const task = await lockTask(tx, taskId);
    if (assignmentKey(task) === holders)
      await notifyAssignees(tx, actor ? { kind: 'user', ...actor } : SYSTEM, task, after);
  },
};

export async function notifyOfOutOfRange(tx: Tx, actor: NamedActor, task: TaskRow, reading: string): Promise<void> {
  const userIds = [...followingCreator(task), ...(await adminIdsOf(tx, task.assigneeGroupId))];
  const extras = { body: `${reading} (${task.title})` };
  await notifyAboutTask(tx, actor, userIds, task, `${actor.name} recorded a reading that is out of range`, extras);
}

/** On a published task, the site's leads hear in the publisher's place. */
export async function notifyOfCouldNot(tx: Tx, actor: NamedActor, task: TaskRow, reason?: string): Promise<void> {
  const userIds = task.publicationId ? await adminIdsOf(tx, task.assigneeGroupId) : followingCreator(task);
  const body = reason ? `${task.title}: ${reason}` : task.title;
  await notifyAboutTask(tx, actor, userIds, task, `${actor.name} couldn't do a task`, { body });
}
