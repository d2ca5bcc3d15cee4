import { employeeKeyOf, signInKeyOf, siteKeyOf } from '@muster/contract';
import { recordAudit } from '../../audit';
import { isoTime, type ActorRef, type Scope, type Tx } from '../../platform';
import { createPeople, updatePeople, type NewPerson, type PersonChanges, type PersonUpdate } from '../actions';
import { staffListApplied } from '../hooks';
import { KnownPeople } from '../knownPeople';
import { loadPersonRefs } from '../presenters';
import { holdsRole } from '../queries';
import { findSitesByName, saveSites, type ListedSite } from '../sites';
import type { UserRow } from '../tables';
import type { StaffSource } from './entry';

type PersonChange = { id: string; site?: string } & (
  { kind: 'create'; fields: NewPerson } | { kind: 'update'; fields: PersonChanges }
);
/** Plain data, so that it can be stored until it is applied. */
export type StaffChange = PersonChange | { kind: 'site'; site: ListedSite };

/** An edit is also audited and sent to the person, and other features act on a status, a move and a new site. */
function weightOf(change: StaffChange): number {
  if (change.kind === 'site') return 20;
  if (change.kind === 'create') return change.site ? 2 : 1;
  return change.fields.status || change.site ? 6 : 2;
}

export function batchesOfChanges(changes: StaffChange[], maxWeight: number): StaffChange[][] {
  const batches: StaffChange[][] = [];
  let weight = Infinity;
  for (const change of changes) {
    weight += weightOf(change);
    if (weight > maxWeight) {
      batches.push([]);
      weight = weightOf(change);
    }
    batches.at(-1)!.push(change);
  }
  return batches;
}

/** Who must stay active although a list would disable them: the acting admin, and the admins if none would be left. */
export async function sparedAmong({ db }: Scope, leavingIds: string[], actor: ActorRef): Promise<Set<string>> {
  const leaving = new Set(leavingIds);
  if (leaving.size === 0) return leaving;
  const spared = new Set(actor.id && leaving.delete(actor.id) ? [actor.id] : []);
  const admins = await db
    .selectFrom('users')
    .select('id')
    .where(holdsRole('directoryAdmin'))
    .where('status', '=', 'active')
    .where('expiresAt', 'is', null)
    .execute();
  if (admins.every(({ id }) => leaving.has(id))) for (const { id } of admins) spared.add(id);
  return spared;
}

export const mayEnable = (user: UserRow, { source }: StaffSource) => user.disabledBy === source;

const uniqueKeysOf = ({ email, username, employeeId }: PersonChanges) =>
  [email, username && signInKeyOf(username), employeeId && `ID ${employeeKeyOf(employeeId)}`].filter(Boolean);

/** Returns a function that takes a change's address, username and employee ID, unless someone else has one of them. */
function claimsAmong(known: KnownPeople) {
  const owners = new Map([...known.byId.values()].flatMap((user) => uniqueKeysOf(user).map((key) => [key, user.id])));
  return function claim({ id, fields }: PersonChange): boolean {
    const keys = uniqueKeysOf(fields);
    if (keys.some((key) => (owners.get(key) ?? id) !== id)) return false;
    if (fields.email) owners.delete(known.byId.get(id)?.email);
    for (const key of keys) owners.set(key, id);
    return true;
  };
}

/** What an audit entry says of the names and addresses that a person had, so that they can still be traced. */
export const formerIdentity = (before: UserRow, after: UserRow) => ({
  formerName: before.name === after.name ? undefined : before.name,
  formerEmail: before.email === after.email ? undefined : (before.email ?? undefined),
  formerUsername: before.username === after.username ? undefined : (before.username ?? undefined),
});

async function auditUpdates(tx: Tx, updates: PersonUpdate[], updated: UserRow[], { source, actor }: StaffSource) {
  const managerIds = updates.map(({ changes }) => changes.managerId ?? null);
  const personRef = await loadPersonRefs(tx, managerIds);
  const entries = updates.map(({ before, changes }, at) => {
    const { disabledBy, leavingSource, leavesAt, siteId, managerId, ...fields } = changes;
    const details = {
      ...fields,
      ...formerIdentity(before, updated[at]!),
      site: siteId && updated[at]!.siteName,
      manager: managerId && (personRef(managerId)?.name ?? 'someone new'),
      leavesAt: leavesAt && isoTime(leavesAt),
      source,
    };
    const action = fields.status ? { active: 'enabled', disabled: 'disabled' }[fields.status] : 'changed';
    return { action: `account.${action}`, actor, subjectId: before.id, details };
  });
  await recordAudit(tx, entries);
}

/**
 * Applies a batch of planned changes, in their order, and returns the people whom it wrote.
 * What an admin has done since the plan was made stands: a change that now clashes with it is left out.
 */
export async function applyStaffChanges(tx: Tx, batch: StaffChange[], from: StaffSource): Promise<UserRow[]> {
  const changes = batch.filter((change) => change.kind !== 'site');
  const edits = changes.filter(({ kind }) => kind === 'update');
  const updatedIds = edits.map(({ id }) => id);
  await tx.lock('admins', ...updatedIds.toSorted().map((id) => `person:${id}`));
  await saveSites(
    tx,
    batch.flatMap(({ kind, site }) => (kind === 'site' ? site : [])),
  );
  const sites = await findSitesByName(
    tx,
    changes.flatMap(({ site }) => site ?? []),
  );
  const known = new KnownPeople(tx);
  await known.load('id', updatedIds);
  await known.loadIdentified(changes.flatMap(({ fields }) => [fields.email, fields.username, fields.employeeId]));
  const leavingIds = edits.flatMap(({ id, fields }) => (fields.status === 'disabled' ? id : []));
  const spared = await sparedAmong(tx, leavingIds, from.actor);

  const joiners: NewPerson[] = [];
  const updates: PersonUpdate[] = [];
  for (const change of changes.filter(claimsAmong(known))) {
    const site = change.site ? sites.get(siteKeyOf(change.site)) : undefined;
    const siteId = site?.closedAt === null ? site.id : undefined;
    if (change.kind === 'create') {
      const createdBy = from.actor.kind === 'user' ? from.actor.id : null;
      const disabledBy = change.fields.status === 'disabled' ? from.source : null;
      joiners.push({ id: change.id, disabledBy, createdBy, siteId, ...change.fields });
      continue;
    }
    const before = known.byId.get(change.id);
    if (!before) continue;
    const { status, ...fields } = change.fields;
    const mayDisable = before.status === 'active' && !spared.has(before.id);
    const applies = status && (status === 'active' ? mayEnable(before, from) : mayDisable);
    if (!applies && !siteId && Object.keys(fields).length === 0) continue;
    updates.push({ before, changes: { ...fields, siteId, ...(applies && { status, disabledBy: from.source }) } });
  }
  const updated = await updatePeople(tx, updates);
  const created = await createPeople(tx, joiners);
  await auditUpdates(tx, updates, updated, from);
  await staffListApplied.fire(tx, {
    source: from.source,
    actor: from.actor,
    updates: updates.map(({ before }, at) => ({ before, after: updated[at]! })),
  });
  return [...updated, ...created];
}
