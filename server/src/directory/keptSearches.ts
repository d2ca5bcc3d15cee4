import { LruMap } from 'toad-cache';
import { counterOf, precompile, raiseCounter, type Context, type Tx } from '../platform';
import { searchDirectory, type Search } from './search';

const ANSWERS_KEPT = 2000;
const MAX_KEPT_BYTES = 16 * 1024;
/** Counts changes to anything that a search shows. */
const REVISION = 'directory';

export const dropKeptSearches = (tx: Tx) => raiseCounter(tx, REVISION);

const selectRevision = precompile((db) => db.selectNoFrom(counterOf(db, REVISION).as('revision')));

const nothingKept = () => ({ revision: 0, answers: new LruMap<{ revision: number; json: Buffer }>(ANSWERS_KEPT) });
const keptByServer = new WeakMap<Context, ReturnType<typeof nothingKept>>();

/**
 * A search's answer as JSON. Many people type the same first letters, so answers are kept. The database decides each
 * time whether one is current, so other processes' changes count at once.
 */
export async function answerSearch(ctx: Context, search: Search): Promise<Buffer> {
  const kept = keptByServer.get(ctx) ?? keptByServer.set(ctx, nothingKept()).get(ctx)!;
  const key = JSON.stringify(search);
  const earlier = kept.answers.get(key);
  if (earlier) {
    kept.revision = (await selectRevision(ctx.db, {}))[0]?.revision ?? 0;
    if (earlier.revision === kept.revision) return earlier.json;
  }
  // Taken before the search, so an answer is never older than its revision says.
  const { revision } = kept;
  const json = Buffer.from(JSON.stringify(await searchDirectory(ctx, search)));
  if (json.length <= MAX_KEPT_BYTES) kept.answers.set(key, { revision, json });
  return json;
}
