import { append, batchesOf, changesBetween, counterOf, eachRow, inTurns } from '../platform';
import { newId, precompile, type Context, type Db, type Tx } from '../platform';
import { NameIndex } from './nameIndex';
import { PERSON_COLUMNS, presentPerson } from './queries';
import type { UserRow } from './tables';

/*
 * Each server keeps everyone's name and card in memory, for searching. A change to people logs their ids, a request reads
 * the log's revision along with its sign-in, and a roster at another revision catches up before it answers.
 */

declare module '../platform/context' {
  interface UserActor {
    rosterRevision?: number;
  }
}

const LOG = 'directory';
const PEOPLE_PER_TURN = 512;
const COLUMNS = [...PERSON_COLUMNS, 'sortName', 'nameParts'] as const;

interface Listed extends Pick<UserRow, 'id' | 'sortName' | 'nameParts' | 'department' | 'status'> {
  /** UTF-8 with a character for each byte, so that an answer needs only copying. */
  json: string;
}

class Roster {
  readonly active = new NameIndex<Listed>();
  readonly disabled = new NameIndex<Listed>();
  private readonly byId = new Map<string, Listed>();

  put(row: Pick<UserRow, (typeof COLUMNS)[number]>): void {
    const { id, sortName, nameParts, department, status } = row;
    const json = Buffer.from(JSON.stringify(presentPerson(row))).toString('latin1');
    const person = { id, sortName, nameParts, department, status, json };
    const before = this.byId.get(id);
    const staysInPlace =
      before?.sortName === sortName &&
      before.nameParts === nameParts &&
      before.department === department &&
      before.status === status;
    if (staysInPlace) return void Object.assign(before, person);
    if (before) this[before.status].remove(before);
    this[status].add(person);
    this.byId.set(id, person);
  }
}

export const rosterRevision = (db: Db) => counterOf(db, LOG);

/** Each entry starts with an id of its own, so that no other is like it. */
export function logRosterChange(tx: Tx, userIds: string[]): void {
  for (const batch of batchesOf(userIds)) append(tx, LOG, 'people', [newId(), ...batch].join());
}

const selectRevision = precompile(rosterRevision);
const selectPeople = precompile((db, { ids }: { ids: string[] }) =>
  db.selectFrom('users').select(COLUMNS).where('id', 'in', ids),
);

const readLog = async (db: Db, first: number, last: number) =>
  (await changesBetween(db, { stream: LOG, first, last })).map(({ recordId }) => recordId);

interface Copy {
  roster: Roster;
  revision: number;
  lastEntry: string | undefined;
}

async function loadEveryone(db: Db, revision: number): Promise<Copy> {
  const [lastEntry] = await readLog(db, revision, revision);
  const [roster, everyone] = [new Roster(), db.selectFrom('users').select(COLUMNS)];
  for await (const row of eachRow(everyone, PEOPLE_PER_TURN)) roster.put(row);
  return { roster, revision, lastEntry };
}

async function catchUp(db: Db, copy?: Copy): Promise<Copy> {
  const revision = (await selectRevision(db, {}))[0]?.seq ?? 0;
  if (!copy) return loadEveryone(db, revision);
  if (copy.revision === revision) return copy;
  const [known, ...missed] = await readLog(db, copy.revision, revision);
  // The log has moved too far on, or the database has gone back in time, as after a fail-over.
  if (!known || known !== copy.lastEntry) return loadEveryone(db, revision);
  const changed = new Set(missed.flatMap((entry) => entry.split(',').slice(1)));
  for await (const ids of inTurns([...changed], PEOPLE_PER_TURN)) {
    for (const row of await selectPeople(db, { ids })) copy.roster.put(row);
  }
  return { roster: copy.roster, revision, lastEntry: missed.at(-1) };
}

const keepers = new WeakMap<Context, { copy?: Copy; running: Promise<unknown>; next?: Promise<Copy> }>();

/** The roster with every change up to `revision`, or else up to now. */
export async function currentRoster(ctx: Context, revision?: number): Promise<Roster> {
  if (!keepers.has(ctx)) keepers.set(ctx, { running: Promise.resolve() });
  const keeper = keepers.get(ctx)!;
  if (keeper.copy && keeper.copy.revision === revision) return keeper.copy.roster;
  // One that is under way may have started before the change, so all who ask meanwhile share the one after it.
  if (!keeper.next) {
    keeper.next = keeper.running.then(async () => {
      keeper.next = undefined;
      return (keeper.copy = await catchUp(ctx.db, keeper.copy));
    });
    keeper.running = keeper.next.catch(() => {});
  }
  return (await keeper.next).roster;
}
