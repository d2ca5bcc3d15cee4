import { readFileSync } from 'node:fs';
import { accountAdminRoutes, DAY, groupRoutes, MINUTE, taskRoutes, trackingRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { create, finish, titles } from '../server/tests/tasks/tracking/support';
import { createGroup } from '../server/tests/support/groups';
import {
  checkpoint,
  control,
  field,
  goTo,
  press,
  see,
  seeNo,
  signedInPage,
  SIZES,
  text,
  webServer,
} from './support/browser';

const inDays = (days) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);
const IN_UTC = { timezoneId: 'UTC', hasTouch: true };
const row = (page, title) => control(page, new RegExp(`^${title},`));
const statusOf = (person, params) =>
  expect.poll(async () => (await person.call(taskRoutes.get, { params })).status, { timeout: 10_000 });

async function depot() {
  const server = await webServer();
  const [maya, ana, wei] = [await server.admin(), await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  const group = await createGroup(maya, [ana, wei]);
  const team = (title, days, fields = {}) =>
    create(maya, title, { assigneeGroupId: group.id, dueDate: inDays(days), ...fields });
  const tasks = {
    log: await team('Sign off the cold-room log', -1, { assigneeUserId: ana.id, priority: 'high' }),
    refresher: await team('Complete fire-safety refresher', 0, { groupMode: 'everyone' }),
    room: await team('Book induction room', 3),
    radios: await create(ana, 'Count spare radios', { dueDate: inDays(30), description: 'Including the yard’s' }),
  };
  await finish(wei, await team('Grit the yard', -3, { assigneeUserId: wei.id }));
  await finish(wei, await team('Test the fire alarm', 1, { assigneeUserId: wei.id }));
  return { server, maya, ana, wei, group, ...tasks };
}

async function drag(page, from, { x, y }) {
  const box = await from.boundingBox();
  await page.mouse.move(box.x + 30, box.y + 15);
  await page.mouse.down();
  await page.mouse.move(x, y ?? box.y + 15, { steps: 8 });
  await page.mouse.up();
}

async function dragByFinger(page, from, to) {
  const box = await from.boundingBox();
  const start = { x: box.x + 30, y: box.y + 15 };
  const end = { ...start, ...to };
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await Promise.all([
    touch('touchStart', start),
    ...[0.2, 0.4, 0.7, 1].map((part) =>
      touch('touchMove', { x: start.x + (end.x - start.x) * part, y: start.y + (end.y - start.y) * part }),
    ),
    touch('touchEnd'),
  ]);
}

async function downloaded(page, name, role) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, name, role)]);
  return readFileSync(await download.path(), 'utf8');
}

test('on a phone: sections, ticking, swiping, searching, changing many, the calendar and reading offline', async () => {
  const { server, maya, ana, log, radios } = await depot();
  const page = await signedInPage(server, ana, 'phone', '/tasks', IN_UTC);
  for (const heading of ['Overdue · 1', 'Today · 1', 'Next 7 days · 1', 'Later · 1']) await see(page, heading);
  expect(await control(page, /^Tasks/, 'link').innerText()).toMatch(/2/);
  await checkpoint(page, 'task-list');

  await press(page, 'Finish Sign off the cold-room log', 'checkbox');
  await seeNo(page, 'Overdue · 1');
  await statusOf(maya, log).toBe('done');
  await press(page, 'Undo');
  await see(page, 'Overdue · 1');
  await statusOf(maya, log).toBe('open');
  await create(maya, 'Order gloves', { assigneeUserId: ana.id });
  await see(page, 'No date · 1');
  await dragByFinger(page, row(page, 'Order gloves'), { x: 300 });
  await seeNo(page, 'No date · 1');
  await press(page, 'Show finished');
  await see(page, 'Order gloves');
  await press(page, 'Remove Done');

  const night = await createGroup(maya, [], 'Night shift');
  await create(maya, 'Lock the gate', { assigneeGroupId: night.id });
  await maya.call(groupRoutes.addMembers, { params: night, body: { userIds: [ana.id] } });
  await see(page, 'Lock the gate');
  await maya.call(groupRoutes.removeMember, { params: { id: night.id, userId: ana.id } });
  await seeNo(page, 'Lock the gate');

  await press(page, 'Search tasks');
  await field(page, 'Search tasks').fill('yard');
  await seeNo(page, 'Book induction room');
  await see(page, 'Count spare radios');
  await press(page, 'Close search');
  await press(page, 'Filter and sort');
  await press(page, 'High');
  await checkpoint(page, 'task-filters');
  await press(page, 'Show tasks');
  await seeNo(page, 'Count spare radios');
  expect(page.url()).toContain('priority=high');
  await page.goto('/app/tasks');
  await press(page, 'Remove High priority');

  await row(page, 'Count spare radios').click({ button: 'right' });
  await press(page, 'Select Book induction room', 'checkbox');
  await checkpoint(page, 'task-selection');
  await press(page, 'Due date');
  await press(page, 'No due date');
  await see(page, '1 changed, 1 refused');
  await checkpoint(page, 'task-refusals');
  await press(page, 'OK');
  await press(page, 'Stop selecting');

  await press(page, 'More for this list');
  await press(page, 'Calendar', 'menuitem');
  await see(page, '1 due');
  await see(page, 'Complete fire-safety refresher');
  await checkpoint(page, 'task-calendar');
  await press(page, 'Back');

  await page.context().setOffline(true);
  await press(page, 'Finish Count spare radios', 'checkbox');
  await seeNo(page, 'No date · 1');
  await press(page, 'Search tasks');
  await field(page, 'Search tasks').fill('INDUCT');
  await see(page, 'Only tasks saved on this device are shown.');
  await see(page, 'Book induction room');
  await seeNo(page, 'Overdue · 1');
  await page.context().setOffline(false);
  await seeNo(page, 'Only tasks saved on this device are shown.');
  await statusOf(ana, radios).toBe('done');
});

