import { EventEmitter } from 'node:events';
import { HOUR, MINUTE, SECOND } from '@muster/contract';
import type { Context, Tx } from './context';
import { precompile } from './database/precompile';
import type { Db, Tables } from './database/store';

const POLL_MS = SECOND;
const LEASE_MS = 10 * MINUTE;
const MAX_ATTEMPTS = 12;
const TRANSACTIONS_AT_ONCE = 50;
/** Mail relays commonly allow only a few connections from one sender. */
const OUTSIDE_AT_ONCE = 3;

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

const wakeUps = new EventEmitter().setMaxListeners(0);

type StoredRun = Tables['jobs'];

const insertRun = (db: Db, { kind, key, runAt, payload }: Omit<StoredRun, 'attempts'>) =>
  db.insertInto('jobs').values({ kind, key, runAt, payload, attempts: 0 });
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
  await store(tx.db, { kind: job.kind, key, runAt, payload: JSON.stringify(payload ?? null) });
  if (runAt <= tx.now()) tx.afterCommit(() => wakeUps.emit('due'));
}

export async function unschedule(tx: Tx, job: Job<never>, key: string): Promise<void> {
  await deleteRun(tx.db, { kind: job.kind, key });
}

/** Moves or deletes a run unless another process got there first, and says whether this one did. */
async function settle({ db }: Tx, run: StoredRun, next: { runAt: number; attempts: number } | null) {
  const unchanged = { kind: run.kind, key: run.key, runAt: run.runAt, payload: run.payload };
  const claimed = next
    ? db
        .updateTable('jobs')
        .set(next)
        .where((row) => row.and(unchanged))
        .returning('key')
        .execute()
    : db
        .deleteFrom('jobs')
        .where((row) => row.and(unchanged))
        .returning('key')
        .execute();
  return (await claimed).length > 0;
}

async function execute(ctx: Context, job: Job<never>, stored: StoredRun): Promise<void> {
  let run = stored;
  const payload = JSON.parse(run.payload) as never;
  const afterwards = () => (job.everyMs ? { runAt: ctx.now() + job.everyMs, attempts: 0 } : null);
  try {
    if ('run' in job) {
      return await ctx.write(async (tx) => {
        if (await settle(tx, run, afterwards())) await job.run(tx, payload);
      });
    }
    const lease = { runAt: ctx.now() + LEASE_MS, attempts: run.attempts };
    if (!(await ctx.write((tx) => settle(tx, run, lease)))) return;
    run = { ...run, ...lease };
    await job.perform(ctx, payload);
    await ctx.write((tx) => settle(tx, run, afterwards()));
  } catch (error) {
    const attempts = run.attempts + 1;
    ctx.log.error({ err: error, job: job.kind, attempts }, 'timed work failed');
    const retry = { runAt: ctx.now() + Math.min(HOUR, 5 * SECOND * 2 ** attempts), attempts };
    await ctx.write((tx) => settle(tx, run, attempts < MAX_ATTEMPTS ? retry : afterwards()));
  }
}

export async function startJobs(ctx: Context, jobs: Job<never>[]) {
  await ctx.write(async (tx) => {
    for (const job of jobs.filter(({ everyMs }) => everyMs)) {
      await schedule(tx, job, { key: 'repeat', payload: null as never, keepEarlier: true });
    }
  });
  let stopped = false;

  async function runDue(lane: Map<string, Job<never>>, atOnce: number) {
    while (!stopped && lane.size > 0) {
      const due = await ctx.db
        .selectFrom('jobs')
        .selectAll()
        .where('runAt', '<=', ctx.now())
        .where('kind', 'in', [...lane.keys()])
        .orderBy('runAt')
        .limit(atOnce)
        .execute();
      if (due.length === 0) return;
      await Promise.all(due.map((run) => execute(ctx, lane.get(run.kind)!, run)));
    }
  }

  // Separate lanes keep a slow mail server from delaying reminders.
  const lanes = [true, false].map((transactional) => {
    const lane = new Map(jobs.filter((job) => 'run' in job === transactional).map((job) => [job.kind, job]));
    const atOnce = transactional ? TRANSACTIONS_AT_ONCE : OUTSIDE_AT_ONCE;
    let current = Promise.resolve();
    let queued: Promise<void> | undefined;
    return () =>
      (queued ??= current.then(() => {
        queued = undefined;
        return (current = runDue(lane, atOnce).catch((err) => ctx.log.error({ err }, 'cannot read timed work')));
      }));
  });
  const wake = () => lanes.forEach((runLane) => void runLane());
  const poll = setInterval(wake, POLL_MS);
  wakeUps.on('due', wake);

  /** Resolves when all that was due, and what that made due at once, has run. */
  async function settled() {
    for (const runLane of [...lanes, ...lanes]) await runLane();
  }

  return {
    settled,
    async stop() {
      stopped = true;
      clearInterval(poll);
      wakeUps.off('due', wake);
      await settled();
    },
  };
}
