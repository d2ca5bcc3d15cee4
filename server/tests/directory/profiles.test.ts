import {
  accountAdminRoutes,
  callCommands,
  chatRoutes,
  directoryRoutes,
  formRoutes,
  groupRoutes,
  publicationRoutes,
  taskRoutes,
  trackingRoutes,
} from '@muster/contract';
import { expect, test } from 'vitest';
import { findBySignInName, saveSites } from '../../src/directory';
import { DATES } from '../forms/support';
import { withAdmin } from './support';

test('a person needs an address, a username or an employee ID, which then serves as one', async () => {
  const { server, maya, add, edit } = await withAdmin();
  expect((await add({ name: 'Nobody' })).body.fields).toEqual({ email: expect.stringMatching(/username/) });
  const omar = (await add({ name: 'Omar Said', employeeId: '00E102' })).body.user;
  expect(omar).toMatchObject({ email: null, username: '00E102' });
  for (const typed of ['00e102', 'E102 ']) expect((await findBySignInName(server.ctx, typed)).id).toBe(omar.id);
  expect((await edit(omar, { username: null })).status).toBe(400);
  expect((await maya.attempt(accountAdminRoutes.invite, { params: omar })).status).toBe(409);
  expect((await edit(omar, { username: 'Ömer' })).body.username).toBe('Ömer');
  expect((await findBySignInName(server.ctx, 'ÖMER')).id).toBe(omar.id);
});

test("a username is never another person's username or address, in any case", async () => {
  const { maya, add } = await withAdmin();
  await add({ name: 'Cal Brandt', username: 'Cal@Depot.test' });
  await add({ name: 'Dee Okoro', username: '77' });
  await add({ name: 'Eli Voss', employeeId: '00777' });
  for (const [body, code] of [
    [{ username: 'cal@depot.TEST' }, 'usernameTaken'],
    [{ username: maya.email }, 'usernameTaken'],
    [{ email: 'cal@depot.test' }, 'emailTaken'],
    [{ email: 'new@depot.test', employeeId: '777' }, 'employeeIdTaken'],
    [{ employeeId: '77' }, 'invalid'],
  ]) {
    expect((await add({ name: 'New', ...body })).body.code, JSON.stringify(body)).toBe(code);
  }
  expect((await add({ name: 'New', email: 'new@depot.test', employeeId: '77' })).body.user.username).toBeNull();
});

test('site and manager are set by an admin, shown, and filtered by', async () => {
  const { server, maya, add, edit, search } = await withAdmin();
  const [site] = (await server.ctx.write((tx) => saveSites(tx, [{ name: 'Leeds Depot' }]))).values();
  const iris = (await add({ name: 'Iris Lund', username: 'iris', siteId: site.id, managerId: maya.id })).body.user;
  const omar = (await add({ name: 'Omar Lund', username: 'omar', managerId: iris.id })).body.user;
  expect(await maya.call(directoryRoutes.person, { params: iris })).toMatchObject({
    siteName: 'Leeds Depot',
    manager: { name: maya.name },
  });
  for (const q of ['', 'lund']) {
    expect(await search({ q, siteId: site.id })).toMatchObject({ items: [{ id: iris.id }], total: 1 });
    expect(await search({ q, managerId: iris.id })).toMatchObject({ items: [{ id: omar.id }], total: 1 });
  }
  for (const body of [{ managerId: omar.id }, { managerId: maya.id }, { siteId: omar.id }]) {
    expect((await edit(maya, body)).status, JSON.stringify(body)).toBe(400);
  }
  expect((await edit(iris, { siteId: null })).body).toMatchObject({ siteId: null, siteName: null });
});

test('a form that was opened before a role was taken away does not bring it back', async () => {
  const { server, edit } = await withAdmin();
  const ana = await server.person('Ana Ribeiro', { roles: ['helpdesk'], title: 'Clerk' });
  const base = { roles: ['helpdesk'], title: 'Clerk' };
  await edit(ana, { roles: [], title: 'Driver' });
  expect((await edit(ana, { roles: ['helpdesk', 'announcer'], base })).body.roles).toEqual(['announcer']);
  expect((await edit(ana, { title: 'Picker', base })).body.code).toBe('staleEdit');
});

