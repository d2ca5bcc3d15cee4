import { employeeKeyOf, signInKeyOf } from '@muster/contract';
import { forEachYielding, yieldingBatches, newId, type Scope } from '../../platform';
import type { PersonChanges } from '../actions';
import type { KnownPeople } from '../knownPeople';
import { protectedAmong } from '../queries';
import { matchPerson } from '../samePerson';
import type { UserRow } from '../tables';
import { mayEnable } from './changes';
import { isAccepted } from './entry';
import type { AcceptedOutcome, RejectedOutcome, StaffEntry, StaffOutcome, StaffSource } from './entry';

export interface AccountRules extends StaffSource {
  /** Whether an address alone may match an account. If not, such an entry goes to review. */
  trustsAddress: boolean;
  /** How a message names an earlier entry, such as "line 4". */
  placeOf(index: number): string;
  /** The caller's own reason, if it has one, why an entry may not have the account that it points to. */
  veto?(user: UserRow, entry: StaffEntry): RejectedOutcome | undefined;
}

const problem = (message: string) => ({ kind: 'problem', message }) as const;
const incomplete = (message: string) => ({ ...problem(message), isIncomplete: true });

function profileChanges(entry: StaffEntry, before?: UserRow): PersonChanges {
  const fields: PersonChanges = {};
  for (const field of ['email', 'name', 'title', 'department'] as const) {
    if (entry[field] !== undefined && entry[field] !== before?.[field]) fields[field] = entry[field];
  }
  const { employeeId } = entry;
  if (employeeId && !(before?.employeeId && employeeKeyOf(employeeId) === employeeKeyOf(before.employeeId))) {
    fields.employeeId = employeeId;
  }
  const username = entry.username && signInKeyOf(entry.username);
  if (username && username !== before?.usernameKey && username !== entry.email) fields.username = entry.username;
  return fields;
}

/** Finds each entry's account. `accepted` is in an order in which an address is given up before it is taken. */
async function matchEntries(scope: Scope, known: KnownPeople, entries: StaffEntry[], rules: AccountRules) {
  const matchOf = (entry: StaffEntry) =>
    matchPerson(known, entry, {
      trustsAddress: rules.trustsAddress,
      wouldEnable: (user) => entry.status === 'active' && mayEnable(user, rules),
      now: scope.now(),
    });
  /** The entry that is each account's own. One that has its ID comes before one that has only its address. */
  const ownEntries = new Map<string, { entry: StaffEntry; by: 'id' | 'address' }>();
  const readdressed: UserRow[] = [];
  for await (const batch of yieldingBatches(entries)) {
    for (const entry of batch) {
      const match = matchOf(entry);
      if (match.kind !== 'same') continue;
      const { user, by } = match;
      if (!ownEntries.has(user.id) || (by === 'id' && ownEntries.get(user.id)!.by !== 'id')) {
        ownEntries.set(user.id, { entry, by });
      }
      if (entry.email && entry.email !== user.email) readdressed.push(user);
    }
  }
  const guarded = await protectedAmong(scope, rules.source === 'sync' ? [] : readdressed);
  const isAnothers = (user: UserRow | undefined, entry: StaffEntry) =>
    (ownEntries.get(user?.id ?? '')?.entry ?? entry) !== entry;

  function decide(entry: StaffEntry): StaffOutcome {
    const { email, employeeId, userId } = entry;
    if (!email && !employeeId && !userId) return incomplete('An e-mail address or an employee ID is needed.');
    const match = matchOf(entry);
    const candidates = match.kind === 'same' ? [match.user] : match.kind === 'unsure' ? match.candidates : [];
    const before = candidates.length === 1 && !isAnothers(candidates[0], entry) ? candidates[0] : undefined;
    const vetoed = before && rules.veto?.(before, entry);
    if (vetoed) return vetoed;
    if (match.kind === 'unsure' && (before || candidates.length > 1)) {
      return { kind: 'review', message: `${match.reason}. Review whether this is the same person.`, candidates };
    }
    const fields = profileChanges(entry, before);
    const [idHolder] = known.withEmployeeId(fields.employeeId ?? undefined);
    if (idHolder) return problem(`The employee ID ${employeeId} belongs to ${idHolder.name}.`);
    const holder = fields.email && known.withSignInName(fields.email);
    if (holder && holder !== before) return problem(`${email} belongs to ${holder.name}, who has another account.`);
    const notes = [...(entry.notes ?? [])];
    if (!before) {
      return entry.name
        ? { kind: 'created', id: newId(), entry, fields, notes }
        : incomplete('A new person needs a name.');
    }
    // Reset links go to the address, so changing it asks the admin for their password, which a list cannot do.
    if (fields.email && guarded.has(before.id)) {
      const message = `${before.name} holds a role or is a lead, so change their address on their own page.`;
      if (entry.status !== 'disabled') return problem(message);
      delete fields.email;
    }
    return { kind: 'updated', id: before.id, entry, before, fields, notes };
  }

  const outcomes: StaffOutcome[] = [];
  const accepted: AcceptedOutcome[] = [];
  /** Entries whose address is held by an account that a later entry may yet move away. */
  const waitingFor = new Map<string | null | undefined, number>();

  /** Returns the entry that was waiting for the address that this one gives up, if any. */
  function settle(at: number): number | undefined {
    const outcome = (outcomes[at] = decide(entries[at]!));
    if (!isAccepted(outcome)) return void waitingFor.set(entries[at]!.email, at);
    accepted.push(outcome);
    const givenUp = outcome.fields.email && outcome.before?.email;
    return givenUp && known.byAddress.delete(givenUp) ? waitingFor.get(givenUp) : undefined;
  }

  const firstWith = new Map<string, number>();
  function repeatIn(entry: StaffEntry, at: number): string | undefined {
    const { email, employeeId } = entry;
    const [twin, ...others] = known.withEmployeeId(employeeId);
    const idKey = employeeId && (twin && others.length === 0 ? twin.id : `ID ${employeeKeyOf(employeeId)}`);
    const repeated = [email, idKey].find((key) => firstWith.has(key!));
    if (repeated) {
      const what = repeated === email ? email : `The employee ID ${employeeId}`;
      return `${what} is already on ${rules.placeOf(firstWith.get(repeated)!)}.`;
    }
    // The address stays free for its owner's own entry, wherever that stands.
    const holder = known.byAddress.get(email!);
    const isKeptByOwner = isAnothers(holder, entry) && ownEntries.get(holder!.id)!.entry.email === email;
    for (const key of [!isKeptByOwner && email, idKey]) if (key) firstWith.set(key, at);
  }

  for await (const batch of yieldingBatches([...entries.keys()])) {
    for (const at of batch) {
      const message = repeatIn(entries[at]!, at);
      if (message) outcomes[at] = problem(message);
      else for (let next: number | undefined = at; next !== undefined;) next = settle(next);
    }
  }
  return { outcomes, accepted };
}

