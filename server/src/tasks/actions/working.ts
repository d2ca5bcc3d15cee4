import { isUnfinished, type ChangeOrigin, type FieldChange, type TaskStatus } from '@muster/contract';
import { loadPersonRefs } from '../../directory';
import { conflict, forbidden, notFound, type Tx, type UserActor } from '../../platform';
import { accessTask, type AccessedTask } from '../access';
import { stepsOf } from '../presenters';
import { listStateOf, type TaskPartRow, type TaskRow } from '../tables';
import { changedSinceBase, changedTogether, editConflict, timeOfChange, wasApplied, withFieldVersions } from './origin';
import type { ChangeBasis } from './origin';
import { isClosed, updateParts } from './parts';
import { saveTask } from './save';

/** Whoever worked offline on a task that has since gone to another member learns who has it. */
async function notAssigneeError(tx: Tx, { assigneeUserId: assigneeId }: TaskRow) {
  if (!assigneeId) return forbidden('You have no part in this task.');
  const { name } = (await loadPersonRefs(tx, [assigneeId]))(assigneeId);
  return forbidden(`${name} has this task, so only they and its creator can do this.`);
}

function ownPart(task: AccessedTask): TaskPartRow {
  if (isClosed(task))
    throw conflict(`This task has been ${task.status === 'done' ? 'closed' : 'cancelled'}.`, 'closed');
  return task.part!;
}

const storePart = (tx: Tx, part: TaskPartRow, changes: Partial<TaskPartRow>) =>
  updateParts(tx, part.taskId).set(changes).where('assigneeId', '=', part.assigneeId).execute();

async function setPartStatus(tx: Tx, actor: UserActor, task: AccessedTask, status: TaskStatus, basis: ChangeBasis) {
  if (status === 'cancelled') throw forbidden('Only the creator can cancel this task, and only for everyone.');
  if (task.part!.status === status) return task;
  const part = ownPart(task);
  if (changedSinceBase(part, 'status', basis)) throw await editConflict(tx, actor, task, ['status']);
  const { origin } = basis;
  await storePart(tx, part, {
    status,
    listState: listStateOf(status),
    completedAt: status === 'done' ? timeOfChange(tx, origin, task.createdAt) : null,
    fieldVersions: withFieldVersions(part.fieldVersions, ['status'], task.version + 1, origin),
  });
  const partsDone = task.partsDone + Number(status === 'done') - Number(part.status === 'done');
  const notes: FieldChange[] = [{ field: 'part', from: part.status, to: status }];
  return saveTask(tx, task, { partsDone }, { actor, origin, notes, partOf: actor.id });
}

/** Finishing an unclaimed task claims it, so that the work is credited. Reopening undoes that claim. */
function assigneeAfter(task: AccessedTask, actor: UserActor, status: TaskStatus): string | null {
  if (status === 'done' && task.can.claim) return actor.id;
  const claimedByFinishing =
    task.groupMode === 'anyone' && task.status === 'done' && changedTogether(task, 'status', 'assignee');
  return claimedByFinishing ? null : task.assigneeUserId;
}

export async function setStatus(
  tx: Tx,
  actor: UserActor,
  id: string,
  status: TaskStatus,
  { scope = 'mine', ...basis }: ChangeBasis & { scope?: 'mine' | 'task' } = {},
): Promise<TaskRow> {
  const task = await accessTask(tx, actor, id);
  if (await wasApplied(tx, actor, basis.origin)) return task;
  const isForAll = task.groupMode === 'everyone' && scope === 'task';
  if (!isForAll && !task.can.changeStatus) throw await notAssigneeError(tx, task);
  if (task.groupMode === 'everyone') {
    if (!isForAll) return setPartStatus(tx, actor, task, status, basis);
    if (!task.can.close) throw forbidden('Only the creator can close or cancel this task for everyone.');
    if (isUnfinished(status) && task.status === 'done' && !isClosed(task)) {
      throw conflict('Everyone has finished this task.');
    }
  }
  if (task.status === status) return task;
  if (changedSinceBase(task, 'status', basis)) throw await editConflict(tx, actor, task, ['status']);
  return saveTask(
    tx,
    task,
    { status, assigneeUserId: assigneeAfter(task, actor, status) },
    { actor, origin: basis.origin },
  );
}

export async function tickStep(
  tx: Tx,
  actor: UserActor,
  { id, itemId }: { id: string; itemId: string },
  { done = false, origin }: { done?: boolean; origin?: ChangeOrigin },
): Promise<TaskRow> {
  const task = await accessTask(tx, actor, id);
  if (await wasApplied(tx, actor, origin)) return task;
  if (!task.can.changeStatus) throw await notAssigneeError(tx, task);
  const steps = stepsOf(task);
  const step = steps.find((candidate) => candidate.id === itemId);
  if (!step) throw notFound('step');
  const notes: FieldChange[] = [{ field: 'tick', from: done ? null : step.text, to: done ? step.text : null }];

  if (task.groupMode !== 'everyone') {
    if (step.done === done) return task;
    step.done = done;
    return saveTask(tx, task, { checklist: JSON.stringify(steps) }, { actor, origin, notes });
  }
  const part = ownPart(task);
  const ticks: string[] = JSON.parse(part.ticks);
  if (ticks.includes(itemId) === done) return task;
  await storePart(tx, part, { ticks: JSON.stringify(done ? [...ticks, itemId] : ticks.filter((it) => it !== itemId)) });
  return saveTask(tx, task, {}, { actor, origin, notes, entry: { kind: 'private' }, partOf: actor.id });
}
