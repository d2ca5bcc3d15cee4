import type { Tray } from './PushGateway';

const isSupported = 'Notification' in window;
const shown = new Map<string, Notification>();
let openLink: ((link: string) => void) | undefined;

export const tray: Tray = {
  isAllowed: async () => isSupported && Notification.permission === 'granted',
  askPermission: async () => isSupported && (await Notification.requestPermission()) === 'granted',
  async show({ id, title, body, link, isAlert }) {
    if (!(await tray.isAllowed())) return;
    const notification = new Notification(title, { body, tag: id, requireInteraction: isAlert });
    shown.set(id, notification);
    notification.onclose = () => shown.get(id) === notification && shown.delete(id);
    notification.onclick = () => {
      window.focus();
      openLink?.(link);
      notification.close();
    };
  },
  dismiss: async (id) => shown.get(id)?.close(),
  clear: async () => shown.forEach((notification) => notification.close()),
  onTap(open) {
    openLink = open;
    return () => (openLink = undefined);
  },
};
