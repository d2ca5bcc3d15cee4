import { callRoutes, chatRoutes, RING_MS } from '@muster/contract';
import { expect, test } from 'vitest';
import { threePeople } from '../chat/support';
import { createGroup } from '../support/groups';
import { online } from './callers';

test('a member who was not rung sees that a call is going on, and joins it until it ends', async () => {
  const people = await threePeople();
  const group = await createGroup(people.ana, [people.wei, people.sam]);
  const [ana, wei, sam] = await Promise.all([people.ana, people.wei, people.sam].map(online));
  const call = await ana.start(group, { userIds: [wei.id] });
  await wei.accept(call);
  const ongoing = { id: group.id, call: { id: call.id, kind: 'voice' } };
  expect(await sam.call(callRoutes.ongoing, { params: group })).toEqual(ongoing);
  expect((await sam.start(group, { joinOnly: true })).participants).toHaveLength(3);
  await ana.leave(call);
  await wei.leave(call);
  await expect.poll(() => sam.live.records('call:ongoing')).toEqual([ongoing, { id: group.id, call: null }]);
  await expect(sam.start(group, { joinOnly: true })).rejects.toMatchObject({ code: 'callOver' });
  await people.server.advance();
  expect(await sam.all(chatRoutes.messages, { params: group })).toEqual([]);
});

test('a missed call leaves one unread line in its chat, and a declined one leaves none', async () => {
  const { server, ...people } = await threePeople();
  const [ana, wei] = await Promise.all([people.ana, people.wei].map(online));
  const chat = await ana.call(chatRoutes.create, { body: { kind: 'direct', userId: wei.id } });
  await wei.decline(await ana.start(chat));
  const call = await ana.start(chat, { kind: 'video' });
  await server.advance(RING_MS);
  await server.advance();
  const [{ unreadCount, lastMessage }] = await wei.all(chatRoutes.list);
  expect([unreadCount, lastMessage]).toMatchObject([1, { seq: 1, callId: call.id, body: 'Missed video call' }]);
  expect((await ana.attempt(chatRoutes.editMessage, { params: lastMessage, body: { body: 'Hi' } })).status).toBe(409);
});
