import { Readable } from 'node:stream';
import type { Context } from '../platform';
import { resizePicture } from './pictures';
import type { FileRow } from './tables';

const THUMBNAIL_EDGE = 480;

export const thumbnailKey = (fileId: string) => `thumbnail-${fileId}`;

/** A small WebP copy of a picture. It is made when first asked for, so backups need not hold it. */
export async function thumbnailOf(ctx: Context, file: FileRow): Promise<Buffer> {
  const stored = await ctx.storage.read(thumbnailKey(file.id));
  if (stored) return stored;
  const made = await resizePicture(ctx, file, (picture) =>
    picture.resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'inside', withoutEnlargement: true }).webp({ effort: 1 }),
  );
  await ctx.storage.put(thumbnailKey(file.id), Readable.from([made]));
  return made;
}
