import { TabHeader } from '@/components/shell/TabHeader';
import { Placeholder, Screen } from '@/components/ui';

export default function AnnouncementsStart() {
  return (
    <Screen list header={<TabHeader title="Announcements" />}>
      <Placeholder icon="campaign" title="No announcements yet" />
    </Screen>
  );
}
