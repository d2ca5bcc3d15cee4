import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Context, Tx } from '../context';
import { precompileForRows } from '../database/insertRows';
import type { Tables } from '../database/store';

/** `urgent` is for what a person is waiting for, and `bulk` for what grows with a group or a file. */
export type Priority = 'urgent' | 'normal' | 'bulk';

export interface JobSettings {
  kind: string;
  /** What an admin sees when it is waiting or has failed, such as "Sending a task reminder". */
  label?: string;
  priority?: Priority;
  /** Repeats by itself at this interval. */
  everyMs?: number;
}

/** Where the next batch starts and how many items this one did, or null after the last batch. */
export type BatchResult = { cursor: string; done: number } | null;

interface OutsideRun {
  /** Differs for each attempt. */
  runId: string;
  subjectId: string | null;
  /** Aborts when the server stops. */
  signal: AbortSignal;
}

/** Thrown by a job when trying again would not help. The run then waits for an admin. */
export class PermanentFailure extends Error {}

/** The `runAt` of a run that waits for an admin. */
export const NEVER = Number.MAX_SAFE_INTEGER;

/** The key of the one run of a job that has `everyMs`. */
export const REPEAT_KEY = 'repeat';

/** Stored work. It survives restarts, one process claims each run, and a run that throws is tried again. */
export type Job<Payload> = JobSettings &
  (
    | {
        /** Runs in the transaction that claims it, so exactly once. */
        run(tx: Tx, payload: Payload): Promise<void>;
      }
    | {
        /** Runs in the transaction that moves the cursor. See `defineBatchJob`. */
        runBatch(tx: Tx, payload: Payload, cursor: string, key: string): Promise<BatchResult>;
      }
    | {
        /** For work outside the database, such as mail. It runs at least once. */
        perform(ctx: Context, payload: Payload, run: OutsideRun): Promise<void>;
        /** How long a run may take before another process assumes that this one has died. The default is 10 minutes. */
        leaseMs?: number;
        /** Paces the job. While it answers false, its runs wait, which does not count as a failure. */
        reserve?(tx: Tx, runId: string): Promise<boolean>;
      }
  );

export type JobRow = Tables['jobs'];

/** Work in one queue never waits for another's. There is one for each priority, and one for each outside job. */
export const queueOf = (job: Job<never>) => ('perform' in job ? job.kind : (job.priority ?? 'normal'));

/** Emits a queue's name when this process has made work due in it. */
export const wakeUps = new EventEmitter().setMaxListeners(0);

const REPLACED = [
  'queue',
  'runAt',
  'payload',
  'version',
  'expiresAt',
  'attempts',
  'lastError',
  'cursor',
  'done',
  'total',
] as const;

// Precompiled because creating a task schedules its reminders.
const upsertJobs = precompileForRows((db, rows: JobRow[]) =>
  db
    .insertInto('jobs')
    .values(rows)
    .onConflict((stored) =>
      stored
        .columns(['kind', 'key'])
        .doUpdateSet(({ ref }) => Object.fromEntries(REPLACED.map((column) => [column, ref(`excluded.${column}`)]))),
    ),
);

interface Run<Payload> extends Partial<
  Pick<JobRow, 'runAt' | 'expiresAt' | 'subjectId' | 'cursor' | 'done' | 'total'>
> {
  key: string;
  payload: Payload;
  /** Leaves a run that is already stored under this key as it is. */
  keepEarlier?: boolean;
}

/** One run is stored for each key, so scheduling again moves it. */
export async function schedule<Payload>(tx: Tx, job: Job<Payload>, run: Run<Payload>): Promise<void> {
  const { key, runAt = tx.now(), expiresAt = null, subjectId = null, cursor = '', done = 0, total = null } = run;
  const row: JobRow = {
    kind: job.kind,
    key,
    queue: queueOf(job),
    runAt,
    expiresAt,
    payload: JSON.stringify(run.payload ?? null),
    version: randomUUID(),
    attempts: 0,
    lastError: null,
    subjectId,
    cursor,
    done,
    total,
  };
  if (run.keepEarlier) {
    await tx.db
      .insertInto('jobs')
      .values(row)
      .onConflict((stored) => stored.doNothing())
      .execute();
  } else await upsertJobs(tx.db, [row]);
  if (runAt <= tx.now()) tx.afterCommit(() => wakeUps.emit(row.queue));
}

export async function unschedule(tx: Tx, { kind }: Pick<JobSettings, 'kind'>, key: string): Promise<void> {
  await tx.db.deleteFrom('jobs').where('kind', '=', kind).where('key', '=', key).execute();
}

/** Makes failed runs due. One without an error is being tried at this moment, and is left alone. */
export async function retryNow(tx: Tx, kind: string, keys: string[]): Promise<void> {
  const runs = await tx.db
    .updateTable('jobs')
    .set({ runAt: tx.now(), attempts: 0, lastError: null, version: randomUUID() })
    .where('kind', '=', kind)
    .where('key', 'in', keys)
    .where('lastError', 'is not', null)
    .returning('queue')
    .execute();
  for (const queue of new Set(runs.map((run) => run.queue))) tx.afterCommit(() => wakeUps.emit(queue));
}

/** Waits for a batch that is under way. */
export const lockJob = (tx: Tx, { kind, key }: Pick<JobRow, 'kind' | 'key'>) => tx.lock(`job:${kind}:${key}`);
