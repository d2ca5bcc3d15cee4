import { accountAdminRoutes as api, IDENTITY_CHECKS } from '@muster/contract';
import { recordAudit } from '../../audit';
import { accessPerson, type UserRow } from '../../directory';
import { onRoute, type Scope, type Tx, type UserActor } from '../../platform';
import { accessToAssist, requireRecentAuth } from '../access';
import { createAccount, updateAccount } from '../actions/accounts';
import { dropPendingAccess } from '../actions/credentials';
import {
  accessToIssue,
  invite,
  issueInBulk,
  issueTemporaryPassword,
  newTemporaryPassword,
  reissue,
  unlockFor,
} from '../actions/issuing';
import { savePolicy } from '../actions/policy';
import { forgetFailures } from '../failures';
import { erasePinsAndBadges } from '../methods/pin';
import { erasePasskeys, removeSecondFactors } from '../methods/secondFactors';
import { IF_UNEXPECTED, notifyAccount } from '../notices';
import { readPolicy } from '../policy';
import { presentAccounts } from '../presenters';
import { listDevices } from '../sessions/devices';
import { closeAllSessionsBut } from '../sessions/inBulk';
import { endSessions } from '../sessions/sessions';

const present = async (scope: Scope, actor: UserActor, user: UserRow) =>
  (await presentAccounts(scope, actor, [user]))[0]!;

const record = (tx: Tx, actor: UserActor, action: string, subjectId?: string, details = {}) =>
  recordAudit(tx, { action, actor, subjectId, details });

export const adminHandlers = [
  onRoute(api.get, async ({ ctx, actor, params }) => present(ctx, actor, await accessPerson(ctx, params.id))),

  onRoute(api.create, async ({ ctx, actor, body }) => {
    const { password, hash } = await newTemporaryPassword();
    return ctx.write(async (tx) => {
      const user = await createAccount(tx, actor, body);
      await issueTemporaryPassword(tx, actor, user, hash);
      return { user: await present(tx, actor, user), temporaryPassword: password };
    });
  }),

  onRoute(api.createInvited, ({ ctx, actor, body }) =>
    ctx.write(async (tx) => {
      const user = await createAccount(tx, actor, body);
      await invite(tx, actor, user);
      return { user: await present(tx, actor, user) };
    }),
  ),

  onRoute(api.update, ({ ctx, actor, params, body }) =>
    ctx.write(async (tx) => present(tx, actor, await updateAccount(tx, actor, params.id, body))),
  ),

  onRoute(api.issueCredentials, async ({ ctx, actor, params }) => {
    const { password, hash } = await newTemporaryPassword();
    await ctx.write(async (tx) =>
      reissue(tx, actor, await accessToIssue(tx, actor, params.id, { takesOver: true }), hash),
    );
    return { temporaryPassword: password };
  }),

  onRoute(api.invite, ({ ctx, actor, params }) =>
    ctx.write(async (tx) => invite(tx, actor, await accessToIssue(tx, actor, params.id))),
  ),

  onRoute(api.issueInBulk, ({ ctx, actor, body }) => issueInBulk(ctx, actor, body)),

  onRoute(api.revoke, ({ ctx, actor, params: { id } }) =>
    ctx.write(async (tx) => {
      await updateAccount(tx, actor, id, { status: 'disabled' });
      await tx.db.deleteFrom('passwords').where('userId', '=', id).execute();
      await erasePasskeys(tx, [id]);
      await dropPendingAccess(tx, [id]);
      await record(tx, actor, 'credentials.revoked', id);
    }),
  ),

  onRoute(api.unlock, ({ ctx, actor, params }) =>
    ctx.write(async (tx) => unlockFor(tx, actor, await accessToAssist(tx, actor, params.id))),
  ),

  onRoute(api.dismissResetRequest, ({ ctx, actor, params }) =>
    ctx.write(async (tx) => {
      const { id } = await accessToAssist(tx, actor, params.id);
      await tx.db.deleteFrom('resetRequests').where('userId', '=', id).execute();
      await record(tx, actor, 'password.requestDismissed', id);
    }),
  ),

  onRoute(api.resetSecondFactor, ({ ctx, actor, params, query }) =>
    ctx.write(async (tx) => {
      await requireRecentAuth(tx, actor);
      const user = await accessPerson(tx, params.id);
      await removeSecondFactors(tx, user.id);
      await erasePinsAndBadges(tx, [user.id]);
      await forgetFailures(tx, user.id, { includingCodes: true });
      await endSessions(tx, { userId: user.id });
      await record(tx, actor, 'secondFactor.reset', user.id, { identityChecked: IDENTITY_CHECKS[query.checked] });
      await notifyAccount(tx, user, { title: `${actor.name} reset your second factor`, body: IF_UNEXPECTED });
    }),
  ),

  onRoute(api.devices, async ({ ctx, actor, params }) =>
    listDevices(ctx, actor, (await accessPerson(ctx, params.id)).id),
  ),

  onRoute(api.signOut, ({ ctx, actor, params, query: { sessionId } }) =>
    ctx.write(async (tx) => {
      const { id: userId } = await accessPerson(tx, params.id);
      const ended = await endSessions(tx, sessionId ? { userId, id: sessionId } : { userId });
      if (ended) await record(tx, actor, 'signIn.ended', userId);
    }),
  ),

  onRoute(api.signOutEveryone, async ({ ctx, actor }) => {
    await requireRecentAuth(ctx, actor);
    await ctx.write((tx) => record(tx, actor, 'signIn.endedForEveryone'));
    await closeAllSessionsBut(ctx, actor.sessionId);
  }),

  onRoute(api.policy, ({ ctx }) => readPolicy(ctx)),

  onRoute(api.setPolicy, ({ ctx, actor, body }) => ctx.write((tx) => savePolicy(tx, actor, body))),
];
