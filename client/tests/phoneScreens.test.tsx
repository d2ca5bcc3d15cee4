import { moveApp, passADay, phone } from './support/phone';
import { shoot } from './support/camera';
import { announcementRoutes, taskRoutes } from '@muster/contract';
import notifee from '@notifee/react-native';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { Keyboard, Modal, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ScreenStackItem } from 'react-native-screens';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { redirectSystemPath } from '@/app/+native-intent';
import { Overlays } from '@/components/shell/Overlays';
import { ActionMenu, Button, Composer, Sheet } from '@/components/ui';
import { pickPhoto } from '@/services/files/pick';
import { storedKeys } from '@/services/storage/storedValue';
import { isBehindSystemScreen } from '@/services/systemScreen';
import { hideToast, toast } from '@/services/toast';
import { usePath } from '@/stores/path';
import { launch, launchSignedIn, press, see, seeNo } from './support/app';
import { realServer } from './support/realServer';

const server = realServer();

test('a second tap on the same spot does nothing, even on another control', () => {
  const [start, finish] = [jest.fn(), jest.fn()];
  const tap = (pageX) => fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX, pageY: 50 } });
  const { now } = performance;
  performance.now = () => 1000;
  render(<Button label="Start" onPress={start} />);
  tap(40);
  render(<Button label="Finish" onPress={finish} />);
  performance.now = () => 1150;
  tap(43);
  expect([start.mock.calls.length, finish.mock.calls.length]).toEqual([1, 0]);
  performance.now = () => 1400;
  tap(43);
  expect(finish).toHaveBeenCalledTimes(1);
  performance.now = now;
});

test('a menu opens within a sheet, puts the keyboard away, and closes once', async () => {
  const onClose = jest.fn();
  jest.spyOn(Keyboard, 'dismiss');
  render(
    <Sheet title="Template" onClose={() => {}}>
      <ActionMenu title="Step" items={[{ label: 'Remove', icon: 'delete', onPress() {} }]} onClose={onClose} />
    </Sheet>,
  );
  expect(Keyboard.dismiss).toHaveBeenCalled();
  // Android gives Back to the topmost modal.
  if (Platform.OS === 'android') screen.UNSAFE_getAllByType(Modal).at(-1).props.onRequestClose();
  else await press('Remove', 'menuitem');
  expect(onClose).toHaveBeenCalledTimes(1);
  screen.unmount();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the composer stays above the navigation bar while it has the focus, until a keyboard covers that', () => {
  const composer = () => (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 48, left: 0 }}>
      <Composer value="" placeholder="Message" maxLength={100} onChangeText={() => {}} onSend={() => {}} />
    </SafeAreaInsetsContext>
  );
  render(composer());
  fireEvent(screen.getByLabelText('Message'), 'focus');
  expect(screen.root).toHaveStyle({ paddingBottom: 56 });
  useKeyboardState.mockImplementationOnce((select) => select({ isVisible: true }));
  screen.rerender(composer());
  expect(screen.root).toHaveStyle({ paddingBottom: 8 });
});

test('a mailed link opens its screen', () => {
  expect(redirectSystemPath({ path: 'https://muster.example.test/app/reset#token=a', initial: true })).toBe(
    '/reset#token=a',
  );
});

test.each([
  ['image/png', 'png', 'Logo.png'],
  ['image/heic', 'jpeg', 'Logo.jpg'],
])('a picture of type %s is saved as %s, since only a PNG keeps transparency', async (mimeType, format, name) => {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ ...shoot(), fileName: 'Logo.any', mimeType }] });
  expect(await pickPhoto()).toMatchObject({ name, mime: `image/${format}` });
  expect(ImageManipulator.saved).toHaveBeenLastCalledWith(expect.objectContaining({ format }));
});

test('Back from a notification’s target returns to the list, and the saved feed outlasts a day with no screen', async () => {
  const noor = await server.person('Noor Haddad', { roles: ['announcer'] });
  await launchSignedIn(server, await server.person('Sam Idowu'), '/notifications');
  await noor.call(announcementRoutes.create, { body: { title: 'Gate closed', body: 'Ice', priority: 'alert' } });
  const swipeBack = () =>
    screen
      .UNSAFE_getAllByType(ScreenStackItem)
      .findLast(({ props }) => props.screenId.startsWith('[id]'))
      .props.onDismissed({ nativeEvent: { dismissCount: 1 } });
  for (const goBack of [router.back, swipeBack]) {
    await press(/^Gate closed/);
    await see(/To everyone$/);
    act(() => goBack());
    await waitFor(() => expect(usePath.getState().path).toBe('/notifications'));
    await seeNo(/To everyone$/);
  }

  const savedFeed = () => storedKeys('cache:query:["/announcements",');
  await waitFor(() => expect(savedFeed()).toHaveLength(1));
  screen.unmount();
  passADay();
  expect(savedFeed()).toHaveLength(1);
});

if (Platform.OS === 'android') {
  test('a photo is offered again after Android closed the screens behind the camera', async () => {
    const wei = await server.person('Wei Chen');
    const task = await wei.call(taskRoutes.create, {
      body: { title: 'Seal the van', checklist: [{ text: 'Seal', kind: 'photo' }] },
    });
    await launchSignedIn(server, wei, `/tasks/${task.id}`);
    launchCameraAsync.mockClear().mockReturnValueOnce(new Promise(() => {}));
    const someoneElses = { canceled: false, assets: [shoot()] };
    getPendingResultAsync.mockResolvedValueOnce(someoneElses);
    await press('Take photo');
    await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
    expect(await getPendingResultAsync()).toBeNull();
    screen.unmount();
    expect(isBehindSystemScreen()).toBe(false);
    getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [shoot()] });

    launch();
    await see(/^Android closed Muster before your photo was added/);
    await press('Go back');
    await press('Take photo');
    await press('Use photo');
    await waitFor(async () =>
      expect((await wei.call(taskRoutes.get, { params: task })).checklist[0].attachments).toHaveLength(1),
    );
    expect(launchCameraAsync).toHaveBeenCalledTimes(1);
  });

  test('Undo shows above an open sheet', async () => {
    const undo = jest.fn();
    render(
      <>
        <Sheet title="Filters" onClose={() => {}}>
          {null}
        </Sheet>
        <Overlays />
      </>,
    );
    act(() => toast.done('Deleted', { label: 'Undo', onPress: undo }));
    fireEvent.press(within(screen.UNSAFE_getByType(Modal)).getByText('Undo'));
    expect(undo).toHaveBeenCalled();
    act(hideToast);
    await seeNo('Deleted');
  });

  test('Stay connected is offered after the first sign-in, with the battery exemption, and can be turned off', async () => {
    await launchSignedIn(server, await server.person('Ana Ribeiro'));
    await press('Stay connected');
    await press('Open settings');
    await waitFor(() => expect(notifee.openBatteryOptimizationSettings).toHaveBeenCalled());
    act(() => ['background', 'active'].forEach(moveApp));
    expect(phone.service).toBeDefined();
    await seeNo('Stay connected?');
    await press('More', 'link');
    await press('Settings');
    await see('Stop Android pausing Muster');
    await press(/^Stay connected/, 'switch');
    await waitFor(() => expect(phone.service).toBeUndefined());
  });
} else {
  test('Settings says what iOS cannot do', async () => {
    await launchSignedIn(server, await server.person('Ana Ribeiro'), '/settings');
    await see(/^Calls ring only while Muster is open/);
  });
}
