import { batchesOf, flag, precompile, type Tx } from '../platform';
import type { NamePartRow, UserRow } from './tables';

/** Under this part, `namePartCounts` holds the number of active people. */
export const EVERYONE = '';

function sharedStart(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

function rowsOf(user: UserRow): NamePartRow[] {
  const parts = [...new Set(user.nameParts.split(' '))].filter(Boolean).sort();
  return parts.map((part, at) => ({
    part,
    sortName: user.sortName,
    userId: user.id,
    overlap: sharedStart(part, parts[at - 1] ?? ''),
    isActive: flag(user.status === 'active'),
    allParts: user.nameParts,
  }));
}

const removePart = precompile((db, key: { part: string; sortName: string; userId: string }) =>
  db
    .deleteFrom('nameParts')
    .where('part', '=', key.part)
    .where('sortName', '=', key.sortName)
    .where('userId', '=', key.userId),
);

async function adjustCounts({ db }: Tx, groups: { users: UserRow[]; rows: NamePartRow[]; step: number }[]) {
  const changes = new Map<string, { part: string; overlap: number; size: number }>();
  function add(part: string, overlap: number, step: number) {
    const key = `${part} ${overlap}`;
    changes.set(key, { part, overlap, size: (changes.get(key)?.size ?? 0) + step });
  }
  for (const { users, rows, step } of groups) {
    add(EVERYONE, 0, step * users.filter((user) => user.status === 'active').length);
    for (const row of rows) add(row.part, row.overlap, step * row.isActive);
  }
  // Sorted, so that two transactions take these rows in the same order.
  const ordered = [...changes.keys()].sort().map((key) => changes.get(key)!);
  for (const batch of batchesOf(ordered.filter(({ size }) => size !== 0))) {
    await db
      .insertInto('namePartCounts')
      .values(batch)
      .onConflict((stored) =>
        stored
          .columns(['part', 'overlap'])
          .doUpdateSet((row) => ({ size: row('namePartCounts.size', '+', row.ref('excluded.size')) })),
      )
      .execute();
  }
}

export const isIndexedApart = (a: UserRow, b: UserRow) => a.name !== b.name || a.status !== b.status;

/** Replaces people as they were with people as they are, in the search index and its counts. */
export async function reindexNames(tx: Tx, before: UserRow[], after: UserRow[]): Promise<void> {
  const [removed, added] = [before.flatMap(rowsOf), after.flatMap(rowsOf)];
  for (const row of removed) await removePart(tx.db, { part: row.part, sortName: row.sortName, userId: row.userId });
  for (const batch of batchesOf(added)) await tx.db.insertInto('nameParts').values(batch).execute();
  await adjustCounts(tx, [
    { users: before, rows: removed, step: -1 },
    { users: after, rows: added, step: 1 },
  ]);
}
