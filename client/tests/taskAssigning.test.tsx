import { chatRoutes, HOUR, notificationRoutes, SECOND, taskRoutes, trackingRoutes } from '@muster/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { endSession } from '@/services/session/session';
import { useConnection } from '@/stores/connection';
import { launchSignedIn, press, see, seeNo, type } from './support/app';
import { realServer } from './support/realServer';
import notifee from '@notifee/react-native';

const server = realServer({ MUSTER_RATE_FACTOR: '100' });
const tasksOf = async (person) => (await person.call(trackingRoutes.list)).items;
const assign = (body) => server.admin.call(taskRoutes.create, { body });
const setConnection = (state) => act(() => useConnection.setState({ state }));

test('quick add and the editor assign work to a person and to everyone in a group', async () => {
  const [ana, wei] = [await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  await wei.call(chatRoutes.create, { body: { kind: 'group', name: 'North Depot', memberIds: [ana.id] } });
  await launchSignedIn(server, wei, '/tasks');
  await type('Add a task', 'Order gloves tomorrow 3pm @ana !high');
  await see('Ana Ribeiro');
  await see(/^Tomorrow, /);
  await press('Save task');
  await waitFor(async () => expect(await tasksOf(ana)).toMatchObject([{ title: 'Order gloves', priority: 'high' }]));

  await type('Add a task', 'Fire drill');
  await press('More');
  await press('Assign to: Me');
  await press('A group', 'tab');
  await press(/North Depot/);
  await press('Everyone', 'tab');
  await press('Add a step');
  await type('Step 1', 'Find your exit');
  await press('Create task');
  await see(/0 of 2 done/);
  await press('Finish');
  await press('Finish anyway');
  await waitFor(async () => expect((await tasksOf(ana))[1]).toMatchObject({ myStatus: 'open', progress: { done: 1 } }));
});

test('changes that wait for a connection show at once, merge, and ask about a clash', async () => {
  const sam = await server.person('Sam Idowu');
  const task = await assign({ title: 'Count radios', assigneeUserId: sam.id, checklist: [{ text: 'Bay 1' }] });
  await launchSignedIn(server, sam, `/tasks/${task.id}`);
  await see('Bay 1');
  await waitFor(() => expect(useConnection.getState().state).toBe('online'));
  setConnection('offline');
  await press('Bay 1', 'checkbox');
  await press('Start');
  await press('Finish');
  await press('Add a comment');
  await type('Add a comment', 'Twelve in all');
  await press('Send');
  await see('sending');
  await see('Steps · 1 of 1');
  await server.admin.call(taskRoutes.setStatus, { params: task, body: { status: 'cancelled' } });
  setConnection('online');
  await seeNo('sending');
  await press('Keep mine');
  await seeNo('Keep mine');
  await waitFor(async () =>
    expect(await sam.call(taskRoutes.get, { params: task })).toMatchObject({
      status: 'done',
      commentCount: 1,
      checklist: [{ done: true }],
    }),
  );
});

test('a reminder is scheduled on the phone, shown once, and withdrawn when its task is finished', async () => {
  const alarms = new Map();
  notifee.createTriggerNotification.mockImplementation(async ({ id }, { timestamp }) => alarms.set(id, timestamp));
  notifee.getTriggerNotificationIds.mockImplementation(async () => [...alarms.keys()]);
  notifee.cancelNotification.mockImplementation(async (id) => alarms.delete(id));
  const kim = await server.person('Kim Lee');
  const remindedAt = (time) =>
    assign({ title: 'Lock up', assigneeUserId: kim.id, dueAt: new Date(time + HOUR).toISOString() });
  const later = await remindedAt(Date.now() + HOUR);
  await launchSignedIn(server, kim, `/tasks/${later.id}`);
  await waitFor(() => expect([...alarms.values()]).toEqual([Date.parse(later.dueAt) - HOUR]));
  await press('Finish');
  await waitFor(() => expect(alarms.size).toBe(0));

  await remindedAt(Date.now() + 5 * SECOND);
  await waitFor(() => expect(alarms.size).toBe(1));
  await waitFor(async () => expect((await kim.call(notificationRoutes.list)).items[0].targetType).toBe('taskReminder'));
  await assign({ title: 'Sent after the reminder', assigneeUserId: kim.id });
  const shown = () => notifee.displayNotification.mock.calls.map(([{ title, body }]) => `${title}: ${body}`);
  await waitFor(() => expect(shown().at(-1)).toMatch(/Sent after the reminder/));
  expect(shown()).not.toContain('A task is due soon: Lock up');

  notifee.cancelAllNotifications.mockClear();
  screen.unmount();
  expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();
  endSession();
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});
