import { MAX_REVIEWS, type PreviewedEntry, type SyncCounts, type SyncPreview } from '@muster/contract';
import { describeOutcome, isAccepted, isMoving, parseStaffFields, planStaff } from '../../directory';
import { presentReviews, reasonToHold } from '../../directory';
import type { AcceptedOutcome, RejectedOutcome, StaffEntry, UserRow } from '../../directory';
import { eachRow, yieldingBatches, type ActorRef, type Scope } from '../../platform';
import { staysLocal } from '../links';
import { SYNC_TIMEOUT_MS, withDirectory } from './connection';
import { findByIds, findPeople, hasLeft, type LdapPerson } from './entries';
import { ldapAuthority, type LdapConnection } from './settings';

const KEPT_LOCAL: RejectedOutcome = { kind: 'problem', message: 'This account keeps its Muster password.' };

/** The accounts that are linked to the directory, each with its entry's id. */
async function loadLinked({ db }: Scope, { settings }: LdapConnection) {
  // As a join, PostgreSQL compares every person with every link until it has noticed that a sync has added them.
  const everyone = db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'employeeId', 'status', 'isExternal', 'roles', 'signInMethod'])
    .select(({ selectFrom }) =>
      selectFrom('workLinks')
        .select('subject')
        .whereRef('workLinks.userId', '=', 'users.id')
        .where((link) => link.and(ldapAuthority(settings)))
        .as('subject'),
    );
  const linked = [];
  for await (const { subject, ...account } of eachRow(everyone, 1000))
    if (subject) linked.push({ ...account, subject });
  return linked;
}

/** Paging can miss an entry that moves meanwhile, so whoever seems to have left is looked up once more. */
const readDirectory = (connection: LdapConnection, expectedIds: string[], now: number) =>
  withDirectory(connection, SYNC_TIMEOUT_MS, async (client) => {
    const entries = await findPeople(client, connection.settings);
    const seen = new Set(entries.map(({ id }) => id));
    const missing = expectedIds.filter((id) => !seen.has(id));
    return entries.concat(await findByIds(client, connection.settings, missing)).filter((it) => !hasLeft(it, now));
  });

const previewed = ({ name, dn, email }: LdapPerson, note: string): PreviewedEntry => ({
  name: name || dn,
  email,
  note,
});

/** Sets apart the entries that are not valid, and turns the others into entries of a staff list. */
async function screenEntries(found: LdapPerson[], userIds: Map<string, string>, idAttribute: string) {
  const uses = new Map<string, number>();
  for (const { id } of found) uses.set(id, (uses.get(id) ?? 0) + 1);
  const valid: { person: LdapPerson; entry: StaffEntry }[] = [];
  const problems: PreviewedEntry[] = [];

  function fieldsOf(person: LdapPerson) {
    if (!person.id) return `It has no usable ${idAttribute}.`;
    return uses.get(person.id)! > 1 ? `Another entry has the same ${idAttribute}.` : parseStaffFields(person);
  }
  for await (const batch of yieldingBatches(found)) {
    for (const person of batch) {
      const fields = fieldsOf(person);
      const known = { userId: userIds.get(person.id), status: 'active', leaves: person.leavesAt } as const;
      if (typeof fields === 'string') problems.push(previewed(person, fields));
      else valid.push({ person, entry: { ...fields, ...known } });
    }
  }
  // Linked people come first, so that a newer entry which repeats an address is the one reported.
  valid.sort((a, b) => Number(!a.entry.userId) - Number(!b.entry.userId));
  return { valid, problems, presentIds: uses };
}

function describeChange(outcome: AcceptedOutcome, method: string): string {
  const { before, entry } = outcome;
  const signIn = entry.userId
    ? before?.signInMethod !== method && 'Signs in another way'
    : before && `Linked${before.signInMethod === 'password' ? '; any Muster password is erased' : ''}`;
  return [signIn, ...describeOutcome(outcome)].filter(Boolean).join(' · ');
}

export type SyncPlan = Awaited<ReturnType<typeof planSync>>;

