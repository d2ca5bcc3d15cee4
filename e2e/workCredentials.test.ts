import { ldapRoutes, ssoRoutes } from '@muster/contract';
import { expect, onTestFinished, test } from 'vitest';
import { WORK_PASSWORD } from '../server/tests/workCredentials/support/directoryProcess';
import { startIdentityProvider } from '../server/tests/workCredentials/support/identityProvider';
import { crowd, dnOf, mailOf, startOpenLdap } from '../server/tests/workCredentials/support/openLdap';
import { checkpoint, control, enterCredentials, field, openPage, press, see } from './support/browser';
import { signedInPage, SIZES, webServer } from './support/browser';

const ANA = { cn: 'Ana Ribeiro', employeeNumber: 'E1', ou: 'Finance' };

async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

test('an admin connects a directory, previews and schedules the sync, and staff sign in', async () => {
  const ldap = await startOpenLdap([ANA, { cn: 'Ben Tanaka' }, ...crowd(3)], onTestFinished);
  const server = await webServer();
  const maya = await server.admin();
  const ben = await server.person('Ben Tanaka');
  await server.person('Wei Chen', { email: mailOf('Worker 1'), status: 'disabled' });
  const page = await signedInPage(server, maya, 'desktop', '/admin/work-credentials');
  await fillIn(page, {
    'Server address': ldap.settings.url,
    'Service account': ldap.settings.bindDn,
    'Service account password': ldap.settings.bindPassword,
    'Base DN': ldap.settings.baseDn,
    'Help with a forgotten work password (optional)': 'Call the IT desk on 4357.',
  });
  await press(page, 'OpenLDAP');
  await press(page, 'Test connection');
  await see(page, /not signed by a trusted authority/);
  await field(page, 'CA certificate (optional)').fill(ldap.settings.caCertificate);
  await checkpoint(page, 'ldap-settings');
  await press(page, 'Test connection');
  await see(page, 'The attributes can be read.');
  await control(page, 'Save').scrollIntoViewIfNeeded();
  await checkpoint(page, 'ldap-test');
  await press(page, 'Save');

  await press(page, 'Preview sync');
  await see(page, /may be the owner of an existing account/);
  await checkpoint(page, 'ldap-preview');
  await press(page, /^Ben Tanaka/, 'checkbox');
  await press(page, 'Same person');
  await press(page, 'Give the account');
  await control(page, 'To review: 1').waitFor();
  await press(page, 'Someone new');
  await press(page, 'Give the address');
  await control(page, 'Joiners: 4').waitFor();
  await press(page, 'Apply this sync');
  await see(page, '4 joiners · 1 change · 0 leavers');
  await press(page, 'Hourly', 'tab');
  await expect.poll(async () => (await maya.call(ldapRoutes.syncStatus)).everyHours).toBe(1);

  await press(page, 'People');
  await press(page, new RegExp(ben.name));
  await see(page, /Linked to the work directory/);
  await press(page, 'Overview');
  await see(page, '4 joiners · 1 change · 0 leavers');
  await press(page, 'Open sync');

  await page.setViewportSize(SIZES.phone);
  await ldap.remove(dnOf('Worker 0'));
  await press(page, 'Preview sync');
  await see(page, /would disable 1 of 5/);
  await checkpoint(page, 'ldap-leavers');
  await press(page, 'Apply this sync');
  await press(page, 'Disable 1 person');
  await see(page, '0 joiners · 0 changes · 1 leaver');

  const phone = await openPage(server, 'phone', '/forgot');
  await see(phone, /Call the IT desk on 4357/);
  await phone.goto('/app');
  await ldap.halt();
  await enterCredentials(phone, mailOf(ANA.cn), WORK_PASSWORD);
  await see(phone, /work directory cannot be reached/);
  await checkpoint(phone, 'ldap-down');
  await ldap.start();
  await press(phone, 'Sign in');
  await see(phone, 'No chats yet — find a colleague in Directory.');
});

test('an admin sets up single sign-on, and it signs in only people with an account', async () => {
  const server = await webServer();
  const { settings } = await startIdentityProvider(server.url, { ana: { employee_id: 'E1' } }, onTestFinished);
  const maya = await server.admin();
  const page = await signedInPage(server, maya, 'desktop', '/admin/work-credentials-sso');
  await see(page, `${server.url}/auth/sso/callback`);
  await fillIn(page, {
    'Provider name': settings.label,
    Issuer: settings.issuer,
    'Client ID': settings.clientId,
    'Client secret': settings.clientSecret,
    'Employee ID claim': settings.employeeIdClaim,
  });
  await checkpoint(page, 'sso-settings');
  await press(page, 'Test connection');
  await see(page, /did not object/);
  await press(page, 'Save');
  await see(page, 'Settings saved');
  expect(await field(page, 'Client secret').inputValue()).toBe('');
  expect(await server.anonymous.call(ssoRoutes.offer)).toEqual({ label: 'Northwind ID' });

  const phone = await openPage(server, 'phone', '/profile');
  await press(phone, 'Continue with Northwind ID');
  await field(phone, 'Account').fill('ana');
  await press(phone, 'Log in');
  await see(phone, /no Muster account for you/);
  expect(phone.url()).not.toContain('sso=');
  await checkpoint(phone, 'sso-refused');
  await server.person('Ana Ribeiro', { employeeId: 'E1' });
  await press(phone, 'Continue with Northwind ID');
  await phone.waitForURL((url) => url.pathname === '/app/profile');
  await phone.reload();
  await see(phone, 'Ana Ribeiro');
});
