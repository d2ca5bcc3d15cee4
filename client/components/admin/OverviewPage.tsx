import { consoleRoutes, type PeopleFilter, type RouteAnswer } from '@muster/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Button, Card, Loaded, PageHeader, Screen, ScrollBody, SectionLabel, Text } from '@/components/ui';
import { LastSyncCard } from '@/components/workCredentials/LastSyncCard';
import { useAnswer } from '@/hooks/useAnswer';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { formatMoment } from '@/utils/dates';
import { Figure } from './Figure';
import { describeImport } from './wording';

type Overview = RouteAnswer<typeof consoleRoutes.overview>;

const showPeople = (params: Partial<PeopleFilter>) => () => router.push({ pathname: '/admin/people', params });

function LastImportCard({ lastImport }: Pick<Overview, 'lastImport'>) {
  const [now, { open }] = [useNow(), useOpen()];
  return (
    <Card>
      <Text size="row">Last import</Text>
      <Text tone="muted">
        {lastImport
          ? `${formatMoment(lastImport.at, now)}: ${describeImport(lastImport)}.`
          : 'No staff list has been loaded yet.'}
      </Text>
      <Button
        kind={lastImport ? 'secondary' : 'primary'}
        icon="upload-file"
        label="Import a file"
        className="self-start"
        onPress={() => open('/admin/import')}
      />
    </Card>
  );
}

export function OverviewPage() {
  return (
    <Screen header={<PageHeader title="Overview" back="/admin" besideList />}>
      <Loaded query={useAnswer(consoleRoutes.overview, {}, { alwaysFresh: true })}>
        {({ people, waiting, lastImport }) => (
          <ScrollBody full>
            <SectionLabel>Needs attention</SectionLabel>
            <View className="flex-row flex-wrap gap-3">
              <Figure
                warns
                label="Reset requests"
                count={waiting.resetRequested}
                onPress={showPeople({ standing: 'resetRequested' })}
              />
              <Figure warns label="Locked out" count={waiting.locked} onPress={showPeople({ standing: 'locked' })} />
              <Figure
                label="Pending invitations"
                count={waiting.invited}
                onPress={showPeople({ standing: 'invited' })}
              />
              <Figure label="About to expire" count={waiting.expiring} onPress={showPeople({ standing: 'expiring' })} />
            </View>
            <SectionLabel>People</SectionLabel>
            <View className="flex-row flex-wrap gap-3">
              <Figure label="Active" count={people.active} onPress={showPeople({ status: 'active' })} />
              <Figure
                label="External"
                count={people.external}
                onPress={showPeople({ status: 'active', kind: 'external' })}
              />
              <Figure
                label="Never signed in"
                count={people.neverSignedIn}
                onPress={showPeople({ standing: 'neverSignedIn' })}
              />
              <Figure label="Disabled" count={people.disabled} onPress={showPeople({ status: 'disabled' })} />
            </View>
            <SectionLabel>Import and sync</SectionLabel>
            <LastImportCard lastImport={lastImport} />
            <LastSyncCard />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