/** Compares the directory with the accounts, and changes nothing. An entry that is disabled or expired counts as absent. */
export async function planSync(scope: Scope, connection: LdapConnection, actor: ActorRef) {
  const { trustEmail, signInMethod, attributes } = connection.settings;
  const linked = await loadLinked(scope, connection);
  const subjects = new Map(linked.map(({ id, subject }) => [id, subject]));
  const synced = linked.filter((account) => account.status === 'active' && !staysLocal(account));
  const expectedIds = synced.map(({ subject }) => subject);
  const found = await readDirectory(connection, expectedIds, scope.now());
  const userIds = new Map(linked.map(({ id, subject }) => [subject, id]));
  const { valid, problems, presentIds } = await screenEntries(found, userIds, attributes.id);

  function veto(user: UserRow, entry: StaffEntry): RejectedOutcome | undefined {
    if (staysLocal(user)) return KEPT_LOCAL;
    const subject = subjects.get(user.id);
    if (entry.userId || !subject) return undefined;
    const message = `${user.name} has this ${user.email === entry.email ? 'address' : 'employee ID'} and is linked to another entry.`;
    return presentIds.has(subject) ? { kind: 'problem', message } : { kind: 'review', message, candidates: [user] };
  }
  const plan = await planStaff(
    scope,
    // Existing accounts change their method when they are linked, which also erases their password.
    valid.map(({ entry }) => Object.assign(entry, { signInMethod })),
    {
      source: 'sync',
      actor,
      trustsAddress: trustEmail,
      veto,
      placeOf: (at) => valid[at]!.person.dn,
      findAbsent: async () => synced.filter(({ subject }) => !presentIds.has(subject)),
    },
  );

  const leavers = plan.absent.map(({ name, email, employeeId }) => ({
    name,
    email: email ?? '',
    note: employeeId ?? '',
  }));
  const entries: SyncPreview['entries'] = {
    joiners: [],
    changes: [],
    moves: [],
    leavers,
    stayDisabled: [],
    problems,
    notes: [],
  };
  const reviews: SyncPreview['reviews'] = [];
  /** The entry's id for each account that is to be linked. */
  const newLinks = new Map<string, string>();
  let unchanged = 0;

  function addProblem(person: LdapPerson, entry: StaffEntry, outcome: RejectedOutcome) {
    const own = outcome.kind === 'review' ? presentReviews(entry, outcome.candidates) : [];
    const [first] = own.map(({ holder, holdsAddress }) => ({
      entryId: person.id,
      userId: holder.id,
      name: holder.name,
      holdsAddress,
    }));
    problems.push({ ...previewed(person, outcome.message), review: first });
    if (reviews.length + own.length <= MAX_REVIEWS) reviews.push(...own.map((it) => ({ ...it, entryId: person.id })));
  }

  function addAccepted(person: LdapPerson, outcome: AcceptedOutcome) {
    const { kind, id, entry, before, fields, notes } = outcome;
    const isLinked = !!entry.userId && before?.signInMethod === signInMethod;
    if (!isLinked) newLinks.set(id, person.id);
    const list = (name: keyof typeof entries) =>
      entries[name].push(previewed(person, describeChange(outcome, signInMethod)));
    const staysDisabled = before?.status === 'disabled' && !fields.status;
    if (staysDisabled) list('stayDisabled');
    if (kind === 'created') list('joiners');
    else if (kind === 'updated' || !isLinked) list('changes');
    else if (!staysDisabled) unchanged++;
    if (isMoving(outcome)) list('moves');
    entries.notes.push(...notes.map((note) => previewed(person, note)));
  }

  for await (const batch of yieldingBatches([...plan.outcomes.entries()])) {
    for (const [at, outcome] of batch) {
      const { person, entry } = valid[at]!;
      if (outcome === KEPT_LOCAL) unchanged++;
      else if (isAccepted(outcome)) addAccepted(person, outcome);
      else addProblem(person, entry, outcome);
    }
  }
  // A preview shows only the first problems, and these can be settled there.
  problems.sort((a, b) => Number(!a.review) - Number(!b.review));
  const sizes = Object.entries(entries).map(([name, list]) => [name, list.length]);
  const counts: SyncCounts = { found: found.length, unchanged, ...Object.fromEntries(sizes) };
  const warning =
    found.length === 0
      ? 'The directory returned nobody. Check the base DN and the filter.'
      : reasonToHold(plan, synced.length, 'linked people');
  const leaverIds = plan.absent.map(({ id }) => id).sort();
  return { changes: plan.changes, sites: plan.sites, newLinks, leaverIds, entries, reviews, counts, warning };
}
