import { randomUUID } from 'node:crypto';
import {
  accountAdminRoutes,
  apiTokenRoutes,
  auditRoutes,
  authRoutes,
  DAY,
  directoryRoutes,
  taskRoutes,
  trackingRoutes,
} from '@muster/contract';
import { expect, test } from 'vitest';
import { dump } from '../support/dump';
import { createGroup } from '../support/groups';
import { mailbox } from '../support/mailbox';
import { testServer } from '../support/testServer';
import { issueToken } from './support';

const post = (client, lines, query = {}) =>
  client.attempt(directoryRoutes.importStaff, { query, file: { name: 'staff.csv', content: lines.join('\n') } });

test('a token is stored hashed, shows its last use, and ends when revoked or on its date', async () => {
  const server = await testServer();
  const maya = await server.admin();
  const id = randomUUID();
  const [lost, kept] = [await issueToken(maya, ['tasks'], { id }), await issueToken(maya, ['tasks'], { id })];
  const brief = await issueToken(maya, ['tasks'], { expiresAt: new Date(server.now() + DAY).toISOString() });
  const statusOf = async ({ token }) => (await server.withToken(token).attempt(trackingRoutes.list)).status;
  expect([await statusOf(lost), await statusOf(kept)]).toEqual([401, 200]);
  const { items } = await maya.call(apiTokenRoutes.list);
  expect(items.map((token) => token.lastUsedAt !== null)).toEqual([false, true]);
  expect(JSON.stringify(await server.ctx.db.selectFrom('apiTokens').selectAll().execute())).not.toContain(
    kept.token.slice(7),
  );

  await maya.call(apiTokenRoutes.revoke, { params: kept });
  await server.advance(2 * DAY);
  expect([await statusOf(kept), await statusOf(brief)]).toEqual([401, 401]);
  const events = await maya.all(auditRoutes.list, { query: { action: 'apiToken' } });
  expect(events.map(({ action }) => action)).toEqual(['apiToken.revoked', 'apiToken.created', 'apiToken.created']);
});

test('a token reaches only the routes of its scope, and no socket', async () => {
  const server = await testServer();
  const maya = await server.admin();
  const closed = server.ctx.features
    .flatMap(({ routes = [] }) => routes.map(({ route }) => route))
    .filter(({ access }) => access !== 'public');
  const params = new Proxy({}, { get: () => maya.id });
  const reached = {};
  for (const scope of ['tasks', 'staffImport']) {
    const client = server.withToken((await issueToken(maya, [scope])).token);
    const before = await dump(server.ctx, ['jobs', 'apiTokens']);
    reached[scope] = [];
    for (const route of closed)
      if ((await client.attempt(route, { params })).status !== 403)
        reached[scope].push(`${route.method} ${route.path}`);
    reached[scope].sort();
    await expect(client.connect()).rejects.toThrow();
    expect(await dump(server.ctx, ['jobs', 'apiTokens'])).toEqual(before);
  }
  expect(reached).toEqual({
    tasks: ['GET /tasks', 'GET /tasks/:id', 'POST /tasks'],
    staffImport: ['POST /admin/imports'],
  });
});

test('another system creates tasks under its own name, for people and its named groups, and reads only those', async () => {
  const server = await testServer();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  const [named, other, secret] = [
    await createGroup(maya, [ana]),
    await createGroup(maya, [ana]),
    await createGroup(ana, []),
  ];
  await expect(issueToken(maya, ['tasks'], { groupIds: [secret.id] })).rejects.toMatchObject({ status: 400 });
  const feed = server.withToken((await issueToken(maya, ['tasks'], { groupIds: [named.id] })).token);
  const create = (title, fields) => feed.attempt(taskRoutes.create, { body: { title, ...fields } });
  const mayas = await maya.call(taskRoutes.create, { body: { title: 'Private', assigneeGroupId: named.id } });
  const answers = [
    await create('For Ana', { assigneeUserId: ana.id }),
    await create('For the group', { assigneeGroupId: named.id }),
    await create('Elsewhere', { assigneeGroupId: other.id }),
    await create('Nobody could check it', { assigneeUserId: ana.id, checkedBy: 'creator' }),
    await feed.attempt(taskRoutes.get, { params: mayas }),
  ];
  expect(answers.map(({ status }) => Math.max(status, 201))).toEqual([201, 201, 404, 400, 404]);
  expect((await ana.call(taskRoutes.get, { params: answers[0].body })).creator.name).toBe('HR feed');
  const listed = await feed.all(trackingRoutes.list, { query: { filter: 'team', sort: 'title' } });
  expect(listed.map(({ title }) => title)).toEqual(['For Ana', 'For the group']);
});

test('a nightly file is held if it disables too many, and an address from it gets no link until confirmed', async () => {
  const box = await mailbox();
  const server = await testServer({ env: box.env });
  const maya = await server.admin();
  const ana = await server.person('Ana Ribeiro', { employeeId: 'A1' });
  const feed = server.withToken((await issueToken(maya, ['staffImport'])).token);
  const staff = (status) => [
    'Employee ID,Name,Status',
    ...Array.from({ length: 40 }, (_, at) => `E${at},Worker ${at},${status}`),
  ];
  expect((await post(feed, staff('Active'))).body.created).toBe(40);
  expect((await post(feed, staff('Terminated'))).body.code).toBe('held');

  const email = 'elsewhere@example.test';
  await post(feed, ['Employee ID,Name,Email', `A1,Ana Ribeiro,${email}`]);
  async function linksAfterForgetting() {
    await server.anonymous.call(authRoutes.forgot, { body: { email } });
    await server.advance();
    return box.messages.filter(({ to, text }) => to === email && text.includes('token=')).length;
  }
  expect(await linksAfterForgetting()).toBe(0);
  expect(await maya.call(apiTokenRoutes.unconfirmedAddress, { params: ana })).toEqual({
    unconfirmed: { email, tokenName: 'HR feed' },
  });
  expect((await maya.attempt(apiTokenRoutes.confirmAddress, { params: ana, body: { email: ana.email } })).status).toBe(
    409,
  );
  await maya.call(apiTokenRoutes.confirmAddress, { params: ana, body: { email } });
  expect(await linksAfterForgetting()).toBe(1);
});

test('a bulk invitation passes over an unconfirmed address, and leaves that person their slip', async () => {
  const server = await testServer({ env: (await mailbox()).env });
  const maya = await server.admin();
  const add = (body) => maya.call(accountAdminRoutes.create, { body });
  const ana = await add({ name: 'Ana Ribeiro', employeeId: 'A1' });
  const wei = await add({ name: 'Wei Chen', email: 'wei@example.test' });
  const feed = server.withToken((await issueToken(maya, ['staffImport'])).token);
  await post(feed, ['Employee ID,Email', 'A1,elsewhere@example.test']);
  const body = { userIds: [ana.user.id, wei.user.id], delivery: 'invitation' };
  const { items } = await maya.call(accountAdminRoutes.issueInBulk, { body });
  expect(items.map(({ problem }) => problem)).toEqual([expect.stringMatching(/confirm/), null]);
  const slip = { username: 'A1', password: ana.temporaryPassword };
  expect((await server.anonymous.attempt(authRoutes.login, { body: slip })).body.step).toBe('newPassword');
});
