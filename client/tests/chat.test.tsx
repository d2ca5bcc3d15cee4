import notifee from '@notifee/react-native';
import { accountAdminRoutes, announcementRoutes, chatCommands, chatRoutes } from '@muster/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { caretAfterEdit, contentOf, nameBeingTyped, piecesOf, withMention } from '@/services/chat/richText';
import { socketGateway } from '@/services/lifecycle/socketGateway';
import { launchSignedIn, press, see, seeNo, type } from './support/app';
import { realServer } from './support/realServer';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const server = realServer();

/** A `PushGateway` whose handlers are fired by hand. */
function handFiredGateway() {
  const handlers = new Set();
  return {
    register: jest.fn(async () => {}),
    onReceive: (handler) => (handlers.add(handler), () => handlers.delete(handler)),
    fire: (message) => handlers.forEach((handler) => handler(message)),
  };
}

async function groupOf(name, admin, members, firstTopic = undefined) {
  const group = await admin.call(chatRoutes.create, {
    body: { kind: 'group', name, memberIds: members.map(({ id }) => id), firstTopic },
  });
  const say = (who, body, fields = {}) =>
    who.send(chatCommands.send, { conversationId: group.id, clientId: body, body, ...fields });
  return { group, say };
}

async function choose(message, action) {
  fireEvent((await screen.findAllByText(message)).at(-1), 'longPress');
  await press(action, 'menuitem');
}

const expectInTray = (fields) =>
  waitFor(() => expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining(fields)));

test('a member changes topic, mentions, replies, edits, copies and deletes', async () => {
  const [ana, wei] = [await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  const { group, say } = await groupOf('Spring', ana, [wei], 'Launch');
  const topicId = group.topics[0].id;
  await say(ana, 'See https://example.test/plan.');
  const question = await say(ana, 'Which day?', { topicId });
  await launchSignedIn(server, wei, `/chats/${group.id}`);
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await press('https://example.test/plan', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.test/plan');
  await press(/^Launch/);
  await seeNo(/example.test/);

  await choose('Which day?', 'Reply');
  await type('Message Launch', 'Monday @an');
  await press('Mention Ana Ribeiro');
  await press('Send');
  const newest = async () => (await ana.call(chatRoutes.messages, { params: group, query: { topicId } })).items[0];
  await waitFor(async () =>
    expect(await newest()).toMatchObject({ body: 'Monday @Ana Ribeiro', mentions: [ana.id], replyToId: question.id }),
  );
  await seeNo('sending');
  await choose(/^Monday/, 'Edit');
  await type('Edit message', 'Tuesday');
  await press('Send');
  await see(/edited$/);
  await choose('Tuesday', 'Copy');
  expect(setStringAsync).toHaveBeenCalledWith('Tuesday');
  await choose('Tuesday', 'Delete');
  await press('Delete');
  await see('Message deleted');
  await seeNo(/Tuesday/);
});

test('a message reaches the tray and leaves it once read, and an alert passes a muted chat on its own channel', async () => {
  const [maya, sam] = [await server.person('Maya Lind', { roles: ['announcer'] }), await server.person('Sam Idowu')];
  const [loud, quiet] = [await groupOf('Loud', maya, [sam]), await groupOf('Quiet', maya, [sam])];
  await sam.call(chatRoutes.setMuted, { params: quiet.group, body: { muted: true } });
  await launchSignedIn(server, sam);
  await see('Quiet');
  notifee.displayNotification.mockClear();
  await quiet.say(maya, 'Hush');
  const { id: messageId } = await loud.say(maya, 'Hello');
  await expectInTray({ title: 'Loud', body: 'Maya Lind: Hello' });
  await sam.send(chatCommands.read, { conversationId: loud.group.id, messageId });
  await waitFor(() => expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith(loud.group.id));

  await maya.call(announcementRoutes.create, { body: { title: 'Gate closed', body: 'Ice', priority: 'alert' } });
  await expectInTray({ title: 'Gate closed' });
  expect(notifee.createChannel).toHaveBeenLastCalledWith(expect.objectContaining({ id: 'alerts' }));
  expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
  await press(/^Notifications, \d unread/);
  await press(/Gate closed/);
  await see(/To everyone$/);
});

test('a chat opens at its New line and is read once on screen, and a disabled colleague cannot be written to', async () => {
  const [olga, kai] = [await server.person('Olga Novak'), await server.person('Kai Larsen')];
  const chat = await olga.call(chatRoutes.create, { body: { kind: 'direct', userId: kai.id } });
  await olga.send(chatCommands.send, { conversationId: chat.id, clientId: '1', body: 'My last day' });
  await server.admin.call(accountAdminRoutes.update, { params: olga, body: { status: 'disabled' } });
  await launchSignedIn(server, kai);
  await press(/^Olga Novak/);
  await see('New');
  await see(/account is disabled, so they cannot get messages/);
  await waitFor(async () => expect(await kai.call(chatRoutes.get, { params: chat })).toMatchObject({ unreadCount: 0 }));
});

test('any gateway can stand in, and the tap that starts the app opens its target after sign-in', async () => {
  const tomas = await server.person('Tomas Lind');
  const { group, say } = await groupOf('Yard', server.admin, [tomas]);
  await say(server.admin, 'Bay 3 is clear');
  const link = `/chats/${group.id}`;
  const gateway = handFiredGateway();
  const swaps = ['register', 'onReceive'].map((name) =>
    jest.spyOn(socketGateway, name).mockImplementation(gateway[name]),
  );
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: { data: { link } } });
  await launchSignedIn(server, tomas);
  await see('Bay 3 is clear');
  await waitFor(() => expect(gateway.register).toHaveBeenCalledWith(expect.any(String)));
  act(() => gateway.fire({ id: 'by hand', title: 'Fired by hand', body: '', link, isAlert: false }));
  await expectInTray({ title: 'Fired by hand', data: { link } });
  swaps.forEach((swap) => swap.mockRestore());
});

