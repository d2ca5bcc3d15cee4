import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { randomToken, tooMany } from '../../../platform';

/** argon2id, the library's default algorithm, at OWASP's recommended cost. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
/** No characters that are mistaken for each other on paper, and no x, which our font draws as × between digits. */
const READABLE = 'abcdefghjkmnpqrstuvwyz23456789';
/** Hashes share Node's thread pool with file reads, so one thread is left to those during a storm of sign-ins. */
const THREADS = Math.max(1, (Number(process.env.UV_THREADPOOL_SIZE) || 4) - 1);
const MAX_WAITING = 1000;

let running = 0;
const waiting: (() => void)[] = [];

async function onFreeThread<Result>(work: () => Promise<Result>): Promise<Result> {
  if (waiting.length >= MAX_WAITING) throw tooMany('Many people are signing in. Try again in a moment.', 5);
  if (running < THREADS) running++;
  else await new Promise<void>((resolve) => waiting.push(resolve));
  try {
    return await work();
  } finally {
    const next = waiting.shift();
    if (next) next();
    else running--;
  }
}

export const hashPassword = (password: string) => onFreeThread(() => hash(password.normalize('NFKC'), COST));

let decoy: Promise<string> | undefined;
export const decoyHash = () => (decoy ??= hash(randomToken(), COST));

/** Takes as long without a stored hash as with one, so the time taken does not reveal who has an account. */
export async function matchesHash(storedHash: string | undefined, password: string): Promise<boolean> {
  const fallback = await decoyHash();
  return onFreeThread(() => verify(storedHash ?? fallback, password.normalize('NFKC')));
}

/** Groups of four characters, each group worth almost 20 bits. */
export function readableSecret(groups: number): string {
  const group = () => Array.from({ length: 4 }, () => READABLE[randomInt(READABLE.length)]).join('');
  return Array.from({ length: groups }, group).join('-');
}

/** Forgives the spaces and capitals that pasting, or a phone's keyboard, adds to such a secret. */
export function tidySecret(typed: string): string {
  const tidied = typed.replace(/[\s\p{Cf}]/gu, '').toLowerCase();
  return /^\w{4}(-\w{4})+$/.test(tidied) ? tidied : typed;
}

export const temporaryPassword = () => readableSecret(4);
