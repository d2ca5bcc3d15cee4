import { expect } from 'vitest';
import { enterCredentials, openPage } from './browser';
import { watchMedia } from './mediaProbe';

/** Small and slow, because coding and drawing full pictures starves everything else on a busy machine. */
export const THUMBNAIL = { width: 160, height: 90, frameRate: 5 };

export const people = (server, ...names) => Promise.all(names.map((name) => server.person(name)));
export const drivers = (server, count) =>
  people(server, ...Array.from({ length: count }, (_, n) => `Driver ${n + 10}`));

/** A signed-in page whose media can be inspected. `options` are those of `watchMedia`. */
export async function callerPage(server, person, size, path = '/chats', options = {}) {
  const page = await openPage(server, size, path, { permissions: ['camera', 'microphone'] });
  await page.evaluate(watchMedia, { picture: THUMBNAIL, ...options });
  await enterCredentials(page, person.email);
  await page.waitForURL((url) => url.pathname.startsWith(`/app${path}`));
  return page;
}

/** Waits until exactly this many streams deliver sound, and this many deliver decoded frames. */
export const expectMedia = (page, wanted) =>
  expect.poll(() => page.evaluate((it) => window.media.flowing(it), wanted), { timeout: 45_000 }).toEqual(wanted);

export const expectReleased = (page) =>
  expect.poll(() => page.evaluate(() => window.media.inUse())).toEqual({ tracks: 0, connections: 0 });
