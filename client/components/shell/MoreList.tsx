import { ScrollView } from 'react-native';
import { useTabBadges } from '@/hooks/shell/useTabBadges';
import { signOutWithWarning, useLeaveLabel } from './signOutWithWarning';
import { CountBadge, Icon, Row, Screen, View } from '@/components/ui';
import { openPath } from '@/hooks/useOpen';
import { useDestinations } from './destinations';
import { TabHeader } from './TabHeader';

export function MoreList() {
  const destinations = useDestinations().filter(({ place }) => place === 'more');
  const badges = useTabBadges();
  const leaveLabel = useLeaveLabel();
  return (
    <Screen list header={<TabHeader title="More" />}>
      <ScrollView>
        {destinations.map(({ name, label, icon }) => (
          <Row
            key={name}
            title={label}
            leading={<Icon name={icon} color="link" />}
            trailing={
              <View className="flex-row items-center gap-1">
                <CountBadge count={badges[name] ?? 0} />
                <Icon name="chevron-right" />
              </View>
            }
            onPress={() => openPath(`/${name}`)}
          />
        ))}
        <Row title={leaveLabel} leading={<Icon name="logout" color="danger" />} onPress={signOutWithWarning} />
      </ScrollView>
    </Screen>
  );
}
