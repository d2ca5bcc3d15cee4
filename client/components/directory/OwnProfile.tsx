import { Notice, PageHeader, Screen, ScrollBody } from '@/components/ui';
import { usePerson } from '@/hooks/directory/usePerson';
import { useMe } from '@/hooks/useMe';
import { openPath } from '@/hooks/useOpen';
import { PersonSummary } from './PersonSummary';
import { PhotoButtons } from './PhotoButtons';
import { describeRoles } from './roles';

export function OwnProfile() {
  const me = useMe();
  const manager = usePerson(me.id).data?.manager;
  return (
    <Screen header={<PageHeader title="Profile" back="/more" besideList />}>
      <ScrollBody>
        <PersonSummary
          person={{ ...me, manager }}
          onOpenManager={(id) => openPath(`/directory/${id}`)}
          moreFields={{ Roles: describeRoles(me.roles) }}
        >
          <PhotoButtons person={me} />
        </PersonSummary>
        <Notice variant="info" text="A directory admin can correct these details." />
      </ScrollBody>
    </Screen>
  );
}
