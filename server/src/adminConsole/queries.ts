import { MAX_PEOPLE_SELECTED, type PageQuery, type PeopleFilter } from '@muster/contract';
import { sql } from 'kysely';
import { countCredentials, hasCredentialState, hasResetRequest, presentAccounts } from '../accounts';
import { afterPrefix, countActivePeople, holdsRole, latestImport, matchesName } from '../directory';
import { fetchPage, flag, invalid, isoTime, type Actor, type Scope } from '../platform';

function matching(scope: Scope, { q, department, kind, status, role, signInMethod, standing }: PeopleFilter) {
  const address = q.toLowerCase();
  const isExternal = kind && flag(kind === 'external');
  let people = scope.db.selectFrom('users').where((user) => user.and({ department, isExternal, status, signInMethod }));
  if (role) people = people.where(holdsRole(role));
  if (q) {
    people = people.where((user) =>
      user.or([matchesName(q), user.between('email', address, afterPrefix(address)), user('employeeId', '=', q)]),
    );
  }
  if (standing === 'neverSignedIn') return people.where('lastSignInAt', 'is', null).where('status', '=', 'active');
  if (standing === 'resetRequested') return people.where(hasResetRequest);
  return standing ? people.where(hasCredentialState(scope, standing)) : people;
}

export async function listAccounts(scope: Scope, actor: Actor, query: PageQuery & PeopleFilter) {
  const page = await fetchPage(matching(scope, query).selectAll(), { by: { sortName: 'text', id: 'text' } }, query);
  return { ...page, items: await presentAccounts(scope, actor, page.items) };
}

export const countAccounts = (scope: Scope, filter: PeopleFilter) =>
  matching(scope, filter)
    .select((row) => row.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();

export async function listAccountIds(scope: Scope, filter: PeopleFilter): Promise<string[]> {
  const rows = await matching(scope, filter)
    .select('id')
    .orderBy('sortName')
    .limit(MAX_PEOPLE_SELECTED + 1)
    .execute();
  if (rows.length > MAX_PEOPLE_SELECTED) {
    throw invalid(`Select at most ${MAX_PEOPLE_SELECTED.toLocaleString('en')} people. Add a filter.`);
  }
  return rows.map(({ id }) => id);
}

export async function loadOverview(scope: Scope) {
  const counts = await scope.db
    .selectFrom('users')
    .select([
      sql<number>`count(*) filter (where status = 'disabled')`.as('disabled'),
      sql<number>`count(*) filter (where status = 'active' and "isExternal" = 1)`.as('external'),
      sql<number>`count(*) filter (where status = 'active' and "lastSignInAt" is null)`.as('neverSignedIn'),
    ])
    .executeTakeFirstOrThrow();
  const { resetRequests, invited, expiring, locked } = await countCredentials(scope);
  const imported = await latestImport(scope);
  return {
    people: { active: await countActivePeople(scope), ...counts },
    waiting: { resetRequested: resetRequests, invited, expiring, locked },
    lastImport: imported ? { ...JSON.parse(imported.counts), at: isoTime(imported.createdAt) } : null,
  };
}
