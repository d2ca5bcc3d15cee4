import { recordAudit } from '../audit';
import { addressesChanged, type UserRow } from '../directory';
import { batchesOf, precompile, type Context, type Scope, type Tx } from '../platform';
import { forgetFailures, requireNoWait, type Counters } from './failures';
import { matchesHash } from './hashing';
import { closeSessions, endSessions } from './sessions';

declare module '../platform/feature' {
  interface Feature {
    /** For accounts whose password the organisation's own directory keeps. */
    workSignIn?: {
      /** A `ApiError` that it throws reaches the person, and is not counted as a failure. */
      checkPassword(ctx: Context, user: UserRow, password: string): Promise<boolean>;
      passwordHelp(scope: Scope): Promise<string | null>;
    };
  }
}

export const workSignInOf = ({ features }: Scope) => features.find((feature) => feature.workSignIn)?.workSignIn;

const findPassword = precompile((db, { userId }: { userId: string }) =>
  db.selectFrom('passwords').selectAll().where('userId', '=', userId),
);
export const passwordOf = async ({ db }: Scope, userId: string) => (await findPassword(db, { userId }))[0];

const turns = new Map<string, Promise<unknown>>();

/** The directory locks accounts by its own count, so a burst of guesses must not reach it before ours are counted. */
function inTurn<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
  const turn = (turns.get(userId) ?? Promise.resolve()).then(work, work);
  turns.set(userId, turn);
  return turn.finally(() => turns.get(userId) === turn && turns.delete(userId));
}

/** Checks a password wherever it is kept, then runs `settle` in a transaction with the verdict. */
export function tryPassword<Result>(
  ctx: Context,
  { user, password, counters }: { user: UserRow | undefined; password: string; counters: Counters },
  settle: (tx: Tx, isRight: boolean) => Promise<Result>,
): Promise<Result> {
  const inDirectory = user?.signInMethod === 'ldap';
  async function attempt() {
    await requireNoWait(ctx, counters);
    // An unknown address costs the same look-up and the same hash.
    const stored = await passwordOf(ctx, user?.signInMethod === 'password' ? user.id : '');
    const matches = await matchesHash(stored?.hash, password);
    const isRight = inDirectory ? !!(await workSignInOf(ctx)?.checkPassword(ctx, user, password)) : matches;
    return ctx.write(async (tx) => {
      if (!isRight || !stored) return settle(tx, isRight);
      // Hashing happens outside the transaction, so the password may have been replaced meanwhile.
      await tx.lock(`person:${stored.userId}`);
      return settle(tx, (await passwordOf(tx, stored.userId))?.hash === stored.hash);
    });
  }
  return inDirectory ? inTurn(user.id, attempt) : attempt();
}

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
      ids.map((subjectId) => ({ action: 'credentials.methodChanged', actorId: null, subjectId, details: { method } })),
    );
  }
}