test.each([
  ['Go to https://example.test/a.', ['https://example.test/a']],
  ['(http://example.test/wiki/Bay_(dock)), then', ['http://example.test/wiki/Bay_(dock)']],
  ['"HTTPS://example.test/?a=1&b=@Ana"', ['HTTPS://example.test/?a=1&b=@Ana']],
  ['[https://example.test/a] «https://example.test/b»', ['https://example.test/a', 'https://example.test/b']],
  [
    '见https://example.test/路径。然后「https://intranet/x?a[]=1」',
    ['https://example.test/路径', 'https://intranet/x?a[]=1'],
  ],
  ['javascript:alert(1) file:///etc/hosts https://', []],
])('the links in %s', (text, urls) => {
  const pieces = piecesOf(text, [{ id: '1', name: 'Ana' }]);
  expect([pieces.flatMap(({ url }) => url ?? []), pieces.map((piece) => piece.text).join('')]).toEqual([urls, text]);
});

test('a mention is completed in mid-sentence, and lapses when its name is rubbed out', () => {
  const [ana, longer] = [
    { id: '1', name: 'Ana' },
    { id: '2', name: 'Ana R. (Ops)' },
  ];
  const text = 'Ask @ana r today';
  const caret = caretAfterEdit('Ask @ana  today', text);
  expect([nameBeingTyped(text, caret), nameBeingTyped('wei@example', 11)]).toEqual(['ana r', undefined]);
  const draft = withMention({ text, people: [] }, caret, longer);
  expect(contentOf({ ...draft, people: [ana, longer] })).toMatchObject({
    body: 'Ask @Ana R. (Ops) today',
    mentions: ['2'],
  });
  expect(contentOf({ ...draft, text: 'Ask @Ana R today' }).mentions).toEqual([]);
});
