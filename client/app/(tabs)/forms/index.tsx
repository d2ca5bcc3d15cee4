import { TabHeader } from '@/components/shell/TabHeader';
import { Placeholder, Screen } from '@/components/ui';

export default function FormsStart() {
  return (
    <Screen list header={<TabHeader title="Forms" />}>
      <Placeholder icon="description" title="No forms shared with you." />
    </Screen>
  );
}
