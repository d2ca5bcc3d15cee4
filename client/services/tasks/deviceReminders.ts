import { DAY, MINUTE, SECOND, taskRoutes, type Notification } from '@muster/contract';
import { AppState } from 'react-native';
import { api } from '@/services/api';
import { isSwitchedOn } from '@/services/notifications/switches';
import { useOutbox } from '@/services/offline/outbox';
import { alarms } from '@/services/push/alarms';
import { runWithin } from '@/services/runWithin';
import { storedValue } from '@/services/storage/storedValue';
import { toast } from '@/services/toast';
import { useSession } from '@/stores/session';
import { waitingChanges } from './changes';
import { applyChanges } from './pending';
import { cachedTask } from './taskCache';

const PREFIX = 'taskReminder:';
const SETTLE_MS = SECOND;
const CLOCK_TOLERANCE_MS = 5 * MINUTE;
const REMEMBER_MS = 14 * DAY;

interface Reminder {
  taskId: string;
  title: string;
  at: string;
}

const fromServer = storedValue<Reminder[]>('cache:taskReminders');
/** The alarms that were set. `matched` means that the server's notification for it has arrived. */
const scheduled = storedValue<(Reminder & { matched?: boolean; isExact?: boolean })[]>('session:taskAlarms');
const hasOfferedExact = storedValue<boolean>('device:offeredExactAlarms');
const alarmId = ({ taskId, at }: Reminder) => `${PREFIX}${taskId}:${at}`;

/** Whether this is a reminder that the phone's own alarm shows on time. An alarm that may be late gives way to it. */
export async function isShownByDevice({ targetType, targetId, createdAt }: Notification): Promise<boolean> {
  if (targetType !== 'taskReminder') return false;
  const known = scheduled.read() ?? [];
  const latest = Date.parse(createdAt) + CLOCK_TOLERANCE_MS;
  const twin = known.find(({ taskId, at, matched }) => taskId === targetId && !matched && Date.parse(at) <= latest);
  if (!twin || !alarms) return false;
  scheduled.write(known.map((alarm) => (alarm === twin ? { ...twin, matched: true } : alarm)));
  // Taking the permission away also cancels the exact alarms.
  if (twin.isExact && (await alarms.areExact())) return true;
  await alarms.cancel(alarmId(twin));
  return false;
}

function offerExactAlarms(onPress: () => void) {
  if (hasOfferedExact.read() || AppState.currentState !== 'active') return;
  hasOfferedExact.write(true);
  toast.notice('Without a connection, reminders can be an hour late unless you allow alarms.', {
    label: 'Allow',
    onPress,
  });
}

function wantedReminders(): Reminder[] {
  const me = useSession.getState().user;
  if (!me || !isSwitchedOn('task')) return [];
  const byTask = new Map((fromServer.read() ?? []).map((reminder) => [reminder.taskId, reminder]));
  for (const [taskId, changes] of waitingChanges(useOutbox.getState().entries)) {
    const task = applyChanges(cachedTask(taskId), changes, me);
    if (task?.remindAt) byTask.set(taskId, { taskId, title: task.title, at: task.remindAt });
    else byTask.delete(taskId);
  }
  return [...byTask.values()].filter(({ at }) => Date.parse(at) > Date.now());
}

async function syncAlarms(device: NonNullable<typeof alarms>): Promise<void> {
  // Without a connection, the last known list stands.
  await api(taskRoutes.reminders, {}).then(fromServer.write, () => {});
  const isExact = await device.areExact();
  const pendingIds = (await device.pendingIds()).filter((id) => id.startsWith(PREFIX));
  const known = scheduled.read() ?? [];
  const spent = known.filter(
    ({ at, matched }) => (matched || Date.parse(at) <= Date.now()) && Date.parse(at) > Date.now() - REMEMBER_MS,
  );
  const wanted = wantedReminders().filter((reminder) => !spent.some((other) => alarmId(other) === alarmId(reminder)));
  scheduled.write([...spent, ...wanted.map((reminder) => ({ ...reminder, isExact }))]);
  if (!isExact && wanted.length > 0) offerExactAlarms(device.askForExact);
  const keptIds = new Set([...spent, ...wanted].map(alarmId));
  for (const id of pendingIds) if (!keptIds.has(id)) await device.cancel(id);
  for (const reminder of wanted) {
    // Signing out cancels all alarms, and none may follow.
    if (!useSession.getState().user) return;
    const id = alarmId(reminder);
    const old = known.find((alarm) => alarmId(alarm) === id);
    if (pendingIds.includes(id) && old?.title === reminder.title && old.isExact === isExact) continue;
    const message = {
      id,
      title: 'Task reminder',
      body: reminder.title,
      link: `/tasks/${reminder.taskId}`,
      isAlert: false,
    };
    await device.set(message, Date.parse(reminder.at), isExact);
  }
}

let syncing = Promise.resolve();

/** If the system refuses an alarm, the server's reminder is shown instead. */
export function syncAlarmsNow(): Promise<void> {
  const device = alarms;
  if (device && useSession.getState().user) syncing = syncing.then(() => syncAlarms(device)).catch(scheduled.remove);
  return syncing;
}

export function syncAlarmsSoon(delayMs = 0): void {
  if (alarms) runWithin(SETTLE_MS + delayMs, 'taskAlarms', syncAlarmsNow);
}
