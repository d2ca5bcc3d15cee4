import { sql } from 'kysely';
import { precompileForRows, type Db, type Tables } from '../platform';

type Count = Record<string, string | number> & { size: number };

/** Keeps a table of counts, in which each item counts once under each of its keys. The result records a change of items. */
export function storedCount<Table extends 'namePartCounts' | 'peopleCounts', Item>(
  table: Table,
  keysOf: (item: Item) => Omit<Tables[Table], 'size'>[],
) {
  const add = precompileForRows<Count>((db, counts) =>
    db
      .insertInto(table)
      .values(counts as never)
      .onConflict((stored) =>
        stored
          .columns(Object.keys(counts[0]!).filter((column) => column !== 'size') as never)
          .doUpdateSet({ size: sql`${sql.id(table)}.size + excluded.size` } as never),
      ),
  );
  return (db: Db, removed: Item[], added: Item[]) => {
    const changes = new Map<string, Count>();
    function count(item: Item, step: number) {
      for (const key of keysOf(item)) {
        const name = Object.values(key).join('\0');
        const change = changes.get(name);
        if (change) change.size += step;
        else changes.set(name, Object.assign(key, { size: step }) as unknown as Count);
      }
    }
    for (const item of removed) count(item, -1);
    for (const item of added) count(item, 1);
    // In order of key, so that two transactions take the rows in the same order.
    const inOrder = [...changes.keys()].sort().map((name) => changes.get(name)!);
    return add(
      db,
      inOrder.filter(({ size }) => size !== 0),
    );
  };
}
