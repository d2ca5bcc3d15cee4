import { DAY, MAX_TASK_ATTACHMENTS, type Attachment, type FieldChange, type Task } from '@muster/contract';
import { accessMessage } from '../../chat';
import { attachFiles, copyFiles, detachFiles } from '../../files';
import { ApiError, defineBatchJob, forbidden, invalid, schedule } from '../../platform';
import type { Context, Scope, Tx, UserActor } from '../../platform';
import { accessTask, loadTasks, lockTask, maySeeWorkOf, seesOnlyReports, viewTask, type Caller } from '../access';
import { partsOf } from '../queries/parts';
import { attachmentsOn } from '../rows';
import { SHARED, type TaskRow } from '../tables';
import type { NewTask } from './fields';
import { saveTask, taskSaved } from './save';

const KEEP_FILES_OF_DELETED_MS = 7 * DAY;

const OWNERS_PER_BATCH = 100;

/** A task's own files, its comments' files and each set of answers' photos are held apart. */
const taskFiles = (id: string) => ({ type: 'task', id });
export const commentFiles = (id: string) => ({ type: 'taskComments', id });
export const answerFiles = (taskId: string, ownerId: string) => ({ type: 'taskAnswers', id: `${taskId}/${ownerId}` });

async function maySeeFiles(scope: Scope, actor: UserActor, holderId: string): Promise<boolean> {
  const [taskId, ownerId = SHARED] = holderId.split('/');
  const task = await viewTask(scope, actor, taskId!).catch((error) => {
    if (!(error instanceof ApiError)) throw error;
  });
  if (!task) return false;
  return ownerId === SHARED ? !seesOnlyReports(task, task.viewer) : maySeeWorkOf(task, task.viewer, ownerId);
}

export const taskFileHolders = { task: maySeeFiles, taskComments: maySeeFiles, taskAnswers: maySeeFiles };

export async function attachToTask(
  tx: Tx,
  actor: Caller,
  task: TaskRow,
  fileIds: string[],
): Promise<Task['attachments']> {
  return (await attachFiles(tx, actor, taskFiles(task.id), fileIds)).map((file) => ({ ...file, addedBy: actor.id }));
}

/** A task gets copies of its message's files, so they outlive the message and reach an assignee who is not in the chat. */
export async function withMessageFiles(ctx: Context, actor: Caller, wanted: NewTask): Promise<NewTask> {
  const { id, messageId, fileIds = [] } = wanted;
  if (!messageId || actor.kind !== 'user' || (id && (await loadTasks(ctx, [id])).length > 0)) return wanted;
  const files: Attachment[] = JSON.parse((await accessMessage(ctx, actor, messageId)).attachments);
  const ownIds = fileIds.filter((fileId) => !files.some((file) => file.fileId === fileId));
  return { ...wanted, fileIds: [...(await copyFiles(ctx, actor, files)), ...ownIds] };
}

export async function addAttachments(tx: Tx, actor: Caller, id: string, fileIds: string[]): Promise<TaskRow> {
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

export async function removeAttachment(tx: Tx, actor: Caller, id: string, fileId: string): Promise<TaskRow> {
  const task = await accessTask(tx, actor, id);
  const file = attachmentsOn(task).find((it) => it.fileId === fileId);
  if (!file) return task;
  if (!task.can.edit && file.addedBy !== actor.id) throw forbidden('You can remove only the files that you attached.');
  const kept = attachmentsOn(task).filter((it) => it.fileId !== fileId);
  const keptIds = kept.map((it) => it.fileId);
  await detachFiles(tx, taskFiles(task.id), keptIds);
  const notes: FieldChange[] = [{ field: 'attachment', from: file.name, to: null }];
  return saveTask(tx, task, { attachments: JSON.stringify(kept) }, { actor, notes });
}

export const discardFilesJob = defineBatchJob<string>({
  kind: 'discardTaskFiles',
  label: 'Removing the files of a deleted task',
  async runBatch(tx, taskId, cursor) {
    const task = await lockTask(tx, taskId);
    if (task.listState !== 'deleted') return null;
    const parts = await partsOf(tx, taskId)
      .select('assigneeId')
      .where('assigneeId', '>', cursor)
      .orderBy('assigneeId')
      .limit(OWNERS_PER_BATCH)
      .execute();
    for (const { assigneeId } of parts) await detachFiles(tx, answerFiles(taskId, assigneeId));
    if (parts.length === OWNERS_PER_BATCH) return { cursor: parts.at(-1)!.assigneeId, done: parts.length };

    for (const holder of [taskFiles(taskId), commentFiles(taskId), answerFiles(taskId, SHARED)])
      await detachFiles(tx, holder);
    await tx.db.updateTable('tasks').set({ attachments: '[]' }).where('id', '=', taskId).execute();
    await tx.db
      .updateTable('taskEntries')
      .set({ attachments: '[]' })
      .where('taskId', '=', taskId)
      .where('attachments', '!=', '[]')
      .execute();
    await tx.db.deleteFrom('taskAnswers').where('taskId', '=', taskId).where('kind', '=', 'photo').execute();
    return null;
  },
});

/** The files of a deleted task wait a while, so that undoing brings them back too. */
export const discardFilesOfDeleted = taskSaved.listen(async (tx, { after }) => {
  const mayHaveFiles = after.attachments !== '[]' || after.checklist !== '[]' || after.commentCount > 0;
  if (after.listState !== 'deleted' || !mayHaveFiles) return;
  await schedule(tx, discardFilesJob, { key: after.id, payload: after.id, runAt: tx.now() + KEEP_FILES_OF_DELETED_MS });
});
