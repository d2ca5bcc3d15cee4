import { chatCommands, chatRoutes, groupRoutes } from '@muster/contract';

import { expect, test } from 'vitest';
import { updatePerson } from '../../src/directory';
import { createGroup } from '../support/groups';
import { say, threePeople } from './support';

test('a pair has one direct chat, even when both open it at once', async () => {
  const { ana, wei, sam } = await threePeople();
  const open = (who, other) => who.call(chatRoutes.create, { body: { kind: 'direct', userId: other.id } });
  const [one, other] = await Promise.all([open(ana, wei), open(wei, ana)]);
  expect([one.id, one.peer.name, other.peer.name]).toEqual([other.id, 'Wei Chen', 'Ana Ribeiro']);
  expect((await sam.attempt(chatRoutes.messages, { params: one })).status).toBe(404);
});

test('a resent message is stored once, arrives live, and counts as unread until read', async () => {
  const { ana, wei } = await threePeople();
  const group = await createGroup(ana, [wei]);
  const [anaLive, weiLive] = [await ana.connect(), await wei.connect()];
  const message = await say(anaLive, group, 'Bay 3 is clear', { clientId: 'first' });
  expect(await say(anaLive, group, 'Bay 3 is clear', { clientId: 'first' })).toEqual(message);
  await expect.poll(() => weiLive.records('message:new')).toEqual([message]);
  expect(await wei.all(chatRoutes.list)).toMatchObject([{ unreadCount: 1, lastMessage: message }]);
  await weiLive.send(chatCommands.read, { conversationId: group.id, messageId: message.id });
  await expect.poll(() => weiLive.records('readMark:update')).toMatchObject([{ topicId: null, readSeq: 1 }]);
  expect(await wei.all(chatRoutes.list)).toMatchObject([{ unreadCount: 0 }]);
});

test('admins add by department and address, a removed member loses access, and the eldest takes over', async () => {
  const { ana, wei, sam } = await threePeople();
  const group = await createGroup(ana, []);
  const add = (who, body) => who.attempt(groupRoutes.addMembers, { params: group, body });
  expect((await add(ana, { departments: ['Finance'] })).body.added).toBe(1);
  expect((await add(wei, { userIds: [sam.id] })).status).toBe(403);
  expect((await add(ana, { emails: [sam.email.toUpperCase(), 'x@example.test'] })).body).toEqual({
    added: 1,
    unknownEmails: ['x@example.test'],
  });

  const anaLive = await ana.connect();
  await ana.call(groupRoutes.removeMember, { params: { id: group.id, userId: ana.id } });
  await say(await wei.connect(), group, 'After she left');
  expect((await anaLive.catchUp()).lost).toEqual([`conversation:${group.id}`]);
  expect(anaLive.received).toEqual([{ event: 'conversation:update', record: { id: group.id, removed: true } }]);
  expect(
    (await wei.all(groupRoutes.members, { params: group })).map(({ person, role }) => [person.name, role]),
  ).toEqual([
    ['Wei Chen', 'admin'],
    ['Sam Idowu', 'member'],
  ]);
});

test('a disabled admin hands over and stops counting, and counts again once enabled', async () => {
  const { server, ana, wei } = await threePeople();
  const group = await createGroup(ana, [wei]);
  for (const [status, memberCount] of [
    ['disabled', 1],
    ['active', 2],
  ] as const) {
    const before = await server.ctx.db.selectFrom('users').selectAll().where('id', '=', ana.id).executeTakeFirst();
    await server.ctx.write((tx) => updatePerson(tx, before, { status }));
    expect(await wei.call(chatRoutes.get, { params: group })).toMatchObject({ memberCount, role: 'admin' });
  }
});
