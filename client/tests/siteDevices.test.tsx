import { sealedOnDisk, unsentOnDisk } from './support/camera';
import {
  accountAdminRoutes,
  chatRoutes,
  hubRoutes,
  leftWorkRoutes,
  MINUTE,
  pinRoutes,
  siteAdminRoutes,
  siteDeviceRoutes,
  taskRoutes,
} from '@muster/contract';
import notifee from '@notifee/react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { printAsync } from 'expo-print';
import { getItem } from 'expo-secure-store';
import { useForm } from '@/hooks/useForm';
import { messageOutbox } from '@/services/chat/messageOutbox';
import { chooseServer } from '@/services/http/serverAddress';
import { queryClient } from '@/services/offline/cache';
import { useOutbox } from '@/services/offline/outbox';
import { endSession } from '@/services/session/session';
import { deviceStore } from '@/services/storage/deviceStore';
import { markWiped } from '@/services/storage/storedValue';
import { useConnection } from '@/stores/connection';
import { storedLastUse, storedSiteSignIn } from '@/stores/siteDevice';
import { launch, launchSignedIn, press, see, seeNo, type } from './support/app';
import { realServer } from './support/realServer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
  CameraView: (props) => require('react/jsx-runtime').jsx('CameraView', { ...props, testID: 'camera' }),
}));

const server = realServer({ MUSTER_RATE_FACTOR: '100' });
const [OMARS_PIN, LENAS_PIN] = ['480731', '739104'];
const storedText = () =>
  deviceStore
    .getAllKeys()
    .map((key) => key + deviceStore.getString(key))
    .join();
const idle = () => storedLastUse.write(Date.now() - 6 * MINUTE);

async function tapPin(pin) {
  for (const digit of pin) await press(digit);
}

async function signIn(username, pin) {
  await see('Who is working?');
  await type('Username', username);
  await press('Next');
  await tapPin(pin);
}

async function goOffline() {
  await waitFor(() => expect(useConnection.getState().state).toBe('online'));
  act(() => useConnection.setState({ state: 'offline' }));
}

