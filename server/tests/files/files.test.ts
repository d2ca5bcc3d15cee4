import { DAILY_UPLOAD_BYTES, DAY, fileRoutes, MAX_FILE_BYTES, thumbnailUrl } from '@muster/contract';
import sharp from 'sharp';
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

test('a download keeps its accented name, and can be resumed', async () => {
  const ana = await (await testServer()).person('Ana Ribeiro');
  const params = await ana.call(fileRoutes.upload, { file: { name: 'Año 2027.xlsx', content: '0123456789' } });
  const { headers } = await ana.attempt(fileRoutes.download, { params });
  expect(headers.get('content-disposition')).toBe(
    `attachment; filename="A_o 2027.xlsx"; filename*=UTF-8''A%C3%B1o%202027.xlsx`,
  );
  async function part(range, more = {}) {
    const { status, headers, body } = await ana.attempt(fileRoutes.download, { params, headers: { range, ...more } });
    return [status, headers.get('content-range'), body.code ?? body];
  }
  expect(await part('bytes=4-', { 'if-range': headers.get('etag') })).toEqual([206, 'bytes 4-9/10', '456789']);
  expect(await part('bytes=-2')).toEqual([206, 'bytes 8-9/10', '89']);
  expect(await part('bytes=4-', { 'if-range': '"another"' })).toEqual([200, null, '0123456789']);
  expect(await part('bytes=0-1,5-6')).toEqual([200, null, '0123456789']);
  expect(await part('bytes=10-')).toEqual([416, 'bytes */10', 'invalid']);
});

test('a thumbnail is small, keeps transparency and is as private as its picture', async () => {
  const server = await testServer();
  const [ana, wei] = [await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  const picture = (width, height) =>
    sharp({ create: { width, height, channels: 4, background: '#0000' } })
      .png()
      .toBuffer();
  async function thumbnailOf(content, reader = ana) {
    const file = await ana.call(fileRoutes.upload, { file: { name: 'shelf.png', content } });
    return fetch(server.url + thumbnailUrl(file), { headers: { authorization: `Bearer ${await reader.token()}` } });
  }
  for (const content of [await picture(1200, 600), await picture(4200, 2100)]) {
    const bytes = await (await thumbnailOf(content)).arrayBuffer();
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 480, height: 240, hasAlpha: true });
  }
  expect((await thumbnailOf(await picture(10, 10), wei)).status).toBe(404);
  expect((await (await thumbnailOf('Only words')).json()).message).toMatch(/not a JPEG/);
  expect((await (await thumbnailOf((await picture(900, 900)).subarray(0, 200))).json()).message).toMatch(/damaged/);
});

test("a person's uploads stop at the daily allowance, and start again the next day", async () => {
  const server = await testServer({ startAt: '2027-03-01T22:00:00Z' });
  const [ana, wei] = [await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  const upload = (person) => person.attempt(fileRoutes.upload, { file: { name: 'notes.txt', content: 'Notes' } });
  await upload(ana);
  await server.ctx.write((tx) =>
    tx.db
      .updateTable('uploadTotals')
      .set({ bytes: DAILY_UPLOAD_BYTES - 1 })
      .execute(),
  );
  const atOnce = await Promise.all([upload(ana), upload(ana), upload(ana)]);
  expect(atOnce.map(({ status }) => status).sort()).toEqual([200, 429, 429]);
  const { body, headers } = await upload(ana);
  expect(body.message).toMatch(/2 GB today/);
  expect(Number(headers.get('retry-after'))).toBeCloseTo(7200, -2);
  expect((await upload(wei)).status).toBe(200);
  await server.advance(DAY / 8);
  expect((await upload(ana)).status).toBe(200);
});
