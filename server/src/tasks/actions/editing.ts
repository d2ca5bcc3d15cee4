import { TASK_ASPECTS, type RouteRequest, type taskRoutes } from '@muster/contract';
import { accessMessage } from '../../chat';
import { forbidden, isRetry, newId, notFound, precompile, type Tx, type UserActor } from '../../platform';
import { accessTask, lockTask } from '../access';
import { blankTask, editSeries, resumeSeries, startSeries, stopSeries } from '../series/actions';
import type { TaskRow } from '../tables';
import { attachToTask } from './attachments';
import { showInChat } from './chatCard';
import { wantedSteps, withFields, type FieldChanges } from './fields';
import { changedAspects, changedSinceBase, editConflict, timeOfChange, wasApplied, type ChangeBasis } from './origin';
import { insertTask, saveTask } from './save';

type NewTask = RouteRequest<typeof taskRoutes.create>['body'];
type SeriesScope = 'task' | 'series';

const findCreator = precompile((db, { id }: { id: string }) =>
  db.selectFrom('tasks').select('creatorId').where('id', '=', id),
);

export async function createTask(tx: Tx, actor: UserActor, wanted: NewTask): Promise<TaskRow> {
  const { id = newId(), fileIds = [], origin } = wanted;
  if (wanted.id && isRetry(actor, (await findCreator(tx.db, { id }))[0]?.creatorId)) return accessTask(tx, actor, id);
  const task = await withFields(tx, actor, blankTask(id, actor.id, timeOfChange(tx, origin)), wanted);
  if (fileIds.length > 0) task.attachments = JSON.stringify(await attachToTask(tx, actor, task, fileIds));
  if (task.repeat) task.seriesId = await startSeries(tx, task);
  const message = wanted.messageId ? await accessMessage(tx, actor, wanted.messageId) : undefined;
  if (message)
    task.source = JSON.stringify({ id: message.id, conversationId: message.conversationId, topicId: message.topicId });
  const stored = await insertTask(tx, actor, task);
  await showInChat(
    tx,
    actor.id,
    stored,
    message?.conversationId === task.assigneeGroupId ? message.topicId : undefined,
  );
  return stored;
}

const MANAGED_FIELDS: readonly string[] = [...TASK_ASPECTS.assignee, ...TASK_ASPECTS.due];
const EDITED_FIELDS = Object.values(TASK_ASPECTS).flat();

export async function updateTask(
  tx: Tx,
  actor: UserActor,
  id: string,
  changes: FieldChanges & ChangeBasis & { scope?: SeriesScope },
): Promise<TaskRow> {
  const before = await accessTask(tx, actor, id);
  const { origin, baseVersion } = changes;
  const onlyManaged = EDITED_FIELDS.every((field) => changes[field] === undefined || MANAGED_FIELDS.includes(field));
  if (!before.can.edit && !(before.can.manage && onlyManaged)) {
    throw forbidden('Only the person who created a task can edit it.');
  }
  if (await wasApplied(tx, actor, origin)) return before;
  const wanted = await withFields(tx, actor, before, changes);
  if (
    !before.can.edit &&
    (wanted.assigneeGroupId !== before.assigneeGroupId || wanted.groupMode !== before.groupMode)
  ) {
    throw forbidden("A group's admins can reassign its tasks only among its members.");
  }

  const aspects = changedAspects(before, wanted);
  const conflicts = aspects.filter((aspect) =>
    aspect === 'checklist' && changes.baseChecklist
      ? changedSinceBase(before, aspect, { baseVersion }) && wantedSteps(before, changes).clashes
      : changedSinceBase(before, aspect, changes),
  );
  if (conflicts.length > 0) throw await editConflict(tx, actor, before, conflicts);
  if (aspects.length === 0 && wanted.timeZone === before.timeZone) return before;

  if (wanted.seriesId) await editSeries(tx, actor, before, wanted, changes.scope === 'series');
  else if (wanted.repeat) wanted.seriesId = await startSeries(tx, wanted);
  const after = await saveTask(tx, before, wanted, { actor, origin });
  if (after.assigneeGroupId !== before.assigneeGroupId) await showInChat(tx, actor.id, after);
  return after;
}

/** Deleting one occurrence of a series skips it: the next one appears. */
export async function deleteTask(tx: Tx, actor: UserActor, id: string, scope?: SeriesScope): Promise<void> {
  const task = await accessTask(tx, actor, id);
  if (!task.can.delete) throw forbidden('Only the person who created a task can delete it.');
  if (task.seriesId && scope === 'series') await stopSeries(tx, actor, task);
  await saveTask(
    tx,
    task,
    { listState: 'deleted' },
    { actor, notes: [{ field: 'deleted', from: null, to: 'deleted' }] },
  );
}

export async function restoreTask(tx: Tx, actor: UserActor, id: string): Promise<TaskRow> {
  const task = await lockTask(tx, id);
  if (task.creatorId !== actor.id) throw notFound('task');
  if (task.listState !== 'deleted') return task;
  if (task.seriesId) await resumeSeries(tx, actor, task);
  return saveTask(
    tx,
    task,
    { listState: 'unfinished' },
    { actor, notes: [{ field: 'deleted', from: 'deleted', to: null }] },
  );
}
