import { pipeline as connect, type Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { crc32, gunzipSync, gzipSync } from 'node:zlib';
import { extract, pack } from 'tar-stream';
import { z } from 'zod';
import { headerSchema, rowsSchema, type Entry } from './entries';

const HEADER = 'muster.json';
const CHECKSUM = 'checksum';

const addToChecksum = (checksum: number, name: string, bytes: Buffer) => crc32(bytes, crc32(name, checksum));

function encode(entry: Entry, position: number): [name: string, bytes: Buffer] {
  // Files are mostly photos, which do not compress.
  if (entry.type === 'file') return [`files/${entry.fileId}`, entry.bytes];
  if (entry.type === 'rows')
    return [`tables/${entry.table}/${position}.json.gz`, gzipSync(JSON.stringify(entry.rows), { level: 1 })];
  return [HEADER, Buffer.from(JSON.stringify(headerSchema.parse(entry)))];
}

function decode(name: string, bytes: Buffer): Entry {
  if (name === HEADER) return { type: 'header', ...headerSchema.parse(JSON.parse(bytes.toString())) };
  const [folder, subject = ''] = name.split('/');
  if (folder === 'files') return { type: 'file', fileId: z.guid().parse(subject), bytes };
  return { type: 'rows', table: subject, rows: rowsSchema.parse(JSON.parse(gunzipSync(bytes).toString())) };
}

/** A tar archive whose last member is a checksum of all the others, since tar itself checks only its headers. */
export async function writeFormat2(entries: AsyncIterable<Entry>, target: Writable): Promise<void> {
  const archive = pack();
  const add = (name: string, bytes: Buffer) =>
    new Promise<void>((resolve, reject) => {
      archive.entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve())).on('error', reject);
    });
  async function fill() {
    let [checksum, position] = [0, 0];
    for await (const entry of entries) {
      const [name, bytes] = encode(entry, position++);
      checksum = addToChecksum(checksum, name, bytes);
      await add(name, bytes);
    }
    await add(CHECKSUM, Buffer.from(String(checksum)));
    archive.finalize();
  }
  await Promise.all([pipeline(archive, target), fill().catch((error) => archive.destroy(error))]);
}

export async function* readFormat2(source: Readable): AsyncGenerator<Entry> {
  let checksum = 0;
  let isWhole = false;
  for await (const member of connect(source, extract(), () => {})) {
    const chunks: Buffer[] = [];
    for await (const chunk of member) chunks.push(chunk as Buffer);
    const [name, bytes] = [member.header.name, Buffer.concat(chunks)];
    isWhole = name === CHECKSUM && bytes.toString() === String(checksum);
    checksum = addToChecksum(checksum, name, bytes);
    if (name !== CHECKSUM) yield decode(name, bytes);
  }
  if (!isWhole) throw new Error('The checksum is missing or wrong');
}