test('on a phone: who has not done it, the tracking page, the summary and the feed', async () => {
  const { server, maya, ana, group, refresher } = await depot();
  const page = await signedInPage(server, maya, 'phone', `/tasks?filter=team&groupId=${group.id}`, IN_UTC);
  await row(page, 'Complete fire-safety refresher').click();
  await see(page, 'Not started');
  await finish(ana, refresher);
  await see(page, /^Done \d/);
  await checkpoint(page, 'who-has-done-it');
  await press(page, 'Remind 1');
  await see(page, /^Reminded\. Again from/);
  await press(page, 'Show all 3');
  await press(page, 'Not done');
  expect(await downloaded(page, 'Export CSV')).toMatch(/^\uFEFFTask,Name.*\r\n.*Maya Okafor.*\r\n.*Wei Chen.*\r\n$/);
  await press(page, 'Excuse Wei Chen');
  await press(page, 'Excused');
  await control(page, 'Count Wei Chen again').last().waitFor();
  await checkpoint(page, 'who-has-done-it-all');
  await press(page, 'Close');
  await press(page, 'Back');

  await press(page, 'Tracking');
  await control(page, 'On time, last 8 weeks: 50%').waitFor();
  await checkpoint(page, 'task-tracking');
  await press(page, 'Ana Ribeiro, overdue: 1');
  await checkpoint(page, 'tasks-behind');
  await row(page, 'Sign off the cold-room log').last().click();
  await page.waitForURL(/\/tasks\/[\da-f-]{36}/);

  await page.goto('/app/settings');
  await press(page, /^Daily summary/, 'switch');
  await press(page, /^Summary time/);
  await press(page, '07:30');
  await press(page, /^Calendar feed/, 'switch');
  await see(page, /tasks\.ics$/);
  await control(page, 'Copy address').scrollIntoViewIfNeeded();
  await checkpoint(page, 'task-settings');
  expect((await maya.call(trackingRoutes.preferences)).summary).toEqual({ time: '07:30', timeZone: 'UTC' });
  const feed = server.url + new URL(await text(page, /tasks\.ics$/).innerText()).pathname;
  expect(await (await fetch(feed)).text()).toContain('SUMMARY:Book induction room');
  await press(page, /^Calendar feed/, 'switch');
  await press(page, 'Revoke');
  await seeNo(page, /tasks\.ics$/);
  expect((await fetch(feed)).status).toBe(404);

  await server.advance(DAY);
  await page.goto('/app/chats');
  await press(page, /^Notifications/);
  await press(page, /Your tasks: 1 (due today|overdue)/);
  await page.waitForURL(/\/tasks\?filter=assigned/);
  await see(page, 'Complete fire-safety refresher');
});

