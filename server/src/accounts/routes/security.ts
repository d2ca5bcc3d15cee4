import { SAME_PASSWORD, securityRoutes } from '@muster/contract';
import { accessPerson, type UserRow } from '../../directory';
import {
  conflict,
  invalid,
  notFound,
  onRoute,
  optionalIsoTime,
  type Context,
  type Tx,
  type UserActor,
} from '../../platform';
import { requireFullSignIn, requireRecentAuth } from '../access';
import { confirmIdentity, recordOwn } from '../actions/confirmation';
import { passwordSetBy, setPassword } from '../actions/credentials';
import {
  authenticatorOf,
  countRecoveryCodes,
  enrol,
  offerEnrolment,
  replaceRecoveryCodes,
} from '../methods/authenticator';
import { hashPassword } from '../methods/password/hashing';
import { requireStrong } from '../methods/password/rules';
import { secondFactorsOf, settleRemoval } from '../methods/secondFactors';
import { IF_UNEXPECTED, notifyAccount } from '../notices';
import { listDevices } from '../sessions/devices';
import { endSessions } from '../sessions/sessions';
import { accessTicket } from '../sessions/tickets';

const afterRecentAuth = <Result>(ctx: Context, actor: UserActor, change: (tx: Tx, user: UserRow) => Promise<Result>) =>
  ctx.write(async (tx) => {
    await requireRecentAuth(tx, actor);
    return change(tx, await accessPerson(tx, actor.id));
  });

export const securityHandlers = [
  onRoute(securityRoutes.summary, async ({ ctx, actor }) => {
    const user = await accessPerson(ctx, actor.id);
    const { isOn, isRequired, hasApp, accepts } = await secondFactorsOf(ctx, user);
    return {
      signInMethod: user.signInMethod,
      expiresAt: optionalIsoTime(user.expiresAt),
      secondFactor: { isOn, isRequired, hasApp, accepts, recoveryCodesLeft: await countRecoveryCodes(ctx, user.id) },
    };
  }),

  onRoute(securityRoutes.confirm, ({ ctx, actor, body }) =>
    confirmIdentity(ctx, actor, { ...body, field: 'password' }, (tx) =>
      tx.db.updateTable('sessions').set({ confirmedAt: tx.now() }).where('id', '=', actor.sessionId).execute(),
    ),
  ),

  onRoute(securityRoutes.changePassword, async ({ ctx, actor, body }) => {
    requireFullSignIn(actor);
    const user = await accessPerson(ctx, actor.id);
    if (user.signInMethod !== 'password') throw conflict('Your work password cannot be changed in Muster.');
    const request = body.attempt && `${actor.sessionId}:${body.attempt}`;
    if (request && (await passwordSetBy(ctx, request)))
      throw conflict('Your first try was saved, so the new password that you entered then works.', 'passwordSaved');
    if (body.newPassword.normalize('NFKC') === body.currentPassword.normalize('NFKC'))
      throw invalid(SAME_PASSWORD, 'newPassword');
    await requireStrong(ctx, body.newPassword, user);
    const hash = await hashPassword(body.newPassword);
    const proof = { password: body.currentPassword, field: 'currentPassword', code: body.code, passkey: body.passkey };
    await confirmIdentity(ctx, actor, proof, async (tx) => {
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
      requireFullSignIn(actor);
      const { user, secret } = await accessTicket(tx, body.ticket);
      if (user.id !== actor.id || !secret) throw notFound('enrolment');
      return { recoveryCodes: await enrol(tx, user, secret, body.code) };
    }),
  ),

  onRoute(securityRoutes.turnOffSecondFactor, ({ ctx, actor }) =>
    afterRecentAuth(ctx, actor, async (tx, user) => {
      if (!(await authenticatorOf(tx, user.id))) return;
      await tx.db.deleteFrom('secondFactors').where('userId', '=', user.id).execute();
      await settleRemoval(tx, user);
      await recordOwn(tx, actor, 'secondFactor.removed');
      await notifyAccount(tx, user, { title: 'Your authenticator app was removed', body: IF_UNEXPECTED });
    }),
  ),

  onRoute(securityRoutes.renewRecoveryCodes, ({ ctx, actor }) =>
    afterRecentAuth(ctx, actor, async (tx, user) => {
      if (!(await secondFactorsOf(tx, user)).isOn) throw conflict('Add a passkey or an authenticator app first.');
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
