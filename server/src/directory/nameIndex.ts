import { sql } from 'kysely';
import { batchesOf, flag, precompile, type Tx } from '../platform';
import type { NamePartRow, UserRow } from './tables';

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
    department: user.department,
  }));
}

const removePart = precompile((db, key: { part: string; sortName: string; userId: string }) =>
  db
    .deleteFrom('nameParts')
    .where('part', '=', key.part)
    .where('sortName', '=', key.sortName)
    .where('userId', '=', key.userId),
);

/** How much each count changes, in order of key, so that two transactions take the rows in the same order. */
function tally<Item>(removed: Item[], added: Item[], keyOf: (item: Item) => string) {
  const changes = new Map<string, { item: Item; size: number }>();
  for (const [items, step] of [
    [removed, -1],
    [added, 1],
  ] as const) {
    for (const item of items) changes.set(keyOf(item), { item, size: (changes.get(keyOf(item))?.size ?? 0) + step });
  }
  return batchesOf(
    [...changes.keys()]
      .sort()
      .map((key) => changes.get(key)!)
      .filter(({ size }) => size !== 0),
  );
}

export const isIndexedApart = (a: UserRow, b: UserRow) =>
  a.name !== b.name || a.status !== b.status || a.department !== b.department;

/** Replaces people as they were with people as they are, in the search index and the stored counts. */
export async function reindexNames({ db }: Tx, before: UserRow[], after: UserRow[]): Promise<void> {
  const [removed, added] = [before.flatMap(rowsOf), after.flatMap(rowsOf)];
  for (const row of removed) await removePart(db, { part: row.part, sortName: row.sortName, userId: row.userId });
  for (const batch of batchesOf(added)) await db.insertInto('nameParts').values(batch).execute();

  const activeParts = (rows: NamePartRow[]) => rows.filter((row) => row.isActive);
  for (const batch of tally(activeParts(removed), activeParts(added), (row) => `${row.part} ${row.overlap}`)) {
    await db
      .insertInto('namePartCounts')
      .values(batch.map(({ item: { part, overlap }, size }) => ({ part, overlap, size })))
      .onConflict((stored) =>
        stored.columns(['part', 'overlap']).doUpdateSet({ size: sql`"namePartCounts".size + excluded.size` }),
      )
      .execute();
  }
  const activePeople = (users: UserRow[]) => users.filter((user) => user.status === 'active');
  for (const batch of tally(activePeople(before), activePeople(after), (user) => user.department)) {
    await db
      .insertInto('departmentSizes')
      .values(batch.map(({ item, size }) => ({ name: item.department, size })))
      .onConflict((stored) => stored.column('name').doUpdateSet({ size: sql`"departmentSizes".size + excluded.size` }))
      .execute();
  }
}
