import { chatCommands, chatRoutes, HOUR, conversationStream } from '@muster/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createGroup } from '../support/groups';
import { depot, draftFor, say } from './support';

const bodiesOf = (messages) => messages.map(({ body }) => body);

test('a message whose answer was lost is stored once, even when resent from two sockets at once', async () => {
  const { ana, wei, group, anaLive } = await depot();
  const draft = draftFor(group, 'Once', { mentions: [wei.id] });
  anaLive.socket.emit(chatCommands.send.event, draft);
  const again = await Promise.all([anaLive, await ana.connect()].map((live) => live.send(chatCommands.send, draft)));
  expect(again[1]).toEqual(again[0]);
  expect(await wei.all(chatRoutes.messages, { params: group })).toEqual([again[0]]);
});

test('a reply never precedes its question, even when the clock goes back', async () => {
  const { server, wei, group, anaLive, weiLive } = await depot();
  const question = await say(anaLive, group, 'Question');
  await server.advance(-HOUR);
  const reply = await say(weiLive, group, 'Reply', { replyToId: question.id, createdAt: '2001-01-01T00:00:00Z' });
  expect(reply.createdAt >= question.createdAt).toBe(true);
  expect(bodiesOf(await wei.all(chatRoutes.messages, { params: group }))).toEqual(['Reply', 'Question']);
});

test('when both send while one is offline, each ends with all messages', async () => {
  const { wei, group, anaLive, weiLive } = await depot();
  weiLive.socket.disconnect();
  await say(anaLive, group, 'From Ana');
  const weiBack = await wei.connect(weiLive.follower.cursors);
  await say(weiBack, group, 'Queued by Wei');
  for (const live of [anaLive, weiBack])
    await expect.poll(() => bodiesOf(live.records('message:new'))).toEqual(['From Ana', 'Queued by Wei']);
});

test('edits and deletions made during a disconnect arrive on reconnecting', async () => {
  const { ana, wei, group, anaLive, weiLive } = await depot();
  const [first, second] = [await say(anaLive, group, 'Gate 1'), await say(anaLive, group, 'Oops')];
  await weiLive.catchUp();
  weiLive.socket.disconnect();
  await ana.call(chatRoutes.editMessage, { params: first, body: { body: 'Gate 2' } });
  await ana.call(chatRoutes.deleteMessage, { params: second });
  expect((await wei.connect(weiLive.follower.cursors)).records('message:update')).toMatchObject([
    { id: first.id, body: 'Gate 2' },
    { id: second.id, deleted: true, body: '' },
  ]);
});

test('a catch-up replays the last 200 changes of a busy chat, and past that asks for a fresh fetch', async () => {
  const { wei, group, anaLive, weiLive } = await depot();
  weiLive.socket.disconnect();
  await Promise.all(Array.from({ length: 250 }, (_, at) => say(anaLive, group, `Line ${at + 1}`)));
  const stream = conversationStream(group.id);
  const { cursors } = (await wei.connect()).follower;
  const behind = (missed) => wei.connect({ ...cursors, [stream]: cursors[stream] - missed });
  const replayed = (await behind(200)).records('message:new').map(({ seq }) => seq);
  expect(replayed).toEqual(Array.from({ length: 200 }, (_, at) => at + 51));
  expect(await behind(201)).toMatchObject({ reset: [stream], received: [] });
});

test('messages sent at the same moment get one order, without gaps', async () => {
  const { ana, wei, group } = await depot();
  const sockets = await Promise.all([ana, wei, ana, wei].map((who) => who.connect()));
  await Promise.all(sockets.flatMap((live) => [1, 2, 3, 4, 5].map(() => say(live, group, 'Now'))));
  const stored = (await ana.all(chatRoutes.messages, { params: group })).reverse();
  expect(stored.map(({ seq }) => seq)).toEqual(Array.from({ length: 20 }, (_, at) => at + 1));
  await expect.poll(() => sockets[1].records('message:new')).toEqual(stored);
});

test('old state plus events equals a fresh fetch, whenever the reader drops out', async () => {
  const { ana, wei, anaLive } = await depot();
  const steps = fc.array(fc.tuple(fc.constantFrom('send', 'send', 'edit', 'delete', 'drop', 'return'), fc.nat()), {
    maxLength: 14,
    size: 'max',
  });
  const property = fc.asyncProperty(steps, async (script) => {
    const group = await createGroup(ana, [wei]);
    const connections = [await wei.connect()];
    const sent = [await say(anaLive, group, 'First')];
    for (const [step, number] of [...script, ['return', 0]]) {
      const [current, params] = [connections.at(-1), sent[number % sent.length]];
      if (step === 'send') sent.push(await say(anaLive, group, 'Hello'));
      else if (step === 'edit') await ana.attempt(chatRoutes.editMessage, { params, body: { body: `Edit ${number}` } });
      else if (step === 'delete') await ana.call(chatRoutes.deleteMessage, { params });
      else current.socket.disconnect();
      if (step === 'return') connections.push(await wei.connect(current.follower.cursors));
    }
    connections.at(-1).socket.disconnect();
    const known = new Map(connections.flatMap(({ received }) => received).map(({ record }) => [record.id, record]));
    const fetched = await wei.all(chatRoutes.messages, { params: group, query: { limit: 3 } });
    expect([...known.values()].sort((a, b) => b.seq - a.seq)).toEqual(fetched);
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});
