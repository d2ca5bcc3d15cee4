import { recordAudit } from '../../audit';
import { addressesChanged, type UserRow } from '../../directory';
import { batchesOf, SYSTEM, type Tx } from '../../platform';
import { forgetFailures } from '../failures';
import { closeSessions, endSessions } from '../sessions/sessions';

/** Drops links, requests and half-finished sign-ins. */
export async function dropPendingAccess({ db }: Tx, userIds: string[]): Promise<void> {
  for (const table of ['passwordLinks', 'resetRequests', 'signInTickets'] as const) {
    await db.deleteFrom(table).where('userId', 'in', userIds).execute();
  }
}

/** The old address may be someone else's by now. */
export const dropLinksToOldAddresses = addressesChanged.listen(async (tx, { userIds }) => {
  for (const batch of batchesOf(userIds)) await dropPendingAccess(tx, batch);
});

/** Replaces a password, and ends what the old one had opened apart from `keepSession`. */
export async function setPassword(
  tx: Tx,
  userId: string,
  hash: string,
  { temporaryUntil = null, keepSession }: { temporaryUntil?: number | null; keepSession?: string } = {},
) {
  await tx.db
    .insertInto('passwords')
    .values({ userId, hash, temporaryUntil })
    .onConflict((stored) => stored.column('userId').doUpdateSet({ hash, temporaryUntil }))
    .execute();
  await dropPendingAccess(tx, [userId]);
  await forgetFailures(tx, userId);
  await endSessions(tx, { userId }, keepSession);
}

/** Hands accounts to the directory or the identity provider, or takes them back. They sign in again the new way. */
export async function setSignInMethod(tx: Tx, userIds: string[], method: UserRow['signInMethod']): Promise<void> {
  for (const batch of batchesOf(userIds)) {
    const changed = await tx.db
      .updateTable('users')
      .set({ signInMethod: method })
      .where('id', 'in', batch)
      .where('signInMethod', '!=', method)
      .returning('id')
      .execute();
    const ids = changed.map(({ id }) => id);
    if (ids.length === 0) continue;
    await tx.db.deleteFrom('passwords').where('userId', 'in', ids).execute();
    await dropPendingAccess(tx, ids);
    await closeSessions(tx, (row) => row('userId', 'in', ids), 'sessionExpired');
    await recordAudit(
      tx,
      ids.map((subjectId) => ({ action: 'credentials.methodChanged', actor: SYSTEM, subjectId, details: { method } })),
    );
  }
}
