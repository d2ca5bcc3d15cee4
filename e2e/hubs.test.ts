import { DAY, hubRoutes, postRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import {
  BOTH_SIZES,
  checkpoint,
  control,
  field,
  press,
  see,
  seeNo,
  signedInPage,
  text,
  webServer,
} from './support/browser';

const QUESTION = 'Which gloves last longest at −25 °C?';

test.each(BOTH_SIZES)('acceptance 12: a reply notifies the author, and that opens the post (%s)', async (size) => {
  const server = await webServer();
  const maya = await server.person('Maya Okafor', { roles: ['moderator'] });
  const description = 'Freezers, reefers and everything that has to stay cold on the way.';
  const hub = await maya.call(hubRoutes.create, { body: { name: 'Cold chain', description } });
  const page = await signedInPage(server, await server.person('Ana Ribeiro'), size, '/hubs');
  await press(page, 'Discover hubs');
  await press(page, 'Follow');
  await see(page, '2 followers');
  await checkpoint(page, 'hubs-discover');
  await press(page, 'Followed', 'tab');
  await press(page, /^Cold chain/);
  await press(page, 'Write a post');
  await field(page, 'Your question').fill(QUESTION);
  await press(page, 'Post');
  await see(page, /^No replies yet/);
  await press(page, 'Back');
  await see(page, 'Reply');
  if (size === 'phone') await press(page, 'Back');

  const other = await signedInPage(
    server,
    await server.person('Sam Idowu', { isExternal: true }),
    size,
    `/hubs/${hub.id}`,
  );
  await press(other, QUESTION);
  await field(other, 'Write a reply').fill('The lined blue ones: https://example.test/gloves');
  await press(other, 'Send');
  await see(other, /^1 reply$/i);

  await press(page, 'Notifications, 1 unread');
  await press(page, /Sam Idowu replied to your question/);
  await page.waitForURL(/\/posts\//);
  await see(page, QUESTION);
  await see(page, 'https://example.test/gloves');
  await checkpoint(page, 'hub-post');
});

test('a long thread opens from a link and pages back, a closed survey takes no vote, and a hub is unfollowed', async () => {
  const server = await webServer({ startAt: new Date(Date.now() - 2 * DAY).toISOString() });
  const author = await server.person('María José Fernández de la Cruz-Papadopoulos', { roles: ['moderator'] });
  const name = 'Health, safety and wellbeing at the northern depots';
  const hub = await author.call(hubRoutes.create, { body: { name } });
  const closesAt = new Date(server.now() + DAY).toISOString();
  const survey = { type: 'survey', body: 'Which vest?', options: ['Orange', 'Yellow'], closesAt };
  const closed = await author.call(postRoutes.create, { params: hub, body: survey });
  await author.call(postRoutes.vote, { params: closed, body: { optionIndex: 1 } });
  await server.advance(2 * DAY);
  const post = await author.call(postRoutes.create, { params: hub, body: { type: 'content', body: 'W'.repeat(150) } });
  for (let at = 1; at <= 55; at++) await author.call(postRoutes.reply, { params: post, body: { body: `Point ${at}` } });
  const page = await signedInPage(server, author, 'phone', `/hubs/${hub.id}/posts/${post.id}`);
  await press(page, 'Show earlier replies');
  await see(page, 'Point 1');
  await checkpoint(page, 'hub-long-thread');
  await field(page, 'Write a reply').fill('That is all');
  await press(page, 'Send');
  await expect
    .poll(async () => (await text(page, 'That is all').first().boundingBox()).y, { timeout: 20_000 })
    .toBeLessThan(760);
  await press(page, name);
  await see(page, '1 follower');
  await see(page, /^1 vote · Closed: Yesterday/);
  await see(page, 'Yellow · Your vote');
  await see(page, '1 · 100%');
  expect(await control(page, /^Orange/, 'radio').count()).toBe(0);
  await checkpoint(page, 'hub-long-name');
  await press(page, 'Unfollow');
  await see(page, '0 followers');
  await press(page, 'Back');
  await see(page, 'You follow no hubs yet');
});

test('a moderator makes a hub and a survey, votes, and pins and removes a post', async () => {
  const server = await webServer();
  const [maya, ana] = [
    await server.person('Maya Okafor', { roles: ['moderator'] }),
    await server.person('Ana Ribeiro'),
  ];
  const page = await signedInPage(server, maya, 'phone', '/hubs');
  await press(page, 'New hub');
  await field(page, 'Name').fill('Depot life');
  await press(page, 'Create hub');
  await press(page, 'New post');
  await press(page, 'Survey', 'tab');
  await field(page, 'What are people voting on?').fill('Which day suits the summer barbecue?');
  await press(page, 'Add an option');
  for (const [at, day] of ['Friday', 'Saturday', 'Sunday'].entries()) await field(page, `Option ${at + 1}`).fill(day);
  await press(page, /^Closing date/);
  await press(page, 'In a week');
  await checkpoint(page, 'hub-new-survey');
  await press(page, 'Post');
  await see(page, /^0 votes · Closes: .*23:59 · Vote to see the results/);

  const [hub] = await ana.all(hubRoutes.list);
  const [survey] = await ana.all(postRoutes.list, { params: hub });
  await ana.call(postRoutes.vote, { params: survey, body: { optionIndex: 0 } });
  await ana.call(postRoutes.create, { params: hub, body: { type: 'content', body: 'Bike for sale' } });
  await press(page, /^Friday/, 'radio');
  await see(page, '2 · 100%');
  await press(page, /^Sunday/, 'radio');
  await see(page, '1 · 50%');
  await press(page, 'Post actions');
  await press(page, 'Pin to the top', 'menuitem');
  await see(page, 'Pinned · Survey');
  await press(page, 'Back');
  await press(page, 'Bike for sale');
  await see(page, /^No replies yet/);
  await press(page, 'Post actions');
  await press(page, 'Remove post', 'menuitem');
  await press(page, 'Remove');
  await see(page, 'Pinned · Survey');
  await seeNo(page, 'Bike for sale');
  await checkpoint(page, 'hub-survey');
  expect(await ana.all(postRoutes.list, { params: hub })).toMatchObject([{ pinned: true, results: [1, 0, 1] }]);
});
