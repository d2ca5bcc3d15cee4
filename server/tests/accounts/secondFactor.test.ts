import { accountAdminRoutes, authRoutes, MINUTE, platformRoutes, securityRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { setSignInMethod } from '../../src/accounts';
import { muster } from '../support/cli';
import { PASSWORD, testServer } from '../support/testServer';
import { codeFor, enrolled, login, NEW_PASSWORD, proceed, refresh, statusOf } from './support';

const withCode = async (server, email, code) => proceed(server, (await login(server, email)).body, { code });

test('each code works once, and secrets are not stored in the clear', async () => {
  const server = await testServer();
  const ana = await server.person('Ana Ribeiro');
  const { secret, recoveryCodes } = await enrolled(server, ana);
  expect((await withCode(server, ana.email, codeFor(server, secret))).status).toBe(401);
  await server.advance(MINUTE);
  const stale = codeFor(server, secret);
  await server.advance(2 * MINUTE);
  expect((await withCode(server, ana.email, stale)).status).toBe(401);
  for (const code of [codeFor(server, secret), recoveryCodes[0].toUpperCase()]) {
    const both = await Promise.all([withCode(server, ana.email, code), withCode(server, ana.email, code)]);
    expect(both.map(({ status }) => status).sort()).toEqual([200, 401]);
  }
  const stored = ['secondFactors', 'recoveryCodes'].map((it) => server.ctx.db.selectFrom(it).selectAll().execute());
  expect(JSON.stringify(await Promise.all(stored))).not.toMatch(new RegExp(`${secret}|${recoveryCodes[1]}`));
});

test('wrong codes slow down, and the right password does not start the count again', async () => {
  const server = await testServer();
  const ana = await server.person('Ana Ribeiro');
  const { recoveryCodes } = await enrolled(server, ana);
  for (let times = 0; times < 5; times++) await withCode(server, ana.email, 'guess');
  expect((await withCode(server, ana.email, recoveryCodes[0])).status).toBe(429);
  await server.advance(MINUTE);
  expect((await withCode(server, ana.email, recoveryCodes[0])).status).toBe(200);
});

test('a reissued password does not bypass the second factor, but an admin can reset it', async () => {
  const server = await testServer();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  await enrolled(server, ana);
  const { temporaryPassword } = await maya.call(accountAdminRoutes.issueCredentials, { params: ana });
  const { body: step } = await login(server, ana.email, temporaryPassword);
  expect([step.step, (await proceed(server, step, { newPassword: NEW_PASSWORD })).status]).toEqual(['code', 400]);
  await maya.call(accountAdminRoutes.resetSecondFactor, { params: ana });
  expect((await login(server, ana.email, temporaryPassword)).body.step).toBe('newPassword');
});

test('admins must enrol unless it is a local trial, which refuses forwarded requests', async () => {
  const trial = await testServer();
  const headers = { 'x-forwarded-for': '203.0.113.9' };
  expect((await trial.anonymous.attempt(platformRoutes.health, { headers })).status).toBe(403);
  expect((await login(trial, (await trial.admin()).email)).body.accessToken).toEqual(expect.any(String));

  const server = await testServer({ env: { MUSTER_PUBLIC_URL: 'https://team.example.test' } });
  expect((await login(server, (await server.person('Ana Ribeiro')).email)).body.step).toBeUndefined();
  const { body: step } = await login(server, (await server.admin()).email);
  expect(step).toMatchObject({ step: 'enrol', uri: expect.stringMatching(/^otpauth:\/\/totp\//) });
  expect((await proceed(server, step, { code: 'guess' })).status).toBe(400);
  const { body } = await proceed(server, step, { code: codeFor(server, step.secret) });
  expect(body.recoveryCodes).toHaveLength(10);
  expect((await server.withToken(body.accessToken).attempt(securityRoutes.turnOffSecondFactor)).status).toBe(403);
});

test('a stricter policy reaches people who are signed in', async () => {
  const server = await testServer();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  const { refreshToken } = (await login(server, ana.email)).body;
  await maya.call(accountAdminRoutes.setPolicy, { body: { secondFactor: 'everyone', idleHours: 24, totalDays: 30 } });
  expect((await refresh(server, refreshToken)).body.code).toBe('sessionExpired');
  expect((await login(server, ana.email)).body.step).toBe('enrol');
});

test('security settings and roles ask for the password again', async () => {
  const server = await testServer();
  const [{ email }, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  const { refreshToken } = (await login(server, email)).body;
  await server.advance(16 * MINUTE);
  const maya = server.withToken((await refresh(server, refreshToken)).body.accessToken);
  const guarded = () =>
    Promise.all([
      maya.attempt(accountAdminRoutes.update, { params: ana, body: { roles: ['announcer'] } }),
      maya.attempt(accountAdminRoutes.update, { params: ana, body: { email: 'other@example.test' } }),
      maya.attempt(accountAdminRoutes.resetSecondFactor, { params: ana }),
      maya.attempt(securityRoutes.beginEnrolment),
      maya.attempt(securityRoutes.signOutOthers),
    ]);
  expect((await maya.attempt(securityRoutes.confirm, { body: { password: 'wrong' } })).status).toBe(400);
  for (const { body } of await guarded()) expect(body.code).toBe('confirmPassword');
  await maya.call(securityRoutes.confirm, { body: { password: PASSWORD } });
  for (const { status } of await guarded()) expect(status).toBeLessThan(300);
});

test('the command line recovers an admin from a lock, a lost factor and another sign-in method', async () => {
  const server = await testServer();
  const maya = await server.admin();
  await enrolled(server, maya);
  for (let times = 0; times < 5; times++) await login(server, maya.email, 'wrong');
  await server.ctx.write((tx) => setSignInMethod(tx, [maya.id], 'oidc'));
  const args = ['admin', 'create', '--email', maya.email, '--name', maya.name];
  expect((await muster(args, server.settings, NEW_PASSWORD)).code).toBe(0);
  expect(await statusOf(server, (await login(server, maya.email, NEW_PASSWORD)).body)).toBe(200);
  expect((await server.anonymous.call(authRoutes.organisation)).needsSetup).toBe(false);
}, 60_000);
