import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** The bytes of uploaded files, by file id. */
export interface FileStorage {
  /** Resolves once the bytes are durable. A failure leaves nothing behind. */
  put(id: string, bytes: Readable): Promise<void>;
  get(id: string): Promise<Readable>;
  remove(id: string): Promise<void>;
}

export function folderStorage(folder: string): FileStorage {
  const pathOf = (id: string) => join(folder, id.slice(0, 2), id);
  const remove = (id: string) => rm(pathOf(id), { force: true });
  return {
    async put(id, bytes) {
      await mkdir(dirname(pathOf(id)), { recursive: true, mode: 0o700 });
      try {
        await pipeline(bytes, createWriteStream(pathOf(id), { mode: 0o600, flush: true }));
      } catch (error) {
        await remove(id);
        throw error;
      }
    },
    get: async (id) => (await open(pathOf(id))).createReadStream(),
    remove,
  };
}
