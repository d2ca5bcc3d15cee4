import { recordAudit } from '../audit';
import { applyStaffRecord, findSamePerson, isProtected, isSameName, type StaffEntry, type UserRow } from '../directory';
import { ApiError, mergeEdit, type TokenActor, type Tx, type UserActor } from '../platform';
import { staysLocal } from '../workCredentials';
import { resourceOf } from './presenters';
import { accessScimPerson, type ScimPerson } from './queries';
import { scimError, type Resource } from './resource';
import { scimSetting, staffEntryOf } from './staffFields';

const taken = (detail: string) => scimError(409, 'uniqueness', detail);

async function apply(tx: Tx, actor: TokenActor, entry: StaffEntry) {
  const veto = (user: UserRow) =>
    staysLocal(user)
      ? ({ kind: 'problem', message: 'This belongs to a local admin or an external user.' } as const)
      : undefined;
  const outcome = await applyStaffRecord(tx, entry, { source: 'scim', actor, veto });
  if ('message' in outcome) {
    throw /is needed|needs a name/.test(outcome.message)
      ? scimError(400, 'invalidValue', outcome.message)
      : taken(outcome.message);
  }
  if (entry.status === 'disabled' && outcome.user.status === 'active')
    throw scimError(400, 'mutability', 'This is the last admin, who cannot be disabled.');
  return outcome.user;
}

/** A leaver is disabled even when the rest of the change cannot be applied. */
const applyOrOnlyDisable = (tx: Tx, actor: TokenActor, userId: string, entry: StaffEntry) =>
  apply(tx, actor, { ...entry, userId }).catch((error: unknown) => {
    if (!(error instanceof ApiError) || entry.status !== 'disabled') throw error;
    return apply(tx, actor, { userId, status: 'disabled' });
  });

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

/** Someone who is already here is taken on if they are surely the same person. */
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

/** A provider finds people by address, so its first change may be meant for someone who was given a leaver's address. */
async function isSurelySamePerson(tx: Tx, person: ScimPerson, { name, employeeId }: StaffEntry, statesId: boolean) {
  if (person.attributes) return true;
  if (!person.email) return !employeeId && (statesId || !name || isSameName(name, person.name));
  const identity = { email: person.email, name, employeeId: employeeId ?? (statesId ? person.employeeId! : undefined) };
  const match = await findSamePerson(tx, identity);
  return match.kind === 'same' && match.user.id === person.id;
}

/** `change` gives the resource as the provider wants it. `body` is its request. */
export async function changeScimUser(
  tx: Tx,
  actor: TokenActor,
  { id, body }: { id: string; body: object },
  change: (current: Resource) => Resource,
): Promise<ScimPerson> {
  await tx.lock('admins');
  const person = await accessScimPerson(tx, id);
  const before = resourceOf(person);
  const resource = change(before);
  const entry = await staffEntryOf(tx, resource, before);
  const statesId = !!person.employeeId && /employeeNumber/i.test(JSON.stringify(body));
  if (!(await isSurelySamePerson(tx, person, entry, statesId)))
    throw taken(
      `This account is ${person.name}'s, and may not be the same person's. An admin can rename it or change its address.`,
    );
  return saveLink(tx, actor, await applyOrOnlyDisable(tx, actor, id, entry), resource);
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
