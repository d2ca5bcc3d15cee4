import type { SignedInDevice } from '@muster/contract';
import { Card, Icon, IconButton, Tag, Text, View } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatMoment } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export function DeviceList({ devices, onSignOut }: { devices: SignedInDevice[]; onSignOut(id: string): void }) {
  const now = useNow();
  return (
    <Card>
      {devices.length === 0 && <Text tone="muted">Not signed in anywhere.</Text>}
      {devices.map(({ id, name, address, lastUsedAt, isCurrent }) => (
        <View key={id} className="flex-row items-center gap-3">
          <Icon name={/Muster|Android|iOS/.test(name) ? 'smartphone' : 'computer'} />
          <View className="flex-1">
            <Text weight="medium">{name}</Text>
            <Text size="detail" tone="muted">
              {joinDetails(isCurrent ? 'In use now' : `Last used: ${formatMoment(lastUsedAt, now)}`, address)}
            </Text>
          </View>
          {isCurrent ? (
            <Tag label="This device" tone="link" />
          ) : (
            <IconButton name="logout" color="danger" label={`Sign out ${name}`} onPress={() => onSignOut(id)} />
          )}
        </View>
      ))}
    </Card>
  );
}
