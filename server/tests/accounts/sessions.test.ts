import { accountAdminRoutes, authRoutes, DAY, fileRoutes, HOUR, MINUTE, securityRoutes } from '@muster/contract';
import { base64url, decodeJwt, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { networkOf } from '../../src/accounts/failures';
import { signToken } from '../../src/accounts/sessions/tokens';
import { PASSWORD, testServer } from '../support/testServer';
import { login, onDevice, refresh, serverWithMail, statusOf, titlesFor } from './support';

test('a replayed refresh token ends that sign-in only, and a made-up one ends nothing', async () => {
  const server = await testServer();
  const ana = await server.person('Ana Ribeiro');
  const { email } = ana;
  const [first, other] = [(await login(server, email)).body, (await login(server, email)).body];
  const second = (await refresh(server, first.refreshToken)).body;
  const third = (await refresh(server, second.refreshToken)).body;
  await server.advance(31_000);
  expect((await refresh(server, `${first.refreshToken.split('.')[0]}.made.up`)).status).toBe(401);
  expect(await statusOf(server, third)).toBe(200);
  expect((await refresh(server, first.refreshToken)).status).toBe(401);
  expect([await statusOf(server, third), await statusOf(server, other)]).toEqual([401, 200]);
  expect(await titlesFor(ana)).toEqual(['Unknown device was signed out to protect you']);
});

test('a refresh token is random, stored hashed, and useless without the key of its device', async () => {
  const server = await testServer();
  const laptop = onDevice('Laptop');
  const { refreshToken } = (await login(server, (await server.person('Ana Ribeiro')).email, PASSWORD, laptop)).body;
  const [, secret] = refreshToken.split('.');
  expect(Buffer.from(secret, 'base64url')).toHaveLength(32);
  expect(JSON.stringify(await server.ctx.db.selectFrom('sessions').selectAll().execute())).not.toContain(secret);
  expect((await refresh(server, refreshToken, {}, onDevice('Thief'))).status).toBe(401);
  expect((await refresh(server, refreshToken, {}, laptop)).status).toBe(200);
});

test('a lost answer can be asked for again long after the grace', async () => {
  const server = await testServer();
  const { refreshToken } = (await login(server, (await server.person('Ana Ribeiro')).email)).body;
  const attempt = { attempt: crypto.randomUUID() };
  const lost = (await refresh(server, refreshToken, attempt)).body;
  await server.advance(HOUR);
  expect((await refresh(server, refreshToken, attempt)).body.refreshToken).toBe(lost.refreshToken);
});

test('an altered access token, or a token of another kind or server, opens nothing', async () => {
  const server = await testServer();
  const { accessToken, refreshToken } = (await login(server, (await server.person('Ana Ribeiro')).email)).body;
  const [header, payload, signature] = accessToken.split('.');
  const claims = decodeJwt(accessToken);
  const later = base64url.encode(JSON.stringify({ ...claims, exp: claims.exp + 1 }));
  const altered = [`${header}.${later}.${signature}`, `${header}.${payload}.`, new UnsecuredJWT(claims).encode()];
  const ofAnotherServer = await signToken((await testServer()).ctx, 'access', claims.sub, HOUR);
  const forFiles = [HOUR, -HOUR].map((lifetime) => signToken(server.ctx, 'files', claims.sub, lifetime));
  for (const accessToken of [...altered, refreshToken, ...(await Promise.all(forFiles)), ofAnotherServer]) {
    expect(await statusOf(server, { accessToken })).toBe(401);
  }
});

test('a device that was signed in to 0.1.0 is told to refresh, and its refresh token works', async () => {
  const server = await testServer();
  const { refreshToken } = (await login(server, (await server.person('Ana Ribeiro')).email)).body;
  const [id, secret] = refreshToken.split('.');
  const asReleased = (purpose, claim) => `${claim}.${server.ctx.secrets.sign(purpose, claim)}`;
  const old = server.withToken(asReleased('access', `${id}:${server.now()}.${server.now() + HOUR}`));
  expect((await old.attempt(authRoutes.me)).body.code).toBe('tokenExpired');
  const renewed = await refresh(server, asReleased('refreshToken', `${id}.${secret}`));
  expect(await statusOf(server, renewed.body)).toBe(200);
});

test('sign-ins end when idle and in total, and a socket outlives its access token', async () => {
  const server = await testServer();
  const [maya, { email }] = [await server.admin(), await server.person('Ana Ribeiro')];
  const idle = (await login(server, email)).body;
  let busy = (await login(server, email)).body;
  const live = await server.withToken(busy.accessToken).connect();
  await maya.call(accountAdminRoutes.setPolicy, { body: { secondFactor: 'optional', idleHours: 10, totalDays: 1 } });
  for (let times = 0; times < 2; times++) {
    await server.advance(9 * HOUR);
    busy = (await refresh(server, busy.refreshToken)).body;
  }
  expect((await refresh(server, idle.refreshToken)).body.code).toBe('sessionExpired');
  expect((await live.catchUp()).lost).toEqual([]);
  await server.advance(7 * HOUR);
  expect((await refresh(server, busy.refreshToken)).body.code).toBe('sessionExpired');
  await expect.poll(() => live.socket.connected).toBe(false);
});

test('a shared computer gets 15 idle minutes and a token that is useless without its tab', async () => {
  const server = await testServer();
  const tab = onDevice('Kiosk', { shared: '1' });
  const { refreshToken } = (await login(server, (await server.person('Ana Ribeiro')).email, PASSWORD, tab)).body;
  expect((await refresh(server, refreshToken)).status).toBe(401);
  const next = (await refresh(server, refreshToken, {}, tab)).body;
  await server.advance(15 * MINUTE);
  expect((await refresh(server, next.refreshToken, {}, tab)).body.code).toBe('sessionExpired');
});

test('a new device is announced, listed and can be signed out', async () => {
  const { server, mailTo } = await serverWithMail();
  const [maya, { email }] = [await server.admin(), await server.person('Ana Ribeiro')];
  const signIn = async (name) => (await login(server, email, PASSWORD, onDevice(name))).body;
  const [laptop, again, phone] = [await signIn('Laptop'), await signIn('Laptop'), await signIn('Phone')];
  expect(await mailTo(email)).toMatchObject([{ text: expect.stringContaining('Phone, from 127.0.0.1') }]);
  const ana = server.withToken(laptop.accessToken);
  const params = (await ana.call(securityRoutes.devices)).items.find(({ name }) => name === 'Phone');
  expect((await maya.attempt(securityRoutes.signOutDevice, { params })).status).toBe(404);
  await ana.call(securityRoutes.signOutDevice, { params });
  expect([await statusOf(server, phone), await statusOf(server, again)]).toEqual([401, 200]);
  await ana.call(securityRoutes.signOutOthers);
  expect([await statusOf(server, again), await statusOf(server, laptop)]).toEqual([401, 200]);
  await maya.call(accountAdminRoutes.signOutEveryone);
  expect([await statusOf(server, laptop), (await maya.attempt(authRoutes.me)).status]).toEqual([401, 200]);
});

test('failures slow down from the fifth, alike for unknown addresses, but not on a device already in use', async () => {
  const server = await testServer();
  const { email } = await server.person('Ana Ribeiro');
  await login(server, email, PASSWORD, onDevice('Laptop'));
  for (const address of [email, 'nobody@example.test']) {
    const burst = await Promise.all(Array.from({ length: 8 }, () => login(server, address, 'wrong')));
    expect(burst.map(({ status }) => status).sort()).toEqual([401, 401, 401, 401, 401, 429, 429, 429]);
  }
  await server.restart();
  const { status, body, headers } = await login(server, email, PASSWORD, onDevice('Stranger'));
  expect([status, body.message]).toEqual([429, expect.stringContaining(`${headers.get('retry-after')} seconds`)]);
  expect((await login(server, email, PASSWORD, onDevice('Laptop'))).status).toBe(200);
  await server.advance(MINUTE);
  expect((await login(server, email, 'wrong')).body.message).toContain('Try again in 1 minute.');
  await server.advance(DAY);
  expect((await login(server, email)).status).toBe(200);
});

test('a hundred failures in a row lock a password until it is unlocked, apart from on a device already in use', async () => {
  const server = await testServer();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  await login(server, ana.email, PASSWORD, onDevice('Laptop'));
  await login(server, ana.email, 'wrong');
  await server.ctx.write(({ db }) => db.updateTable('signInFailures').set({ count: 99 }).execute());
  await server.advance(2 * DAY);
  await login(server, ana.email, 'wrong');
  await server.advance(60 * DAY);
  expect((await login(server, ana.email)).body.message).toMatch(/Ask your helpdesk/);
  expect((await login(server, ana.email, PASSWORD, onDevice('Laptop'))).status).toBe(200);
  await maya.call(accountAdminRoutes.unlock, { params: ana });
  expect((await login(server, ana.email)).status).toBe(200);
});

test("an admin ends one of a person's sign-ins, or all of them", async () => {
  const server = await testServer();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  const signIn = async (name) => (await login(server, ana.email, PASSWORD, onDevice(name))).body;
  const [laptop, phone] = [await signIn('Laptop'), await signIn('Phone')];
  const { items } = await maya.call(accountAdminRoutes.devices, { params: ana });
  const sessionId = items.find(({ name }) => name === 'Phone').id;
  await maya.call(accountAdminRoutes.signOut, { params: ana, query: { sessionId } });
  expect([await statusOf(server, phone), await statusOf(server, laptop)]).toEqual([401, 200]);
  await maya.call(accountAdminRoutes.signOut, { params: ana });
  expect(await statusOf(server, laptop)).toBe(401);
});

test.each([
  ['127.0.0.1', 200],
  [undefined, 429],
])('failures count per network, by proxy headers only if configured (%s)', async (proxy, elsewhere) => {
  const server = await testServer({
    env: { MUSTER_PUBLIC_URL: 'https://team.example.test', MUSTER_TRUST_PROXY: proxy },
  });
  const { email } = await server.person('Ana Ribeiro');
  const office = { 'x-forwarded-for': '203.0.113.9' };
  await login(server, email, PASSWORD, { ...office, ...onDevice('Laptop') });
  await login(server, 'first@example.test', 'wrong', office);
  await server.ctx.write(({ db }) => db.updateTable('signInFailures').set({ count: 199 }).execute());
  await login(server, 'last@example.test', 'wrong', office);
  expect((await login(server, email, PASSWORD, office)).status).toBe(429);
  expect((await login(server, email, PASSWORD, { ...office, ...onDevice('Laptop') })).status).toBe(200);
  expect((await login(server, email, PASSWORD, { 'x-forwarded-for': '203.0.113.10' })).status).toBe(elsewhere);
});

test('a slip that the right password follows does not count against the network, and Unlock lets one person in', async () => {
  const server = await testServer();
  const [maya, ben] = [await server.admin(), await server.person('Ben Tanaka')];
  const staff = await Promise.all(['Ana', 'Wei', 'Ida'].map((name) => server.person(name)));
  await login(server, 'first@example.test', 'wrong');
  await server.ctx.write(({ db }) => db.updateTable('signInFailures').set({ count: 198 }).execute());
  for (const { email } of staff) {
    expect([(await login(server, email, 'slip')).status, (await login(server, email)).status]).toEqual([401, 200]);
  }
  // Two slips at once fill the count, and each is still put right.
  for (const { email } of staff.slice(0, 2)) await login(server, email, 'slip');
  expect((await login(server, ben.email)).body.message).toMatch(/from your network/);
  for (const { email } of staff.slice(0, 2)) expect((await login(server, email)).status).toBe(200);

  for (const name of ['second', 'third']) await login(server, `${name}@example.test`, 'guess');
  expect((await login(server, ben.email)).status).toBe(429);
  await maya.call(accountAdminRoutes.unlock, { params: ben });
  expect([(await login(server, ben.email)).status, (await login(server, staff[2].email)).status]).toEqual([200, 429]);
  await server.advance(5 * 60_000);
  expect((await login(server, staff[2].email)).status).toBe(200);
});

test('an IPv6 network is its /64', () => {
  expect(['2001:db8::1', '2001:db8:0:0:a:b:c:d', '2001:db8:0:1::'].map(networkOf)).toEqual([
    '2001:db8:0:0',
    '2001:db8:0:0',
    '2001:db8:0:1',
  ]);
});

test('a token that has worked still serves only its own purpose, unaltered and until it expires', async () => {
  const server = await testServer();
  const ana = await server.person('Ana Ribeiro');
  const { fileId } = await ana.call(fileRoutes.upload, { file: { name: 'note.txt', content: 'Gate 4' } });
  const signIn = { body: { email: ana.email, password: PASSWORD, client: 'web' } };
  const { body, headers } = await server.anonymous.attempt(authRoutes.login, signIn);
  const filesToken = decodeURIComponent(/muster_files=([^;]*)/.exec(headers.get('set-cookie'))[1]);
  const download = async (headers) => (await fetch(`${server.url}/files/${fileId}`, { headers })).status;
  const asBearer = (token) => download({ authorization: `Bearer ${token}` });
  const asCookie = (token) => download({ cookie: `muster_files=${token}` });
  expect([await asBearer(body.accessToken), await asCookie(filesToken)]).toEqual([200, 200]);
  expect([await asBearer(filesToken), await asCookie(body.accessToken)]).toEqual([401, 401]);
  expect(await asBearer(`${body.accessToken}.more`)).toBe(401);
  await server.advance(HOUR);
  expect(await asBearer(body.accessToken)).toBe(401);
});
