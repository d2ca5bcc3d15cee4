import { accountAdminRoutes, appAssociationRoutes, auditRoutes, authRoutes, MINUTE } from '@muster/contract';
import { passkeyRoutes, securityRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { setSignInMethod } from '../../src/accounts';
import { PASSWORD, testServer } from '../support/testServer';
import { softAuthenticator } from './softAuthenticator';
import { codeFor, enrolled, login, NEW_PASSWORD, proceed, refresh, staleSignIn, statusOf, titlesFor } from './support';

const ORIGIN = 'https://team.example.test';
const FINGERPRINT = Array(32).fill('FB').join(':');

async function withPasskeys(env = {}) {
  const server = await testServer({ env: { MUSTER_PUBLIC_URL: ORIGIN, MUSTER_LOG_LEVEL: 'silent', ...env } });
  const ana = await server.person('Ana Ribeiro');
  async function add(person, name = 'Laptop') {
    const key = softAuthenticator(ORIGIN);
    const passkey = key.create(await person.call(passkeyRoutes.creationOptions));
    return { key, ...(await person.call(passkeyRoutes.add, { body: { name, passkey } })) };
  }
  const answer = async ({ key }, how) => key.get(await server.anonymous.call(passkeyRoutes.challenge), how);
  const send = (passkey, ticket) => server.anonymous.attempt(passkeyRoutes.signIn, { body: { passkey, ticket } });
  const signIn = async (own, ticket) => send(await answer(own), ticket);
  return { server, ana, add, answer, send, signIn };
}

test('a passkey signs in alone as both factors, and several can be named and removed', async () => {
  const { server, ana, add, signIn } = await withPasskeys();
  const maya = await server.admin();
  await maya.call(accountAdminRoutes.setPolicy, { body: { secondFactor: 'everyone' } });
  const [laptop, phone] = [await add(ana), await add(ana, 'Phone')];
  expect([laptop.recoveryCodes.length, phone.recoveryCodes]).toEqual([10, undefined]);
  const signedIn = (await signIn(phone)).body;
  expect([signedIn.user.id, (await refresh(server, signedIn.refreshToken)).status]).toEqual([ana.id, 200]);
  const { items: log } = await maya.call(auditRoutes.list, { query: { action: 'signIn.succeeded' } });
  expect(log.map(({ details }) => details.method)).toEqual(['passkey']);

  await ana.call(passkeyRoutes.rename, { params: phone, body: { name: 'Old phone' } });
  expect((await ana.call(passkeyRoutes.list)).items).toMatchObject([
    { name: 'Laptop', lastUsedAt: null },
    { name: 'Old phone', lastUsedAt: expect.any(String) },
  ]);
  await ana.call(passkeyRoutes.remove, { params: phone });
  expect((await signIn(phone)).body.code).toBe('passkeyUnknown');
  expect((await ana.attempt(passkeyRoutes.remove, { params: laptop })).body.message).toMatch(
    /requires a second factor/,
  );
  expect((await signIn(laptop)).status).toBe(200);
  expect(await titlesFor(ana)).toContain('A passkey was removed from your account');
});

test('a passkey answer works once, in time, from this origin, and only with user verification', async () => {
  const { server, ana, add, answer, send } = await withPasskeys();
  const own = await add(ana);
  const good = await answer(own);
  const forged = {
    ...softAuthenticator(ORIGIN).get(await server.anonymous.call(passkeyRoutes.challenge)),
    id: good.id,
  };
  const forCreating = own.key.get({ ...(await ana.call(passkeyRoutes.creationOptions)), rpId: 'team.example.test' });
  for (const bad of [
    forged,
    forCreating,
    await answer(own, { verified: false }),
    await answer(own, { from: 'https://other.example.test' }),
  ]) {
    expect((await send(bad)).body.code).toBe('passkeyRefused');
  }
  expect((await Promise.all([send(good), send(good)])).map(({ status }) => status).sort()).toEqual([200, 400]);
  const late = await answer(own);
  await server.advance(16 * MINUTE);
  expect((await send(late)).body.code).toBe('passkeyStale');

  const wei = await server.person('Wei Chen');
  const attempt = (person, passkey) => person.attempt(passkeyRoutes.add, { body: { name: 'Key', passkey } });
  const [key, options] = [softAuthenticator(ORIGIN), await wei.call(passkeyRoutes.creationOptions)];
  expect((await attempt(wei, key.create(options, { verified: false }))).status).toBe(400);
  expect((await attempt(ana, key.create(options))).status).toBe(400);
  expect((await attempt(wei, own.key.create(options))).status).toBe(409);
  // A repeat after a lost answer adds nothing.
  for (let times = 0; times < 2; times++) expect((await attempt(wei, key.create(options))).status).toBe(200);
  expect((await wei.call(passkeyRoutes.list)).items).toHaveLength(1);
});

test("a passkey follows a password as the second factor, confirms a change, and is only its owner's", async () => {
  const { server, ana, add, answer, signIn } = await withPasskeys();
  const [own, other] = [await add(ana), await add(await server.person('Wei Chen'))];
  const step = (await login(server, ana.email)).body;
  expect(step).toMatchObject({ step: 'code', accepts: { app: false, passkey: true } });
  expect((await signIn(other, step.ticket)).body.message).toMatch(/another account/);
  const stale = await staleSignIn(server, (await signIn(own, step.ticket)).body);
  expect((await stale.attempt(passkeyRoutes.creationOptions)).body.code).toBe('confirmPassword');
  const confirm = async (body) => (await stale.attempt(securityRoutes.confirm, { body })).status;
  for (const body of [{}, { password: PASSWORD }, { passkey: await answer(other) }])
    expect(await confirm(body)).toBe(400);
  expect(await confirm({ passkey: await answer(own) })).toBe(204);
  await stale.renew();
  expect((await stale.attempt(passkeyRoutes.creationOptions)).status).toBe(200);
  const change = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD, passkey: await answer(own) };
  expect((await stale.attempt(securityRoutes.changePassword, { body: change })).status).toBe(204);
});

