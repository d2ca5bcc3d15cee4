import { signInKeyOf, sortKeyOf, type directoryRoutes, type RouteRequest } from '@muster/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { forbidden, type Scope, type Tables, type UserActor } from '../platform';
import { browsableIds } from './access';
import { countPeople } from './counts';
import { nameMatches } from './nameIndex';
import { afterPrefix, distinctWordsOf } from './names';
import { presentPerson } from './presenters';
import { peopleBy } from './queries';

type Query = RouteRequest<typeof directoryRoutes.search>['query'];
type Search = Query & Awaited<ReturnType<typeof browsableIds>>;

const filterOf = ({ department, siteId, withDisabled }: Search) =>
  ({ status: withDisabled ? undefined : 'active', department: department || undefined, siteId }) as const;
const offsetOf = ({ page, size }: Search) => (page - 1) * size;

const filteredPeople = ({ db }: Scope, search: Search) =>
  db
    .selectFrom('users')
    .selectAll()
    .where((user) => user.and({ ...filterOf(search), managerId: search.managerId }))
    .$if(!!search.only, (people) => people.where('id', 'in', search.only!));

const countOf = async (query: SelectQueryBuilder<Tables, 'users' | 'nameIndex', object>) =>
  (
    await query
      .clearSelect()
      .select(sql<number>`count(*)`.as('total'))
      .executeTakeFirstOrThrow()
  ).total;

async function listEveryone(scope: Scope, search: Search) {
  const page = filteredPeople(scope, search)
    .orderBy('sortName')
    .orderBy('id')
    .limit(search.size)
    .offset(offsetOf(search));
  const { siteId, ...counted } = filterOf(search);
  const counting =
    siteId || search.managerId || search.only ? countOf(filteredPeople(scope, search)) : countPeople(scope, counted);
  const [rows, total] = await Promise.all([page.execute(), counting]);
  return { rows, total };
}

/** An address tells apart people with the same name. Few start alike once the @ has been typed. */
async function findByAddress(scope: Scope, search: Search) {
  const start = search.q.toLowerCase();
  const rows = await filteredPeople(scope, search)
    .where((user) => user.between('email', start, afterPrefix(start)))
    .orderBy('email')
    .execute();
  return { rows: rows.slice(offsetOf(search), offsetOf(search) + search.size), total: rows.length };
}

/** Whole words come before longer ones. For several words, the exact name comes first of all. */
function rankOf(typed: string) {
  const words = distinctWordsOf(typed);
  if (words.length < 2) return sql.ref('part');
  const isWhole = words.map((word) => sql`"nameParts" || ' ' like ${`% ${word} %`}`);
  return sql`case when "sortName" = ${sortKeyOf(typed)} then 0 when ${sql.join(isWhole, sql` and `)} then 1 else 2 end`;
}

async function findByName(scope: Scope, search: Search) {
  let matches = nameMatches(scope.db, search.q).where((row) => row.and(filterOf(search)));
  if (search.managerId || search.only)
    matches = matches.where('userId', 'in', filteredPeople(scope, search).clearSelect().select('id'));
  const inOrder = matches.select('userId').orderBy(rankOf(search.q)).orderBy('sortName').orderBy('userId');
  const [page, total] = await Promise.all([
    inOrder.limit(search.size).offset(offsetOf(search)).execute(),
    countOf(matches),
  ]);
  const ids = page.map(({ userId }) => userId);
  const rows = await peopleBy(scope, 'id', ids);
  return { rows: rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)), total };
}

/** For someone without an address, the whole username is what tells them apart. */
async function findByUsername(scope: Scope, search: Search) {
  const rows = await filteredPeople(scope, search).where('usernameKey', '=', signInKeyOf(search.q)).execute();
  return { rows: rows.slice(offsetOf(search)), total: rows.length };
}

export async function searchDirectory(scope: Scope, actor: UserActor, query: Query) {
  if (query.withDisabled && !actor.roles.includes('directoryAdmin'))
    throw forbidden('Only admins search disabled people.');
  const search = { ...query, ...(await browsableIds(scope, actor)) };
  const find = search.q === '' ? listEveryone : /^[^\s@]+@\S*$/.test(search.q) ? findByAddress : findByName;
  const found = await find(scope, search);
  const { rows, total } = found.total === 0 && search.q ? await findByUsername(scope, search) : found;
  return { items: rows.map(presentPerson), total };
}
