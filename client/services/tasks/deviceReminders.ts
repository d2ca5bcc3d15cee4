import { DAY, MINUTE, SECOND, taskRoutes, type Notification } from '@muster/contract';
import { api } from '@/services/api';
import { isSwitchedOn } from '@/services/notifications/switches';
import { useOutbox } from '@/services/offline/outbox';
import { alarms } from '@/services/push/alarms';
import { runWithin } from '@/services/runWithin';
import { storedValue } from '@/services/storage/storedValue';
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
/** The alarms that were set. `matched` means that the server's notification for it was suppressed. */
const scheduled = storedValue<(Reminder & { matched?: boolean })[]>('session:taskAlarms');
const alarmId = ({ taskId, at }: Reminder) => `${PREFIX}${taskId}:${at}`;

/** Whether this is a reminder that the phone's own alarm shows. */
export function isShownByDevice({ targetType, targetId, createdAt }: Notification): boolean {
  if (targetType !== 'taskReminder') return false;
  const known = scheduled.read() ?? [];
  const latest = Date.parse(createdAt) + CLOCK_TOLERANCE_MS;
  const twin = known.find(({ taskId, at, matched }) => taskId === targetId && !matched && Date.parse(at) <= latest);
  if (twin) scheduled.write(known.map((alarm) => (alarm === twin ? { ...twin, matched: true } : alarm)));
  return twin !== undefined;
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
  const pendingIds = (await device.pendingIds()).filter((id) => id.startsWith(PREFIX));
  const known = scheduled.read() ?? [];
  const spent = known.filter(
    ({ at, matched }) => (matched || Date.parse(at) <= Date.now()) && Date.parse(at) > Date.now() - REMEMBER_MS,
  );
  const wanted = wantedReminders().filter((reminder) => !spent.some((other) => alarmId(other) === alarmId(reminder)));
  scheduled.write([...spent, ...wanted]);
  const keptIds = new Set([...spent, ...wanted].map(alarmId));
  for (const id of pendingIds) if (!keptIds.has(id)) await device.cancel(id);
  for (const reminder of wanted) {
    // Signing out cancels all alarms, and none may follow.
    if (!useSession.getState().user) return;
    const id = alarmId(reminder);
    if (pendingIds.includes(id) && known.some((old) => alarmId(old) === id && old.title === reminder.title)) continue;
    const message = {
      id,
      title: 'Task reminder',
      body: reminder.title,
      link: `/tasks/${reminder.taskId}`,
      isAlert: false,
    };
    await device.set(message, Date.parse(reminder.at));
  }
}

let syncing = Promise.resolve();

/** If the system refuses an alarm, the server's reminder is shown instead. */
export function syncAlarmsSoon(delayMs = 0): void {
  const device = alarms;
  if (!device) return;
  runWithin(SETTLE_MS + delayMs, 'taskAlarms', () => {
    if (useSession.getState().user) syncing = syncing.then(() => syncAlarms(device)).catch(scheduled.remove);
  });
}
