import type { FieldChange, RouteRequest, taskRoutes } from '@muster/contract';
import { loadPersonRefs } from '../../directory';
import { conflict, forbidden, invalid, notFound, type Tx } from '../../platform';
import { accessTask, isCheckerOf, isOwnWork, viewersAmong, type AccessedTask, type Caller } from '../access';
import { notifyAboutTask } from '../notices/notify';
import { findPart, isActivePerson } from '../queries/parts';
import { isClosed, NOT_STARTED, reasonOf, soleAssigneeOf } from '../rows';
import type { Reason, TaskPartRow, TaskRow, WorkColumns } from '../tables';
import { withFieldVersions } from './origin';
import { storePart } from './parts';
import { savePartChange, saveTask } from './save';

type Decision = RouteRequest<typeof taskRoutes.review>['body'];

async function accessWork(tx: Tx, actor: Caller, task: AccessedTask, userId?: string): Promise<TaskPartRow> {
  const assigneeId = userId ?? soleAssigneeOf(task);
  if (!assigneeId) throw invalid('Say whose part this is about.', 'userId');
  const part = await findPart(tx, task.id, assigneeId);
  if (!part) throw notFound('part');
  if (isOwnWork(part, actor.id)) throw forbidden('Nobody checks their own work.');
  if (!isCheckerOf(task, task.viewer, part)) throw forbidden('This work is for someone else to check.');
  return part;
}

export async function reviewWork(tx: Tx, actor: Caller, id: string, request: Decision): Promise<TaskRow> {
  const { decision, reason, finishedAt } = request;
  const task = await accessTask(tx, actor, id);
  const part = await accessWork(tx, actor, task, request.userId);
  const isSentBack = decision === 'sentBack';
  if (isSentBack && !reason) throw invalid('Say why it is sent back.', 'reason');
  // Sending it back with another reason is no retry: the person would never get that reason.
  if (isSentBack ? part.cause !== 'couldNot' && reasonOf(part)?.text === reason : part.review === decision) return task;
  if (part.review !== 'waiting' || (finishedAt && Date.parse(finishedAt) !== part.completedAt)) {
    throw conflict('This work has been checked, reopened or done again meanwhile.', 'notWaiting');
  }

  const why: Reason = { text: reason!, byId: actor.id, at: tx.now() };
  // Nobody can do it again once its occurrence has closed, so this person has missed it as the others did.
  const isTooLate = isSentBack && task.groupMode === 'everyone' && task.cause === 'missed';
  const outcome: Partial<WorkColumns> = isTooLate
    ? { status: 'cancelled', cause: 'missed', completedAt: task.completedAt }
    : { review: decision };
  const work = isSentBack ? { ...NOT_STARTED, ...outcome, reason: JSON.stringify(why) } : outcome;
  const note: FieldChange = { field: 'review', from: 'waiting', to: decision };
  const change = { actor, reason, notes: [note], quiet: true };
  let after: TaskRow;
  if (part.assigneeId === soleAssigneeOf(task)) {
    after = await saveTask(tx, task, work, change);
  } else {
    // A mover gets published work again at their new site.
    const isReopened = isSentBack && !isTooLate;
    if (isReopened && part.removedAt && !(task.publicationId && (await isActivePerson(tx, part.assigneeId)))) {
      throw conflict(
        'This person no longer has the task, so nobody would do it again. Accept it, or make a new task.',
        'noAssignee',
      );
    }
    if (isReopened && task.groupMode === 'everyone' && isClosed(task)) {
      throw conflict('This task has been closed. Reopen it to send work back.', 'closed');
    }
    const fieldVersions = withFieldVersions(part.fieldVersions, isSentBack ? ['status'] : [], task.version + 1);
    await storePart(tx, task, part.assigneeId, { ...work, checkerId: null, fieldVersions });
    note.about = (await loadPersonRefs(tx, [part.assigneeId]))(part.assigneeId).name;
    after = await savePartChange(tx, task, part.assigneeId, { ...change, entry: { kind: 'restricted' } });
  }
  if (isSentBack) {
    const doerIds = await viewersAmong(tx, after, [part.completedBy!, part.assigneeId]);
    const extras = { body: `${task.title}: ${reason}`, mailIfUnseen: true };
    const title = `${actor.name} ${isTooLate ? 'did not accept your work' : 'sent a task back'}`;
    await notifyAboutTask(tx, actor, doerIds, after, title, extras);
  }
  return after;
}
