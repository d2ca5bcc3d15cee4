import { chatRoutes, RING_MS } from '@muster/contract';
import { expect, test } from 'vitest';
import { online } from '../server/tests/calls/callers';
import { createGroup } from '../server/tests/support/groups';
import { checkpoint, control, press, see, seeNo, visible, webServer } from './support/browser';
import { callerPage, expectMedia, expectReleased } from './support/calls';

const people = (server, ...names) => Promise.all(names.map((name) => server.person(name)));
const isPlaying = (page, label) => page.getByLabel(label).evaluate((video) => video.videoWidth > 0 && !video.paused);

test('acceptance 6: a video call is accepted, both see video, and it outlasts a loss of network', async () => {
  const server = await webServer();
  const [ana, ben, cem] = await people(server, 'Ana Ribeiro', 'Ben Adler', 'Cem Kaya');
  const [a, b] = await Promise.all([
    callerPage(server, ana, 'desktop', `/directory/${ben.id}`),
    callerPage(server, ben, 'phone', '/tasks'),
  ]);
  await press(a, 'Video call');
  await see(a, 'Ringing…');
  await see(b, 'Incoming video call');
  await checkpoint(b, 'call-incoming');
  await press(b, 'Accept');
  await Promise.all([a, b].map((page) => expectMedia(page, { audio: 1, video: 1 })));
  expect([await isPlaying(a, 'Video of Ben Adler'), await isPlaying(b, 'Video of Ana Ribeiro')]).toEqual([true, true]);
  await checkpoint(a, 'call-video');
  await checkpoint(b, 'call-video');

  await press(b, 'Mute', 'switch');
  await press(b, 'Camera', 'switch');
  await a.getByLabel('Ben Adler is muted').waitFor();
  await expectMedia(a, { audio: 0, video: 0 });
  await press(b, 'Mute', 'switch');
  await press(b, 'Camera', 'switch');
  await expectMedia(a, { audio: 1, video: 1 });

  await b.context().setOffline(true);
  await see(b, /Reconnecting…/);
  await b.context().setOffline(false);
  await seeNo(b, /Reconnecting…/);
  await Promise.all([a, b].map((page) => expectMedia(page, { audio: 1, video: 1 })));

  const guest = await online(cem);
  await press(b, 'Add participant');
  await press(b, /Cem Kaya/, 'checkbox');
  await checkpoint(b, 'call-add');
  await press(b, 'Ring 1 person');
  await expect.poll(() => guest.heard('call:ring')).toHaveLength(1);
  await guest.decline(guest.live.records('call:ring')[0]);
  await see(a, 'Cem Kaya declined the call.');

  await press(b, 'Leave');
  await see(a, 'Call ended');
  await Promise.all([a, b].map(expectReleased));
});

test('acceptance 7: an unanswered call is missed after 45 s and leaves a notification', async () => {
  const server = await webServer();
  const [ana, ben] = await people(server, 'Ana Ribeiro', 'Ben Adler');
  const chat = await ana.call(chatRoutes.create, { body: { kind: 'direct', userId: ben.id } });
  const [a, b] = await Promise.all([
    callerPage(server, ana, 'phone', `/chats/${chat.id}`, { denied: ['video'] }),
    callerPage(server, ben, 'phone', '/notifications', { denied: ['audio'] }),
  ]);
  await press(a, 'Video call');
  await see(a, /you are on voice only/);
  await checkpoint(a, 'call-outgoing');
  await press(b, 'Accept');
  await see(b, 'Calls need your microphone');
  await checkpoint(b, 'call-microphone');
  await press(b, 'Cancel');
  await see(b, 'Incoming video call');

  await server.advance(RING_MS);
  await see(a, 'Ben Adler did not answer.');
  await seeNo(b, 'Incoming video call');
  await see(b, 'Missed video call');
  await expectReleased(a);

  await a.context().setOffline(true);
  await see(a, /^Offline/);
  await press(a, 'Voice call');
  await see(a, 'You are offline. Calls need a connection.');
});

test('acceptance 8: a conference rings all four others, and those who accept hear each other', async () => {
  const server = await webServer();
  const members = await people(
    server,
    'Ana Ribeiro',
    'Ben Adler',
    'Cem Kaya',
    'Dora Lindqvist-Achterberg',
    'Eli Novak',
  );
  const group = await createGroup(members[0], members);
  const [a, ...others] = await Promise.all(
    members.map((person) => callerPage(server, person, 'phone', `/chats/${group.id}`)),
  );
  const [b, c, d, e] = others;
  await press(a, 'Conference voice call');
  for (const page of others) await see(page, 'Incoming voice call');
  await checkpoint(b, 'call-incoming-group');
  await Promise.all([press(b, 'Accept'), press(c, 'Accept'), press(e, 'Decline')]);
  await Promise.all([a, b, c].map((page) => expectMedia(page, { audio: 2, video: 0 })));
  await see(a, /3 people/);
  await checkpoint(a, 'call-conference');

  await server.advance(RING_MS);
  await seeNo(d, 'Incoming voice call');
  await c.goto('about:blank');
  await expect.poll(() => a.evaluate(() => window.media.inUse().connections)).toBe(1);
  await expectMedia(b, { audio: 1, video: 0 });
});

test('in a group of over 50 the caller picks whom to ring', async () => {
  const server = await webServer();
  const [host, ...rest] = await people(server, ...Array.from({ length: 51 }, (_, n) => `Driver ${n + 10}`));
  const group = await createGroup(host, rest);
  const page = await callerPage(server, host, 'desktop', `/chats/${group.id}`);
  await press(page, 'Conference video call');
  await visible(page.getByPlaceholder('Search members')).fill('42');
  await expect.poll(() => control(page, /Driver/, 'checkbox').count()).toBe(1);
  await press(page, /Driver 42/, 'checkbox');
  await checkpoint(page, 'call-choose');
  await press(page, 'Ring 1 person');
  await see(page, 'Ringing…');
  await see(page, 'Driver 42');
});
