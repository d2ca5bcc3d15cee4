import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND } from '@muster/contract';
import type { Context, Tx } from '../context';
import type { Job, JobRow } from './schedule';

/** How long outside work may take before another process assumes that this one has died. */
const LEASE_MS = 10 * MINUTE;
const MAX_ERROR_LENGTH = 300;

const identityOf = ({ kind, key, version }: JobRow) => ({ kind, key, version });

/** Changes a stored run, or deletes it, unless someone else changed it first. Returns the run if this call won. */
async function claim({ db }: Tx, run: JobRow, changes: Partial<JobRow> | null): Promise<JobRow | undefined> {
  const next = { ...changes, version: randomUUID() };
  const count = changes
    ? await db
        .updateTable('jobs')
        .set(next)
        .where((row) => row.and(identityOf(run)))
        .executeTakeFirstOrThrow()
        .then((result) => result.numUpdatedRows)
    : await db
        .deleteFrom('jobs')
        .where((row) => row.and(identityOf(run)))
        .executeTakeFirstOrThrow()
        .then((result) => result.numDeletedRows);
  return count > 0 ? { ...run, ...next } : undefined;
}

/** The row is changed last, because a request that restarts the job may hold a lock that the batch needs. */
async function runNextBatch(tx: Tx, job: Extract<Job<never>, { runBatch: unknown }>, run: JobRow) {
  await tx.lock(`job:${run.kind}:${run.key}`);
  const isCurrent = await tx.db
    .selectFrom('jobs')
    .select('key')
    .where((row) => row.and(identityOf(run)))
    .executeTakeFirst();
  if (!isCurrent) return;
  const next = await job.runBatch(tx, JSON.parse(run.payload) as never, run.cursor, run.key);
  // Due now is the back of the queue, so a long job does not hold up a short one.
  const moved = next && { cursor: next.cursor, done: run.done + next.done, runAt: tx.now() };
  await claim(tx, run, moved && { ...moved, attempts: 0, lastError: null });
}

/** Carries out one due run. If it fails it stays stored, with its cause, and is tried again at least every hour. */
export async function execute(ctx: Context, job: Job<never> | undefined, due: JobRow): Promise<void> {
  let run = due;
  const afterSuccess = () => (job?.everyMs ? { runAt: ctx.now() + job.everyMs, attempts: 0, lastError: null } : null);
  try {
    // During an upgrade a newer server may have stored it, and will take it when it is retried.
    if (!job) throw new Error('This release has no such job.');
    if ('runBatch' in job) return await ctx.write((tx) => runNextBatch(tx, job, run));
    const payload = JSON.parse(run.payload) as never;
    if ('run' in job) {
      return await ctx.write(async (tx) => {
        if (await claim(tx, run, afterSuccess())) await job.run(tx, payload);
      });
    }
    const leased = await ctx.write((tx) => claim(tx, due, { runAt: tx.now() + LEASE_MS }));
    if (!leased) return;
    run = leased;
    await job.perform(ctx, payload);
    await ctx.write((tx) => claim(tx, run, afterSuccess()));
  } catch (error) {
    const attempts = run.attempts + 1;
    ctx.log.error({ err: error, job: run.kind, attempts }, 'timed work failed');
    const runAt = ctx.now() + Math.min(HOUR, 5 * SECOND * 2 ** attempts);
    const lastError = String((error as Error).message).slice(0, MAX_ERROR_LENGTH);
    await ctx.write((tx) => claim(tx, run, { runAt, attempts, lastError }));
  }
}
