import { batchesOf, rowInserter, type Db, type Tables } from '../platform';
import { afterPrefix, distinctWordsOf, matchesName } from './names';
import type { UserRow } from './tables';

export const INDEXED_COLUMNS = ['sortName', 'nameParts', 'status', 'department', 'siteId'] as const;

function sharedPrefixLength(a: string, b = ''): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

function indexRows({ id: userId, sortName, nameParts, status, department, siteId }: UserRow): Tables['nameIndex'][] {
  const parts = [...new Set(nameParts.split(' '))].filter(Boolean).sort();
  return parts.map((part, at) => {
    const overlap = sharedPrefixLength(part, parts[at - 1]);
    return { userId, part, overlap, sortName, nameParts, status, department, siteId };
  });
}

const insertRows = rowInserter('nameIndex');

export const indexNames = (db: Db, users: UserRow[]) => insertRows(db, users.flatMap(indexRows));

export async function reindexNames(db: Db, users: UserRow[]): Promise<void> {
  for (const ids of batchesOf(users.map(({ id }) => id))) {
    await db.deleteFrom('nameIndex').where('userId', 'in', ids).execute();
  }
  await indexNames(db, users);
}

/** One row for each person, disabled or not, in whose name each word typed starts some part. */
export function nameMatches(db: Db, typed: string) {
  const words = distinctWordsOf(typed);
  const [longest = ''] = words.toSorted((a, b) => b.length - a.length);
  return db
    .selectFrom('nameIndex')
    .where((row) => row.between('part', longest, afterPrefix(longest)))
    .where('overlap', '<', longest.length)
    .$if(words.length !== 1, (matches) => matches.where(matchesName(typed, 'nameIndex')));
}
