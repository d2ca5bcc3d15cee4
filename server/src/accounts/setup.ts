import { DAY } from '@muster/contract';
import { z } from 'zod';
import { recordAudit } from '../audit';
import { createPeople, rolesOf, updatePerson } from '../directory';
import { appLink, defineSetting, forbidden, type Context, type Scope, type Tx } from '../platform';
import { hashPassword, setPassword } from './passwords';
import { startSession } from './sessions';
import { readToken, signToken } from './tokens';

export const organisationSetting = defineSetting('organisation', z.object({ name: z.string().default('Muster') }));

export const needsSetup = async ({ db }: Scope) =>
  !(await db.selectFrom('passwords').select('userId').limit(1).executeTakeFirst());

/** While nobody can sign in, a link that creates the first admin. The token is in the fragment, out of any proxy's log. */
export const setupLink = async (scope: Scope) =>
  (await needsSetup(scope)) ? appLink(scope, `/setup#token=${signToken(scope, 'setup', 'first', DAY)}`) : null;

export async function createOrRecoverAdmin(
  tx: Tx,
  { email, name, hash }: { email: string; name: string; hash: string },
) {
  const existing = await tx.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  const roles = JSON.stringify([...new Set([...(existing ? rolesOf(existing) : []), 'directoryAdmin'])]);
  const admin = existing
    ? await updatePerson(tx, existing, { name, roles, status: 'active', expiresAt: null })
    : (await createPeople(tx, [{ email, name, roles }]))[0]!;
  await setPassword(tx, admin.id, hash);
  await recordAudit(tx, { action: existing ? 'admin.recovered' : 'admin.created', actorId: null, subjectId: admin.id });
  return admin;
}

export async function completeSetup(
  ctx: Context,
  form: { token: string; organisation: string; name: string; email: string; password: string },
) {
  const spent = () => forbidden('This set-up link has been used or has expired. Restart the server for a new one.');
  if (readToken(ctx, 'setup', form.token)?.expired !== false) throw spent();
  const hash = await hashPassword(form.password);
  return ctx.write(async (tx) => {
    await tx.lock('setup');
    if (!(await needsSetup(tx))) throw spent();
    await organisationSetting.write(tx, { name: form.organisation });
    return startSession(tx, await createOrRecoverAdmin(tx, { ...form, hash }));
  });
}
