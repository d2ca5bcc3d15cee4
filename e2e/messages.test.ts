import { chatRoutes, groupRoutes } from '@muster/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { say } from '../server/tests/chat/support';
import { BOTH_SIZES, checkpoint, control, field, press, see, seeNo, signedInPage, text } from './support/browser';
import { act, depot, storedOnDevice, write } from './support/chat';

test.each(BOTH_SIZES)('people mention, reply, edit, copy and delete (%s)', async (size) => {
  const { server, ana, wei, group, path } = await depot();
  const page = await signedInPage(server, ana, size, path, { permissions: ['clipboard-read', 'clipboard-write'] });
  const weiLive = await wei.connect();
  await field(page, /^Message/).pressSequentially('Ask @we');
  await control(page, 'Mention Wei Chen').waitFor();
  await checkpoint(page, 'mention');
  await (size === 'phone' ? press(page, 'Mention Wei Chen') : page.keyboard.press('Enter'));
  await page.keyboard.type('about the rota (https://example.test/rota).');
  await page.reload();
  await press(page, 'Send');
  await expect
    .poll(() => weiLive.records('notification:new'))
    .toMatchObject([{ body: 'Ask @Wei Chen about the rota (https://example.test/rota).' }]);
  expect(await control(page, /example.test/, 'link').getAttribute('href')).toBe('https://example.test/rota');

  const question = await say(weiLive, group, 'Which gate is it?');
  await act(page, 'Which gate is it?', 'Reply');
  await see(page, 'Replying to Wei Chen');
  await page.keyboard.type('Gate 1');
  await checkpoint(page, 'replying');
  await press(page, 'Send');
  await expect.poll(() => weiLive.records('message:new')).toHaveLength(3);
  await seeNo(page, 'sending');
  await act(page, 'Gate 1', 'Edit');
  await field(page, 'Edit message').fill('Gate 2');
  await press(page, 'Send');
  await see(page, /· edited$/);
  await act(page, 'Gate 2', 'Copy');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Gate 2');
  await checkpoint(page, 'conversation');

  await wei.call(chatRoutes.deleteMessage, { params: question });
  await act(page, 'Gate 2', 'Make a task');
  await expect.poll(() => field(page, 'Title').inputValue(), { timeout: 20_000 }).toBe('Gate 2');
  await page.goto(`/app${path}`);
  await expect.poll(() => text(page, 'Message deleted').count()).toBe(2);
  await act(page, 'Gate 2', 'Delete');
  await press(page, 'Delete');
  await seeNo(page, /Gate 2|Which gate/);
  await expect.poll(() => storedOnDevice(page)).not.toMatch(/Gate 2|Which gate/);
});

test('a photo is compressed and a file shows as a card, and a removed member keeps nothing', async () => {
  const { server, ana, wei, group, path } = await depot();
  const page = await signedInPage(server, wei, 'phone', path);
  async function attach(kind, file) {
    await press(page, 'Attach');
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, kind, 'menuitem')]);
    await chooser.setFiles(file);
    await control(page, new RegExp(`^Remove ${file.name.split('.')[0]}`)).waitFor();
  }
  const buffer = await sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await attach('Photo', { name: 'bay.png', mimeType: 'image/png', buffer });
  await attach('File', { name: 'rota.txt', mimeType: 'text/plain', buffer: Buffer.from('Monday: Wei') });
  await write(page, 'Confidential');
  await expect
    .poll(async () => (await ana.call(chatRoutes.get, { params: group })).lastMessage?.attachments)
    .toMatchObject([{ mime: 'image/jpeg' }, { name: 'rota.txt' }]);
  await control(page, 'Download rota.txt').waitFor();
  await expect.poll(() => storedOnDevice(page)).toMatch(/"seq\W+1/);
  await page.route('**/files/**', (route) => route.abort());
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().includes('/files/')),
    page.reload(),
  ]);
  await page.context().setOffline(true);
  await see(page, 'Offline');
  await page.unroute('**/files/**');
  await page.context().setOffline(false);
  const thumbnail = control(page, 'View bay.jpg').locator('img').last();
  await expect.poll(() => thumbnail.evaluate((image) => image.naturalWidth), { timeout: 20_000 }).toBeGreaterThan(0);
  await checkpoint(page, 'attachments');
  await press(page, 'View bay.jpg');
  await expect.poll(() => control(page, 'bay.jpg', 'img').evaluate((image) => image.naturalWidth)).toBe(2048);
  await press(page, 'Close');

  await field(page, /^Message/).fill('Confidential draft');
  await expect.poll(() => storedOnDevice(page)).toContain('rota.txt');
  await ana.call(groupRoutes.removeMember, { params: { id: group.id, userId: wei.id } });
  await see(page, 'Not available');
  await expect.poll(() => storedOnDevice(page)).not.toMatch(/Confidential|rota.txt|North Depot/);
});

