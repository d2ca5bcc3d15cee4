import { router, useLocalSearchParams } from 'expo-router';
import { IconButton, Loaded, PageHeader, Screen, ScrollBody } from '@/components/ui';
import { usePerson } from '@/hooks/directory/usePerson';
import { useHasRole } from '@/hooks/useMe';
import { openPath } from '@/hooks/useOpen';
import { PersonActions } from './PersonActions';
import { PersonSummary } from './PersonSummary';

export function PersonPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isAdmin = useHasRole('directoryAdmin');
  const header = (
    <PageHeader back="/directory" besideList>
      {isAdmin && (
        <IconButton name="manage-accounts" label="Manage account" onPress={() => openPath(`/admin/people/${id}`)} />
      )}
    </PageHeader>
  );
  return (
    <Screen header={header}>
      <Loaded query={usePerson(id)}>
        {(person) => (
          <ScrollBody>
            <PersonSummary person={person} onOpenManager={(id) => router.push(`/directory/${id}`)}>
              {person.status === 'active' && <PersonActions person={person} />}
            </PersonSummary>
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
