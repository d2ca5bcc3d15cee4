import { recordAudit } from '../audit';
import {
  addressesChanged,
  applyStaffRecord,
  findSamePerson,
  isProtected,
  type StaffEntry,
  type UserRow,
} from '../directory';
import { ApiError, batchesOf, mergeEdit, type TokenActor, type Tx, type UserActor } from '../platform';
import { staysLocal } from '../workCredentials';
import { resourceOf } from './presenters';
import { accessScimPerson, type ScimPerson } from './queries';
import { scimError, type Resource } from './resource';
import { requireSamePerson } from './samePerson';
import { newNamesIn, scimSetting, staffEntryOf } from './staffFields';

const taken = (detail: string) => scimError(409, 'uniqueness', detail);

async function apply(tx: Tx, actor: TokenActor, entry: StaffEntry) {
  const veto = (user: UserRow) =>
    staysLocal(user)
      ? ({ kind: 'problem', message: 'This belongs to a local admin or an external user.' } as const)
      : undefined;
  const outcome = await applyStaffRecord(tx, entry, { source: 'scim', actor, veto });
  if ('message' in outcome) {
    throw outcome.kind === 'problem' && outcome.isIncomplete
      ? scimError(400, 'invalidValue', outcome.message)
      : taken(outcome.message);
  }
  if (entry.status === 'disabled' && outcome.user.status === 'active')
    throw scimError(400, 'mutability', 'This is the last admin, who cannot be disabled.');
  return outcome.user;
}

async function saveLink(tx: Tx, actor: TokenActor, user: UserRow, resource: Resource) {
  const links = tx.db.selectFrom('scimUsers').selectAll();
  const earlier = await links.where('userId', '=', user.id).executeTakeFirst();
  // Single sign-on trusts the external id, so a token must not choose that of someone with power over others.
  const externalId = ((await isProtected(tx, user)) ? earlier?.externalId : resource.externalId) || null;
  const providerName = resource.userName.toLowerCase();
  const rival = await links
    .where('userId', '!=', user.id)
    .where((link) => link.or({ providerName, ...(externalId && { externalId }) }))
    .executeTakeFirst();
  if (rival) throw taken(`Another user has this ${rival.providerName === providerName ? 'userName' : 'externalId'}.`);
  const link = { providerName, externalId, attributes: JSON.stringify(resource), updatedAt: tx.now(), deletedAt: null };
  await tx.db
    .insertInto('scimUsers')
    .values({ userId: user.id, ...link })
    .onConflict((stored) => stored.column('userId').doUpdateSet(link))
    .execute();
  if (externalId !== (earlier?.externalId ?? null))
    await recordAudit(tx, { action: 'credentials.linked', actor, subjectId: user.id, details: { provider: 'scim' } });
  return { ...user, ...link };
}

/** An existing account is linked to the provider if it is surely the same person's. */
export async function createScimUser(tx: Tx, actor: TokenActor, resource: Resource): Promise<ScimPerson> {
  await tx.lock('admins');
  const entry = await staffEntryOf(tx, { active: true, ...resource });
  const match = await findSamePerson(tx, entry);
  if (match.kind === 'same') {
    const links = tx.db.selectFrom('scimUsers').select('userId').where('deletedAt', 'is', null);
    if (await links.where('userId', '=', match.user.id).executeTakeFirst()) throw taken('This user already exists.');
  }
  return saveLink(tx, actor, await apply(tx, actor, entry), resource);
}

/** `change` gives the resource as the provider wants it. */
export async function changeScimUser(
  tx: Tx,
  actor: TokenActor,
  id: string,
  change: (current: Resource) => Resource,
): Promise<ScimPerson> {
  await tx.lock('admins');
  const person = await accessScimPerson(tx, id);
  const before = resourceOf(person);
  const resource = change(before);
  await requireSamePerson(tx, person, before, resource);
  try {
    const user = await apply(tx, actor, { ...(await staffEntryOf(tx, resource, before)), userId: id });
    // Until the provider has said whom it means, its next change must be checked as this one was.
    const isKnown = person.attributes || resource.externalId || newNamesIn(resource, before).length > 0;
    return isKnown ? await saveLink(tx, actor, user, resource) : { ...person, ...user };
  } catch (error) {
    // A leaver is disabled even when the rest of the change cannot be applied.
    if (!(error instanceof ApiError) || resource.active !== false) throw error;
    return { ...person, ...(await apply(tx, actor, { userId: id, status: 'disabled' })) };
  }
}

/** The account stays, disabled. To the provider it is gone, until it creates the same person again. */
export async function deleteScimUser(tx: Tx, actor: TokenActor, id: string): Promise<void> {
  await tx.lock('admins');
  await accessScimPerson(tx, id);
  await apply(tx, actor, { userId: id, status: 'disabled' });
  const marker = { providerName: null, externalId: null, attributes: '{}', updatedAt: tx.now(), deletedAt: tx.now() };
  await tx.db
    .insertInto('scimUsers')
    .values({ userId: id, ...marker })
    .onConflict((stored) => stored.column('userId').doUpdateSet(marker))
    .execute();
}

/** Once a leaver's address is taken from them, a provider that looks for it must not find their account. */
export const releaseLeaversNames = addressesChanged.listen(async ({ db }, { userIds }) => {
  for (const ids of batchesOf(userIds)) {
    const leavers = db.selectFrom('users').select('id').where('id', 'in', ids).where('status', '=', 'disabled');
    await db.updateTable('scimUsers').set({ providerName: null }).where('userId', 'in', leavers).execute();
  }
});

export async function setScimSettings(
  tx: Tx,
  actor: UserActor,
  body: { siteAttribute: string; base?: Record<string, unknown> },
) {
  await tx.lock('scimSettings');
  const settings = mergeEdit(await scimSetting.read(tx), body);
  await scimSetting.write(tx, settings);
  await recordAudit(tx, { action: 'apiToken.scimChanged', actor, details: settings });
  return settings;
}
