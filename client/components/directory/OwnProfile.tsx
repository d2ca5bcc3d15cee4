import { Notice, PageHeader, Screen, ScrollBody } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { PersonSummary } from './PersonSummary';
import { PhotoButtons } from './PhotoButtons';
import { describeRoles } from './roles';

export function OwnProfile() {
  const me = useMe();
  return (
    <Screen header={<PageHeader title="Profile" back="/more" besideList />}>
      <ScrollBody>
        <PersonSummary person={me} moreFields={{ Roles: describeRoles(me.roles) }}>
          <PhotoButtons person={me} />
        </PersonSummary>
        <Notice variant="info" text="A directory admin can correct these details." />
      </ScrollBody>
    </Screen>
  );
}
