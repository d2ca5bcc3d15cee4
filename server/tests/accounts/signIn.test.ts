import { readFileSync } from 'node:fs';
import { accountAdminRoutes, authRoutes, HOUR, MINUTE } from '@muster/contract';
import { DefaultQueryExecutor } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { setupLink } from '../../src/accounts';
import * as hashing from '../../src/accounts/methods/password/hashing';
import { runnerOf } from '../../src/platform/database/kyselyOver';
import { PASSWORD, testServer } from '../support/testServer';
import { login, onDevice } from './support';

/** The SQL that the server runs, and the cost of each hash that it checks, during `action`. */
async function workDuring({ ctx }, action) {
  const statements = [];
  const check = vi.spyOn(hashing, 'matchesHash');
  const spies = [check];
  function note(owner, method) {
    if (vi.isMockFunction(owner[method])) return;
    const real = owner[method];
    const noting = function (statement, ...rest) {
      statements.push(statement.sql);
      return real.call(this, statement, ...rest);
    };
    spies.push(vi.spyOn(owner, method).mockImplementation(noting));
  }
  const watch = (db) => (note(runnerOf(db), 'run'), db);
  watch(ctx.db);
  note(DefaultQueryExecutor.prototype, 'executeQuery');
  const transact = ctx.store.transact.bind(ctx.store);
  spies.push(vi.spyOn(ctx.store, 'transact').mockImplementation((write) => transact((db) => write(watch(db)))));
  onTestFinished(() => spies.forEach((spy) => spy.mockRestore()));
  await action();
  const decoy = await hashing.decoyHash();
  const hashCosts = check.mock.calls.map(([hash = decoy]) => hash.split('$').slice(1, 4).join(' '));
  spies.forEach((spy) => spy.mockRestore());
  const ofSignIn = /"(users|passwords|knownDevices|signInFailures|auditEvents)"/;
  return { hashCosts, statements: statements.filter((sql) => ofSignIn.test(sql)) };
}

test('the set-up link works once', async () => {
  const server = await testServer();
  const token = (await setupLink(server.ctx)).split('#token=')[1];
  const body = { token, organisation: 'Northwind', name: 'Maya', email: 'maya@example.test', password: PASSWORD };
  expect((await server.anonymous.attempt(authRoutes.setup, { body: { ...body, token: 'guess' } })).status).toBe(403);
  expect((await server.anonymous.call(authRoutes.setup, { body })).user.roles).toEqual(['directoryAdmin']);
  expect(
    (await server.anonymous.attempt(authRoutes.setup, { body: { ...body, email: 'other@example.test' } })).status,
  ).toBe(403);
  expect(await server.anonymous.call(authRoutes.organisation)).toMatchObject({ name: 'Northwind', needsSetup: false });
});

test('a temporary password opens only the step that replaces it', async () => {
  const server = await testServer();
  const email = 'sam@example.test';
  const { temporaryPassword } = await (
    await server.admin()
  ).call(accountAdminRoutes.create, { body: { email, name: 'Sam Idowu' } });
  const { body: step } = await login(server, email, temporaryPassword);
  expect(step).toEqual({ step: 'newPassword', ticket: expect.any(String) });
  expect((await server.withToken(step.ticket).attempt(authRoutes.me)).status).toBe(401);
  const body = { ticket: step.ticket, newPassword: PASSWORD };
  const { accessToken } = await server.anonymous.call(authRoutes.continue, { body });
  expect((await server.withToken(accessToken).call(authRoutes.me)).email).toBe(email);
  expect((await server.anonymous.attempt(authRoutes.continue, { body })).status).toBe(401);
  expect((await login(server, email, temporaryPassword)).status).toBe(401);
});

