import { notificationRoutes } from '@muster/contract';
import { QueryObserver } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router, type Href } from 'expo-router';
import { api } from '@/services/api';
import { keyOf, queryClient } from '@/services/offline/cache';
import type { PushGateway, PushMessage } from '@/services/push/PushGateway';
import { tray } from '@/services/push/tray';
import { storedValue } from '@/services/storage/storedValue';
import { toast } from '@/services/toast';
import { useConnection } from '@/stores/connection';
import { hasIdledOut } from '@/stores/siteDevice';

const storedToken = storedValue<string>('session:pushToken');

async function show(message: PushMessage) {
  // A site device that slept has not yet noticed that its person left.
  if (hasIdledOut()) return;
  const open = () => router.navigate(message.link as Href, { withAnchor: true });
  if (await tray.isAllowed()) await tray.show(message);
  else if (message.isReminder) toast.notice(`Reminder: ${message.body}`, { label: 'Open', onPress: open });
}

/** A failure is tried again at the next connection. */
function registerOnce(gateway: PushGateway) {
  if (storedToken.read()) return;
  const token = randomUUID();
  gateway.register(token).then(
    () => storedToken.write(token),
    () => {},
  );
}

/** The gateway applies the person's switches to alerts and messages, so they are kept at hand. */
const keepSwitches = () =>
  new QueryObserver(queryClient, {
    queryKey: keyOf(notificationRoutes.switches),
    queryFn: () => api(notificationRoutes.switches, {}),
    meta: { keep: true },
  }).subscribe(() => {});

/** Shows what the gateway receives in the system's tray, whether or not a screen is open. Returns how to stop. */
export function deliverPushes(gateway: PushGateway): () => void {
  const stops = [
    keepSwitches(),
    useConnection.subscribe(({ state }) => state === 'online' && registerOnce(gateway)),
    gateway.onReceive((message) => void show(message).catch(() => {})),
  ];
  return () => stops.forEach((stop) => stop());
}
