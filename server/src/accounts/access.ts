import { MINUTE } from '@muster/contract';
import { accessPerson, isProtected, rolesOf, type UserRow } from '../directory';
import { forbidden, notSignedIn, precompile, type Authenticator, type Scope, type UserActor } from '../platform';
import { methodOf, type Proof } from './methods';
import { passkeysOf } from './methods/passkey';
import { passkeyDomain } from './methods/passkey/relyingParty';
import { readToken } from './sessions/tokens';
import type { SessionRow } from './tables';

declare module '../platform/context' {
  interface UserActor {
    /** The browser must then store nothing that it is sent. */
    isOnSharedComputer?: boolean;
    /** How this sign-in was made. */
    signedInWith?: Proof['method'];
  }
}

const RECENT_MS = 15 * MINUTE;

type AccountStatus = Pick<UserRow, 'status' | 'expiresAt'>;

export const isActive = (scope: Scope, user: AccountStatus) =>
  user.status === 'active' && (user.expiresAt ?? Infinity) > scope.now();

/** An imported external user, for whom nobody has vouched yet. */
export const awaitsSponsor = (user: UserRow) => !!user.isExternal && !user.sponsorId && user.lastSignInAt === null;

export const isRevoked = (user: UserRow) => user.status === 'disabled' && user.disabledBy !== 'expiry';

export async function sponsorWhoCanExtend(scope: Scope, user: UserRow): Promise<UserRow | null> {
  const sponsor = user.sponsorId && !isRevoked(user) ? await accessPerson(scope, user.sponsorId) : null;
  return sponsor && isActive(scope, sponsor) ? sponsor : null;
}

export const accountDisabled = () => forbidden('This account is disabled. Ask your administrator.', 'disabled');

export function requireActive(scope: Scope, user: AccountStatus): void {
  if (!isActive(scope, user)) throw accountDisabled();
}

export const sessionExpired = () => notSignedIn('Your sign-in has expired.', 'sessionExpired');

/** An expired sign-in has its own error code, because the device then keeps the person's unsent work. */
export function requireLive(scope: Scope, { expiresAt, endedAt }: Pick<SessionRow, 'expiresAt' | 'endedAt'>): void {
  if (endedAt !== null && endedAt < expiresAt) throw notSignedIn();
  if (endedAt !== null || expiresAt <= scope.now()) throw sessionExpired();
}

const findSession = precompile((db, { sessionId }: { sessionId: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'name', 'department', 'roles', 'status', 'users.expiresAt'])
    .select(['endedAt', 'confirmedAt', 'isShared', 'siteDeviceId', 'method', 'sessions.expiresAt as sessionExpiresAt'])
    .where('sessions.id', '=', sessionId),
);

const tokenExpired = () => notSignedIn('The access token has expired.', 'tokenExpired');

async function loadActor(scope: Scope, subject: string): Promise<UserActor> {
  const [sessionId = '', confirmedAt] = subject.split(':');
  const [row] = await findSession(scope.db, { sessionId });
  if (!row) throw notSignedIn();
  requireActive(scope, row);
  requireLive(scope, { endedAt: row.endedAt, expiresAt: row.sessionExpiresAt });
  if (confirmedAt && Number(confirmedAt) !== row.confirmedAt) throw tokenExpired();
  const { userId: id, name, department } = row;
  const isOnSharedComputer = row.isShared === 1 || row.siteDeviceId !== null;
  return {
    kind: 'user',
    id,
    sessionId,
    name,
    department,
    roles: row.method === 'pin' ? [] : rolesOf(row),
    isOnSharedComputer,
    signedInWith: row.method,
  };
}

export const authenticator: Authenticator = {
  bySession: loadActor,
  async byToken(scope, token, purpose) {
    const claim = await readToken(scope, purpose, token);
    // A device whose token cannot be read, as after an upgrade, asks for another rather than erase itself.
    if (!claim) throw token.includes('.') ? tokenExpired() : notSignedIn();
    const actor = await loadActor(scope, claim.subject);
    if (claim.expired) throw tokenExpired();
    return actor;
  },
};

export const isPinSignIn = (actor: Pick<UserActor, 'signedInWith'>) => actor.signedInWith === 'pin';

/** A PIN is for everyday work. Guards a lead's powers, which come from no role, and every way of signing in. */
export function requireFullSignIn(actor: UserActor): void {
  if (isPinSignIn(actor)) throw forbidden('A PIN does not allow this. Sign in with your password.', 'pinSignIn');
}

/** Guards what someone at an unattended screen must not do. The client asks for proof and tries again. */
export async function requireRecentAuth(scope: Scope, actor: UserActor): Promise<void> {
  requireFullSignIn(actor);
  const { confirmedAt, signInMethod } = await scope.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['confirmedAt', 'signInMethod'])
    .where('sessions.id', '=', actor.sessionId)
    .executeTakeFirstOrThrow();
  if (scope.now() - confirmedAt <= RECENT_MS) return;
  const hasPasskey = (await passkeysOf(scope, actor.id)).some(({ domain }) => domain === passkeyDomain(scope));
  if (hasPasskey || methodOf(scope, { signInMethod }).checkPassword) {
    throw forbidden('Confirm that it is you to make this change.', 'confirmPassword');
  }
  const advice =
    confirmedAt === 0
      ? 'Your provider does not say when it last checked you, so this change needs a sign-in with a second factor. Ask your administrator.'
      : 'For this change, sign out and sign in again first.';
  throw forbidden(advice, 'signInAgain');
}

export const isAdmin = (actor: Pick<UserActor, 'roles'>) => actor.roles.includes('directoryAdmin');

/** Loads someone whom an admin or the helpdesk wants to unlock or give credentials. */
export async function accessToAssist(scope: Scope, actor: UserActor, id: string): Promise<UserRow> {
  const user = await accessPerson(scope, id);
  // The helpdesk must not be able to take over an account that can do more than its own.
  if (!isAdmin(actor) && (await isProtected(scope, user))) {
    throw forbidden('Only a directory admin can do this for a lead, or someone with a role.');
  }
  return user;
}

/** Someone as the actor of an audit entry, while they have no sign-in yet. */
export const userRef = (id: string) => ({ kind: 'user', id }) as const;
