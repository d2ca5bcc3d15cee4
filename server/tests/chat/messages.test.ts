import {
  accountAdminRoutes,
  chatCommands,
  chatRoutes,
  fileRoutes,
  groupRoutes,
  notificationRoutes,
} from '@muster/contract';
import { expect, test } from 'vitest';
import { createGroup } from '../support/groups';
import { depot, draftFor, say } from './support';

const upload = (who) => who.call(fileRoutes.upload, { file: { name: 'rota.txt', content: 'Monday: Wei' } });
const download = async (who, { fileId }) => (await who.attempt(fileRoutes.download, { params: { fileId } })).status;
const inboxOf = (who) => who.all(notificationRoutes.list);

test('a late joiner reads all earlier messages and their files, none of them unread', async () => {
  const { ana, sam, group, anaLive } = await depot();
  const file = await upload(ana);
  const sent = [await say(anaLive, group, '', { fileIds: [file.fileId] })];
  while (sent.length < 20) sent.unshift(await say(anaLive, group, `Line ${sent.length}`));
  expect(await download(sam, file)).toBe(404);
  await ana.call(groupRoutes.addMembers, { params: group, body: { userIds: [sam.id] } });
  expect(await sam.all(chatRoutes.messages, { params: group, query: { limit: 7 } })).toEqual(sent);
  expect([sent.at(-1).attachments, await download(sam, file)]).toEqual([[file], 200]);
  expect(await sam.all(chatRoutes.list)).toMatchObject([{ unreadCount: 0 }]);
});

test('a removed member loses the messages, events, files and notifications at once', async () => {
  const { ana, wei, group, anaLive, weiLive } = await depot();
  const file = await upload(wei);
  const own = await say(weiLive, group, 'Rota', { fileIds: [file.fileId] });
  await say(anaLive, group, 'Thanks', { replyToId: own.id });
  await say(anaLive, group, '@Wei Chen look', { mentions: [wei.id] });
  const held = await inboxOf(wei);
  expect(held.map(({ kind }) => kind)).toEqual(['mention', 'reply']);

  await ana.call(groupRoutes.removeMember, { params: { id: group.id, userId: wei.id } });
  await say(anaLive, group, 'Secret @Wei Chen', { mentions: [wei.id], replyToId: own.id });
  await say(anaLive, group, 'Secret too', { replyToId: own.id });
  await weiLive.catchUp();
  expect(JSON.stringify(weiLive.received)).not.toContain('Secret');
  expect(weiLive.records('notification:update')).toEqual(
    expect.arrayContaining(held.map(({ id }) => ({ id, removed: true }))),
  );
  expect([await inboxOf(wei), await download(wei, file)]).toEqual([[], 404]);
  for (const [route, input] of [
    [chatRoutes.messages, { params: group }],
    [chatRoutes.topics, { params: group }],
    [chatRoutes.message, { params: own }],
    [chatRoutes.editMessage, { params: own, body: { body: 'Changed' } }],
    [chatRoutes.deleteMessage, { params: own }],
  ]) {
    expect((await wei.attempt(route, input)).status).toBe(404);
  }
  await expect(say(weiLive, group, 'Hello?')).rejects.toMatchObject({ code: 'notFound' });
});

test('deleting removes the text and files from history, preview, quotes and notifications, for good', async () => {
  const { ana, wei, group, anaLive, weiLive } = await depot();
  const file = await upload(ana);
  const draft = draftFor(group, '@Wei Chen the code is swordfish', { mentions: [wei.id], fileIds: [file.fileId] });
  const message = await anaLive.send(chatCommands.send, draft);
  expect((await say(weiLive, group, 'Noted', { replyToId: message.id })).quote.excerpt).toContain('swordfish');
  const last = await say(anaLive, group, 'Again: swordfish');
  expect((await wei.attempt(chatRoutes.deleteMessage, { params: message })).status).toBe(403);
  for (const params of [message, message, last]) await ana.call(chatRoutes.deleteMessage, { params });

  expect(await anaLive.send(chatCommands.send, draft)).toMatchObject({ id: message.id, deleted: true });
  expect((await ana.attempt(chatRoutes.editMessage, { params: message, body: { body: 'Back' } })).status).toBe(409);
  const history = await wei.all(chatRoutes.messages, { params: group });
  expect(history).toMatchObject([
    { deleted: true },
    { quote: { excerpt: 'Message deleted' } },
    { deleted: true, attachments: [] },
  ]);
  expect(JSON.stringify([history, await wei.all(chatRoutes.list), await inboxOf(wei)])).not.toContain('swordfish');
  expect([await download(wei, file), await download(ana, file)]).toEqual([404, 404]);
});

