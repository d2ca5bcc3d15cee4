import { LruMap } from 'toad-cache';
import { counterOf, inBatches, precompile, raiseCounter, type Context, type Db, type Tx } from '../platform';
import { PERSON_COLUMNS, presentPerson } from './queries';
import { searchDirectory, type Search } from './search';

const PEOPLE_KEPT = 50_000;
const ANSWERS_KEPT = 2000;
const MAX_KEPT_ANSWER_BYTES = 16 * 1024;
/** Counts changes to whom the directory holds and to what it shows of them. */
const REVISION = 'directory';

export const dropKeptAnswers = (tx: Tx) => raiseCounter(tx, REVISION);

const selectRevision = precompile((db) => counterOf(db, REVISION));
const selectPeople = precompile((db, { ids }: { ids: string[] }) =>
  db.selectFrom('users').select(PERSON_COLUMNS).where('id', 'in', ids),
);

/** Many people type the same first letters, and most of a new search's time would go on reading and encoding people. */
const nothingKept = (revision: number) => ({
  revision,
  answers: new LruMap<Buffer>(ANSWERS_KEPT),
  people: new LruMap<string>(PEOPLE_KEPT),
});
const keptByServer = new WeakMap<Context, ReturnType<typeof nothingKept>>();

/** The database decides each time whether what is kept is current, so other processes' changes count at once. */
async function stillKept(ctx: Context) {
  const revision = (await selectRevision(ctx.db, {}))[0]?.seq ?? 0;
  if (keptByServer.get(ctx)?.revision !== revision) keptByServer.set(ctx, nothingKept(revision));
  return keptByServer.get(ctx)!;
}

async function encodePeople(db: Db, kept: LruMap<string>, ids: string[]): Promise<string> {
  const encoded = ids.map((id) => kept.get(id));
  const missing = ids.filter((_, at) => !encoded[at]);
  for (const row of await inBatches(missing, (batch) => selectPeople(db, { ids: batch }))) {
    const json = JSON.stringify(presentPerson(row));
    encoded[ids.indexOf(row.id)] = json;
    kept.set(row.id, json);
  }
  return `[${encoded.join()}]`;
}

/** A search's answer as JSON. */
export async function answerSearch(ctx: Context, search: Search): Promise<Buffer> {
  const { answers, people } = await stillKept(ctx);
  const key = JSON.stringify(search);
  const earlier = answers.get(key);
  if (earlier) return earlier;
  const { rows, total } = await searchDirectory(ctx, search);
  const ids = rows.map(({ id }) => id);
  const answer = Buffer.from(`{"items":${await encodePeople(ctx.db, people, ids)},"total":${total}}`);
  if (answer.length <= MAX_KEPT_ANSWER_BYTES) answers.set(key, answer);
  return answer;
}
