import { isSameSecret, type Scope } from '../platform';

/** A short-lived token that names a subject. The purpose is signed too, so one kind never passes as another. */
export function signToken(scope: Scope, purpose: string, subject: string, lifetimeMs: number): string {
  const claim = `${subject}.${scope.now() + lifetimeMs}`;
  return `${claim}.${scope.secrets.sign(purpose, claim)}`;
}

export function readToken(scope: Scope, purpose: string, token: string): { subject: string; expired: boolean } | null {
  const [subject = '', expiresAt, signature = ''] = token.split('.');
  if (!isSameSecret(signature, scope.secrets.sign(purpose, `${subject}.${expiresAt}`))) return null;
  return { subject, expired: Number(expiresAt) <= scope.now() };
}
