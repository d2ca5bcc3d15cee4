import { chatCommands, chatRoutes, groupRoutes, siteAdminRoutes, siteRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { createPeople } from '../../src/directory';
import { movedOutAt } from '../../src/groups';
import { draftFor, say } from '../chat/support';
import { createGroup } from '../support/groups';
import { membersOf, withSites } from './support';

const remove = (who, { id }, person) => who.attempt(groupRoutes.removeMember, { params: { id, userId: person.id } });
const add = (who, { id }, person) =>
  who.attempt(groupRoutes.addMembers, { params: { id }, body: { userIds: [person.id] } });

test('a joiner is in the group at once, and a mover loses the old one at once', async () => {
  const { server, leeds, boston, staff, change } = await withSites();
  const [ana, wei] = [await staff('Ana', leeds), await staff('Wei', leeds)];
  const [anaLive, weiLive] = [await ana.connect(), await wei.connect()];
  await say(weiLive, leeds, 'Before the move');
  expect(await ana.all(chatRoutes.list)).toMatchObject([
    { id: leeds.groupId, name: 'Leeds Depot', isSite: true, memberCount: 2, createdBy: null, unreadCount: 1 },
  ]);

  await change(ana, { siteId: boston.id });
  await say(weiLive, leeds, 'After the move');
  expect((await ana.attempt(chatRoutes.messages, { params: leeds })).status).toBe(404);
  expect(await ana.all(chatRoutes.list)).toMatchObject([{ name: 'Boston Store', role: 'member' }]);
  expect((await anaLive.catchUp()).lost).toEqual([`conversation:${leeds.id}`]);
  expect(anaLive.records('message:new').map(({ body }) => body)).toEqual(['Before the move']);
  await expect.poll(() => weiLive.records('members:update')).toEqual([{ id: leeds.id, memberCount: 1 }]);
  // Nobody is promoted in a site's group.
  expect(await membersOf(wei, leeds)).toEqual({ Wei: 'staff' });

  expect(await movedOutAt(server.ctx, leeds.id, ana.id)).toBeLessThanOrEqual(server.now());
  await change(ana, { siteId: leeds.id });
  expect(await movedOutAt(server.ctx, leeds.id, ana.id)).toBeUndefined();
});

test('staff can mute but not leave, and leads add and remove guests only', async () => {
  const { server, leeds, boston, staff, change, editSite } = await withSites();
  const [ana, wei, dee] = [await staff('Ana', leeds), await staff('Wei', leeds), await staff('Dee', boston)];
  const sam = await server.person('Sam', { isExternal: true, siteId: leeds.id });
  await editSite(leeds, { leadIds: [ana.id] });
  expect(await sam.all(chatRoutes.list)).toEqual([]);
  expect((await wei.call(chatRoutes.setMuted, { params: leeds, body: { muted: true } })).can).toEqual({
    manage: false,
    edit: false,
    leave: false,
  });

  const refused = [
    await remove(wei, leeds, wei),
    await remove(ana, leeds, ana),
    await remove(ana, leeds, wei),
    await add(wei, leeds, sam),
    await ana.attempt(groupRoutes.setRole, { params: { id: leeds.id, userId: wei.id }, body: { role: 'admin' } }),
    await ana.attempt(groupRoutes.edit, { params: leeds, body: { name: 'Ours', archived: true } }),
  ];
  expect(refused.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403, 403]);

  for (const guest of [sam, dee]) await add(ana, leeds, guest);
  expect(await membersOf(ana, leeds)).toEqual({ Ana: 'admin', Wei: 'staff', Sam: 'guest', Dee: 'guest' });
  await change(dee, { siteId: leeds.id });
  await remove(ana, leeds, sam);
  expect(await membersOf(ana, leeds)).toEqual({ Ana: 'admin', Wei: 'staff', Dee: 'staff' });
  await change(dee, { siteId: null });
  await change(wei, { isExternal: true, sponsorId: ana.id });
  expect(await membersOf(ana, leeds)).toEqual({ Ana: 'admin' });
});

