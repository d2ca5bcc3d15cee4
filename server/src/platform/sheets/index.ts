import { once } from 'node:events';
import type { ColumnChoices, LineProblem, SheetLayout } from '@muster/contract';
import { invalid, ApiError, tooLarge, tooMany } from '../errors';
import { startWorker } from '../workers';
import { yieldingBatches } from '../yielding';

/** Text up to this size takes less time to read than a thread takes to start. */
const MAX_BYTES_READ_HERE = 16 * 1024;
const MAX_READERS = 4;
const READER_MEMORY_MB = 1024;
/** Most of what a reader makes lives to its end, so collecting garbage often is wasted work. */
const READER_NURSERY_MB = 192;
const READER_TIME_MS = 60_000;

/** For each field, the headings that mean it, best first, in lower case and without spaces, accents or punctuation. */
export type SheetColumns<Field extends string> = Record<Field, string[]>;

export interface SheetRequest<Field extends string = string> {
  columns: SheetColumns<Field>;
  /** The field that the file must have unless it has one of `orFields`, and what to call it in an error. */
  key: { field: NoInfer<Field>; orFields?: NoInfer<Field>[]; label: string };
  /** Overrides what the headings say. */
  chosen?: ColumnChoices;
  maxRows?: number;
}

export interface SheetRow<Field extends string = string> {
  line: number;
  /**
   * A field whose column is missing is undefined; an empty cell is ''. A workbook's date is `YYYY-MM-DD`,
   * or `YYYY-MM-DDTHH:MM` on no particular clock.
   */
  cells: Partial<Record<Field, string>>;
}

export interface Sheet<Field extends string = string> {
  layout: SheetLayout;
  rows: SheetRow<Field>[];
  /** Lines that could not be split into the header's columns. They are not among `rows`. */
  problems: LineProblem[];
}

/** Rows cross from the worker as pieces of JSON, so that other requests can run while they are parsed. */
export type ReaderAnswer =
  (Omit<Sheet, 'rows'> & { pieces: string[] }) | { error: Pick<ApiError, 'status' | 'code' | 'message' | 'extra'> };

const startReader = (workerData: SheetRequest & { bytes: Uint8Array }) =>
  startWorker('sheets', import.meta.url, {
    workerData,
    resourceLimits: { maxOldGenerationSizeMb: READER_MEMORY_MB, maxYoungGenerationSizeMb: READER_NURSERY_MB },
  });

let readers = 0;

/** Reads the rows below the header of a CSV, TSV or XLSX file without holding up other requests. A wrong file is refused. */
export async function readSheet<Field extends string>(
  bytes: Buffer,
  request: SheetRequest<Field>,
): Promise<Sheet<Field>> {
  if (bytes.length === 0) throw invalid('This file is empty.', 'file');
  if (bytes.length <= MAX_BYTES_READ_HERE) {
    const [{ isZipped }, { readTable }] = await Promise.all([import('./formats'), import('./table')]);
    if (!isZipped(bytes)) return readTable(bytes, request) as Promise<Sheet<Field>>;
  }
  if (readers >= MAX_READERS) throw tooMany('Other files are being read. Try again in a moment.', 5);
  const reader = startReader({ ...request, bytes });
  readers++;
  const [answer] = (await once(reader, 'message', { signal: AbortSignal.timeout(READER_TIME_MS) })
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY' && error.code !== 'ABORT_ERR') throw error;
      throw tooLarge('This file takes too much to read. Remove the sheets and columns that are not needed.');
    })
    .finally(() => {
      readers--;
      void reader.terminate();
    })) as [ReaderAnswer];
  if ('error' in answer) {
    const { status, code, message, extra } = answer.error;
    throw new ApiError(status, code, message, extra);
  }
  const rows: SheetRow<Field>[] = [];
  for await (const [piece] of yieldingBatches(answer.pieces, 1)) rows.push(...JSON.parse(piece!));
  return { layout: answer.layout, problems: answer.problems, rows };
}
