import { isShowableImage } from '@muster/contract';
import pLimit from 'p-limit';
import type { Sharp } from 'sharp';
import { invalid, notFound, type Context } from '../platform';
import type { FileRow } from './tables';

const MAX_PIXELS = 64_000_000;
/** The app sends pictures smaller than this. */
const USUAL_PIXELS = 8_000_000;

// A progressive JPEG is decoded whole, at up to 6 bytes a pixel, so large pictures go one at a time in their own queue.
const queues = { usual: pLimit(2), large: pLimit(1) };

const unreadable = () => invalid('This picture is damaged, or larger than 64 megapixels.', 'fileId');

/** A stored picture, upright and without its metadata, after `resize`. */
export async function resizePicture(
  { storage }: Context,
  file: Pick<FileRow, 'id' | 'mime'>,
  resize: (picture: Sharp) => Sharp,
): Promise<Buffer> {
  if (!isShowableImage(file.mime)) throw invalid('This is not a JPEG, PNG, WebP or GIF picture.', 'fileId');
  const { default: sharp } = await import('sharp');
  // The cache would keep decoded pictures in memory.
  sharp.cache(false);
  async function open() {
    const bytes = await storage.read(file.id);
    if (!bytes) throw notFound('file');
    return sharp(bytes, { limitInputPixels: MAX_PIXELS });
  }
  const render = (picture: Sharp) =>
    resize(picture.autoOrient())
      .toBuffer()
      .catch(() => Promise.reject(unreadable()));

  const rendered = await queues.usual(async () => {
    const picture = await open();
    const { width, height } = await picture.metadata().catch(() => Promise.reject(unreadable()));
    return width * height <= USUAL_PIXELS ? render(picture) : undefined;
  });
  return rendered ?? queues.large(async () => render(await open()));
}
