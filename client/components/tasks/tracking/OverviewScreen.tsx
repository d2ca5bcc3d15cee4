import type { TaskView } from '@muster/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActiveFilters } from '@/components/tasks/list/ActiveFilters';
import { FilterSheet } from '@/components/tasks/list/FilterSheet';
import { GroupSheet } from '@/components/tasks/pickers';
import { FILTER_LABELS } from '@/components/tasks/wording';
import { Button, Icon, IconButton, PageHeader, Row, Screen, Segmented, Text, Touchable, View } from '@/components/ui';
import { useExportTasks } from '@/hooks/tasks/useExportTasks';
import { useRoomForList } from '@/hooks/tasks/useRoomForList';
import type { TracksPublished } from '@/hooks/tasks/useTracksPublished';
import { useViewInUrl } from '@/hooks/tasks/useViewInUrl';
import { useViewNames } from '@/hooks/tasks/useViewNames';
import { useWide } from '@/hooks/useWide';
import { showView } from '@/services/tasks/viewStore';

export const PUBLISHED_LABEL = 'Published tasks';
const SCOPE_LABELS = { ...FILTER_LABELS, team: 'All my groups', published: PUBLISHED_LABEL };
const SCOPE_ICONS = {
  assigned: 'person-outline',
  created: 'outbox',
  team: 'people-outline',
  published: 'campaign',
} as const;
const ON_ALL_SIZES = { calendar: 'Calendar', tracking: 'Tracking' };
const PAGES = { board: 'Board', ...ON_ALL_SIZES };

interface Props {
  page: keyof typeof PAGES;
  /** What the page covers, and what its export holds. */
  view: TaskView;
  published?: TracksPublished;
  children: ReactNode;
}

/** The frame of the board, the calendar and the tracking page. Its title chooses whose tasks they show. */
export function OverviewScreen({ page, view, published, children }: Props) {
  useViewInUrl();
  const [wide, hasList] = [useWide(), useRoomForList()];
  const { group } = useViewNames(view);
  const [isChoosing, setChoosing] = useState(false);
  const [isFiltering, setFiltering] = useState(false);
  // Beside the list, the list's own filters are on show. The tracking page has none.
  const hasFilters = page !== 'tracking' && !(wide && hasList);
  const download = useExportTasks(view);
  const listTitle =
    view.filter === 'team'
      ? group || SCOPE_LABELS.team
      : [SCOPE_LABELS[view.filter], group].filter(Boolean).join(' · ');
  const title = published?.isShown ? PUBLISHED_LABEL : listTitle;
  const filters: (keyof typeof SCOPE_LABELS)[] =
    page === 'tracking' ? ['created', 'team'] : ['assigned', 'created', 'team'];
  if (published?.isOffered) filters.push('published');
  function choose(filter: keyof typeof SCOPE_LABELS, groupId?: string) {
    setChoosing(false);
    published?.show(filter === 'published');
    if (filter !== 'published') showView({ filter, groupId });
  }
  // Published tasks are exported from their roll-ups.
  const hasExport = !published?.isShown;
  const pages = (
    <Segmented
      label="Show as"
      options={(wide ? PAGES : ON_ALL_SIZES) as typeof PAGES}
      value={page}
      onChange={(next) => router.replace(`/tasks/${next}`)}
    />
  );
  const chooser = (
    <Touchable
      aria-label={`${title}: choose whose tasks`}
      onPress={() => setChoosing(true)}
      className="min-h-11 shrink flex-row items-center gap-1"
    >
      <Text size={wide ? 'title' : 'header'} numberOfLines={1} className="shrink">
        {title}
      </Text>
      <Icon name="expand-more" />
    </Touchable>
  );
  return (
    <Screen
      header={
        <PageHeader back="/tasks" besideList={hasList} leading={chooser}>
          {hasFilters && <IconButton name="tune" label="Filter and sort" onPress={() => setFiltering(true)} />}
          {wide ? (
            <View className="flex-row items-center gap-3 py-4 pl-1 pr-4">
              {pages}
              {hasExport && (
                <Button variant="secondary" label="Export CSV" loading={download.isPending} onPress={download.run} />
              )}
            </View>
          ) : (
            hasExport && (
              <IconButton name="download" label="Export CSV" disabled={download.isPending} onPress={download.run} />
            )
          )}
        </PageHeader>
      }
    >
      {!wide && <View className="px-4 pb-3">{pages}</View>}
      {hasFilters && <ActiveFilters overview />}
      {children}
      {isFiltering && <FilterSheet onClose={() => setFiltering(false)} />}
      {isChoosing && (
        <GroupSheet
          withArchived
          title="Whose tasks"
          onChoose={({ id }) => choose('team', id)}
          onClose={() => setChoosing(false)}
          header={
            <>
              {filters.map((filter) => (
                <Row
                  key={filter}
                  title={SCOPE_LABELS[filter]}
                  leading={
                    <View className="h-12 w-12 items-center justify-center rounded-xl bg-field">
                      <Icon name={SCOPE_ICONS[filter]} />
                    </View>
                  }
                  onPress={() => choose(filter)}
                />
              ))}
            </>
          }
        />
      )}
    </Screen>
  );
}
