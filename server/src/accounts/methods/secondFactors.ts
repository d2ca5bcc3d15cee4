import type { SignInPolicy } from '@muster/contract';
import type { UserRow } from '../../directory';
import { forbidden, type Scope, type Tx } from '../../platform';
import { isAdminOrHelpdesk, needsSecondFactor, readPolicy } from '../policy';
import { authenticatorOf } from './authenticator';
import { passkeysOf } from './passkey';
import { passkeyDomain } from './passkey/relyingParty';

/** What someone has by way of a second factor, set against what the policy asks of them. */
export async function secondFactorsOf(scope: Scope, user: UserRow, knownPolicy?: SignInPolicy) {
  const [app, passkeys, policy] = await Promise.all([
    authenticatorOf(scope, user.id),
    passkeysOf(scope, user.id),
    knownPolicy ?? readPolicy(scope),
  ]);
  const domain = passkeyDomain(scope);
  const hasPasskey = passkeys.some((passkey) => passkey.domain === domain);
  // One that was made for an earlier domain still counts, or moving the server would let the password in alone.
  const isOn = !!app || passkeys.length > 0;
  const needsPasskey = domain !== null && policy.adminsNeedPasskey && isAdminOrHelpdesk(user);
  const isRequired = needsPasskey || needsSecondFactor(policy, user);
  return {
    isOn,
    isRequired,
    hasApp: !!app,
    accepts: { app: !!app && !(needsPasskey && hasPasskey), passkey: hasPasskey },
    /** What they must add before they can have a sign-in. */
    missing: needsPasskey && !hasPasskey ? ('passkey' as const) : isRequired && !isOn ? ('any' as const) : null,
  };
}

/** Call it after removing one. It refuses if the policy needed it, and drops recovery codes that have nothing to recover. */
export async function settleRemoval(tx: Tx, user: UserRow): Promise<void> {
  const { isOn, missing } = await secondFactorsOf(tx, user);
  if (missing)
    throw forbidden(
      `Your organisation requires ${missing === 'any' ? 'a second factor' : 'a passkey'}. Add another first.`,
    );
  if (!isOn) await tx.db.deleteFrom('recoveryCodes').where('userId', '=', user.id).execute();
}

export async function removeSecondFactors({ db }: Tx, userId: string): Promise<void> {
  for (const table of ['secondFactors', 'passkeys', 'recoveryCodes', 'signInTickets'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
}

/** For accounts whose own credentials are taken away, since a passkey opens such an account by itself. */
export async function erasePasskeys({ db }: Tx, userIds: string[]): Promise<void> {
  await db.deleteFrom('passkeys').where('userId', 'in', userIds).execute();
  await db
    .deleteFrom('recoveryCodes')
    .where('userId', 'in', userIds)
    .where('userId', 'not in', db.selectFrom('secondFactors').select('userId').where('userId', 'in', userIds))
    .execute();
}
