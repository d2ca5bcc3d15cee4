import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { catchUpNow } from '@/services/realtime/socket';
import { syncAlarmsNow } from '@/services/tasks/deviceReminders';
import { useSession } from '@/stores/session';

const TASK = 'catchUp';
const LEAST_MINUTES_BETWEEN = 15;

function schedule(isSignedIn: boolean) {
  const change = isSignedIn
    ? registerTaskAsync(TASK, { minimumInterval: LEAST_MINUTES_BETWEEN })
    : unregisterTaskAsync(TASK);
  // The person may have turned Background App Refresh off.
  change.catch(() => {});
}

/** iOS lets no app hold a socket. When it grants time, the app shows what was missed and sets its reminders again. */
export function workInBackground(): void {
  defineTask(TASK, async () => {
    if (!(await catchUpNow())) return BackgroundTaskResult.Failed;
    await syncAlarmsNow();
    return BackgroundTaskResult.Success;
  });
  useSession.subscribe(({ user }, before) => !user !== !before.user && schedule(!!user));
  if (useSession.getState().user) schedule(true);
}