test('on a desktop: keys, the board, export, import and handover', async () => {
  const { server, maya, ana, wei, log, room } = await depot();
  const page = await signedInPage(server, maya, 'desktop', '/tasks?filter=created', IN_UTC);
  await see(page, 'Overdue · 1');
  await page.keyboard.press('j');
  await page.waitForURL(new RegExp(log.id));
  await page.keyboard.press('e');
  await statusOf(maya, log).toBe('done');
  await page.keyboard.press('b');
  await see(page, 'Done · 3');

  const column = (name) => control(page, name, 'group');
  const target = await column('In progress').boundingBox();
  await drag(page, row(column('Open'), 'Book induction room'), { x: target.x + 100, y: target.y + 200 });
  await statusOf(maya, room).toBe('inProgress');
  await seeNo(page, 'Assigned to me');
  await checkpoint(page, 'task-board');
  await row(column('In progress'), 'Book induction room').press('ArrowRight');
  await statusOf(maya, room).toBe('done');
  await row(column('Done'), 'Book induction room').and(page.locator(':focus')).waitFor();
  await page.keyboard.press('ArrowLeft');
  await statusOf(maya, room).toBe('inProgress');

  await page.setViewportSize({ width: 1000, height: 800 });
  const open = await column('Open').boundingBox();
  await dragByFinger(page, row(column('In progress'), 'Book induction room'), { x: open.x + 100 });
  await statusOf(maya, room).toBe('open');
  await row(column('Open'), 'Book induction room').click();
  await see(page, 'Assigned to me');
  await press(page, 'Back');
  await press(page, 'Filter and sort');
  await press(page, /^Assigned to/);
  await press(page, 'Unclaimed');
  await press(page, 'Show tasks');
  await see(page, 'Open · 1');
  await press(page, 'Remove Unclaimed');
  await page.setViewportSize(SIZES.desktop);

  await press(page, 'Calendar', 'tab');
  await control(page, /1 due, 0 overdue/)
    .getByText('Complete fire-safety refresher')
    .waitFor();
  await checkpoint(page, 'task-calendar');
  expect(await downloaded(page, 'Export CSV')).toMatch(/^\uFEFFTitle,Status[^]*Book induction room,Open/);

  await press(page, 'More for this list');
  await press(page, 'Import tasks', 'menuitem');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  const data = [
    ['Task', 'E-mail', 'Due', 'Steps'],
    ['Order gloves', ana.email, '03/04/2031', 'Count|Call'],
    ['Order boots', ana.email, { value: new Date('2031-01-02'), format: 'mm/dd/yyyy' }],
    ['Lost', 'x@example.test'],
  ];
  const buffer = await writeWorkbook([{ sheet: 'Week', data }]).toBuffer();
  await chooser.setFiles({ name: 'week.xlsx', mimeType: 'application/octet-stream', buffer });
  await see(page, /Does the day or the month come first/);
  await press(page, /^Day first/);
  await see(page, 'Ana Ribeiro · 3 Apr 2031 · 2 steps');
  await see(page, 'Ana Ribeiro · 2 Jan 2031');
  await see(page, /Nobody active has/);
  await checkpoint(page, 'task-import');
  await press(page, 'Create 2 tasks');
  await see(page, /^2 tasks created/);

  const expiresAt = new Date(server.now() + MINUTE).toISOString();
  await maya.call(accountAdminRoutes.update, { params: ana, body: { expiresAt } });
  await server.advance(2 * MINUTE);
  await press(page, '2 tasks need a new assignee');
  await press(page, 'Select all to reassign');
  await checkpoint(page, 'task-handover');
  await press(page, 'Reassign');
  await press(page, /Wei Chen/);
  await see(page, 'None of your tasks needs a new assignee');
  await press(page, 'Transfer to a successor');
  await press(page, /Wei Chen/);
  await press(page, 'Transfer');
  await see(page, '1 task transferred to Wei Chen');
  const titles = (await wei.all(trackingRoutes.list)).map(({ title }) => title);
  expect(titles).toEqual(expect.arrayContaining(['Order gloves', 'Order boots', 'Count spare radios']));
  await goTo(page, 'Chats');
  await page.keyboard.press('n');
  expect(page.url()).toContain('/chats');
});

test('a long list shows true counts, is changed as a whole, and loads as it scrolls', async () => {
  const server = await webServer();
  const ana = await server.person('Ana Ribeiro');
  await Promise.all(Array.from({ length: 110 }, (_, at) => create(ana, `Task ${at}`, { dueDate: inDays(at - 100) })));
  const page = await signedInPage(server, ana, 'phone', '/tasks', IN_UTC);
  await see(page, 'Overdue · 100');
  await press(page, 'Finish Task 0', 'checkbox');
  await see(page, 'Overdue · 99');
  await row(page, 'Task 1').click({ button: 'right' });
  await press(page, 'Select all');
  await press(page, 'Select Task 1', 'checkbox');
  await see(page, '108 selected');
  await press(page, 'Status');
  await press(page, 'In progress', 'menuitem');
  await press(page, 'Change');
  await see(page, 'Changed 108 tasks');
  expect(await titles(ana, { status: 'open' })).toEqual(['Task 1']);
  await page.mouse.move(200, 500);
  await expect
    .poll(() => page.mouse.wheel(0, 1500).then(() => row(page, 'Task 109').count()), { timeout: 20_000 })
    .toBe(1);
  expect(await row(page, 'Task \\d+').count()).toBeLessThan(60);
});
