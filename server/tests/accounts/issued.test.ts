import { accountAdminRoutes as admin, auditRoutes, authRoutes, DAY, notificationRoutes } from '@muster/contract';
import { consoleRoutes, NOTIFICATION_SWITCHES, sponsorRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { createPeople } from '../../src/directory';
import { testServer } from '../support/testServer';
import { login, NEW_PASSWORD, serverWithMail, titlesFor, tokenIn } from './support';

const SAM = { email: 'sam@partner.test', name: 'Sam Idowu', isExternal: true };
const inDays = (server, days) => new Date(server.now() + days * DAY).toISOString();

/** Someone's credential state, by which the console's filter must find them too. */
async function stateOf(maya, params) {
  const standing = (await maya.call(admin.get, { params })).credentialState;
  const query = standing === 'active' ? { status: standing } : { standing };
  expect((await maya.all(consoleRoutes.people, { query })).map(({ id }) => id)).toContain(params.id);
  return standing;
}

test('an external user gets 90 days and a sponsor, and a temporary password lasts 7', async () => {
  const server = await testServer();
  const maya = await server.admin();
  const { user, temporaryPassword } = await maya.call(admin.create, { body: SAM });
  expect(user).toMatchObject({ credentialState: 'invited', sponsor: { id: maya.id } });
  expect((Date.parse(user.expiresAt) - server.now()) / DAY).toBeCloseTo(90);
  await server.advance(7 * DAY);
  expect((await login(server, SAM.email, temporaryPassword)).body.code).toBe('passwordExpired');
  expect(await stateOf(maya, user)).toBe('expired');
});

test('an invitation sets a first password, and a newer one replaces it', async () => {
  const { server, mailTo } = await serverWithMail();
  const maya = await server.admin();
  const { user } = await maya.call(admin.createInvited, { body: SAM });
  await server.advance();
  await maya.call(admin.invite, { params: user });
  const use = (mail) =>
    server.anonymous.attempt(authRoutes.reset, { body: { token: tokenIn(mail), newPassword: NEW_PASSWORD } });
  const [older, newer] = await mailTo(SAM.email);
  expect([(await use(older)).status, (await use(newer)).status]).toEqual([400, 204]);
  expect([(await login(server, SAM.email, NEW_PASSWORD)).status, await stateOf(maya, user)]).toEqual([200, 'active']);
});

test('issuing in bulk leaves out those who have a password or cannot get one', async () => {
  const server = await testServer();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  const { user } = await maya.call(admin.create, { body: SAM });
  const body = { userIds: [user.id, ana.id, maya.id], delivery: 'password' };
  const { items } = await maya.call(admin.issueInBulk, { body });
  expect(items.map(({ problem }) => problem !== null)).toEqual([false, true, true]);
  expect((await login(server, SAM.email, items[0].temporaryPassword)).body.step).toBe('newPassword');
  expect((await login(server, ana.email)).status).toBe(200);
  expect((await maya.attempt(admin.issueInBulk, { body: { ...body, delivery: 'invitation' } })).status).toBe(409);
});

test('invitations in bulk reach each person with a link of their own', async () => {
  const { server, box, mailTo } = await serverWithMail();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  const imported = await server.ctx.write((tx) =>
    createPeople(
      tx,
      ['wei', 'noor'].map((name) => ({ name, email: `${name}@example.test` })),
    ),
  );
  const userIds = [...imported, ana].map(({ id }) => id);
  const { items } = await maya.call(admin.issueInBulk, { body: { userIds, delivery: 'invitation' } });
  expect(items.map(({ problem }) => problem)).toEqual([null, null, 'This person already has a password.']);
  for (const person of imported) {
    const token = tokenIn((await mailTo(person.email))[0]);
    expect((await server.anonymous.call(authRoutes.link, { body: { token } })).email).toBe(person.email);
    expect(await stateOf(maya, person)).toBe('invited');
  }
  expect(box.messages).toHaveLength(2);
});

test('becoming external brings an end date and a sponsor, and joining the staff lifts them', async () => {
  const server = await testServer();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  const external = await maya.call(admin.update, { params: ana, body: { isExternal: true } });
  expect([external.sponsor.id, Math.round((Date.parse(external.expiresAt) - server.now()) / DAY)]).toEqual([
    maya.id,
    90,
  ]);
  const staff = await maya.call(admin.update, { params: ana, body: { isExternal: false } });
  expect(staff).toMatchObject({ sponsor: null, expiresAt: null });
});

test('sponsor and user get notice, the end date disables, and the sponsor extends until a revocation', async () => {
  const { server, mailTo } = await serverWithMail();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  const sam = await server.person('Sam Idowu', {
    isExternal: true,
    sponsorId: ana.id,
    expiresAt: server.now() + 8 * DAY,
  });
  const extend = (by, days) =>
    by.attempt(sponsorRoutes.extend, { params: sam, body: { expiresAt: inDays(server, days) } });
  expect((await extend(ana, 30)).status).toBe(403);
  await server.advance(DAY + 1000);
  await server.advance(DAY);
  expect([await titlesFor(ana), await stateOf(maya, sam)]).toEqual([['Access for Sam Idowu ends soon'], 'expiring']);
  expect(await mailTo(sam.email)).toMatchObject([{ subject: 'Your access ends soon' }]);

  const live = await sam.connect();
  await server.advance(6 * DAY);
  await expect.poll(() => live.records('session:end')).toEqual([{ code: 'disabled' }]);
  expect([(await login(server, sam.email)).body.code, await stateOf(maya, sam)]).toEqual(['disabled', 'expired']);
  expect([(await extend(maya, 5)).status, (await extend(ana, 91)).status]).toEqual([404, 400]);
  expect([(await extend(ana, 5)).status, (await login(server, sam.email)).status]).toEqual([200, 200]);

  await server.advance(6 * DAY);
  await maya.call(admin.revoke, { params: sam });
  expect([(await extend(ana, 30)).status, (await login(server, sam.email)).status]).toEqual([403, 401]);
});

test('an end date closes sockets by itself, on time', async () => {
  const server = await testServer();
  const [maya, sam] = [await server.admin(), await server.person('Sam Idowu')];
  const live = await sam.connect();
  await maya.call(admin.update, { params: sam, body: { expiresAt: new Date(server.now() + 500).toISOString() } });
  await expect.poll(() => live.records('session:end'), { timeout: 10_000 }).toEqual([{ code: 'disabled' }]);
});

test('admins are told when a sponsor leaves, and then of the end date in their place', async () => {
  const server = await testServer();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  const { user } = await maya.call(admin.create, { body: { ...SAM, sponsorId: ana.id } });
  await maya.call(admin.update, { params: ana, body: { status: 'disabled' } });
  expect(await titlesFor(maya)).toEqual(['Sponsor Ana Ribeiro has left']);
  expect((await maya.call(admin.get, { params: user })).sponsorHasLeft).toBe(true);
  await server.advance(84 * DAY);
  expect(await titlesFor(maya)).toContain('Access for Sam Idowu ends soon');
});

test('security notices cannot be silenced', async () => {
  const { server, mailTo } = await serverWithMail();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  const allOff = Object.fromEntries(NOTIFICATION_SWITCHES.map((kind) => [kind, false]));
  await ana.call(notificationRoutes.setSwitches, { body: allOff });
  expect((await ana.attempt(notificationRoutes.setSwitches, { body: { account: false } })).status).toBe(400);
  await maya.call(admin.unlock, { params: ana });
  expect(await titlesFor(ana)).toEqual(['Maya Okafor unlocked your account']);
  expect(await mailTo(ana.email)).toHaveLength(1);
});

test('the helpdesk unlocks and reissues for people without roles, and nothing else', async () => {
  const { server, mailTo } = await serverWithMail();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  const desk = await server.person('Hal Desk', { roles: ['helpdesk'] });
  for (let times = 0; times < 5; times++) await login(server, ana.email, 'wrong');
  expect(await stateOf(desk, ana)).toBe('locked');
  await desk.call(admin.unlock, { params: ana });
  expect((await login(server, ana.email)).status).toBe(200);
  await desk.call(admin.issueCredentials, { params: ana });
  expect(await mailTo(ana.email)).toHaveLength(2);
  for (const [route, params] of [
    ...[admin.unlock, admin.issueCredentials, admin.invite].map((route) => [route, maya]),
    ...[admin.update, admin.revoke, admin.resetSecondFactor, admin.signOut, auditRoutes.list].map((route) => [
      route,
      ana,
    ]),
  ]) {
    expect([route.path, (await desk.attempt(route, { params })).status]).toEqual([route.path, 403]);
  }
});

test('two admins cannot remove each other at once', async () => {
  const server = await testServer();
  const [maya, noor] = [await server.admin(), await server.admin('Noor Haddad')];
  const demote = (by, params) => by.attempt(admin.update, { params, body: { roles: [] } });
  const both = await Promise.all([demote(maya, noor), demote(noor, maya)]);
  expect(both.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('the store refuses to change or delete an audit entry', async () => {
  const server = await testServer();
  const maya = await server.admin();
  await login(server, maya.email, 'wrong');
  for (const change of [
    (db) => db.updateTable('auditEvents').set({ action: 'x' }),
    (db) => db.deleteFrom('auditEvents'),
  ]) {
    await expect(server.ctx.write(({ db }) => change(db).execute())).rejects.toThrow('append-only');
  }
  expect((await maya.call(auditRoutes.list)).items).toMatchObject([{ action: 'signIn.failed' }]);
});

test('the audit log can be filtered and exported', async () => {
  const server = await testServer();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  await login(server, ana.email, 'wrong');
  await login(server, ana.email);
  await server.advance(DAY);
  await maya.call(admin.update, { params: ana, body: { name: '=SUM(A1)', roles: ['announcer'], status: 'disabled' } });
  const actions = async (query) =>
    (await maya.all(auditRoutes.list, { query: { limit: 2, ...query } })).map(({ action }) => action).sort();
  expect(await actions({ action: 'signIn' })).toEqual(['signIn.failed', 'signIn.succeeded']);
  expect(await actions({ before: inDays(server, -0.5), personId: maya.id })).toEqual([]);
  expect(await actions({ from: inDays(server, -0.5) })).toEqual([
    'account.changed',
    'account.disabled',
    'role.changed',
  ]);
  const csv = await maya.call(auditRoutes.export, { query: { action: 'role.changed' } });
  expect(csv.trim().split('\r\n')).toEqual([expect.any(String), expect.stringContaining("'=SUM(A1)")]);
});
