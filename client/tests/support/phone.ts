// What a phone does to an app out of sight, as React Native's JavaTimerManager and Notifee's services have it.
// Import this before the app, since Socket.IO keeps the `setTimeout` that it finds.
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR } from '@muster/contract';
import notifee, { AlarmType, AndroidNotificationSetting, TriggerType } from '@notifee/react-native';
import { AppState } from 'react-native';

const MICROPHONE = 128;

export const phone = {
  /** What the notification area shows, by id. */
  tray: new Map(),
  /** Triggers by notification id. */
  alarms: new Map(),
  /** The types of the running foreground service. */
  service: undefined,
  /** The notification that WorkManager shows again every so often. */
  repeating: undefined,
  allowsExactAlarms: true,
};

let isInFront = true;
let isTaskRunning = false;
const heldTimers = [];
const areTimersPaused = () => process.env.EXPO_OS === 'android' && !isInFront && !isTaskRunning;
const releaseTimers = () => areTimersPaused() || heldTimers.splice(0).forEach((run) => run());

const { setTimeout: schedule, clearTimeout: cancel } = globalThis;
const cancelled = new WeakSet();
const longTimers = [];
export const passADay = () => longTimers.splice(0).forEach((run) => run());
globalThis.setTimeout = (callback, ms, ...rest) => {
  const run = () => cancelled.has(timer) || callback(...rest);
  const timer = schedule(() => (areTimersPaused() ? heldTimers.push(run) : run()), ms);
  if (ms >= HOUR && ms <= DAY) longTimers.push(() => (run(), clearTimeout(timer)));
  return timer;
};
globalThis.clearTimeout = (timer) => (timer instanceof Object && cancelled.add(timer), cancel(timer));

const watchers = new Set();
AppState.currentState = 'active';
AppState.addEventListener = (_event, watcher) => (watchers.add(watcher), { remove: () => watchers.delete(watcher) });

export function moveApp(state) {
  AppState.currentState = state;
  isInFront = state === 'active';
  [...watchers].forEach((watcher) => watcher(state));
  releaseTimers();
}

/** Like `waitFor`, but by a clock that is never paused. */
export async function eventually(check) {
  for (const end = Date.now() + 20_000; Date.now() < end; await sleep(20)) {
    try {
      return check();
    } catch {}
  }
  return check();
}

function startService({ foregroundServiceTypes: types }) {
  if (types.includes(MICROPHONE) && AppState.currentState !== 'active') throw new Error('SecurityException');
  const isNew = !phone.service;
  phone.service = types;
  if (!isNew) return;
  const [task] = notifee.registerForegroundService.mock.lastCall;
  isTaskRunning = true;
  void task().then(() => (isTaskRunning = false));
  releaseTimers();
}

notifee.displayNotification.mockImplementation(async (notification) => {
  if (notification.android.asForegroundService) startService(notification.android);
  else phone.tray.set(notification.id, notification);
});
notifee.stopForegroundService.mockImplementation(async () => (phone.service = undefined));
notifee.cancelDisplayedNotification.mockImplementation(async (id) => phone.tray.delete(id));
notifee.cancelNotification.mockImplementation(async (id) => (phone.tray.delete(id), phone.alarms.delete(id)));
notifee.cancelTriggerNotification.mockImplementation(async (id) => {
  phone.alarms.delete(id);
  if (phone.repeating?.id === id) phone.repeating = undefined;
});
notifee.cancelAllNotifications.mockImplementation(async () => (phone.tray.clear(), phone.alarms.clear()));
notifee.getTriggerNotificationIds.mockImplementation(async () => [...phone.alarms.keys()]);
notifee.createTriggerNotification.mockImplementation(async (notification, trigger) => {
  if (trigger.type === TriggerType.INTERVAL) return void (phone.repeating = notification);
  // Without the permission an exact alarm is dropped, and no error says so.
  const isExact = trigger.alarmManager.type === AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  if (phone.allowsExactAlarms || !isExact) phone.alarms.set(notification.id, { ...trigger, isExact });
});
notifee.getNotificationSettings.mockImplementation(async () => ({
  authorizationStatus: 1,
  android: { alarm: AndroidNotificationSetting[phone.allowsExactAlarms ? 'ENABLED' : 'DISABLED'] },
}));
