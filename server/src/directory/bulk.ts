import type { BulkOutcome } from '@muster/contract';
import { ApiError, batchesOf, invalid, type Context, type Tx } from '../platform';
import { accessPerson } from './access';
import { peopleBy } from './queries';
import type { UserRow } from './tables';

const PEOPLE_PER_TRANSACTION = { oneByOne: 25, together: 100 };

/**
 * Does an admin's action to each person, in short transactions. `act` says whether it changed anything. To skip
 * someone, it throws an `ApiError` of status 400 or 409 before it writes. With `writeTogether`, `act` only plans
 * each change, and a batch's changes are written at once.
 */
export async function actOnEach<Item extends { userId: string }, Change>(
  ctx: Context,
  items: Item[],
  act: (tx: Tx, user: UserRow, item: Item) => Promise<Change | false>,
  writeTogether?: (tx: Tx, changes: Change[]) => Promise<unknown>,
): Promise<BulkOutcome> {
  const ids = [...new Set(items.map(({ userId }) => userId))];
  if ((await peopleBy(ctx, 'id', ids)).length < ids.length) {
    throw invalid('One of these people is not in the directory.', 'userIds');
  }
  const total: BulkOutcome = { changed: 0, skipped: [] };
  for (const batch of batchesOf(items, PEOPLE_PER_TRANSACTION[writeTogether ? 'together' : 'oneByOne'])) {
    const { changed, skipped } = await ctx.write(
      async (tx) => {
        await tx.lock('admins');
        const changes: Change[] = [];
        const skipped: BulkOutcome['skipped'] = [];
        for (const item of batch) {
          const user = await accessPerson(tx, item.userId);
          try {
            const change = await act(tx, user, item);
            if (change) changes.push(change);
          } catch (error) {
            // The last admin is noticed only after the write, so that error must undo the batch.
            const isSkip = error instanceof ApiError && [400, 409].includes(error.status) && error.code !== 'lastAdmin';
            if (!isSkip) throw error;
            skipped.push({ name: user.name, message: error.message });
          }
        }
        await writeTogether?.(tx, changes);
        return { changed: changes.length, skipped };
      },
      { isBulk: true },
    );
    total.changed += changed;
    total.skipped.push(...skipped);
  }
  return total;
}
