import notifee from '@notifee/react-native';
import { chatCommands, chatRoutes, taskRoutes } from '@muster/contract';
import { waitFor } from '@testing-library/react-native';
import { enterCredentials, launch, launchSignedIn, press, see, seeNo, type } from './support/app';
import { realServer } from './support/realServer';

const server = realServer();

test('a fresh install asks for the server, signs in, finds a colleague and exchanges messages', async () => {
  const [ana, wei] = [await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  launch();
  await type('Server address', server.url);
  await press('Continue');
  await enterCredentials(wei.email, 'not the password');
  await see('Wrong e-mail or password.');
  await enterCredentials(wei.email);
  await see('No chats yet — find a colleague in Directory.');
  await press('Open Directory');
  await type('Search by name', 'ana');
  await press(/Ana Ribeiro/);
  await press('Message');
  await type(/^Message /, 'Are the figures in?');
  await press('Send');
  await see('Are the figures in?');
  await seeNo('sending');
  const [chat] = (await ana.call(chatRoutes.list)).items;
  expect(chat.lastMessage.body).toBe('Are the figures in?');
  await ana.send(chatCommands.send, { conversationId: chat.id, clientId: 'reply', body: 'Nearly there' });
  await see('Nearly there');
});

test('an assignment arrives as a notification, and the task can be finished', async () => {
  const sam = await server.person('Sam Idowu');
  await launchSignedIn(server, sam);
  await press(/^Tasks/, 'link');
  await see('Nothing to do');
  const task = await server.admin.call(taskRoutes.create, { body: { title: 'Order gloves', assigneeUserId: sam.id } });
  await waitFor(() =>
    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ data: { link: `/tasks/${task.id}` } }),
    ),
  );
  await press(/Order gloves/);
  await press('Finish');
  await waitFor(async () => expect((await server.admin.call(taskRoutes.get, { params: task })).status).toBe('done'));
});
