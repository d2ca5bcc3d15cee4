import { once } from 'node:events';
import { createServer } from 'node:http';
import {
  accountAdminRoutes,
  auditRoutes,
  authRoutes,
  MINUTE,
  securityRoutes,
  ssoRoutes,
  workCredentialRoutes,
} from '@muster/contract';
import { expect, onTestFinished, test } from 'vitest';
import { enrolled, codeFor, proceed, statusOf } from '../accounts/support';
import { PASSWORD, testServer } from '../support/testServer';
import { startIdentityProvider, visitProvider } from './support/identityProvider';

async function withProvider(people, changes = {}, options = {}) {
  const server = await testServer();
  const provider = await startIdentityProvider(server.url, people, onTestFinished, options);
  const maya = await server.admin();
  await maya.call(ssoRoutes.save, { body: { ...provider.settings, ...changes } });
  async function visit(form, client = undefined) {
    const { url, attempt } = await server.anonymous.call(ssoRoutes.start, { body: { client } });
    const address = await visitProvider(url, form);
    return { address, attempt, answer: new URLSearchParams(address.split('#')[1]).get('sso'), client };
  }
  const finish = (body) => server.anonymous.attempt(ssoRoutes.finish, { body });
  const signIn = async (account) => (await finish(await visit({ account }))).body;
  const login = ({ email }) => server.anonymous.attempt(authRoutes.login, { body: { email, password: PASSWORD } });
  return { server, provider, maya, visit, finish, signIn, login };
}

test.each(['body', 'header'])(
  'an account is linked once, and found by subject after (secret in %s)',
  async (secretIn) => {
    const people = { ana: { employee_id: 'E1' }, impostor: { employee_id: 'E1' } };
    const { server, maya, signIn, login } = await withProvider(people, { secretIn });
    const ana = await server.person('Ana Ribeiro', { employeeId: 'E1' });
    const ben = await server.person('Ben Tanaka', { employeeId: 'E2' });
    expect((await signIn('ana')).user.id).toBe(ana.id);
    expect((await login(ana)).status).toBe(401);
    people.ana = { employee_id: 'E2', email: ben.email };
    expect((await signIn('ana')).user.id).toBe(ana.id);
    expect((await signIn('impostor')).message).toMatch(/another work identity/);
    await maya.call(workCredentialRoutes.unlink, { params: ana });
    expect((await signIn('impostor')).user.id).toBe(ana.id);
  },
);

test('nobody registers themselves, and an address links only if the admin trusts it', async () => {
  const people = {
    stranger: { employee_id: 'E404', email: 'stranger@example.test' },
    unverified: { email: 'ana.ribeiro@example.test', email_verified: false },
    successor: { email: 'ana.ribeiro@example.test', employee_id: 'E7' },
    okta: { email: 'Ana.Ribeiro@example.test' },
  };
  const { server, provider, maya, signIn } = await withProvider(people);
  const ana = await server.person('Ana Ribeiro', { employeeId: 'E1' });
  expect((await signIn('okta')).code).toBe('ssoNoAccount');
  await maya.call(ssoRoutes.save, { body: { ...provider.settings, emailClaim: 'email' } });
  for (const account of ['stranger', 'unverified', 'successor'])
    expect((await signIn(account)).code).toBe('ssoNoAccount');
  expect((await signIn('okta')).user.id).toBe(ana.id);
  expect(await server.ctx.db.selectFrom('users').select('id').execute()).toHaveLength(2);
});

test('an ID links without its leading zeros, but not if it fits two people, and nor does an address with another name', async () => {
  const people = {
    padded: { employee_id: '004217' },
    twin: { employee_id: '0777' },
    exact: { employee_id: '777' },
    successor: { email: 'otto.walker@example.test', name: 'Constance Riley' },
  };
  const { server, signIn } = await withProvider(people, { emailClaim: 'email' });
  const ana = await server.person('Ana Ribeiro', { employeeId: '4217' });
  const ben = await server.person('Ben Tanaka', { employeeId: '777' });
  await server.person('Cy Twin', { employeeId: '00777' });
  await server.person('Otto Walker');
  for (const account of ['twin', 'successor']) expect((await signIn(account)).message).toMatch(/cannot be sure/);
  expect([(await signIn('padded')).user.id, (await signIn('exact')).user.id]).toEqual([ana.id, ben.id]);
});

test('the name is checked even where the ID token holds only the address', async () => {
  const email = 'otto.walker@example.test';
  const people = { successor: { email, name: 'Constance Riley' } };
  const settings = { emailClaim: 'email', employeeIdClaim: '' };
  const { server, signIn } = await withProvider(people, settings, { idTokenClaims: { email } });
  await server.person('Otto Walker');
  expect((await signIn('successor')).message).toMatch(/cannot be sure/);
});

