import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { DAY } from '@muster/contract';
import type { Config } from './config';
import { FILES_FOLDER } from './dataFolder';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** The bytes of uploaded files, by file id. Reading one that is missing gives undefined. */
export interface FileStorage {
  /** Resolves once the bytes are durable. A failure leaves nothing behind. */
  put(id: string, bytes: Readable): Promise<void>;
  stream(id: string, range?: ByteRange): Promise<Readable | undefined>;
  read(id: string): Promise<Buffer | undefined>;
  remove(id: string): Promise<void>;
}

/** Removes uploads that a killed process left unfinished. On a shared folder, a recent one may be another server's. */
async function clearUnfinished(incoming: string, isShared: boolean) {
  for (const path of (await readdir(incoming)).map((name) => join(incoming, name))) {
    const changedAt = (await stat(path).catch(() => undefined))?.mtimeMs ?? 0;
    if (!isShared || changedAt < Date.now() - DAY) await rm(path, { force: true });
  }
}

const unlessMissing = (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? undefined : Promise.reject(error));

async function folderStorage(folder: string, isShared: boolean): Promise<FileStorage> {
  const incoming = join(folder, 'incoming');
  await mkdir(incoming, { recursive: true, mode: 0o700 });
  await clearUnfinished(incoming, isShared);
  // An id starts with its time, so its end is what spreads files evenly.
  const pathOf = (id: string) => join(folder, id.slice(-2), id);
  return {
    async put(id, bytes) {
      const unfinished = join(incoming, randomUUID());
      try {
        await pipeline(bytes, createWriteStream(unfinished, { mode: 0o600, flush: true }));
        await mkdir(dirname(pathOf(id)), { recursive: true, mode: 0o700 });
        await rename(unfinished, pathOf(id));
        await syncFolder(dirname(pathOf(id)));
      } finally {
        await rm(unfinished, { force: true });
      }
    },
    stream: async (id, range) => (await open(pathOf(id)).catch(unlessMissing))?.createReadStream(range),
    read: (id) => readFile(pathOf(id)).catch(unlessMissing),
    remove: (id) => rm(pathOf(id), { force: true }),
  };
}

async function syncFolder(folder: string) {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** `isAlone` says that no other process is using the data folder. */
export const openStorage = async ({ s3Url, dataDir }: Config, isAlone: boolean) =>
  s3Url ? (await import('./s3Storage')).s3Storage(s3Url) : folderStorage(join(dataDir, FILES_FOLDER), !isAlone);
