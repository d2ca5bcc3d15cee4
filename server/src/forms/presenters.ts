import { readSharing } from '@muster/contract';
import type { FormTemplate, ListedForm, ListedSubmission, PersonRef, Submission } from '@muster/contract';
import { loadPersonRefs } from '../directory';
import { attachmentsOf } from '../files';
import { inBatches, isoTime, optionalIsoTime, type UserActor, type Scope } from '../platform';
import { approverIdsOf } from './access';
import type { LoadedForm, LoadedSubmission } from './tables';

export const designOf = (form: Omit<LoadedForm, 'sortTitle'>) => ({
  title: form.title,
  fields: JSON.parse(form.fields),
  steps: approverIdsOf(form),
  sharedWith: JSON.parse(form.sharedWith),
  active: form.active === 1,
});

export const presentListedForm = (
  actor: UserActor,
  { sortTitle, ...form }: LoadedForm,
  owner: PersonRef,
): ListedForm => ({
  ...form,
  owner,
  ...designOf(form),
  can: { edit: form.ownerId === actor.id },
});

export async function presentForm(scope: Scope, actor: UserActor, form: LoadedForm): Promise<FormTemplate> {
  const { userIds } = readSharing(JSON.parse(form.sharedWith));
  const person = await loadPersonRefs(scope, [form.ownerId, ...approverIdsOf(form), ...userIds]);
  const listed = presentListedForm(actor, form, person(form.ownerId));
  return { ...listed, approvers: listed.steps.map(person), sharedPeople: userIds.map(person) };
}

export async function presentListedSubmissions(
  scope: Scope,
  actor: UserActor,
  rows: LoadedSubmission[],
): Promise<ListedSubmission[]> {
  const awaited = [...new Set(rows.flatMap((row) => row.waitingForId ?? []))];
  const person = await loadPersonRefs(scope, [...awaited, ...rows.map((row) => row.submitterId)]);
  const disabled = await inBatches(awaited, (ids) =>
    scope.db.selectFrom('users').select('id').where('id', 'in', ids).where('status', '=', 'disabled').execute(),
  );
  const disabledIds = new Set(disabled.map(({ id }) => id));
  return rows.map(({ fields, steps, waitingForId, ...row }) => ({
    ...row,
    submitter: person(row.submitterId),
    answers: JSON.parse(row.answers),
    decimals: JSON.parse(row.decimals),
    state: row.state as Submission['state'],
    waitingFor: waitingForId ? { ...person(waitingForId), isDisabled: disabledIds.has(waitingForId) } : null,
    history: JSON.parse(row.history),
    submittedAt: optionalIsoTime(row.submittedAt),
    updatedAt: isoTime(row.updatedAt),
    can: { decide: waitingForId === actor.id, withdraw: row.state === 'pending' && row.submitterId === actor.id },
  }));
}

export async function presentSubmission(scope: Scope, actor: UserActor, row: LoadedSubmission): Promise<Submission> {
  const approverIds = approverIdsOf(row);
  return {
    ...(await presentListedSubmissions(scope, actor, [row]))[0]!,
    fields: JSON.parse(row.fields),
    approvers: approverIds.map(await loadPersonRefs(scope, approverIds)),
    attachments: (await attachmentsOf(scope, 'submission', [row.id])).get(row.id) ?? [],
  };
}
