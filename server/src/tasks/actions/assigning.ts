import { loadPersonRefs } from '../../directory';
import { conflict, forbidden, notFound, type Tx } from '../../platform';
import { accessTask, viewersAmong, type Caller } from '../access';
import { notifyAboutTask } from '../notices/notify';
import { findPart, isActivePerson } from '../queries/parts';
import { followingCreator, isClosed } from '../rows';
import type { TaskRow } from '../tables';
import { storePart } from './parts';
import { savePartChange, saveTask } from './save';

export async function claimTask(tx: Tx, actor: Caller, id: string): Promise<TaskRow> {
  const task = await accessTask(tx, actor, id);
  if (task.groupMode === 'anyone' && task.assigneeUserId) {
    if (task.assigneeUserId === actor.id) return task;
    const person = await loadPersonRefs(tx, [task.assigneeUserId]);
    throw conflict(`${person(task.assigneeUserId).name} has already claimed this task.`, 'claimed');
  }
  if (!task.can.claim) throw forbidden('Only an unfinished task for anyone in your group can be claimed.');
  return saveTask(tx, task, { assigneeUserId: actor.id }, { actor });
}

export async function releaseTask(tx: Tx, actor: Caller, id: string): Promise<TaskRow> {
  const task = await accessTask(tx, actor, id);
  if (task.can.claim) return task;
  if (!task.can.release) throw forbidden('Only the person who holds an unfinished group task can release it.');
  return saveTask(tx, task, { assigneeUserId: null, status: 'open' }, { actor });
}

export async function handBack(tx: Tx, actor: Caller, id: string, reason: string): Promise<void> {
  const task = await accessTask(tx, actor, id);
  if (!task.can.handBack) throw forbidden('Only the person that an unfinished task was given to can hand it back.');
  const assigneeUserId = task.assigneeGroupId ? null : task.creatorId;
  if (assigneeUserId && (task.publicationId || !(await isActivePerson(tx, assigneeUserId)))) {
    throw conflict("There is nobody to take this task back. If you can't do it, cancel it and say why.", 'noCreator');
  }
  await saveTask(tx, task, { assigneeUserId, status: 'open' }, { actor, reason, quiet: true });
  const body = `${task.title}: ${reason}`;
  await notifyAboutTask(tx, actor, followingCreator(task), task, `${actor.name} handed a task back`, { body });
}

export async function excuseMember(tx: Tx, actor: Caller, id: string, userId: string, excused: boolean) {
  const task = await accessTask(tx, actor, id);
  if (!task.can.manage) throw forbidden("Only a task's creator and its group's admins can excuse a member.");
  const part = task.groupMode === 'everyone' ? await findPart(tx, id, userId) : undefined;
  if (!part || part.listState === 'deleted') throw notFound('member');
  if ((part.excusedAt !== null) === excused) return task;
  if (isClosed(task)) throw conflict('This task has been closed.', 'closed');
  const { name } = (await loadPersonRefs(tx, [userId]))(userId);
  if (excused && part.status === 'done') throw conflict(`${name} has already done this task.`, 'finished');
  await storePart(tx, task, userId, { excusedAt: excused ? tx.now() : null });
  const title = `${actor.name} ${excused ? 'excused you from' : 'assigned you'} a task`;
  await notifyAboutTask(tx, actor, await viewersAmong(tx, task, [userId]), task, title);
  const note = { field: 'excused', from: excused ? null : name, to: excused ? name : null } as const;
  return savePartChange(tx, task, userId, { actor, notes: [note] });
}
