import { accountAdminRoutes, chatCommands, chatRoutes, notificationRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { createGroup } from '../support/groups';
import { depot, draftFor, say, threePeople } from './support';

const openDirect = (from, to) => from.call(chatRoutes.create, { body: { kind: 'direct', userId: to.id } });

test('a direct chat reaches the other person with its first message, which their device does not drop', async () => {
  const { ana, wei } = await threePeople();
  const [anaLive, weiLive] = [await ana.connect(), await wei.connect()];
  const chat = await openDirect(ana, wei);
  expect([await ana.all(chatRoutes.list), await wei.all(chatRoutes.list)]).toMatchObject([[{ id: chat.id }], []]);
  const arrived = new Promise((resolve) => weiLive.socket.once('message:new', resolve));
  await say(anaLive, chat, 'Hello');
  await arrived;
  await weiLive.catchUp();
  await say(anaLive, chat, 'Again');
  await expect.poll(() => weiLive.records('message:new').map(({ body }) => body)).toEqual(['Hello', 'Again']);
  expect(await wei.all(chatRoutes.list)).toMatchObject([{ unreadCount: 2 }]);
});

test('deleted messages are not unread, and the unread filter leaves out read and muted chats', async () => {
  const { ana, wei, group, anaLive, weiLive } = await depot();
  const [muted, emptied] = [await createGroup(ana, [wei], 'Muted'), await createGroup(ana, [wei], 'Emptied')];
  await wei.call(chatRoutes.setMuted, { params: muted, body: { muted: true } });
  await say(anaLive, muted, 'Hush');
  const sent = [];
  for (const body of ['One', 'Two', 'Three', 'Four']) sent.push(await say(anaLive, group, body));
  await weiLive.send(chatCommands.read, { conversationId: group.id, messageId: sent[0].id });
  for (const params of [sent[0], sent[2], await say(anaLive, emptied, 'Oops')])
    await ana.call(chatRoutes.deleteMessage, { params });

  const unread = () => wei.all(chatRoutes.list, { query: { unread: true } });
  expect(await unread()).toMatchObject([{ id: group.id, unreadCount: 2, readMarks: [{ deletedSeqs: [3] }] }]);
  expect(await wei.call(chatRoutes.get, { params: emptied })).toMatchObject({ unreadCount: 0 });
  await weiLive.send(chatCommands.read, { conversationId: group.id, messageId: sent[3].id });
  expect(await unread()).toEqual([]);
});

test('a message to a disabled colleague is refused until they are back', async () => {
  const { server, ana, wei } = await threePeople();
  const [admin, live, chat] = [await server.admin(), await ana.connect(), await openDirect(ana, wei)];
  const setStatus = (status) => admin.call(accountAdminRoutes.update, { params: wei, body: { status } });
  await setStatus('disabled');
  await expect(say(live, chat, 'Hello')).rejects.toMatchObject({ code: 'recipientDisabled' });
  expect(await ana.call(chatRoutes.get, { params: chat })).toMatchObject({ peerDisabled: true });
  await setStatus('active');
  expect(await say(live, chat, 'Hello')).toMatchObject({ seq: 1 });
});

test('a corrected resend, a stale edit and an edit in an archived topic change nothing', async () => {
  const { ana, group, anaLive } = await depot();
  const topic = await ana.call(chatRoutes.createTopic, { params: group, body: { name: 'Gates' } });
  const draft = draftFor(group, 'Gate 3', { topicId: topic.id });
  const message = await anaLive.send(chatCommands.send, draft);
  await expect(anaLive.send(chatCommands.send, { ...draft, body: 'Gate 4' })).rejects.toMatchObject({
    code: 'alreadySent',
  });

  const edit = async (body, base) =>
    (await ana.attempt(chatRoutes.editMessage, { params: message, body: { body, base } })).body;
  expect(await edit('Gate 5', { body: 'Gate 3' })).toMatchObject({ body: 'Gate 5' });
  expect(await edit('Gate 3', { body: 'Gate 3' })).toMatchObject({ body: 'Gate 5' });
  expect(await edit('Gate 6', { body: 'Gate 3' })).toMatchObject({ code: 'staleEdit' });
  await ana.call(chatRoutes.archiveTopic, { params: { id: group.id, topicId: topic.id }, body: { archived: true } });
  expect(await edit('Gate 7')).toMatchObject({ code: 'topicArchived' });
  expect(await anaLive.send(chatCommands.send, draft)).toMatchObject({ body: 'Gate 5' });
});

test('a reply that also mentions someone notifies them once, as a reply if Mentions is off', async () => {
  const { wei, group, anaLive, weiLive } = await depot();
  const fields = { replyToId: (await say(weiLive, group, 'Which day?')).id, mentions: [wei.id] };
  await say(anaLive, group, 'Monday', fields);
  await wei.call(notificationRoutes.setSwitches, { body: { mention: false } });
  await say(anaLive, group, 'Tuesday', fields);
  expect(await wei.all(notificationRoutes.list)).toMatchObject([
    { kind: 'reply', body: 'Tuesday' },
    { kind: 'mention', body: 'Monday' },
  ]);
});
