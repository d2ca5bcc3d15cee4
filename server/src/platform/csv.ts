import { Readable } from 'node:stream';
import contentDisposition from 'content-disposition';
import { stringify } from 'csv-stringify';
import type { FastifyReply } from 'fastify';

type Cell = string | number | null | undefined;

/** Streams rows as a download that Excel reads as UTF-8, and in which no cell runs as a formula. */
export function csvDownload(
  reply: FastifyReply,
  name: string,
  header: string[],
  rows: AsyncIterable<Cell[]> | Cell[][],
): Readable {
  reply.type('text/csv; charset=utf-8').header('content-disposition', contentDisposition(name));
  const csv = stringify({ bom: true, escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n;\t]/ });
  csv.write(header);
  return Readable.from(rows)
    .on('error', (error) => csv.destroy(error))
    .pipe(csv);
}

/** Every item of a paged query, a page at a time. */
export async function* eachItem<Item>(pageAt: (cursor?: string) => Promise<{ items: Item[]; next: string | null }>) {
  let cursor: string | undefined;
  do {
    const page = await pageAt(cursor);
    yield* page.items;
    cursor = page.next ?? undefined;
  } while (cursor);
}
