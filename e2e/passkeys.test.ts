import { accountAdminRoutes, MINUTE } from '@muster/contract';
import { expect, test } from 'vitest';
import { freePort } from '../server/tests/support/ports';
import {
  BOTH_SIZES,
  checkpoint,
  control,
  enterCredentials,
  goTo,
  openPage,
  press,
  see,
  seeNo,
} from './support/browser';
import { field, snapshot, webServer } from './support/browser';

const NO_CHATS = 'No chats yet — find a colleague in Directory.';

/** Passkeys need a host name, so the browser goes to localhost. */
async function serverAtLocalhost() {
  const port = String(await freePort());
  const url = `http://localhost:${port}`;
  return Object.assign(await webServer({ env: { MUSTER_PORT: port, MUSTER_PUBLIC_URL: url } }), { url });
}

/** Chromium's virtual authenticator. It answers an autofill request by itself, so that is off until a test wants it. */
async function pageWithAuthenticator(server, size, path) {
  const page = await openPage(server, size, path);
  await page.addInitScript(() => {
    if (!sessionStorage.getItem('muster:autofill'))
      PublicKeyCredential.isConditionalMediationAvailable = async () => false;
  });
  await page.reload();
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const abilities = { hasResidentKey: true, hasUserVerification: true, isUserVerified: true };
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', ...abilities },
  });
  return page;
}

async function signOut(page) {
  await page.goto('/app/settings');
  await press(page, 'Sign out');
  await control(page, 'Sign in').waitFor();
}

test.each(BOTH_SIZES)(
  'a passkey is added, signs in alone or after the password, confirms, and is removed (%s)',
  async (size) => {
    const server = await serverAtLocalhost();
    const ana = await server.person('Ana Ribeiro');
    const page = await pageWithAuthenticator(server, size, '/settings/security');
    await control(page, 'Sign in with a passkey').waitFor();
    await checkpoint(page, 'passkey-sign-in');
    await enterCredentials(page, ana.email);
    await press(page, 'Add a passkey');
    await press(page, 'I have saved them');
    await press(page, 'Rename Chrome on Linux');
    await field(page, 'Name').fill('Work laptop');
    await press(page, 'Save');
    await see(page, 'Work laptop');
    await press(page, 'Add a passkey');
    await see(page, 'This device already has a passkey for your account.');
    await checkpoint(page, 'passkey-security');

    await signOut(page);
    await enterCredentials(page, ana.email);
    await see(page, 'Use your passkey');
    await checkpoint(page, 'passkey-second-step');
    await press(page, 'Use a passkey');
    await see(page, NO_CHATS);
    await signOut(page);
    await press(page, 'Sign in with a passkey');
    await see(page, NO_CHATS);
    await signOut(page);
    await page.evaluate(() => sessionStorage.setItem('muster:autofill', 'on'));
    await page.reload();
    await see(page, NO_CHATS);

    await goTo(page, 'Settings');
    await press(page, /^Security/);
    await server.advance(16 * MINUTE);
    await press(page, 'Remove Work laptop');
    await press(page, 'Remove');
    await control(page, 'Confirm with a passkey').waitFor();
    await snapshot(page, 'passkey-confirm');
    await press(page, 'Confirm with a passkey');
    await seeNo(page, 'Work laptop');
    await press(page, 'Back');
    await press(page, 'Sign out');
    await see(page, /^This passkey is not known here/);
  },
);

test('an admin adds a passkey as their required factor, and then requires one of the helpdesk', async () => {
  const server = await serverAtLocalhost();
  const [maya, hal] = [await server.admin(), await server.person('Hal Desk', { roles: ['helpdesk'] })];
  await maya.call(accountAdminRoutes.setPolicy, { body: { secondFactor: 'admins' } });
  const page = await pageWithAuthenticator(server, 'desktop', '/admin/sign-in-policy');
  await enterCredentials(page, maya.email);
  await press(page, 'Add a passkey instead');
  await press(page, 'I have saved them');
  await press(page, /^Admins need a passkey/, 'switch');
  await press(page, 'Save policy');
  await see(page, 'Policy saved');
  await snapshot(page, 'passkey-policy');

  const desk = await pageWithAuthenticator(server, 'phone', '');
  await enterCredentials(desk, hal.email);
  await press(desk, 'Add a passkey');
  await press(desk, 'I have saved them');
  await see(desk, NO_CHATS);
  expect((await maya.call(accountAdminRoutes.get, { params: hal })).hasSecondFactor).toBe(true);
});
