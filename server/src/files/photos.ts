import { Readable } from 'node:stream';
import { invalid, type UserActor, type Context } from '../platform';
import { storeUpload } from './actions';
import { resizePicture } from './pictures';

const PHOTO_EDGE = 384;

/** Stores a small square copy of one of the actor's loose uploads, without its metadata, and returns the copy's id. */
export async function storeSquarePhoto(ctx: Context, actor: UserActor, uploadId: string): Promise<string> {
  const upload = await ctx.db
    .selectFrom('files')
    .select(['id', 'mime'])
    .where((file) => file.and({ id: uploadId, uploaderId: actor.id }))
    .where('holderId', 'is', null)
    .executeTakeFirst();
  if (!upload) throw invalid('This file is no longer available. Choose it again.', 'fileId');
  const square = await resizePicture(ctx, upload, (picture) =>
    picture.resize(PHOTO_EDGE, PHOTO_EDGE).flatten({ background: 'white' }).jpeg(),
  );
  return (await storeUpload(ctx, actor, { name: 'Photo.jpg', bytes: Readable.from([square]) })).fileId;
}
