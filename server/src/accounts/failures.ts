import { isIPv6 } from 'node:net';
import { DAY, HOUR, MINUTE, SECOND, signInKeyOf } from '@muster/contract';
import { ApiError, tooMany, type Scope, type Tables, type Tx } from '../platform';
import { hasSignedInOn, type Device } from './sessions/devices';

const FIRST_SLOWED_FAILURE = 5;
const FIRST_WAIT_MS = 30 * SECOND;
const LONGEST_WAIT_MS = HOUR;
/** NIST SP 800-63B's cap on failures in a row. It takes days to reach, and then only an unlock or a reset helps. */
const MOST_FAILURES = 100;
const LOCK_MS = 365 * DAY;
const REMEMBER_MS = 30 * DAY;
const FAILURES_PER_NETWORK = 200;
const NETWORK_WINDOW_MS = 5 * MINUTE;

/** Where an attempt's failure is counted. */
export interface Counters {
  own: string;
  userId: string | null;
  network: string | null;
}

/** One subscriber holds a whole IPv6 /64. */
export function networkOf(address: string): string {
  if (!isIPv6(address)) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(Math.max(0, 8 - head.length - tail.length)).fill('0'), ...tail];
  return groups.slice(0, 4).join(':');
}

/** A device that the person already uses has a count of its own, which no stranger can raise. */
export async function passwordCounters(scope: Scope, name: string, userId: string | null, device: Device) {
  // An unknown address costs the same look-up.
  return device.hasKey && (await hasSignedInOn(scope, userId ?? '', device))
    ? { own: `device:${userId}:${device.hash}`, userId, network: null }
    : { own: `account:${signInKeyOf(name)}`, userId, network: `network:${networkOf(device.address)}` };
}

/** Wrong codes are counted apart from wrong passwords, since a right password clears those. */
export const codeCounters = (userId: string): Counters => ({ own: `code:${userId}`, userId, network: null });
export const confirmationCounters = (userId: string): Counters => ({ own: `confirm:${userId}`, userId, network: null });

export const countOf = (scope: Scope, key: string) =>
  scope.db
    .selectFrom('signInFailures')
    .selectAll()
    .where('key', '=', key)
    .where('forgetAt', '>', scope.now())
    .executeTakeFirst();

export async function saveCount({ db }: Tx, row: Tables['signInFailures']) {
  await db
    .insertInto('signInFailures')
    .values(row)
    .onConflict((stored) => stored.column('key').doUpdateSet(row))
    .execute();
}

/** A network's failures are kept apart by account, so that the right password can take its own back. */
const networkKey = ({ network, own }: Counters) => `${network} ${own}`;
const unlockedKey = (userId: string | null) => `unlocked:${userId}`;

/** Until when the network must wait. Someone who has mistyped only once, or was just unlocked, may still try. */
async function networkWaitUntil(scope: Scope, counters: Counters): Promise<number> {
  if (!counters.network) return 0;
  const { failures, until } = await scope.db
    .selectFrom('signInFailures')
    .select(({ fn }) => [fn.sum('count').as('failures'), fn.min('forgetAt').as('until')])
    .where('key', '>', `${counters.network} `)
    .where('key', '<', `${counters.network}!`)
    .where('forgetAt', '>', scope.now())
    .executeTakeFirstOrThrow();
  if (Number(failures) < FAILURES_PER_NETWORK) return 0;
  const hasSlippedOnce = (await countOf(scope, networkKey(counters)))?.count === 1;
  return hasSlippedOnce || (await countOf(scope, unlockedKey(counters.userId))) ? 0 : Number(until);
}

function describeWait(ms: number) {
  const seconds = Math.ceil(ms / SECOND);
  if (ms > DAY) return { seconds, text: 'Ask your helpdesk to unlock the account.' };
  const [amount, unit] = seconds < 60 ? [seconds, 'second'] : [Math.ceil(seconds / 60), 'minute'];
  return { seconds, text: `Try again in ${amount} ${unit}${amount === 1 ? '' : 's'}.` };
}

function waitAfter(failures: number): number {
  if (failures >= MOST_FAILURES) return LOCK_MS;
  if (failures < FIRST_SLOWED_FAILURE) return 0;
  return Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - FIRST_SLOWED_FAILURE));
}

export async function requireNoWait(scope: Scope, counters: Counters) {
  const own = await countOf(scope, counters.own);
  const ownUntil = own?.waitUntil ?? 0;
  const until = Math.max(ownUntil, await networkWaitUntil(scope, counters));
  if (until <= scope.now()) return own;
  const wait = describeWait(until - scope.now());
  throw tooMany(`Too many failed attempts${until > ownUntil ? ' from your network' : ''}. ${wait.text}`, wait.seconds);
}

/** Adds one to a count that lasts `windowMs` from its first. */
export async function countWithin(tx: Tx, key: string, windowMs: number, userId: string | null = null) {
  const earlier = await countOf(tx, key);
  const row = {
    key,
    userId,
    count: (earlier?.count ?? 0) + 1,
    waitUntil: 0,
    forgetAt: earlier?.forgetAt ?? tx.now() + windowMs,
  };
  await saveCount(tx, row);
  return row;
}

/**
 * Settles an attempt under a lock, so that guesses sent at once get no more answers than guesses sent in turn.
 * A failure's error is returned, not thrown, since the transaction that counts it must commit.
 */
export async function settleAttempt(tx: Tx, counters: Counters, failure: ApiError | null): Promise<ApiError | null> {
  await tx.lock(`failures:${counters.own}`);
  if (failure && counters.network) await tx.lock(`failures:${counters.network}`);
  const own = await requireNoWait(tx, counters);
  if (!failure) {
    if (own)
      await tx.db
        .deleteFrom('signInFailures')
        .where('key', 'in', [own.key, networkKey(counters)])
        .execute();
    return null;
  }

  const count = (own?.count ?? 0) + 1;
  const waitMs = waitAfter(count);
  const waitUntil = waitMs && tx.now() + waitMs;
  const forgetAt = tx.now() + Math.max(waitMs, REMEMBER_MS);
  await saveCount(tx, { key: counters.own, userId: counters.userId, count, waitUntil, forgetAt });
  if (counters.network) await countWithin(tx, networkKey(counters), NETWORK_WINDOW_MS, counters.userId);
  if (waitMs === 0) return failure;
  const wait = describeWait(waitMs);
  return new ApiError(failure.status, failure.code, `${failure.message} ${wait.text}`, {
    retryAfterSeconds: wait.seconds,
  });
}

export function throwIfError<Result>(outcome: Result | ApiError): Result {
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

/** A new password starts afresh, but only `includingCodes` gives more guesses at the second factor. */
export async function forgetFailures({ db }: Tx, userId: string, { includingCodes = false } = {}): Promise<void> {
  await db
    .deleteFrom('signInFailures')
    .where('userId', '=', userId)
    .$if(!includingCodes, (all) => all.where('key', '!=', codeCounters(userId).own))
    .execute();
}

/** Also lets the person in for a while from a network that is being slowed. */
export async function unlockAccount(tx: Tx, userId: string): Promise<void> {
  await forgetFailures(tx, userId, { includingCodes: true });
  await countWithin(tx, unlockedKey(userId), HOUR, userId);
}