test('an edit rewords, adds and withdraws mentions, and only its sender may make it', async () => {
  const { ana, wei, sam, group, anaLive } = await depot();
  await ana.call(groupRoutes.addMembers, { params: group, body: { userIds: [sam.id] } });
  const message = await say(anaLive, group, 'Gate 1', { mentions: [wei.id, wei.id, ana.id] });
  const edit = (who, body) => who.attempt(chatRoutes.editMessage, { params: message, body });
  expect([(await edit(wei, { body: 'Mine' })).status, (await edit(ana, { body: ' ' })).status]).toEqual([403, 400]);
  expect((await edit(ana, { body: 'Gate 1' })).body.editedAt).toBeNull();

  expect((await edit(ana, { body: 'Gate 2' })).body).toMatchObject({
    mentions: [wei.id, ana.id],
    editedAt: expect.any(String),
  });
  expect(await inboxOf(wei)).toMatchObject([
    {
      title: 'Ana Ribeiro mentioned you in North Depot',
      body: 'Gate 2',
      link: `/chats/${group.id}?messageId=${message.id}`,
    },
  ]);
  await edit(ana, { body: 'Gate 3', mentions: [sam.id] });
  expect([await inboxOf(ana), await inboxOf(wei), await inboxOf(sam)]).toMatchObject([[], [], [{ body: 'Gate 3' }]]);
});

test('a muted chat is muted for that person alone, and mentions still notify', async () => {
  const { ana, wei, group, anaLive } = await depot();
  await wei.call(chatRoutes.setMuted, { params: group, body: { muted: true } });
  await say(anaLive, group, '@Wei Chen', { mentions: [wei.id] });
  expect([await ana.all(chatRoutes.list), await wei.all(chatRoutes.list)]).toMatchObject([
    [{ muted: false }],
    [{ muted: true, unreadCount: 1 }],
  ]);
  expect(await inboxOf(wei)).toHaveLength(1);
});

test('a message that is empty, too long, or borrows from elsewhere is refused and leaves nothing behind', async () => {
  const { ana, wei, group, anaLive, weiLive } = await depot();
  const elsewhere = await say(anaLive, await createGroup(ana, []), 'Private');
  const [anasFile, weisFile] = [await upload(ana), await upload(wei)];
  for (const fields of [
    { body: ' ' },
    { body: 'x'.repeat(4001) },
    { replyToId: elsewhere.id },
    { fileIds: [weisFile.fileId, anasFile.fileId] },
  ]) {
    await expect(say(weiLive, group, 'Hello', fields)).rejects.toMatchObject({ code: 'invalid' });
  }
  await expect(say(anaLive, group, 'Leak', { replyToId: elsewhere.id })).rejects.toMatchObject({ code: 'invalid' });
  expect(await say(weiLive, group, 'x'.repeat(4000), { fileIds: [weisFile.fileId] })).toMatchObject({
    seq: 1,
    attachments: [weisFile],
  });
});

test('the latest page is never stale, and is refused to someone who has left', async () => {
  const { server, ana, wei, sam, group, anaLive } = await depot();
  const latest = async () => (await wei.call(chatRoutes.messages, { params: group })).items;
  expect(await latest()).toEqual([]);
  const message = await say(anaLive, group, 'Bay 3');
  expect([await latest(), await latest()]).toEqual([[message], [message]]);
  await ana.call(chatRoutes.editMessage, { params: message, body: { body: 'Bay 4' } });
  expect(await latest()).toMatchObject([{ body: 'Bay 4' }]);
  await (await server.admin()).call(accountAdminRoutes.update, { params: ana, body: { name: 'Ana Costa' } });
  expect(await latest()).toMatchObject([{ sender: { name: 'Ana Costa' } }]);

  const own = await createGroup(sam, []);
  expect((await sam.attempt(chatRoutes.messages, { params: own, query: { topicId: group.id } })).status).toBe(404);
  await ana.call(groupRoutes.removeMember, { params: { id: group.id, userId: wei.id } });
  await expect(latest()).rejects.toMatchObject({ status: 404 });
});
