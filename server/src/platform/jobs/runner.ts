import { SECOND } from '@muster/contract';
import type { Context } from '../context';
import { execute } from './execute';
import { queueOf, schedule, wakeUps, type Job, type Priority } from './schedule';

const POLL_MS = SECOND;
/** Few, because on SQLite a request's write waits for every job that was started before it. */
const TRANSACTIONS_AT_ONCE: Record<Priority, number> = { urgent: 4, normal: 4, bulk: 1 };
const OUTSIDE_AT_ONCE = 3;

export async function startJobs(ctx: Context, jobs: Job<never>[]) {
  await ctx.write(async (tx) => {
    for (const job of jobs.filter(({ everyMs }) => everyMs)) {
      await schedule(tx, job, { key: 'repeat', payload: null as never, keepEarlier: true });
    }
  });
  const byKind = new Map(jobs.map((job) => [job.kind, job]));
  let isStopped = false;
  let startedCount = 0;

  const dueIn = (queue: string) =>
    ctx.db.selectFrom('jobs').where('queue', '=', queue).where('runAt', '<=', ctx.now()).orderBy('runAt');

  async function runDue(queue: string, atOnce: number) {
    while (!isStopped) {
      const due = await dueIn(queue).selectAll().limit(atOnce).execute();
      if (due.length === 0) return;
      startedCount += due.length;
      await Promise.all(due.map((run) => execute(ctx, byKind.get(run.kind), run)));
    }
  }

  /** Returns how to run what is due in a queue, after any pass that is under way. */
  function workerFor(queue: string) {
    const atOnce = TRANSACTIONS_AT_ONCE[queue as Priority] ?? OUTSIDE_AT_ONCE;
    let current = Promise.resolve();
    let next: Promise<void> | undefined;
    return () =>
      (next ??= current.then(() => {
        next = undefined;
        return (current = runDue(queue, atOnce).catch((err) => ctx.log.error({ err }, 'cannot read timed work')));
      }));
  }

  const queues = new Set([...Object.keys(TRANSACTIONS_AT_ONCE), ...jobs.map(queueOf)]);
  const workers = new Map([...queues].map((queue) => [queue, workerFor(queue)]));
  const runAll = () => Promise.all([...workers.values()].map((work) => work()));
  const poll = setInterval(runAll, POLL_MS);
  for (const [queue, work] of workers) wakeUps.on(queue, work);

  return {
    /** How long the oldest run that is due has waited. */
    async delayMs() {
      const oldest = await Promise.all([...queues].map((queue) => dueIn(queue).select('runAt').limit(1).execute()));
      return Math.max(0, ...oldest.flat().map((run) => ctx.now() - run.runAt));
    },
    /** Resolves when all that was due, and all that this made due, has run. */
    async settled() {
      await runAll();
      for (let before = -1; before !== startedCount; await runAll()) before = startedCount;
    },
    async stop() {
      isStopped = true;
      clearInterval(poll);
      for (const [queue, work] of workers) wakeUps.off(queue, work);
      await runAll();
    },
  };
}
