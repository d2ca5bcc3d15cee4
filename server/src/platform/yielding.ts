import { setImmediate } from 'node:timers/promises';
import { batchesOf } from './database/store';

/** Hands out batches, letting other requests run between them. On SQLite, awaiting a query lets nothing else run. */
export async function* yieldingBatches<Item>(items: readonly Item[], size = 256): AsyncGenerator<Item[]> {
  for (const [at, batch] of batchesOf(items, size).entries()) {
    if (at > 0) await setImmediate();
    yield batch;
  }
}

/** A loop over a long list, which lets other requests run now and then. */
export async function forEachYielding<Item>(items: readonly Item[], visit: (item: Item) => void): Promise<void> {
  for await (const batch of yieldingBatches(items, 2000)) for (const item of batch) visit(item);
}
