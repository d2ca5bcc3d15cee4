import { DAY, fileRoutes, MAX_FILE_BYTES } from '@muster/contract';
import { expect, test } from 'vitest';
import { login, onDevice } from '../accounts/support';
import { PASSWORD, testServer } from '../support/testServer';

test('a loose upload is private, never runs as a page, and is swept after a week', async () => {
  const server = await testServer();
  const [ana, wei] = [await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  const params = await ana.call(fileRoutes.upload, { file: { name: 'Zoë.html', content: '<script>1</script>' } });
  const { body, headers } = await ana.attempt(fileRoutes.download, { params });
  expect([params.name, body, headers.get('content-type')]).toEqual([
    'Zoë.html',
    '<script>1</script>',
    'application/octet-stream',
  ]);
  expect((await wei.attempt(fileRoutes.download, { params })).status).toBe(404);
  await server.advance(8 * DAY);
  expect((await ana.attempt(fileRoutes.download, { params })).status).toBe(404);
});

test('a shared computer is told not to keep a file', async () => {
  const server = await testServer();
  const ana = await server.person('Ana Ribeiro');
  const params = await ana.call(fileRoutes.upload, { file: { name: 'Payslip.txt', content: 'Private' } });
  const { accessToken } = (await login(server, ana.email, PASSWORD, onDevice('Kiosk', { shared: '1' }))).body;
  const caching = async (client) =>
    (await client.attempt(fileRoutes.download, { params })).headers.get('cache-control');
  expect([await caching(ana), await caching(server.withToken(accessToken))]).toEqual(['private, no-cache', 'no-store']);
});

test('a file over 50 MB is refused', async () => {
  const ana = await (await testServer()).person('Ana Ribeiro');
  const { status } = await ana.attempt(fileRoutes.upload, {
    file: { name: 'big.bin', content: Buffer.alloc(MAX_FILE_BYTES + 1) },
  });
  expect(status).toBe(413);
});