test('a site may have more staff than a group may have members, and still take a guest', async () => {
  const { server, leeds, staff, editSite, siteNow } = await withSites();
  const ana = await staff('Ana', leeds);
  await editSite(leeds, { leadIds: [ana.id] });
  const people = Array.from({ length: 5001 }, (_, at) => ({ name: `Worker ${at}`, siteId: leeds.id }));
  await server.ctx.write((tx) => createPeople(tx, people));
  expect((await add(ana, leeds, await server.person('Sam'))).body.added).toBe(1);
  expect((await siteNow(leeds)).memberCount).toBe(5003);
});

test('a renamed site keeps its group and its old name, and names are never shared', async () => {
  const { maya, leeds, boston, staff, addSite, editSite } = await withSites();
  const ana = await staff('Ana', leeds);
  await say(await ana.connect(), leeds, 'Hello');
  expect((await editSite(leeds, { name: 'Leeds 100%', timeZone: 'Europe/London' })).body).toMatchObject({
    groupId: leeds.groupId,
    region: 'North',
    timeZone: 'Europe/London',
  });
  expect(await ana.all(chatRoutes.list)).toMatchObject([{ name: 'Leeds 100%', lastMessage: { body: 'Hello' } }]);
  for (const name of ['leeds  100%', 'LEEDS DEPOT']) {
    expect((await editSite(boston, { name })).body.fields).toHaveProperty('name');
    await expect(addSite(name)).rejects.toMatchObject({ status: 400 });
  }
  const found = async (q) => (await ana.all(siteRoutes.list, { query: { q, limit: 1 } })).map(({ name }) => name);
  expect([await found(''), await found('%'), await found('us EAST')]).toEqual([
    ['Boston Store', 'Leeds 100%'],
    ['Leeds 100%'],
    ['Boston Store'],
  ]);
  expect((await editSite(leeds, { name: 'Leeds Depot' })).status).toBe(200);

  const base = { name: 'Boston Store', region: 'US East' };
  await editSite(boston, { ...base, region: 'New England', base });
  expect((await editSite(boston, { ...base, name: 'Boston', base })).body).toMatchObject({
    name: 'Boston',
    region: 'New England',
  });
  expect((await editSite(boston, { ...base, region: 'Atlantic', base })).body.code).toBe('staleEdit');

  const group = await createGroup(ana, [], 'York Depot');
  const york = await addSite('York Depot');
  expect([york.groupId === group.id, (await addSite('York Depot')).id]).toEqual([false, york.id]);
  expect((await maya.attempt(chatRoutes.messages, { params: leeds })).status).toBe(404);
});

test('closing a site archives its group and ends its leads, and reopening brings the history back into use', async () => {
  const { maya, leeds, staff, editSite } = await withSites();
  const ana = await staff('Ana', leeds);
  const live = await ana.connect();
  await editSite(leeds, { leadIds: [ana.id] });
  await say(live, leeds, 'Last day');
  expect((await editSite(leeds, { closed: true })).body).toMatchObject({ closed: true, leadIds: [] });
  expect((await live.attempt(chatCommands.send, draftFor(leeds, 'Anyone?'))).error.code).toBe('groupArchived');
  expect(await ana.all(chatRoutes.list)).toMatchObject([
    { archived: true, role: 'member', lastMessage: { body: 'Last day' } },
  ]);
  expect((await editSite(leeds, { leadIds: [ana.id] })).status).toBe(400);
  expect(await ana.all(siteRoutes.list)).toMatchObject([{ name: 'Boston Store' }]);
  expect(await maya.all(siteAdminRoutes.list, { query: { state: 'closed' } })).toMatchObject([{ id: leeds.id }]);

  await editSite(leeds, { closed: false });
  await say(live, leeds, 'We are back');
  expect(await ana.all(chatRoutes.messages, { params: leeds })).toHaveLength(2);
});
