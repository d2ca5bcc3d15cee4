import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { create, get } from 'react-native-passkeys';
import { readRefreshToken } from '@/services/session/refreshToken';
import { signOut } from '@/services/session/session';
import { softAuthenticator } from '../../server/tests/accounts/softAuthenticator';
import { freePort } from '../../server/tests/support/ports';
import { launchSignedIn, press, see } from './support/app';
import { realServer } from './support/realServer';

jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn() }));

const ORIGIN = 'https://localhost';
const env = {
  MUSTER_IOS_APP_ID: 'ABCDE12345.org.muster.app',
  MUSTER_ANDROID_FINGERPRINTS: Array(32).fill('FB').join(':'),
};
// Passkeys need a host name.
beforeAll(async () => {
  env.MUSTER_PORT = String(await freePort());
  Object.assign(env, { MUSTER_HOST: 'localhost', MUSTER_PUBLIC_URL: `http://localhost:${env.MUSTER_PORT}` });
});
const server = realServer(env);

test('a passkey made on the phone signs in alone, and a second one or a cancelled prompt says why it failed', async () => {
  const isIos = Platform.OS === 'ios';
  if (!isIos) jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const key = softAuthenticator(
    isIos ? ORIGIN : `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}`,
  );
  // The native records give null for whatever the system left out.
  const asNative = (answer) => ({
    ...answer,
    rawId: null,
    clientExtensionResults: null,
    response: { ...answer.response, userHandle: null },
  });
  create.mockImplementation(async (options) => asNative(key.create(options)));
  get.mockRejectedValueOnce(
    isIos ? { code: 'ERR_USER_CANCELLED', message: 'error 1001' } : { code: 'Passkey Get', message: 'UserCancelled' },
  );
  get.mockImplementation(async (options) => asNative(key.get(options)));

  await launchSignedIn(server, await server.person('Ana Ribeiro'), '/settings/security');
  await press('Add a passkey');
  await press('I have saved them');
  await see(/^Added: /);
  create.mockRejectedValueOnce(
    isIos
      ? { code: 'ERR_UNKNOWN', message: '(com.apple.AuthenticationServices.AuthorizationError error 1006.)' }
      : { code: 'Passkey Create', message: 'DomError: InvalidStateError - One of the excluded credentials exists' },
  );
  await press('Add a passkey');
  await see('This phone already has a passkey for your account.');
  await act(() => signOut());
  await press('Sign in with a passkey');
  await see('No passkey was used.');
  await press('Sign in with a passkey');
  await see('No chats yet — find a colleague in Directory.');
  expect(await readRefreshToken()).toBeDefined();
});
