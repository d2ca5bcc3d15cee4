import { notificationRoutes } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useApiQuery } from '@/hooks/useApiQuery';
import { openLink } from '@/hooks/useOpen';
import type { PushGateway, PushMessage } from '@/services/push/PushGateway';
import { tray } from '@/services/push/tray';
import { storedValue } from '@/services/storage/storedValue';
import { toast } from '@/services/toast';
import { useConnection } from '@/stores/connection';

const storedToken = storedValue<string>('session:pushToken');

async function show(message: PushMessage) {
  if (await tray.isAllowed()) await tray.show(message);
  else if (message.isReminder)
    toast.notice(`Reminder: ${message.body}`, { label: 'Open', onPress: () => openLink(message.link) });
}

/** Shows what the gateway receives in the system's tray, and opens the target of a tap. */
export function usePush(gateway: PushGateway): void {
  const isOnline = useConnection(({ state }) => state === 'online');
  // Kept at hand for the gateway, which applies them to alerts and messages.
  useApiQuery(notificationRoutes.switches, {}, { keep: true });

  useEffect(() => {
    if (!isOnline || storedToken.read()) return;
    const token = randomUUID();
    // A failure is tried again at the next connection.
    gateway.register(token).then(
      () => storedToken.write(token),
      () => {},
    );
  }, [gateway, isOnline]);

  useEffect(() => {
    // A browser only asks after a click, which Settings offers.
    if (Platform.OS !== 'web') void tray.askPermission();
    const stops = [gateway.onReceive((message) => void show(message).catch(() => {})), tray.onTap(openLink)];
    return () => stops.forEach((stop) => stop());
  }, [gateway]);
}
