import { authRoutes, LDAP_PRESETS, ldapRoutes, ssoRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { testServer } from '../support/testServer';

const SECRET = 'a secret of the organisation';
const common = { enabled: true, passwordHelp: '' };
// Saving connects to nothing, and every test below is refused before it would.
const LDAP = {
  ...common,
  ...LDAP_PRESETS.openLdap,
  url: 'ldaps://one.invalid',
  caCertificate: '',
  bindDn: 'cn=muster',
  baseDn: 'dc=example',
  trustEmail: false,
  signInMethod: 'ldap',
};
const SSO = {
  ...common,
  label: 'Northwind ID',
  issuer: 'https://one.invalid',
  clientId: 'muster',
  secretIn: 'body',
  scopes: 'openid',
  employeeIdClaim: 'employee_id',
  emailClaim: '',
};

test.each([
  ['bindPassword', ldapRoutes, LDAP, { url: 'ldaps://two.invalid' }],
  ['clientSecret', ssoRoutes, SSO, { issuer: 'https://two.invalid' }],
])(
  '%s is stored encrypted, never sent back, and asked for again for another host',
  async (field, routes, body, moved) => {
    const server = await testServer();
    const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
    const withSecret = { body: { ...body, [field]: SECRET } };
    expect((await ana.attempt(routes.save, withSecret)).status).toBe(403);
    expect((await maya.attempt(routes.save, { body })).body.fields).toEqual({ [field]: 'Required' });
    await maya.call(routes.save, withSecret);
    await maya.call(routes.save, { body });
    for (const route of [routes.save, routes.test]) {
      expect((await maya.attempt(route, { body: { ...body, ...moved } })).body.fields[field]).toMatch(/again/);
    }
    expect((await maya.call(routes.settings)).settings).toEqual(body);
    for (const table of ['settings', 'auditEvents']) {
      expect(JSON.stringify(await server.ctx.db.selectFrom(table).selectAll().execute())).not.toContain(SECRET);
    }
  },
);

test('unusable settings are refused at their field', async () => {
  const maya = await (await testServer()).admin();
  for (const [route, body, field, value] of [
    [ldapRoutes.save, LDAP, 'url', 'https://one.invalid'],
    [ldapRoutes.save, LDAP, 'url', 'ldaps://user:password@one.invalid'],
    [ldapRoutes.save, LDAP, 'filter', '(&(mail=*)'],
    [ldapRoutes.save, LDAP, 'filter', '(mail)'],
    [ldapRoutes.save, LDAP, 'caCertificate', 'not a certificate'],
    [ssoRoutes.save, SSO, 'issuer', 'http://one.invalid'],
    [ssoRoutes.save, SSO, 'scopes', 'email'],
    [ssoRoutes.save, SSO, 'employeeIdClaim', ''],
  ]) {
    const answer = await maya.attempt(route, { body: { ...body, [field]: value } });
    expect(Object.keys(answer.body.fields)).toEqual([field]);
  }
});

test('"Forgot password" names the helpdesk once work credentials are on', async () => {
  const server = await testServer();
  const help = async () => (await server.anonymous.call(authRoutes.organisation)).passwordHelp;
  expect(await help()).toBeNull();
  await (
    await server.admin()
  ).call(ldapRoutes.save, { body: { ...LDAP, bindPassword: SECRET, passwordHelp: 'Call 4357.' } });
  expect(await help()).toBe('Call 4357.');
});

test('admins cannot turn off the way that they sign in themselves', async () => {
  const server = await testServer();
  const ida = await server.person('Ida Admin', { roles: ['directoryAdmin'], signInMethod: 'oidc' });
  const answer = await ida.attempt(ssoRoutes.save, { body: { ...SSO, clientSecret: SECRET, enabled: false } });
  expect(answer.status).toBe(409);
});
