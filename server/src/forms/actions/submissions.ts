import { answersSchema, messagesByField } from '@muster/contract';
import type { Answers, EditBase, FieldDef, RouteRequest, submissionRoutes } from '@muster/contract';
import { attachFiles, detachFiles } from '../../files';
import {
  alreadySent,
  ApiError,
  canonicalJson,
  conflict,
  forbidden,
  invalid,
  isRetry,
  mergeEdit,
  newId,
} from '../../platform';
import type { UserActor, Tx } from '../../platform';
import { accessOpenForm, accessSubmission, approverIdsOf } from '../access';
import type { LoadedSubmission } from '../tables';
import { nextStep, notifyApprover, updateSubmission } from './approvals';

type SaveBody = RouteRequest<typeof submissionRoutes.save>['body'];

const fileOwner = (id: string) => ({ type: 'submission', id });

function checkAnswers(fields: FieldDef[], { answers, draft }: SaveBody): Answers {
  const parsed = answersSchema(fields, { isDraft: draft }).safeParse(answers);
  if (parsed.success) return parsed.data;
  const { path, message } = parsed.error.issues[0]!;
  const label = fields.find(({ key }) => key === path[0])?.label ?? 'Answers';
  const problems = Object.entries(messagesByField(parsed.error));
  throw new ApiError(400, 'invalid', `${label}: ${message}`, {
    fields: Object.fromEntries(problems.map(([at, problem]) => [at ? `answers.${at}` : 'answers', problem])),
  });
}

async function currentDesign(tx: Tx, actor: UserActor, body: SaveBody) {
  const { version, title, fields, steps } = await accessOpenForm(tx, actor, body.templateId);
  if ((body.templateVersion ?? version) !== version)
    throw conflict('This form has just been changed. Check your answers and try again.', 'formChanged');
  return { templateVersion: version, title, fields, steps };
}

/** Keeps what another device has saved in the draft since this one loaded it. */
function mergeAnswers(draft: LoadedSubmission, fields: FieldDef[], sent: Answers, base?: EditBase): Answers {
  const everyField = (answers: EditBase) =>
    Object.fromEntries(fields.map(({ key }) => [`answers.${key}`, answers[key] ?? null]));
  const merged: EditBase = mergeEdit(everyField(JSON.parse(draft.answers)), {
    ...everyField(sent),
    base: base && everyField(base),
  });
  return Object.fromEntries(
    fields.map(({ key }) => [key, merged[`answers.${key}`]]).filter(([, answer]) => answer !== null),
  );
}

/** Each number keeps the decimals of the device that typed it. */
function mergeDecimals(draft: LoadedSubmission, { answers: sent, decimals = {} }: SaveBody, merged: Answers) {
  const stored = JSON.parse(draft.decimals);
  const numberKeys = Object.keys(merged).filter((key) => typeof merged[key] === 'number');
  return Object.fromEntries(numberKeys.map((key) => [key, (merged[key] === sent[key] ? decimals : stored)[key]]));
}

/** A submission would wait for ever at the step of someone who is disabled. */
async function requireActiveApprovers(tx: Tx, actor: UserActor, draft: LoadedSubmission): Promise<void> {
  const form = await accessOpenForm(tx, actor, draft.templateId);
  const disabled = await tx.db
    .selectFrom('users')
    .select('name')
    .where('id', 'in', approverIdsOf(draft))
    .where('status', '=', 'disabled')
    .executeTakeFirst();
  if (!disabled) return;
  const hasNewerVersion = form.version > draft.templateVersion;
  const advice = hasNewerVersion
    ? 'The form has been changed since you began this draft.'
    : 'Ask the owner of the form to name another approver.';
  const message = `This would go to ${disabled.name}, whose account is disabled. ${advice}`;
  throw new ApiError(409, 'approverDisabled', message, { details: { hasNewerVersion } });
}

async function startDraft(tx: Tx, actor: UserActor, id: string, body: SaveBody): Promise<LoadedSubmission> {
  return {
    id,
    templateId: body.templateId,
    ...(await currentDesign(tx, actor, body)),
    submitterId: actor.id,
    answers: '{}',
    decimals: '{}',
    state: 'draft',
    currentStep: 0,
    waitingForId: null,
    history: '[]',
    submittedAt: null,
    updatedAt: tx.now(),
  };
}

export async function saveSubmission(tx: Tx, actor: UserActor, body: SaveBody): Promise<LoadedSubmission> {
  const { id = newId() } = body;
  await tx.lock(`submission:${id}`);
  const existing = await tx.db.selectFrom('submissions').select('submitterId').where('id', '=', id).executeTakeFirst();
  const isKnown = isRetry(actor, existing?.submitterId);
  const draft = isKnown ? await accessSubmission(tx, actor, id) : await startDraft(tx, actor, id, body);
  if (draft.templateId !== body.templateId) throw conflict('This id is already in use.', 'idTaken');
  if (draft.state !== 'draft') {
    const sent = answersSchema(JSON.parse(draft.fields), { isDraft: true }).safeParse(body.answers).data;
    if (canonicalJson(sent) !== canonicalJson(JSON.parse(draft.answers))) throw alreadySent();
    return draft;
  }
  if (!body.draft) await requireActiveApprovers(tx, actor, draft);

  const fields: FieldDef[] = JSON.parse(draft.fields);
  const merged = mergeAnswers(draft, fields, checkAnswers(fields, body), body.base);
  const checked = checkAnswers(fields, { ...body, answers: merged });
  const fileIds = fields.flatMap(({ key, type }) => (type === 'attachment' && (checked[key] as string[])) || []);
  await attachFiles(tx, actor, fileOwner(id), fileIds);
  if (isKnown) await detachFiles(tx, fileOwner(id), fileIds);
  const content = { answers: JSON.stringify(checked), decimals: JSON.stringify(mergeDecimals(draft, body, checked)) };
  if (body.draft) return updateSubmission(tx, draft, content);

  const step = nextStep(draft, 0);
  if (!step.waitingForId)
    throw invalid('You are the only approver of this form, and you cannot approve your own submission.');
  const submission = await updateSubmission(tx, draft, {
    ...content,
    ...step,
    state: 'pending',
    submittedAt: tx.now(),
  });
  await notifyApprover(tx, submission);
  return submission;
}

export async function discardDraft(tx: Tx, actor: UserActor, id: string): Promise<void> {
  const draft = await accessSubmission(tx, actor, id);
  if (draft.submitterId !== actor.id) throw forbidden('Only its submitter can delete a draft.');
  if (draft.state !== 'draft') throw conflict('This has been submitted, so it cannot be deleted.');
  await detachFiles(tx, fileOwner(id));
  await updateSubmission(tx, draft, { state: 'discarded', answers: '{}', decimals: '{}' });
}
