import { groupRoutes } from '@muster/contract';
import { expect, onTestFinished, test } from 'vitest';
import { online } from '../server/tests/calls/callers';
import { createGroup } from '../server/tests/support/groups';
import { checkpoint, press, see, seeNo, snapshot, webServer } from './support/browser';
import { callerPage, drivers, expectMedia, expectReleased, people, THUMBNAIL } from './support/calls';
import { startCoturn, startJanus } from './support/mediaServers';
import { encodeClip, syntheticCaller } from './support/syntheticCaller';

test('a conference through Janus carries media, outlasts its restart, and cuts off a removed member', async () => {
  const janus = await startJanus(onTestFinished);
  const server = await webServer({ env: { ...janus.env, MUSTER_LOG_LEVEL: 'silent' } });
  const [ana, ben, cem] = await people(server, 'Ana Ribeiro', 'Ben Adler', 'Cem Kaya');
  const group = await createGroup(ana, [ben, cem]);
  const pages = await Promise.all(
    [ana, ben, cem].map((person) => callerPage(server, person, 'phone', `/chats/${group.id}`)),
  );
  const [a, b, c] = pages;
  await press(a, 'Conference voice call');
  await Promise.all([press(b, 'Accept'), press(c, 'Accept')]);
  await Promise.all(pages.map((page) => expectMedia(page, { audio: 2, video: 0 })));
  await press(a, 'Camera', 'switch');
  await press(b, 'Camera', 'switch');
  await Promise.all([expectMedia(a, { audio: 2, video: 1 }), expectMedia(c, { audio: 2, video: 2 })]);

  await ana.call(groupRoutes.removeMember, { params: { id: group.id, userId: cem.id } });
  await see(c, 'You were removed from the call.');
  await expectReleased(c);
  await expectMedia(a, { audio: 1, video: 1 });

  await janus.stop();
  await see(a, /Reconnecting…/);
  await janus.start();
  await seeNo(a, /Reconnecting…/);
  await Promise.all([a, b].map((page) => expectMedia(page, { audio: 1, video: 1 })));
});

test('in a large conference each person receives nine others, and whoever speaks is among them', async () => {
  const server = await webServer({ env: (await startJanus(onTestFinished)).env });
  const [host, ...rest] = await drivers(server, 12);
  const group = await createGroup(host, rest);
  const page = await callerPage(server, host, 'desktop', `/chats/${group.id}`);
  const clip = await page.evaluate(encodeClip, THUMBNAIL);
  const guests = await Promise.all(rest.map(online));
  await press(page, 'Conference video call');
  await expect.poll(() => guests[0].heard('call:ring')).toHaveLength(1);
  const callers = [];
  onTestFinished(() => callers.forEach((caller) => caller.close()));
  for (const { live } of guests) callers.push(await syntheticCaller(live, guests[0].heard('call:ring')[0], clip));
  await expectMedia(page, { audio: 0, video: 9 });
  await snapshot(page, 'call-large');

  const hasTile = ({ name }) => page.getByLabel(`Video of ${name}`).count();
  const unseen = (await Promise.all(rest.map(hasTile))).indexOf(0);
  callers[unseen].isSpeaking = true;
  await expect.poll(() => hasTile(rest[unseen])).toBe(1);
  await expectMedia(page, { audio: 0, video: 9 });
  await page.setViewportSize({ width: 360, height: 640 });
  await checkpoint(page, 'call-large');

  // This client ignores the end of its call, so it is the server that must take it out of the room.
  const userId = rest[unseen].id;
  const receivedBy = (caller) => caller.listen().then((ids) => [ids.length, ids.includes(userId)]);
  await expect.poll(() => receivedBy(callers.at(unseen - 1))).toEqual([9, true]);
  await host.call(groupRoutes.removeMember, { params: { id: group.id, userId } });
  await expect.poll(() => receivedBy(callers.at(unseen - 1))).toEqual([9, false]);
  await expect.poll(callers[unseen].listen).toEqual([]);
});

test('a call that can only be relayed goes through coturn', async () => {
  const server = await webServer({ env: (await startCoturn(onTestFinished)).env });
  const [ana, ben] = await people(server, 'Ana Ribeiro', 'Ben Adler');
  const pages = await Promise.all(
    [ana, ben].map((person) => callerPage(server, person, 'phone', `/directory/${ben.id}`, { relayOnly: true })),
  );
  await press(pages[0], 'Video call');
  await press(pages[1], 'Accept');
  await Promise.all(pages.map((page) => expectMedia(page, { audio: 1, video: 1 })));
  for (const page of pages) expect(await page.evaluate(() => window.media.routes())).toEqual(['relay']);
});
