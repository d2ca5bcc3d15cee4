import type { Tx } from '../../platform';
import type { NamedActor } from '../access';
import { adminIdsOf } from '../queries/parts';
import { followingCreator } from '../rows';
import type { TaskRow } from '../tables';
import { notifyOfTask, type Notice } from './digest';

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
