import { accountAdminRoutes, callCommands, chatCommands, chatRoutes, groupRoutes, taskRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { createPeople, updatePeople } from '../../src/directory';
import { addMembers, removeMembers } from '../../src/groups';
import { draftFor, say, threePeople } from '../chat/support';
import { createGroup } from '../support/groups';

test("a group's admins rename, archive and restore it, and an archived one takes nothing new", async () => {
  const { ana, wei, sam } = await threePeople();
  const group = await createGroup(ana, [wei], 'Spring');
  const live = await wei.connect();
  const edit = (who, body) => who.attempt(groupRoutes.edit, { params: group, body });
  const sent = draftFor(group, 'Sent before');
  const message = await live.send(chatCommands.send, sent);
  expect((await edit(wei, { name: 'Mine' })).status).toBe(403);
  await edit(ana, { name: 'Summer', archived: true });
  expect((await edit(ana, { name: 'Autumn', base: { name: 'Spring' } })).body.code).toBe('staleEdit');
  await expect.poll(() => live.records('conversation:update')).toMatchObject([{ name: 'Summer', archived: true }]);

  const refusals = [
    (await live.attempt(chatCommands.send, draftFor(group, 'Hello'))).error,
    (await wei.attempt(chatRoutes.editMessage, { params: message, body: { body: 'Rewritten' } })).body,
    (await live.attempt(callCommands.start, { conversationId: group.id, kind: 'voice' })).error,
    (await ana.attempt(chatRoutes.createTopic, { params: group, body: { name: 'Budget' } })).body,
    (await ana.attempt(groupRoutes.addMembers, { params: group, body: { userIds: [sam.id] } })).body,
    (await ana.attempt(taskRoutes.create, { body: { title: 'Sweep', assigneeGroupId: group.id } })).body,
  ];
  expect(refusals.map((error) => error?.code)).toEqual(Array(6).fill('groupArchived'));
  expect((await live.attempt(chatCommands.send, sent)).ok).toBe(true);
  await edit(ana, { archived: false });
  await say(live, group, 'Open again');
});

test('a directory admin finds and archives only groups that have no active admin, and reads nothing in them', async () => {
  const { server, ana, wei } = await threePeople();
  const maya = await server.admin();
  const [alone, shared] = [await createGroup(ana, [], 'Alone'), await createGroup(ana, [wei], 'Shared')];
  await say(await ana.connect(), alone, 'Private');
  await maya.call(accountAdminRoutes.update, { params: ana, body: { status: 'disabled' } });
  const archive = (params) => maya.attempt(groupRoutes.archiveWithoutAdmin, { params, body: { archived: true } });
  expect([(await archive(alone)).status, (await archive(shared)).status]).toEqual([204, 404]);
  expect(await maya.all(groupRoutes.withoutAdmin)).toEqual([
    { id: alone.id, name: 'Alone', archived: true, activeAt: expect.any(String) },
  ]);
  expect((await maya.attempt(chatRoutes.messages, { params: alone })).status).toBe(404);
});

test('a large change holds from its commit, and reaches members afterwards as a few small events', async () => {
  const { server, ana, wei, sam } = await threePeople();
  const group = await createGroup(ana, [sam]);
  const [anaLive, weiLive] = [await ana.connect(), await wei.connect()];
  await say(anaLive, group, 'Before');
  const crowd = await server.ctx.write((tx) =>
    createPeople(
      tx,
      Array.from({ length: 600 }, (_, at) => ({ name: `Worker ${at}` })),
    ),
  );
  const ids = crowd.map(({ id }) => id);
  await ana.call(groupRoutes.addMembers, { params: group, body: { userIds: [...ids, wei.id] } });
  expect(await wei.call(chatRoutes.get, { params: group })).toMatchObject({ memberCount: 603 });
  await server.advance();
  await expect.poll(() => weiLive.records('conversation:update')).toMatchObject([{ id: group.id, unreadCount: 0 }]);

  // Wei is in the last batch of those removed, and Sam is back before his batch runs.
  await server.ctx.write(async (tx) => {
    await removeMembers(tx, group.id, [...ids.slice(100), sam.id, wei.id]);
    await addMembers(tx, group.id, [sam.id]);
  });
  await say(anaLive, group, 'After');
  expect((await wei.attempt(chatRoutes.messages, { params: group })).status).toBe(404);
  await server.ctx.write((tx) =>
    updatePeople(
      tx,
      crowd.map((before) => ({ before, changes: { status: 'disabled' } })),
    ),
  );
  await server.advance();
  await expect.poll(() => weiLive.records('conversation:update').at(-1)).toEqual({ id: group.id, removed: true });
  expect(weiLive.records('message:new')).toEqual([]);
  await expect.poll(() => anaLive.records('members:update').at(-1)).toEqual({ id: group.id, memberCount: 2 });
  expect(anaLive.records('members:update').length).toBeLessThan(10);
  expect(anaLive.records('conversation:update')).toEqual([]);
});
