import { moveApp, phone } from './support/phone';
import notifee from '@notifee/react-native';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { redirectSystemPath } from '@/app/+native-intent';
import { Overlays } from '@/components/shell/Overlays';
import { ActionMenu, Button, Composer, Sheet } from '@/components/ui';
import { hideToast, toast } from '@/services/toast';
import { launchSignedIn, press, see, seeNo } from './support/app';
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

if (Platform.OS === 'android') {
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
