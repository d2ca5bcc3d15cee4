import { randomUUID } from 'node:crypto';
import { DAY, hubRoutes, notificationRoutes, postRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { testServer } from '../support/testServer';

const SURVEY = { type: 'survey', body: 'Which day?', options: ['Monday', 'Friday'] };
const vote = (person, survey, optionIndex) =>
  person.attempt(postRoutes.vote, { params: survey, body: { optionIndex } });

async function community() {
  const server = await testServer();
  const maya = await server.person('Maya Okafor', { roles: ['moderator'] });
  const [ana, wei] = [await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  const hub = await maya.call(hubRoutes.create, { body: { name: 'Cold chain', description: 'Keeping it cold' } });
  const post = (body = {}) =>
    ana.call(postRoutes.create, { params: hub, body: { type: 'question', body: 'Which gloves?', ...body } });
  return { server, maya, ana, wei, hub, post };
}

test('only moderators create hubs; anyone finds, follows and unfollows them', async () => {
  const { maya, ana, hub } = await community();
  expect(hub).toMatchObject({ moderatorIds: [maya.id], following: true, followerCount: 1 });
  expect((await ana.attempt(hubRoutes.create, { body: { name: 'Mine' } })).status).toBe(403);
  await maya.call(hubRoutes.create, { body: { name: 'áudits' } });
  const names = async (filter) => (await ana.all(hubRoutes.list, { query: { filter, limit: 1 } })).map((it) => it.name);
  await Promise.all([1, 2].map(() => ana.call(hubRoutes.follow, { params: hub })));
  expect([await names('all'), await names('followed')]).toEqual([['áudits', 'Cold chain'], ['Cold chain']]);
  expect(await ana.call(hubRoutes.get, { params: hub })).toMatchObject({ following: true, followerCount: 2 });
  await Promise.all([1, 2].map(() => ana.call(hubRoutes.unfollow, { params: hub })));
  expect(await ana.call(hubRoutes.get, { params: hub })).toMatchObject({ following: false, followerCount: 1 });
  expect(await names('followed')).toEqual([]);
});

test('a moderator pins a post above newer ones, and unpins it', async () => {
  const { maya, ana, hub, post } = await community();
  const [oldest] = [await post({ body: 'A' }), await post({ body: 'B' }), await post({ type: 'content', body: 'C' })];
  const order = async () => (await ana.all(postRoutes.list, { params: hub, query: { limit: 1 } })).map((it) => it.body);
  expect((await ana.attempt(postRoutes.pin, { params: oldest })).status).toBe(403);
  await maya.call(postRoutes.pin, { params: oldest });
  expect(await order()).toEqual(['A', 'C', 'B']);
  await maya.call(postRoutes.unpin, { params: oldest });
  expect(await order()).toEqual(['C', 'B', 'A']);
});

test('a moderator or the author removes a post, with its replies and notifications, for good', async () => {
  const { maya, ana, wei, hub, post } = await community();
  const [first, second] = [await post(), await post()];
  await wei.call(postRoutes.reply, { params: first, body: { body: 'The blue ones' } });
  expect((await wei.attempt(postRoutes.remove, { params: first })).status).toBe(403);
  await maya.call(postRoutes.remove, { params: first });
  await ana.call(postRoutes.remove, { params: second });
  await expect(post({ id: first.id })).rejects.toMatchObject({ status: 404 });
  expect((await wei.attempt(postRoutes.replies, { params: first })).status).toBe(404);
  expect([await ana.all(postRoutes.list, { params: hub }), await ana.all(notificationRoutes.list)]).toEqual([[], []]);
});

test("a reply notifies the post's author once, and their own reply does not", async () => {
  const { ana, wei, hub, post } = await community();
  const question = await post();
  const live = await ana.connect();
  const body = { id: randomUUID(), body: 'The blue ones' };
  await Promise.all([1, 2].map(() => wei.call(postRoutes.reply, { params: question, body })));
  await ana.call(postRoutes.reply, { params: question, body: { body: 'Thanks' } });
  await expect
    .poll(() => live.records('notification:new'))
    .toMatchObject([
      { kind: 'reply', targetId: question.id, link: `/hubs/${hub.id}/posts/${question.id}?replyId=${body.id}` },
    ]);
  expect(await ana.all(notificationRoutes.list)).toHaveLength(1);
  expect(await wei.all(postRoutes.replies, { params: question })).toMatchObject([{ body: 'Thanks' }, body]);
  expect((await wei.call(postRoutes.get, { params: question })).replyCount).toBe(2);
});

test('a survey takes 2 to 10 different options and a closing date that has not passed', async () => {
  const { post } = await community();
  const options = (count) => Array.from({ length: count }, (_, at) => `Option ${at}`);
  expect((await post({ ...SURVEY, options: options(10) })).options).toHaveLength(10);
  for (const [field, changes] of [
    ['options', { options: undefined }],
    ['options', { options: options(1) }],
    ['options', { options: options(11) }],
    ['options', { options: ['Yes', 'Yes'] }],
    ['options', { type: 'question' }],
    ['closesAt', { closesAt: '2020-01-01T00:00:00Z' }],
    ['closesAt', { closesAt: '9999-12-31T23:59:59-12:00' }],
  ]) {
    const refusal = { status: 400, body: { fields: { [field]: expect.any(String) } } };
    await expect(post({ ...SURVEY, ...changes })).rejects.toMatchObject(refusal);
  }
});

test('results are withheld from everyone who has not voted, the author and moderators included', async () => {
  const { maya, ana, wei, hub, post } = await community();
  const survey = await post(SURVEY);
  expect((await vote(wei, survey, 0)).body).toMatchObject({ results: [1, 0], myVote: 0 });
  const withheld = { results: null, myVote: null, voteCount: 1 };
  expect(await ana.all(postRoutes.list, { params: hub })).toMatchObject([withheld]);
  expect(await maya.call(postRoutes.pin, { params: survey })).toMatchObject(withheld);
  expect([(await vote(ana, survey, 2)).status, (await vote(ana, await post(), 0)).status]).toEqual([400, 400]);
  expect(await ana.call(postRoutes.get, { params: survey })).toMatchObject(withheld);
});

test('each person has one vote, which they can change until the survey closes', async () => {
  const { server, maya, ana, wei, post } = await community();
  const survey = await post({ ...SURVEY, closesAt: new Date(server.now() + DAY).toISOString() });
  await Promise.all([0, 1, 0, 1, 0].flatMap((option) => [vote(ana, survey, option), vote(wei, survey, option)]));
  await vote(ana, survey, 1);
  expect((await vote(wei, survey, 1)).body.results).toEqual([0, 2]);
  await server.advance(DAY);
  expect([(await vote(wei, survey, 0)).status, (await vote(maya, survey, 0)).status]).toEqual([409, 409]);
  expect(await wei.call(postRoutes.get, { params: survey })).toMatchObject({ results: [0, 2], myVote: 1 });
});

test('its author or a moderator removes a reply, with its notification, and a late retry does not bring it back', async () => {
  const { maya, ana, wei, post } = await community();
  const params = await post();
  const body = { id: randomUUID(), body: 'Nitrile' };
  const first = await wei.call(postRoutes.reply, { params, body });
  const second = await wei.call(postRoutes.reply, { params, body: { body: 'Or leather' } });
  await wei.call(postRoutes.reply, { params, body: { body: 'Stays' } });
  const remove = async (who, reply) => (await who.attempt(postRoutes.removeReply, { params: reply })).status;
  expect([
    await remove(ana, first),
    await remove(wei, first),
    await remove(wei, first),
    await remove(maya, second),
  ]).toEqual([403, 204, 204, 204]);
  expect((await wei.attempt(postRoutes.reply, { params, body })).status).toBe(404);
  expect(await ana.all(postRoutes.replies, { params })).toMatchObject([{ body: 'Stays', can: { remove: false } }]);
  expect(await ana.call(postRoutes.get, { params })).toMatchObject({ replyCount: 1 });
  expect(await ana.all(notificationRoutes.list)).toMatchObject([{ body: 'Stays' }]);
});
