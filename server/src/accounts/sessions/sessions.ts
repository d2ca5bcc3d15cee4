import { SECOND, type SignedIn, type SignInPolicy } from '@muster/contract';
import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from 'kysely';
import { recordAudit } from '../../audit';
import { accessPerson, type UserRow } from '../../directory';
import {
  flag,
  hashToken,
  isSameSecret,
  newId,
  notSignedIn,
  randomToken,
  sessionRoom,
  SYSTEM,
  type ApiError,
  type Scope,
  type Tables,
  type Tx,
} from '../../platform';
import { requireActive, requireLive, sessionExpired, userRef } from '../access';
import { presentMe } from '../me';
import type { Proof } from '../methods';
import { doubtSiteSignIns } from '../methods/pin';
import { secondFactorsOf } from '../methods/secondFactors';
import { notifyAccount } from '../notices';
import { endOfSession, readPolicy } from '../policy';
import type { SessionRow } from '../tables';
import { UNNAMED_DEVICE, type Device } from './devices';
import { withTab } from './tabs';
import { signAccessToken } from './tokens';

const ROTATION_GRACE_MS = 30 * SECOND;

/** What a sign-in or a refresh gives. Its access token is signed after the commit. */
export type Grant = Omit<SignedIn, 'accessToken'> & {
  refreshToken: string;
  session: Pick<SessionRow, 'id' | 'isShared' | 'expiresAt' | 'confirmedAt' | 'method' | 'siteDeviceId'>;
};

const grant = (user: UserRow, session: Grant['session'], refreshToken: string): Grant => ({
  session,
  refreshToken,
  user: presentMe(user, { signedInWith: session.method }),
});

/** Signed, so that a replayed old token can be told from a made-up one without keeping every old token. */
const refreshTokenFor = ({ secrets }: Scope, sessionId: string, secret: string) =>
  `${sessionId}.${secret}.${secrets.sign('refreshToken', `${sessionId}.${secret}`)}`;

export async function createSession(tx: Tx, user: UserRow, device: Device, proof: Proof, policy?: SignInPolicy) {
  const id = newId();
  const refreshToken = refreshTokenFor(tx, id, randomToken());
  const kind = { isShared: flag(device.isShared), siteDeviceId: device.siteDeviceId ?? null };
  const times = { createdAt: tx.now(), rotatedAt: tx.now(), closedAt: null, ...kind };
  const session = {
    id,
    userId: user.id,
    refreshHash: hashToken(refreshToken),
    previousHash: null,
    attemptHash: null,
    deviceHash: device.hasKey ? device.hash : '',
    deviceName: device.name,
    address: device.address,
    method: proof.method,
    providerSession: proof.providerSession ?? null,
    timeZone: device.timeZone ?? null,
    tabs: JSON.stringify(device.isShared && device.tab ? [[device.tab, true]] : []),
    confirmedAt: proof.isFresh || proof.hasSecondFactor ? tx.now() : 0,
    ...times,
    expiresAt: endOfSession(policy ?? (await readPolicy(tx)), times),
    endedAt: null,
    isDoubted: flag(false),
  };
  await tx.db.insertInto('sessions').values(session).execute();
  return grant(user, session, refreshToken);
}

/** Signs someone in without proof, for tools that hold the store and its key. */
export async function startSession(tx: Tx, user: UserRow) {
  const { session, refreshToken } = await createSession(tx, user, UNNAMED_DEVICE, {
    method: user.signInMethod,
    isFresh: true,
  });
  return { refreshToken, accessToken: await signAccessToken(tx, session) };
}

async function sessionOf(tx: Tx, refreshToken: string) {
  const [id = '', secret = ''] = refreshToken.split('.');
  if (!isSameSecret(refreshToken, refreshTokenFor(tx, id, secret))) return undefined;
  await tx.lock(`session:${id}`);
  return tx.db.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst();
}

