import { parentPort, workerData } from 'node:worker_threads';
import { batchesOf } from '../database/store';
import { ApiError } from '../errors';
import type { ReaderAnswer, SheetRequest } from '.';
import { readTable } from './table';

const ROWS_PER_PIECE = 2000;

async function answer({ bytes, ...request }: SheetRequest & { bytes: Uint8Array }): Promise<ReaderAnswer> {
  try {
    const { rows, ...sheet } = await readTable(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), request);
    return { ...sheet, pieces: batchesOf(rows, ROWS_PER_PIECE).map((piece) => JSON.stringify(piece)) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { error: { ...error, message: error.message } };
  }
}

parentPort!.postMessage(await answer(workerData));
