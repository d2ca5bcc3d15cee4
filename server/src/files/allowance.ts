import { DAILY_UPLOAD_BYTES, DAY, SECOND } from '@muster/contract';
import { ApiError, type Scope, type Tx } from '../platform';

/** Even an empty file takes a block of the disk and a row. */
const LEAST_COUNTED_BYTES = 64 * 1024;

const dayOf = (scope: Scope) => Math.floor(scope.now() / DAY);

/** Refuses someone who has used up the day's allowance. Returns what they have used. */
export async function requireAllowance(scope: Scope, userId: string): Promise<number> {
  const total = await scope.db.selectFrom('uploadTotals').selectAll().where('userId', '=', userId).executeTakeFirst();
  const used = total?.day === dayOf(scope) ? total.bytes : 0;
  if (used < DAILY_UPLOAD_BYTES) return used;
  const retryAfterSeconds = Math.ceil((DAY - (scope.now() % DAY)) / SECOND);
  const message = 'You have uploaded 2 GB today, which is the daily limit. It starts again at midnight UTC.';
  throw new ApiError(429, 'uploadAllowance', message, { retryAfterSeconds });
}

export async function spendAllowance(tx: Tx, userId: string, size: number): Promise<void> {
  await tx.lock(`uploads:${userId}`);
  const total = { day: dayOf(tx), bytes: (await requireAllowance(tx, userId)) + Math.max(size, LEAST_COUNTED_BYTES) };
  await tx.db
    .insertInto('uploadTotals')
    .values({ userId, ...total })
    .onConflict((stored) => stored.column('userId').doUpdateSet(total))
    .execute();
}
