import { answersSchema, messagesByField } from '@muster/contract';
import type { Answers, ApprovalEvent, FieldDef, RouteRequest, submissionRoutes } from '@muster/contract';
import { attachFiles, detachFiles } from '../../files';
import { notify, withdrawNotifications } from '../../notifications';
import { conflict, forbidden, invalid, isoTime, isRetry, newId, publishToPeople, ApiError } from '../../platform';
import type { UserActor, Tx } from '../../platform';
import { accessForm, accessSubmission, approverIdsOf, viewersOf } from '../access';
import type { LoadedSubmission, SubmissionRow } from '../tables';

type Body<Name extends 'save' | 'decide'> = RouteRequest<(typeof submissionRoutes)[Name]>['body'];

const fileOwner = (id: string) => ({ type: 'submission', id });

async function updateSubmission(
  tx: Tx,
  before: LoadedSubmission,
  changes: Partial<SubmissionRow>,
): Promise<LoadedSubmission> {
  const after = { ...before, ...changes, updatedAt: tx.now() };
  const { title, fields, steps, ...row } = after;
  await tx.db
    .insertInto('submissions')
    .values(row)
    .onConflict((stored) => stored.column('id').doUpdateSet({ ...changes, updatedAt: row.updatedAt }))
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

async function notifyApprover(tx: Tx, submission: LoadedSubmission): Promise<void> {
  const submitter = tx.db.selectFrom('users').select('name').where('id', '=', submission.submitterId);
  const { name } = await submitter.executeTakeFirstOrThrow();
  await notifyAbout(tx, submission.waitingForId!, submission, `${name} asks for your approval`);
}

/** The first step, from this one on, that is not the submitter's own. */
function nextStep(submission: LoadedSubmission, from: number) {
  const approverIds = approverIdsOf(submission);
  const currentStep = approverIds[from] === submission.submitterId ? from + 1 : from;
  return { currentStep, waitingForId: approverIds[currentStep] ?? null };
}

function checkAnswers(fields: FieldDef[], { answers, draft }: Body<'save'>): Answers {
  const parsed = answersSchema(fields, { isDraft: draft }).safeParse(answers);
  if (parsed.success) return parsed.data;
  const { path, message } = parsed.error.issues[0]!;
  const label = fields.find(({ key }) => key === path[0])?.label ?? 'Answers';
  const problems = Object.entries(messagesByField(parsed.error));
  throw new ApiError(400, 'invalid', `${label}: ${message}`, {
    fields: Object.fromEntries(problems.map(([at, problem]) => [at ? `answers.${at}` : 'answers', problem])),
  });
}

async function accessOpenForm(tx: Tx, actor: UserActor, id: string) {
  const form = await accessForm(tx, actor, id);
  if (!form.active) throw conflict('This form no longer takes submissions.');
  return form;
}

async function startDraft(tx: Tx, actor: UserActor, id: string, body: Body<'save'>): Promise<LoadedSubmission> {
  const { version, title, fields, steps } = await accessOpenForm(tx, actor, body.templateId);
  if ((body.templateVersion ?? version) !== version)
    throw conflict('This form has just been changed. Check your answers and try again.', 'formChanged');
  return {
    id,
    templateId: body.templateId,
    templateVersion: version,
    title,
    fields,
    steps,
    submitterId: actor.id,
    answers: '{}',
    state: 'draft',
    currentStep: 0,
    waitingForId: null,
    history: '[]',
    submittedAt: null,
    updatedAt: tx.now(),
  };
}

export async function saveSubmission(tx: Tx, actor: UserActor, body: Body<'save'>): Promise<LoadedSubmission> {
  const { id = newId() } = body;
  await tx.lock(`submission:${id}`);
  const existing = await tx.db.selectFrom('submissions').select('submitterId').where('id', '=', id).executeTakeFirst();
  const isKnown = isRetry(actor, existing?.submitterId);
  const draft = isKnown ? await accessSubmission(tx, actor, id) : await startDraft(tx, actor, id, body);
  if (draft.templateId !== body.templateId) throw conflict('This id is already in use.', 'idTaken');
  if (draft.state !== 'draft') return draft;
  if (isKnown && !body.draft) await accessOpenForm(tx, actor, draft.templateId);

  const fields: FieldDef[] = JSON.parse(draft.fields);
  const checked = checkAnswers(fields, body);
  const fileIds = fields.flatMap(({ key, type }) => (type === 'attachment' && (checked[key] as string[])) || []);
  await attachFiles(tx, actor, fileOwner(id), fileIds);
  if (isKnown) await detachFiles(tx, fileOwner(id), fileIds);
  const answers = JSON.stringify(checked);
  if (body.draft) return updateSubmission(tx, draft, { answers });

  const step = nextStep(draft, 0);
  if (!step.waitingForId)
    throw invalid('You are the only approver of this form, and you cannot approve your own submission.');
  const submission = await updateSubmission(tx, draft, { answers, ...step, state: 'pending', submittedAt: tx.now() });
  await notifyApprover(tx, submission);
  return submission;
}

export async function discardDraft(tx: Tx, actor: UserActor, id: string): Promise<void> {
  const draft = await accessSubmission(tx, actor, id);
  if (draft.submitterId !== actor.id) throw forbidden('Only its submitter can delete a draft.');
  if (draft.state !== 'draft') throw conflict('This has been submitted, so it cannot be deleted.');
  await detachFiles(tx, fileOwner(id));
  await updateSubmission(tx, draft, { state: 'discarded', answers: '{}' });
}

function requirePending({ state }: LoadedSubmission): void {
  if (state === 'draft') throw conflict('This is still a draft.');
  if (state !== 'pending') throw conflict(`This submission has already been ${state}.`);
}

export async function decideSubmission(tx: Tx, actor: UserActor, id: string, { decision, comment }: Body<'decide'>) {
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
