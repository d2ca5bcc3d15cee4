import { join } from 'node:path';
import type { Logger } from 'pino';
import { features } from './features';
import { allMigrations } from './migrations';
import type { Config } from './platform/config';
import { createContext, type Context } from './platform/context';
import { migrate, requireKnownStore } from './platform/database/migrations';
import { openPostgres } from './platform/database/postgres';
import { openSqlite } from './platform/database/sqlite';
import { prepareDataFolder, STORE_FILE } from './platform/dataFolder';
import { requireSameKey } from './platform/keyCheck';
import { createLogger } from './platform/log';
import { loadSecrets } from './platform/secrets';
import { openStorage } from './platform/storage';

export const openStore = async (config: Config, log: Logger, queryTimeoutMs?: number) =>
  config.databaseUrl
    ? openPostgres(config.databaseUrl, log, queryTimeoutMs)
    : openSqlite(join(config.dataDir, STORE_FILE));

export interface ContextOptions {
  now?: () => number;
  /** The data folder is claimed. */
  isAlone?: boolean;
  /** An older store is left as it is, so features cannot use it. */
  skipMigrations?: boolean;
  /** How long PostgreSQL may take to answer, once it is migrated. */
  queryTimeoutMs?: number;
}

/** Migrates and opens the store. Close it with `ctx.store.close()`. */
export async function openContext(config: Config, options: ContextOptions = {}): Promise<Context> {
  const { now = Date.now, isAlone = false, skipMigrations, queryTimeoutMs } = options;
  prepareDataFolder(config.dataDir);
  const log = createLogger(config);
  const untimed = await openStore(config, log);
  await (skipMigrations ? requireKnownStore : migrate)(untimed, allMigrations).finally(untimed.close);
  const store = await openStore(config, log, queryTimeoutMs);
  try {
    const storage = await openStorage(config, isAlone);
    const ctx = createContext({ config, log, store, storage, features, now, secrets: loadSecrets(config) });
    await requireSameKey(ctx);
    return ctx;
  } catch (error) {
    await store.close();
    throw error;
  }
}
