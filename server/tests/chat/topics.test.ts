import { randomUUID } from 'node:crypto';
import { chatCommands, chatRoutes, MAX_TOPICS } from '@muster/contract';
import { expect, test } from 'vitest';
import { createTopic, postTaskMessage } from '../../src/chat';
import { createGroup } from '../support/groups';
import { depot, draftFor, say, threePeople } from './support';

const addTopic = (admin, group, name, id = undefined) =>
  admin.call(chatRoutes.createTopic, { params: group, body: { id, name } });
const archive = (who, group, topic, archived = true) =>
  who.attempt(chatRoutes.archiveTopic, { params: { id: group.id, topicId: topic.id }, body: { archived } });

test('a message stays in its topic, and unread counts are kept per topic on every device', async () => {
  const { ana, wei } = await threePeople();
  const group = await ana.call(chatRoutes.create, {
    body: { kind: 'group', name: 'Spring', memberIds: [wei.id], firstTopic: 'Budget' },
  });
  const launch = await addTopic(ana, group, 'Launch');
  const [budget] = await wei.all(chatRoutes.topics, { params: group, query: { limit: 1 } });
  const [anaLive, phone, laptop] = [await ana.connect(), await wei.connect(), await wei.connect()];
  await say(anaLive, group, 'Hello');
  const first = await say(anaLive, group, 'Date is set', { topicId: launch.id });
  const second = await say(anaLive, group, 'Venue too', { topicId: launch.id });

  const bodiesIn = async (topicId) =>
    (await wei.all(chatRoutes.messages, { params: group, query: { topicId } })).map(({ body }) => body);
  expect([await bodiesIn(undefined), await bodiesIn(budget.id), await bodiesIn(launch.id)]).toEqual([
    ['Hello'],
    [],
    ['Venue too', 'Date is set'],
  ]);
  expect((await wei.call(chatRoutes.get, { params: group })).unreadCount).toBe(3);

  for (const { id } of [second, first])
    await phone.send(chatCommands.read, { conversationId: group.id, messageId: id });
  await expect
    .poll(() => laptop.records('readMark:update'))
    .toMatchObject([{ conversationId: group.id, topicId: launch.id, readSeq: 2 }]);
  expect(await wei.call(chatRoutes.get, { params: group })).toMatchObject({
    unreadCount: 1,
    readMarks: [
      { topicId: null, lastSeq: 1, readSeq: 0 },
      { topicId: budget.id, lastSeq: 0, readSeq: 0 },
      { topicId: launch.id, lastSeq: 2, readSeq: 2 },
    ],
  });
  expect((await ana.call(chatRoutes.get, { params: group })).unreadCount).toBe(0);
});

test('only admins make and archive topics, and an archived one can be read but not written in', async () => {
  const { ana, wei, group, weiLive } = await depot();
  const topic = await addTopic(ana, group, 'Budget');
  const draft = draftFor(group, 'Figures', { topicId: topic.id });
  const message = await weiLive.send(chatCommands.send, draft);
  expect((await wei.attempt(chatRoutes.createTopic, { params: group, body: { name: 'Mine' } })).status).toBe(403);
  expect([(await archive(wei, group, topic)).status, (await archive(ana, group, group)).status]).toEqual([403, 404]);

  await archive(ana, group, topic);
  await expect(say(weiLive, group, 'More', { topicId: topic.id })).rejects.toMatchObject({ code: 'topicArchived' });
  expect(await weiLive.send(chatCommands.send, draft)).toEqual(message);
  expect(await wei.all(chatRoutes.messages, { params: group, query: { topicId: topic.id } })).toEqual([message]);
  await archive(ana, group, topic, false);
  expect((await say(weiLive, group, 'More', { topicId: topic.id })).seq).toBe(2);
});

test('topic names and ids are checked, and a retry makes one topic', async () => {
  const { server, ana, group, anaLive } = await depot();
  const other = await createGroup(ana, []);
  const id = randomUUID();
  expect(await addTopic(ana, group, 'Budget', id)).toEqual(await addTopic(ana, group, 'Budget', id));
  for (const name of ['budget', 'general', ' ', 'x'.repeat(41)]) {
    await expect(addTopic(ana, group, name)).rejects.toMatchObject({
      status: 400,
      body: { fields: { name: expect.any(String) } },
    });
  }
  await expect(addTopic(ana, other, 'Budget', id)).rejects.toMatchObject({ status: 409 });
  await expect(say(anaLive, other, 'Hello', { topicId: id })).rejects.toMatchObject({ code: 'notFound' });
  const groupOnTopicId = await ana.attempt(chatRoutes.create, {
    body: { id, kind: 'group', name: 'Twin', memberIds: [] },
  });
  expect(groupOnTopicId.status).toBe(409);

  await server.ctx.write(async (tx) => {
    for (let count = 1; count < MAX_TOPICS; count++) await createTopic(tx, ana, group.id, { name: `Topic ${count}` });
  });
  await expect(addTopic(ana, group, 'One more')).rejects.toThrow('up to 200 topics');
});

test("a task's card is posted once, and leaves what its creator has not read unread", async () => {
  const { server, ana, group, weiLive } = await depot();
  await say(weiLive, group, 'Not seen yet');
  const card = { taskId: randomUUID(), conversationId: group.id, body: 'Made a task' };
  const post = () => server.ctx.write((tx) => postTaskMessage(tx, ana.id, card));
  expect(await post()).toEqual(await post());
  expect(await ana.call(chatRoutes.get, { params: group })).toMatchObject({
    lastMessage: { taskId: card.taskId },
    readMarks: [{ lastSeq: 2, readSeq: 0 }],
  });
});
