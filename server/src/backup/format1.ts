import { createInterface } from 'node:readline';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { z } from 'zod';
import { headerSchema, rowsSchema, type Entry } from './entries';

const lineSchema = z.discriminatedUnion('type', [
  headerSchema.extend({ type: z.literal('muster') }),
  z.object({ type: z.literal('rows'), table: z.string(), rows: rowsSchema }),
  z.object({ type: z.literal('bytes'), fileId: z.guid(), base64: z.string(), isLast: z.boolean() }),
  z.object({ type: z.literal('end') }),
]);

/** Release 0.1.0 wrote gzipped JSON lines. Gzip's checksum finds changed bytes, and the end mark finds a cut. */
export async function* readFormat1(source: Readable): AsyncGenerator<Entry> {
  let chunks: Buffer[] = [];
  let isWhole = false;
  for await (const text of createInterface({ input: pipeline(source, createGunzip(), () => {}) })) {
    const line = lineSchema.parse(JSON.parse(text));
    isWhole = line.type === 'end';
    if (line.type === 'muster') yield { ...line, type: 'header' };
    if (line.type === 'rows') yield line;
    if (line.type !== 'bytes') continue;
    chunks.push(Buffer.from(line.base64, 'base64'));
    if (!line.isLast) continue;
    yield { type: 'file', fileId: line.fileId, bytes: Buffer.concat(chunks) };
    chunks = [];
  }
  if (!isWhole) throw new Error('The end mark is missing');
}
