import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { randomToken, type Tx } from '../platform';
import { endSessions } from './sessions';

/** argon2id, the library's default algorithm, at OWASP's recommended cost. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
/** No characters that are mistaken for each other on paper. */
const READABLE = 'abcdefghjkmnpqrstuvwxyz23456789';

export const hashPassword = (password: string) => hash(password.normalize('NFKC'), COST);

let decoy: Promise<string> | undefined;

/** Takes as long without a stored hash as with one, so the time taken does not reveal who has an account. */
export async function checkPassword(storedHash: string | null | undefined, password: string): Promise<boolean> {
  return verify(storedHash ?? (await (decoy ??= hashPassword(randomToken()))), password.normalize('NFKC'));
}

export function temporaryPassword(): string {
  const group = () => Array.from({ length: 4 }, () => READABLE[randomInt(READABLE.length)]).join('');
  return Array.from({ length: 4 }, group).join('-');
}

/** Replaces a password and ends every sign-in made with the old one. */
export async function setPassword(tx: Tx, userId: string, hash: string, temporaryUntil: number | null = null) {
  await tx.db
    .insertInto('passwords')
    .values({ userId, hash, temporaryUntil })
    .onConflict((stored) => stored.column('userId').doUpdateSet({ hash, temporaryUntil }))
    .execute();
  await endSessions(tx, { userId });
}
