import { DAY, MAX_TASK_ATTACHMENTS, type FieldChange, type Task } from '@muster/contract';
import { attachFiles, detachFiles } from '../../files';
import { forbidden, invalid, schedule, type Job, type Scope, type Tx, type UserActor } from '../../platform';
import { accessTask, lockTask, viewersAmong } from '../access';
import { attachmentsOn } from '../presenters';
import type { TaskRow } from '../tables';
import { saveTask, taskSaved } from './save';

const KEEP_FILES_OF_DELETED_MS = 7 * DAY;

const fileHolder = ({ id }: TaskRow) => ({ type: 'task', id });

export const maySeeFilesOf = async (scope: Scope, actor: UserActor, taskId: string) =>
  (await viewersAmong(scope, await lockTask(scope, taskId), [actor.id])).length > 0;

export async function attachToTask(
  tx: Tx,
  actor: UserActor,
  task: TaskRow,
  fileIds: string[],
): Promise<Task['attachments']> {
  return (await attachFiles(tx, actor, fileHolder(task), fileIds)).map((file) => ({ ...file, addedBy: actor.id }));
}

export async function addAttachments(tx: Tx, actor: UserActor, id: string, fileIds: string[]): Promise<TaskRow> {
  const task = await accessTask(tx, actor, id);
  if (!task.can.attach) throw forbidden('Only the creator of a task and those it is assigned to can attach files.');
  const held = attachmentsOn(task);
  const newIds = fileIds.filter((fileId) => !held.some((file) => file.fileId === fileId));
  if (newIds.length === 0) return task;
  if (held.length + newIds.length > MAX_TASK_ATTACHMENTS) {
    throw invalid(`A task can have up to ${MAX_TASK_ATTACHMENTS} files.`, 'fileIds');
  }
  const added = await attachToTask(tx, actor, task, newIds);
  const notes = added.map(({ name }): FieldChange => ({ field: 'attachment', from: null, to: name }));
  return saveTask(tx, task, { attachments: JSON.stringify([...held, ...added]) }, { actor, notes });
}

export async function removeAttachment(tx: Tx, actor: UserActor, id: string, fileId: string): Promise<TaskRow> {
  const task = await accessTask(tx, actor, id);
  const file = attachmentsOn(task).find((it) => it.fileId === fileId);
  if (!file) return task;
  if (!task.can.edit && file.addedBy !== actor.id) throw forbidden('You can remove only the files that you attached.');
  const kept = attachmentsOn(task).filter((it) => it.fileId !== fileId);
  const keptIds = kept.map((it) => it.fileId);
  await detachFiles(tx, fileHolder(task), keptIds);
  const notes: FieldChange[] = [{ field: 'attachment', from: file.name, to: null }];
  return saveTask(tx, task, { attachments: JSON.stringify(kept) }, { actor, notes });
}

export const discardFilesJob: Job<string> = {
  kind: 'discardTaskFiles',
  async run(tx, taskId) {
    const task = await lockTask(tx, taskId);
    if (task.listState !== 'deleted') return;
    await detachFiles(tx, fileHolder(task));
    await tx.db.updateTable('tasks').set({ attachments: '[]' }).where('id', '=', taskId).execute();
  },
};

/** The files of a deleted task wait a while, so that undoing brings them back too. */
export const discardFilesOfDeleted = taskSaved.listen(async (tx, { after }) => {
  if (after.listState !== 'deleted' || after.attachments === '[]') return;
  await schedule(tx, discardFilesJob, { key: after.id, payload: after.id, runAt: tx.now() + KEEP_FILES_OF_DELETED_MS });
});
