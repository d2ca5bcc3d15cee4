import { callCommands, chatRoutes, RING_MS } from '@muster/contract';
import { expect, test } from 'vitest';
import { cluster } from '../support/cluster';
import { createGroup } from '../support/groups';
import { end } from '../support/processes';
import { online, statusOf } from './callers';

const offer = (link, sdp) => ({ link, description: { type: 'offer', sdp } });
const offersHeardBy = ({ live }) => live.records('call:signal').map(({ description }) => description.sdp);

test('people on different servers ring, signal and meet in one call, which outlasts a killed server', async () => {
  const { home, others, via } = await cluster();
  const on = (server, person) => online({ ...person, ...via(person, server) });
  const staff = await Promise.all(['Ana Ribeiro', 'Ben Adler', 'Cem Kaya'].map((name) => home.person(name)));
  const [ana, ben, cem] = await Promise.all([others[0], others[1], home].map((server, at) => on(server, staff[at])));

  const chat = await ana.call(chatRoutes.create, { body: { kind: 'direct', userId: ben.id } });
  const [first, crossing] = await Promise.all([ana.start(chat), ben.start(chat)]);
  expect([crossing.id, (await ana.fetchCall(first)).state]).toEqual([first.id, 'active']);
  await ben.leave(first);
  await expect.poll(() => ana.heard('call:end')).toEqual([first.id]);

  const laptop = await on(home, staff[1]);
  const call = await ana.start(await createGroup(ana, [ben, cem]));
  for (const device of [ben, laptop, cem]) await expect.poll(() => device.heard('call:ring')).toContain(call.id);
  await ben.accept(call);
  await expect.poll(() => laptop.live.records('call:update').map((it) => statusOf(it, ben))).toContain('joined');
  await ana.connectMedia(call);
  const { links } = await ben.connectMedia(call);
  const sdps = Array.from({ length: 10 }, (_, number) => `offer ${number}`);
  for (const sdp of sdps) await ben.signal(call, offer(links[0], sdp));
  await expect.poll(() => offersHeardBy(ana)).toEqual(sdps);

  await end(others[0].child);
  const returned = await on(home, staff[0]);
  await returned.signal(call, offer((await returned.connectMedia(call)).links[0], 'again'));
  await expect.poll(() => offersHeardBy(ben)).toEqual(['again']);
  expect(await cem.live.send(callCommands.ringing, {})).toMatchObject([{ id: call.id, state: 'active' }]);

  await home.advance(RING_MS);
  expect(await cem.missedCalls()).toHaveLength(1);
  await expect.poll(() => ben.heard('call:ping')).not.toEqual([]);
  await expect.poll(() => statusOf(ben.live.records('call:update').at(-1), cem)).toBe('missed');
});
