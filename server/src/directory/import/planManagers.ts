import { employeeKeyOf, signInKeyOf, sortKeyOf } from '@muster/contract';
import { yieldingBatches } from '../../platform';
import type { KnownPeople } from '../knownPeople';
import { givenNameFirst } from '../names';
import type { UserRow } from '../tables';
import { addressIn, quoted, type AcceptedOutcome } from './entry';

type Candidate = Pick<UserRow, 'id' | 'name'> & Partial<UserRow> & { dn?: string };

const dnKey = (dn: string) => dn.toLowerCase().replace(/\s*([,=])\s*/g, '$1');
const nameKey = (name: string) => sortKeyOf(givenNameFirst(name));

/** The ways to read a manager's cell. Workday writes "Ana Ribeiro (00101)", and a directory "CN=Ana Ribeiro,OU=…". */
function readingsOf(text: string) {
  const [, attribute, value] = /^(cn|uid)\s*=\s*((?:\\.|[^,])+),/i.exec(text) ?? [];
  const own = value?.replace(/\\(.)/g, '$1');
  if (own) return attribute!.toLowerCase() === 'cn' ? { name: own } : { identifier: own };
  const [, name, id] = /^(.*\S) ?\(([^()]*\d[^()]*)\)$/.exec(text) ?? [];
  return { identifier: id ?? addressIn(text), name: name ?? text };
}

/** Everyone who could be meant, as they will be once the list is applied. */
function candidatesAmong(known: KnownPeople, accepted: AcceptedOutcome[]): Candidate[] {
  const people = new Map<string, Candidate>(known.byId);
  for (const { id, before, fields, entry } of accepted) {
    people.set(id, {
      id,
      name: fields.name ?? before!.name,
      email: fields.email ?? before?.email,
      username: fields.username ?? before?.username,
      employeeId: fields.employeeId ?? before?.employeeId,
      status: fields.status ?? before?.status,
      dn: entry.dn,
    });
  }
  return [...people.values()];
}

type Reading = ReturnType<typeof readingsOf> & { text: string };
type Key = string | null | undefined;

/** The ways to name a manager, surest first: the key of what was written, and the key of a person. */
const LOOK_UPS: [(reading: Reading) => Key, (person: Candidate) => Key][] = [
  [({ text }) => dnKey(text), ({ dn }) => dn && dnKey(dn)],
  [({ identifier }) => identifier, ({ employeeId }) => employeeId],
  [({ identifier: id }) => id && employeeKeyOf(id), ({ employeeId: id }) => id && employeeKeyOf(id)],
  [({ identifier }) => identifier && signInKeyOf(identifier), ({ email }) => email],
  [({ identifier: id }) => id && signInKeyOf(id), ({ username }) => username && signInKeyOf(username)],
  [({ name }) => name && nameKey(name), ({ name }) => nameKey(name)],
];

/** Whom each text fits. Active people are preferred to leavers. */
async function findManagers(people: Candidate[], readings: Reading[]): Promise<Map<string, Candidate[]>> {
  const found = new Map<string, Candidate[]>();
  for (const [keyOfText, keyOfPerson] of LOOK_UPS) {
    const open = readings.filter((reading) => !found.has(reading.text) && keyOfText(reading));
    if (open.length === 0) continue;
    const fits = new Map<Key, Candidate[]>(open.map((reading) => [keyOfText(reading), []]));
    for await (const batch of yieldingBatches(people, 2000)) {
      for (const person of batch) fits.get(keyOfPerson(person))?.push(person);
    }
    for (const reading of open) {
      const all = fits.get(keyOfText(reading))!;
      const active = all.filter(({ status }) => status !== 'disabled');
      if (all.length > 0) found.set(reading.text, active.length > 0 ? active : all);
    }
  }
  return found;
}

/** Leaves one person of each loop without a manager: the one whose new manager would close it. */
async function breakLoops(known: KnownPeople, changed: Map<string, AcceptedOutcome>) {
  const managerOf = (id: string) => (changed.has(id) ? changed.get(id)!.fields : known.byId.get(id))?.managerId;
  const seen = new Set<string>();
  for (let above = [...changed.keys()].map(managerOf); above.length > 0;) {
    const ids = [...new Set(above)].filter((id): id is string => !!id && !seen.has(id) && !!seen.add(id));
    await known.load('id', ids);
    above = ids.map(managerOf);
  }
  const checked = new Set<string>();
  for (const start of changed.keys()) {
    const path: string[] = [];
    let id: string | null | undefined = start;
    for (; id && !checked.has(id); id = managerOf(id)) {
      path.push(id);
      checked.add(id);
    }
    const loop = id && path.includes(id) ? path.slice(path.indexOf(id)) : [];
    const closer = changed.get(loop.findLast((member) => changed.has(member))!);
    if (!closer) continue;
    closer.notes.push(`Reporting to ${closer.managerName} would make a loop, so this person has no manager.`);
    closer.fields.managerId = null;
    closer.managerName = undefined;
  }
  for (const { fields, before } of changed.values()) {
    if (fields.managerId === (before?.managerId ?? null)) delete fields.managerId;
  }
}

/** Sets each person's manager, who may be anywhere in the list or only in the directory. */
export async function planManagers(known: KnownPeople, accepted: AcceptedOutcome[]): Promise<void> {
  const managed = accepted.filter(({ entry }) => entry.manager !== undefined);
  if (managed.length === 0) return;
  const readings = [...new Set(managed.map(({ entry }) => entry.manager!))]
    .filter(Boolean)
    .map((text) => ({ text, ...readingsOf(text) }));
  await known.loadIdentified(readings.map(({ identifier }) => identifier));
  await known.load(
    'sortName',
    readings.flatMap(({ name }) => (name ? [sortKeyOf(name), nameKey(name)] : [])),
  );
  const managers = await findManagers(candidatesAmong(known, accepted), readings);
  const changed = new Map<string, AcceptedOutcome>();
  for await (const batch of yieldingBatches(managed)) {
    for (const outcome of batch) {
      const text = outcome.entry.manager!;
      const found = managers.get(text) ?? [];
      if (text && found.length !== 1) {
        const cause = found.length === 0 ? 'is not in the directory' : `fits ${found.length} people`;
        outcome.notes.push(`Manager ${quoted(text)} ${cause}, so it is passed over.`);
      } else if ((found[0]?.id ?? null) !== (outcome.before?.managerId ?? null)) {
        outcome.fields.managerId = found[0]?.id ?? null;
        outcome.managerName = found[0]?.name;
        changed.set(outcome.id, outcome);
      }
    }
  }
  await breakLoops(known, changed);
}
