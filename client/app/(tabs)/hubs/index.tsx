import { TabHeader } from '@/components/shell/TabHeader';
import { Placeholder, Screen } from '@/components/ui';

export default function HubsStart() {
  return (
    <Screen list header={<TabHeader title="Hubs" />}>
      <Placeholder icon="groups" title="No hubs yet" />
    </Screen>
  );
}