/** A username and an employee ID lead to an account, so a list cannot replace those of a role holder or a lead. */
async function keepProtectedNames(scope: Scope, accepted: AcceptedOutcome[], { source, actor }: StaffSource) {
  if (source === 'sync') return;
  const renamed = accepted.filter(({ before, fields }) => before && (fields.username || fields.employeeId));
  const guarded = await protectedAmong(
    scope,
    renamed.map(({ before }) => before!),
  );
  for (const { id, before, fields, notes } of renamed) {
    for (const [field, label] of [
      ['username', 'username'],
      ['employeeId', 'employee ID'],
    ] as const) {
      if (!guarded.has(id) || !fields[field] || (actor.kind !== 'token' && !before![field])) continue;
      delete fields[field];
      notes.push(`${before!.name} holds a role or is a lead, so change their ${label} on their own page.`);
    }
  }
}

/** Keeps only the usernames that are free. The employee ID then serves those who have none, if it is free too. */
async function planUsernames(known: KnownPeople, accepted: AcceptedOutcome[]) {
  const claims = new Map<string, AcceptedOutcome>();
  await forEachYielding(accepted, (outcome) => outcome.fields.email && claims.set(outcome.fields.email, outcome));
  function claim(name: string, outcome: AcceptedOutcome): boolean {
    const key = signInKeyOf(name);
    if (((claims.get(key) ?? known.withSignInName(name))?.id ?? outcome.id) !== outcome.id) return false;
    claims.set(key, outcome);
    return true;
  }
  await forEachYielding(accepted, (outcome) => {
    const { fields, notes } = outcome;
    if (!fields.username || claim(fields.username, outcome)) return;
    notes.push(`The username ${fields.username} is someone else's, so it is passed over.`);
    delete fields.username;
  });
  await forEachYielding(accepted, (outcome) => {
    const { fields, before } = outcome;
    if (!fields.employeeId || fields.username || before?.username) return;
    fields.username = claim(fields.employeeId, outcome) ? fields.employeeId : null;
  });
}

/** Decides who each entry is, and the changes to their names, address, title and department. */
export async function planAccounts(scope: Scope, known: KnownPeople, entries: StaffEntry[], rules: AccountRules) {
  const { outcomes, accepted } = await matchEntries(scope, known, entries, rules);
  await keepProtectedNames(scope, accepted, rules);
  await planUsernames(known, accepted);
  const cannotSignIn = (outcome: StaffOutcome) =>
    outcome.kind === 'created' && !outcome.fields.email && !outcome.fields.username;
  const nameless = problem(
    "This person has no address, and their employee ID is someone else's username. Add a username.",
  );
  return {
    outcomes: outcomes.map((outcome) => (cannotSignIn(outcome) ? nameless : outcome)),
    accepted: accepted.filter((outcome) => !cannotSignIn(outcome)),
  };
}
