import { buffer } from 'node:stream/consumers';
import { Readable } from 'node:stream';
import { isShowableImage } from '@muster/contract';
import { invalid, type UserActor, type Context } from '../platform';
import { storeUpload } from './actions';

const PHOTO_EDGE = 384;
const MAX_PIXELS = 64_000_000;

/** Stores a small square copy of one of the actor's loose uploads, without its metadata, and returns the copy's id. */
export async function storeSquarePhoto(ctx: Context, actor: UserActor, uploadId: string): Promise<string> {
  const upload = await ctx.db
    .selectFrom('files')
    .select('mime')
    .where((file) => file.and({ id: uploadId, uploaderId: actor.id }))
    .where('holderId', 'is', null)
    .executeTakeFirst();
  if (!upload) throw invalid('This file is no longer available. Choose it again.', 'fileId');
  if (!isShowableImage(upload.mime)) throw invalid('Choose a JPEG, PNG, WebP or GIF picture.', 'fileId');
  const { default: sharp } = await import('sharp');
  const square = await sharp(await buffer(await ctx.storage.get(uploadId)), { limitInputPixels: MAX_PIXELS })
    .autoOrient()
    .resize(PHOTO_EDGE, PHOTO_EDGE)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(() => Promise.reject(invalid('This picture is damaged, or larger than 64 megapixels.', 'fileId')));
  return (await storeUpload(ctx, actor, { name: 'Photo.jpg', bytes: Readable.from([square]) })).fileId;
}
