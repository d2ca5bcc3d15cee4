import { LruMap } from 'toad-cache';
import { isSameSecret, type Scope } from '../platform';

const TOKENS_KEPT = 50_000;

/** A short-lived token that names a subject. The purpose is signed too, so one kind never passes as another. */
export function signToken(scope: Scope, purpose: string, subject: string, lifetimeMs: number): string {
  const claim = `${subject}.${scope.now() + lifetimeMs}`;
  return `${claim}.${scope.secrets.sign(purpose, claim)}`;
}

type Claim = { purpose: string; subject: string; expiresAt: number };

/** A device sends the same token with each request, and a signature that was right stays right. */
const verifiedByKey = new WeakMap<Scope['secrets'], LruMap<Claim>>();

function verify({ secrets }: Scope, purpose: string, given: string): Claim | undefined {
  // Kept as it is, a piece of a header would keep the whole header in memory.
  const token = structuredClone(given);
  const [subject = '', expiresAt, signature = '', ...rest] = token.split('.');
  if (rest.length > 0 || !isSameSecret(signature, secrets.sign(purpose, `${subject}.${expiresAt}`))) return undefined;
  const claim = { purpose, subject, expiresAt: Number(expiresAt) };
  if (!verifiedByKey.has(secrets)) verifiedByKey.set(secrets, new LruMap(TOKENS_KEPT));
  verifiedByKey.get(secrets)!.set(token, claim);
  return claim;
}

export function readToken(scope: Scope, purpose: string, token: string): { subject: string; expired: boolean } | null {
  const claim = verifiedByKey.get(scope.secrets)?.get(token) ?? verify(scope, purpose, token);
  return claim?.purpose === purpose ? { subject: claim.subject, expired: claim.expiresAt <= scope.now() } : null;
}
