import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import type { Event, Notification, NotificationSettings } from '@notifee/react-native';
import { duringSystemScreen } from '@/services/systemScreen';
import type { PushMessage, Tray } from './PushGateway';

/** The drawable that app.json makes of assets/notification_icon.png. */
export const SMALL_ICON = 'notification_icon';

const isGranted = (settings: NotificationSettings) => settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
/** Notifee reads a title and body as HTML on Android. */
const asText = (text: string) =>
  process.env.EXPO_OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

let openLink: ((link: string) => void) | undefined;

function openTarget(notification?: Notification) {
  const link = notification?.data?.link;
  if (typeof link === 'string') openLink?.(link);
}

async function handleEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) openTarget(detail.notification);
}

notifee.onBackgroundEvent(handleEvent);

/** A message as Notifee takes it, to be shown now or by a trigger. Creates its Android channel. */
export async function notificationFor({ id, title, body, link, isAlert }: PushMessage): Promise<Notification> {
  const channelId = await notifee.createChannel({
    ...(isAlert ? { id: 'alerts', name: 'Alerts' } : { id: 'activity', name: 'Messages and activity' }),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: { link },
    android: { channelId, smallIcon: SMALL_ICON, pressAction: { id: 'default' } },
    ios: { sound: 'default', interruptionLevel: isAlert ? 'timeSensitive' : 'active' },
  };
}

export const tray: Tray = {
  isAllowed: async () => isGranted(await notifee.getNotificationSettings()),
  askPermission: async () => isGranted(await duringSystemScreen(() => notifee.requestPermission())),
  show: async (message) => void (await notifee.displayNotification(await notificationFor(message))),
  dismiss: (id) => notifee.cancelDisplayedNotification(id),
  clear: () => notifee.cancelAllNotifications(),
  onTap(open) {
    openLink = open;
    void notifee.getInitialNotification().then((initial) => openTarget(initial?.notification));
    const stopListening = notifee.onForegroundEvent(handleEvent);
    return () => {
      openLink = undefined;
      stopListening();
    };
  },
};
