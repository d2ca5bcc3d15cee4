import { setMaxListeners } from 'node:events';
import { SECOND } from '@muster/contract';
import type { Context } from '../context';
import { execute } from './execute';
import { allJobs } from './registry';
import { queueOf, REPEAT_KEY, schedule, wakeUps, type Priority } from './schedule';

const POLL_MS = SECOND;
/** Few, because on SQLite a request's write waits for every job that was started before it. */
const TRANSACTIONS_AT_ONCE: Record<Priority, number> = { urgent: 4, normal: 4, bulk: 1 };
const OUTSIDE_AT_ONCE = 3;
/** How long outside work gets to finish when the server stops. What is cut off runs again later. */
const STOP_GRACE_MS = 2 * SECOND;

export async function startJobs(ctx: Context) {
  const jobs = allJobs(ctx);
  await ctx.write(async (tx) => {
    for (const job of jobs.filter(({ everyMs }) => everyMs)) {
      await schedule(tx, job, { key: REPEAT_KEY, payload: null as never, keepEarlier: true });
    }
  });
  const byKind = new Map(jobs.map((job) => [job.kind, job]));
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  let isStopped = false;
  let finishedCount = 0;

  const logFailure = (err: unknown) => void ctx.log.error({ err }, 'cannot reach timed work');
  const dueIn = (queue: string) =>
    ctx.db.selectFrom('jobs').where('queue', '=', queue).where('runAt', '<=', ctx.now()).orderBy('runAt');

  /** Keeps a queue's slots filled, so that a slow run holds up only its own. */
  function createWorker(queue: string) {
    const slots = TRANSACTIONS_AT_ONCE[queue as Priority] ?? OUTSIDE_AT_ONCE;
    const running = new Map<string, Promise<void>>();
    let filling = Promise.resolve();
    let nextFill: Promise<void> | undefined;

    async function fillSlots() {
      nextFill = undefined;
      if (isStopped || running.size === slots) return;
      for (const run of await dueIn(queue).selectAll().limit(slots).execute()) {
        const id = `${run.kind} ${run.key}`;
        if (running.has(id) || running.size === slots) continue;
        const outcome = execute(ctx, byKind.get(run.kind), run, shutdown.signal).catch(logFailure);
        const ended = outcome.then((hasRun) => {
          running.delete(id);
          // Otherwise the next poll tries again.
          if (!hasRun) return;
          finishedCount++;
          void wake();
        });
        running.set(id, ended);
      }
    }

    const wake = (): Promise<void> => (nextFill ??= filling = filling.then(fillSlots).catch(logFailure));
    return { queue, wake, finishPass: () => wake().then(() => Promise.all(running.values())) };
  }

  const workers = [...new Set([...Object.keys(TRANSACTIONS_AT_ONCE), ...jobs.map(queueOf)])].map(createWorker);
  const finishPass = () => Promise.all(workers.map((worker) => worker.finishPass()));
  const poll = setInterval(() => workers.forEach(({ wake }) => wake()), POLL_MS);
  for (const { queue, wake } of workers) wakeUps.on(queue, wake);

  return {
    /** How long the oldest run that is due has waited. Work that is paced, such as mail, waits on purpose. */
    async delayMs() {
      const paced = jobs.filter((job) => 'reserve' in job).map(queueOf);
      const unpaced = workers.filter(({ queue }) => !paced.includes(queue));
      const oldest = await Promise.all(unpaced.map(({ queue }) => dueIn(queue).select('runAt').limit(1).execute()));
      return Math.max(0, ...oldest.flat().map((run) => ctx.now() - run.runAt));
    },
    /** Resolves when all that was due, and all that this made due, has run or is held back by its pace. */
    async settled() {
      await finishPass();
      for (let before = -1; before !== finishedCount; await finishPass()) before = finishedCount;
    },
    async stop() {
      isStopped = true;
      clearInterval(poll);
      for (const { queue, wake } of workers) wakeUps.off(queue, wake);
      const deadline = setTimeout(() => shutdown.abort(new Error('The server was stopped.')), STOP_GRACE_MS);
      await finishPass();
      clearTimeout(deadline);
    },
  };
}
