import { fileRoutes, isShowableImage } from '@muster/contract';
import contentDisposition from 'content-disposition';
import { onRoute, uploadedFile } from '../platform';
import { accessFile } from './access';
import { storeUpload } from './actions';

export const routes = [
  onRoute(fileRoutes.upload, async ({ ctx, actor, request }) => storeUpload(ctx, actor, await uploadedFile(request))),

  onRoute(
    fileRoutes.download,
    async ({ ctx, actor, params, request, reply }) => {
      const file = await accessFile(ctx, actor, params.fileId);
      const etag = `"${file.id}"`;
      // The browser may keep the bytes, but asks each time, so that lost access holds at once.
      reply.headers({ etag, 'cache-control': actor.isOnSharedComputer ? 'no-store' : 'private, no-cache' });
      if (request.headers['if-none-match'] === etag) return void reply.status(304);
      const bytes = await ctx.storage.get(file.id);
      const shown = isShowableImage(file.mime);
      reply.headers({
        'content-type': shown ? file.mime : 'application/octet-stream',
        'content-length': file.size,
        'content-disposition': contentDisposition(file.name, { type: shown ? 'inline' : 'attachment' }),
        'content-security-policy': "sandbox; default-src 'none'",
      });
      return bytes;
    },
    { filesCookie: true },
  ),
];