test('admins can limit external users to their sponsor and the people in their groups', async () => {
  const { server, maya } = await withAdmin();
  const [ana, wei] = [await server.person('Ana Lee', { department: 'Sales' }), await server.person('Wei Lee')];
  const sam = await server.person('Sam Idowu', { isExternal: true, sponsorId: maya.id });
  await wei.call(chatRoutes.create, { body: { kind: 'group', name: 'Works', memberIds: [sam.id] } });
  const found = async (person, q = '') => {
    const { items, total } = await person.call(directoryRoutes.search, { query: { q } });
    return [total, ...items.map(({ name }) => name)];
  };
  expect(await found(sam, 'lee')).toEqual([2, 'Ana Lee', 'Wei Lee']);
  await maya.call(directoryRoutes.setSettings, { body: { externalsSee: 'contacts' } });
  expect(await found(sam)).toEqual([3, maya.name, 'Sam Idowu', 'Wei Lee']);
  expect([await found(sam, 'lee'), await found(sam, ana.email)]).toEqual([[1, 'Wei Lee'], [0]]);
  expect((await sam.attempt(directoryRoutes.person, { params: ana })).status).toBe(404);
  expect((await sam.attempt(chatRoutes.create, { body: { kind: 'direct', userId: ana.id } })).status).toBe(400);
  const own = await sam.call(chatRoutes.create, { body: { kind: 'group', name: 'Own', memberIds: [wei.id] } });
  const body = { emails: [ana.email], departments: ['Sales'] };
  expect(await sam.call(groupRoutes.addMembers, { params: own, body })).toMatchObject({ added: 0 });
  expect(await found(wei, 'ana')).toEqual([1, 'Ana Lee']);
});

test('a limited external user reaches nobody else through a task, an import, a form or a call', async () => {
  const { server, maya } = await withAdmin();
  const [ana, wei] = [await server.person('Ana Lee'), await server.person('Wei Lee')];
  const sam = await server.person('Sam Idowu', { isExternal: true, sponsorId: maya.id });
  const group = await wei.call(chatRoutes.create, { body: { kind: 'group', name: 'Works', memberIds: [sam.id] } });
  const earlier = await sam.call(taskRoutes.create, { body: { title: 'Sweep', assigneeUserId: ana.id } });
  await maya.call(directoryRoutes.setSettings, { body: { externalsSee: 'contacts' } });
  const live = await sam.connect();
  const call = await live.send(callCommands.start, { conversationId: group.id, kind: 'voice' });
  async function reaches({ id, name }) {
    const file = { name: 'tasks.csv', content: `Title,Assignee\nMop,${name}` };
    const form = { title: 'Leave', fields: [DATES], steps: [id], sharedWith: ['all'] };
    return [
      (await sam.attempt(taskRoutes.create, { body: { title: 'Mop', assigneeUserId: id } })).status < 400,
      (await sam.call(trackingRoutes.importTasks, { query: {}, file })).problems.length === 0,
      (await sam.attempt(formRoutes.create, { body: form })).status < 400,
      (await live.attempt(callCommands.invite, { callId: call.id, userIds: [id] })).ok,
    ];
  }
  expect([await reaches(ana), await reaches(maya)]).toEqual([Array(4).fill(false), Array(4).fill(true)]);
  const published = await sam.call(publicationRoutes.create, {
    body: { title: 'Mop', audience: { groupIds: [group.id] }, timeZone: 'Europe/London' },
  });
  const refusal = await sam.attempt(publicationRoutes.handOver, { params: published, body: { userId: ana.id } });
  expect(refusal.body.message).toBe('One of these people is not in the directory.');
  const body = { baseVersion: earlier.version, title: 'Sweep well', assigneeUserId: ana.id };
  expect((await sam.attempt(taskRoutes.update, { params: earlier, body })).status).toBe(200);
});

test('only an admin finds people who have left', async () => {
  const { server, search } = await withAdmin();
  const [ana] = [await server.person('Ana Ribeiro'), await server.person('Otto Walker', { status: 'disabled' })];
  const query = { q: 'otto', withDisabled: true };
  expect([(await search({ q: 'otto' })).total, (await search(query)).total]).toEqual([0, 1]);
  expect((await ana.attempt(directoryRoutes.search, { query })).status).toBe(403);
});
