import type { Worker } from 'node:worker_threads';
import type Database from 'better-sqlite3';
import { startWorker } from '../workers';

const PAGES_WORTH_COPYING = 2000;
/** From this length the writer copies what is left itself, since the log starts again only when all of it is copied. */
const MAX_LOG_PAGES = 25_000;

/** Copies SQLite's write-ahead log into the store on another thread, so that requests do not wait for it. */
export function backgroundCheckpoints(writer: Database.Database) {
  writer.pragma(`wal_autocheckpoint = ${MAX_LOG_PAGES}`);
  const readLength = writer.prepare<[], { log: number; checkpointed: number }>('pragma wal_checkpoint(NOOP)');
  let worker: Worker | undefined;
  let ended: Promise<unknown> | undefined;
  let isCopying = false;

  function start() {
    const started = startWorker('checkpoints', import.meta.url, { workerData: writer.name });
    started.on('message', () => (isCopying = false));
    // The writer meets the same fault, such as a full disk, and reports it.
    started.on('error', () => {});
    ended = new Promise((resolve) => started.on('exit', resolve)).then(() => {
      worker = undefined;
      isCopying = false;
    });
    return started;
  }

  return {
    afterCommit() {
      if (isCopying) return;
      const { log, checkpointed } = readLength.get()!;
      if (log - checkpointed < PAGES_WORTH_COPYING || log >= MAX_LOG_PAGES) return;
      isCopying = true;
      (worker ??= start()).postMessage('copy');
    },
    async stop() {
      worker?.postMessage('close');
      await ended;
    },
  };
}
