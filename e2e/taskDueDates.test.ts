import { HOUR, MINUTE, notificationRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { mailbox } from '../server/tests/support/mailbox';
import { create, edit, read } from '../server/tests/tasks/support';
import { control, field, press, see, seeNo, signedInPage, snapshot, text } from './support/browser';
import { depot, option } from './support/tasks';

test('a reminder arrives and is snoozed, and an unseen overdue notice is mailed unless that is switched off', async () => {
  const box = await mailbox();
  const { server, maya, ana } = await depot({ env: box.env });
  const [mayas, anas] = await Promise.all([
    signedInPage(server, maya, 'desktop', '/settings'),
    signedInPage(server, ana, 'phone', '/tasks'),
  ]);
  await press(mayas, /^E-mail what I miss/, 'switch');
  await expect.poll(() => maya.call(notificationRoutes.switches)).toMatchObject({ mail: false });
  const dueAt = new Date(server.now() + 62 * MINUTE).toISOString();
  await create(maya, { title: 'Lock the gate', assigneeUserId: ana.id, dueAt });
  await see(anas, 'Lock the gate');
  await server.advance(3 * MINUTE);
  await see(anas, 'Reminder: Lock the gate');
  await snapshot(anas, 'task-reminder');
  await press(anas, 'Open');
  await option(anas, 'Snooze reminder…');
  await press(anas, 'In 15 minutes', 'menuitem');
  await see(anas, /^Next reminder/);
  await expect.poll(() => ana.call(notificationRoutes.unread)).toMatchObject({ count: 0 });
  await press(anas, 'Back');
  await press(anas, /^Notifications/);
  await server.advance(15 * MINUTE);
  await see(anas, 'Task reminder');
  await server.advance(45 * MINUTE);
  await see(anas, 'A task is overdue');
  await snapshot(anas, 'task-notices');
  await server.advance(11 * MINUTE);
  await expect.poll(() => box.messages).toMatchObject([{ to: ana.email, subject: 'A task is overdue' }]);
  await press(mayas, /^Chats/, 'link');
  await press(mayas, /^Notifications/);
  await press(mayas, /^A task is overdue/);
  await see(mayas, 'Finish');
  expect(box.messages).toHaveLength(1);
});

test('a day is the same date everywhere, a task turns overdue by itself, and one edit never lands in another', async () => {
  const { server, maya, ana } = await depot();
  const allDay = await create(maya, {
    title: 'Stocktake',
    assigneeUserId: ana.id,
    dueDate: '2099-03-01',
    timeZone: 'Pacific/Auckland',
  });
  const timed = await create(maya, { title: 'Lock up', dueAt: new Date(Date.now() + HOUR).toISOString() });
  const [mayas, anas] = await Promise.all([
    signedInPage(server, maya, 'desktop', `/tasks/${allDay.id}`, { timezoneId: 'Pacific/Auckland' }),
    signedInPage(server, ana, 'phone', `/tasks/${allDay.id}`, { timezoneId: 'America/Los_Angeles' }),
  ]);
  await Promise.all([mayas, anas].map((page) => see(page, '1 Mar 2099 ·')));

  await press(mayas, 'Edit task');
  await field(mayas, 'Title').fill('Full stocktake');
  await edit(maya, allDay, { description: 'From another device' });
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await mayas.route(`**/tasks/${allDay.id}`, async (route) => {
    if (route.request().method() === 'PATCH') await held;
    await route.continue();
  });
  await press(mayas, 'Save');
  await control(mayas, 'Task options').waitFor();
  await text(mayas, 'Lock up').click();
  await mayas.waitForURL(new RegExp(timed.id));
  release();
  await see(anas, 'Full stocktake');
  await see(anas, 'From another device');
  await seeNo(mayas, 'Full stocktake');
  expect((await read(maya, timed)).title).toBe('Lock up');

  await mayas.clock.install();
  await mayas.reload();
  await see(mayas, 'Details');
  await seeNo(mayas, /, overdue ·$/);
  await mayas.clock.fastForward(2 * HOUR);
  await see(mayas, /, overdue ·$/);
});
