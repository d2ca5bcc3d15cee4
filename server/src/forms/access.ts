import { readSharing, SHARED_WITH_ALL } from '@muster/contract';
import { conflict, forbidden, notFound, type Scope, type UserActor } from '../platform';
import type { LoadedForm, LoadedSubmission } from './tables';

/** Each entry of `sharedWith` as it is stored in `formAudiences`. */
export function audiencesIn(sharedWith: string[]): string[] {
  const { everyone, userIds, departments } = readSharing(sharedWith);
  const named = [...userIds.map((id) => `person:${id}`), ...departments.map((name) => `department:${name}`)];
  return [...new Set(everyone ? [SHARED_WITH_ALL] : named)];
}

export const audiencesOf = (actor: UserActor) => [
  SHARED_WITH_ALL,
  `person:${actor.id}`,
  `department:${actor.department}`,
];

export const approverIdsOf = ({ steps }: { steps: string }): string[] => JSON.parse(steps);

export const formsWithDesign = ({ db }: Scope) =>
  db
    .selectFrom('forms')
    .innerJoin('formVersions as design', (join) =>
      join.onRef('design.formId', '=', 'forms.id').onRef('design.version', '=', 'forms.version'),
    )
    .selectAll('forms')
    .select(['title', 'fields', 'steps']);

export const submissionsWithDesign = ({ db }: Scope) =>
  db
    .selectFrom('submissions')
    .innerJoin('formVersions', (join) =>
      join.onRef('formId', '=', 'templateId').onRef('version', '=', 'templateVersion'),
    )
    .selectAll('submissions')
    .select(['title', 'fields', 'steps'])
    .where('state', '!=', 'discarded');

/** Finds closed forms too, for those they are shared with. It takes no lock: versions never change. */
async function accessSharedForm(scope: Scope, actor: UserActor, id: string): Promise<LoadedForm> {
  const form = await formsWithDesign(scope).where('id', '=', id).executeTakeFirst();
  const audiences = form ? audiencesIn([form.ownerId, ...JSON.parse(form.sharedWith)]) : [];
  if (!form || !audiencesOf(actor).some((audience) => audiences.includes(audience))) throw notFound('form');
  return form;
}

const FORM_CLOSED = 'This form is closed, and takes no more submissions.';

/** A form is seen by its owner and, while it is open, by those it is shared with. */
export async function accessForm(scope: Scope, actor: UserActor, id: string): Promise<LoadedForm> {
  const form = await accessSharedForm(scope, actor, id);
  if (!form.active && form.ownerId !== actor.id) throw forbidden(FORM_CLOSED, 'formClosed');
  return form;
}

export async function accessOpenForm(scope: Scope, actor: UserActor, id: string): Promise<LoadedForm> {
  const form = await accessSharedForm(scope, actor, id);
  if (!form.active) throw conflict(FORM_CLOSED, 'formClosed');
  return form;
}

/** A draft is its submitter's alone. Once sent, the approvers of its version see it too. */
export const viewersOf = (submission: LoadedSubmission) => [
  ...new Set([submission.submitterId, ...(submission.submittedAt === null ? [] : approverIdsOf(submission))]),
];

export async function findSubmission(
  scope: Scope,
  actor: UserActor,
  id: string,
): Promise<LoadedSubmission | undefined> {
  const submission = await submissionsWithDesign(scope).where('id', '=', id).executeTakeFirst();
  return submission && viewersOf(submission).includes(actor.id) ? submission : undefined;
}

export async function accessSubmission(scope: Scope, actor: UserActor, id: string): Promise<LoadedSubmission> {
  await scope.lock(`submission:${id}`);
  const submission = await findSubmission(scope, actor, id);
  if (!submission) throw notFound('submission');
  return submission;
}
