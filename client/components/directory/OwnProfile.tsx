import { Notice, PageHeader, Screen, ScrollBody } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { PersonSummary } from './PersonSummary';

export function OwnProfile() {
  return (
    <Screen header={<PageHeader title="Profile" back="/more" besideList />}>
      <ScrollBody>
        <PersonSummary person={useMe()} />
        <Notice kind="info" text="A directory admin can correct these details." />
      </ScrollBody>
    </Screen>
  );
}
