import { chmodSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { OperatorError } from './errors';

export const STORE_FILE = 'muster.db';
export const FILES_FOLDER = 'files';

export function prepareDataFolder(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true });
    chmodSync(dataDir, 0o700);
  } catch (error) {
    throw new OperatorError(`Cannot use the data folder ${dataDir}: ${(error as Error).message}.`);
  }
}

/** Keeps a second server off the embedded store. SQLite's lock is the system's, so it ends with the process. */
export function claimDataFolder(dataDir: string): () => void {
  const lock = new Database(join(dataDir, 'serve.lock'), { timeout: 0 });
  try {
    lock.exec('begin exclusive');
  } catch {
    lock.close();
    throw new OperatorError(`Another Muster server is using ${dataDir}. Stop it, or set MUSTER_DATA_DIR.`);
  }
  return () => lock.close();
}
