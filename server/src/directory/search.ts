import type { directoryRoutes, RouteRequest } from '@muster/contract';
import type { UserActor, Context, Scope } from '../platform';
import { countPeople } from './headCounts';
import { afterPrefix } from './nameSearch';
import { PERSON_COLUMNS, presentPerson } from './queries';
import { currentRoster } from './roster';

type Search = RouteRequest<typeof directoryRoutes.search>['query'];

const pageOf = <Item>(all: Item[], { page, size }: Search) => all.slice((page - 1) * size, page * size);

const activeIn = (department?: string) => ({ status: 'active', department: department || undefined }) as const;

const activePeople = ({ db }: Scope, { department }: Search) =>
  db
    .selectFrom('users')
    .select(PERSON_COLUMNS)
    .where((user) => user.and(activeIn(department)));

async function listEveryone(scope: Scope, search: Search) {
  const inOrder = activePeople(scope, search).orderBy('sortName').orderBy('id');
  const page = inOrder.limit(search.size).offset((search.page - 1) * search.size);
  const [rows, total] = await Promise.all([page.execute(), countPeople(scope, activeIn(search.department))]);
  return { items: rows.map(presentPerson), total };
}

/** An address tells apart people with the same name. Few start alike once the @ has been typed. */
async function findByAddress(scope: Scope, search: Search) {
  const start = search.q.toLowerCase();
  const rows = await activePeople(scope, search)
    .where((user) => user.between('email', start, afterPrefix(start)))
    .orderBy('email')
    .execute();
  return { items: pageOf(rows, search).map(presentPerson), total: rows.length };
}

async function findByName(ctx: Context, actor: UserActor, search: Search): Promise<Buffer> {
  const { q, department, page, size } = search;
  const { active } = await currentRoster(ctx, actor.rosterRevision);
  const { first, total } = active.find(q, page * size, department);
  const items = pageOf(first, search).map(({ json }) => json);
  return Buffer.from(`{"items":[${items.join()}],"total":${total}}`, 'latin1');
}

export function searchDirectory(ctx: Context, actor: UserActor, search: Search) {
  if (search.q === '') return listEveryone(ctx, search);
  return /^[^\s@]+@\S*$/.test(search.q) ? findByAddress(ctx, search) : findByName(ctx, actor, search);
}

/** Everyone whose name matches, disabled people too. */
export async function findIdsByName(ctx: Context, typed: string): Promise<string[]> {
  const { active, disabled } = await currentRoster(ctx);
  return [active, disabled].flatMap((index) => index.find(typed).first.map(({ id }) => id));
}
