import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, SECOND, type ImportReport } from '@muster/contract';
import { recordAudit } from '../audit';
import { batchesOf, newId, schedule, type Context, type Job, type Scope } from '../platform';
import { applyStaffChanges, STAFF_BATCH_SIZE, type StaffChange } from './staffChanges';

/*
 * One transaction for a whole list would hold up every other write on SQLite. So the changes are first stored,
 * where they do nothing; one small transaction then accepts them all; and from there on they are applied batch by
 * batch, by whichever process is running, until none is left.
 */

const BATCHES_STORED_TOGETHER = 10;
const BATCHES_BETWEEN_PAUSES = 3;
const TAKE_OVER_AFTER_MS = 10 * SECOND;

export const latestImport = ({ db }: Scope) =>
  db.selectFrom('imports').selectAll().orderBy('number', 'desc').limit(1).executeTakeFirst();

const applyNextBatch = (ctx: Context) =>
  ctx.write(async (tx) => {
    await tx.lock('import');
    const latest = await latestImport(tx);
    if (!latest) return undefined;
    const batch = await tx.db
      .selectFrom('importBatches')
      .selectAll()
      .where('importId', '=', latest.id)
      .orderBy('position')
      .limit(1)
      .executeTakeFirst();
    if (!batch) return undefined;
    await applyStaffChanges(tx, JSON.parse(batch.changes), { source: 'import', actorId: latest.actorId });
    await tx.db
      .deleteFrom('importBatches')
      .where('importId', '=', latest.id)
      .where('position', '=', batch.position)
      .execute();
    return { done: batch.position + 1, total: latest.batchCount };
  });

export interface Pacing {
  onProgress?(done: number, total: number): void;
  /** A wait every few batches, in which a server in another process can write. */
  pauseMs?: number;
}

/** Applies whatever is left of the import that was accepted last. */
export async function finishImport(ctx: Context, { onProgress, pauseMs }: Pacing = {}): Promise<void> {
  for (let step = await applyNextBatch(ctx); step; step = await applyNextBatch(ctx)) {
    onProgress?.(step.done, step.total);
    if (pauseMs && step.done % BATCHES_BETWEEN_PAUSES === 0) await sleep(pauseMs);
  }
}

export const finishImportJob: Job<null> = { kind: 'finishImport', perform: (ctx) => finishImport(ctx) };

interface Acceptance {
  changes: StaffChange[];
  counts: Omit<ImportReport, 'problems'>;
  actorId: string | null;
  /** One more than the latest import when these changes were planned. */
  number: number;
}

/** Says whether the changes were accepted. They are not if another import came first. */
export async function acceptImport(ctx: Context, { changes, counts, actorId, number }: Acceptance): Promise<boolean> {
  const id = newId();
  const batches = batchesOf(changes, STAFF_BATCH_SIZE);
  for (const group of batchesOf([...batches.entries()], BATCHES_STORED_TOGETHER)) {
    const rows = group.map(([position, batch]) => ({
      importId: id,
      position,
      storedAt: ctx.now(),
      changes: JSON.stringify(batch),
    }));
    await ctx.write((tx) => tx.db.insertInto('importBatches').values(rows).execute());
  }
  return ctx.write(async (tx) => {
    await tx.lock('import');
    if (((await latestImport(tx))?.number ?? 0) >= number) {
      await tx.db.deleteFrom('importBatches').where('importId', '=', id).execute();
      return false;
    }
    // These are from imports that stopped before they were accepted.
    await tx.db
      .deleteFrom('importBatches')
      .where('storedAt', '<', tx.now() - DAY)
      .execute();
    await tx.db
      .insertInto('imports')
      .values({ number, id, actorId, createdAt: tx.now(), batchCount: batches.length, counts: JSON.stringify(counts) })
      .execute();
    await recordAudit(tx, { action: 'directory.imported', actorId, details: counts });
    await schedule(tx, finishImportJob, { key: 'latest', runAt: tx.now() + TAKE_OVER_AFTER_MS, payload: null });
    return true;
  });
}
