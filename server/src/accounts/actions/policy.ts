import { accountAdminRoutes, type RouteRequest, type SignInPolicy } from '@muster/contract';
import { recordAudit } from '../../audit';
import { accessPerson } from '../../directory';
import { conflict, mergeEdit, type Tx, type UserActor } from '../../platform';
import { requireRecentAuth } from '../access';
import { shortenSessionsJob } from '../jobs';
import { requirePasskeyDomain } from '../methods/passkey/relyingParty';
import { secondFactorsOf } from '../methods/secondFactors';
import { policySetting, readPolicy } from '../policy';
import { closeSessions } from '../sessions/sessions';

type PolicyEdit = RouteRequest<typeof accountAdminRoutes.setPolicy>['body'];

/** So that the admin who asks for passkeys has shown that they work here, and stays able to undo it. */
async function requireOwnPasskey(tx: Tx, actor: UserActor) {
  requirePasskeyDomain(tx);
  if ((await secondFactorsOf(tx, await accessPerson(tx, actor.id))).accepts.passkey) return;
  throw conflict('Add a passkey of your own first, under Settings → Security.');
}

export async function savePolicy(tx: Tx, actor: UserActor, edit: PolicyEdit): Promise<SignInPolicy> {
  await requireRecentAuth(tx, actor);
  await tx.lock('setting:signInPolicy');
  const before = await readPolicy(tx);
  const policy = { ...before, ...mergeEdit(before, edit) };
  if (policy.adminsNeedPasskey && !before.adminsNeedPasskey) await requireOwnPasskey(tx, actor);
  // A default is not stored, so that a trial which goes public still gains the stricter one.
  const keepsFactorRule = policy.secondFactor === before.secondFactor;
  const secondFactor = keepsFactorRule ? (await policySetting.read(tx)).secondFactor : policy.secondFactor;
  await policySetting.write(tx, { ...policy, secondFactor });
  await shortenSessionsJob.start(tx, { key: 'all', payload: policy });
  if (before.linkedStaffPins && !policy.linkedStaffPins) {
    const linked = tx.db.selectFrom('users').select('id').where('signInMethod', '!=', 'password');
    await closeSessions(
      tx,
      (row) => row.and([row('method', '=', 'pin'), row('userId', 'in', linked)]),
      'sessionExpired',
    );
  }
  await recordAudit(tx, { action: 'policy.changed', actor, details: policy });
  return policy;
}
