import {
  announcementRoutes,
  callCommands,
  chatRoutes,
  DAY,
  groupRoutes,
  hubRoutes,
  notificationRoutes,
  postRoutes,
  taskRoutes,
} from '@muster/contract';
import { expect, test } from 'vitest';
import { say } from '../server/tests/chat/support';
import { createGroup } from '../server/tests/support/groups';
import { checkpoint, control, field, goTo, press, see, seeNo, signedInPage, snapshot, text } from './support/browser';
import { act, depot, recordPushes, storedOnDevice } from './support/chat';

const unreadNotifications = async (person) => (await person.call(notificationRoutes.unread)).count;
const topOf = async (page, wanted) => (await text(page, wanted).last().boundingBox()).y;

test('a chat opens at its New line in the previewed topic, and only what was on screen is read', async () => {
  const { server, ana, wei, sam, group } = await depot();
  const live = await ana.connect();
  const { id: topicId } = await ana.call(chatRoutes.createTopic, { params: group, body: { name: 'Rota' } });
  await say(await wei.connect(), group, 'Read long ago', { topicId });
  for (let line = 1; line <= 70; line++)
    await say(live, group, `Line ${line}`, { topicId, mentions: line === 30 ? [wei.id] : [] });
  for (let count = 0; count < 55; count++) await createGroup(ana, [wei], `Quiet ${count}`);

  const page = await signedInPage(server, wei, 'phone');
  await control(page, 'Chats, 1', 'link').waitFor();
  const pushes = await recordPushes(page);
  const direct = await sam.call(chatRoutes.create, { body: { kind: 'direct', userId: wei.id } });
  const first = await say(await sam.connect(), direct, 'Are you in?');
  await expect.poll(pushes, { timeout: 5000 }).toEqual(['Sam Idowu: Are you in?']);
  await control(page, 'Chats, 2', 'link').waitFor();
  await sam.call(chatRoutes.deleteMessage, { params: first });
  await control(page, 'Chats, 1', 'link').waitFor();

  await page.context().setOffline(true);
  await see(page, /offline/i);
  await say(live, await ana.call(chatRoutes.create, { body: { kind: 'direct', userId: wei.id } }), 'Ring me');
  await page.context().setOffline(false);
  await expect.poll(pushes, { timeout: 20_000 }).toEqual(['Sam Idowu: Are you in?', 'Ana Ribeiro: Ring me']);

  await field(page, 'Search chats').fill('North');
  await press(page, /North Depot/);
  await see(page, 'New');
  expect(await topOf(page, 'New')).toBeLessThan(await topOf(page, 'Line 1'));
  expect(await topOf(page, 'New')).toBeGreaterThan(0);
  const unread = async () => (await wei.call(chatRoutes.get, { params: group })).unreadCount;
  await expect.poll(unread).toBeLessThan(70);
  expect(await unread()).toBeGreaterThan(55);
  await checkpoint(page, 'new-line');
  await press(page, 'Go to latest');
  await expect.poll(unread).toBe(0);
  expect(await unreadNotifications(wei)).toBe(1);
  await text(page, 'Line 30').scrollIntoViewIfNeeded();
  await expect.poll(() => unreadNotifications(wei)).toBe(0);
});

test('with more unread than is loaded, the New line says so and nothing above it is marked read', async () => {
  const { server, ana, wei, group } = await depot();
  const live = await ana.connect();
  await Promise.all(Array.from({ length: 700 }, (_, at) => say(live, group, `Line ${at + 1}`)));
  const page = await signedInPage(server, wei, 'phone');
  await press(page, /North Depot/);
  await see(page, 'New, with more above');
  await expect.poll(() => topOf(page, 'New, with more above')).toBeLessThan(400);
  await snapshot(page, 'new-line-far');
  // Past the pause after which a place is reported.
  await page.waitForTimeout(600);
  const unread = async () => (await wei.call(chatRoutes.get, { params: group })).unreadCount;
  expect(await unread()).toBe(700);
  await press(page, 'Go to latest');
  await expect.poll(unread, { timeout: 10_000 }).toBe(0);
});

