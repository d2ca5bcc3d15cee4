import { subtle, type webcrypto } from 'node:crypto';
import { MINUTE, SECOND } from '@muster/contract';
import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { LruMap } from 'toad-cache';
import type { Scope } from '../../platform';
import type { SessionRow } from '../tables';

const ACCESS_LIFETIME_MS = 15 * MINUTE;
const TOKENS_KEPT = 50_000;

type Purpose = 'access' | 'files' | 'setup' | 'passkey';

const keys = new WeakMap<Scope['secrets'], Promise<webcrypto.CryptoKey>>();

function keyOf({ secrets }: Scope) {
  if (!keys.has(secrets)) {
    const bytes = Buffer.from(secrets.sign('jwtKey', ''), 'base64url');
    keys.set(secrets, subtle.importKey('raw', bytes, { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']));
  }
  return keys.get(secrets)!;
}

/** A short-lived JWT. Its purpose is its audience, so one kind never passes as another. */
export const signToken = async (scope: Scope, purpose: Purpose, subject: string, lifetimeMs: number) =>
  new SignJWT({ aud: purpose, sub: subject, exp: Math.floor((scope.now() + lifetimeMs) / SECOND) })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(await keyOf(scope));

/** Names the last proof of identity too, so that a token stolen earlier gains nothing from the next proof. */
export const signAccessToken = (scope: Scope, { id, confirmedAt }: Pick<SessionRow, 'id' | 'confirmedAt'>) =>
  signToken(scope, 'access', `${id}:${confirmedAt}`, ACCESS_LIFETIME_MS);

/** The key with which a site device seals what this sign-in leaves unsent. It can read nothing. */
export const sealKeyOf = ({ secrets }: Scope, sessionId: string) =>
  Buffer.from(secrets.sign('leftWork', sessionId), 'base64url').toString('hex');

async function verify(scope: Scope, purpose: Purpose, token: string): Promise<JWTPayload | undefined> {
  const checks = { algorithms: ['HS256'], audience: purpose, currentDate: new Date(scope.now()) };
  try {
    return (await jwtVerify(token, await keyOf(scope), checks)).payload;
  } catch (error) {
    // jose checks the signature and the audience before the time.
    return error instanceof errors.JWTExpired ? error.payload : undefined;
  }
}

/** A device sends the same token with each request. docs/architecture.md gives what checking it each time costs. */
const verified = new LruMap<{ secrets: Scope['secrets']; claims: JWTPayload }>(TOKENS_KEPT);

export async function readToken(scope: Scope, purpose: Purpose, token: string) {
  const known = verified.get(token);
  const claims = known?.secrets === scope.secrets ? known.claims : await verify(scope, purpose, token);
  if (claims?.aud !== purpose) return null;
  // A copy, since a slice of a header would keep the whole header in memory.
  if (!known) verified.set(structuredClone(token), { secrets: scope.secrets, claims });
  return { subject: claims.sub!, expired: claims.exp! * SECOND <= scope.now() };
}