test('disabling holds from the next request, closes sockets, and is revealed only after the right password', async () => {
  const server = await testServer();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  const live = await ana.connect();
  await maya.call(accountAdminRoutes.update, { params: ana, body: { status: 'disabled' } });
  expect(await ana.attempt(authRoutes.me)).toMatchObject({ status: 403, body: { code: 'disabled' } });
  await expect.poll(() => live.socket.connected).toBe(false);
  expect(live.records('session:end')).toEqual([{ code: 'disabled' }]);
  expect((await login(server, ana.email)).status).toBe(403);
  expect((await login(server, ana.email, 'wrong')).body).toEqual((await login(server, 'nobody@example.test')).body);
});

test('the last active admin cannot be demoted, disabled, revoked or given an end date', async () => {
  const maya = await (await testServer()).admin();
  for (const body of [{ roles: [] }, { status: 'disabled' }, { expiresAt: '2099-01-01T00:00:00.000Z' }]) {
    expect((await maya.attempt(accountAdminRoutes.update, { params: maya, body })).body.code).toBe('lastAdmin');
  }
  expect((await maya.attempt(accountAdminRoutes.revoke, { params: maya })).body.code).toBe('lastAdmin');
});

test('an unknown address costs the same queries and the same hash as a wrong password', async () => {
  const server = await testServer();
  const [ana, sam] = [await server.person('Ana Ribeiro'), await server.person('Sam Idowu', { status: 'disabled' })];
  await server.advance();
  const refuse = (email) => login(server, email, 'not the password', onDevice('Stranger'));
  const workFor = (email) => workDuring(server, () => refuse(email));
  const known = await workFor(ana.email);
  expect([known.hashCosts, known.statements.length > 4]).toEqual([['argon2id v=19 m=19456,t=2,p=1'], true]);
  expect(await workFor('nobody@example.test')).toEqual(known);
  expect(await workFor(sam.email)).toEqual(known);
});

test('refresh tokens rotate, and two tabs refreshing at once both stay signed in', async () => {
  const server = await testServer();
  const { accessToken, refreshToken } = (await login(server, (await server.person('Ana Ribeiro')).email)).body;
  await server.advance(HOUR);
  expect((await server.withToken(accessToken).attempt(authRoutes.me)).body.code).toBe('tokenExpired');
  const refresh = (token) => server.anonymous.attempt(authRoutes.refresh, { body: { refreshToken: token } });
  const [first, second] = await Promise.all([refresh(refreshToken), refresh(refreshToken)]);
  expect([first.status, second.body.refreshToken]).toEqual([200, first.body.refreshToken]);
  await server.advance(MINUTE);
  expect((await refresh(refreshToken)).status).toBe(401);
});

test('a browser gets its refresh token only as an HttpOnly cookie, and signing out ends it', async () => {
  const server = await testServer();
  const credentials = { email: (await server.person('Ana Ribeiro')).email, password: PASSWORD, client: 'web' };
  const { body, headers } = await server.anonymous.attempt(authRoutes.login, { body: credentials });
  const cookie = headers.getSetCookie().find((it) => it.startsWith('muster_refresh'));
  expect([body.refreshToken, cookie]).toEqual([undefined, expect.stringMatching(/HttpOnly; SameSite=Strict/)]);
  await server.anonymous.call(authRoutes.logout, { body: {}, headers: { cookie: cookie.split(';')[0] } });
  expect((await server.withToken(body.accessToken).attempt(authRoutes.me)).status).toBe(401);
});

test('every test that docs/security.md cites exists', () => {
  const citations = [...readFileSync('docs/security.md', 'utf8').matchAll(/`([\w/]+)` ("[^"]+"(?:, "[^"]+")*)/g)];
  expect(citations.length).toBeGreaterThan(20);
  const missing = citations.flatMap(([, file, names]) => {
    const source = readFileSync(`${file.includes('/') ? '' : 'server/tests/accounts/'}${file}.test.ts`, 'utf8');
    return JSON.parse(`[${names}]`).filter((name) => !new RegExp(`['"]${name}`).test(source));
  });
  expect(missing).toEqual([]);
});
