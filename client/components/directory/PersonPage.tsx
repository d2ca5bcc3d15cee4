import { directoryRoutes } from '@muster/contract';
import { useLocalSearchParams } from 'expo-router';
import { Loaded, PageHeader, Screen, ScrollBody } from '@/components/ui';
import { useAnswer } from '@/hooks/useAnswer';
import { PersonActions } from './PersonActions';
import { PersonSummary } from './PersonSummary';

export function PersonPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen header={<PageHeader back="/directory" besideList />}>
      <Loaded query={useAnswer(directoryRoutes.person, { params: { id } })}>
        {(person) => (
          <ScrollBody>
            <PersonSummary person={person}>
              {person.status === 'active' && <PersonActions person={person} />}
            </PersonSummary>
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
