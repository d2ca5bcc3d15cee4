import { consoleRoutes, OVERVIEW_FILTERS, type OverviewCount, type RouteAnswer } from '@muster/contract';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { LeaversTasks } from '@/components/tasks/tracking/TransferTasks';
import { SiteFigures } from '@/components/sites/SiteFigures';
import {
  Button,
  Card,
  Figure,
  Loaded,
  Notice,
  PageHeader,
  Screen,
  ScrollBody,
  SectionLabel,
  Text,
  View,
} from '@/components/ui';
import { LastSyncCard } from '@/components/workCredentials/LastSyncCard';
import { useOverview } from '@/hooks/admin/useOverview';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { formatMoment } from '@/utils/dates';
import { BackgroundWork, FailedWork } from './backgroundWork/BackgroundWork';
import { describeImport } from './wording';

type Overview = RouteAnswer<typeof consoleRoutes.overview>;

const SECTIONS: Record<string, Partial<Record<OverviewCount, string>>> = {
  'Needs attention': {
    resetRequested: 'Reset requests',
    locked: 'Locked out',
    sponsorLeft: 'Sponsor has left',
    invited: 'Pending invitations',
    expiring: 'About to expire',
  },
  People: { active: 'Active', external: 'External', neverSignedIn: 'Never signed in', disabled: 'Disabled' },
};
const URGENT: OverviewCount[] = ['resetRequested', 'locked', 'sponsorLeft'];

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
      {lastImport?.isComplete === false && (
        <Notice variant="info" text="This import is still loading. It goes on by itself until it is complete." />
      )}
      <Button
        variant={lastImport ? 'secondary' : 'primary'}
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
      <Loaded query={useOverview()}>
        {({ counts, lastImport }) => (
          <ScrollBody full>
            <FailedWork />
            {Object.entries(SECTIONS).map(([section, labels]) => (
              <Fragment key={section}>
                <SectionLabel>{section}</SectionLabel>
                <View className="flex-row flex-wrap gap-3">
                  {(Object.entries(labels) as [OverviewCount, string][]).map(([name, label]) => (
                    <Figure
                      key={name}
                      label={label}
                      count={counts[name]}
                      warns={URGENT.includes(name)}
                      onPress={() => router.push({ pathname: '/admin/people', params: OVERVIEW_FILTERS[name] })}
                    />
                  ))}
                </View>
              </Fragment>
            ))}
            <LeaversTasks />
            <SiteFigures />
            <SectionLabel>Import and sync</SectionLabel>
            <LastImportCard lastImport={lastImport} />
            <LastSyncCard />
            <BackgroundWork />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
