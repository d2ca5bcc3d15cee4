import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

const database = new Database(workerData);
database.pragma('synchronous = FULL');

parentPort!.on('message', (order: 'copy' | 'close') => {
  if (order === 'copy') return parentPort!.postMessage(database.pragma('wal_checkpoint(PASSIVE)'));
  database.close();
  parentPort!.close();
});
