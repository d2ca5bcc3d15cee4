import { ScrollView } from 'react-native';
import { signOutWithWarning } from './signOutWithWarning';
import { Icon, Row, Screen } from '@/components/ui';
import { openPath } from '@/hooks/useOpen';
import { useDestinations } from './destinations';
import { TabHeader } from './TabHeader';

export function MoreList() {
  const destinations = useDestinations().filter(({ place }) => place === 'more');
  return (
    <Screen list header={<TabHeader title="More" />}>
      <ScrollView>
        {destinations.map(({ name, label, icon }) => (
          <Row
            key={name}
            title={label}
            leading={<Icon name={icon} color="link" />}
            trailing={<Icon name="chevron-right" />}
            onPress={() => openPath(`/${name}`)}
          />
        ))}
        <Row title="Sign out" leading={<Icon name="logout" color="danger" />} onPress={signOutWithWarning} />
      </ScrollView>
    </Screen>
  );
}