test('an upload outlasts a change of topic, a transparent picture turns white, and a broken one is explained', async () => {
  const { server, ana, group, path } = await depot();
  await ana.call(chatRoutes.createTopic, { params: group, body: { name: 'Rota' } });
  const page = await signedInPage(server, ana, 'phone', path);
  async function attach(name, buffer) {
    await press(page, 'Attach');
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Photo', 'menuitem')]);
    await chooser.setFiles({ name, mimeType: 'image/png', buffer });
  }
  await attach('broken.png', Buffer.from('not a picture'));
  await see(page, /^This picture cannot be read/);

  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/files', (route) => held.then(() => route.continue()));
  await attach(
    'logo.png',
    await sharp({ create: { width: 40, height: 40, channels: 4, background: '#0000' } })
      .png()
      .toBuffer(),
  );
  await control(page, 'Remove logo.jpg').waitFor();
  await press(page, 'Rota');
  await field(page, 'Message Rota').waitFor();
  await seeNo(page, 'logo.jpg');
  await Promise.all([page.waitForResponse('**/files'), release()]);
  await press(page, 'General');
  await see(page, 'logo.jpg');
  await press(page, 'Send');
  await control(page, 'View logo.jpg').waitFor();
  await seeNo(page, 'sending');
  const [{ url }] = (await ana.call(chatRoutes.get, { params: group })).lastMessage.attachments;
  const picture = await fetch(server.url + url, { headers: { authorization: `Bearer ${await ana.token()}` } });
  expect((await sharp(await picture.arrayBuffer()).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test('older history loads without moving the list, and links open messages near and far', async () => {
  const { server, ana, wei, group, path } = await depot();
  const live = await ana.connect();
  const sent = await Promise.all(Array.from({ length: 560 }, (_, at) => say(live, group, `Line ${at + 1}`)));
  const page = await signedInPage(server, wei, 'phone', `${path}?messageId=${sent[2].id}`);
  await see(page, 'Line 3');
  await checkpoint(page, 'earlier-message');
  await press(page, 'Close earlier message');
  await page.goto(`/app${path}?messageId=${sent[434].id}`);
  const topOf = async (line) => (await text(page, line).boundingBox()).y;
  await expect.poll(async () => Math.abs((await topOf('Line 435')) - 430), { timeout: 20_000 }).toBeLessThan(100);

  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(/messages\?.*cursor=/, (route) => held.then(() => route.continue()));
  await page.mouse.move(200, 400);
  await expect.poll(() => page.mouse.wheel(0, -5000).then(() => topOf('Line 411'))).toBeGreaterThan(180);
  const before = await topOf('Line 412');
  release();
  await see(page, 'Line 410');
  expect(Math.abs((await topOf('Line 412')) - before)).toBeLessThan(2);

  await say(live, group, 'Newest');
  const unread = async () => (await wei.call(chatRoutes.get, { params: group })).unreadCount;
  await see(page, 'Newest');
  expect([Math.abs((await topOf('Line 412')) - before) < 2, await unread()]).toEqual([true, 1]);
  await press(page, 'Go to latest');
  await expect.poll(unread).toBe(0);
  await expect.poll(() => topOf('Newest')).toBeLessThan(780);
});

test('unsent messages survive a restart in order, and three failures ask for a retry', async () => {
  const { server, ana, wei, group, path } = await depot();
  const page = await signedInPage(server, ana, 'desktop', path);
  await write(page, 'Sent before');
  await expect.poll(() => storedOnDevice(page)).toMatch(/"seq\W+1/);
  const link = { state: 'down', failures: 0 };
  await page.routeWebSocket(/socket.io/, (socket) => {
    if (link.state === 'down') return socket.close();
    const toServer = socket.connectToServer();
    socket.onMessage((frame) => {
      const [, id] = /^42(\d+)\["message:send"/.exec(frame) ?? [];
      if (!id || link.state === 'up') return toServer.send(frame);
      link.failures++;
      socket.send(
        `43${id}${JSON.stringify([{ ok: false, error: { code: 'serverFault', message: 'Something went wrong.' } }])}`,
      );
    });
  });
  await page.route(/\/conversations/, (route) => (link.state === 'down' ? route.abort() : route.continue()));
  await page.reload();
  await see(page, 'Sent before');
  for (const message of ['One', 'Two']) await write(page, message);
  await page.reload();
  await expect.poll(() => text(page, 'sending').count()).toBe(2);
  link.state = 'up';
  await page.reload();
  await see(page, 'Two');
  await seeNo(page, 'sending');

  link.state = 'faulty';
  await write(page, 'Three');
  await see(page, 'failed – tap to retry');
  await see(page, 'A message was not sent');
  await checkpoint(page, 'failed');
  link.state = 'up';
  await press(page, /failed – tap to retry/);
  const stored = async () => (await wei.all(chatRoutes.messages, { params: group })).map(({ body }) => body);
  await expect.poll(stored).toEqual(['Three', 'Two', 'One', 'Sent before']);
  expect(link.failures).toBe(3);
});
