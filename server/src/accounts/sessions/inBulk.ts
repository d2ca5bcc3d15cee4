import { isInList, type Context, type Db } from '../../platform';
import { doubtSiteSignIns } from '../methods/pin';
import { closeSessions } from './sessions';

export const SESSIONS_PER_BATCH = 1000;

/** The ids of the next batch of sign-ins that have not ended, for work on all of them. */
export async function liveSessionsAfter(db: Db, cursor: string): Promise<string[]> {
  const rows = await db
    .selectFrom('sessions')
    .select('id')
    .where('endedAt', 'is', null)
    .where('id', '>', cursor)
    .orderBy('id')
    .limit(SESSIONS_PER_BATCH)
    .execute();
  return rows.map(({ id }) => id);
}

/** In batches rather than by a job, so that every sign-in has ended when the admin gets the answer. */
export async function closeAllSessionsBut(ctx: Context, keptId: string): Promise<void> {
  await ctx.write((tx) => doubtSiteSignIns(tx).where('id', '!=', keptId).execute());
  for (
    let ids = await liveSessionsAfter(ctx.db, '');
    ids.length > 0;
    ids = await liveSessionsAfter(ctx.db, ids.at(-1)!)
  ) {
    await ctx.write((tx) =>
      closeSessions(tx, (row) => row.and([isInList(tx.db, 'id', ids), row('id', '!=', keptId)]), 'sessionExpired'),
    );
  }
}
