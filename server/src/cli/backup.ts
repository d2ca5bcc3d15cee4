import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { backUp, restore } from '../backup';
import { OperatorError } from '../platform';
import { readConfig } from '../platform/config';
import { STORE_FILE } from '../platform/dataFolder';
import { withContext } from './withContext';

export async function backUpTo(file: string): Promise<void> {
  const config = readConfig(process.env);
  // Opening would create a store, and a mistyped folder would then give an empty backup.
  if (!config.databaseUrl && !existsSync(join(config.dataDir, STORE_FILE))) {
    throw new OperatorError(`There is no store in ${config.dataDir}. Check MUSTER_DATA_DIR.`);
  }
  // Servers of the previous release may still be running on this store.
  const missing = await withContext((ctx) => backUp(ctx, file), config, { skipMigrations: true });
  console.log(`Wrote ${file}. It holds every message and the server's key, so keep it private.`);
  if (missing.length > 0)
    throw new OperatorError(`The backup lacks files that were missing from storage: ${missing.join(', ')}.`);
}

export async function restoreFrom(file: string): Promise<void> {
  await restore(readConfig(process.env), file);
  console.log(`Restored ${file}.`);
}
