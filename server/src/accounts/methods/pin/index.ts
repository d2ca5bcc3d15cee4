import { randomBytes } from 'node:crypto';
import { BADGE_PREFIX, EASY_PIN, employeeKeyOf, type SignInPolicy } from '@muster/contract';
import type { UserRow } from '../../../directory';
import { hashToken, invalid, type Scope, type Tx } from '../../../platform';
import type { SignInMethod } from '../index';
import { hashPassword, matchesHash } from '../password/hashing';

export const pinMethod: SignInMethod = { name: 'pin', label: 'a PIN', isEnabled: async () => true };

export const pinOf = ({ db }: Scope, userId: string) =>
  db.selectFrom('pins').selectAll().where('userId', '=', userId).executeTakeFirst();

export const mayHavePin = (policy: SignInPolicy, user: UserRow) =>
  user.signInMethod === 'password' || policy.linkedStaffPins;

/** Where wrong tries at a person's PIN are counted. */
export const pinFailureKey = (userId: string) => `pin:${userId}`;

/** A million PINs are soon tried, so the hash also depends on the server's key, which a copy of the database lacks. */
const keyed = ({ secrets }: Scope, userId: string, pin: string) => secrets.sign('pin', `${userId}:${pin}`);

export const matchesPin = (scope: Scope, stored: { userId: string; hash: string } | undefined, pin: string) =>
  matchesHash(stored?.hash, keyed(scope, stored?.userId ?? '', pin));

/** Refuses a PIN that colleagues can read on a rota or a slip. */
export async function hashNewPin(scope: Scope, user: UserRow, pin: string) {
  const known = [user.username, user.employeeId].map((name) => employeeKeyOf(name?.replace(/\D/g, '') ?? ''));
  if (known.some((digits) => digits.length >= 4 && pin.includes(digits))) throw invalid(EASY_PIN, 'pin');
  return { hash: await hashPassword(keyed(scope, user.id, pin)), digits: pin.length };
}
export type NewPin = Awaited<ReturnType<typeof hashNewPin>>;

/** A scanner may type with Caps Lock on. */
const hashBadge = (badge: string) => hashToken(badge.toUpperCase());

export const findByBadge = ({ db }: Scope, badge: string) =>
  db
    .selectFrom('badges')
    .innerJoin('users', 'users.id', 'badges.userId')
    .selectAll('users')
    .where('badges.hash', '=', hashBadge(badge))
    .executeTakeFirst();

export async function replaceBadge({ db }: Tx, userId: string): Promise<string> {
  const badge = BADGE_PREFIX + randomBytes(16).toString('hex').toUpperCase();
  const hash = hashBadge(badge);
  await db
    .insertInto('badges')
    .values({ userId, hash })
    .onConflict((stored) => stored.column('userId').doUpdateSet({ hash }))
    .execute();
  return badge;
}

/** Whoever had the old way in may still hold a sign-in's sealing key, so work sealed with it is returned rather than sent. */
export const doubtSiteSignIns = ({ db }: Tx) =>
  db.updateTable('sessions').set({ isDoubted: 1 }).where('siteDeviceId', 'is not', null);

/** For a reset, a revocation, disabling and linking. The caller ends the sign-ins. */
export async function erasePinsAndBadges(tx: Tx, userIds: string[]): Promise<void> {
  for (const table of ['pins', 'badges'] as const)
    await tx.db.deleteFrom(table).where('userId', 'in', userIds).execute();
  await tx.db.deleteFrom('signInFailures').where('key', 'in', userIds.map(pinFailureKey)).execute();
  await doubtSiteSignIns(tx).where('userId', 'in', userIds).execute();
}
