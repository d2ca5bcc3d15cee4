import { useOutbox } from '@/services/offline/outbox';
import { useConnection } from '@/stores/connection';
import { joinDetails } from '@/utils/text';
import { Text } from './Text';
import { View } from './View';

export function ConnectionBanner({ className = '' }: { className?: string }) {
  const isOffline = useConnection(({ state }) => state === 'offline');
  const waiting = useOutbox(({ entries }) => entries.length);
  if (!isOffline) return null;
  return (
    <View role="status" className={`items-center bg-amber py-1 ${className}`}>
      <Text size="detail" weight="medium" tone="black">
        {joinDetails('Offline', waiting > 0 && `${waiting} waiting`)}
      </Text>
    </View>
  );
}
