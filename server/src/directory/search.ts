import type { directoryRoutes, RouteRequest } from '@muster/contract';
import { sql, type SqlBool } from 'kysely';
import { precompile, type Db, type Scope } from '../platform';
import { countPeople } from './headCounts';
import { afterPrefix, foldName, startBitsOf, wordsOf } from './nameSearch';
import { PERSON_COLUMNS, presentPerson } from './queries';

type Search = RouteRequest<typeof directoryRoutes.search>['query'];
/** `within` is a department, or '' for the whole organisation. */
type Prefix = { from: string; to: string; length: number; within: string };
type Slice = { limit: number; offset: number };

const prefixOf = (word: string, within: string): Prefix => ({
  from: word,
  to: afterPrefix(word),
  length: word.length,
  within,
});

/** Each active person with a part that starts with the prefix, once, however many of their parts do. */
const partsStarting = (db: Db, prefix: Prefix, startBits?: number) =>
  db
    .selectFrom('nameParts')
    .$if(startBits !== undefined, (parts) => parts.where(sql<SqlBool>`("startBits" & ${startBits}) = ${startBits}`))
    .where('part', '>=', prefix.from)
    .where('part', '<', prefix.to)
    .where('overlap', '<', prefix.length)
    .where('isActive', '=', 1)
    .where(sql<SqlBool>`(${prefix.within} = '' or "nameParts".department = ${prefix.within})`);

const storedCount = precompile((db, prefix: Prefix) =>
  db
    .selectFrom('namePartCounts')
    .select((row) => row.fn.sum<number | null>('size').as('total'))
    .where('within', '=', prefix.within)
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

async function findByWord(db: Db, prefix: Prefix, slice: Slice) {
  const [rows, total] = await Promise.all([pageStarting(db, Object.assign(slice, prefix)), countStarting(db, prefix)]);
  return { rows, total };
}

/** With a pattern for the start of each other word (`start0`…) and for each whole word (`whole0`…). */
type Phrase = Prefix & Slice & { name: string; startBits: number } & Record<`${'start' | 'whole'}${number}`, string>;

/** Walks the people who have the rarest word once, and checks the other words on each. */
const phraseQuery = (wordCount: number) =>
  precompile((db, values: Phrase) => {
    const places = [...Array(wordCount).keys()];
    const wholeWords = places.map((at) => sql`"allParts" || ' ' like ${values[`whole${at}`]}`);
    const rank = sql`case when "sortName" = ${values.name} then 0 when ${sql.join(wholeWords, sql` and `)} then 1 else 2 end`;
    const page = partsStarting(db, values, values.startBits)
      .where((row) => row.and(places.slice(1).map((at) => row('allParts', 'like', values[`start${at}`]!))))
      .select((row) => ['userId', 'sortName', rank.as('rank'), row.fn.countAll<number>().over().as('total')])
      .orderBy('rank')
      .orderBy('sortName')
      .orderBy('userId')
      .limit(bound(values.limit))
      .offset(bound(values.offset));
    return db
      .selectFrom(page.as('page'))
      .innerJoin('users', 'users.id', 'userId')
      .select([...PERSON_COLUMNS, 'total'])
      .orderBy('rank')
      .orderBy('page.sortName')
      .orderBy('userId');
  });
const phraseQueries: ReturnType<typeof phraseQuery>[] = [];

async function findByWords(db: Db, words: string[], { q, department = '' }: Search, slice: Slice) {
  const sizes = await Promise.all(words.map((word) => countStarting(db, prefixOf(word, ''))));
  const rarestFirst = words.toSorted((a, b) => sizes[words.indexOf(a)]! - sizes[words.indexOf(b)]!);
  const phrase: Phrase = Object.assign(prefixOf(rarestFirst[0]!, department), slice, { name: foldName(q), startBits: startBitsOf(words) });
  rarestFirst.forEach((word, at) => {
    phrase[`start${at}`] = `% ${word}%`;
    phrase[`whole${at}`] = `% ${word} %`;
  });
  const query = (phraseQueries[words.length] ??= phraseQuery(words.length));
  const rows = await query(db, phrase);
  // A page past the end has no row to carry the total.
  const [first] = rows.length > 0 || slice.offset === 0 ? rows : await query(db, { ...phrase, offset: 0 });
  return { rows, total: first?.total ?? 0 };
}

async function listEveryone(scope: Scope, department: string | undefined, { limit, offset }: Slice) {
  const listed = { status: 'active', department } as const;
  const rows = await scope.db
    .selectFrom('users')
    .where((user) => user.and(listed))
    .select(PERSON_COLUMNS)
    .orderBy('sortName')
    .orderBy('id')
    .limit(bound(limit))
    .offset(bound(offset))
    .execute();
  return { rows, total: await countPeople(scope, listed) };
}

function find(scope: Scope, search: Search) {
  const slice = { limit: search.size, offset: (search.page - 1) * search.size };
  if (search.q === '') return listEveryone(scope, search.department || undefined, slice);
  const words = [...new Set(wordsOf(search.q))];
  if (words.length === 0) return { rows: [], total: 0 };
  if (words.length > 1) return findByWords(scope.db, words, search, slice);
  return findByWord(scope.db, prefixOf(words[0]!, search.department ?? ''), slice);
}

export async function searchDirectory(scope: Scope, search: Search) {
  const { rows, total } = await find(scope, search);
  return { items: rows.map(presentPerson), total };
}
