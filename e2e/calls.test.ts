import { chatRoutes, RING_MS } from '@muster/contract';
import { expect, test } from 'vitest';
import { online, statusOf } from '../server/tests/calls/callers';
import { createGroup } from '../server/tests/support/groups';
import { checkpoint, control, press, see, seeNo, snapshot, visible, webServer } from './support/browser';
import { callerPage, drivers, expectMedia, expectReleased, people } from './support/calls';
import { recordPushes } from './support/chat';

const isPlaying = (page, label) => page.getByLabel(label).evaluate((video) => video.videoWidth > 0 && !video.paused);

test('acceptance 6: a video call is accepted, both see video, and it outlasts a loss of network', async () => {
  const server = await webServer();
  const [ana, ben, cem] = await people(server, 'Ana Ribeiro', 'Ben Adler', 'Cem Kaya');
  const [a, b] = await Promise.all([
    callerPage(server, ana, 'phone', `/directory/${ben.id}`),
    callerPage(server, ben, 'phone', '/tasks'),
  ]);
  await press(a, 'Video call');
  await see(a, 'Ringing…');
  await see(b, 'Incoming video call');
  await checkpoint(b, 'call-incoming');
  await press(b, 'Accept');
  await Promise.all([a, b].map((page) => expectMedia(page, { audio: 1, video: 1 })));
  await expect
    .poll(() => Promise.all([isPlaying(a, 'Video of Ben Adler'), isPlaying(b, 'Video of Ana Ribeiro')]))
    .toEqual([true, true]);
  await snapshot(a, 'call-video');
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
  await press(b, /Ana Ribeiro/, 'checkbox');
  await see(b, 'Ana Ribeiro is already in this call.');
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
  await snapshot(a, 'call-outgoing');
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
  const [a, b, c] = await Promise.all(
    members.slice(0, 3).map((person) => callerPage(server, person, 'phone', `/chats/${group.id}`)),
  );
  const [dora, eli] = await Promise.all(members.slice(3).map(online));
  await press(a, 'Conference voice call');
  for (const page of [b, c]) await see(page, 'Incoming voice call');
  await expect.poll(() => [dora, eli].map((person) => person.heard('call:ring').length)).toEqual([1, 1]);
  await snapshot(b, 'call-incoming-group');
  await Promise.all([press(b, 'Accept'), press(c, 'Accept'), eli.decline({ id: eli.heard('call:ring')[0] })]);
  await Promise.all([a, b, c].map((page) => expectMedia(page, { audio: 2, video: 0 })));
  await see(a, /3 people/);
  await checkpoint(a, 'call-conference');

  await server.advance(RING_MS);
  await seeNo(a, 'Ringing…');
  await c.goto('about:blank');
  await expect.poll(() => a.evaluate(() => window.media.inUse().connections)).toBe(1);
  await expectMedia(b, { audio: 1, video: 0 });

  const late = await callerPage(server, members[3], 'phone', `/chats/${group.id}`);
  await press(late, 'Join');
  await expectMedia(late, { audio: 2, video: 0 });
});

test('calls that cross, find someone busy, move between devices or are full each say what happened', async () => {
  const server = await webServer();
  const [me, ...rest] = await drivers(server, 51);
  const [laptop, ...crew] = await Promise.all([me, ...rest.slice(0, 8)].map(online));
  const [friend, third] = crew;
  const chatWith = (other) => friend.call(chatRoutes.create, { body: { kind: 'direct', userId: other.id } });
  const [chat, group] = [await chatWith(me), await createGroup(me, rest)];
  const page = await callerPage(server, me, 'desktop', `/chats/${chat.id}`);

  const elsewhere = await friend.start(await chatWith(third));
  await press(page, 'Voice call');
  await see(page, 'Driver 11 is in another call.');
  await expectReleased(page);
  await friend.leave(elsewhere);

  const pushes = await recordPushes(page);
  await page.evaluate(() =>
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true }),
  );
  const answered = await friend.start(chat);
  await see(page, 'Incoming voice call');
  await expect.poll(pushes).toEqual(['Incoming voice call: Driver 11']);
  await page.evaluate(() => delete document.visibilityState);
  await laptop.accept(answered);
  await seeNo(page, 'Incoming voice call');
  await laptop.leave(answered);

  await page.evaluate(() => void (window.media.permission = new Promise((resolve) => (window.allow = resolve))));
  await press(page, 'Voice call');
  const crossed = await friend.start(chat);
  await page.evaluate(() => window.allow());
  await see(page, /^Voice call · 0:/);

  await page.context().setOffline(true);
  await see(page, /Reconnecting…/);
  await laptop.start(chat);
  await page.context().setOffline(false);
  await see(page, 'The call moved to another device.');
  await expectReleased(page);
  expect((await laptop.alive(crossed)).call.state).toBe('active');
  await laptop.leave(crossed);

  const full = await friend.start(group, { userIds: [me, ...crew].map(({ id }) => id) });
  await Promise.all(crew.slice(1).map((person) => person.accept(full)));
  await press(page, 'Accept');
  await see(page, /^This call is full. Calls hold up to 8 people/);
  await snapshot(page, 'call-full');
  await Promise.all(crew.map((person) => person.leave(full)));

  await press(page, /North Depot/);
  await press(page, 'Conference video call');
  await visible(page.getByPlaceholder('Search members')).fill('42');
  await expect.poll(() => control(page, /Driver/, 'checkbox').count()).toBe(1);
  await press(page, /Driver 42/, 'checkbox');
  await checkpoint(page, 'call-choose');
  await press(page, 'Ring 1 person');
  await see(page, 'Ringing…');
  await see(page, 'Driver 42');
  await press(page, 'Leave');

  await seeNo(page, /in progress$/);
  const unrung = await friend.start(group, { userIds: [third.id] });
  await third.accept(unrung);
  for (const button of ['Join', 'Conference voice call']) {
    await see(page, 'Voice call in progress');
    await press(page, button);
    await see(page, /3 people/);
    await press(page, 'Leave');
  }
  await Promise.all([friend, third].map((person) => person.leave(unrung)));

  await friend.start(chat);
  await press(page, 'Decline');
  await expect.poll(() => statusOf(friend.live.records('call:end').at(-1), me)).toBe('declined');
});
