import { HOUR, MINUTE, SECOND } from '@muster/contract';
import type { Context, Tx } from './context';
import { precompile } from './database/precompile';
import { laneOf, schedule, wakeUps, type Job, type StoredRun } from './jobs';

const POLL_MS = SECOND;
const LEASE_MS = 10 * MINUTE;
const MAX_ATTEMPTS = 12;
const TRANSACTIONS_AT_ONCE = 50;
/** Mail relays commonly allow only a few connections from one sender. */
const OUTSIDE_AT_ONCE = 3;

const selectDue = precompile((db, { lane, now, limit }: { lane: string; now: number; limit: number }) =>
  db.selectFrom('jobs').selectAll().where('lane', '=', lane).where('runAt', '<=', now).orderBy('runAt').limit(limit),
);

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

async function execute(ctx: Context, job: Job<never> | undefined, stored: StoredRun): Promise<void> {
  let run = stored;
  const payload = JSON.parse(run.payload) as never;
  const afterwards = () => (job?.everyMs ? { runAt: ctx.now() + job.everyMs, attempts: 0 } : null);
  try {
    // During an upgrade a newer server may have stored it, and will take it when it is retried.
    if (!job) throw new Error('This release has no such job');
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
    ctx.log.error({ err: error, job: run.kind, attempts }, 'timed work failed');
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
  const byKind = new Map(jobs.map((job) => [job.kind, job]));
  let stopped = false;

  async function runDue(lane: string, limit: number) {
    while (!stopped) {
      const due = await selectDue(ctx.db, { lane, now: ctx.now(), limit });
      if (due.length === 0) return;
      await Promise.all(due.map((run) => execute(ctx, byKind.get(run.kind), run)));
    }
  }

  /** Returns how to run what is due in a job's lane, after any pass that is under way. */
  function workerFor(job: Job<never>) {
    const atOnce = 'run' in job ? TRANSACTIONS_AT_ONCE : OUTSIDE_AT_ONCE;
    let current = Promise.resolve();
    let queued: Promise<void> | undefined;
    return () =>
      (queued ??= current.then(() => {
        queued = undefined;
        return (current = runDue(laneOf(job), atOnce).catch((err) => ctx.log.error({ err }, 'cannot read timed work')));
      }));
  }

  const workers = new Map(jobs.map((job) => [laneOf(job), workerFor(job)]));
  const runAll = () => Promise.all([...workers.values()].map((work) => work()));
  const poll = setInterval(runAll, POLL_MS);
  for (const [lane, work] of workers) wakeUps.on(lane, work);

  /** How long the oldest run that is due has waited. */
  async function delayMs() {
    const now = ctx.now();
    const oldest = await Promise.all([...workers.keys()].map((lane) => selectDue(ctx.db, { lane, now, limit: 1 })));
    return now - Math.min(now, ...oldest.flat().map((run) => run.runAt));
  }

  return {
    delayMs,
    /** Resolves when all that was due, and what that made due at once, has run. */
    async settled() {
      for (let pass = 0; pass < 3; pass++) await runAll();
    },
    async stop() {
      stopped = true;
      clearInterval(poll);
      for (const [lane, work] of workers) wakeUps.off(lane, work);
      await runAll();
    },
  };
}
