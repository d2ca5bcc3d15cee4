// The fixtures were written by release 0.1.0: all that its app had stored after Ana used every tab and then worked
// offline, and a backup of its server at that moment. Never edit or remake them.
import { join } from 'node:path';
import { chatRoutes, taskRoutes, trackingRoutes } from '@muster/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { chooseServer } from '@/services/http/serverAddress';
import { useOutbox } from '@/services/offline/outbox';
import { deviceStore } from '@/services/storage/deviceStore';
import { beginSession } from '@/services/session/session';
import { storedUser } from '@/stores/session';
import { useConnection } from '@/stores/connection';
import { deviceTimeZone } from '@/utils/dates';
import { ids, stored } from './fixtures/0.1.0/phone.json';
import { launch, press, see } from './support/app';
import { realServer } from './support/realServer';

const server = realServer({}, { backup: join(__dirname, 'fixtures/0.1.0/server.muster') });

async function open(path, ...texts) {
  act(() => router.navigate(path));
  for (const text of texts) await see(text);
}

test('a phone that ran 0.1.0 opens its cache, drafts and outbox without a connection, and sends when it has one', async () => {
  const ana = await server.signIn('ana.ribeiro@example.test');
  const inThisZone = (text) => text.replaceAll('UTC', deviceTimeZone());
  for (const [key, text] of Object.entries(stored)) deviceStore.set(inThisZone(key), inThisZone(text));
  server.pause();
  chooseServer(server.url);
  await beginSession({ user: storedUser.read(), accessToken: ana.accessToken });

  launch('/tasks');
  await see('Order winter gloves');
  await see('Sweep the yard');
  expect(screen.queryByText('Return the keys')).toBeNull();
  await press(/^Count radios, .*In progress.*1 of 2/);
  await see('One is cracked');
  await see('Start at the back');
  await open(`/tasks/${ids.drill}`, 'Find your exit');
  await open('/chats', 'North Depot', /Are the figures in\?/);
  await open(`/chats/${ids.group}`, 'Called the fitter', 'The fitter comes at two');
  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  await open('/notifications', /Gate 2 is stuck/);
  await open('/announcements', 'New rota');
  await open(`/forms/submissions/${ids.submission}`, 'Bay 7');
  await open(`/forms/${ids.form}`, 'Submit');
  expect(screen.getByDisplayValue('Bay 4')).toBeOnTheScreen();
  await open(`/hubs/${ids.hub}/posts/${ids.post}`, 'Which start time?', 'Six, please');
  expect(useOutbox.getState().entries).toHaveLength(9);

  server.resume();
  await waitFor(() => expect(useConnection.getState().state).toBe('online'));
  await waitFor(() => expect(useOutbox.getState().entries).toEqual([]));
  const task = (id) => ana.call(taskRoutes.get, { params: { id } });
  expect(await task(ids.radios)).toMatchObject({
    status: 'inProgress',
    commentCount: 2,
    checklist: [{ kind: 'tick', done: true }, { done: false }],
  });
  expect(await task(ids.drill)).toMatchObject({ myStatus: 'done', checklist: [{ done: true }] });
  expect(await task(ids.gloves)).toMatchObject({ checklist: [{ text: 'Small' }, { text: 'Large' }] });
  const { items } = await ana.call(trackingRoutes.list, { query: { filter: 'created' } });
  expect(items.map(({ title }) => title).sort()).toEqual(['Book the van', 'Fire drill', 'Order winter gloves']);
  const chat = await ana.call(chatRoutes.get, { params: { id: ids.group } });
  expect(chat.lastMessage.body).toBe('The fitter comes at two');
});
