import type { Publication } from '@muster/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { reachLabel, scheduleLabel, stageLabel } from '@/components/publishing/wording';
import {
  Card,
  Loaded,
  Notice,
  PageHeader,
  ProgressBar,
  Screen,
  ScrollBody,
  Text,
  Touchable,
  View,
} from '@/components/ui';
import { useMarkSeen } from '@/hooks/notifications/useMarkSeen';
import { usePublication } from '@/hooks/publishing/usePublication';
import { useRollUpView, type RollUpView } from '@/hooks/publishing/useRollUpView';
import { useRoomForList } from '@/hooks/tasks/useRoomForList';
import { useNow } from '@/hooks/useNow';
import { useWide } from '@/hooks/useWide';
import { hasCode } from '@/services/api';
import { countOf, joinDetails } from '@/utils/text';
import { Actions, DayStepper } from './Actions';
import { AnswersTable } from './AnswersTable';
import { Filters } from './Filters';
import { PeopleList, RegionList, SiteList } from './PhoneLists';
import { PhotoGallery } from './PhotoGallery';
import { Details } from './Sheets';
import { PeopleTable, SitesTable } from './Tables';
import { TotalsCard, TotalsTiles } from './Totals';

const SIGHTS = { sites: 'Your sites', reports: 'Your reports' };
const STATE_NOTICES = {
  published: null,
  paused:
    'Nothing new goes out, because its author has left or may no longer publish it. It resumes when it is handed over.',
  withdrawn: 'This was withdrawn. The work that was done stays on record here.',
};

function Stage({ publication }: { publication: Publication }) {
  const label = stageLabel(publication, useNow()) ?? '';
  const { progress, state } = publication;
  if (!progress) return <Notice variant="info" text={state === 'scheduled' ? label : STATE_NOTICES[state]} />;
  return (
    <Card className="gap-2">
      <Text role="status">{label}</Text>
      <ProgressBar fraction={progress.done / progress.total} label="Progress" />
      {progress.hasFailed && (
        <Text tone="danger">
          It has been held up, and is being tried again. An admin can see why under Background work.
        </Text>
      )}
    </Card>
  );
}

function Content(view: RollUpView) {
  const wide = useWide();
  const { tab, slice } = view;
  if (tab === 'answers') return <AnswersTable {...slice} />;
  if (tab === 'photos') return <PhotoGallery {...slice} />;
  if (tab === 'regions') return <RegionList {...view} />;
  if (tab === 'sites') return wide ? <SitesTable {...slice} /> : <SiteList {...view} />;
  return wide ? <PeopleTable {...slice} /> : <PeopleList {...view} />;
}

function RollUp({ publication, day, onDay }: { publication: Publication; day?: string; onDay(day: string): void }) {
  const [wide, hasList, now] = [useWide(), useRoomForList(), useNow()];
  const view = useRollUpView(publication, day);
  const { title, sight, state, sitesStillToStart, previousDay } = publication;
  const reach = sight === 'all' ? reachLabel(publication) : SIGHTS[sight];
  const facts = joinDetails(
    reach,
    publication.groupMode === 'everyone' && 'Each person',
    scheduleLabel(publication, now),
  );
  const stepper = <DayStepper publication={publication} onDay={onDay} />;
  return (
    <Screen
      header={
        <PageHeader back="/tasks/published" besideList={hasList} title={wide ? title : undefined} subtitle={facts}>
          <View className={`flex-row items-center gap-2 ${wide ? 'py-3' : ''}`}>
            {stepper}
            <Actions {...view} />
          </View>
        </PageHeader>
      }
    >
      <ScrollBody full>
        {!wide && (
          <View className="gap-1.5">
            <Text role="heading" size="title">
              {title}
            </Text>
            <Text size="detail" tone="muted">
              {facts}
            </Text>
          </View>
        )}
        <Stage publication={publication} />
        {state === 'scheduled' ? (
          <Details publication={publication} />
        ) : (
          <View className="gap-3">
            {wide ? <TotalsTiles {...view} /> : <TotalsCard {...view} />}
            {sitesStillToStart > 0 && (
              <Touchable onPress={() => onDay(previousDay!)} className="-my-3 min-h-11 justify-center self-start">
                <Text size="detail" tone="link">
                  {`${countOf(sitesStillToStart, 'more site is', 'more sites are')} still on the day before`}
                </Text>
              </Touchable>
            )}
            <Filters {...view} />
            <Content {...view} />
          </View>
        )}
      </ScrollBody>
    </Screen>
  );
}

function LoadedRollUp({ id, linkedDay }: { id: string; linkedDay?: string }) {
  const [day, setDay] = useState(linkedDay);
  const query = usePublication(id, day);
  const hasList = useRoomForList();
  useMarkSeen([id]);
  const loaded = (
    <Loaded query={query}>{(publication) => <RollUp publication={publication} day={day} onDay={setDay} />}</Loaded>
  );
  // The roll-up has a header of its own.
  if (query.data && !hasCode(query.error, 'notFound')) return loaded;
  return <Screen header={<PageHeader back="/tasks/published" besideList={hasList} />}>{loaded}</Screen>;
}

export function RollUpPage() {
  const { id, day } = useLocalSearchParams<{ id: string; day?: string }>();
  return <LoadedRollUp key={`${id}:${day}`} id={id} linkedDay={day} />;
}
