import { announcementRoutes, chatRoutes, notificationRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { say } from '../server/tests/chat/support';
import { BOTH_SIZES, checkpoint, control, field, goTo, press, see, seeNo, signedInPage } from './support/browser';
import { depot, recordPushes } from './support/chat';

test.each(BOTH_SIZES)('acceptance 11: an alert to all is pushed and tops Announcements (%s)', async (size) => {
  const { server, ana, wei, group } = await depot();
  await wei.call(chatRoutes.setMuted, { params: group, body: { muted: true } });
  await ana.call(announcementRoutes.create, {
    body: { title: 'New scanners on Monday', body: 'Collect yours from the shift office.' },
  });
  const [anas, weis] = await Promise.all([
    signedInPage(server, ana, size, '/announcements'),
    signedInPage(server, wei, size),
  ]);
  await see(weis, 'North Depot');
  const pushes = await recordPushes(weis);
  await say(await ana.connect(), group, 'In a muted chat');

  await press(anas, 'Compose');
  await field(anas, 'Title').fill('Main gate closed');
  await field(anas, 'Body').fill('Use the Riverside entrance.');
  await press(anas, 'Alert', 'tab');
  await press(anas, 'Departments', 'tab');
  await press(anas, 'Publish');
  await see(anas, 'Choose at least one department');
  await press(anas, /Finance/, 'checkbox');
  await see(anas, 'Goes to 1 person');
  await checkpoint(anas, 'compose');
  await press(anas, 'Everyone', 'tab');
  await press(anas, 'Publish');
  await see(anas, 'Send this alert to 3 people?');
  await press(anas, 'Send');
  await seeNo(anas, 'Publish');

  await expect.poll(pushes).toEqual(['Main gate closed: Use the Riverside entrance.']);
  await control(weis, 'Notifications, 1 unread').waitFor();
  await goTo(weis, 'Announcements');
  await see(weis, 'New scanners on Monday');
  const topOf = async (title) => (await control(weis, title).boundingBox()).y;
  expect(await topOf(/^Alert Main gate closed/)).toBeLessThan(await topOf(/^New scanners/));
  expect(await control(weis, 'Compose').count()).toBe(0);
  await expect.poll(async () => (await wei.call(notificationRoutes.unread)).count).toBe(0);
  await checkpoint(weis, 'announcements');
  await weis.context().setOffline(true);
  await press(weis, /Main gate closed/);
  await see(weis, /To everyone$/);
  await checkpoint(weis, 'announcement');
});

test('a mention opens its topic, messages are pushed only off screen, and a switch silences its kind', async () => {
  const { server, ana, wei, group } = await depot();
  const { id: topicId } = await ana.call(chatRoutes.createTopic, { params: group, body: { name: 'Budget' } });
  const live = await ana.connect();
  await say(live, group, '@Wei Chen are the figures in?', { topicId, mentions: [wei.id] });
  const page = await signedInPage(server, wei, 'phone', '/notifications');
  await see(page, 'Mark all read');
  await checkpoint(page, 'notifications');
  await press(page, /Ana Ribeiro mentioned you in North Depot/);
  await field(page, 'Message Budget').waitFor();
  await see(page, '@Wei Chen');

  const pushes = await recordPushes(page);
  await say(live, group, 'In another topic');
  await say(live, group, 'On screen, @Wei Chen', { topicId, mentions: [wei.id] });
  await expect.poll(pushes).toEqual(['North Depot: Ana Ribeiro: In another topic']);
  await expect.poll(async () => (await wei.call(notificationRoutes.unread)).count).toBe(0);

  await page.goto('/app/settings');
  await press(page, 'Mentions', 'switch');
  await expect.poll(() => control(page, 'Mentions', 'switch').getAttribute('aria-checked')).toBe('false');
  await checkpoint(page, 'notification-switches');
  await say(live, group, '@Wei Chen again', { mentions: [wei.id] });
  expect(await wei.all(notificationRoutes.list)).toHaveLength(2);
});
