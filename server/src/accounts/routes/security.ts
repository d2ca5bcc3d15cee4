import { SAME_PASSWORD, securityRoutes } from '@muster/contract';
import { recordAudit } from '../../audit';
import { accessPerson, type UserRow } from '../../directory';
import {
  conflict,
  forbidden,
  invalid,
  notFound,
  onRoute,
  optionalIsoTime,
  type Context,
  type Tx,
  type UserActor,
} from '../../platform';
import { requireRecentAuth } from '../access';
import { passwordSetBy, setPassword } from '../actions/credentials';
import { confirmationCounters, settleAttempt, throwIfError } from '../failures';
import {
  countRecoveryCodes,
  enrol,
  offerEnrolment,
  removeSecondFactor,
  replaceRecoveryCodes,
  secondFactorOf,
  tryCode,
} from '../methods/authenticator';
import { hashPassword } from '../methods/password/hashing';
import { requireStrong } from '../methods/password/rules';
import { tryPassword } from '../methods/tryPassword';
import { IF_UNEXPECTED, notifyAccount } from '../notices';
import { needsSecondFactor, readPolicy } from '../policy';
import { listDevices } from '../sessions/devices';
import { endSessions } from '../sessions/sessions';
import { accessTicket } from '../sessions/tickets';

const recordOwn = (tx: Tx, actor: UserActor, action: string) => recordAudit(tx, { action, actor, subjectId: actor.id });

interface Confirmation {
  password: string;
  /** Where a wrong password is reported. */
  field: string;
  code?: string;
}

/** Asks as much as signing in does, and does `then` in the same transaction if all of it is right. */
async function confirm(
  ctx: Context,
  actor: UserActor,
  { password, field, code }: Confirmation,
  then: (tx: Tx) => Promise<unknown>,
) {
  const needsCode = !!(await secondFactorOf(ctx, actor.id));
  if (needsCode && !code) throw invalid('Enter the code from your authenticator app.', 'code');
  const attempt = { user: await accessPerson(ctx, actor.id), password, counters: confirmationCounters(actor.id) };
  const outcome = await tryPassword(ctx, attempt, async (tx, isRight) => {
    const user = await accessPerson(tx, actor.id);
    let error = await settleAttempt(
      tx,
      attempt.counters,
      isRight ? null : invalid('That is not your password.', field),
    );
    if (needsCode) error ??= await tryCode(tx, user, code!, (problem) => invalid(problem, 'code'));
    await (error ? recordOwn(tx, actor, 'signIn.confirmationFailed') : then(tx));
    return error;
  });
  throwIfError(outcome);
}

const afterRecentAuth = <Result>(ctx: Context, actor: UserActor, change: (tx: Tx, user: UserRow) => Promise<Result>) =>
  ctx.write(async (tx) => {
    await requireRecentAuth(tx, actor);
    return change(tx, await accessPerson(tx, actor.id));
  });

export const securityHandlers = [
  onRoute(securityRoutes.summary, async ({ ctx, actor }) => {
    const user = await accessPerson(ctx, actor.id);
    return {
      signInMethod: user.signInMethod,
      expiresAt: optionalIsoTime(user.expiresAt),
      secondFactor: {
        isOn: !!(await secondFactorOf(ctx, user.id)),
        isRequired: needsSecondFactor(await readPolicy(ctx), user),
        recoveryCodesLeft: await countRecoveryCodes(ctx, user.id),
      },
    };
  }),

  onRoute(securityRoutes.confirm, ({ ctx, actor, body }) =>
    confirm(ctx, actor, { ...body, field: 'password' }, (tx) =>
      tx.db.updateTable('sessions').set({ confirmedAt: tx.now() }).where('id', '=', actor.sessionId).execute(),
    ),
  ),

  onRoute(securityRoutes.changePassword, async ({ ctx, actor, body }) => {
    const user = await accessPerson(ctx, actor.id);
    if (user.signInMethod !== 'password') throw conflict('Your work password cannot be changed in Muster.');
    const request = body.attempt && `${actor.sessionId}:${body.attempt}`;
    if (request && (await passwordSetBy(ctx, request)))
      throw conflict('Your first try was saved, so the new password that you entered then works.', 'passwordSaved');
    if (body.newPassword.normalize('NFKC') === body.currentPassword.normalize('NFKC'))
      throw invalid(SAME_PASSWORD, 'newPassword');
    await requireStrong(ctx, body.newPassword, user);
    const hash = await hashPassword(body.newPassword);
    const proof = { password: body.currentPassword, field: 'currentPassword', code: body.code };
    await confirm(ctx, actor, proof, async (tx) => {
      await setPassword(tx, user.id, hash, { keepSession: actor.sessionId, request });
      await recordOwn(tx, actor, 'password.changed');
      const body = `Your other devices were signed out. ${IF_UNEXPECTED}`;
      await notifyAccount(tx, user, { title: 'Your password was changed', body });
    });
  }),

  onRoute(securityRoutes.beginEnrolment, ({ ctx, actor }) =>
    afterRecentAuth(ctx, actor, (tx, user) => offerEnrolment(tx, user)),
  ),

  onRoute(securityRoutes.enrol, ({ ctx, actor, body }) =>
    ctx.write(async (tx) => {
      const { user, secret } = await accessTicket(tx, body.ticket);
      if (user.id !== actor.id || !secret) throw notFound('enrolment');
      return { recoveryCodes: await enrol(tx, user, secret, body.code) };
    }),
  ),

  onRoute(securityRoutes.turnOffSecondFactor, ({ ctx, actor }) =>
    afterRecentAuth(ctx, actor, async (tx, user) => {
      if (needsSecondFactor(await readPolicy(tx), user)) throw forbidden('Your organisation requires a second factor.');
      if (!(await secondFactorOf(tx, user.id))) return;
      await removeSecondFactor(tx, user.id);
      await recordOwn(tx, actor, 'secondFactor.removed');
      await notifyAccount(tx, user, { title: 'Your second factor was turned off', body: IF_UNEXPECTED });
    }),
  ),

  onRoute(securityRoutes.renewRecoveryCodes, ({ ctx, actor }) =>
    afterRecentAuth(ctx, actor, async (tx, user) => {
      if (!(await secondFactorOf(tx, user.id))) throw conflict('Set up an authenticator app first.');
      await recordOwn(tx, actor, 'secondFactor.recoveryCodesRenewed');
      await notifyAccount(tx, user, { title: 'Your recovery codes were replaced', body: IF_UNEXPECTED });
      return { recoveryCodes: await replaceRecoveryCodes(tx, user.id) };
    }),
  ),

  onRoute(securityRoutes.devices, ({ ctx, actor }) => listDevices(ctx, actor, actor.id)),

  onRoute(securityRoutes.signOutDevice, ({ ctx, actor, params }) =>
    afterRecentAuth(ctx, actor, async (tx) => {
      if (!(await endSessions(tx, { id: params.id, userId: actor.id }))) throw notFound('sign-in');
      await recordOwn(tx, actor, 'signIn.ended');
    }),
  ),

  onRoute(securityRoutes.signOutOthers, ({ ctx, actor }) =>
    afterRecentAuth(ctx, actor, async (tx) => {
      if (await endSessions(tx, { userId: actor.id }, actor.sessionId)) await recordOwn(tx, actor, 'signIn.ended');
    }),
  ),
];
