import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { OperatorError } from '../platform';
import type { Entry } from './entries';
import { readFormat1 } from './format1';
import { readFormat2, writeFormat2 } from './format2';

export const FORMAT = 2;
const GZIP_SIGNATURE = '1f8b';
const highWaterMark = 4 * 1024 * 1024;

/** The file appears only once it is whole. */
export async function writeArchive(file: string, entries: AsyncIterable<Entry>): Promise<void> {
  const unfinished = `${file}.unfinished`;
  try {
    await writeFormat2(entries, createWriteStream(unfinished, { mode: 0o600, flush: true, highWaterMark }));
    await rename(unfinished, file);
  } catch (error) {
    await rm(unfinished, { force: true });
    throw new OperatorError(`Cannot write ${file}: ${(error as Error).message}.`);
  }
}

/** Reads a backup of any format. Damage may show only after the last entry. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  try {
    const signature = (await buffer(createReadStream(file, { end: 1 }))).toString('hex');
    const read = signature === GZIP_SIGNATURE ? readFormat1 : readFormat2;
    yield* read(createReadStream(file, { highWaterMark }));
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      syscall ? `Cannot read ${file} (${code}).` : `${file} is damaged, or is not a Muster backup.`,
    );
  }
}
