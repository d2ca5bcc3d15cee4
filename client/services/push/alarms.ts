import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import type { PushMessage } from './PushGateway';
import { notificationFor } from './tray';

/** Notifications that the system shows at a set time, whether or not the app is running. */
interface Alarms {
  set(message: PushMessage, at: number): Promise<void>;
  pendingIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
}

export const alarms: Alarms | undefined = {
  async set(message, timestamp) {
    // This kind of alarm wakes a dozing phone and needs no permission for exact alarms.
    const alarmManager = { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE };
    const notification = await notificationFor(message);
    await notifee.createTriggerNotification(notification, { type: TriggerType.TIMESTAMP, timestamp, alarmManager });
  },
  pendingIds: () => notifee.getTriggerNotificationIds(),
  cancel: (id) => notifee.cancelTriggerNotification(id),
};
