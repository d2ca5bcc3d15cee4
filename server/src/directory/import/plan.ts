import { DAY } from '@muster/contract';
import { flag, groupInTurns, inTurns, newId, type Scope } from '../../platform';
import type { PersonChanges } from '../actions';
import { loadKnown } from './knownPeople';
import { wordsOf } from '../names';
import { rolesOf } from '../queries';
import { disabling, mayEnable, sparedAmong, type StaffChange, type StaffSource } from './changes';
import type { UserRow } from '../tables';

/** For this long, the same name at the same address is taken to be the same person coming back. */
const RETURN_BY_ADDRESS_MS = 30 * DAY;
/** This much of an id is shared by accounts made in the same millisecond. */
const ID_MOMENT_LENGTH = 13;
const COMPARED_FIELDS = ['email', 'name', 'title', 'department', 'employeeId', 'signInMethod'] as const;

/** A person as an outside list has them, already valid. A field left undefined stays as it is. */
export interface StaffEntry extends Pick<PersonChanges, 'name' | 'title' | 'department' | 'status' | 'signInMethod'> {
  /** The account, where the caller knows it by a stable id of its own. */
  userId?: string;
  email: string;
  employeeId?: string;
  /** Counts only for a new account. */
  isExternal?: boolean;
}

export type StaffOutcome =
  | { kind: 'created'; id: string }
  | { kind: 'updated' | 'unchanged'; id: string; before: UserRow; fields: PersonChanges }
  | { kind: 'review'; message: string; holder: UserRow }
  | { kind: 'problem'; message: string };

export type Leaver = Pick<UserRow, 'id' | 'name' | 'email'>;

interface StaffRules extends StaffSource {
  /** Whether an address alone may match an account. If not, such an entry goes to review. */
  matchByAddress: boolean;
  /** How a message names an earlier entry, such as "line 4". */
  placeOf(index: number): string;
  /** Active people to disable besides those whom an entry disables. */
  absent: Leaver[];
}

const nameKey = (name: string) => wordsOf(name).sort().join(' ');
/** Excel drops the leading zeros of a number. */
const idKey = (employeeId: string) => employeeId.replace(/^0+/, '').toLowerCase();

/** Why the account at an entry's address may be someone else's, if it may. */
function doubtAbout(holder: UserRow, entry: StaffEntry, rules: StaffRules, now: number): string | undefined {
  if (entry.employeeId && holder.employeeId) {
    if (idKey(entry.employeeId) === idKey(holder.employeeId)) return undefined;
    return `whose employee ID is ${holder.employeeId}, not ${entry.employeeId}`;
  }
  if (!rules.matchByAddress) return 'and no employee ID shows that they are the same person';
  if (holder.status === 'active') return undefined;
  const isRenamed = entry.name !== undefined && nameKey(entry.name) !== nameKey(holder.name);
  const returns = entry.status === 'active' && mayEnable(holder, rules);
  // An employee id given now would bring the account back without question on a later run.
  const isLate = (returns || !!entry.employeeId) && now - (holder.disabledAt ?? 0) > RETURN_BY_ADDRESS_MS;
  return isRenamed || isLate ? 'who has left' : undefined;
}

function differences(user: UserRow, entry: StaffEntry, rules: StaffRules): PersonChanges {
  const differing = COMPARED_FIELDS.filter((field) => entry[field] !== undefined && entry[field] !== user[field]);
  const fields: PersonChanges = Object.fromEntries(differing.map((field) => [field, entry[field]]));
  if (fields.employeeId && user.employeeId && idKey(fields.employeeId) === idKey(user.employeeId))
    delete fields.employeeId;
  if (entry.status === 'disabled' ? user.status === 'active' : entry.status && mayEnable(user, rules)) {
    fields.status = entry.status;
  }
  return fields;
}

/**
 * Works out what a list of staff would change, and changes nothing. `outcomes` answers the entries one by one,
 * `changes` is in the order to apply, and `absent` is who of `rules.absent` would be disabled.
 */