test('for linked staff a passkey is never enough alone, and unlinking, revoking or a reset erases it', async () => {
  const { server, ana, add, signIn } = await withPasskeys();
  const [maya, wei, ben] = [await server.admin(), await server.person('Wei Chen'), await server.person('Ben Tanaka')];
  const keys = [await add(ana), await add(wei), await add(ben)];
  await server.ctx.write((tx) => setSignInMethod(tx, [ana.id], 'ldap'));
  expect((await signIn(keys[0])).body.code).toBe('workSignInFirst');
  await maya.call(accountAdminRoutes.update, { params: wei, body: { status: 'disabled' } });
  expect((await signIn(keys[1])).body.code).toBe('disabled');
  expect((await maya.call(accountAdminRoutes.get, { params: ben })).hasSecondFactor).toBe(true);

  await server.ctx.write((tx) => setSignInMethod(tx, [ana.id], 'password'));
  await maya.call(accountAdminRoutes.revoke, { params: wei });
  await maya.call(accountAdminRoutes.resetSecondFactor, { params: ben, query: { checked: 'inPerson' } });
  for (const key of keys) expect((await signIn(key)).body.code).toBe('passkeyUnknown');
  expect(await statusOf(server, (await login(server, ben.email)).body)).toBe(200);
});

test('the policy can require a passkey of admins, for which a recovery code stands in but an app does not', async () => {
  const { server, add, signIn } = await withPasskeys();
  const [maya, hal] = [await server.admin(), await server.person('Hal Desk', { roles: ['helpdesk'] })];
  const { secret, recoveryCodes } = await enrolled(server, hal);
  const withCode = async (code) => proceed(server, (await login(server, hal.email)).body, { code });
  const before = (await withCode(await codeFor(server, secret))).body;
  const require = () => maya.attempt(accountAdminRoutes.setPolicy, { body: { adminsNeedPasskey: true } });
  expect((await require()).body.message).toMatch(/of your own first/);
  await add(maya);
  expect((await require()).body.adminsNeedPasskey).toBe(true);
  expect((await refresh(server, before.refreshToken)).body.code).toBe('sessionExpired');

  const options = ({ ticket }) => server.anonymous.attempt(passkeyRoutes.enrolmentOptions, { body: { ticket } });
  expect((await options((await login(server, hal.email)).body)).status).toBe(400);
  const step = (await withCode(await codeFor(server, secret))).body;
  expect(step.step).toBe('passkey');
  const key = softAuthenticator(ORIGIN);
  const body = { ticket: step.ticket, passkey: key.create((await options(step)).body) };
  expect(await statusOf(server, await server.anonymous.call(passkeyRoutes.enrol, { body }))).toBe(200);
  expect((await withCode(await codeFor(server, secret))).body.message).toMatch(/requires your passkey/);
  expect([(await withCode(recoveryCodes[0])).body.user.id, (await signIn({ key })).body.user.id]).toEqual([
    hal.id,
    hal.id,
  ]);
});

test('after a move to another domain, or to one that cannot carry passkeys, a recovery code gets the person in', async () => {
  const { server, ana, add } = await withPasskeys();
  const { recoveryCodes } = await add(ana);
  for (const [at, url] of ['https://new.example.test', 'https://192.0.2.1', 'http://team.example.test'].entries()) {
    server.settings.MUSTER_PUBLIC_URL = url;
    await server.restart();
    const step = (await login(server, ana.email)).body;
    expect(step.accepts).toEqual({ app: false, passkey: false });
    const signedIn = server.withToken((await proceed(server, step, { code: recoveryCodes[at] })).body.accessToken);
    expect((await signedIn.call(passkeyRoutes.list)).items[0].formerDomain).toBe('team.example.test');
    expect((await signedIn.attempt(passkeyRoutes.creationOptions)).status).toBe(at === 0 ? 200 : 409);
  }
  expect((await server.anonymous.call(authRoutes.organisation)).passkeys).toBeNull();
});

test('the phone apps named in the settings are served to iOS and Android, and may use passkeys', async () => {
  const android = `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}`;
  const { server, ana, add, answer, send } = await withPasskeys();
  const own = await add(ana);
  const served = () => Promise.all(Object.values(appAssociationRoutes).map((route) => server.anonymous.attempt(route)));
  expect([...(await served()), await send(await answer(own, { from: android }))].map(({ status }) => status)).toEqual([
    404, 404, 400,
  ]);

  Object.assign(server.settings, {
    MUSTER_IOS_APP_ID: 'ABCDE12345.org.muster.app',
    MUSTER_ANDROID_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  });
  await server.restart();
  expect((await served()).map(({ body }) => body)).toMatchObject([
    {
      webcredentials: { apps: ['ABCDE12345.org.muster.app'] },
      applinks: { details: [{ components: [{ '/': '/app/*' }] }] },
    },
    [{ target: { package_name: 'org.muster.app', sha256_cert_fingerprints: [FINGERPRINT] } }],
  ]);
  expect((await send(await answer(own, { from: android }))).status).toBe(200);
  await expect(testServer({ env: { MUSTER_ANDROID_FINGERPRINTS: 'FB:FB' } })).rejects.toThrow(/must be SHA-256/);
});
