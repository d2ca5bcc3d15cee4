import type { TrackingScope, Workload, WorkloadScope } from '@muster/contract';
import { useState } from 'react';
import { Platform } from 'react-native';
import type { OpenTasks } from '@/components/tasks/wording';
import { Button, Card, Chip, Loaded, SearchField, Segmented, Text, View } from '@/components/ui';
import { useHasSites } from '@/hooks/directory/useSiteSearch';
import { useExportFigures } from '@/hooks/tasks/useExportFigures';
import { useWorkloads } from '@/hooks/tasks/useTracking';
import { useDebounced } from '@/hooks/useDebounced';
import { openPath } from '@/hooks/useOpen';
import { useWide } from '@/hooks/useWide';
import { joinDetails } from '@/utils/text';
import type { Within } from './outcomes';
import { Columns, WorkloadRow } from './WorkloadRow';

type Place = NonNullable<Workload['place']>;
const BY_PLACE = { person: 'People', site: 'Sites', region: 'Regions' };
const GROUPINGS = { ...BY_PLACE, publication: 'Tasks' };
const SUBJECTS = { person: 'Person', site: 'Site', region: 'Region', publication: 'Task' };

interface Narrowing {
  by: WorkloadScope['by'];
  region?: Place;
  site?: Place;
  reports?: boolean;
}

interface Props {
  scope: TrackingScope;
  startsBy: WorkloadScope['by'];
  within: Within;
  onOpen: OpenTasks;
}

export function WorkloadTable({ scope, startsBy, within, onOpen }: Props) {
  const wide = useWide();
  const hasSites = useHasSites();
  const [narrowing, setNarrowing] = useState<Narrowing>({ by: startsBy });
  const [typed, setTyped] = useState('');
  const searched = useDebounced(typed.trim());
  const { by, region, site, reports = false } = narrowing;
  const narrow = (changes: Partial<Narrowing>) => setNarrowing({ ...narrowing, ...changes });
  const q = (by === 'person' && searched) || undefined;
  const where = { regionId: region?.id, siteId: site?.id };
  const query = { ...scope, ...where, by, q, reports: String(reports) };
  const loads = useWorkloads(query);
  const download = useExportFigures(query);
  const headings = [SUBJECTS[by], 'Open', 'Overdue', 'On time'].map((heading) => (
    <Text key={heading} size="detail" weight="medium" tone="muted">
      {heading}
    </Text>
  ));
  function openPlace(place: Place) {
    if (by === 'publication') return openPath(`/tasks/published/${place.id}`);
    narrow(by === 'region' ? { by: 'site', region: place } : { by: 'person', site: place });
  }
  const isNarrowed = !!(q || region || site || reports);
  return (
    <Card className="gap-2">
      <View className={`screen-only gap-2 ${wide ? 'flex-row items-center' : ''}`}>
        {hasSites && (
          <Segmented
            label="Group by"
            options={(scope.filter === 'published' ? GROUPINGS : BY_PLACE) as typeof GROUPINGS}
            value={by}
            onChange={(next) => setNarrowing({ by: next, reports })}
          />
        )}
        {by === 'person' && (
          <View className={wide ? 'flex-1' : ''}>
            <SearchField placeholder="Find a person" maxLength={100} value={typed} onChangeText={setTyped} />
          </View>
        )}
      </View>
      <View className="screen-only flex-row flex-wrap items-center gap-x-2">
        <Chip label="My reports" selected={reports} onPress={() => narrow({ reports: !reports })} />
        {region && <Chip removable selected label={region.name} onPress={() => narrow({ region: undefined })} />}
        {site && <Chip removable selected label={site.name} onPress={() => narrow({ site: undefined })} />}
        <View className="grow" />
        <Button
          variant="ghost"
          icon="download"
          label="Export figures"
          className="-mr-3"
          loading={download.isPending}
          onPress={download.run}
        />
      </View>
      {Platform.OS === 'web' && isNarrowed && (
        <Text weight="medium" className="paper-only">
          {joinDetails(reports && 'My reports', region?.name, site?.name, q && `“${q}”`)}
        </Text>
      )}
      <Loaded query={loads}>
        {() =>
          loads.items.length === 0 ? (
            <Text tone="muted">
              {isNarrowed
                ? 'Nobody like that holds any of these tasks.'
                : 'Once tasks are assigned, each person’s load appears here.'}
            </Text>
          ) : (
            <View>
              <Columns cells={headings} className="pb-2" />
              {loads.items.map((load) => (
                <WorkloadRow
                  key={(load.person ?? load.place)?.id ?? 'nobody'}
                  load={load}
                  icon={by === 'publication' ? 'campaign' : 'place'}
                  within={within}
                  onOpen={(title, view) => onOpen(title, view, where)}
                  onOpenPlace={openPlace}
                />
              ))}
              {loads.hasNextPage && (
                <Button
                  variant="ghost"
                  label={`Show more ${GROUPINGS[by].toLowerCase()}`}
                  className="screen-only"
                  loading={loads.isFetchingNextPage}
                  onPress={loads.fetchNextPage}
                />
              )}
              {loads.hasNextPage && Platform.OS === 'web' && (
                <Text tone="muted" className="paper-only">
                  {`These are the first ${loads.items.length.toLocaleString()}. The export has them all.`}
                </Text>
              )}
            </View>
          )
        }
      </Loaded>
    </Card>
  );
}
