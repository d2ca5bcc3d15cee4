import { unsentOnDisk } from './support/camera';
import { taskRoutes, trackingRoutes } from '@muster/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { useOutbox } from '@/services/offline/outbox';
import { endSession } from '@/services/session/session';
import { useConnection } from '@/stores/connection';
import { launch, launchSignedIn, press, see, seeNo, type } from './support/app';
import { realServer } from './support/realServer';

jest.mock('expo-localization', () => ({ getLocales: () => [{ decimalSeparator: ',' }] }));

const server = realServer({ MUSTER_RATE_FACTOR: '100' });
const assign = (person, body) => server.admin.call(taskRoutes.create, { body: { assigneeUserId: person.id, ...body } });
const read = (params) => server.admin.call(taskRoutes.get, { params });
const becomes = (task, fields) => waitFor(async () => expect(await read(task)).toMatchObject(fields));
const setConnection = (state) => act(() => useConnection.setState({ state }));

async function goOffline() {
  await waitFor(() => expect(useConnection.getState().state).toBe('online'));
  setConnection('offline');
}

test('a reading and a photo are given offline, sent back, done again and accepted', async () => {
  const ana = await server.person('Ana Ribeiro');
  const task = await assign(ana, {
    title: 'Closing checks',
    checkedBy: 'creator',
    checklist: [
      { text: 'Freezer', kind: 'number', unit: '°C', max: -18, required: true },
      { text: 'Bay is clear', kind: 'photo', required: true },
    ],
  });
  await launchSignedIn(server, ana, '/tasks');
  await see('Closing checks');
  await goOffline();
  await press('Finish Closing checks', 'checkbox');
  await see('2 required steps left');
  await see('· needed to finish');
  await type('Freezer', '-12x');
  await see('Enter a number, such as -2,5');
  await type('Freezer', '-12,5');
  await see('Above -18 °C. Maya Okafor will be told.');
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Take photo');
  await see(/may not use the camera/);
  await press('Take photo');
  await see('Not sent yet');
  // The reading is still in its field, which has not lost the focus.
  await press('Finish');
  await see(/^1 photo still to send/);
  expect(unsentOnDisk()).toHaveLength(1);
  setConnection('online');
  await becomes(task, {
    review: 'waiting',
    checklist: [{ value: -12.5, outOfRange: true }, { attachments: [{ name: expect.stringMatching(/^IMG_/) }] }],
  });
  await waitFor(() => expect(unsentOnDisk()).toEqual([]));

  async function continueAs(person, path) {
    await waitFor(() => expect(useOutbox.getState().entries).toEqual([]));
    screen.unmount();
    endSession();
    await launchSignedIn(server, person, path);
  }
  await continueAs(server.admin, '/tasks');
  await press('1 to check');
  await see('-12,5 °C');
  await press('Send back');
  await type('Reason', 'Shut the door and read it again');
  await press('Send it back');
  await see('All checked');

  await continueAs(ana, `/tasks/${task.id}`);
  await see('Shut the door and read it again');
  await type('Freezer', '-19');
  fireEvent(screen.getByLabelText('Freezer'), 'blur');
  await see(/^Ana Ribeiro changed “Freezer” from/);
  await press('Finish');
  await continueAs(server.admin, '/tasks/check');
  await press('Accept');
  await becomes(task, { status: 'done', review: 'accepted', checklist: [{ value: -19, outOfRange: false }, {}] });
});

test('an answer to a step that was reworded meanwhile is asked about, and the finish waits for it', async () => {
  const wei = await server.person('Wei Chen');
  const task = await assign(wei, { title: 'Mend the door', checklist: [{ text: 'Hinge' }] });
  await launchSignedIn(server, wei, `/tasks/${task.id}`);
  await see('Hinge');
  await goOffline();
  await press('Hinge', 'checkbox');
  await press('Finish');
  await see('Reopen');
  const finishedBy = Date.now();
  const checklist = [{ id: task.checklist[0].id, text: 'Replace both hinges' }];
  await server.admin.call(taskRoutes.update, { params: task, body: { baseVersion: task.version, checklist } });
  setConnection('online');
  await see(/^Your finish waits for this/);
  expect((await read(task)).status).toBe('open');
  await press('My answer still holds');
  await see(/^Wei Chen ticked “Hinge”/);
  await becomes(task, { status: 'done', checklist: [{ done: true, answeredText: 'Hinge' }] });
  expect(Date.parse((await read(task)).completedAt)).toBeLessThan(finishedBy + 500);
});

test('a task that cannot be done takes a reason, and a half-written one outlasts a restart', async () => {
  const sam = await server.person('Sam Idowu');
  const task = await assign(sam, { title: 'Grit the yard' });
  await launchSignedIn(server, sam, `/tasks/${task.id}`);
  await press('Can’t do it');
  await type('Reason', 'No grit was delivered');
  await press('Mark as not done');
  await becomes(task, { status: 'cancelled', cause: 'couldNot', reason: { text: 'No grit was delivered' } });

  await press('Back');
  await press('New task');
  await type('Title', 'Order grit');
  await press('Add a step');
  await type('Step 1', 'Bags left');
  await press('Number', 'tab');
  await type('Lowest', '2,5');
  screen.unmount();
  launch('/tasks/new');
  await see('This is what you had written.');
  await press('Create task');
  await waitFor(async () =>
    expect((await sam.call(trackingRoutes.list)).items).toMatchObject([
      { title: 'Order grit', checklist: [{ text: 'Bags left', kind: 'number', min: 2.5, required: true }] },
    ]),
  );
  await press('Back');
  await press('New task');
  await see('Create task');
  await seeNo('This is what you had written.');
});
