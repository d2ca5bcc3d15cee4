import { once } from 'node:events';
import { accountAdminRoutes, authRoutes } from '@muster/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { getItemAsync } from 'expo-secure-store';
import { simpleParser } from 'mailparser';
import { AppState } from 'react-native';
import { SMTPServer } from 'smtp-server';
import { pickDocument } from '@/services/files/pick';
import { chooseServer } from '@/services/http/serverAddress';
import { beginSession, endSession } from '@/services/session/session';
import { deviceStore } from '@/services/storage/deviceStore';
import { enterCredentials, launch, launchSignedIn, press, see, seeNo, type } from './support/app';
import { PASSWORD, realServer } from './support/realServer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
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
  onData: (stream, _session, done) => simpleParser(stream).then((mail) => (mails.push(mail), done())),
});
beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  env.MUSTER_SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
});
const server = realServer(env);
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

async function linkFor(email) {
  const textsTo = () => mails.flatMap(({ to, text }) => (to.text === email ? text : [])).join('\n');
  await waitFor(() => expect(textsTo()).toContain('#token='));
  return /\/app(\/reset\S+)/.exec(textsTo())[1];
}

const personalKeys = () => deviceStore.getAllKeys().filter((key) => !key.startsWith('device:'));

test('a release build refuses plain HTTP', async () => {
  launch('/server');
  await screen.findByLabelText('Server address');
  globalThis.__DEV__ = false;
  try {
    await type('Server address', server.url);
    await press('Continue');
    await see(/needs an encrypted address/);
  } finally {
    globalThis.__DEV__ = true;
  }
});

test("a slip's link fills in the server and address, and disabling wipes the phone", async () => {
  const body = { name: 'Sam Idowu', email: 'sam+depot@partner.test', isExternal: true };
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
  await see(/^Your access has ended/);
  expect(personalKeys()).toEqual([]);
});

test('a mailed link resets a forgotten password', async () => {
  const { email } = await server.person('Ana Ribeiro');
  chooseServer(server.url);
  launch('/forgot');
  await type('E-mail or username', email);
  await press('Send link');
  const link = await linkFor(email);
  screen.unmount();
  launch(link);
  await type('New password', 'harbour velvet acorn thunder');
  await press('Save and sign in');
  await see(NO_CHATS);
});

async function moveApp(...states) {
  for (const state of states) {
    const watchers = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
    await act(async () => watchers.forEach(([, watcher]) => watcher(state)));
  }
}

/** The server's clock is real, so a code may run out on its way. The person then enters the next. */
async function enrolWith(secret) {
  const { TOTP } = require('../../node_modules/otpauth/dist/otpauth.node.cjs');
  await type('Code', new TOTP({ secret }).generate());
  await press('Turn on');
  await see(/just expired|shown only now/);
  if (screen.queryByText(/just expired/)) await enrolWith(secret);
}

test('the lock covers the app until the owner is back, and warns of unsent work before signing out', async () => {
  await launchSignedIn(server, await server.person('Lena Berg'), '/settings/security');
  await press(/^Lock Muster/, 'switch');
  await screen.findByRole('switch', { checked: true });
  authenticateAsync.mockResolvedValueOnce({ success: false });
  await moveApp('inactive', 'background', 'active');
  await see('Muster is locked');
  await press('Unlock');
  await seeNo('Muster is locked');

  // Android reports its pickers as the app going to the background; on iOS that means the person has left.
  authenticateAsync.mockClear();
  getDocumentAsync.mockImplementationOnce(() => moveApp('background').then(() => ({})));
  await pickDocument();
  await moveApp('active');
  expect(authenticateAsync).toHaveBeenCalledTimes(process.env.EXPO_OS === 'android' ? 0 : 1);

  deviceStore.set('draft:chat', '"Half a thought"');
  let cancel;
  authenticateAsync.mockClear().mockReturnValueOnce(new Promise((resolve) => (cancel = resolve)));
  await moveApp('background', 'active');
  // Android's passcode prompt can be a screen of its own, and leaving it must not bring up another.
  await moveApp(process.env.EXPO_OS === 'android' ? 'background' : 'inactive');
  await act(async () => cancel({ success: false }));
  await moveApp('active');
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  await press('Sign out');
  await see('Your drafts on this device will be lost.');
  await press('Sign out anyway');
  await see('Forgot password');
  expect([personalKeys(), await getItemAsync('refreshToken')]).toEqual([[], null]);
});

test('an invited person adds a second factor, signs another device out, and is asked for a code', async () => {
  const body = { name: 'Wei Chen', email: 'wei@example.test' };
  await server.admin.call(accountAdminRoutes.createInvited, { body });
  chooseServer(server.url);
  launch(await linkFor(body.email));
  await see('Welcome, Wei Chen.');
  await type('New password', PASSWORD);
  await press('Save and sign in');
  await see(NO_CHATS);
  await server.admin.call(authRoutes.login, { body: { email: body.email, password: PASSWORD } });
  act(() => router.push('/settings/security'));
  await press('Sign out Unknown device');
  await seeNo('Unknown device');

  await press('Set up authenticator');
  await enrolWith((await screen.findByTestId('authenticator-key')).props.children.replaceAll(' ', ''));
  const [code] = screen.getByTestId('recovery-codes').props.children.split('\n');
  await press('I have saved them');
  act(() => endSession());
  await enterCredentials(body.email);
  await press('Use a recovery code');
  await type('Recovery code', code);
  await press('Continue');
  await see(NO_CHATS);
});

test('an expired sign-in keeps unsent work and the lock for the same person only', async () => {
  const [tomas, noor] = [await server.person('Tomas Lind'), await server.person('Noor Haddad')];
  const signIn = async ({ email }) =>
    beginSession(await server.admin.call(authRoutes.login, { body: { email, password: PASSWORD } }));
  await signIn(tomas);
  deviceStore.set('draft:chat', '"Half a thought"');
  deviceStore.set('session:appLock', 'true');
  endSession('sessionExpired');
  await signIn(tomas);
  expect(personalKeys()).toEqual(expect.arrayContaining(['draft:chat', 'session:appLock']));
  endSession('sessionExpired');
  await signIn(noor);
  expect(personalKeys()).not.toContain('draft:chat');
});
