import { randomUUID } from 'node:crypto';
import { taskRoutes } from '@muster/contract';
import { act, waitFor } from '@testing-library/react-native';
import { chooseServer } from '@/services/http/serverAddress';
import { beginSession } from '@/services/session/session';
import { storedValue } from '@/services/storage/storedValue';
import { useConnection } from '@/stores/connection';
import { deviceTimeZone } from '@/utils/dates';
import { launch, press, see } from './support/app';
import { realServer } from './support/realServer';

const server = realServer();
const FIELDS_OF_RELEASE =
  `id title description creatorId creator assigneeUserId assignee assigneeGroupId groupName groupMode
  dueAt dueDate timeZone priority status completedAt progress myStatus isMine attachments repeat seriesId reminderMinutes
  remindAt source commentCount version createdAt updatedAt can`.split(/\s+/);

test('the cache and the outbox of 0.1.0 open without a connection, and are sent when there is one', async () => {
  const ana = await server.person('Ana Ribeiro');
  const body = { title: 'Count radios', checklist: [{ text: 'Bay 1' }, { text: 'Bay 2' }] };
  const task = await ana.call(taskRoutes.create, { body });
  const released = {
    ...Object.fromEntries(FIELDS_OF_RELEASE.map((field) => [field, task[field]])),
    checklist: task.checklist.map(({ id, text, done }) => ({ id, text, done })),
  };
  const queryKey = ['/tasks', { query: { filter: 'assigned', timeZone: deviceTimeZone() } }];
  const data = { pages: [{ items: [released], next: null }], pageParams: [null] };
  storedValue('session:owner').write(ana.id);
  storedValue('cache:format').write(1);
  storedValue(`cache:query:${JSON.stringify(queryKey)}`).write({ queryKey, data, savedAt: 1 });
  const at = new Date().toISOString();
  const changes = [
    { type: 'tick', itemId: task.checklist[0].id, done: true },
    { type: 'comment', body: 'One is cracked', mentioned: [] },
    { type: 'status', status: 'inProgress', scope: 'mine', baseVersion: task.version },
  ];
  const deviceId = randomUUID();
  changes.forEach((change, place) => {
    const key = `outbox:000000000${place + 1}:${randomUUID()}`;
    const origin = { changeId: randomUUID(), deviceId, at, lastContactAt: at };
    const payload = { ...change, taskId: task.id, title: task.title, origin };
    storedValue(key).write({ key, format: 1, kind: 'task', payload, queuedAt: at, failures: 0, problem: null });
  });

  server.pause();
  chooseServer(server.url);
  await beginSession({ user: ana, accessToken: ana.accessToken });
  launch('/tasks');
  await press(/^Count radios, In progress, 1 of 2/);
  await see('Steps · 1 of 2');
  await see('One is cracked');

  server.resume();
  act(() => useConnection.setState({ state: 'online' }));
  await waitFor(async () =>
    expect(await ana.call(taskRoutes.get, { params: task })).toMatchObject({
      status: 'inProgress',
      commentCount: 1,
      checklist: [{ kind: 'tick', done: true }, { done: false }],
    }),
  );
});
