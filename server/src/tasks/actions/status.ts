import { isAssignee, isUnfinished } from '@muster/contract';
import type { CancelCause, ChangeOrigin, FieldChange, TaskStatus } from '@muster/contract';
import { DateTime } from 'luxon';
import { loadPersonRefs } from '../../directory';
import { ApiError, conflict, forbidden, type Tx } from '../../platform';
import type { AccessedTask, Caller } from '../access';
import { dueDayOf, opensAtOf } from '../dueTimes';
import { notifyOfCouldNot } from '../notices/notify';
import { presentTasks } from '../presenters';
import { answerOwner, loadAnswers } from '../queries/answers';
import { isClosed, NOT_STARTED, stepsOf, workOf } from '../rows';
import type { Reason, TaskRow, WorkColumns } from '../tables';
import { accessForWork } from './offlineWork';
import { changedSinceBase, changedTogether, editConflict, timeOfChange, wasApplied, withFieldVersions } from './origin';
import type { ChangeBasis } from './origin';
import { storePart } from './parts';
import { savePartChange, saveTask, type Change } from './save';
import { reopeningEntry, undoReopening } from './undoReopening';

interface StatusRequest extends ChangeBasis {
  scope?: 'mine' | 'task';
  reason?: string;
  undoes?: string;
}

type StatusChange = Pick<Change, 'actor' | 'origin' | 'reason'> & { cause?: CancelCause };

/** Work as it is after a change of status. Starting work that was sent back keeps the reason in view. */
function withStatus(tx: Tx, task: TaskRow, work: WorkColumns, status: TaskStatus, change: StatusChange) {
  if (isUnfinished(status)) return { ...(isUnfinished(work.status) ? workOf(work) : NOT_STARTED), status };
  const { actor, cause = null, reason } = change;
  const completedAt = timeOfChange(tx, change.origin, task.createdAt);
  return {
    status,
    completedAt,
    completedBy: cause === 'missed' ? null : (actor.id ?? task.creatorId),
    cause,
    review: status === 'done' && task.checkedBy ? 'waiting' : null,
    reason:
      cause && reason ? JSON.stringify({ text: reason, byId: actor.id!, at: completedAt } satisfies Reason) : null,
  } satisfies WorkColumns;
}

/** Changes the status of a whole locked task, with no check of who asks. */
export const saveStatus = (tx: Tx, task: TaskRow, status: TaskStatus, change: Change & StatusChange) =>
  saveTask(tx, task, withStatus(tx, task, task, status, change), change);

/** Whoever worked offline on a task that has since gone to another member learns who has it. */
export async function requireAssignee(tx: Tx, { can, assigneeUserId }: AccessedTask): Promise<void> {
  if (can.changeStatus) return;
  if (!assigneeUserId) throw forbidden('You have no part in this task.');
  const { name } = (await loadPersonRefs(tx, [assigneeUserId]))(assigneeUserId);
  throw forbidden(`${name} has this task, so only they and its creator can do this.`);
}

/** Refuses work on a task that has been closed, unless it was done on a device before that. Says whether it is closed. */
export function requireOpenAtTheTime(tx: Tx, task: AccessedTask, origin?: ChangeOrigin): boolean {
  const isWithdrawn = task.publicationId !== null && task.listState === 'cancelled';
  const hasClosed = task.groupMode === 'everyone' ? isClosed(task) : task.cause === 'missed' || isWithdrawn;
  if (!hasClosed || (origin && timeOfChange(tx, origin) < task.completedAt!)) return hasClosed;
  if (task.groupMode !== 'everyone' && task.can.edit) return false;
  const what = task.cause === 'missed' ? 'closed as missed' : task.status === 'done' ? 'closed' : 'cancelled';
  throw conflict(`This task has been ${what}.`, 'closed');
}

export function requireItsDay(tx: Tx, task: TaskRow, origin?: ChangeOrigin): void {
  if (timeOfChange(tx, origin) >= (opensAtOf(task) ?? 0)) return;
  const day = DateTime.fromISO(dueDayOf(task), { locale: 'en-GB' }).toFormat('cccc d LLLL');
  throw conflict(`This task cannot be done before ${day}.`, 'notYet');
}

async function requireAnswers(tx: Tx, actor: Caller, task: TaskRow): Promise<void> {
  const required = stepsOf(task).filter((step) => step.required);
  const ownerId = answerOwner(task, actor.id);
  const answers = await loadAnswers(tx, required.length > 0 ? [task] : [], [ownerId]);
  const missing = required.filter((step) => !answers.to(task, ownerId, step));
  if (missing.length === 0) return;
  const others = missing.length > 1 ? ` and ${missing.length - 1} more` : '';
  const [shown] = await presentTasks(tx, actor, [task]);
  throw new ApiError(400, 'stepsMissing', `Finish the required steps first: “${missing[0]!.text}”${others}.`, {
    details: { task: shown, stepIds: missing.map(({ id }) => id) },
  });
}

