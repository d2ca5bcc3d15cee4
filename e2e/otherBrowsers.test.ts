import { join } from 'node:path';
import { chatRoutes, taskRoutes } from '@muster/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createGroup } from '../server/tests/support/groups';
import { PASSWORD, scratchFolder } from '../server/tests/support/testServer';
import { webServer } from './support/browser';
import { openBrowser, OTHER_BROWSERS } from './support/webDriver';

test.each(OTHER_BROWSERS)(
  '%s signs in, finishes a task with a photo, sends a message and reads offline',
  async (name) => {
    const server = await webServer();
    const ana = await server.person('Ana Ribeiro');
    const group = await createGroup(ana, [], 'Night shift');
    const checklist = [{ text: 'Shelf is empty', kind: 'photo', required: true }];
    const task = await ana.call(taskRoutes.create, { body: { title: 'Pull the oat bars', checklist } });
    const photo = join(scratchFolder(), 'shelf.jpg');
    await sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } }).toFile(photo);
    const { browser, see, fill, press, chooseFile } = await openBrowser(name);

    await browser.get(`${server.url}/app/tasks/${task.id}`);
    await fill('E-mail', ana.email);
    await fill('Password', PASSWORD);
    await press('Sign in');
    await chooseFile(photo, () => press('Take photo'));
    const stored = () => ana.call(taskRoutes.get, { params: task });
    await expect
      .poll(async () => (await stored()).checklist[0].attachments, { timeout: 30_000 })
      .toMatchObject([{ mime: 'image/jpeg' }]);
    await press('Finish');
    await expect.poll(async () => (await stored()).status, { timeout: 30_000 }).toBe('done');

    await browser.get(`${server.url}/app/chats/${group.id}`);
    await fill('Message', 'Bay 3 is clear');
    await press('Send');
    await expect
      .poll(() => ana.all(chatRoutes.messages, { params: group }), { timeout: 30_000 })
      .toMatchObject([{ body: 'Bay 3 is clear' }]);

    const isKept = `return !!navigator.serviceWorker.controller &&
    Object.entries(localStorage).some(([key, value]) => key.includes('/messages') && value.includes('Bay 3 is clear'))`;
    await expect.poll(() => browser.executeScript(isKept), { timeout: 30_000 }).toBe(true);
    await server.stop();
    // Firefox's driver refreshes past the service worker, as Shift and Reload does.
    await browser.get(await browser.getCurrentUrl());
    await see('Bay 3 is clear');
    await see('Offline');
  },
);
