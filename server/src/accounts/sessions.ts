import { DAY, MINUTE, personStream, SECOND, type SignedIn } from '@muster/contract';
import { accessPerson, peopleDisabled, presentUser, type UserRow } from '../directory';
import { batchesOf, hashToken, newId, notSignedIn, randomToken, sessionRoom } from '../platform';
import type { Job, Scope, Tx } from '../platform';
import { authenticator } from './access';
import { signToken } from './tokens';

const ACCESS_LIFETIME_MS = 15 * MINUTE;
export const SESSION_LIFETIME_MS = 30 * DAY;
const ROTATION_GRACE_MS = 30 * SECOND;

export type Grant = Required<SignedIn> & { sessionId: string };

const grant = (scope: Scope, user: UserRow, sessionId: string, refreshToken: string): Grant => ({
  sessionId,
  accessToken: signToken(scope, 'access', sessionId, ACCESS_LIFETIME_MS),
  refreshToken,
  user: presentUser(user),
});

export async function startSession(tx: Tx, user: UserRow): Promise<Grant> {
  const id = newId();
  const refreshToken = `${id}.${randomToken()}`;
  await tx.db
    .insertInto('sessions')
    .values({
      id,
      userId: user.id,
      refreshHash: hashToken(refreshToken),
      rotatedAt: tx.now(),
      createdAt: tx.now(),
      expiresAt: tx.now() + SESSION_LIFETIME_MS,
    })
    .execute();
  return grant(tx, user, id, refreshToken);
}

async function sessionOf(tx: Tx, refreshToken: string) {
  const id = /^[0-9a-f-]{36}/.exec(refreshToken)?.[0] ?? '';
  await tx.lock(`session:${id}`);
  const session = await tx.db.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst();
  const given = hashToken(refreshToken);
  const inGrace = session?.previousHash === given && tx.now() - session.rotatedAt <= ROTATION_GRACE_MS;
  return session && (session.refreshHash === given || inGrace) ? { ...session, inGrace } : undefined;
}

export async function refreshSession(tx: Tx, refreshToken: string): Promise<Grant> {
  const session = await sessionOf(tx, refreshToken);
  if (!session) throw notSignedIn();
  await authenticator.bySession(tx, session.id);
  // Derived from the old token, so that two tabs refreshing at once get the same new one.
  const next = `${session.id}.${tx.secrets.sign('refresh', refreshToken)}`;
  if (!session.inGrace) {
    await tx.db
      .updateTable('sessions')
      .set({ refreshHash: hashToken(next), previousHash: session.refreshHash, rotatedAt: tx.now() })
      .where('id', '=', session.id)
      .execute();
  }
  return grant(tx, await accessPerson(tx, session.userId), session.id, next);
}

export async function endSessions(tx: Tx, which: { id: string } | { userId: string }): Promise<void> {
  const ended = await tx.db
    .updateTable('sessions')
    .set({ endedAt: tx.now() })
    .where((session) => session.and(which))
    .where('endedAt', 'is', null)
    .returning('id')
    .execute();
  tx.signal({ type: 'close', rooms: ended.map(({ id }) => sessionRoom(id)), code: 'signedOut' });
}

export async function signOut(tx: Tx, refreshToken: string): Promise<void> {
  const session = await sessionOf(tx, refreshToken);
  if (session) await endSessions(tx, { id: session.id });
}

/** Their sign-ins end too, so that enabling the account again does not revive a lost device. */
export const closeSocketsOfDisabled = peopleDisabled.listen(async (tx, { userIds }) => {
  for (const batch of batchesOf(userIds)) {
    await tx.db.updateTable('sessions').set({ endedAt: tx.now() }).where('userId', 'in', batch).execute();
  }
  tx.signal({ type: 'close', rooms: userIds.map(personStream), code: 'disabled' });
});

export const pruneSessionsJob: Job<null> = {
  kind: 'pruneSessions',
  everyMs: DAY,
  async run(tx) {
    await tx.db
      .deleteFrom('sessions')
      .where('expiresAt', '<', tx.now() - SESSION_LIFETIME_MS)
      .execute();
  },
};
