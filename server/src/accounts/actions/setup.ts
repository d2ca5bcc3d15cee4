import { DAY } from '@muster/contract';
import { recordAudit } from '../../audit';
import { createPeople, findBySignInName, rolesOf, updatePerson } from '../../directory';
import { appLink, forbidden, SYSTEM, type Context, type Scope, type Tx } from '../../platform';
import { unlockAccount } from '../failures';
import { hashPassword } from '../methods/password/hashing';
import { requireStrong } from '../methods/password/rules';
import { erasePinsAndBadges } from '../methods/pin';
import { removeSecondFactors } from '../methods/secondFactors';
import { organisationSetting } from '../policy';
import type { Device } from '../sessions/devices';
import { readToken, signToken } from '../sessions/tokens';
import { setPassword } from './credentials';
import { nextStep } from './signIn';

/** Someone who signs in with work credentials has no password here, but has signed in. */
export const needsSetup = async ({ db }: Scope) =>
  !(await db.selectFrom('passwords').select('userId').limit(1).executeTakeFirst()) &&
  !(await db.selectFrom('users').select('id').where('lastSignInAt', 'is not', null).limit(1).executeTakeFirst());

/** While nobody can sign in, a link that creates the first admin. The token is in the fragment, out of any proxy's log. */
export const setupLink = async (scope: Scope) =>
  (await needsSetup(scope)) ? appLink(scope, `/setup#token=${await signToken(scope, 'setup', 'first', DAY)}`) : null;

/** Clears everything that could keep an existing account out. */
export async function createOrRecoverAdmin(
  tx: Tx,
  { email, name, hash }: { email: string; name: string; hash: string },
) {
  const existing = await findBySignInName(tx, email);
  const roles = JSON.stringify([...new Set([...(existing ? rolesOf(existing) : []), 'directoryAdmin'])]);
  const wayIn = { status: 'active', disabledBy: null, expiresAt: null, signInMethod: 'password' } as const;
  const admin = existing
    ? await updatePerson(tx, existing, { name, roles, ...wayIn })
    : (await createPeople(tx, [{ email, name, roles }]))[0]!;
  await setPassword(tx, admin.id, hash);
  await removeSecondFactors(tx, admin.id);
  await erasePinsAndBadges(tx, [admin.id]);
  await unlockAccount(tx, admin.id);
  await tx.db.deleteFrom('signInFailures').where('userId', 'is', null).execute();
  const action = existing ? 'role.adminRecovered' : 'role.adminCreated';
  await recordAudit(tx, { action, actor: SYSTEM, subjectId: admin.id });
  return admin;
}

export async function completeSetup(
  ctx: Context,
  form: { token: string; organisation: string; name: string; email: string; password: string },
  device: Device,
) {
  const spent = () =>
    forbidden('Muster is already set up, so this link no longer works. Sign in instead.', 'alreadySetUp');
  if (!(await needsSetup(ctx))) throw spent();
  if ((await readToken(ctx, 'setup', form.token))?.expired !== false) {
    throw forbidden('This set-up link is incomplete or has expired. Restart the server for a new one.');
  }
  await requireStrong(ctx, form.password, form, 'password');
  const hash = await hashPassword(form.password);
  return ctx.write(async (tx) => {
    await tx.lock('setup');
    if (!(await needsSetup(tx))) throw spent();
    await organisationSetting.write(tx, { name: form.organisation });
    return nextStep(tx, await createOrRecoverAdmin(tx, { ...form, hash }), device, {
      method: 'password',
      isFresh: true,
    });
  });
}
