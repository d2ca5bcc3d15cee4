import { fileRoutes, isShowableImage } from '@muster/contract';
import type { FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { ApiError, dispositionOf, notFound, onRoute, uploadedFile } from '../platform';
import { accessFile } from './access';
import { storeUpload } from './actions';
import { thumbnailOf } from './thumbnails';

const UNSATISFIABLE = -1;

/** The one range of bytes that is asked for. As HTTP allows, any other kind of request gets the whole file. */
function requestedRange({ headers }: FastifyRequest, size: number, etag: string) {
  if (!headers.range?.startsWith('bytes=') || (headers['if-range'] ?? etag) !== etag) return undefined;
  const ranges = parseRange(size, headers.range, { combine: true });
  if (ranges === UNSATISFIABLE) return ranges;
  return typeof ranges !== 'number' && ranges.length === 1 ? ranges[0] : undefined;
}

export const routes = [
  onRoute(fileRoutes.upload, async ({ ctx, actor, request }) => storeUpload(ctx, actor, await uploadedFile(request))),

  onRoute(
    fileRoutes.download,
    async ({ ctx, actor, params, query, request, reply }) => {
      const file = await accessFile(ctx, actor, params.fileId);
      const etag = `"${file.id}"`;
      reply.headers({
        etag,
        // The browser may keep the bytes, but asks each time, so that lost access holds at once.
        'cache-control': actor.isOnSharedComputer ? 'no-store' : 'private, no-cache',
        'content-security-policy': "sandbox; default-src 'none'",
      });
      if (request.headers['if-none-match'] === etag) return void reply.status(304);

      if (query.size === 'thumbnail') {
        const thumbnail = await thumbnailOf(ctx, file);
        reply.type('image/webp');
        return thumbnail;
      }

      const range = requestedRange(request, file.size, etag);
      if (range === UNSATISFIABLE) {
        reply.header('content-range', `bytes */${file.size}`);
        throw new ApiError(416, 'invalid', 'The range is outside the file.');
      }
      const bytes = await ctx.storage.stream(file.id, range);
      if (!bytes) throw notFound('file');
      const shown = isShowableImage(file.mime);
      reply.headers({
        'accept-ranges': 'bytes',
        'content-type': shown ? file.mime : 'application/octet-stream',
        'content-length': range ? range.end - range.start + 1 : file.size,
        'content-disposition': dispositionOf(file.name, shown ? 'inline' : 'attachment'),
      });
      if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${file.size}`);
      return bytes;
    },
    { filesCookie: true },
  ),
];
