import type { SignInAnswer, SignInPolicy } from '@muster/contract';
import type { FastifyRequest } from 'fastify';
import { recordAudit } from '../../audit';
import { accessPerson, markSignedIn, type UserRow } from '../../directory';
import { ApiError, forbidden, invalid, notSignedIn, SYSTEM, type Context, type Scope, type Tx } from '../../platform';
import { accountDisabled, isActive, sponsorWhoCanExtend, userRef } from '../access';
import { passwordCounters, settleAttempt } from '../failures';
import type { Proof } from '../methods';
import { enrol, offerEnrolment, secondFactorOf, tryCode } from '../methods/authenticator';
import { passwordOf } from '../methods/password';
import { hashPassword } from '../methods/password/hashing';
import { requireReplacement } from '../methods/password/rules';
import { tryPassword } from '../methods/tryPassword';
import { needsSecondFactor, readPolicy } from '../policy';
import { presentSignIn, type SignInCall, type SignInOutcome } from '../sessions/cookies';
import { deviceOf, rememberDevice, type Device } from '../sessions/devices';
import { createSession } from '../sessions/sessions';
import { accessTicket, issueTicket } from '../sessions/tickets';
import { refuseIfSaved, setPassword } from './credentials';

const wrongCredentials = () => notSignedIn('Wrong e-mail or password.', 'wrongCredentials');
const wrongCode = (problem: string) => notSignedIn(problem, 'wrongCode');
const lapsedPassword = () =>
  notSignedIn('This temporary password has expired. Ask your administrator for a new one.', 'passwordExpired');

export const userWithEmail = ({ db }: Scope, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

const origin = ({ name, address }: Device) => ({ device: name, address });

const recordFailure = (tx: Tx, subjectId: string | undefined, device: Device, details: object) =>
  recordAudit(tx, { action: 'signIn.failed', actor: SYSTEM, subjectId, details: { ...details, ...origin(device) } });

async function explainInactive(tx: Tx, user: UserRow): Promise<ApiError> {
  const sponsor = await sponsorWhoCanExtend(tx, user);
  return sponsor
    ? forbidden(`Your access has ended. Ask your sponsor, ${sponsor.name}, to extend it.`, 'disabled')
    : accountDisabled();
}

async function admit(tx: Tx, user: UserRow, device: Device, proof: Proof, policy?: SignInPolicy) {
  const details = { method: proof.method, ...origin(device) };
  await rememberDevice(tx, user, device);
  await markSignedIn(tx, user);
  await recordAudit(tx, { action: 'signIn.succeeded', actor: userRef(user.id), subjectId: user.id, details });
  return createSession(tx, user, device, proof, policy);
}

/**
 * What follows a proven identity, in order: the code, replacing a temporary password, enrolment, the session.
 * The code comes first, so that whoever holds a temporary password alone can change nothing.
 * An error is returned rather than thrown, so that its audit entry commits.
 */
export async function nextStep(tx: Tx, user: UserRow, device: Device, proof: Proof): Promise<SignInOutcome | ApiError> {
  if (!isActive(tx, user)) {
    await recordFailure(tx, user.id, device, { reason: 'disabled' });
    return explainInactive(tx, user);
  }
  const [password, factor, policy] = await Promise.all([
    passwordOf(tx, user.id),
    secondFactorOf(tx, user.id),
    readPolicy(tx),
  ]);
  const temporaryUntil = proof.method === 'password' ? (password?.temporaryUntil ?? null) : null;
  if (temporaryUntil !== null && temporaryUntil <= tx.now()) {
    await recordFailure(tx, user.id, device, { reason: 'temporary password expired' });
    return lapsedPassword();
  }
  if (factor && !proof.hasSecondFactor) return { step: 'code', ticket: await issueTicket(tx, user.id, 'code', proof) };
  if (temporaryUntil !== null)
    return { step: 'newPassword', ticket: await issueTicket(tx, user.id, 'newPassword', proof) };
  if (!factor && needsSecondFactor(policy, user)) return { step: 'enrol', ...(await offerEnrolment(tx, user, proof)) };
  return admit(tx, user, device, proof, policy);
}

export async function signIn(ctx: Context, email: string, password: string, device: Device) {
  const found = await userWithEmail(ctx, email);
  const counters = await passwordCounters(ctx, email, found?.id ?? null, device);
  return tryPassword(ctx, { user: found, password, counters }, async (tx, isRight) => {
    const error = await settleAttempt(tx, counters, isRight ? null : wrongCredentials());
    if (error) {
      const details = found ? { reason: 'wrong password' } : { reason: 'no account', email };
      await recordFailure(tx, found?.id, device, details);
      return error;
    }
    const user = await accessPerson(tx, found!.id);
    return nextStep(tx, user, device, { method: user.signInMethod, isFresh: true });
  });
}

/** Finishes the sign-in of someone whose identity was proven elsewhere, and gives the answer of `/auth/login`. */
export async function finishSignIn(
  ctx: Context,
  call: SignInCall & { request: FastifyRequest },
  userId: string,
  proof: Proof,
): Promise<SignInAnswer> {
  const outcome = await ctx.write(async (tx) =>
    nextStep(tx, await accessPerson(tx, userId), deviceOf(call.request), proof),
  );
  return presentSignIn(ctx, call, outcome);
}

export async function replaceTemporaryPassword(ctx: Context, token: string, newPassword: string, device: Device) {
  await refuseIfSaved(ctx, token, 'ticketExpired', 401);
  const { step, user, proof } = await accessTicket(ctx, token);
  if (step !== 'newPassword') throw invalid('This step needs a code.', 'code');
  await requireReplacement(ctx, newPassword, user);
  const hash = await hashPassword(newPassword);
  return ctx.write(async (tx) => {
    const { user } = await accessTicket(tx, token);
    await setPassword(tx, user.id, hash, { request: token });
    await recordAudit(tx, { action: 'password.chosen', actor: userRef(user.id), subjectId: user.id });
    return nextStep(tx, user, device, proof);
  });
}

export async function submitCode(
  tx: Tx,
  token: string,
  code: string,
  device: Device,
): Promise<SignInOutcome | ApiError> {
  const { step, secret, user, tokenHash, proof } = await accessTicket(tx, token);
  if (step === 'newPassword') throw invalid('This step needs a new password.', 'newPassword');
  // Made inside a sign-in that may have been ended since, so it must not start another.
  if (step === 'ownEnrolment') throw notSignedIn();
  if (secret) {
    const recoveryCodes = await enrol(tx, user, secret, code);
    return { ...(await admit(tx, user, device, proof)), recoveryCodes };
  }
  const error = await tryCode(tx, user, code, wrongCode);
  if (error) {
    await recordFailure(tx, user.id, device, { reason: 'wrong code' });
    return error;
  }
  await tx.db.deleteFrom('signInTickets').where('tokenHash', '=', tokenHash).execute();
  return nextStep(tx, user, device, { ...proof, hasSecondFactor: true });
}