/** An error that ends the sign-in is returned rather than thrown, so that the ending commits. */
export async function refreshSession(
  tx: Tx,
  token: string,
  device: Device,
  attempt?: string,
): Promise<Grant | ApiError> {
  const session = await sessionOf(tx, token);
  // A browser that drops its key, as it does on signing out offline, leaves a cookie that opens nothing.
  if (!session || (session.deviceHash && session.deviceHash !== device.hash)) throw notSignedIn();
  const { id, userId } = session;
  const user = await accessPerson(tx, userId);
  requireActive(tx, user);
  requireLive(tx, session);

  const [given, attemptHash] = [hashToken(token), attempt ? hashToken(attempt) : null];
  const isRepeat =
    given === session.previousHash &&
    (tx.now() - session.rotatedAt <= ROTATION_GRACE_MS ||
      (attemptHash !== null && attemptHash === session.attemptHash));
  if (given !== session.refreshHash && !isRepeat) {
    await endSessions(tx, { id });
    const details = { device: session.deviceName, address: device.address };
    await recordAudit(tx, { action: 'signIn.tokenReplayed', actor: SYSTEM, subjectId: userId, details });
    const body = `Its sign-in may have been copied to ${device.address}. Check your devices.`;
    await notifyAccount(tx, user, { title: `${session.deviceName} was signed out to protect you`, body });
    return notSignedIn();
  }

  const policy = await readPolicy(tx);
  if (session.method !== 'pin' && (await secondFactorsOf(tx, user, policy)).missing) {
    await closeSessions(tx, (row) => row('id', '=', id), 'sessionExpired');
    return sessionExpired();
  }

  // Derived from the old token, so that two tabs refreshing at once get the same new one.
  const next = refreshTokenFor(tx, id, tx.secrets.sign('rotation', token));
  const changes = {
    ...(!isRepeat && { refreshHash: hashToken(next), previousHash: given, attemptHash, rotatedAt: tx.now() }),
    ...(session.isShared && device.tab && withTab(session, [device.tab, true], tx.now())),
    address: device.address,
    timeZone: device.timeZone ?? session.timeZone,
  };
  const expiresAt = endOfSession(policy, { ...session, ...changes });
  await tx.db
    .updateTable('sessions')
    .set({ ...changes, expiresAt })
    .where('id', '=', id)
    .execute();
  return grant(user, { ...session, expiresAt }, next);
}

type SessionFilter = (row: ExpressionBuilder<Tables, 'sessions'>) => ExpressionWrapper<Tables, 'sessions', SqlBool>;

/** Ends sign-ins and closes their sockets, and says how many. The code tells the device what to keep. */
export async function closeSessions(
  tx: Tx,
  which: SessionFilter,
  code: 'signedOut' | 'sessionExpired' | 'disabled' = 'signedOut',
): Promise<number> {
  const ended = await tx.db
    .updateTable('sessions')
    .set({ endedAt: tx.now(), ...(code === 'sessionExpired' && { expiresAt: tx.now() }) })
    .where(which)
    .where('endedAt', 'is', null)
    .returning('id')
    .execute();
  if (ended.length > 0) tx.signal({ type: 'close', rooms: ended.map(({ id }) => sessionRoom(id)), code });
  return ended.length;
}

export async function endSessions(tx: Tx, which: { id: string } | { userId: string; id?: string }, except = '') {
  // A sign-in that a switch of person has already ended can still hand in sealed work, so it must be stopped too.
  if ('userId' in which && !which.id)
    await doubtSiteSignIns(tx).where('userId', '=', which.userId).where('id', '!=', except).execute();
  return closeSessions(tx, (row) => row.and([row.and(which), row('id', '!=', except)]));
}

export async function signOut(tx: Tx, refreshToken: string): Promise<void> {
  const session = await sessionOf(tx, refreshToken);
  if (!session || !(await endSessions(tx, { id: session.id }))) return;
  const { userId, deviceName: device } = session;
  await recordAudit(tx, { action: 'signIn.signedOut', actor: userRef(userId), subjectId: userId, details: { device } });
}

/** Says whether that was the sign-in's last open tab. */
export async function closeTab(tx: Tx, refreshToken: string, tab: string): Promise<boolean> {
  const session = await sessionOf(tx, refreshToken);
  if (!session?.isShared || session.endedAt !== null) return false;
  const changes = withTab(session, [tab, false], tx.now());
  const expiresAt = Math.min(session.expiresAt, endOfSession(await readPolicy(tx), { ...session, ...changes }));
  await tx.db
    .updateTable('sessions')
    .set({ ...changes, expiresAt })
    .where('id', '=', session.id)
    .execute();
  return changes.closedAt !== null;
}
