import { setImmediate as nextTurn } from 'node:timers/promises';
import { batchesOf } from './database/store';

/** Hands out batches, letting other requests run between them. On SQLite, awaiting a query lets nothing else run. */
export async function* inTurns<Item>(items: readonly Item[], size = 256): AsyncGenerator<Item[]> {
  for (const [at, batch] of batchesOf(items, size).entries()) {
    if (at > 0) await nextTurn();
    yield batch;
  }
}

/** Orders items by a key that many of them share, without the one long turn that sorting them would take. */
export async function groupInTurns<Item>(items: readonly Item[], keyOf: (item: Item) => string): Promise<Item[]> {
  const groups = new Map<string, Item[]>();
  for await (const batch of inTurns(items)) {
    for (const item of batch) {
      const key = keyOf(item);
      (groups.get(key) ?? groups.set(key, []).get(key)!).push(item);
    }
  }
  return [...groups.keys()].sort().flatMap((key) => groups.get(key)!);
}
