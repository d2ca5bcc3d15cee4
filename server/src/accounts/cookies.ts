import type { SignedIn } from '@muster/contract';
import type { FastifyReply } from 'fastify';
import { FILES_COOKIE, type Scope } from '../platform';
import { SESSION_LIFETIME_MS, type Grant } from './sessions';
import { signToken } from './tokens';

export const REFRESH_COOKIE = 'muster_refresh';

const options = (scope: Scope, path: string) =>
  ({
    path,
    httpOnly: true,
    sameSite: 'strict',
    secure: scope.config.publicUrl.startsWith('https:'),
    maxAge: SESSION_LIFETIME_MS / 1000,
  }) as const;

/** A browser gets its refresh token as a cookie that scripts cannot read; other clients get it in the answer. */
export function handOver(
  scope: Scope,
  reply: FastifyReply,
  { sessionId, ...signedIn }: Grant,
  isWeb: boolean,
): SignedIn {
  if (!isWeb) return signedIn;
  reply.setCookie(REFRESH_COOKIE, signedIn.refreshToken, options(scope, '/auth'));
  reply.setCookie(FILES_COOKIE, signToken(scope, 'files', sessionId, SESSION_LIFETIME_MS), options(scope, '/files'));
  return { accessToken: signedIn.accessToken, user: signedIn.user };
}

export function clearCookies(scope: Scope, reply: FastifyReply): void {
  reply.clearCookie(REFRESH_COOKIE, options(scope, '/auth')).clearCookie(FILES_COOKIE, options(scope, '/files'));
}
