import type { PageQuery } from '@muster/contract';
import { loadPersonRefs } from '../directory';
import { fetchPage, type UserActor, type Scope } from '../platform';
import { audiencesOf, formsWithDesign, submissionsWithDesign } from './access';
import { presentListedForm, presentListedSubmissions } from './presenters';

/** Reads one page of each of the person's audiences from the index, and makes the page from those. */
export async function listForms(scope: Scope, actor: UserActor, query: PageQuery) {
  const candidates = await Promise.all(
    audiencesOf(actor).map((audience) =>
      fetchPage(
        scope.db.selectFrom('formAudiences').select(['sortTitle', 'formId']).where('audience', '=', audience),
        { by: { sortTitle: 'text', formId: 'text' } },
        { ...query, limit: query.limit + 1 },
      ),
    ),
  );
  const ids = candidates.flatMap(({ items }) => items.map(({ formId }) => formId));
  if (ids.length === 0) return { items: [], next: null };
  const forms = formsWithDesign(scope).where('id', 'in', ids);
  const { items, next } = await fetchPage(forms, { by: { sortTitle: 'text', id: 'text' } }, query);
  const person = await loadPersonRefs(
    scope,
    items.map((form) => form.ownerId),
  );
  return { items: items.map((form) => presentListedForm(actor, form, person(form.ownerId))), next };
}

export async function listSubmissions(
  scope: Scope,
  actor: UserActor,
  query: PageQuery & { filter: 'mine' | 'toApprove' },
) {
  const isMine = query.filter === 'mine';
  const page = await fetchPage(
    submissionsWithDesign(scope).where(isMine ? 'submitterId' : 'waitingForId', '=', actor.id),
    { by: { updatedAt: 'number', id: 'text' }, direction: isMine ? 'desc' : 'asc' },
    query,
  );
  return { ...page, items: await presentListedSubmissions(scope, actor, page.items) };
}

export const countFormsOf = ({ db }: Scope, ownerId: string) =>
  db
    .selectFrom('forms')
    .select((row) => row.fn.countAll<number>().as('count'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();

export const countApprovals = ({ db }: Scope, actor: UserActor) =>
  db
    .selectFrom('submissions')
    .select((row) => row.fn.countAll<number>().as('count'))
    .where('waitingForId', '=', actor.id)
    .executeTakeFirstOrThrow();
