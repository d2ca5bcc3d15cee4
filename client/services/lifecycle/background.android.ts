import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { AppState } from 'react-native';
import { SMALL_ICON } from '@/services/push/tray';
import { useCallStore } from '@/stores/call';
import { useSession } from '@/stores/session';
import { useStayConnected } from '@/stores/stayConnected';

const { FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE, FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING: MESSAGING } =
  AndroidForegroundServiceType;

const MODES = {
  connected: { title: 'Connected', body: 'Messages, tasks and calls reach this phone.', types: [MESSAGING] },
  call: { title: 'Call in progress', body: 'Tap to return to the call.', types: [MESSAGING, MICROPHONE] },
};
type Mode = keyof typeof MODES | 'off';

let current: Mode = 'off';
let endTask: (() => void) | undefined;
let changing = Promise.resolve();

function wantedMode(): Mode {
  if (!useSession.getState().user) return 'off';
  // Android ends an app that claims the microphone from the background.
  if (useCallStore.getState().call && (current === 'call' || AppState.currentState === 'active')) return 'call';
  return useStayConnected.getState().isOn ? 'connected' : 'off';
}

async function start({ title, body, types }: (typeof MODES)['call']) {
  const channel = { id: 'connection', name: 'Connection', importance: AndroidImportance.LOW, badge: false };
  // Notifee has one service, whose types change when the same notification is shown again.
  await notifee.displayNotification({
    id: 'connection',
    title,
    body,
    android: {
      channelId: await notifee.createChannel(channel),
      smallIcon: SMALL_ICON,
      asForegroundService: true,
      foregroundServiceTypes: types,
      ongoing: true,
      autoCancel: false,
      pressAction: { id: 'default' },
    },
  });
}

async function applyMode() {
  const mode = wantedMode();
  if (mode === current) return;
  if (mode === 'off') {
    endTask?.();
    await notifee.stopForegroundService();
  } else await start(MODES[mode]);
  current = mode;
}

/** Android may refuse to start the service from the background. The next return to the app tries again. */
const followMode = () => void (changing = changing.then(applyMode).catch(() => {}));

/** Runs a foreground service while the person stays connected or is in a call. */
export function workInBackground(): void {
  // React Native keeps timers running, and so reconnects, only while a task like this one is unfinished.
  notifee.registerForegroundService(() => new Promise((resolve) => (endTask = resolve)));
  useSession.subscribe(followMode);
  useCallStore.subscribe(followMode);
  useStayConnected.subscribe(followMode);
  AppState.addEventListener('change', followMode);
  followMode();
}
