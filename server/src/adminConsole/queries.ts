import {
  MAX_PEOPLE_SELECTED,
  OVERVIEW_FILTERS,
  signInKeyOf,
  type PageQuery,
  type PeopleFilter,
} from '@muster/contract';
import { hasCredentialState, hasLostSponsor, hasResetRequest, presentAccounts } from '../accounts';
import { afterPrefix, countPeople, describeLatestImport, hasEmployeeId, holdsRole, nameMatches } from '../directory';
import { fetchPage, flag, invalid, type UserActor, type Context } from '../platform';

export function matching(
  ctx: Context,
  { q, department, siteId, kind, status, role, signInMethod, standing }: PeopleFilter,
) {
  const [address, username] = [q.toLowerCase(), signInKeyOf(q)];
  const isExternal = kind && flag(kind === 'external');
  let people = ctx.db
    .selectFrom('users')
    .where((user) => user.and({ department, siteId, isExternal, status, signInMethod }));
  if (role) people = people.where(holdsRole(role));
  if (q) {
    // Each of these has an index, whereas `or` makes PostgreSQL read everyone.
    const ids = ctx.db.selectFrom('users').select('id');
    const found = nameMatches(ctx.db, q)
      .select('userId as id')
      .unionAll(ids.where((user) => user.between('email', address, afterPrefix(address))))
      .unionAll(ids.where((user) => user.between('usernameKey', username, afterPrefix(username))))
      .unionAll(ids.where(hasEmployeeId(q)));
    people = people.where('users.id', 'in', found);
  }
  if (standing === 'neverSignedIn') return people.where('lastSignInAt', 'is', null).where('status', '=', 'active');
  if (standing === 'resetRequested') return people.where(hasResetRequest);
  if (standing === 'sponsorLeft') return people.where(hasLostSponsor);
  return standing ? people.where(hasCredentialState(ctx, standing)) : people;
}

export const BY_NAME = { by: { sortName: 'text', id: 'text' } } as const;

export async function listAccounts(ctx: Context, actor: UserActor, query: PageQuery & PeopleFilter) {
  const page = await fetchPage(matching(ctx, query).selectAll(), BY_NAME, query);
  return { ...page, items: await presentAccounts(ctx, actor, page.items) };
}

export async function countAccounts(ctx: Context, filter: PeopleFilter): Promise<number> {
  const { q, role, signInMethod, standing, department, kind, status } = filter;
  if (q || filter.siteId || role || signInMethod || (standing && standing !== 'neverSignedIn')) {
    const counted = matching(ctx, filter).select((row) => row.fn.countAll<number>().as('total'));
    return (await counted.executeTakeFirstOrThrow()).total;
  }
  if (standing && status === 'disabled') return 0;
  const isExternal = kind && flag(kind === 'external');
  return countPeople(ctx, { department, isExternal, status, ...(standing && { status: 'active', hasSignedIn: 0 }) });
}

export async function listAccountIds(ctx: Context, filter: PeopleFilter): Promise<string[]> {
  const rows = await matching(ctx, filter)
    .select('id')
    .orderBy('sortName')
    .limit(MAX_PEOPLE_SELECTED + 1)
    .execute();
  if (rows.length > MAX_PEOPLE_SELECTED) {
    throw invalid(`Select at most ${MAX_PEOPLE_SELECTED.toLocaleString('en')} people. Add a filter.`);
  }
  return rows.map(({ id }) => id);
}

export async function loadOverview(ctx: Context) {
  const counts = Object.entries(OVERVIEW_FILTERS).map(async ([name, filter]) => [
    name,
    await countAccounts(ctx, { q: '', ...filter }),
  ]);
  return { counts: Object.fromEntries(await Promise.all(counts)), lastImport: await describeLatestImport(ctx) };
}
