import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { stringify, type Options } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';
import { dispositionOf } from './http/disposition';

type Cell = string | number | null | undefined;

const ROWS_PER_CHUNK = 200;
const FORMAT: Options = { escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n;\t]/ };

/** Streams rows as a download that Excel reads as UTF-8, and in which no cell runs as a formula. */
export function csvDownload(
  reply: FastifyReply,
  name: string,
  header: string[],
  rows: AsyncIterable<Cell[]> | Cell[][],
): Readable {
  reply.type('text/csv; charset=utf-8').header('content-disposition', dispositionOf(name));
  async function* chunks() {
    let [start, chunk]: [string, Cell[][]] = ['\ufeff', [header]];
    for await (const row of rows) {
      if (chunk.push(row) < ROWS_PER_CHUNK) continue;
      yield start + stringify(chunk, FORMAT);
      [start, chunk] = ['', []];
      // A fast reader never makes the stream wait, so nothing else would run.
      await setImmediate();
    }
    yield start + stringify(chunk, FORMAT);
  }
  return Readable.from(chunks(), { objectMode: false });
}