test('a lead sets up a tablet, two people share it on and off the network, and it is removed', async () => {
  const { admin } = server;
  const site = await admin.call(siteAdminRoutes.create, { body: { name: 'Leeds Depot' } });
  const ana = await server.person('Ana Ribeiro', { siteId: site.id });
  const lena = await server.person('Lena Novak', { siteId: site.id, username: 'lena' });
  const body = { name: 'Omar Said', username: '104417', siteId: site.id };
  const { user: omar } = await admin.call(accountAdminRoutes.create, { body });
  await admin.call(siteAdminRoutes.update, { params: site, body: { leadIds: [ana.id] } });
  await admin.call(accountAdminRoutes.setPolicy, { body: { leadsCanHelp: true } });
  await lena.call(pinRoutes.set, { body: { pin: LENAS_PIN } });
  const checklist = [{ text: 'Bay is clear', kind: 'photo', required: true }];
  const assign = ({ id }, fields) => ana.call(taskRoutes.create, { body: { assigneeUserId: id, ...fields } });
  const task = await assign(omar, { title: 'Closing checks', checklist });
  await assign(lena, { title: 'Sweep the yard' });

  await launchSignedIn(server, ana, '/settings/sites');
  await press('Site devices');
  await press('Add a device');
  await type('Name', 'Bay tablet 2');
  await press('Get a code');
  const code = (await screen.findByTestId('enrolment-code')).props.children;
  await press('Done');
  await press('Back');
  await press('Help someone sign in');
  await press(/Omar Said/);
  await press('New slip');
  await press('Issue');
  const slip = (await screen.findByTestId('temporary-password')).props.children;
  await press('New badge');
  await press('Issue badge');
  await press('Print badge');
  await waitFor(() => expect(printAsync.mock.calls[0][0].html).toMatch(/<svg.*Omar Said/s));
  screen.unmount();
  act(() => endSession());

  chooseServer(server.url);
  launch('/');
  await press('Set up a site device');
  await type('Code', code);
  await press('Enrol this device');
  await see('Leeds Depot · Bay tablet 2');
  await press('First time? Use your slip');
  await see('Choose your PIN');
  await type('Username', '104417');
  await type('Temporary password', slip);
  await type('New PIN', OMARS_PIN);
  await type('New PIN again', OMARS_PIN);
  await press('Save PIN and sign in');

  await see('Closing checks');
  await goOffline();
  await press('Finish Closing checks', 'checkbox');
  await press('Take photo');
  await see('Not sent yet');
  await press('Finish');
  await see(/^1 photo still to send/);
  const note = { topicId: undefined, replyToId: null, attachments: [], mentioned: [] };
  messageOutbox.enqueue({ ...note, conversationId: site.id, clientId: crypto.randomUUID(), body: 'Van 3 is late' });
  messageOutbox.enqueue({ ...note, conversationId: task.id, clientId: crypto.randomUUID(), body: 'To nowhere' });

  idle();
  await see('Locked');
  await seeNo('Closing checks');
  await tapPin(OMARS_PIN);
  await seeNo('Locked');
  idle();
  await see('Locked');
  server.pause();
  notifee.cancelAllNotifications.mockClear();
  await press('Switch person');
  await see('Who is working?');
  await waitFor(() => expect(storedText()).not.toMatch(/Omar|104417|Closing|Van 3|sealKey|session:/));
  await waitFor(() => expect(unsentOnDisk()).toEqual([]));
  expect(sealedOnDisk().map((bytes) => /PNG|Closing|Van 3/.test(bytes))).toEqual(Array(5).fill(false));
  expect(getItem('refreshToken')).toBeNull();
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  server.resume();

  const { items } = await admin.call(pinRoutes.issueBadges, { body: { userIds: [lena.id] } });
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Scan a badge');
  await see(/cannot use the camera/);
  await press('Use the other camera');
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data: 'https://example.test' });
  await see('That is not a Muster badge.');
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: items[0].badge });
  await tapPin(LENAS_PIN);
  await see('Sweep the yard');
  await waitFor(() => expect(storedText()).not.toContain('device:left:'));
  expect(await ana.call(taskRoutes.get, { params: task })).toMatchObject({
    status: 'done',
    checklist: [{ attachments: [{ mime: 'image/png' }] }],
  });
  const [message] = (await ana.call(chatRoutes.messages, { params: site })).items;
  expect(message).toMatchObject({ body: 'Van 3 is late', senderId: omar.id });
  expect([sealedOnDisk(), useOutbox.getState().entries]).toEqual([[], []]);

  idle();
  await signIn('104417', OMARS_PIN);
  await waitFor(() =>
    expect(useOutbox.getState().entries).toMatchObject([
      { payload: { body: 'To nowhere' }, problem: { code: 'notFound' } },
    ]),
  );
  await press(/^Switch person/);
  await signIn('lena', LENAS_PIN);
  await see('Sweep the yard');
  await goOffline();
  messageOutbox.enqueue({ ...note, conversationId: site.id, clientId: crypto.randomUUID(), body: 'Last words' });
  const [device] = (await ana.call(siteDeviceRoutes.list, { params: site })).items;
  await ana.call(siteDeviceRoutes.remove, { params: { id: site.id, deviceId: device.id } });
  await see(/no longer enrolled/);
  await waitFor(() => expect(storedText()).not.toMatch(/device:(left|site)|nowhere/));
  const returned = (await lena.call(leftWorkRoutes.returned)).items;
  expect(returned).toMatchObject([
    { stored: { value: { payload: { body: 'Last words' } } }, problem: { code: 'heldBack' } },
  ]);
});

test('a form that is opened from its kept draft sends the id of the first attempt', async () => {
  markWiped(false);
  storedSiteSignIn.write({ id: crypto.randomUUID() });
  const onSubmit = jest.fn(async () => {});
  const options = {
    keptAs: 'hub:new',
    initial: { name: '' },
    schema: hubRoutes.create.body.pick({ name: true }),
    onSubmit,
  };
  const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  const openForm = () => renderHook(() => useForm(options), { wrapper }).result;

  const first = openForm();
  act(() => first.current.set({ name: 'Drivers' }));
  act(() => first.current.submit());
  const reopened = openForm();
  act(() => reopened.current.submit());
  await waitFor(() => expect(onSubmit).toHaveBeenCalledTimes(2));
  expect(onSubmit.mock.calls[1]).toEqual(onSubmit.mock.calls[0]);
  storedSiteSignIn.remove();
});
