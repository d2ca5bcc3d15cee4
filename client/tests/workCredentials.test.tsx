import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { SSO_APP_LINK, ssoRoutes } from '@muster/contract';
import { openAuthSessionAsync } from 'expo-web-browser';
import { redirectSystemPath } from '@/app/+native-intent';
import { chooseServer } from '@/services/http/serverAddress';
import { readRefreshToken } from '@/services/session/refreshToken';
import { launch, press, see } from './support/app';
import { realServer } from './support/realServer';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const server = realServer();
let provider;

afterAll(async () => {
  provider.kill();
  await once(provider, 'exit');
});

test('single sign-on goes through the system browser and comes back to the app', async () => {
  const script = join(__dirname, '../../server/tests/workCredentials/support/providerProcess.ts');
  provider = spawn(process.execPath, ['--import', 'tsx', script, server.url], { stdio: ['pipe', 'pipe', 'ignore'] });
  const lines = createInterface(provider.stdout)[Symbol.asyncIterator]();
  const nextLine = async () => (await lines.next()).value;
  await server.admin.call(ssoRoutes.save, { body: JSON.parse(await nextLine()) });
  await server.person('Ana Ribeiro');
  chooseServer(server.url);
  launch();

  openAuthSessionAsync.mockImplementation(async (url) => {
    provider.stdin.write(`${url}\n`);
    return { type: 'success', url: await nextLine() };
  });
  await press('Continue with Northwind ID');
  await see('No chats yet — find a colleague in Directory.');
  expect(await readRefreshToken()).toBeDefined();
  expect(openAuthSessionAsync).toHaveBeenCalledWith(expect.stringContaining('code_challenge='), SSO_APP_LINK);

  const { url: path } = await openAuthSessionAsync.mock.results[0].value;
  expect(redirectSystemPath({ path, initial: false })).toBeNull();
  expect(redirectSystemPath({ path: 'muster://chats', initial: false })).toBe('muster://chats');
});
