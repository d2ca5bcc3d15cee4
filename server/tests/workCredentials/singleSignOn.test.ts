import { accountAdminRoutes, authRoutes, MINUTE, ssoRoutes, workCredentialRoutes } from '@muster/contract';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD, testServer } from '../support/testServer';
import { startIdentityProvider, visitProvider } from './support/identityProvider';

async function withProvider(people, changes = {}) {
  const server = await testServer();
  const provider = await startIdentityProvider(server.url, people, onTestFinished);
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
