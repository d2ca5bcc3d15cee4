import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { announcementRoutes, taskRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { say } from '../server/tests/chat/support';
import { createGroup } from '../server/tests/support/groups';
import { scratchFolder } from '../server/tests/support/testServer';
import { field, goTo, press, see, seeNo, signedInPage, webServer } from './support/browser';
import { depot, storedOnDevice } from './support/chat';

const keptFiles = (page) =>
  page.evaluate(async () => {
    const kept = async (name) => (await (await caches.open(name)).keys()).map(({ url }) => new URL(url).pathname);
    return Promise.all((await caches.keys()).map(kept));
  });

test('the web client starts without a network, keeps only its own files, and gives way to a new release', async () => {
  const webFolder = scratchFolder();
  cpSync('dist/web', webFolder, { recursive: true });
  const server = await webServer({ webFolder });
  const ana = await server.person('Ana Ribeiro', { roles: ['announcer'] });
  await createGroup(ana, [], 'Safety Reps');
  await say(await ana.connect(), await createGroup(ana, []), 'Bay 3 is clear');
  await ana.call(taskRoutes.create, { body: { title: 'Count the radios' } });
  await ana.call(announcementRoutes.create, { body: { title: 'Car park closed', body: 'Until Friday.' } });

  const page = await signedInPage(server, ana, 'desktop', '/announcements', { serviceWorkers: 'allow' });
  await see(page, 'Car park closed');
  await goTo(page, 'Chats');
  await press(page, /North Depot/);
  await expect.poll(() => storedOnDevice(page), { timeout: 20_000 }).toMatch(/conversations\/:id\/messages/);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  await page.reload();
  await see(page, 'Offline');
  await see(page, 'Bay 3 is clear');
  await field(page, 'Search chats').fill('safety');
  await seeNo(page, 'You: Bay 3 is clear');
  await see(page, 'Safety Reps');
  await page.goto('/app');
  await goTo(page, 'Tasks');
  await see(page, 'Count the radios');
  await goTo(page, 'Announcements');
  await see(page, 'Car park closed');
  const [files] = await keptFiles(page);
  expect(files.filter((path) => !/^\/app\/($|_expo\/static\/|assets\/)/.test(path))).toEqual([]);

  // Online first: if the worker changes during an emulated outage, Chromium's next look for it can hang.
  await page.context().setOffline(false);
  await seeNo(page, 'Offline');
  const worker = join(webFolder, 'worker.js');
  writeFileSync(worker, readFileSync(worker, 'utf8').replace(/^.*/, "const RELEASE = { id: 'next', files: [] };"));
  for (const ending of ['.br', '.gz']) rmSync(worker + ending);
  await server.restart();
  await see(page, 'Muster has been updated');
  expect(await keptFiles(page)).toEqual([['/app/']]);
});

test('with a service worker, notifications are shown through it, and a tap opens the target', async () => {
  const { server, ana, wei, group } = await depot();
  const page = await signedInPage(server, wei, 'phone', '/chats', {
    serviceWorkers: 'allow',
    permissions: ['notifications'],
  });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const [worker] = page.context().serviceWorkers();
  // As on Android, where the constructor throws. Headless Chromium has no notification area, so the worker's is recorded.
  await page.evaluate(() => {
    window['Notification'] = class {
      static permission = 'granted';
      constructor() {
        throw new TypeError('Illegal constructor');
      }
    };
    ServiceWorkerRegistration.prototype.showNotification = async (title, { data }) =>
      void (window['shown'] = { title, data });
  });
  await say(await ana.connect(), group, 'Bay 3 is clear');
  await expect.poll(() => page.evaluate(() => window['shown']?.title), { timeout: 5000 }).toBe('North Depot');
  const { data } = await page.evaluate(() => window['shown']);
  await worker.evaluate((data) => {
    const tap = { notification: { data, close() {} }, waitUntil: (work) => work.catch(() => {}) };
    self.dispatchEvent(Object.assign(new Event('notificationclick'), tap));
  }, data);
  await field(page, 'Message General').waitFor();
});
