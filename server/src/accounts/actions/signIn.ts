import { signInNameOf, type SignInAnswer, type SignInPolicy } from '@muster/contract';
import type { FastifyRequest } from 'fastify';
import { recordAudit } from '../../audit';
import { accessPerson, findBySignInName, markSignedIn, type UserRow } from '../../directory';
import { ApiError, forbidden, invalid, notSignedIn, SYSTEM, type Context, type Tx } from '../../platform';
import { accountDisabled, isActive, sponsorWhoCanExtend, userRef } from '../access';
import { passwordCounters, settleAttempt } from '../failures';
import type { Proof } from '../methods';
import { enrol, offerEnrolment, tryCode } from '../methods/authenticator';
import { passwordOf } from '../methods/password';
import { hashPassword } from '../methods/password/hashing';
import { requireReplacement } from '../methods/password/rules';
import { secondFactorsOf } from '../methods/secondFactors';
import { tryPassword } from '../methods/tryPassword';
import { readPolicy } from '../policy';
import { presentSignIn, type SignInCall, type SignInOutcome } from '../sessions/cookies';
import { deviceOf, rememberDevice, takeDevice, type Device } from '../sessions/devices';
import { createSession } from '../sessions/sessions';
import { accessTicket, issueTicket } from '../sessions/tickets';
import { refuseIfSaved, setPassword } from './credentials';

const wrongCredentials = (name: string) =>
  notSignedIn(`Wrong ${name.includes('@') ? 'e-mail' : 'username'} or password.`, 'wrongCredentials');
const wrongCode = (problem: string) => notSignedIn(problem, 'wrongCode');
export const lapsedPassword = () =>
  notSignedIn('This temporary password has expired. Ask your administrator for a new one.', 'passwordExpired');

const origin = ({ name, address }: Device) => ({ device: name, address });

export const recordFailure = (tx: Tx, subjectId: string | undefined, device: Device, details: object) =>
  recordAudit(tx, { action: 'signIn.failed', actor: SYSTEM, subjectId, details: { ...details, ...origin(device) } });

export async function explainInactive(tx: Tx, user: UserRow): Promise<ApiError> {
  const sponsor = await sponsorWhoCanExtend(tx, user);
  return sponsor
    ? forbidden(`Your access has ended. Ask your sponsor, ${sponsor.name}, to extend it.`, 'disabled')
    : accountDisabled();
}

export async function admit(tx: Tx, user: UserRow, asker: Device, proof: Proof, policy?: SignInPolicy) {
  const device = await takeDevice(tx, asker);
  const details = { method: proof.method, ...origin(device) };
  // People move between their site's devices all day, and a notice for each would teach them to ignore notices.
  if (proof.method !== 'pin') await rememberDevice(tx, user, device);
  await markSignedIn(tx, user);
  await recordAudit(tx, { action: 'signIn.succeeded', actor: userRef(user.id), subjectId: user.id, details });
  return createSession(tx, user, device, proof, policy);
}

/** The enrolled device and the PIN are the two factors, so no step follows. It never counts as fresh proof. */
export const admitWithPin = (tx: Tx, user: UserRow, device: Device) =>
  admit(tx, user, device, { method: 'pin', isFresh: false });

/**
 * What follows a proven identity, in order: the second factor, replacing a temporary password, enrolment, the session.
 * The second factor comes first, so that whoever holds a temporary password alone can change nothing.
 * An error is returned rather than thrown, so that its audit entry commits.
 */
export async function nextStep(tx: Tx, user: UserRow, device: Device, proof: Proof): Promise<SignInOutcome | ApiError> {
  if (!isActive(tx, user)) {
    await recordFailure(tx, user.id, device, { reason: 'disabled' });
    return explainInactive(tx, user);
  }
  const policy = await readPolicy(tx);
  const [password, factors] = await Promise.all([passwordOf(tx, user.id), secondFactorsOf(tx, user, policy)]);
  const temporaryUntil = proof.method === 'password' ? (password?.temporaryUntil ?? null) : null;
  if (temporaryUntil !== null && temporaryUntil <= tx.now()) {
    await recordFailure(tx, user.id, device, { reason: 'temporary password expired' });
    return lapsedPassword();
  }
  if (factors.isOn && !proof.hasSecondFactor) {
    return { step: 'code', accepts: factors.accepts, ticket: await issueTicket(tx, user.id, 'code', proof) };
  }
  if (temporaryUntil !== null)
    return { step: 'newPassword', ticket: await issueTicket(tx, user.id, 'newPassword', proof) };
  if (factors.missing === 'passkey')
    return { step: 'passkey', ticket: await issueTicket(tx, user.id, 'passkey', proof) };
  if (factors.missing) return { step: 'enrol', ...(await offerEnrolment(tx, user, proof)) };
  return admit(tx, user, device, proof, policy);
}

export async function signIn(ctx: Context, name: string, password: string, device: Device) {
  const found = await findBySignInName(ctx, name);
  const counters = await passwordCounters(ctx, found ? signInNameOf(found) : name, found?.id ?? null, device);
  return tryPassword(ctx, { user: found, password, counters }, async (tx, isRight) => {
    const error = await settleAttempt(tx, counters, isRight ? null : wrongCredentials(name));
    if (error) {
      // What was typed as a username may be a password, so only an address is logged.
      const details = found
        ? { reason: 'wrong password' }
        : { reason: 'no account', email: name.includes('@') ? name : undefined };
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
  if (step === 'passkey') throw invalid('This step needs a new passkey.');
  // Made inside a sign-in that may have been ended since, so it must not start another.
  if (step === 'ownEnrolment') throw notSignedIn();
  if (secret) {
    const recoveryCodes = await enrol(tx, user, secret, code);
    return { ...(await admit(tx, user, device, proof)), recoveryCodes };
  }
  const error = await tryCode(tx, user, code, (await secondFactorsOf(tx, user)).accepts, wrongCode);
  if (error) {
    await recordFailure(tx, user.id, device, { reason: 'wrong code' });
    return error;
  }
  await tx.db.deleteFrom('signInTickets').where('tokenHash', '=', tokenHash).execute();
  return nextStep(tx, user, device, { ...proof, hasSecondFactor: true });
}
