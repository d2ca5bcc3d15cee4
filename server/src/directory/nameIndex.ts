import { flag, precompile, rowInserter, type Tx } from '../platform';
import { startBitsOf } from './nameSearch';
import { storedCount } from './storedCounts';
import type { NamePartRow, UserRow } from './tables';

function sharedStart(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

function rowsOf(user: UserRow): NamePartRow[] {
  const parts = [...new Set(user.nameParts.split(' '))].filter(Boolean).sort();
  const startBits = startBitsOf(parts);
  return parts.map((part, at) => ({
    part,
    sortName: user.sortName,
    userId: user.id,
    startBits,
    overlap: sharedStart(part, parts[at - 1] ?? ''),
    isActive: flag(user.status === 'active'),
    allParts: user.nameParts,
    department: user.department,
  }));
}

const insertParts = rowInserter('nameParts');
const removePart = precompile((db, key: Pick<NamePartRow, 'part' | 'sortName' | 'userId'>) =>
  db
    .deleteFrom('nameParts')
    .where('part', '=', key.part)
    .where('sortName', '=', key.sortName)
    .where('userId', '=', key.userId),
);

const recountParts = storedCount('namePartCounts', ({ isActive, department, part, overlap }: NamePartRow) =>
  isActive ? (department ? ['', department] : ['']).map((within) => ({ within, part, overlap })) : [],
);

export const isIndexedApart = (a: UserRow, b: UserRow) =>
  a.name !== b.name || a.status !== b.status || a.department !== b.department;

/** Replaces people as they were with people as they are, in the search index. */
export async function reindexNames({ db }: Tx, before: UserRow[], after: UserRow[]): Promise<void> {
  const [removed, added] = [before.flatMap(rowsOf), after.flatMap(rowsOf)];
  for (const row of removed) await removePart(db, row);
  await insertParts(db, added);
  await recountParts(db, removed, added);
}
