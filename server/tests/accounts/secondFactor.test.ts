import { accountAdminRoutes, auditRoutes, authRoutes, MINUTE, platformRoutes, securityRoutes } from '@muster/contract';
import { TOTP } from 'otpauth';
import { expect, test } from 'vitest';
import { setSignInMethod } from '../../src/accounts';
import { muster } from '../support/cli';
import { PASSWORD, testServer } from '../support/testServer';
import { codeFor, enrolled, login, NEW_PASSWORD, proceed, refresh, staleSignIn, statusOf, titlesFor } from './support';

const codeAt = (secret, timestamp) => new TOTP({ secret }).generate({ timestamp });
const withCode = async (server, email, code) => proceed(server, (await login(server, email)).body, { code });

test('each code works once, and secrets are not stored in the clear', async () => {
  const server = await testServer();
  const ana = await server.person('Ana Ribeiro');
  const { secret, recoveryCodes } = await enrolled(server, ana);
  expect(recoveryCodes).toEqual(Array(10).fill(expect.stringMatching(/^(\w{4}-){5}\w{4}$/)));
  expect((await withCode(server, ana.email, codeAt(secret, server.now()))).status).toBe(401);
  for (const code of [await codeFor(server, secret), recoveryCodes[0].toUpperCase()]) {
    const both = await Promise.all([withCode(server, ana.email, code), withCode(server, ana.email, code)]);
    expect(both.map(({ status }) => status).sort()).toEqual([200, 401]);
  }
  const stored = ['secondFactors', 'recoveryCodes'].map((it) => server.ctx.db.selectFrom(it).selectAll().execute());
  expect(JSON.stringify(await Promise.all(stored))).not.toMatch(new RegExp(`${secret}|${recoveryCodes[1]}`));
});

test('a code from one step either way is accepted once, without alarm, and no further', async () => {
  const server = await testServer();
  const ana = await server.person('Ana Ribeiro');
  const { secret } = await enrolled(server, ana);
  await server.advance(5 * MINUTE).then(() => codeFor(server, secret));
  const start = server.now();
  const statuses = [];
  for (const steps of [-2, 2, -1, -1, 0, 1, 1, 0]) {
    statuses.push((await withCode(server, ana.email, codeAt(secret, start + steps * 30_000))).status);
  }
  expect(statuses).toEqual([401, 401, 200, 401, 200, 200, 401, 401]);
  expect(await titlesFor(ana)).not.toContain('Someone may know your password');
});

test('new recovery codes replace the old, and turning the factor off removes both', async () => {
  const server = await testServer();
  const ana = await server.person('Ana Ribeiro');
  expect((await ana.attempt(securityRoutes.renewRecoveryCodes)).status).toBe(409);
  const old = (await enrolled(server, ana)).recoveryCodes;
  const { recoveryCodes } = await ana.call(securityRoutes.renewRecoveryCodes);
  expect((await withCode(server, ana.email, old[0])).status).toBe(401);
  expect((await withCode(server, ana.email, recoveryCodes[0])).status).toBe(200);
  const factor = async () => (await ana.call(securityRoutes.summary)).secondFactor;
  expect(await factor()).toMatchObject({ isOn: true, recoveryCodesLeft: 9 });
  await ana.call(securityRoutes.turnOffSecondFactor);
  expect(await factor()).toMatchObject({ isOn: false, recoveryCodesLeft: 0 });
  expect((await login(server, ana.email)).body.step).toBeUndefined();
  expect(await titlesFor(ana)).toEqual(
    expect.arrayContaining(['Your recovery codes were replaced', 'Your authenticator app was removed']),
  );
});

test('an enrolment begun on a device that was then signed out opens nothing', async () => {
  const server = await testServer();
  const ana = await server.person('Ana Ribeiro');
  const intruder = server.withToken((await login(server, ana.email)).body.accessToken);
  const enrolment = await intruder.call(securityRoutes.beginEnrolment);
  await ana.call(securityRoutes.signOutOthers);
  expect((await proceed(server, enrolment, { code: await codeFor(server, enrolment.secret) })).status).toBe(401);
});

