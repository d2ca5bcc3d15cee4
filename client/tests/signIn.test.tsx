import { once } from 'node:events';
import { accountAdminRoutes, authRoutes } from '@muster/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { simpleParser } from 'mailparser';
import { AppState } from 'react-native';
import { SMTPServer } from 'smtp-server';
import { chooseServer } from '@/services/api/serverAddress';
import { beginSession, endSession } from '@/services/session/session';
import { deviceStore } from '@/services/storage/deviceStore';
import { enterCredentials, launch, launchSignedIn, press, see, seeNo, type } from './support/app';
import { PASSWORD, realServer } from './support/realServer';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 3,
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));

const NO_CHATS = 'No chats yet — find a colleague in Directory.';
const mails = [];
const env = { MUSTER_MAIL_FROM: 'muster@example.test', MUSTER_SMTP_URL: '' };
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onData: (stream, _session, done) => simpleParser(stream).then(({ text }) => (mails.push(text), done())),
});
beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  env.MUSTER_SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
});
const server = realServer(env);
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

const personalKeys = () => deviceStore.getAllKeys().filter((key) => !key.startsWith('device:'));

test('a release build refuses plain HTTP', async () => {
  launch('/server');
  await type('Server address', server.url);
  globalThis.__DEV__ = false;
  await press('Continue').finally(() => (globalThis.__DEV__ = true));
  await see(/needs an encrypted address/);
});

test("a slip's link fills in the server and address, and disabling wipes the phone", async () => {
  const body = { name: 'Sam Idowu', email: 'sam@partner.test', isExternal: true };
  const { user, temporaryPassword } = await server.admin.call(accountAdminRoutes.create, { body });
  launch(`/sign-in?${new URLSearchParams({ server: server.url, email: body.email })}`);
  await press('Continue');
  await type('Password', temporaryPassword);
  await press('Sign in');
  await type('New password', PASSWORD);
  await see('This is a good password.');
  await press('Save and continue');
  await see(NO_CHATS);
  await server.admin.call(accountAdminRoutes.update, { params: user, body: { status: 'disabled' } });
  await see('This account is disabled. Ask your administrator.');
  expect(personalKeys()).toEqual([]);
});

test('a mailed link resets a forgotten password', async () => {
  const { email } = await server.person('Ana Ribeiro');
  chooseServer(server.url);
  launch('/forgot');
  await type('E-mail', email);
  await press('Send link');
  await waitFor(() => expect(mails.join()).toContain('#token='));
  screen.unmount();
  launch(/\/app(\/reset\S+)/.exec(mails.join('\n'))[1]);
  await type('New password', 'harbour velvet acorn thunder');
  await press('Save and sign in');
  await see(NO_CHATS);
});

test('the lock covers the app until the owner is back, and a second factor is asked for', async () => {
  const wei = await server.person('Wei Chen');
  await launchSignedIn(server, wei, '/settings/security');
  await press(/^Lock Muster/, 'switch');
  await screen.findByRole('switch', { checked: true });
  authenticateAsync.mockResolvedValueOnce({ success: false });
  for (const state of ['background', 'active']) {
    const watchers = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
    await act(async () => watchers.forEach(([, watcher]) => watcher(state)));
  }
  await see('Muster is locked');
  await press('Unlock');
  await seeNo('Muster is locked');

  await press('Set up authenticator');
  const secret = (await screen.findByTestId('authenticator-key')).props.children.replaceAll(' ', '');
  const { TOTP } = require('../../node_modules/otpauth/dist/otpauth.node.cjs');
  await type('Code', new TOTP({ secret }).generate());
  await press('Turn on');
  const [code] = (await screen.findByTestId('recovery-codes')).props.children.split('\n');
  await press('I have saved them');
  act(() => endSession());
  await enterCredentials(wei.email);
  await type('Code', code);
  await press('Continue');
  await see(NO_CHATS);
});

test('an expired sign-in keeps unsent work for the same person only', async () => {
  const [tomas, noor] = [await server.person('Tomas Lind'), await server.person('Noor Haddad')];
  const signIn = async ({ email }) =>
    beginSession(await server.admin.call(authRoutes.login, { body: { email, password: PASSWORD } }));
  await signIn(tomas);
  deviceStore.set('draft:chat', '"Half a thought"');
  endSession('sessionExpired');
  await signIn(tomas);
  expect(personalKeys()).toContain('draft:chat');
  endSession('sessionExpired');
  await signIn(noor);
  expect(personalKeys()).not.toContain('draft:chat');
});
