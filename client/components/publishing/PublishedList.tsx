import type { Publication } from '@muster/contract';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListOrPrompt } from '@/components/shell/SplitStack';
import { TextButton } from '@/components/tasks/TextButton';
import { IconButton, PagedList, PageHeader, Row, Screen, SearchField, Text, View } from '@/components/ui';
import { usePublications } from '@/hooks/publishing/usePublications';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { joinDetails } from '@/utils/text';
import { TotalsBar } from './TotalsBar';
import { doneOfTotal, eachLabel, stageLabel, whenLabel } from './wording';

function PublishedRow({ publication }: { publication: Publication }) {
  const { open, isOpen } = useOpen();
  const now = useNow();
  const { id, title, totals } = publication;
  const path = `/tasks/published/${id}` as const;
  const facts = joinDetails(
    whenLabel(publication, now) ?? 'No date',
    eachLabel(publication).toLowerCase(),
    doneOfTotal(totals),
  );
  return (
    <Row
      title={title}
      selected={isOpen(path)}
      onPress={() => open(path)}
      subtitle={
        <View className="gap-2 pb-0.5 pt-0.5">
          <Text size="detail" tone="muted" numberOfLines={2}>
            {stageLabel(publication, now) ?? facts}
          </Text>
          <TotalsBar totals={totals} />
        </View>
      }
    />
  );
}

export function PublishedList() {
  const { open } = useOpen();
  const { bottom } = useSafeAreaInsets();
  const [typed, setTyped] = useState<string>();
  const [showsWithdrawn, setShowsWithdrawn] = useState(false);
  const list = usePublications(typed ?? '', showsWithdrawn);
  const publish = { label: 'Publish a task', onPress: () => open('/tasks/published/new') };
  const endSearch = () => setTyped(undefined);
  return (
    <Screen
      list
      header={
        <PageHeader title={showsWithdrawn ? 'Withdrawn' : 'Published'} back="/tasks">
          <IconButton name="search" label="Search published tasks" onPress={() => setTyped(typed ?? '')} />
          <IconButton name="add" {...publish} />
        </PageHeader>
      }
    >
      {typed !== undefined && (
        <View className="px-4 pb-2">
          <SearchField
            autoFocus
            placeholder="Search by title"
            maxLength={120}
            value={typed}
            onChangeText={setTyped}
            trailing={<IconButton name="close" size={20} color="muted" label="Close search" onPress={endSearch} />}
          />
        </View>
      )}
      <PagedList
        query={list}
        items={list.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PublishedRow publication={item} />}
        empty={
          typed || showsWithdrawn
            ? { icon: 'search-off', title: typed ? 'No title matches' : 'Nothing has been withdrawn' }
            : {
                icon: 'campaign',
                title: 'Nothing is published',
                message: 'Send one task to many sites, groups or people, and see here who has done it.',
                action: publish,
              }
        }
      />
      <View className="px-4" style={{ paddingBottom: bottom }}>
        <TextButton
          label={showsWithdrawn ? 'Show published' : 'Show withdrawn'}
          onPress={() => setShowsWithdrawn(!showsWithdrawn)}
        />
      </View>
    </Screen>
  );
}

export const PublishedStart = () => (
  <ListOrPrompt list={<PublishedList />} icon="campaign" prompt="Choose a published task" />
);
