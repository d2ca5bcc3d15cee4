import { randomUUID } from 'node:crypto';
import type { Scope, Tx } from '../context';
import { rowInserter } from '../database/insertRows';
import { batchesOf } from '../database/store';
import { lockJob, schedule, unschedule, type BatchResult, type JobSettings } from './schedule';

interface Start<Payload> {
  payload: Payload;
  /** Starting a key again begins its work anew. Without one, each start is separate work. */
  key?: string;
  /** How many items there are, for showing progress. */
  total?: number;
  /** The person on whose page an admin sees it if it fails. */
  subjectId?: string;
  /** Leaves the first batch to the queue as well. Use it when one transaction starts many. */
  defer?: boolean;
}

interface BatchJobDefinition<Payload> extends Omit<JobSettings, 'everyMs'> {
  /** Does about 20 ms of work, on the records as they are now. The first cursor is ''. */
  runBatch(tx: Tx, payload: Payload, cursor: string, key: string): Promise<BatchResult>;
}

/**
 * Work that grows with a group, a file or an audience. Each batch commits together with the cursor after it, so it
 * happens exactly once even if the server is killed, and requests are served between batches.
 */
export function defineBatchJob<Payload>(definition: BatchJobDefinition<Payload>) {
  const job = { ...definition, priority: definition.priority ?? 'bulk' };
  return {
    ...job,

    /** Runs the first batch in this transaction, and stores the rest, if there is any. */
    async start(tx: Tx, { payload, key: givenKey, total, subjectId, defer }: Start<Payload>): Promise<void> {
      const key = givenKey ?? randomUUID();
      const next = defer ? { cursor: '', done: 0 } : await job.runBatch(tx, payload, '', key);
      if (next) await schedule(tx, job, { key, payload, total, subjectId, ...next });
      else if (givenKey) await unschedule(tx, job, key);
    },

    /** Null once it has finished. */
    async progress({ db }: Scope, key: string) {
      const row = await db
        .selectFrom('jobs')
        .select(['done', 'total', 'attempts'])
        .where((stored) => stored.and({ kind: job.kind, key }))
        .executeTakeFirst();
      return row ? { done: row.done, total: row.total, hasFailed: row.attempts > 0 } : null;
    },

    cancel: (tx: Tx, key: string) => unschedule(tx, job, key),
  };
}

interface ListJobDefinition<Item, Payload> extends Omit<JobSettings, 'everyMs'> {
  batchSize: number;
  runBatch(tx: Tx, items: Item[], payload: Payload): Promise<void>;
  /** Runs in the last batch's transaction. */
  finish?(tx: Tx, payload: Payload): Promise<void>;
}

const insertBatches = rowInserter('jobBatches');

/** A batch job over a list that is known at the start. Each batch is a row, so no step reads the whole list. */
export function defineListJob<Item, Payload = null>(definition: ListJobDefinition<Item, Payload>) {
  const { batchSize, runBatch, finish, ...settings } = definition;
  const deleteBatches = ({ db }: Tx, key: string) =>
    db.deleteFrom('jobBatches').where('kind', '=', settings.kind).where('key', '=', key);

  const job = defineBatchJob<Payload>({
    ...settings,
    async runBatch(tx, payload, cursor, key) {
      const position = Number(cursor);
      const batch = await deleteBatches(tx, key).where('position', '=', position).returningAll().executeTakeFirst();
      // It was cancelled while this transaction waited.
      if (!batch) return null;
      const items: Item[] = JSON.parse(batch.items);
      if (items.length > 0) await runBatch(tx, items, payload);
      if (batch.remaining > 0) return { cursor: String(position + 1), done: items.length };
      await finish?.(tx, payload);
      return null;
    },
  });

  async function cancel(tx: Tx, key: string) {
    await deleteBatches(tx, key).execute();
    await job.cancel(tx, key);
  }

  async function start(tx: Tx, { items, ...options }: Omit<Start<Payload>, 'total'> & { items: readonly Item[] }) {
    if (options.key) await cancel(tx, options.key);
    if (items.length <= (options.defer ? 0 : batchSize)) {
      if (items.length > 0) await runBatch(tx, [...items], options.payload);
      return finish?.(tx, options.payload);
    }
    const key = options.key ?? randomUUID();
    const rows = batchesOf(items, batchSize).map((batch, position, all) => ({
      kind: job.kind,
      key,
      position,
      remaining: all.length - position - 1,
      items: JSON.stringify(batch),
    }));
    await insertBatches(tx.db, rows);
    await job.start(tx, { ...options, key, total: items.length });
  }

  /** Takes items out of the stored work whose payload matches, so that it never reaches them. */
  async function dropItems(tx: Tx, matches: (payload: Payload) => boolean, isDropped: (item: Item) => boolean) {
    const { kind } = job;
    const runs = await tx.db
      .selectFrom('jobs')
      .select(['key', 'payload'])
      .where('kind', '=', kind)
      .orderBy('key')
      .execute();
    for (const { key } of runs.filter(({ payload }) => matches(JSON.parse(payload)))) {
      await lockJob(tx, { kind, key });
      const batches = await tx.db
        .selectFrom('jobBatches')
        .select(['position', 'items'])
        .where((row) => row.and({ kind, key }))
        .execute();
      for (const { position, items: before } of batches) {
        const items = JSON.stringify((JSON.parse(before) as Item[]).filter((item) => !isDropped(item)));
        if (items === before) continue;
        await tx.db
          .updateTable('jobBatches')
          .set({ items })
          .where((row) => row.and({ kind, key, position }))
          .execute();
      }
    }
  }

  return { ...job, start, cancel, dropItems };
}