export async function planStaff(scope: Scope, entries: StaffEntry[], rules: StaffRules) {
  const known = await loadKnown(scope, entries);
  const outcomes: StaffOutcome[] = [];
  const accepted: number[] = [];
  const firstWith = new Map<string, number>();
  /** Entries whose address is held by an account that a later entry may yet move away. */
  const waitingFor = new Map<string, number>();
  const identify = (entry: StaffEntry) => known.id.get(entry.userId!) ?? known.employeeId.get(entry.employeeId!);
  const identified = new Set<string | undefined>();
  for await (const batch of inTurns(entries)) for (const entry of batch) identified.add(identify(entry)?.id);

  function decide(entry: StaffEntry): StaffOutcome {
    const [same, holder] = [identify(entry), known.email.get(entry.email)];
    const idHolder = known.employeeId.get(entry.employeeId!);
    if (idHolder && idHolder.id !== same?.id) {
      return { kind: 'problem', message: `The employee ID ${entry.employeeId} belongs to ${idHolder.name}.` };
    }
    if (holder && holder.id !== same?.id) {
      const message = `${entry.email} belongs to ${holder.name}`;
      if (same || identified.has(holder.id))
        return { kind: 'problem', message: `${message}, who has another account.` };
      const doubt = doubtAbout(holder, entry, rules, scope.now());
      if (doubt)
        return { kind: 'review', holder, message: `${message}, ${doubt}. Review whether this is the same person.` };
    }
    // Reset links go to the address, so changing it asks the admin for their password, which a file cannot do.
    if (same && !holder && rules.source === 'import' && rolesOf(same).length > 0) {
      return { kind: 'problem', message: `${same.name} holds a role, so change their address on their own page.` };
    }
    const before = same ?? holder;
    if (before) return { kind: 'updated', id: before.id, before, fields: differences(before, entry, rules) };
    return entry.name ? { kind: 'created', id: '' } : { kind: 'problem', message: 'A new person needs a name.' };
  }

  /** Returns the entry that was waiting for the address that this one gives up, if any. */
  function settle(at: number): number | undefined {
    const outcome = (outcomes[at] = decide(entries[at]!));
    if ('message' in outcome) return void waitingFor.set(entries[at]!.email, at);
    accepted.push(at);
    if (outcome.kind === 'created' || !outcome.fields.email) return undefined;
    known.email.delete(outcome.before.email!);
    return waitingFor.get(outcome.before.email!);
  }

  function repeatIn(entry: StaffEntry, at: number): string | undefined {
    const keys = [entry.email, entry.employeeId && `The employee ID ${entry.employeeId}`].filter(
      (key) => !!key,
    ) as string[];
    const repeated = keys.find((key) => firstWith.has(key));
    if (repeated) return `${repeated} is already on ${rules.placeOf(firstWith.get(repeated)!)}.`;
    for (const key of keys) firstWith.set(key, at);
  }

  for await (const batch of inTurns([...entries.keys()])) {
    for (const at of batch) {
      const message = repeatIn(entries[at]!, at);
      if (message) outcomes[at] = { kind: 'problem', message };
      else for (let next: number | undefined = at; next !== undefined;) next = settle(next);
    }
  }

  const leaving = outcomes.flatMap((it) => (it.kind === 'updated' && it.fields.status === 'disabled' ? it.id : []));
  const spared = await sparedAmong(scope, leaving.concat(rules.absent.map(({ id }) => id)), rules.actorId);
  const moves: StaffChange[] = [];
  const joiners: number[] = [];
  const edits: StaffChange[] = [];
  for await (const batch of inTurns(accepted)) {
    for (const at of batch) {
      const outcome = outcomes[at]!;
      if (outcome.kind === 'created') joiners.push(at);
      if (outcome.kind !== 'updated') continue;
      if (spared.has(outcome.id)) delete outcome.fields.status;
      if (Object.keys(outcome.fields).length === 0) outcome.kind = 'unchanged';
      // New addresses go first and keep their order, since one may wait for another to be given up.
      else (outcome.fields.email ? moves : edits).push({ kind: 'update', id: outcome.id, fields: outcome.fields });
    }
  }
  // Grouped, the people of one batch share pages of the store, which makes its commit much smaller.
  const changes = moves.concat(await groupInTurns(edits, ({ id }) => id.slice(0, ID_MOMENT_LENGTH)));
  for await (const batch of inTurns(await groupInTurns(joiners, (at) => entries[at]!.name!.slice(0, 3)))) {
    for (const at of batch) {
      const { name, email, title, department, employeeId, status, signInMethod, isExternal = false } = entries[at]!;
      const fields = {
        name: name!,
        email,
        title,
        department,
        employeeId,
        status,
        signInMethod,
        isExternal: flag(isExternal),
      };
      const id = newId();
      outcomes[at] = { kind: 'created', id };
      changes.push({ kind: 'create', id, fields });
    }
  }
  const absent = rules.absent.filter(({ id }) => !spared.has(id));
  return { outcomes, absent, changes: changes.concat(absent.map(({ id }) => disabling(id))) };
}
