import { MAX_UNATTENDED_PERCENT } from '@muster/contract';
import { DateTime } from 'luxon';
import { flag, forEachYielding, newId, type Scope } from '../../platform';
import { countPeople } from '../counts';
import { KnownPeople } from '../knownPeople';
import type { UserRow } from '../tables';
import { mayEnable, sparedAmong, type StaffChange } from './changes';
import {
  isLeaving,
  isMoving,
  type AcceptedOutcome,
  type StaffEntry,
  type StaffOutcome,
  type StaffSource,
} from './entry';
import { planAccounts, type AccountRules } from './planAccounts';
import { planManagers } from './planManagers';
import { groupBySite, planSites } from './planSites';

export type Leaver = Pick<UserRow, 'id' | 'name' | 'email' | 'employeeId'>;

interface StaffRules extends AccountRules {
  /** Active people to disable besides those whom an entry disables. */
  findAbsent?(outcomes: StaffOutcome[]): Promise<Leaver[]>;
}

async function loadKnown(scope: Scope, entries: StaffEntry[]): Promise<KnownPeople> {
  const known = new KnownPeople(scope);
  // For a list that names much of the directory, reading everyone in order is quicker than looking each up.
  if (entries.length > 1 && (await countPeople(scope, {})) < 3 * entries.length) await known.loadEveryone();
  await known.load(
    'id',
    entries.map(({ userId }) => userId),
  );
  await known.loadIdentified(entries.flatMap(({ email, username, employeeId }) => [email, username, employeeId]));
  return known;
}

/** A leaving date is the last day of work, and ends at midnight at the person's site. */
const momentOf = (leaves: string | number | null, zone = 'UTC') =>
  typeof leaves === 'string' ? DateTime.fromISO(leaves, { zone }).plus({ days: 1 }).toMillis() : leaves;

function planStatus({ entry, before, fields }: AcceptedOutcome, from: StaffSource, now: number, zone?: string) {
  const stored = before?.leavesAt ?? null;
  const listed = entry.leaves === undefined ? stored : momentOf(entry.leaves, zone);
  const mayChange = before?.leavingSource === from.source || (listed ?? Infinity) < (stored ?? Infinity);
  const leavesAt = mayChange ? listed : stored;
  if (leavesAt !== stored) Object.assign(fields, { leavesAt, leavingSource: leavesAt === null ? null : from.source });

  const hasPassed = (moment: number | null) => moment !== null && moment <= now;
  const wanted = hasPassed(leavesAt) ? 'disabled' : (entry.status ?? (hasPassed(stored) ? 'active' : undefined));
  const changes = wanted === 'disabled' ? before?.status !== 'disabled' : wanted && before && mayEnable(before, from);
  if (changes) fields.status = wanted;
}

function changeOf({ id, before, entry, fields, site }: AcceptedOutcome): StaffChange {
  if (before) return { kind: 'update', id, fields, site };
  const { name, signInMethod, isExternal = false } = entry;
  return { kind: 'create', id, fields: { ...fields, name: name!, signInMethod, isExternal: flag(isExternal) }, site };
}

/**
 * Works out what a list of staff would change, and changes nothing. `outcomes` answers the entries one by one,
 * `changes` is in the order to apply, and `absent` is who would be disabled for not being on the list.
 */
export async function planStaff(scope: Scope, entries: StaffEntry[], rules: StaffRules) {
  const known = await loadKnown(scope, entries);
  const { outcomes, accepted } = await planAccounts(scope, known, entries, rules);
  const grouped = await groupBySite(scope, accepted);
  // Ids in the order of writing keep a batch on few pages of the store. Nothing refers to a new id yet.
  const placed = grouped.flatMap(({ people, timeZone }) => people.map((outcome) => ({ outcome, timeZone })));
  const zones = new Map<AcceptedOutcome, string>();
  await forEachYielding(placed, ({ outcome, timeZone }) => {
    if (!outcome.before) outcome.id = newId();
    if (timeZone) zones.set(outcome, timeZone);
  });
  await forEachYielding(accepted, (outcome) => planStatus(outcome, rules, scope.now(), zones.get(outcome)));
  const unlisted = (await rules.findAbsent?.(outcomes)) ?? [];
  const leaverIds = [...accepted.filter(isLeaving), ...unlisted].map(({ id }) => id);
  const spared = await sparedAmong(scope, leaverIds, rules.actor);
  for (const { id, fields } of accepted)
    if (spared.has(id)) fields.status = fields.leavesAt = fields.leavingSource = undefined;
  const sites = await planSites(scope, grouped);
  await planManagers(known, accepted);

  await forEachYielding(accepted, (outcome) => {
    const isChanged = outcome.site || Object.values(outcome.fields).some((value) => value !== undefined);
    if (!isChanged) outcome.kind = 'unchanged';
  });
  // New addresses go first and keep their order, since one may wait for another to be given up. The rest go site by
  // site, so that a batch touches few groups.
  const readdressed = accepted.filter(({ before, fields }) => before && fields.email);
  const ordered = new Map<AcceptedOutcome, StaffChange>();
  await forEachYielding([...readdressed, ...placed.map(({ outcome }) => outcome), ...accepted], (outcome) => {
    if (outcome.kind !== 'unchanged' && !ordered.has(outcome)) ordered.set(outcome, changeOf(outcome));
  });
  const absent = unlisted.filter(({ id }) => !spared.has(id));
  const changes: StaffChange[] = [
    ...sites.map(({ site }) => ({ kind: 'site', site }) as const),
    ...ordered.values(),
    ...absent.map(({ id }) => ({ kind: 'update', id, fields: { status: 'disabled' } }) as const),
  ];
  return {
    outcomes,
    changes,
    absent,
    leaving: accepted.filter(isLeaving),
    moving: accepted.filter(isMoving),
    sites: sites.map(({ site, ...change }) => change),
  };
}
export type StaffPlan = Awaited<ReturnType<typeof planStaff>>;

/** Why a run that nobody watches must wait for an admin, if it must. `whom` names the `total` people that it covers. */
export function reasonToHold({ absent, leaving, moving }: StaffPlan, total: number, whom: string): string | null {
  const counts = { disable: absent.length + leaving.length, move: moving.length };
  const tooMany = Object.entries(counts).filter(([, count]) => count * 100 > total * MAX_UNATTENDED_PERCENT);
  if (tooMany.length === 0) return null;
  const effects = tooMany.map(([verb, count]) => `${verb} ${count.toLocaleString('en')}`).join(' and ');
  return `This would ${effects} of ${total.toLocaleString('en')} ${whom}, which is over ${MAX_UNATTENDED_PERCENT}%.`;
}
