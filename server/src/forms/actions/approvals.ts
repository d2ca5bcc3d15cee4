import type { ApprovalEvent, RouteRequest, submissionRoutes } from '@muster/contract';
import { notify, withdrawNotifications } from '../../notifications';
import { conflict, forbidden, isoTime, publishToPeople } from '../../platform';
import type { UserActor, Tx } from '../../platform';
import { accessSubmission, approverIdsOf, viewersOf } from '../access';
import type { LoadedSubmission, SubmissionRow } from '../tables';

type DecisionBody = RouteRequest<typeof submissionRoutes.decide>['body'];

export async function updateSubmission(
  tx: Tx,
  before: LoadedSubmission,
  changes: Partial<SubmissionRow>,
): Promise<LoadedSubmission> {
  const after = { ...before, ...changes, updatedAt: tx.now() };
  const { title, fields, steps, ...row } = after;
  await tx.db
    .insertInto('submissions')
    .values(row)
    .onConflict((stored) => stored.column('id').doUpdateSet(row))
    .execute();
  publishToPeople(tx, 'submission:update', new Map(viewersOf(after).map((userId) => [userId, { id: row.id }])));
  return after;
}

const notifyAbout = (tx: Tx, userId: string, submission: LoadedSubmission, title: string) =>
  notify(tx, [userId], {
    kind: 'approval',
    targetType: 'submission',
    targetId: submission.id,
    title,
    body: submission.title,
    link: `/forms/submissions/${submission.id}`,
  });

export async function notifyApprover(tx: Tx, submission: LoadedSubmission): Promise<void> {
  const submitter = tx.db.selectFrom('users').select('name').where('id', '=', submission.submitterId);
  const { name } = await submitter.executeTakeFirstOrThrow();
  await notifyAbout(tx, submission.waitingForId!, submission, `${name} asks for your approval`);
}

/** The first step, from this one on, that is not the submitter's own. */
export function nextStep(submission: LoadedSubmission, from: number) {
  const approverIds = approverIdsOf(submission);
  const currentStep = approverIds[from] === submission.submitterId ? from + 1 : from;
  return { currentStep, waitingForId: approverIds[currentStep] ?? null };
}

function requirePending({ state }: LoadedSubmission): void {
  if (state === 'draft') throw conflict('This is still a draft.');
  if (state !== 'pending') throw conflict(`This submission has already been ${state}.`);
}

export async function decideSubmission(tx: Tx, actor: UserActor, id: string, { decision, comment }: DecisionBody) {
  const before = await accessSubmission(tx, actor, id);
  if (before.submitterId === actor.id) throw forbidden('You cannot decide on your own submission.');
  requirePending(before);
  const history: ApprovalEvent[] = JSON.parse(before.history);
  if (history.some(({ approverId }) => approverId === actor.id)) throw conflict('You have already approved this.');
  if (before.waitingForId !== actor.id) throw forbidden('An earlier approver has yet to decide.');

  history.push({ approverId: actor.id, decision, comment: comment || null, at: isoTime(tx.now()) });
  const step = decision === 'approved' ? nextStep(before, before.currentStep + 1) : { waitingForId: null };
  const state = step.waitingForId ? 'pending' : decision;
  const after = await updateSubmission(tx, before, { ...step, state, history: JSON.stringify(history) });
  if (state === 'pending') await notifyApprover(tx, after);
  else await notifyAbout(tx, after.submitterId, after, `${actor.name} ${decision} your submission`);
  return after;
}

export async function withdrawSubmission(tx: Tx, actor: UserActor, id: string): Promise<LoadedSubmission> {
  const submission = await accessSubmission(tx, actor, id);
  if (submission.submitterId !== actor.id) throw forbidden('Only its submitter can withdraw a submission.');
  requirePending(submission);
  await withdrawNotifications(tx, { targetId: id, userIds: [submission.waitingForId!] });
  return updateSubmission(tx, submission, { state: 'withdrawn', waitingForId: null });
}
