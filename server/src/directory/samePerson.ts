import { DAY } from '@muster/contract';
import type { Scope } from '../platform';
import { KnownPeople } from './knownPeople';
import { isSameName } from './names';
import type { UserRow } from './tables';

/** For this long, the same name at the same address is taken to be the same person coming back. */
const RETURN_BY_ADDRESS_MS = 30 * DAY;

/** What another system says about someone. A username is not here, because it never decides who someone is. */
export interface Identity {
  /** The account, where that system is already linked to it by a stable id of its own. */
  userId?: string;
  employeeId?: string;
  email?: string;
  name?: string;
}

export interface MatchRules {
  /** Whether an address may match an account at all, when no employee ID does. */
  trustsAddress: boolean;
  /** Whether a match would bring this disabled account back. */
  wouldEnable?(user: UserRow): boolean;
  now: number;
}

export type Match =
  | { kind: 'same'; user: UserRow; by: 'id' | 'address' }
  | { kind: 'unsure'; candidates: UserRow[]; reason: string }
  | { kind: 'none' };

/** Why the account at an address may be someone else's, if it may. */
function doubtAbout(holder: UserRow, { employeeId, name }: Identity, rules: MatchRules): string | undefined {
  if (employeeId && holder.employeeId) return `whose employee ID is ${holder.employeeId}, not ${employeeId}`;
  if (!rules.trustsAddress) return 'and no employee ID shows that they are the same person';
  if (name && !isSameName(name, holder.name)) return `not to ${name}`;
  // An employee ID given now would bring the account back without question on a later run.
  const returns = holder.status === 'disabled' && (!!employeeId || rules.wouldEnable?.(holder));
  return returns && rules.now - holder.disabledAt! > RETURN_BY_ADDRESS_MS ? 'who has left' : undefined;
}

/** The one rule by which imports, LDAP, single sign-on and SCIM decide whose account someone gets. It never guesses. */
export function matchPerson(known: KnownPeople, identity: Identity, rules: MatchRules): Match {
  const { userId, employeeId, email } = identity;
  const linked = known.byId.get(userId!);
  const candidates = linked ? [linked] : known.withEmployeeId(employeeId);
  if (candidates.length === 1) return { kind: 'same', user: candidates[0]!, by: 'id' };
  if (candidates.length > 1) {
    const names = candidates.map((user) => `${user.name} (${user.employeeId})`).join(' and ');
    return { kind: 'unsure', candidates, reason: `The employee ID ${employeeId} fits ${names}` };
  }
  const holder = known.byAddress.get(email!);
  if (!holder) return { kind: 'none' };
  const doubt = doubtAbout(holder, identity, rules);
  if (!doubt) return { kind: 'same', user: holder, by: 'address' };
  return { kind: 'unsure', candidates: [holder], reason: `${email} belongs to ${holder.name}, ${doubt}` };
}

/** `matchPerson` for one identity whose address, if it has one, is trusted. */
export async function findSamePerson(scope: Scope, identity: Identity): Promise<Match> {
  const known = new KnownPeople(scope);
  if (identity.userId) await known.load('id', [identity.userId]);
  await known.loadIdentified([identity.email, identity.employeeId]);
  return matchPerson(known, identity, { trustsAddress: true, now: scope.now() });
}
