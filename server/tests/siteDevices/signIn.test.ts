import { accountAdminRoutes, auditRoutes, authRoutes, HOUR, isEasyPin, MINUTE, pinRoutes } from '@muster/contract';
import { siteDeviceRoutes, siteSignInRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { setSignInMethod } from '../../src/accounts';
import { matchesHash } from '../../src/accounts/methods/password/hashing';
import { enrolled, login, onDevice, refresh, staleSignIn, statusOf, titlesFor } from '../accounts/support';
import { dump } from '../support/dump';
import { PASSWORD } from '../support/testServer';
import { enrolledDevice, PIN, withTablet, WRONG_PIN } from './support';

const codeOf = async (answer) => (await answer).body.code;

test('a code enrols one device once and soon expires, and the list shows its last use', async () => {
  const { server, maya, leeds, tablet, omar } = await withTablet();
  const offer = (name) => maya.call(siteDeviceRoutes.create, { params: leeds, body: { name } });
  const enrol = (code) => server.anonymous.attempt(siteSignInRoutes.enrol, { body: { code } });
  const { code } = await offer('Gate phone');
  const answers = await Promise.all([1, 2].map(() => enrol(code.toUpperCase().replaceAll('-', ' '))));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
  expect(answers.find(({ status }) => status === 200).body).toMatchObject({ siteName: 'Leeds Depot', idleMinutes: 5 });
  const late = await offer('Forgotten');
  await server.advance(16 * MINUTE);
  expect(await codeOf(enrol(late.code))).toBe('wrongCode');

  await tablet.signIn(omar);
  await maya.call(siteDeviceRoutes.rename, { params: tablet.params, body: { name: 'Bay 2' } });
  expect(await maya.all(siteDeviceRoutes.list, { params: leeds })).toMatchObject([
    { name: 'Bay 2', lastUsedAt: expect.any(String) },
    { name: 'Gate phone', lastUsedAt: null },
  ]);
});

test('a device serves one person at a time, and removing it ends PIN and password sign-ins at once', async () => {
  const { server, maya, tablet, omar } = await withTablet();
  const first = await tablet.signIn(omar);
  const headers = onDevice('Chrome', { site: tablet.deviceToken });
  const withPassword = (await login(server, maya.email, PASSWORD, headers)).body;
  expect(withPassword).toMatchObject({ user: { roles: ['directoryAdmin'] }, siteSignIn: { withPin: false } });
  expect(await statusOf(server, first)).toBe(401);

  const socket = await server.withToken(withPassword.accessToken).connect();
  await maya.call(siteDeviceRoutes.remove, { params: tablet.params });
  await expect.poll(() => socket.records('session:end')).toEqual([{ code: 'signedOut' }]);
  expect(await statusOf(server, withPassword)).toBe(401);
  expect(await codeOf(tablet.tryPin({ username: omar.username }))).toBe('deviceRemoved');
  expect(await codeOf(login(server, maya.email, PASSWORD, headers))).toBe('deviceRemoved');
});

test("another site's device answers as for a stranger and blocks nothing, and a mover's PIN moves along", async () => {
  const { server, maya, boston, tablet, omar, change, badgeFor } = await withTablet();
  const till = await enrolledDevice(server, maya, boston, 'Till');
  const [{ username }, badge] = [omar, await badgeFor(omar)];
  for (let tries = 0; tries < 6; tries++)
    expect((await till.tryPin({ username })).body).toEqual((await till.tryPin({ username: 'nobody' })).body);
  expect(await codeOf(till.tryPin({ badge }))).toBe('unknownBadge');

  const atLeeds = await tablet.signIn(omar);
  await change(omar, { siteId: boston.id });
  expect(await statusOf(server, atLeeds)).toBe(401);
  expect(await codeOf(tablet.tryPin({ username }))).toBe('wrongCredentials');
  expect((await till.tryPin({ badge })).body.user.id).toBe(omar.id);
});

test('a badge is typed in any case, and stops working when it is replaced', async () => {
  const { tablet, omar, badgeFor } = await withTablet();
  const old = await badgeFor(omar);
  expect((await tablet.tryPin({ badge: `${old.toLowerCase()}\n` })).status).toBe(200);
  expect(await codeOf(tablet.tryPin({ badge: old }, WRONG_PIN))).toBe('wrongCredentials');
  await omar.call(pinRoutes.set, { body: { pin: '48073195' } });
  const badge = await badgeFor(omar);
  expect(await codeOf(tablet.tryPin({ badge: old }, '48073195'))).toBe('unknownBadge');
  expect((await tablet.post(siteSignInRoutes.prompt, { badge })).body).toEqual({ digits: 8 });
  expect((await tablet.tryPin({ badge }, '48073195')).status).toBe(200);
});

test.each([
  ['a new slip', ({ maya, omar }) => maya.call(accountAdminRoutes.issueCredentials, { params: omar })],
  ['revocation', ({ maya, omar }) => maya.call(accountAdminRoutes.revoke, { params: omar })],
  ['leaving', ({ change, omar }) => change(omar, { status: 'disabled' })],
  ['linking', ({ server, omar }) => server.ctx.write((tx) => setSignInMethod(tx, [omar.id], 'ldap'))],
])('%s erases the PIN and the badge for good', async (_, act) => {
  const setting = await withTablet();
  const { server, tablet, omar, badgeFor, change, setPolicy } = setting;
  await setPolicy({ linkedStaffPins: true });
  const [badge, signedIn] = [await badgeFor(omar), await tablet.signIn(omar)];
  await act(setting);
  await change(omar, { status: 'active' });
  expect(await statusOf(server, signedIn)).toBe(401);
  expect(await codeOf(tablet.tryPin({ username: omar.username }))).toBe('wrongCredentials');
  expect(await codeOf(tablet.tryPin({ badge }))).toBe('unknownBadge');
});

test('linked staff have a PIN only while the policy allows it', async () => {
  const { server, staff, leeds, tablet, setPolicy } = await withTablet();
  const wei = await staff('Wei Chen', leeds, { signInMethod: 'oidc' });
  expect((await wei.attempt(pinRoutes.set, { body: { pin: PIN } })).status).toBe(403);
  await setPolicy({ linkedStaffPins: true });
  await wei.call(pinRoutes.set, { body: { pin: PIN } });
  const signedIn = await tablet.signIn({ username: wei.email });
  await setPolicy({ linkedStaffPins: false });
  expect(await statusOf(server, signedIn)).toBe(401);
  expect((await tablet.tryPin({ username: wei.email })).status).toBe(401);
});

test('a PIN needs fresh proof, must not be easy, and is stored under a key that the database lacks', async () => {
  const { server, omar } = await withTablet();
  const easy = '000000 123456 654321 890123 121212 123123 112233 123321 111222 147258 123450 135791 12345678';
  expect(easy.split(' ').filter((pin) => !isEasyPin(pin))).toEqual([]);
  for (const pin of ['48073', '4807a1', '123456', omar.username, `9${omar.username}`])
    expect((await omar.attempt(pinRoutes.set, { body: { pin } })).status, pin).toBe(400);

  const { hash } = await server.ctx.db.selectFrom('pins').selectAll().executeTakeFirstOrThrow();
  expect([await matchesHash(hash, PIN), await matchesHash(hash, `${omar.id}:${PIN}`)]).toEqual([false, false]);
  const signedIn = await server.anonymous.call(authRoutes.login, {
    body: { username: omar.username, password: PASSWORD },
  });
  const stale = await staleSignIn(server, signedIn);
  expect(await codeOf(stale.attempt(pinRoutes.set, { body: { pin: '739104' } }))).toBe('confirmPassword');
});

test('a first slip is spent on a PIN, so a worker never has a password, even where all need two factors', async () => {
  const { server, maya, leeds, tablet, stateOf, badgeFor, setPolicy } = await withTablet();
  const body = { name: 'Lena Novak', username: 'lnovak', siteId: leeds.id };
  const { user, temporaryPassword: password } = await maya.call(accountAdminRoutes.create, { body });
  const badge = await badgeFor(user);
  await setPolicy({ secondFactor: 'everyone' });
  const spend = (more = {}) => tablet.post(siteSignInRoutes.firstPin, { ...body, password, pin: PIN, ...more });
  expect(await codeOf(spend({ password: 'wrong' }))).toBe('wrongCredentials');
  expect((await spend({ pin: '123456' })).status).toBe(400);
  const { refreshToken } = (await spend()).body;
  expect((await refresh(server, refreshToken)).body.siteSignIn.withPin).toBe(true);

  expect(await codeOf(spend({ pin: '739104' }))).toBe('wrongCredentials');
  expect((await server.anonymous.attempt(authRoutes.login, { body: { ...body, password } })).status).toBe(401);
  expect(await stateOf(user)).toBe('active');
  const bulk = await maya.call(accountAdminRoutes.issueInBulk, { body: { userIds: [user.id], delivery: 'password' } });
  expect(bulk.items[0].problem).toBe('This person already has a PIN.');
  expect((await tablet.tryPin({ badge })).status).toBe(200);
});

test("a slip makes no PIN past a second factor or at another site, and nor does a person's own password", async () => {
  const { server, maya, boston, tablet, omar, worker } = await withTablet();
  const spend = ({ username }, password) =>
    codeOf(tablet.post(siteSignInRoutes.firstPin, { username, password, pin: '739104' }));
  const slipFor = async (params) =>
    (await maya.call(accountAdminRoutes.issueCredentials, { params })).temporaryPassword;
  expect(await spend(omar, PASSWORD)).toBe('passwordFirst');
  await enrolled(server, omar);
  expect(await spend(omar, await slipFor(omar))).toBe('passwordFirst');
  const sam = await worker('Sam Idowu', boston);
  expect(await spend(sam, await slipFor(sam))).toBe('wrongCredentials');
});

test('five wrong PINs block that PIN, even when sent at once or across a restart, until it is unlocked', async () => {
  const { server, maya, tablet, omar, stateOf } = await withTablet();
  const claim = { username: omar.username };
  for (let tries = 0; tries < 4; tries++) await tablet.tryPin(claim, WRONG_PIN);
  await tablet.signIn(omar);
  const codes = await Promise.all(Array.from({ length: 9 }, () => codeOf(tablet.tryPin(claim, WRONG_PIN))));
  expect(codes.filter((code) => code === 'wrongCredentials')).toHaveLength(4);
  await server.restart(48 * HOUR);
  expect(await codeOf(tablet.tryPin(claim))).toBe('pinBlocked');
  expect(await stateOf(omar)).toBe('locked');
  await maya.call(accountAdminRoutes.unlock, { params: omar });
  await tablet.signIn(omar);
});

test('a device that fails across many people is slowed and reported once, and other devices are not', async () => {
  const { server, maya, leeds, tablet, omar, staff, editSite } = await withTablet();
  const ana = await staff('Ana Ribeiro', leeds);
  await editSite(leeds, { leadIds: [ana.id] });
  const gate = await enrolledDevice(server, ana, leeds, 'Gate');
  for (let at = 0; at < 10; at++) await tablet.tryPin({ username: `guess${at}` });
  expect((await tablet.tryPin({ username: omar.username })).status).toBe(429);
  await gate.signIn(omar);
  await server.advance(31_000);
  await tablet.tryPin({ username: 'another' });
  expect((await tablet.tryPin({ username: 'more' })).status).toBe(429);
  await server.advance(31_000);
  await tablet.signIn(omar);
  expect((await titlesFor(ana)).filter((title) => title.startsWith('Many wrong PINs on Bay'))).toHaveLength(1);
  expect(await maya.all(auditRoutes.list, { query: { action: 'siteDevice.slowed' } })).toHaveLength(1);
  expect(JSON.stringify(await dump(server.ctx))).not.toContain('guess3');
});

test("a site device's sign-in ends by itself if the device falls silent", async () => {
  const { server, tablet, omar } = await withTablet();
  const { refreshToken } = await tablet.signIn(omar);
  await server.advance(66 * MINUTE);
  expect(await codeOf(refresh(server, refreshToken))).toBe('sessionExpired');
});
