import { EventEmitter } from 'node:events';
import type { Context, Tx } from './context';
import { precompile } from './database/precompile';
import type { Db, Tables } from './database/store';

/** Stored timed work. It survives restarts, and one process claims each run. */
export type Job<Payload> = {
  kind: string;
  /** Repeats by itself at this interval. */
  everyMs?: number;
} & (
  | {
      /** Runs in the transaction that claims it, so exactly once. */
      run(tx: Tx, payload: Payload): Promise<void>;
    }
  | {
      /** For work outside the database, such as mail: at least once, retried with growing waits if it throws. */
      perform(ctx: Context, payload: Payload): Promise<void>;
    }
);

/** Work in one lane never waits for another's. Transactions are quick and share one; each outside job has its own. */
export const laneOf = (job: Job<never>) => ('run' in job ? 'transactions' : job.kind);

/** Emits a lane's name when this process has made work due in it. */
export const wakeUps = new EventEmitter().setMaxListeners(0);

export type StoredRun = Tables['jobs'];

const insertRun = (db: Db, { kind, key, lane, runAt, payload }: Omit<StoredRun, 'attempts'>) =>
  db.insertInto('jobs').values({ kind, key, lane, runAt, payload, attempts: 0 });
const storeUnlessStored = precompile((db, run: Omit<StoredRun, 'attempts'>) =>
  insertRun(db, run).onConflict((stored) => stored.columns(['kind', 'key']).doNothing()),
);
const storeOrMove = precompile((db, run: Omit<StoredRun, 'attempts'>) =>
  insertRun(db, run).onConflict((stored) =>
    stored.columns(['kind', 'key']).doUpdateSet({ runAt: run.runAt, payload: run.payload, attempts: 0 }),
  ),
);
const deleteRun = precompile((db, { kind, key }: Pick<StoredRun, 'kind' | 'key'>) =>
  db.deleteFrom('jobs').where('kind', '=', kind).where('key', '=', key),
);

/** One run is stored per key: scheduling again moves it, unless `keepEarlier` leaves a stored one as it is. */
export async function schedule<Payload>(
  tx: Tx,
  job: Job<Payload>,
  {
    key,
    runAt = tx.now(),
    payload,
    keepEarlier,
  }: { key: string; runAt?: number; payload: Payload; keepEarlier?: boolean },
): Promise<void> {
  const store = keepEarlier ? storeUnlessStored : storeOrMove;
  await store(tx.db, { kind: job.kind, key, lane: laneOf(job), runAt, payload: JSON.stringify(payload ?? null) });
  if (runAt <= tx.now()) tx.afterCommit(() => wakeUps.emit(laneOf(job)));
}

export async function unschedule(tx: Tx, job: Job<never>, key: string): Promise<void> {
  await deleteRun(tx.db, { kind: job.kind, key });
}
