import { Readable } from 'node:stream';
import { stringify, type Options } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';
import { dispositionOf } from './http/disposition';

type Cell = string | number | null | undefined;

const ROWS_PER_CHUNK = 500;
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
    }
    yield start + stringify(chunk, FORMAT);
  }
  return Readable.from(chunks(), { objectMode: false });
}