test('an alert stays until it is opened, reads offline unopened, and is not read from under other notices', async () => {
  const { server, ana, wei } = await depot();
  const announce = (title, priority) =>
    ana.call(announcementRoutes.create, { body: { title, body: 'One\nTwo\nThree', priority } });
  await wei.call(taskRoutes.create, { body: { title: 'Count the radios' } });
  const page = await signedInPage(server, wei, 'phone');
  await page.clock.install();
  await page.reload();
  await expect.poll(() => storedOnDevice(page)).toMatch(/\/announcements\\"/);
  await announce('Gate 4 closed', 'alert');
  for (let count = 1; count <= 9; count++) await announce(`Notice ${count}`);
  await control(page, 'More, 10', 'link').waitFor();
  await checkpoint(page, 'alert-bar');

  await page.context().setOffline(true);
  await page.clock.fastForward(2 * DAY);
  await goTo(page, 'Tasks');
  await see(page, 'Count the radios');
  await press(page, /^Notifications/);
  await press(page, /^Gate 4 closed/);
  await see(page, /To everyone$/);
  await press(page, 'Back');
  await see(page, 'Mark all read');
  await press(page, /^Gate 4 closed/);
  await see(page, /To everyone$/);
  await page.goBack();
  await see(page, 'Mark all read');
  await page.context().setOffline(false);

  await page.goto('/app/announcements');
  const unread = async () => (await wei.call(announcementRoutes.unread)).ids.length;
  await expect.poll(unread, { timeout: 10_000 }).toBeLessThan(10);
  expect([(await unread()) > 3, await unreadNotifications(wei)]).toEqual([true, 1]);
  await press(page, 'Alert: Gate 4 closed');
  await see(page, /To everyone$/);
  await seeNo(page, 'Alert: Gate 4 closed');
  await expect.poll(() => unreadNotifications(wei)).toBe(0);
});

test('a notification shows its reply, a call can be joined, and the composer respects carets and input methods', async () => {
  const { server, ana, wei, sam, group, path } = await depot();
  const lena = await server.person('Lena Park', { roles: ['moderator'] });
  const hub = await lena.call(hubRoutes.create, { body: { name: 'Yard' } });
  const post = await wei.call(postRoutes.create, { params: hub, body: { type: 'question', body: 'Which gloves?' } });
  for (let count = 1; count <= 80; count++)
    await ({ 25: lena, 80: sam }[count] ?? wei).call(postRoutes.reply, {
      params: post,
      body: { body: `Reply ${count}` },
    });
  const page = await signedInPage(server, wei, 'desktop', '/notifications');
  await press(page, /^Lena Park replied/);
  await expect.poll(async () => Math.abs((await topOf(page, 'Reply 25')) - 450), { timeout: 10_000 }).toBeLessThan(200);
  await checkpoint(page, 'linked-reply');
  await expect.poll(() => unreadNotifications(wei)).toBe(1);
  await page.mouse.move(900, 450);
  await expect
    .poll(() => page.mouse.wheel(0, 3000).then(() => unreadNotifications(wei)), { timeout: 20_000, interval: 500 })
    .toBe(0);

  await page.goto(`/app${path}`);
  const composer = field(page, /^Message/);
  await composer.fill('Gate');
  await composer.evaluate((input) =>
    input.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', keyCode: 229, bubbles: true })),
  );
  await composer.pressSequentially(' 1');
  await composer.press('Enter');
  await see(page, 'Gate 1');
  await seeNo(page, 'sending');
  await act(page, 'Gate 1', 'Edit');
  await expect.poll(() => field(page, 'Edit message').evaluate((input) => input === document.activeElement)).toBe(true);
  await page.keyboard.type('2');
  expect(await field(page, 'Edit message').inputValue()).toBe('Gate 12');
  await page.keyboard.press('Escape');

  await ana.call(groupRoutes.addMembers, { params: group, body: { userIds: [sam.id] } });
  const live = await ana.connect();
  const call = await live.send(callCommands.start, { conversationId: group.id, kind: 'voice', userIds: [sam.id] });
  await see(page, 'Voice call in progress');
  await control(page, 'Join').waitFor();
  await checkpoint(page, 'ongoing-call');
  await live.send(callCommands.leave, { callId: call.id });
  await seeNo(page, 'Voice call in progress');
  await see(page, 'Missed voice call');
});
