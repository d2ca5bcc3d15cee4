import { join } from 'node:path';
import type { Logger } from 'pino';
import { features } from './features';
import { allMigrations } from './migrations';
import type { Config } from './platform/config';
import { createContext, type Context } from './platform/context';
import { migrate } from './platform/database/migrations';
import { openPostgres } from './platform/database/postgres';
import { openSqlite } from './platform/database/sqlite';
import { prepareDataFolder, STORE_FILE } from './platform/dataFolder';
import { requireSameKey } from './platform/keyCheck';
import { createLogger } from './platform/log';
import { loadSecrets } from './platform/secrets';
import { openStorage } from './platform/storage';

export const openStore = async (config: Config, log: Logger) =>
  config.databaseUrl ? openPostgres(config.databaseUrl, log) : openSqlite(join(config.dataDir, STORE_FILE));

/** Opens and migrates the store. Close it with `ctx.store.close()`. `isAlone` says that the data folder is claimed. */
export async function openContext(config: Config, { now = Date.now, isAlone = false } = {}): Promise<Context> {
  prepareDataFolder(config.dataDir);
  const log = createLogger(config);
  const store = await openStore(config, log);
  try {
    await migrate(store, allMigrations);
    const storage = await openStorage(config, isAlone);
    const ctx = createContext({ config, log, store, storage, features, now, secrets: loadSecrets(config) });
    await requireSameKey(ctx);
    return ctx;
  } catch (error) {
    await store.close();
    throw error;
  }
}
