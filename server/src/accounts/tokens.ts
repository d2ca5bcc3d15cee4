import { LruMap } from 'toad-cache';
import { isSameSecret, type Scope } from '../platform';

const TOKENS_KEPT = 50_000;

/** A short-lived token that names a subject. The purpose is signed too, so one kind never passes as another. */
export function signToken(scope: Scope, purpose: string, subject: string, lifetimeMs: number): string {
  const claim = `${subject}.${scope.now() + lifetimeMs}`;
  return `${claim}.${scope.secrets.sign(purpose, claim)}`;
}

function verify({ secrets }: Scope, purpose: string, token: string) {
  const [subject = '', expiresAt, signature = '', ...rest] = token.split('.');
  if (rest.length > 0 || !isSameSecret(signature, secrets.sign(purpose, `${subject}.${expiresAt}`))) return undefined;
  return { purpose, subject, expiresAt: Number(expiresAt) };
}

/** A device sends the same token with each request, and a signature that was right stays right. */
const verifiedByKey = new WeakMap<Scope['secrets'], LruMap<ReturnType<typeof verify>>>();

export function readToken(scope: Scope, purpose: string, token: string): { subject: string; expired: boolean } | null {
  if (!verifiedByKey.has(scope.secrets)) verifiedByKey.set(scope.secrets, new LruMap(TOKENS_KEPT));
  const verified = verifiedByKey.get(scope.secrets)!;
  const kept = verified.get(token);
  const claim = kept ?? verify(scope, purpose, token);
  if (claim?.purpose !== purpose) return null;
  if (!kept) verified.set(token, claim);
  return { subject: claim.subject, expired: claim.expiresAt <= scope.now() };
}