async function setPartStatus(tx: Tx, actor: Caller, task: AccessedTask, status: TaskStatus, request: StatusRequest) {
  const { origin, reason } = request;
  const part = task.viewer.part!;
  if (status === 'cancelled' && !reason) {
    throw forbidden('Only its creator can cancel this task, for everyone. If you cannot do your part, give a reason.');
  }
  if (part.status === status && part.cause !== 'missed') return task;
  requireOpenAtTheTime(tx, task, origin);
  if (changedSinceBase(part, 'status', request)) throw await editConflict(tx, actor, task, ['status']);
  if (status !== 'open') requireItsDay(tx, task, origin);
  if (status === 'done') await requireAnswers(tx, actor, task);

  const cause = status === 'cancelled' ? 'couldNot' : undefined;
  await storePart(tx, task, actor.id, {
    ...withStatus(tx, task, part, status, { actor, origin, reason, cause }),
    checkerId: null,
    removedAt: task.viewer.hasMoved ? (part.removedAt ?? tx.now()) : null,
    fieldVersions: withFieldVersions(part.fieldVersions, ['status'], task.version + 1, origin),
  });
  if (cause) await notifyOfCouldNot(tx, actor, task, reason);
  const notes: FieldChange[] = [{ field: 'part', from: part.status, to: status, cause }];
  const entry = reopeningEntry(part, status);
  return savePartChange(tx, task, actor.id, { actor, origin, notes, reason: cause && reason, entry });
}

async function setStatusForAll(tx: Tx, actor: Caller, task: AccessedTask, status: TaskStatus, request: StatusRequest) {
  if (!task.can.close) throw forbidden('Only the creator can close or cancel this task for everyone.');
  if (isUnfinished(status) && !isUnfinished(task.status) && !isClosed(task)) {
    throw conflict(task.cause ? 'Nobody has this task left to do.' : 'Everyone has finished this task.');
  }
  if (task.status === status && !task.cause) return task;
  if (changedSinceBase(task, 'status', request)) throw await editConflict(tx, actor, task, ['status']);
  const { origin, reason } = request;
  return saveStatus(tx, task, status, { actor, origin, reason, entry: reopeningEntry(task, status) });
}

/** An assignee's cancel means that they could not do it. A creator who is also an assignee has to say so. */
function isCouldNot(task: AccessedTask, { scope, reason }: StatusRequest): boolean {
  if (!task.can.edit) return true;
  const meansOwnWork = scope === 'mine' || (!scope && task.assigneeUserId === task.creatorId);
  return Boolean(reason) && meansOwnWork && isAssignee(task, task.viewer);
}

/** Finishing an unclaimed task claims it, so that the work is credited. Reopening undoes that claim. */
function assigneeAfter(task: AccessedTask, status: TaskStatus, isWork: boolean): string | null {
  if (task.groupMode !== 'anyone') return task.assigneeUserId;
  if (isWork) return task.assigneeUserId ?? (task.viewer.role ? task.viewer.userId : null);
  const wasClaimedByFinishing = !isUnfinished(task.status) && changedTogether(task, 'status', 'assignee');
  return wasClaimedByFinishing && isUnfinished(status) ? null : task.assigneeUserId;
}

/** Whether the assignee had finished it on a device before its creator marked it done for them. */
const wasFinishedEarlier = (tx: Tx, actor: Caller, task: TaskRow, origin?: ChangeOrigin) =>
  task.status === 'done' &&
  task.assigneeUserId === actor.id &&
  task.completedBy !== actor.id &&
  timeOfChange(tx, origin, task.createdAt) < task.completedAt!;

async function setSoleStatus(tx: Tx, actor: Caller, task: AccessedTask, status: TaskStatus, request: StatusRequest) {
  const { origin, reason } = request;
  if (status === 'done' && wasFinishedEarlier(tx, actor, task, origin)) {
    requireItsDay(tx, task, origin);
    const finish = { completedAt: timeOfChange(tx, origin, task.createdAt), completedBy: actor.id };
    return saveTask(tx, task, finish, { actor, origin, notes: [{ field: 'part', from: 'open', to: 'done' }] });
  }
  const cause = status === 'cancelled' && isCouldNot(task, request) ? 'couldNot' : undefined;
  const changesCause = task.cause !== null && task.cause !== cause;
  if (task.status === status && !changesCause) return task;
  const wasMissedSince = requireOpenAtTheTime(tx, task, origin);
  if (wasMissedSince && isUnfinished(status)) return task;
  // Closing a task as missed, or taking it from someone who has moved, is Muster's doing and clashes with nothing.
  const mayClash = !wasMissedSince && !(task.viewer.hasMoved && isUnfinished(task.status));
  if (mayClash && changedSinceBase(task, 'status', request)) throw await editConflict(tx, actor, task, ['status']);
  const isWork = status === 'done' || cause !== undefined;
  if (isWork || status === 'inProgress') requireItsDay(tx, task, origin);
  if (status === 'done') await requireAnswers(tx, actor, task);

  const work = withStatus(tx, task, task, status, { actor, origin, reason, cause });
  return saveTask(
    tx,
    task,
    { ...work, assigneeUserId: assigneeAfter(task, status, isWork) },
    { actor, origin, reason, entry: reopeningEntry(task, status) },
  );
}

export async function setStatus(tx: Tx, actor: Caller, id: string, status: TaskStatus, request: StatusRequest = {}) {
  const task = await accessForWork(tx, actor, id, request.origin);
  if (await wasApplied(tx, actor, request.origin)) return task;
  const restored = request.undoes && (await undoReopening(tx, actor, task, request.undoes, request.origin));
  if (restored) return restored;
  const isForEveryone = task.groupMode === 'everyone';
  if (isForEveryone && request.scope === 'task') return setStatusForAll(tx, actor, task, status, request);
  await requireAssignee(tx, task);
  return (isForEveryone ? setPartStatus : setSoleStatus)(tx, actor, task, status, request);
}