test('local admins, external users and disabled accounts are not linked', async () => {
  const people = Object.fromEntries(
    ['maya.okafor', 'eve', 'dan'].map((name) => [name, { email: `${name}@example.test` }]),
  );
  const { server, maya, signIn, login } = await withProvider(people, { emailClaim: 'email' });
  const [eve, dan] = [await server.person('Eve', { isExternal: true }), await server.person('Dan')];
  const setStatus = (status) => maya.call(accountAdminRoutes.update, { params: dan, body: { status } });
  await setStatus('disabled');
  expect((await signIn('dan')).code).toBe('disabled');
  for (const account of ['maya.okafor', 'eve']) expect((await signIn(account)).message).toMatch(/Muster password/);
  await setStatus('active');
  for (const person of [maya, eve, dan]) expect((await login(person)).status).toBe(200);
});

test('an answer works once, in time, only for the client that started it, and after a restart', async () => {
  const { server, visit, finish } = await withProvider({ ana: { employee_id: 'E1' } });
  await server.person('Ana Ribeiro', { employeeId: 'E1' });
  const [web, phone, late] = [
    await visit({ account: 'ana' }, 'web'),
    await visit({ account: 'ana' }),
    await visit({ account: 'ana' }),
  ];
  expect([web.address.split('#')[0], phone.address.split('#')[0]]).toEqual([
    `${server.url}/app/sign-in`,
    'muster://sso',
  ]);
  const withOwnState = new URLSearchParams(web.answer);
  withOwnState.set('state', new URLSearchParams(phone.answer).get('state'));
  for (const stolen of [
    { attempt: phone.attempt },
    { attempt: '' },
    { attempt: phone.attempt, answer: `${withOwnState}` },
  ]) {
    expect((await finish({ ...web, ...stolen })).body.code).toBe('ssoStale');
  }
  await server.restart();
  expect((await finish(phone)).body.refreshToken).toBeDefined();
  expect((await finish(phone)).body.code).toBe('ssoStale');
  const inBrowser = await finish(await visit({ account: 'ana' }, 'web'));
  expect(inBrowser.body.refreshToken).toBeUndefined();
  expect(inBrowser.headers.get('set-cookie')).toContain('HttpOnly');
  await server.advance(16 * MINUTE);
  expect((await finish(late)).body.code).toBe('ssoStale');
});

test('an ID token with a bad signature is refused', async () => {
  const { server, provider, signIn } = await withProvider({ ana: { employee_id: 'E1' } });
  const ana = await server.person('Ana Ribeiro', { employeeId: 'E1' });
  expect((await signIn('ana')).user.id).toBe(ana.id);
  provider.publishAnotherKey();
  expect((await signIn('ana')).code).toBe('ssoDown');
});

test('the provider must have checked the person recently', async () => {
  const { server, signIn } = await withProvider({ ana: { employee_id: 'E1' } });
  await server.person('Ana Ribeiro', { employeeId: 'E1' });
  expect(new URL((await server.anonymous.call(ssoRoutes.start)).url).searchParams.get('max_age')).toBe('300');
  // The provider's clock stays behind, so its sign-in looks that old.
  await server.advance(10 * MINUTE);
  expect((await signIn('ana')).code).toBe('ssoNotRecent');
});

test('a refusal, a wrong setting and an outage each say what they are', async () => {
  const { server, provider, maya, visit, finish } = await withProvider({});
  const failureWith = async (changes) =>
    (await maya.call(ssoRoutes.test, { body: { ...provider.settings, ...changes } })).failure;
  expect((await finish(await visit({ deny: '1' }))).body.code).toBe('ssoDenied');
  expect(await failureWith({ clientSecret: undefined })).toBeNull();
  for (const secretIn of ['body', 'header'])
    expect(await failureWith({ clientSecret: 'no', secretIn })).toMatch(/refused the client/);
  expect(await failureWith({ issuer: `${provider.settings.issuer}/tenant` })).toMatch(/exact spelling/);
  provider.stop();
  expect(await failureWith({})).toMatch(/127\.0\.0\.1/);
  expect((await server.anonymous.attempt(ssoRoutes.start)).body.code).toBe('ssoDown');
  await maya.call(ssoRoutes.save, { body: { ...provider.settings, enabled: false } });
  expect(await server.anonymous.call(ssoRoutes.offer)).toEqual({ label: null });
  expect((await server.anonymous.attempt(ssoRoutes.start)).body.code).toBe('ssoOff');
});

