import { Readable } from 'node:stream';
import { sql, type Kysely } from 'kysely';
import { openStore } from '../context';
import { allMigrations } from '../migrations';
import { batchesOf, OperatorError, type Config, type Db, type Store } from '../platform';
import { applyMigrations, migrate } from '../platform/database/migrations';
import { claimDataFolder, prepareDataFolder } from '../platform/dataFolder';
import { createLogger } from '../platform/log';
import { replaceKey } from '../platform/secrets';
import { openStorage, type FileStorage } from '../platform/storage';
import { FORMAT, readArchive } from './archive';
import { withForeignKeysDeferred } from './foreignKeys';

const FILES_AT_ONCE = 16;

/** Reads the whole archive before anything is touched. */
async function inspect(file: string) {
  let header;
  const tables = new Set<string>();
  for await (const entry of readArchive(file)) {
    if (entry.type === 'header') header = entry;
    if (entry.type === 'rows') tables.add(entry.table);
  }
  if (!header) throw new OperatorError(`${file} is not a Muster backup.`);
  if (header.format > FORMAT || header.migrations.some((name) => !(name in allMigrations))) {
    throw new OperatorError(
      'This backup was made by a newer release of Muster. Restore it with that release or a later one.',
    );
  }
  return { ...header, tables: [...tables] };
}

/** A store that a server has started on, but that holds no people, counts as empty. */
async function requireEmpty(store: Store, migrations: string[]) {
  const tables = await store.snapshot(async (snapshot) => snapshot.tables);
  if (!tables.includes('users')) return;
  const hasPeople = await store.db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  const applied = await store.db.selectFrom('migrations').select('name').execute();
  if (hasPeople || applied.some(({ name }) => !migrations.includes(name))) {
    throw new OperatorError('This store is not empty. Restore into a new data folder or database.');
  }
}

async function load(db: Db, storage: FileStorage, file: string, added: string[]) {
  const anyTable = db as unknown as Kysely<Record<string, Record<string, unknown>>>;
  const waiting: { fileId: string; bytes: Buffer }[] = [];
  // Each file waits for the disk, so several are written together.
  async function storeWaiting() {
    const writes = waiting.splice(0).map(async ({ fileId, bytes }) => {
      // One that is there already may belong to a store that is still in use, so a failure must not remove it.
      const existing = await storage.stream(fileId);
      if (existing) existing.destroy();
      else added.push(fileId);
      await storage.put(fileId, Readable.from([bytes]));
    });
    await Promise.all(writes);
  }
  for await (const entry of readArchive(file)) {
    if (entry.type === 'rows') {
      for (const rows of batchesOf(entry.rows, 250)) await anyTable.insertInto(entry.table).values(rows).execute();
    }
    if (entry.type === 'file' && waiting.push(entry) === FILES_AT_ONCE) await storeWaiting();
  }
  await storeWaiting();
}

/** Loads a backup into an empty store of either engine, as its release wrote it, and then migrates it to this one. */
export async function restore(config: Config, file: string): Promise<void> {
  const backup = await inspect(file);
  if (config.secretKey && config.secretKey !== backup.key) {
    throw new OperatorError(
      'MUSTER_SECRET_KEY is not the key of this backup. Unset it, and the key is written to the data folder.',
    );
  }
  prepareDataFolder(config.dataDir);
  const release = claimDataFolder(config.dataDir);
  const store = await openStore(config, createLogger(config));
  try {
    await requireEmpty(store, backup.migrations);
    const storage = await openStorage(config, false);
    const added: string[] = [];
    const itsMigrations = Object.entries(allMigrations).filter(([name]) => backup.migrations.includes(name));
    await store
      .transact(async (db) => {
        await applyMigrations(store, db, Object.fromEntries(itsMigrations));
        await withForeignKeysDeferred(store, db, async () => {
          for (const table of [...backup.tables].reverse()) await sql`delete from ${sql.id(table)}`.execute(db);
          await load(db, storage, file, added);
        });
        replaceKey(config.dataDir, backup.key);
      })
      .catch(async (error) => {
        for (const fileId of added) await storage.remove(fileId);
        throw error;
      });
    await migrate(store, allMigrations);
    // Until it has statistics, PostgreSQL plans as if the tables were empty.
    if (store.engine === 'postgres') await sql`analyze`.execute(store.db);
  } finally {
    await store.close();
    release();
  }
}
