import type { directoryRoutes, RouteRequest } from '@muster/contract';
import { sql } from 'kysely';
import { precompile, type Db, type Scope } from '../platform';

import { afterPrefix, foldName, wordsOf } from './nameSearch';
import { PERSON_COLUMNS, presentPerson } from './queries';

type Search = RouteRequest<typeof directoryRoutes.search>['query'];
type Slice = { limit: number; offset: number };
type Prefix = { from: string; to: string; length: number };

const prefixOf = (word: string): Prefix => ({ from: word, to: afterPrefix(word), length: word.length });

/** Each active person with a part that starts with the prefix, once, however many of their parts do. */
const partsStarting = (db: Db, prefix: Prefix) =>
  db
    .selectFrom('nameParts')
    .where('part', '>=', prefix.from)
    .where('part', '<', prefix.to)
    .where('overlap', '<', prefix.length)
    .where('isActive', '=', 1);

const storedCount = precompile((db, prefix: Prefix) =>
  db
    .selectFrom('namePartCounts')
    .select((row) => row.fn.sum<number | null>('size').as('total'))
    .where('part', '>=', prefix.from)
    .where('part', '<', prefix.to)
    .where('overlap', '<', prefix.length),
);
const countStarting = async (db: Db, prefix: Prefix) => (await storedCount(db, prefix))[0]?.total ?? 0;

/** SQLite prepares a statement again for each new value of a bare `limit ?`. */
const bound = (value: number) => sql<number>`cast(${value} as integer)`;

/** The index is in result order: whole words come before longer ones, then names in order. */
const pageStarting = precompile((db, values: Prefix & Slice) =>
  partsStarting(db, values)
    .innerJoin('users', 'users.id', 'userId')
    .select(PERSON_COLUMNS)
    .orderBy('part')
    .orderBy('nameParts.sortName')
    .orderBy('userId')
    .limit(bound(values.limit))
    .offset(bound(values.offset)),
);

export async function countActivePeople({ db }: Scope, department?: string): Promise<number> {
  const { total } = await db
    .selectFrom('departmentSizes')
    .select((row) => row.fn.sum<number | null>('size').as('total'))
    .$if(!!department, (query) => query.where('name', '=', department!))
    .executeTakeFirstOrThrow();
  return total ?? 0;
}

async function listEveryone(scope: Scope, department: string | undefined, { limit, offset }: Slice) {
  const listed = scope.db
    .selectFrom('users')
    .where('status', '=', 'active')
    .$if(!!department, (query) => query.where('department', '=', department!));
  const rows = await listed
    .select(PERSON_COLUMNS)
    .orderBy('sortName')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
  return { rows, total: await countActivePeople(scope, department) };
}

/** Walks the people who have the rarest word, and checks the rest of the search on each. */
async function findNarrowed(db: Db, words: string[], { q, department }: Search, { limit, offset }: Slice) {
  const sizes = await Promise.all(words.map((word) => countStarting(db, prefixOf(word))));
  const rarest = words[sizes.indexOf(Math.min(...sizes))]!;
  const matching = words
    .filter((word) => word !== rarest)
    .reduce((query, word) => query.where('allParts', 'like', `% ${word}%`), partsStarting(db, prefixOf(rarest)))
    .$if(!!department, (query) => query.where('department', '=', department!));
  const wholeWords = words.map((word) => sql`"allParts" || ' ' like ${`% ${word} %`}`);
  const rank = sql`case when "sortName" = ${foldName(q)} then 0 when ${sql.join(wholeWords, sql` and `)} then 1 else 2 end`;
  const page = matching
    .select(['userId', 'sortName', rank.as('rank')])
    .orderBy('rank')
    .orderBy('sortName')
    .orderBy('userId')
    .limit(bound(limit))
    .offset(bound(offset));
  const rows = await db
    .selectFrom(page.as('page'))
    .innerJoin('users', 'users.id', 'userId')
    .select(PERSON_COLUMNS)
    .orderBy('rank')
    .orderBy('page.sortName')
    .orderBy('userId')
    .execute();
  if (offset === 0 && rows.length < limit) return { rows, total: rows.length };
  return { rows, ...(await matching.select((row) => row.fn.countAll<number>().as('total')).executeTakeFirstOrThrow()) };
}

async function find(scope: Scope, search: Search) {
  const slice = { limit: search.size, offset: (search.page - 1) * search.size };
  if (search.q === '') return listEveryone(scope, search.department, slice);
  const words = [...new Set(wordsOf(search.q))];
  if (words.length === 0) return { rows: [], total: 0 };
  if (words.length > 1 || search.department) return findNarrowed(scope.db, words, search, slice);
  const prefix = prefixOf(words[0]!);
  return { rows: await pageStarting(scope.db, { ...prefix, ...slice }), total: await countStarting(scope.db, prefix) };
}

export async function searchDirectory(scope: Scope, search: Search) {
  const { rows, total } = await find(scope, search);
  return { items: rows.map(presentPerson), total };
}