test('a provider that sends no auth_time gives no fresh proof, unless a second factor follows', async () => {
  const people = { ana: { employee_id: 'E1' }, wei: { employee_id: 'E2' } };
  const { server, maya, signIn } = await withProvider(people, {}, { omitsAuthTime: true });
  await server.person('Ana Ribeiro', { employeeId: 'E1' });
  const ana = server.withToken((await signIn('ana')).accessToken);
  expect((await ana.attempt(securityRoutes.beginEnrolment)).body.message).toMatch(/does not say when/);

  const wei = await server.person('Wei Chen', { employeeId: 'E2', signInMethod: 'ldap' });
  const { secret } = await enrolled(server, wei);
  const step = await signIn('wei');
  const { accessToken } = (await proceed(server, step, { code: await codeFor(server, secret) })).body;
  expect((await server.withToken(accessToken).attempt(securityRoutes.renewRecoveryCodes)).status).toBe(200);
  const { items } = await maya.call(auditRoutes.list, { query: { personId: wei.id, action: 'signIn.succeeded' } });
  expect(items.map(({ details }) => details.method)).toEqual(['oidc']);
});

test("back-channel logout ends the sign-ins that the provider's token names, and nothing else does", async () => {
  const { server, provider, signIn } = await withProvider({ ana: { employee_id: 'E1' }, wei: { employee_id: 'E2' } });
  await server.person('Ana Ribeiro', { employeeId: 'E1' });
  await server.person('Wei Chen', { employeeId: 'E2' });
  const signIns = [await signIn('ana'), await signIn('ana'), await signIn('wei')];
  const statuses = () => Promise.all(signIns.map((signedIn) => statusOf(server, signedIn)));
  const post = async (path, form) =>
    (await fetch(`${server.url}${path}`, { method: 'POST', body: new URLSearchParams(form) })).status;
  const events = { 'http://schemas.openid.net/event/backchannel-logout': {} };
  const logOut = async (claims) =>
    post(ssoRoutes.logout.path, { logout_token: await provider.sign({ events, ...claims }) });

  const longAgo = Math.round(server.now() / 1000) - 3600;
  for (const wrong of [
    { events: {} },
    { nonce: 'n' },
    { aud: 'other' },
    { iss: 'other' },
    { iat: longAgo },
    { sub: undefined },
  ]) {
    expect(await logOut({ sub: 'ana', ...wrong })).toBe(400);
  }
  expect(await statuses()).toEqual([200, 200, 200]);
  expect(await logOut({ sub: 'ana', sid: provider.sids[0] })).toBe(204);
  expect(await statuses()).toEqual([401, 200, 200]);
  await logOut({ sub: 'ana' });
  expect(await statuses()).toEqual([401, 401, 200]);
  provider.publishAnotherKey();
  expect(await logOut({ sub: 'wei' })).toBe(400);
  expect(await post(authRoutes.login.path, { email: 'maya.okafor@example.test', password: PASSWORD })).toBe(415);
});

test('turning a method off counts who loses their way in, and they are told why', async () => {
  const { server, provider, maya, signIn, login } = await withProvider({ ana: { employee_id: 'E1' } });
  const ana = await server.person('Ana Ribeiro', { employeeId: 'E1' });
  await server.person('Dan Left', { signInMethod: 'oidc', status: 'disabled' });
  await signIn('ana');
  const lockouts = (query) => maya.call(workCredentialRoutes.lockouts, { query });
  expect(await lockouts({ sso: 'off' })).toEqual({ people: 1, lacksProvider: false });
  expect(await lockouts({ ldap: 'oidc' })).toEqual({ people: 0, lacksProvider: false });
  await maya.call(ssoRoutes.save, { body: { ...provider.settings, enabled: false } });
  expect(await lockouts({ ldap: 'oidc' })).toEqual({ people: 0, lacksProvider: true });
  expect((await login(ana)).body.message).toBe(
    'You sign in with single sign-on, which is turned off. Ask your administrator.',
  );
});

test("a provider that hangs is named, and an issuer of Entra's form is asked for the application's own keys", async () => {
  const asked = [];
  const silent = createServer((request) => asked.push(request.url)).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  onTestFinished(() => (silent.close(), silent.closeAllConnections()));
  const tenant = `/${crypto.randomUUID()}/v2.0`;
  const issuer = `http://127.0.0.1:${silent.address().port}${tenant}`;
  const { server, provider, maya } = await withProvider({}, { issuer });
  const [tested, started] = await Promise.all([
    maya.call(ssoRoutes.test, { body: { ...provider.settings, issuer } }),
    server.anonymous.attempt(ssoRoutes.start),
  ]);
  expect([tested.failure, started.body.code]).toEqual([expect.stringMatching(/did not answer in time/), 'ssoDown']);
  expect(asked).toEqual(Array(2).fill(`${tenant}/.well-known/openid-configuration?appid=muster`));
});

test('settings saved from a page that was opened earlier keep the change made since', async () => {
  const { provider, maya } = await withProvider({});
  const { settings: base } = await maya.call(ssoRoutes.settings);
  await maya.call(ssoRoutes.save, { body: { ...provider.settings, enabled: false } });
  const { settings } = await maya.call(ssoRoutes.save, { body: { ...base, label: 'Work', base } });
  expect(settings).toEqual({ ...base, label: 'Work', enabled: false });
});
