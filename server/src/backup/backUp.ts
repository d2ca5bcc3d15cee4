import { batchesOf, inBatches, type Context } from '../platform';
import type { Snapshot } from '../platform/database/store';
import { FORMAT, writeArchive } from './archive';
import type { Entry } from './entries';

const FILES_AT_ONCE = 8;

async function* fileEntries({ storage }: Context, fileIds: string[], missing: string[]): AsyncGenerator<Entry> {
  for (const batch of batchesOf(fileIds, FILES_AT_ONCE)) {
    const files = await Promise.all(batch.map(async (fileId) => ({ fileId, bytes: await storage.read(fileId) })));
    for (const { fileId, bytes } of files) {
      if (bytes) yield { type: 'file', fileId, bytes };
      else missing.push(fileId);
    }
  }
}

/** Writes the store as of one moment, with its files and key. Returns the ids of files whose bytes were gone. */
export async function backUp(ctx: Context, file: string): Promise<string[]> {
  const migrations = (await ctx.db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
  const missing: string[] = [];

  async function* entries(snapshot: Snapshot): AsyncGenerator<Entry> {
    yield { type: 'header', format: FORMAT, migrations, key: ctx.secrets.key };
    for (const table of snapshot.tables.filter((name) => name !== 'migrations')) {
      for await (const rows of snapshot.rowsOf(table)) {
        yield { type: 'rows', table, rows };
        if (table !== 'files') continue;
        const keptIds = rows.filter(({ uploaderId }) => uploaderId).map(({ id }) => id as string);
        yield* fileEntries(ctx, keptIds, missing);
      }
    }
  }

  await ctx.store.snapshot((snapshot) => writeArchive(file, entries(snapshot)));
  // A running server may have removed files since the snapshot, which is no fault of the storage.
  const kept = ctx.db.selectFrom('files').select('id').where('uploaderId', 'is not', null);
  return (await inBatches(missing, (ids) => kept.where('id', 'in', ids).execute())).map(({ id }) => id);
}
