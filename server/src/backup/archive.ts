import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { OperatorError } from '../platform';

export const FORMAT = 1;

/** An archive is gzipped JSON lines: the header, each table's rows, each file's bytes, and the end mark. */
const entrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('muster'), format: z.number(), migrations: z.array(z.string()), key: z.string() }),
  z.object({ type: z.literal('rows'), table: z.string(), rows: z.array(z.record(z.string(), z.unknown())) }),
  z.object({ type: z.literal('bytes'), fileId: z.guid(), base64: z.string(), isLast: z.boolean() }),
  z.object({ type: z.literal('end') }),
]);
export type Entry = z.output<typeof entrySchema>;

/** The file appears only once it is whole. */
export async function writeArchive(file: string, entries: AsyncIterable<Entry>): Promise<void> {
  const unfinished = `${file}.unfinished`;
  async function* lines() {
    for await (const entry of entries) yield `${JSON.stringify(entry)}\n`;
  }
  try {
    await pipeline(lines, createGzip({ level: 3 }), createWriteStream(unfinished, { mode: 0o600, flush: true }));
    await rename(unfinished, file);
  } catch (error) {
    await rm(unfinished, { force: true });
    throw new OperatorError(`Cannot write ${file}: ${(error as Error).message}.`);
  }
}

/** Gzip's checksum finds changed bytes and the end mark finds a cut, but only once everything has been read. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const input = connect(createReadStream(file), createGunzip(), () => {});
  let last: Entry | undefined;
  try {
    for await (const line of createInterface({ input })) yield (last = entrySchema.parse(JSON.parse(line)));
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    if (syscall) throw new OperatorError(`Cannot read ${file} (${code}).`);
    last = undefined;
  } finally {
    input.destroy();
  }
  if (last?.type !== 'end') throw new OperatorError(`${file} is damaged, or is not a Muster backup.`);
}
