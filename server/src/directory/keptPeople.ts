import { LruMap } from 'toad-cache';
import { counterOf, inBatches, precompile, raiseCounter, type Context, type Tx } from '../platform';
import { PERSON_COLUMNS, presentPerson } from './queries';

const PEOPLE_KEPT = 50_000;
/** Counts changes to anything that the directory shows of anyone. */
const REVISION = 'directory';

export const dropKeptPeople = (tx: Tx) => raiseCounter(tx, REVISION);

const selectRevision = precompile((db) => counterOf(db, REVISION));
const selectPeople = precompile((db, { ids }: { ids: string[] }) =>
  db.selectFrom('users').select(PERSON_COLUMNS).where('id', 'in', ids),
);

const kept = new LruMap<{ processId: string; revision: number; json: string }>(PEOPLE_KEPT);

/**
 * These people as a JSON list. Reading and encoding them is most of a search's time, so each is kept. The database
 * decides each time whether they are current, so other processes' changes count at once.
 */
export async function encodePeople({ db, processId }: Context, ids: string[]): Promise<string> {
  const revision = (await selectRevision(db, {}))[0]?.seq ?? 0;
  const encoded = ids.map((id) => {
    const person = kept.get(id);
    return person?.revision === revision && person.processId === processId ? person.json : undefined;
  });
  const missing = ids.filter((_, at) => !encoded[at]);
  for (const row of await inBatches(missing, (batch) => selectPeople(db, { ids: batch }))) {
    const json = JSON.stringify(presentPerson(row));
    encoded[ids.indexOf(row.id)] = json;
    kept.set(row.id, { processId, revision, json });
  }
  return `[${encoded.join()}]`;
}
