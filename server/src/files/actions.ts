import { Readable } from 'node:stream';
import { DAY, type Attachment } from '@muster/contract';
import { fileTypeFromBuffer } from 'file-type';
import { invalid, newId, type UserActor, type Context, type Tx } from '../platform';
import { requireAllowance, spendAllowance } from './allowance';
import { presentAttachment } from './queries';

const LOOSE_FILE_LIFETIME_MS = 7 * DAY;
const SNIFFED_BYTES = 4100;
const MAX_NAME_LENGTH = 200;

interface Holder {
  type: string;
  id: string;
}

export async function storeUpload(
  ctx: Context,
  actor: UserActor,
  upload: { name: string; bytes: AsyncIterable<Buffer> },
) {
  await requireAllowance(ctx, actor.id);
  const id = newId();
  const head: Buffer[] = [];
  let size = 0;
  async function* measured() {
    for await (const chunk of upload.bytes) {
      if (size < SNIFFED_BYTES) head.push(chunk);
      size += chunk.length;
      yield chunk;
    }
  }
  await ctx.storage.put(id, Readable.from(measured(), { objectMode: false }));
  try {
    // The type comes from the bytes: what the uploader claims decides nothing.
    const type = await fileTypeFromBuffer(Buffer.concat(head)).catch(() => undefined);
    const file = {
      id,
      uploaderId: actor.id,
      name: upload.name.slice(-MAX_NAME_LENGTH).replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, '') || 'file',
      mime: type?.mime ?? 'application/octet-stream',
      size,
      holderType: null,
      holderId: null,
      createdAt: ctx.now(),
      sweepAt: ctx.now() + LOOSE_FILE_LIFETIME_MS,
    };
    await ctx.write(async (tx) => {
      await spendAllowance(tx, actor.id, size);
      await tx.db.insertInto('files').values(file).execute();
    });
    return presentAttachment(file);
  } catch (error) {
    await ctx.storage.remove(id);
    throw error;
  }
}

/** Makes loose uploads of the actor's from files that the caller knows they may read, and returns their ids. */
export async function copyFiles(ctx: Context, actor: UserActor, files: Attachment[]): Promise<string[]> {
  const ids: string[] = [];
  for (const { fileId, name } of files) {
    const bytes = await ctx.storage.stream(fileId);
    if (bytes) ids.push((await storeUpload(ctx, actor, { name, bytes })).fileId);
  }
  return ids;
}

/** Gives the actor's loose uploads to a record. Files that the record already holds pass unchanged. */
export async function attachFiles(
  tx: Tx,
  actor: Pick<UserActor, 'id'>,
  holder: Holder,
  fileIds: string[],
): Promise<Attachment[]> {
  if (fileIds.length === 0) return [];
  const held = { holderType: holder.type, holderId: holder.id };
  const rows = await tx.db
    .updateTable('files')
    .set({ ...held, sweepAt: null })
    .where('id', 'in', fileIds)
    .where((file) => file.or([file.and(held), file('uploaderId', '=', actor.id).and('holderId', 'is', null)]))
    .returningAll()
    .execute();
  if (rows.length !== new Set(fileIds).size)
    throw invalid('A file is no longer available. Attach it again.', 'fileIds');
  return rows.sort((a, b) => (a.id < b.id ? -1 : 1)).map(presentAttachment);
}

/** Makes a record's files unreadable at once, except those in `keep`. Their bytes go at the next sweep. */
export async function detachFiles(tx: Tx, holder: Holder, keep: string[] = []): Promise<void> {
  await tx.db
    .updateTable('files')
    .set({ holderType: null, holderId: null, uploaderId: null, sweepAt: tx.now() })
    .where('holderId', '=', holder.id)
    .where('holderType', '=', holder.type)
    .$if(keep.length > 0, (query) => query.where('id', 'not in', keep))
    .execute();
}
