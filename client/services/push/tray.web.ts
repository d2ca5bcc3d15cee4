import type { Tray } from './PushGateway';

const isSupported = 'Notification' in window;
const shown = new Map<string, Notification>();
let openLink: ((link: string) => void) | undefined;

// Browsers offer workers only over HTTPS and on loopback.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
workers?.addEventListener('message', ({ data }: MessageEvent<{ link?: string }>) => data.link && openLink?.(data.link));

async function shownByWorker(tag?: string): Promise<Notification[]> {
  const registration = isSupported ? await workers?.getRegistration() : undefined;
  return (await registration?.getNotifications({ tag })) ?? [];
}

export const tray: Tray = {
  isAllowed: async () => isSupported && Notification.permission === 'granted',
  askPermission: async () => isSupported && (await Notification.requestPermission()) === 'granted',
  async show({ id, title, body, link, isAlert }) {
    if (!(await tray.isAllowed())) return;
    const options = { body, tag: id, requireInteraction: isAlert, data: { link } };
    // Android's browsers show a notification only through a service worker, which then also gets the tap.
    const registration = await workers?.getRegistration();
    if (registration?.active) return registration.showNotification(title, options);
    const notification = new Notification(title, options);
    shown.set(id, notification);
    notification.onclose = () => shown.get(id) === notification && shown.delete(id);
    notification.onclick = () => {
      window.focus();
      openLink?.(link);
      notification.close();
    };
  },
  dismiss: async (id) => [shown.get(id), ...(await shownByWorker(id))].forEach((notification) => notification?.close()),
  clear: async () => [...shown.values(), ...(await shownByWorker())].forEach((notification) => notification.close()),
  onTap(open) {
    openLink = open;
    return () => (openLink = undefined);
  },
};
