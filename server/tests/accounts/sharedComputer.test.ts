import { authRoutes, fileRoutes, MINUTE, SECOND } from '@muster/contract';
import { expect, test } from 'vitest';
import { PASSWORD, testServer } from '../support/testServer';
import { onDevice } from './support';

/** A browser that is signed in as a shared computer, in a tab named "first". */
async function sharedBrowser() {
  const server = await testServer();
  const ana = await server.person('Ana Ribeiro');
  const { fileId } = await ana.call(fileRoutes.upload, { file: { name: 'note.txt', content: 'Gate 4' } });
  let cookie = '';
  async function from(tab, route, body = {}) {
    const headers = { cookie, ...onDevice('Kiosk', { shared: '1', tab }) };
    const answer = await server.anonymous.attempt(route, { body, headers });
    const set = answer.headers.getSetCookie().map((line) => line.split(';')[0]);
    if (set.length > 0) cookie = set.join('; ');
    return answer.status;
  }
  await from('first', authRoutes.login, { email: ana.email, password: PASSWORD, client: 'web' });
  return {
    server,
    open: (tab) => from(tab, authRoutes.refresh),
    close: (tab) => from(tab, authRoutes.closeTab, { tab }),
    download: async () => (await fetch(`${server.url}/files/${fileId}`, { headers: { cookie } })).status,
  };
}

test('the sign-in and its files cookie end 15 seconds after the last tab closes', async () => {
  const { server, open, close, download } = await sharedBrowser();
  await open('second');
  await close('first');
  await server.advance(MINUTE);
  expect(await download()).toBe(200);
  await close('second');
  // A request that the tab had sent before closing does not open it again.
  await open('second');
  await server.advance(15 * SECOND);
  expect([await download(), await open('restored')]).toEqual([401, 401]);
});

test('a reload keeps the sign-in, whichever report arrives first, and silence falls under the idle limit', async () => {
  const { server, open, close, download } = await sharedBrowser();
  await close('first');
  await server.advance(5 * SECOND);
  await open('reloaded');
  await open('reloaded again');
  await close('reloaded');
  await server.advance(14 * MINUTE);
  expect(await download()).toBe(200);
  await server.advance(MINUTE);
  expect(await download()).toBe(401);
});
