import { foldText, type directoryRoutes, type RouteRequest } from '@muster/contract';
import type { Db, Scope } from '../platform';
import { countPeople } from './headCounts';
import { afterPrefix, startBitsOf, wordsOf } from './nameSearch';
import { bound, countStarting, pageOfPhrase, pageOfWord, type Phrase, type Prefix, type Slice } from './searchQueries';

export type Search = RouteRequest<typeof directoryRoutes.search>['query'];

const prefixOf = (word: string, within = ''): Prefix => ({
  from: word,
  to: afterPrefix(word),
  length: word.length,
  within,
});

async function findByWord(db: Db, prefix: Prefix, slice: Slice) {
  const [rows, total] = await Promise.all([pageOfWord(db, Object.assign(slice, prefix)), countStarting(db, prefix)]);
  return { rows, total };
}

async function findByWords(db: Db, words: string[], { q, department }: Search, slice: Slice) {
  const sizes = await Promise.all(words.map((word) => countStarting(db, prefixOf(word, department))));
  if (sizes.includes(0)) return { rows: [], total: 0 };
  const rarestFirst = words.toSorted((a, b) => sizes[words.indexOf(a)]! - sizes[words.indexOf(b)]!);
  const phrase: Phrase = Object.assign(prefixOf(rarestFirst[0]!, department), slice, {
    name: foldText(q),
    wordCount: words.length,
    startBits: startBitsOf(words),
  });
  rarestFirst.forEach((word, at) => {
    phrase[`start${at}`] = `% ${word}%`;
    phrase[`whole${at}`] = `% ${word} %`;
  });
  const rows = await pageOfPhrase(db, phrase);
  // A page past the end has no row to carry the total.
  const [first] = rows.length > 0 || slice.offset === 0 ? rows : await pageOfPhrase(db, { ...phrase, offset: 0 });
  return { rows, total: first?.total ?? 0 };
}

const activeIn = (department?: string) => ({ status: 'active', department: department || undefined }) as const;

const activePeople = ({ db }: Scope, { department }: Search) =>
  db.selectFrom('users').where((user) => user.and(activeIn(department)));

async function listEveryone(scope: Scope, search: Search, { limit, offset }: Slice) {
  const rows = await activePeople(scope, search)
    .select('id')
    .orderBy('sortName')
    .orderBy('id')
    .limit(bound(limit))
    .offset(bound(offset))
    .execute();
  return { rows, total: await countPeople(scope, activeIn(search.department)) };
}

/** An address tells apart people with the same name. Few start alike once the @ has been typed. */
async function findByAddress(scope: Scope, search: Search, { limit, offset }: Slice) {
  const start = search.q.toLowerCase();
  const rows = await activePeople(scope, search)
    .select('id')
    .where((user) => user.between('email', start, afterPrefix(start)))
    .orderBy('email')
    .execute();
  return { rows: rows.slice(offset, offset + limit), total: rows.length };
}

/** The ids on one page, and how many people match in all. */
export function searchDirectory(scope: Scope, search: Search) {
  const slice = { limit: search.size, offset: (search.page - 1) * search.size };
  if (search.q === '') return listEveryone(scope, search, slice);
  if (/^[^\s@]+@\S*$/.test(search.q)) return findByAddress(scope, search, slice);
  const words = [...new Set(wordsOf(search.q))];
  if (words.length === 0) return { rows: [], total: 0 };
  if (words.length > 1) return findByWords(scope.db, words, search, slice);
  return findByWord(scope.db, prefixOf(words[0]!, search.department), slice);
}
