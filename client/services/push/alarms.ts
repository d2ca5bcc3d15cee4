import notifee, { AlarmType, AndroidNotificationSetting, TriggerType } from '@notifee/react-native';
import type { PushMessage } from './PushGateway';
import { notificationFor } from './tray';

/** Notifications that the system shows at a set time, whether or not the app is running. */
interface Alarms {
  /** Android needs a permission for that. Without it an alarm can be an hour late. */
  areExact(): Promise<boolean>;
  askForExact(): Promise<void>;
  set(message: PushMessage, at: number, isExact: boolean): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** Also takes it from the tray, if it has gone off. */
  cancel(id: string): Promise<void>;
}

export const alarms: Alarms | undefined = {
  areExact: async () => (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED,
  askForExact: () => notifee.openAlarmPermissionSettings(),
  async set(message, timestamp, isExact) {
    // Both kinds wake a dozing phone. Notifee silently drops an exact alarm that it has no permission for.
    const alarmManager = {
      type: isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    };
    const notification = await notificationFor(message);
    await notifee.createTriggerNotification(notification, { type: TriggerType.TIMESTAMP, timestamp, alarmManager });
  },
  pendingIds: () => notifee.getTriggerNotificationIds(),
  cancel: (id) => notifee.cancelNotification(id),
};
