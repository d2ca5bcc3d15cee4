import { MINUTE, SECOND, type Enrolment } from '@muster/contract';
import { Secret, TOTP } from 'otpauth';
import { recordAudit } from '../audit';
import type { UserRow } from '../directory';
import { hashToken, invalid, precompile, randomToken, type Scope, type Tx } from '../platform';
import { readableSecret } from './hashing';
import { IF_UNEXPECTED, tell } from './notices';
import { organisationSetting } from './policy';
import type { TicketRow } from './tables';

const PERIOD_MS = 30 * SECOND;
const TICKET_LIFETIME_MS = 15 * MINUTE;
const RECOVERY_CODES = 10;
/** Over 117 bits, which is enough for a fast hash to protect. */
const RECOVERY_CODE_GROUPS = 6;

const plain = (code: string) => code.toLowerCase().replace(/[\s-]/g, '');

const findFactor = precompile((db, { userId }: { userId: string }) =>
  db.selectFrom('secondFactors').selectAll().where('userId', '=', userId),
);
export const secondFactorOf = async ({ db }: Scope, userId: string) => (await findFactor(db, { userId }))[0];

/** The period that a code belongs to, allowing for a clock that is one period out. */
function periodOf(scope: Scope, sealedSecret: string, code: string): number | null {
  if (!/^\d{6}$/.test(plain(code))) return null;
  const timestamp = scope.now();
  const totp = new TOTP({ secret: scope.secrets.unseal(sealedSecret) });
  const drift = totp.validate({ token: plain(code), timestamp, window: 1 });
  return drift === null ? null : Math.floor(timestamp / PERIOD_MS) + drift;
}

export async function issueTicket(tx: Tx, userId: string, step: TicketRow['step'], secret: string | null = null) {
  const ticket = randomToken();
  await tx.db
    .insertInto('signInTickets')
    .values({ tokenHash: hashToken(ticket), userId, step, secret, expiresAt: tx.now() + TICKET_LIFETIME_MS })
    .execute();
  return ticket;
}

export async function offerEnrolment(tx: Tx, user: UserRow): Promise<Enrolment> {
  const { name } = await organisationSetting.read(tx);
  const totp = new TOTP({ issuer: name.replaceAll(':', ' '), label: user.email, secret: new Secret({ size: 20 }) });
  const secret = totp.secret.base32;
  return { ticket: await issueTicket(tx, user.id, 'enrol', tx.secrets.seal(secret)), secret, uri: totp.toString() };
}

export async function replaceRecoveryCodes({ db }: Tx, userId: string): Promise<string[]> {
  const codes = Array.from({ length: RECOVERY_CODES }, () => readableSecret(RECOVERY_CODE_GROUPS));
  await db.deleteFrom('recoveryCodes').where('userId', '=', userId).execute();
  await db
    .insertInto('recoveryCodes')
    .values(codes.map((code) => ({ userId, codeHash: hashToken(plain(code)) })))
    .execute();
  return codes;
}

export async function removeSecondFactor({ db }: Tx, userId: string): Promise<void> {
  for (const table of ['secondFactors', 'recoveryCodes', 'signInTickets'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
}

/** Keeps the offered secret once the app has shown that it holds it, and returns the recovery codes. */
export async function enrol(tx: Tx, user: UserRow, secret: string, code: string): Promise<string[]> {
  const lastPeriod = periodOf(tx, secret, code);
  if (lastPeriod === null) throw invalid('That code is not right. Enter the one that the app shows now.', 'code');
  await removeSecondFactor(tx, user.id);
  await tx.db.insertInto('secondFactors').values({ userId: user.id, secret, lastPeriod }).execute();
  await recordAudit(tx, { action: 'secondFactor.enrolled', actorId: user.id, subjectId: user.id });
  await tell(tx, user, { title: 'An authenticator app was added to your account', body: IF_UNEXPECTED });
  return replaceRecoveryCodes(tx, user.id);
}

export async function countRecoveryCodes({ db }: Scope, userId: string): Promise<number> {
  return (await db.selectFrom('recoveryCodes').select('codeHash').where('userId', '=', userId).execute()).length;
}

/** Uses up a code of either kind, and says whether it was good. The caller holds the person's lock. */
export async function spendCode(tx: Tx, user: UserRow, code: string): Promise<boolean> {
  const factor = await secondFactorOf(tx, user.id);
  if (!factor) return false;
  const lastPeriod = periodOf(tx, factor.secret, code);
  if (lastPeriod !== null && lastPeriod > factor.lastPeriod) {
    await tx.db.updateTable('secondFactors').set({ lastPeriod }).where('userId', '=', user.id).execute();
    return true;
  }
  const spent = await tx.db
    .deleteFrom('recoveryCodes')
    .where((row) => row.and({ userId: user.id, codeHash: hashToken(plain(code)) }))
    .returning('userId')
    .executeTakeFirst();
  if (!spent) return false;
  await recordAudit(tx, { action: 'secondFactor.recoveryCodeUsed', actorId: user.id, subjectId: user.id });
  const body = `You have ${await countRecoveryCodes(tx, user.id)} left. ${IF_UNEXPECTED}`;
  await tell(tx, user, { title: 'One of your recovery codes was used', body });
  return true;
}