test('wrong codes slow down, and the right password does not start the count again', async () => {
  const server = await testServer();
  const ana = await server.person('Ana Ribeiro');
  const { recoveryCodes } = await enrolled(server, ana);
  for (let times = 0; times < 5; times++) await withCode(server, ana.email, 'guess');
  expect((await withCode(server, ana.email, recoveryCodes[0])).status).toBe(429);
  expect(await titlesFor(ana)).toContain('Someone may know your password');
  await server.advance(MINUTE);
  expect((await withCode(server, ana.email, recoveryCodes[0])).status).toBe(200);
});

test('a reissued password does not bypass the second factor', async () => {
  const server = await testServer();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  await enrolled(server, ana);
  const { temporaryPassword } = await maya.call(accountAdminRoutes.issueCredentials, { params: ana });
  const { body: step } = await login(server, ana.email, temporaryPassword);
  expect([step.step, (await proceed(server, step, { newPassword: NEW_PASSWORD })).status]).toEqual(['code', 400]);
});

test('resetting a lost factor needs a record of how the person was checked, and their password still', async () => {
  const server = await testServer();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  await enrolled(server, ana);
  expect((await maya.attempt(accountAdminRoutes.resetSecondFactor, { params: ana })).status).toBe(400);
  await maya.call(accountAdminRoutes.resetSecondFactor, { params: ana, query: { checked: 'inPerson' } });
  expect((await maya.call(auditRoutes.list, { query: { action: 'secondFactor.reset' } })).items).toMatchObject([
    { actor: { id: maya.id }, subject: { id: ana.id }, details: { identityChecked: 'In person, with photo ID' } },
  ]);
  expect([(await ana.attempt(authRoutes.me)).status, (await login(server, ana.email, 'wrong')).status]).toEqual([
    401, 401,
  ]);
  expect(await statusOf(server, (await login(server, ana.email)).body)).toBe(200);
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
  const { body } = await proceed(server, step, { code: await codeFor(server, step.secret) });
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
  const maya = await staleSignIn(server, (await login(server, email)).body);
  const guarded = () =>
    Promise.all([
      maya.attempt(accountAdminRoutes.update, { params: ana, body: { roles: ['announcer'] } }),
      maya.attempt(accountAdminRoutes.update, { params: ana, body: { email: 'other@example.test' } }),
      maya.attempt(accountAdminRoutes.resetSecondFactor, { params: ana, query: { checked: 'video' } }),
      maya.attempt(accountAdminRoutes.issueCredentials, { params: ana }),
      maya.attempt(accountAdminRoutes.setPolicy, { body: { secondFactor: 'optional', idleHours: 24, totalDays: 7 } }),
      maya.attempt(accountAdminRoutes.signOutEveryone),
      maya.attempt(securityRoutes.beginEnrolment),
      maya.attempt(securityRoutes.signOutOthers),
    ]);
  expect((await maya.attempt(securityRoutes.confirm, { body: { password: 'wrong' } })).status).toBe(400);
  for (const { body } of await guarded()) expect(body.code).toBe('confirmPassword');
  await maya.call(securityRoutes.confirm, { body: { password: PASSWORD } });
  await maya.renew();
  for (const { status } of await guarded()) expect(status).toBeLessThan(300);
});

test('confirming takes the code too, and retires the tokens from before', async () => {
  const server = await testServer();
  const person = await server.person('Ana Ribeiro');
  const { secret } = await enrolled(server, person);
  const ana = await staleSignIn(server, (await withCode(server, person.email, await codeFor(server, secret))).body);
  const change = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };
  for (const code of [undefined, 'guess']) {
    const confirmed = await ana.attempt(securityRoutes.confirm, { body: { password: PASSWORD, code } });
    const changed = await ana.attempt(securityRoutes.changePassword, { body: { ...change, code } });
    for (const { body } of [confirmed, changed]) expect(Object.keys(body.fields)).toEqual(['code']);
  }
  expect((await ana.attempt(securityRoutes.turnOffSecondFactor)).body.code).toBe('confirmPassword');

  const before = await ana.renew();
  await ana.call(securityRoutes.confirm, { body: { password: PASSWORD, code: await codeFor(server, secret) } });
  expect((await ana.attempt(securityRoutes.turnOffSecondFactor)).body.code).toBe('tokenExpired');
  expect((await ana.renew()).refreshToken).not.toBe(before.refreshToken);
  await ana.call(securityRoutes.changePassword, { body: { ...change, code: await codeFor(server, secret) } });
  await ana.call(securityRoutes.turnOffSecondFactor);
  await server.advance(MINUTE);
  expect((await refresh(server, before.refreshToken)).status).toBe(401);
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
