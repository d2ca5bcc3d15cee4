import type { Context } from '../platform';
import type { Snapshot } from '../platform/database/store';
import { FORMAT, writeArchive, type Entry } from './archive';

async function* fileEntries(ctx: Context, fileId: string, missing: string[]): AsyncGenerator<Entry> {
  const bytes = await ctx.storage.get(fileId).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT' && error.name !== 'NoSuchKey') throw error;
    missing.push(fileId);
  });
  if (!bytes) return;
  for await (const chunk of bytes)
    yield { type: 'bytes', fileId, base64: (chunk as Buffer).toString('base64'), isLast: false };
  yield { type: 'bytes', fileId, base64: '', isLast: true };
}

/** Writes the store as of one moment, with its files and key. Returns the ids of files whose bytes were gone. */
export async function backUp(ctx: Context, file: string): Promise<string[]> {
  const migrations = (await ctx.db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
  const missing: string[] = [];

  async function* entries(snapshot: Snapshot): AsyncGenerator<Entry> {
    yield { type: 'muster', format: FORMAT, migrations, key: ctx.secrets.key };
    for (const table of snapshot.tables.filter((name) => name !== 'migrations')) {
      for await (const rows of snapshot.rowsOf(table)) {
        yield { type: 'rows', table, rows };
        if (table !== 'files') continue;
        for (const { id, uploaderId } of rows) if (uploaderId) yield* fileEntries(ctx, id as string, missing);
      }
    }
    yield { type: 'end' };
  }

  await ctx.store.snapshot((snapshot) => writeArchive(file, entries(snapshot)));
  return missing;
}
