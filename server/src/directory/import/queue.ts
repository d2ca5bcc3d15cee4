import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, SECOND, type ImportCounts } from '@muster/contract';
import { recordAudit } from '../../audit';
import { batchesOf, isoTime, newId, ApiError, rowInserter, schedule, SYSTEM } from '../../platform';
import type { ActorRef, Context, Job, Scope, Tables, Tx } from '../../platform';
import { applyStaffChanges, batchesOfChanges, type StaffChange } from './changes';

/*
 * One transaction for a whole list would hold up every other write on SQLite. So the changes are first stored,
 * where they do nothing; one transaction then accepts them all and applies the first batch; and from there on the
 * others are applied, by whichever process is running, and tried again after any failure until none is left.
 */

/** SQLite works on the event loop, so it takes less at a time, and then leaves other requests time to end. */
export const IMPORT_PACE = {
  sqlite: { batchWeight: 512, pauseMs: 2 },
  postgres: { batchWeight: 1024, pauseMs: 0 },
};
const BATCHES_STORED_TOGETHER = 4;
const TAKE_OVER_AFTER_MS = 10 * SECOND;

export const latestImport = ({ db }: Scope) =>
  db.selectFrom('imports').selectAll().orderBy('number', 'desc').limit(1).executeTakeFirst();

export async function describeLatestImport(scope: Scope) {
  const latest = await latestImport(scope);
  if (!latest) return null;
  const batchesLeft = scope.db.selectFrom('importBatches').select('position').where('importId', '=', latest.id);
  const isComplete = !(await batchesLeft.limit(1).executeTakeFirst());
  return { ...(JSON.parse(latest.counts) as Acceptance['counts']), at: isoTime(latest.createdAt), isComplete };
}

function actorOf({ actorId: id, tokenName: name }: Tables['imports']): ActorRef {
  if (id === null) return SYSTEM;
  return name === null ? { kind: 'user', id } : { kind: 'token', id, name };
}

async function applyNextBatch(tx: Tx) {
  await tx.lock('import');
  const latest = await latestImport(tx);
  if (!latest) return undefined;
  const waiting = tx.db.selectFrom('importBatches').selectAll().where('importId', '=', latest.id);
  const batch = await waiting.orderBy('position').limit(1).executeTakeFirst();
  if (!batch) return undefined;
  await applyStaffChanges(tx, JSON.parse(batch.changes), { source: 'import', actor: actorOf(latest) });
  await tx.db
    .deleteFrom('importBatches')
    .where('importId', '=', latest.id)
    .where('position', '=', batch.position)
    .execute();
  return { done: batch.position + 1, total: latest.batchCount };
}

export interface Pacing {
  onProgress?(done: number, total: number): void;
  /** A wait after each batch, in which other requests can run to their end. */
  pauseMs?: number;
}

/** Applies whatever is left of the import that was accepted last. */
export async function finishImport(ctx: Context, { onProgress, pauseMs }: Pacing = {}): Promise<void> {
  if ((await describeLatestImport(ctx))?.isComplete !== false) return;
  const applyNext = () => ctx.write(applyNextBatch, { isBulk: true });
  try {
    for (let step = await applyNext(); step; step = await applyNext()) {
      onProgress?.(step.done, step.total);
      await sleep(pauseMs ?? IMPORT_PACE[ctx.store.engine].pauseMs);
    }
  } catch (err) {
    ctx.log.error({ err }, 'cannot finish the last import');
    const message = 'An import was accepted but is not complete yet. The server keeps trying; its log has the cause.';
    throw new ApiError(503, 'importIncomplete', message);
  }
}

const takeOverSoon = (tx: Tx) =>
  schedule(tx, finishImportJob, { key: 'latest', runAt: tx.now() + TAKE_OVER_AFTER_MS, payload: null });

/** No other import can start until this one is complete, so it is tried again without a growing wait. */
export const keepFinishingImport = (ctx: Context) => finishImport(ctx).catch(() => ctx.write(takeOverSoon));

export const finishImportJob: Job<null> = {
  kind: 'finishImport',
  label: 'Finishing a staff import',
  perform: keepFinishingImport,
};

interface Acceptance {
  changes: StaffChange[];
  counts: ImportCounts;
  actor: ActorRef;
  /** One more than the latest import when these changes were planned. */
  number: number;
}

const insertBatches = rowInserter('importBatches');

async function accept(tx: Tx, id: string, batchCount: number, { counts, actor, number }: Acceptance) {
  await tx.lock('import');
  if (((await latestImport(tx))?.number ?? 0) >= number) return false;
  // These are from imports that were killed before they were accepted.
  await tx.db
    .deleteFrom('importBatches')
    .where('storedAt', '<', tx.now() - DAY)
    .execute();
  const tokenName = actor.kind === 'token' ? actor.name : null;
  await tx.db
    .insertInto('imports')
    .values({
      number,
      id,
      actorId: actor.id,
      tokenName,
      createdAt: tx.now(),
      batchCount,
      counts: JSON.stringify(counts),
    })
    .execute();
  await recordAudit(tx, { action: 'directory.imported', actor, details: counts });
  await applyNextBatch(tx);
  if (batchCount > 1) await takeOverSoon(tx);
  return true;
}

/** Says whether the changes were accepted. They are not if another import came first, and a failure loads none. */
export async function acceptImport(ctx: Context, acceptance: Acceptance): Promise<boolean> {
  const importId = newId();
  const batches = batchesOfChanges(acceptance.changes, IMPORT_PACE[ctx.store.engine].batchWeight);
  for (const group of batchesOf([...batches.entries()], BATCHES_STORED_TOGETHER)) {
    const storedAt = ctx.now();
    const rows = group.map(([position, batch]) => ({ importId, position, storedAt, changes: JSON.stringify(batch) }));
    await ctx.write((tx) => insertBatches(tx.db, rows));
  }
  if (await ctx.write((tx) => accept(tx, importId, batches.length, acceptance))) return true;
  await ctx.write((tx) => tx.db.deleteFrom('importBatches').where('importId', '=', importId).execute());
  return false;
}
