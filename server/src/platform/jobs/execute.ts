import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND } from '@muster/contract';
import type { Context, Tx } from '../context';
import { lockJob, NEVER, PermanentFailure, type Job, type JobRow } from './schedule';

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
  await lockJob(tx, run);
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

/** Rolls back the lease of a run that its job's pace holds back. */
class HeldBack extends Error {}

function retryAt(now: number, job: Job<never> | undefined, attempts: number): number {
  const longestWait = job?.priority === 'urgent' ? MINUTE : HOUR;
  return now + Math.min(longestWait, 5 * SECOND * 2 ** attempts);
}

/**
 * Carries out one due run, and returns false if its job's pace held it back. A run that fails stays stored with its
 * cause. It is tried again at least every hour, unless that cannot help.
 */
export async function execute(ctx: Context, job: Job<never> | undefined, due: JobRow, signal: AbortSignal) {
  let run = due;
  const options = { isBulk: due.queue === 'bulk' };
  const afterSuccess = () => (job?.everyMs ? { runAt: ctx.now() + job.everyMs, attempts: 0, lastError: null } : null);

  async function perform(job: Extract<Job<never>, { perform: unknown }>) {
    const leased = await ctx.write(async (tx) => {
      const claimed = await claim(tx, due, { runAt: tx.now() + (job.leaseMs ?? LEASE_MS), lastError: null });
      if (claimed && job.reserve && !(await job.reserve(tx, claimed.version))) throw new HeldBack();
      return claimed;
    });
    if (!leased) return;
    run = leased;
    await job.perform(ctx, JSON.parse(run.payload) as never, { runId: run.version, subjectId: run.subjectId, signal });
    await ctx.write((tx) => claim(tx, run, afterSuccess()));
  }

  try {
    // During an upgrade a newer server may have stored it, and will take it when it is retried.
    if (!job) throw new Error('This release has no such job.');
    if ((run.expiresAt ?? NEVER) <= ctx.now()) {
      throw new PermanentFailure(`It was not done while it was still useful. ${run.lastError ?? ''}`.trim());
    }
    if ('perform' in job) await perform(job);
    else if ('runBatch' in job) await ctx.write((tx) => runNextBatch(tx, job, run), options);
    else {
      await ctx.write(async (tx) => {
        if (await claim(tx, run, afterSuccess())) await job.run(tx, JSON.parse(run.payload) as never);
      }, options);
    }
  } catch (error) {
    if (error instanceof HeldBack) return false;
    const attempts = run.attempts + 1;
    ctx.log.error({ err: error, job: run.kind, attempts }, 'timed work failed');
    const runAt = error instanceof PermanentFailure ? NEVER : retryAt(ctx.now(), job, attempts);
    // A relay's answer can hold any bytes, and PostgreSQL stores no NUL.
    const lastError = String((error as Error).message)
      .replaceAll('\0', '')
      .slice(0, MAX_ERROR_LENGTH);
    await ctx.write((tx) => claim(tx, run, { runAt, attempts, lastError }));
  }
  return true;
}
