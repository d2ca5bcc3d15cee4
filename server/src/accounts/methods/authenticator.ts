import { SECOND, signInNameOf, type AcceptedFactors, type Enrolment } from '@muster/contract';
import { Secret, TOTP } from 'otpauth';
import { recordAudit } from '../../audit';
import type { UserRow } from '../../directory';
import { hashToken, invalid, type ApiError, type Scope, type Tx } from '../../platform';
import { userRef } from '../access';
import { codeCounters, requireNoWait, settleAttempt } from '../failures';
import { IF_UNEXPECTED, notifyAccount } from '../notices';
import { organisationSetting } from '../policy';
import { issueTicket } from '../sessions/tickets';
import type { Proof } from './index';
import { readableSecret } from './password/hashing';

const PERIOD_MS = 30 * SECOND;
const RECOVERY_CODES = 10;
/** Over 117 bits, which is enough for a fast hash to protect. */
const RECOVERY_CODE_GROUPS = 6;

const plain = (code: string) => code.toLowerCase().replace(/[\s-]/g, '');

export const authenticatorOf = ({ db }: Scope, userId: string) =>
  db.selectFrom('secondFactors').selectAll().where('userId', '=', userId).executeTakeFirst();

const WRONG = 'That code is wrong or has been used.';

/** The 30-second period that a code belongs to. RFC 6238 allows one either way, for slow typing and wrong clocks. */
function periodOf(scope: Scope, sealedSecret: string, code: string): number | null {
  if (!/^\d{6}$/.test(plain(code))) return null;
  const totp = new TOTP({ secret: scope.secrets.unseal(sealedSecret) });
  const drift = totp.validate({ token: plain(code), timestamp: scope.now(), window: 1 });
  return drift === null ? null : Math.floor(scope.now() / PERIOD_MS) + drift;
}

/** As a step of signing in, or without a `proof` for someone who is signed in. */
export async function offerEnrolment(tx: Tx, user: UserRow, proof?: Proof): Promise<Enrolment> {
  const { name } = await organisationSetting.read(tx);
  const totp = new TOTP({
    issuer: name.replaceAll(':', ' '),
    label: signInNameOf(user),
    secret: new Secret({ size: 20 }),
  });
  const secret = totp.secret.base32;
  const ticket = await issueTicket(tx, user.id, proof ? 'enrol' : 'ownEnrolment', proof, tx.secrets.seal(secret));
  return { ticket, secret, uri: totp.toString() };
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

/** Keeps the offered secret once the app has shown that it holds it, and returns the recovery codes. */
export async function enrol(tx: Tx, user: UserRow, secret: string, code: string): Promise<string[]> {
  const lastPeriod = periodOf(tx, secret, code);
  if (lastPeriod === null) {
    throw invalid("That code is not right. Check that your phone's clock is set automatically.", 'code');
  }
  for (const table of ['secondFactors', 'signInTickets'] as const) {
    await tx.db.deleteFrom(table).where('userId', '=', user.id).execute();
  }
  await tx.db.insertInto('secondFactors').values({ userId: user.id, secret, lastPeriod }).execute();
  await recordAudit(tx, { action: 'secondFactor.enrolled', actor: userRef(user.id), subjectId: user.id });
  await notifyAccount(tx, user, { title: 'An authenticator app was added to your account', body: IF_UNEXPECTED });
  return replaceRecoveryCodes(tx, user.id);
}

export async function countRecoveryCodes({ db }: Scope, userId: string): Promise<number> {
  return (await db.selectFrom('recoveryCodes').select('codeHash').where('userId', '=', userId).execute()).length;
}

async function spendRecoveryCode(tx: Tx, user: UserRow, code: string): Promise<boolean> {
  const spent = await tx.db
    .deleteFrom('recoveryCodes')
    .where((row) => row.and({ userId: user.id, codeHash: hashToken(plain(code)) }))
    .returning('userId')
    .executeTakeFirst();
  if (!spent) return false;
  await recordAudit(tx, { action: 'secondFactor.recoveryCodeUsed', actor: userRef(user.id), subjectId: user.id });
  const body = `You have ${await countRecoveryCodes(tx, user.id)} left. ${IF_UNEXPECTED}`;
  await notifyAccount(tx, user, { title: 'One of your recovery codes was used', body });
  return true;
}

/** Uses up a code of either kind, or says what is wrong with it. */
async function spendCode(tx: Tx, user: UserRow, code: string, acceptsApp: boolean): Promise<string | null> {
  if (await spendRecoveryCode(tx, user, code)) return null;
  const factor = await authenticatorOf(tx, user.id);
  if (!factor) return WRONG;
  if (!acceptsApp) return 'Your organisation requires your passkey, or a recovery code.';
  const lastPeriod = periodOf(tx, factor.secret, code);
  if (lastPeriod === null) return WRONG;
  if (lastPeriod <= factor.lastPeriod) return 'That code has been used. Wait for the app to show the next one.';
  await tx.db.updateTable('secondFactors').set({ lastPeriod }).where('userId', '=', user.id).execute();
  return null;
}

/** Checks a code that follows a right password, and counts a wrong one. The caller holds the person's lock. */
export async function tryCode(
  tx: Tx,
  user: UserRow,
  code: string,
  accepts: AcceptedFactors,
  refuse: (problem: string) => ApiError,
) {
  const counters = codeCounters(user.id);
  await requireNoWait(tx, counters);
  const problem = await spendCode(tx, user, code, accepts.app);
  const error = await settleAttempt(tx, counters, problem ? refuse(problem) : null);
  if (error?.extra.retryAfterSeconds) {
    const body = 'Your password was given, then several wrong codes. If this was not you, change your password.';
    await notifyAccount(tx, user, { title: 'Someone may know your password', body });
  }
  return error;
}
