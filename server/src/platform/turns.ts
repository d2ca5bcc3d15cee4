import { setImmediate as nextTurn } from 'node:timers/promises';
import { batchesOf } from './database/store';

/** Hands out batches, letting other requests run between them. On SQLite, awaiting a query lets nothing else run. */
export async function* inTurns<Item>(items: readonly Item[], size?: number): AsyncGenerator<Item[]> {
  for (const batch of batchesOf(items, size)) {
    yield batch;
    await nextTurn();
  }
}
