import { TASK_ASPECTS, type FieldChange } from '@muster/contract';
import { accessMessage } from '../../chat';
import { conflict, forbidden, invalid, isRetry, newId, notFound, precompile, type Tx } from '../../platform';
import { accessTask, lockTask, type AccessedTask, type Caller } from '../access';
import { blankTask, listStateOf, NOT_STARTED } from '../rows';
import { editOccurrence, resumeSeries, stopSeries } from '../series/editing';
import { alignSeries, startSeries } from '../series/occurrences';
import type { TaskRow } from '../tables';
import { attachToTask } from './attachments';
import { showInChat } from './chatCard';
import { wantedSteps, withFields, type FieldChanges, type NewTask, type SeriesScope, type TaskEdit } from './fields';
import { changedAspects, changedSinceBase, editConflict, timeOfChange, wasApplied } from './origin';
import { insertTask, saveDeletion, saveTask } from './save';

const findCreator = precompile((db, { id }: { id: string }) =>
  db.selectFrom('tasks').select('creatorId').where('id', '=', id),
);

export async function createTask(tx: Tx, actor: Caller, wanted: NewTask): Promise<TaskRow> {
  const { id = newId(), fileIds = [], origin } = wanted;
  if (wanted.id && isRetry(actor, (await findCreator(tx.db, { id }))[0]?.creatorId)) return accessTask(tx, actor, id);
  const blank = { ...blankTask(id, actor.id, timeOfChange(tx, origin)), remindersFrom: tx.now() };
  if (actor.kind === 'token') {
    if (!wanted.assigneeUserId && !wanted.assigneeGroupId) throw invalid('Say who is to do it.', 'assigneeUserId');
    if (wanted.checkedBy === 'creator') throw invalid('An API token cannot check work.', 'checkedBy');
    blank.creatorName = actor.name;
  }
  let task = await withFields(tx, actor, blank, wanted);
  if (fileIds.length > 0) task.attachments = JSON.stringify(await attachToTask(tx, actor, task, fileIds));
  const message =
    wanted.messageId && actor.kind === 'user' ? await accessMessage(tx, actor, wanted.messageId) : undefined;
  if (message) task.source = JSON.stringify(message, ['id', 'conversationId', 'topicId']);
  if (task.repeat) task = await startSeries(tx, task);

  task = await insertTask(tx, task, { actor });
  await showInChat(tx, actor, task, message?.conversationId === task.assigneeGroupId ? message.topicId : undefined);
  if (task.seriesId) await alignSeries(tx, task.seriesId);
  return task;
}

const EDITED_FIELDS = Object.values(TASK_ASPECTS).flat();

/** A group's admins may reassign and reschedule. The due time of a published task is its publisher's alone. */
function requireMayEdit(task: AccessedTask, changes: FieldChanges): void {
  const managed: string[] = [...TASK_ASPECTS.assignee, ...(task.publicationId ? [] : TASK_ASPECTS.due)];
  const isManaged = EDITED_FIELDS.every((field) => changes[field] === undefined || managed.includes(field));
  if (task.can.edit || (task.can.manage && isManaged)) return;
  throw forbidden(
    task.publicationId
      ? 'This task is changed through its publication.'
      : 'Only the person who created a task can edit it.',
  );
}

export async function updateTask(tx: Tx, actor: Caller, id: string, changes: TaskEdit): Promise<TaskRow> {
  const before = await accessTask(tx, actor, id, changes.assigneeGroupId);
  const { origin, baseVersion } = changes;
  requireMayEdit(before, changes);
  if (await wasApplied(tx, actor, origin)) return before;
  const edited = await withFields(tx, actor, before, changes);
  if (
    !before.can.edit &&
    (edited.assigneeGroupId !== before.assigneeGroupId || edited.groupMode !== before.groupMode)
  ) {
    throw forbidden("A group's admins can reassign its tasks only among its members.");
  }

  const aspects = changedAspects(before, edited);
  const conflicts = aspects.filter((aspect) =>
    aspect === 'checklist' && changes.baseChecklist
      ? changedSinceBase(before, aspect, { baseVersion }) && wantedSteps(before, changes).clashes
      : changedSinceBase(before, aspect, changes),
  );
  if (conflicts.length > 0) throw await editConflict(tx, actor, before, conflicts);

  // Giving a finished task to someone else asks them to do it, and what was done before stays on record.
  const isReassigned = aspects.includes('assignee');
  if (isReassigned && before.publicationId && ['missed', 'cancelled'].includes(before.listState)) {
    throw conflict('This published task has been closed, so it cannot be given to anyone.', 'closed');
  }
  const wanted = isReassigned && before.listState !== 'unfinished' ? { ...edited, ...NOT_STARTED } : edited;
  const save = async (task: TaskRow) =>
    changedAspects(before, task).length > 0 || task.timeZone !== before.timeZone || task.slot !== before.slot
      ? saveTask(tx, before, task, { actor, origin, keepsWork: isReassigned })
      : before;

  const startsSeries = !before.seriesId && wanted.repeat !== null;
  const after = before.seriesId
    ? await editOccurrence(tx, actor, { before, wanted, changes, save })
    : await save(startsSeries ? await startSeries(tx, wanted) : wanted);
  if (startsSeries) await alignSeries(tx, after.seriesId!);
  if (after.assigneeGroupId !== before.assigneeGroupId) await showInChat(tx, actor, after);
  return after;
}

/** Deleting one occurrence of a series skips it: the next one appears. */
export async function deleteTask(tx: Tx, actor: Caller, id: string, scope?: SeriesScope): Promise<void> {
  const task = await accessTask(tx, actor, id);
  if (!task.can.delete) throw forbidden('Only the person who created a task can delete it.');
  if (task.seriesId && scope === 'series') await stopSeries(tx, actor, task);
  await saveDeletion(tx, task, { actor });
}

export async function restoreTask(tx: Tx, actor: Caller, id: string): Promise<TaskRow> {
  const task = await lockTask(tx, id);
  if (task.creatorId !== actor.id || task.publicationId) throw notFound('task');
  if (task.listState !== 'deleted') return task;
  const notes: FieldChange[] = [{ field: 'deleted', from: 'deleted', to: null }];
  const restored = await saveTask(tx, task, { listState: listStateOf(task) }, { actor, notes });
  if (task.seriesId) await resumeSeries(tx, actor, restored);
  return restored;
}
