import type { Hub } from '@muster/contract';
import { useState } from 'react';
import { TabHeader } from '@/components/shell/TabHeader';
import { Avatar, Card, IconButton, PagedList, Row, Screen, Segmented, Text, Touchable, View } from '@/components/ui';
import { useHubs } from '@/hooks/hubs/useHubs';
import { useHasRole } from '@/hooks/useMe';
import { useOpen } from '@/hooks/useOpen';
import { countOf } from '@/utils/text';
import { FollowButton } from './FollowButton';
import { HubSummary } from './HubSummary';

const TABS = { followed: 'Followed', all: 'Discover' };

function DiscoverCard({ hub }: { hub: Hub }) {
  const { open, isOpen } = useOpen();
  const path = `/hubs/${hub.id}` as const;
  return (
    <Card
      role="group"
      aria-label={hub.name}
      className={`mx-4 mb-2.5 border-2 ${isOpen(path) ? 'border-accent' : 'border-transparent'}`}
    >
      <View className="flex-row items-center gap-3">
        <Touchable
          aria-current={isOpen(path) || undefined}
          onPress={() => open(path)}
          className="flex-1 flex-row items-center gap-3"
        >
          <HubSummary hub={hub} />
        </Touchable>
        <FollowButton key={hub.id} hub={hub} />
      </View>
      {!!hub.description && (
        <Text tone="muted" numberOfLines={2}>
          {hub.description}
        </Text>
      )}
    </Card>
  );
}

export function HubLists() {
  const { open, isOpen } = useOpen();
  const isModerator = useHasRole('moderator');
  const [filter, setFilter] = useState<keyof typeof TABS>('followed');
  const hubs = useHubs(filter);
  const create = () => open('/hubs/new');
  return (
    <Screen
      list
      header={
        <TabHeader title="Hubs">{isModerator && <IconButton name="add" label="New hub" onPress={create} />}</TabHeader>
      }
    >
      <View className="px-4 pb-3">
        <Segmented label="Hubs to show" options={TABS} value={filter} onChange={setFilter} />
      </View>
      <PagedList
        key={filter}
        query={hubs}
        items={hubs.items}
        keyExtractor={(hub) => hub.id}
        empty={
          filter === 'followed'
            ? {
                icon: 'groups',
                title: 'You follow no hubs yet',
                message: 'Hubs are where colleagues ask questions and share ideas.',
                action: { label: 'Discover hubs', onPress: () => setFilter('all') },
              }
            : {
                icon: 'groups',
                title: 'No hubs yet',
                message: 'Hubs are created by moderators.',
                action: isModerator ? { label: 'Create a hub', onPress: create } : undefined,
              }
        }
        renderItem={({ item: hub }) =>
          filter === 'all' ? (
            <DiscoverCard hub={hub} />
          ) : (
            <Row
              title={hub.name}
              subtitle={hub.description || countOf(hub.followerCount, 'follower')}
              leading={<Avatar group of={hub} />}
              selected={isOpen(`/hubs/${hub.id}`)}
              onPress={() => open(`/hubs/${hub.id}`)}
            />
          )
        }
      />
    </Screen>
  );
}
