import { once } from 'node:events';
import { createServer } from 'node:net';
import { authRoutes, ldapRoutes, workCredentialRoutes } from '@muster/contract';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD } from '../support/testServer';
import { WORK_PASSWORD } from './support/directoryProcess';
import { dnOf, mailOf } from './support/openLdap';
import { withOpenLdap } from './support/organisation';

const ANA = { cn: 'Ana Ribeiro', employeeNumber: 'E1', ou: 'Finance' };
const ana = mailOf(ANA.cn);

test.each(['ldaps', 'StartTLS'])('staff sign in with their work password over %s, and none is cached', async (kind) => {
  const { ldap, maya, sync, login } = await withOpenLdap([ANA]);
  if (kind === 'StartTLS') await maya.call(ldapRoutes.save, { body: { ...ldap.settings, url: ldap.startTlsUrl } });
  expect((await login(ana)).status).toBe(401);
  await sync();
  expect((await login(ana)).body.user).toMatchObject({ name: 'Ana Ribeiro', department: 'Finance', roles: [] });
  await ldap.change(dnOf(ANA.cn), { userPassword: 'pässword (new) *' });
  expect((await login(ana)).body.code).toBe('wrongCredentials');
  expect((await login(ana, 'pässword (new) *')).status).toBe(200);
});

test('an empty password never reaches a directory that would take it as an anonymous bind', async () => {
  const { ldap, sync, login } = await withOpenLdap([ANA]);
  await sync();
  await expect(ldap.asAdmin((client) => client.bind(dnOf(ANA.cn), ''))).resolves.toBeUndefined();
  expect((await login(ana, '')).status).toBe(400);
  for (const password of [' ', '\0', `${WORK_PASSWORD}\0`]) expect((await login(ana, password)).status).toBe(401);
});

test('while the directory is down people are told so, are not locked out, and stay signed in', async () => {
  const { ldap, server, maya, sync, login } = await withOpenLdap([ANA]);
  await sync();
  const { refreshToken } = (await login(ana)).body;
  await ldap.halt();
  for (let tries = 0; tries < 8; tries++) {
    expect(await login(ana)).toMatchObject({ status: 503, body: { code: 'directoryDown' } });
  }
  expect((await server.anonymous.call(authRoutes.refresh, { body: { refreshToken } })).user.email).toBe(ana);
  expect((await login(maya.email, PASSWORD)).status).toBe(200);
  await ldap.start();
  expect((await login(ana)).status).toBe(200);
});

test('someone who is moved still signs in, and someone out of scope does not, before any sync', async () => {
  const { ldap, sync, login } = await withOpenLdap([ANA], { filter: '(&(objectClass=inetOrgPerson)(ou=Finance))' });
  await sync();
  await ldap.asAdmin((client) => client.modifyDN(dnOf(ANA.cn), 'uid=ana.costa'));
  expect((await login(ana)).status).toBe(200);
  await ldap.change(dnOf('Ana Costa'), { ou: 'Alumni' });
  expect((await login(ana)).status).toBe(401);
});

test('with "single sign-on only", the work password is not accepted', async () => {
  const { ldap, maya, sync, login, stored } = await withOpenLdap([ANA]);
  await sync();
  for (const change of ['off', 'oidc']) {
    expect((await maya.call(workCredentialRoutes.lockouts, { query: { ldap: change } })).people).toBe(1);
  }
  await maya.call(ldapRoutes.save, { body: { ...ldap.settings, signInMethod: 'oidc' } });
  expect((await sync()).counts.changes).toBe(1);
  expect((await stored(ana)).signInMethod).toBe('oidc');
  expect((await login(ana)).body.code).toBe('methodOff');
});

test('"Test connection" names what is wrong', async () => {
  const { ldap, maya } = await withOpenLdap([ANA]);
  const tryWith = (changes) => maya.call(ldapRoutes.test, { body: { ...ldap.settings, ...changes } });
  const mapping = (changes) => ({ attributes: { ...ldap.settings.attributes, ...changes } });
  const silent = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  onTestFinished(() => void silent.close());
  const unanswered = tryWith({ url: `ldap://127.0.0.1:${silent.address().port}` });

  expect(await tryWith({ bindPassword: undefined })).toEqual({
    failure: null,
    passed: [
      'Connected with a verified certificate.',
      'The service account signed in.',
      'The filter finds people, such as Ana Ribeiro.',
      'None of the first people found has l, which is optional.',
      'None of the first people found has manager, which is optional.',
      'The attributes can be read.',
    ],
  });
  expect(await tryWith(mapping({ id: 'ENTRYUUID', email: 'MAIL' }))).toMatchObject({ failure: null });
  for (const [changes, named] of [
    [{ caCertificate: '' }, /not signed by a trusted authority/],
    [{ caCertificate: '', url: ldap.startTlsUrl }, /not signed by a trusted authority/],
    [{ url: ldap.settings.url.replace('127.0.0.1', 'localhost') }, /issued for another name/],
    [{ url: ldap.startTlsUrl.replace('ldap:', 'ldaps:') }, /port fits/],
    [{ bindPassword: 'not it' }, /refused the service account/],
    [{ bindDn: 'muster' }, /not a valid DN/],
    [{ baseDn: 'ou=nowhere,dc=example,dc=test' }, /base DN does not exist/],
    [{ filter: '(uid=nobody)' }, /finds nobody/],
    [mapping({ id: 'objectGUID' }), /attribute objectGUID/],
    [mapping({ id: 'ou', title: 'jobTitle' }), /attribute jobTitle/],
  ]) {
    expect((await tryWith(changes)).failure).toMatch(named);
  }
  await ldap.halt();
  expect((await tryWith({})).failure).toMatch(/refused the connection/);
  expect((await unanswered).failure).toMatch(/did not answer in time/);
});
