import * as z from 'zod';
import { idSchema } from '../common';
import { MAX_ATTACHMENTS } from './limits';
import { defineRoutes } from '../route';

export * from './limits';
export * from './sheets';

export const attachmentSchema = z.object({
  fileId: idSchema,
  name: z.string(),
  mime: z.string(),
  size: z.number(),
  url: z.string(),
});
export type Attachment = z.output<typeof attachmentSchema>;

export const fileIdsSchema = z.array(idSchema).max(MAX_ATTACHMENTS, `Attach at most ${MAX_ATTACHMENTS} files`);

/** Types that a browser draws without running anything. Every other file is only ever downloaded. */
export const isShowableImage = (mime: string) => ['image/jpeg', 'image/png', 'image/gif', 'image/webp'].includes(mime);

/** Where a picture's copy of at most 480 pixels is served. */
export const thumbnailUrl = ({ url }: Pick<Attachment, 'url'>) => `${url}?size=thumbnail`;

export const fileRoutes = defineRoutes({
  upload: {
    method: 'POST',
    path: '/files',
    summary: 'Stores a file for the uploader to attach to a record within a week',
    upload: true,
    response: attachmentSchema,
  },
  download: {
    method: 'GET',
    path: '/files/:fileId',
    summary: 'The bytes of a file, for someone who may see the record that holds it',
    params: z.object({ fileId: idSchema }),
    query: z.object({ size: z.literal('thumbnail').optional() }),
  },
});
