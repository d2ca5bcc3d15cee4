import { DAY, SECOND, type SignInAnswer, type SignedIn } from '@muster/contract';
import type { FastifyReply } from 'fastify';
import { FILES_COOKIE, type ApiError, type Scope } from '../../platform';
import { throwIfError } from '../failures';
import type { Grant } from './sessions';
import { sealKeyOf, signAccessToken, signToken } from './tokens';

export const REFRESH_COOKIE = 'muster_refresh';
/** Cookies outlast their sign-in, so that the server can still say that it expired. */
const LINGER_MS = 30 * DAY;

export type SignInOutcome = Grant | Exclude<SignInAnswer, SignedIn>;

const options = (scope: Scope, path: string) =>
  ({ path, httpOnly: true, sameSite: 'strict', secure: scope.config.publicUrl.startsWith('https:') }) as const;

/** A browser gets its refresh token as a cookie that scripts cannot read; other clients get it in the answer. */
export async function deliverTokens(
  scope: Scope,
  reply: FastifyReply,
  grant: Grant,
  isWeb: boolean,
): Promise<SignedIn> {
  const { session, refreshToken, ...rest } = grant;
  const siteSignIn = session.siteDeviceId
    ? { id: session.id, sealKey: sealKeyOf(scope, session.id), withPin: session.method === 'pin' }
    : undefined;
  const signedIn = { ...rest, siteSignIn, accessToken: await signAccessToken(scope, session) };
  if (!isWeb) return { ...signedIn, refreshToken };
  const lifetimeMs = session.expiresAt - scope.now();
  const maxAge = session.isShared ? undefined : Math.round((lifetimeMs + LINGER_MS) / SECOND);
  const filesToken = await signToken(scope, 'files', session.id, lifetimeMs);
  reply.setCookie(REFRESH_COOKIE, refreshToken, { ...options(scope, '/auth'), maxAge });
  // A site device must be able to erase the files cookie offline. The refresh cookie is useless without the device's key.
  reply.setCookie(FILES_COOKIE, filesToken, { ...options(scope, '/files'), maxAge, httpOnly: !siteSignIn });
  return signedIn;
}

export interface SignInCall {
  reply: FastifyReply;
  body: { client?: string };
}

export async function presentSignIn(
  scope: Scope,
  { reply, body }: SignInCall,
  result: SignInOutcome | ApiError,
): Promise<SignInAnswer> {
  const outcome = throwIfError(result);
  return 'step' in outcome ? outcome : deliverTokens(scope, reply, outcome, body.client === 'web');
}

export function clearCookies(scope: Scope, reply: FastifyReply): void {
  reply.clearCookie(REFRESH_COOKIE, options(scope, '/auth')).clearCookie(FILES_COOKIE, options(scope, '/files'));
}
