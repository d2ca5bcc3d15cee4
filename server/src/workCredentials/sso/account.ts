import { emailSchema, employeeIdSchema, profileFields } from '@muster/contract';
import { requireActive } from '../../accounts';
import { recordAudit } from '../../audit';
import { accessPerson, findSamePerson } from '../../directory';
import { forbidden, SYSTEM, type Context, type Scope } from '../../platform';
import { findLink, linkAccounts, staysLocal } from '../links';
import type { Identity } from './flow';

const REFUSALS = {
  'no account': 'There is no Muster account for you yet. Ask your administrator.',
  'not surely theirs': 'Muster cannot be sure which account is yours. Ask your administrator.',
  'local account': 'This account signs in with its Muster password.',
  'linked elsewhere': 'This account is linked to another work identity. Ask your administrator.',
};

async function trustedClaims({ settings, subject, claims: readClaims }: Identity) {
  const claims = await readClaims();
  const valueOf = (name: string) => (['string', 'number'].includes(typeof claims[name]) ? String(claims[name]) : '');
  // Okta may leave `email_verified` out, so only a stated "no" overrides the admin's trust.
  const isUnverified = settings.emailClaim === 'email' && String(claims.email_verified) === 'false';
  return {
    // What SCIM calls the external id is the subject at Okta, and the object id at Entra.
    externalIds: [subject, valueOf('oid')],
    employeeId: employeeIdSchema.safeParse(valueOf(settings.employeeIdClaim)).data,
    name: profileFields.shape.name.safeParse(valueOf('name')).data,
    email: isUnverified ? undefined : emailSchema.safeParse(valueOf(settings.emailClaim)).data,
  };
}
type Claimed = Partial<Awaited<ReturnType<typeof trustedClaims>>>;

async function provisionedAs({ db }: Scope, externalIds: string[]) {
  const links = db.selectFrom('scimUsers').select('userId').where('externalId', 'in', externalIds);
  return (await links.executeTakeFirst())?.userId;
}

/** The account of a verified identity: by issuer and subject, or by a trusted claim the first time. It creates none. */
export async function accountOf(ctx: Context, identity: Identity): Promise<string> {
  const { issuer: authority, subject } = identity;
  const issuer = { provider: 'oidc', authority } as const;
  const { externalIds = [subject], ...claimed }: Claimed = (await findLink(ctx, { ...issuer, subject }))
    ? {}
    : await trustedClaims(identity);

  const outcome = await ctx.write(async (tx) => {
    async function refuse(reason: keyof typeof REFUSALS, subjectId?: string, doubt?: string) {
      const details = { reason, doubt, method: 'oidc', ...claimed };
      await recordAudit(tx, { action: 'signIn.failed', actor: SYSTEM, subjectId, details });
      return forbidden(REFUSALS[reason], 'ssoNoAccount');
    }
    const linked = await findLink(tx, { ...issuer, subject });
    const match = linked
      ? undefined
      : await findSamePerson(tx, { ...claimed, userId: await provisionedAs(tx, externalIds) });
    if (match?.kind === 'unsure') return refuse('not surely theirs', match.candidates[0]!.id, match.reason);
    const userId = match?.kind === 'same' ? match.user.id : linked?.userId;
    if (!userId) return refuse('no account');
    const user = await accessPerson(tx, userId);
    const link = await findLink(tx, { ...issuer, userId });
    if (staysLocal(user)) return refuse('local account', userId);
    if (link && link.subject !== subject) return refuse('linked elsewhere', userId);
    requireActive(tx, user);
    if (!link || user.signInMethod === 'password') {
      const method = user.signInMethod === 'ldap' ? 'ldap' : 'oidc';
      await linkAccounts(tx, { ...issuer, method, actor: { kind: 'user', id: userId } }, [{ userId, subject }]);
    }
    return userId;
  });
  if (typeof outcome !== 'string') throw outcome;
  return outcome;
}
