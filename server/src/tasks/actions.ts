import { conversationStream, type ChecklistItem, type TaskFields, type TaskStatus } from '@muster/contract';
import { notify, withdrawNotifications } from '../notifications';
import { conflict, forbidden, isRetry, newId, notFound, publishPerViewer, publishPerViewerToPeople } from '../platform';
import type { Actor, Tx } from '../platform';
import { accessTask } from './access';
import { withFields } from './fields';
import { assigneesOf, shelfFor } from './queries';
import { NO_DUE, type TaskCommentRow, type TaskRow } from './tables';

/** Reaches everyone who sees, or saw, any of these versions of a task. */
async function announce(tx: Tx, ...versions: TaskRow[]): Promise<void> {
  const { id, creatorId } = versions[0]!;
  const people = new Set([creatorId, ...versions.flatMap((task) => task.assigneeUserId ?? [])]);
  await publishPerViewerToPeople(tx, [...people], 'task:update', id);
  for (const groupId of new Set(versions.flatMap((task) => task.assigneeGroupId ?? []))) {
    await publishPerViewer(tx, conversationStream(groupId), 'task:update', id);
  }
}

async function save(tx: Tx, before: TaskRow, changes: Partial<TaskRow>): Promise<TaskRow> {
  const after = { ...before, ...changes, version: before.version + 1, updatedAt: tx.now() };
  await tx.db.updateTable('tasks').set(after).where('id', '=', before.id).execute();
  await announce(tx, before, after);
  return after;
}

const tell = (tx: Tx, actor: Actor, userIds: string[], task: TaskRow, title: string) =>
  notify(tx, userIds, {
    kind: 'task',
    actorId: actor.id,
    targetType: 'task',
    targetId: task.id,
    containerId: task.assigneeGroupId,
    title,
    body: task.title,
    link: `/tasks/${task.id}`,
  });

const tellAssignees = async (tx: Tx, actor: Actor, task: TaskRow) =>
  tell(
    tx,
    actor,
    await assigneesOf(tx, task),
    task,
    `${actor.name} assigned ${task.assigneeGroupId ? 'your team' : 'you'} a task`,
  );

export async function createTask(tx: Tx, actor: Actor, { id = newId(), ...fields }: TaskFields & { id?: string }) {
  const existing = await tx.db.selectFrom('tasks').select('creatorId').where('id', '=', id).executeTakeFirst();
  if (isRetry(actor, existing?.creatorId)) return accessTask(tx, actor, id);
  const blank: TaskRow = {
    id,
    title: '',
    description: '',
    creatorId: actor.id,
    assigneeUserId: actor.id,
    assigneeGroupId: null,
    dueAt: NO_DUE,
    dueDate: null,
    timeZone: 'UTC',
    status: 'open',
    shelf: 'unfinished',
    checklist: '[]',
    commentCount: 0,
    version: 1,
    updatedAt: tx.now(),
  };
  const task = await withFields(tx, actor, blank, fields);
  await tx.db.insertInto('tasks').values(task).execute();
  await announce(tx, task);
  await tellAssignees(tx, actor, task);
  return task;
}

export async function updateTask(
  tx: Tx,
  actor: Actor,
  id: string,
  changes: Partial<TaskFields> & { baseVersion: number },
) {
  const before = await accessTask(tx, actor, id);
  if (before.creatorId !== actor.id) throw forbidden('Only the person who created a task can edit it.');
  if (changes.baseVersion !== before.version)
    throw conflict('This task has changed since you opened it. Check it and save again.');
  const after = await save(tx, before, await withFields(tx, actor, before, changes));
  if (after.assigneeUserId !== before.assigneeUserId || after.assigneeGroupId !== before.assigneeGroupId) {
    await withdrawNotifications(tx, { targetId: id, userIds: await assigneesOf(tx, before) });
    await tellAssignees(tx, actor, after);
  }
  return after;
}

export async function deleteTask(tx: Tx, actor: Actor, id: string): Promise<void> {
  const task = await accessTask(tx, actor, id);
  if (task.creatorId !== actor.id) throw forbidden('Only the person who created a task can delete it.');
  await save(tx, task, { shelf: 'deleted' });
  await withdrawNotifications(tx, { targetId: id });
}

export async function setStatus(tx: Tx, actor: Actor, id: string, status: TaskStatus): Promise<TaskRow> {
  const task = await accessTask(tx, actor, id);
  if (task.status === status) return task;
  if (status === 'done') await tell(tx, actor, [task.creatorId], task, `${actor.name} finished a task`);
  return save(tx, task, { status, shelf: shelfFor(status) });
}

export async function tickStep(tx: Tx, actor: Actor, id: string, itemId: string, done: boolean): Promise<TaskRow> {
  const task = await accessTask(tx, actor, id);
  const items: ChecklistItem[] = JSON.parse(task.checklist);
  if (!items.some((item) => item.id === itemId)) throw notFound('step');
  return save(tx, task, {
    checklist: JSON.stringify(items.map((item) => (item.id === itemId ? { ...item, done } : item))),
  });
}

export async function addComment(
  tx: Tx,
  actor: Actor,
  taskId: string,
  { id = newId(), body }: { id?: string; body: string },
) {
  const task = await accessTask(tx, actor, taskId);
  const existing = await tx.db.selectFrom('taskComments').selectAll().where('id', '=', id).executeTakeFirst();
  if (existing && isRetry(actor, existing.authorId)) return existing;
  const comment: TaskCommentRow = { id, taskId, authorId: actor.id, body, createdAt: tx.now() };
  await tx.db.insertInto('taskComments').values(comment).execute();
  await save(tx, task, { commentCount: task.commentCount + 1 });
  await tell(
    tx,
    actor,
    [task.creatorId, task.assigneeUserId ?? task.creatorId],
    task,
    `${actor.name} commented on a task`,
  );
  return comment;
}
