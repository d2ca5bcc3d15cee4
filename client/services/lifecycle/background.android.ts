import { MINUTE } from '@muster/contract';
import notifee, { AndroidForegroundServiceType, AndroidImportance, TimeUnit, TriggerType } from '@notifee/react-native';
import { AppState } from 'react-native';
import { SMALL_ICON } from '@/services/push/tray';
import { reconnectNow } from '@/services/realtime/socket';
import { useCallStore } from '@/stores/call';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { useStayConnected } from '@/stores/stayConnected';

const { FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE, FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING: MESSAGING } =
  AndroidForegroundServiceType;

const MODES = {
  connected: { title: 'Connected', body: 'Messages, tasks and calls reach this phone.', types: [MESSAGING] },
  call: { title: 'Call in progress', body: 'Tap to return to the call.', types: [MESSAGING, MICROPHONE] },
};
type Mode = keyof typeof MODES | 'off';

const NOTIFICATION_ID = 'connection';
/** As often as Android's WorkManager repeats anything. */
const REVIVAL = { type: TriggerType.INTERVAL, interval: 15, timeUnit: TimeUnit.MINUTES } as const;

let current: Mode = 'off';
let endTask: (() => void) | undefined;
let changing = Promise.resolve();
let reconnectedAt = 0;

function wantedMode(): Mode {
  if (!useSession.getState().user) return 'off';
  // Android ends an app that claims the microphone from the background.
  if (useCallStore.getState().call && (current === 'call' || AppState.currentState === 'active')) return 'call';
  return useStayConnected.getState().isOn ? 'connected' : 'off';
}

async function serviceNotification({ title, body, types }: (typeof MODES)['call']) {
  const channel = { id: 'connection', name: 'Connection', importance: AndroidImportance.LOW, badge: false };
  const android = {
    channelId: await notifee.createChannel(channel),
    smallIcon: SMALL_ICON,
    asForegroundService: true,
    foregroundServiceTypes: types,
    ongoing: true,
    autoCancel: false,
    pressAction: { id: 'default' },
  };
  return { id: NOTIFICATION_ID, title, body, android };
}

async function applyMode() {
  const mode = wantedMode();
  if (mode === current) return;
  // During a call the revival would take the microphone from the service.
  if (mode !== 'connected') await notifee.cancelTriggerNotification(NOTIFICATION_ID);
  if (mode === 'off') {
    endTask?.();
    await notifee.stopForegroundService();
  } else {
    // Notifee has one service, whose types change when the same notification is shown again.
    await notifee.displayNotification(await serviceNotification(MODES[mode]));
  }
  current = mode;
  // Android does not restart Notifee's service. Showing its notification again does, and this app with it.
  if (mode === 'connected') await notifee.createTriggerNotification(await serviceNotification(MODES[mode]), REVIVAL);
}

/** Android may refuse to start the service from the background. The next return to the app tries again. */
const followMode = () => void (changing = changing.then(applyMode).catch(() => {}));

/** React Native keeps timers running, and so reconnects, only while a task like this one is unfinished. */
function runServiceTask() {
  // A revival starts the service unasked, perhaps when it is no longer wanted.
  if (current === 'off') current = 'connected';
  followMode();
  return new Promise<void>((resolve) => (endTask = resolve));
}

/** Without the service nothing can wait out of sight, so a lost connection is tried again at once, but not in a loop. */
function reconnectWithoutTimers() {
  if (current !== 'off' || AppState.currentState === 'active' || Date.now() - reconnectedAt < MINUTE) return;
  reconnectedAt = Date.now();
  // After Socket.IO has finished closing.
  void Promise.resolve().then(reconnectNow);
}

/** Runs a foreground service while the person stays connected or is in a call. */
export function workInBackground(): void {
  notifee.registerForegroundService(runServiceTask);
  useConnection.subscribe(
    ({ state }, before) => state === 'offline' && before.state === 'online' && reconnectWithoutTimers(),
  );
  useSession.subscribe(followMode);
  useCallStore.subscribe(followMode);
  useStayConnected.subscribe(followMode);
  AppState.addEventListener('change', followMode);
  followMode();
}
