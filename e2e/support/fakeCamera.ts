import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll } from 'vitest';
import { launchWith } from './browser';

const [WIDTH, HEIGHT] = [640, 480];

/** Gives this file's browser a camera, and returns how to hold a picture in front of it before it is opened. */
export function fakeCamera() {
  const folder = mkdtempSync(join(tmpdir(), 'muster-camera-'));
  const film = join(folder, 'camera.y4m');
  beforeAll(() => launchWith([`--use-file-for-fake-video-capture=${film}`]));
  afterAll(() => rmSync(folder, { recursive: true }));

  return async function holdUp(picture) {
    const held = await sharp(picture).resize(300).rotate(8, { background: '#999' }).toBuffer();
    const scene = await sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: '#999' } })
      .composite([{ input: held }])
      .png()
      .toBuffer();
    const brightness = await sharp(scene).blur(0.8).extractChannel(0).raw().toBuffer();
    const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
    const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
    writeFileSync(film, Buffer.concat([header, brightness, noColour]));
  };
}
