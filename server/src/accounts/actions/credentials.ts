import { recordAudit } from '../../audit';
import { addressesChanged, type UserRow } from '../../directory';
import { ApiError, batchesOf, cancelLinkMail, hashToken, SYSTEM, type Scope, type Tx } from '../../platform';
import { forgetFailures } from '../failures';
import { erasePinsAndBadges } from '../methods/pin';
import { erasePasskeys } from '../methods/secondFactors';
import { closeSessions, endSessions } from '../sessions/sessions';

/** Drops links, requests and half-finished sign-ins. */
export async function dropPendingAccess(tx: Tx, userIds: string[]): Promise<void> {
  for (const table of ['passwordLinks', 'resetRequests', 'signInTickets'] as const) {
    await tx.db.deleteFrom(table).where('userId', 'in', userIds).execute();
  }
  await cancelLinkMail(tx, userIds);
}

/** The old address may be someone else's by now. */
export const dropLinksToOldAddresses = addressesChanged.listen(async (tx, { userIds }) => {
  for (const batch of batchesOf(userIds)) await dropPendingAccess(tx, batch);
});

interface PasswordOptions {
  temporaryUntil?: number | null;
  keepSession?: string;
  /** The ticket, link or id that sets it, by which a repeat of the request is recognised. */
  request?: string;
}

export const passwordSetBy = ({ db }: Scope, request: string) =>
  db.selectFrom('passwords').selectAll().where('requestHash', '=', hashToken(request)).executeTakeFirst();

/** A used ticket or link that comes again may mean that the first answer was lost, so say what happened. */
export async function refuseIfSaved(scope: Scope, request: string, code: string, status: number): Promise<void> {
  if (!(await passwordSetBy(scope, request))) return;
  throw new ApiError(status, code, 'Your new password has been saved. Sign in with it.', {
    details: { isSaved: true },
  });
}

/** Replaces a password, and ends what the old one had opened apart from `keepSession`. */
export async function setPassword(
  tx: Tx,
  userId: string,
  hash: string,
  { temporaryUntil = null, keepSession, request }: PasswordOptions = {},
) {
  const columns = { hash, temporaryUntil, requestHash: request ? hashToken(request) : null };
  await tx.db
    .insertInto('passwords')
    .values({ userId, ...columns })
    .onConflict((stored) => stored.column('userId').doUpdateSet(columns))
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
    if (method === 'password') await erasePasskeys(tx, ids);
    await erasePinsAndBadges(tx, ids);
    await dropPendingAccess(tx, ids);
    await closeSessions(tx, (row) => row('userId', 'in', ids), 'sessionExpired');
    await recordAudit(
      tx,
      ids.map((subjectId) => ({ action: 'credentials.methodChanged', actor: SYSTEM, subjectId, details: { method } })),
    );
  }
}
