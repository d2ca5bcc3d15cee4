import { rolesOf, type UserRow } from '../directory';
import { forbidden, notSignedIn, precompile, type Actor, type Authenticator, type Scope } from '../platform';
import { readToken } from './tokens';

export function requireActive(scope: Scope, user: Pick<UserRow, 'status' | 'expiresAt'>): void {
  if (user.status === 'disabled' || (user.expiresAt ?? Infinity) <= scope.now()) {
    throw forbidden('This account is disabled. Ask your administrator.', 'disabled');
  }
}

const findSession = precompile((db, { sessionId }: { sessionId: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'name', 'department', 'roles', 'status', 'users.expiresAt', 'endedAt'])
    .select('sessions.expiresAt as sessionExpiresAt')
    .where('sessions.id', '=', sessionId),
);

async function bySession(scope: Scope, sessionId: string): Promise<Actor> {
  const [row] = await findSession(scope.db, { sessionId });
  if (!row) throw notSignedIn();
  requireActive(scope, row);
  if (row.endedAt !== null) throw notSignedIn();
  if (row.sessionExpiresAt <= scope.now()) throw notSignedIn('Your sign-in has expired.', 'sessionExpired');
  return { id: row.userId, sessionId, name: row.name, department: row.department, roles: rolesOf(row) };
}

export const authenticator: Authenticator = {
  bySession,
  async byToken(scope, token, purpose) {
    const claim = readToken(scope, purpose, token);
    if (!claim) throw notSignedIn();
    const actor = await bySession(scope, claim.subject);
    if (claim.expired) throw notSignedIn('The access token has expired.', 'tokenExpired');
    return actor;
  },
};
