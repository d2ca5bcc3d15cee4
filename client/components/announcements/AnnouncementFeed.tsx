import type { Announcement } from '@muster/contract';
import { useState } from 'react';
import { Byline } from '@/components/directory/Byline';
import { TabHeader } from '@/components/shell/TabHeader';
import { IconButton, PagedList, Screen, Text, Touchable, View } from '@/components/ui';
import { useAnnouncements } from '@/hooks/announcements/useAnnouncements';
import { useMarkAnnouncementsRead } from '@/hooks/announcements/useMarkAnnouncementsRead';
import { useHasRole } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { AlertLabel } from './AlertLabel';

const MOSTLY_VISIBLE = { itemVisiblePercentThreshold: 60 };

function FeedCard({ announcement }: { announcement: Announcement }) {
  const { id, title, body, priority, author, publishedAt } = announcement;
  const now = useNow();
  const { open, isOpen } = useOpen();
  const path = `/announcements/${id}` as const;
  const isAlert = priority === 'alert';
  return (
    <View className="px-4 pb-3">
      <Touchable
        aria-current={isOpen(path) || undefined}
        onPress={() => open(path)}
        className={`gap-1 rounded-xl border-2 p-3.5 ${isAlert ? 'border-danger' : 'border-transparent'} ${isOpen(path) ? 'bg-field' : 'bg-card web:hover:bg-field'}`}
      >
        {isAlert && <AlertLabel />}
        <Text size="row">{title}</Text>
        <Text numberOfLines={3}>{body}</Text>
        <Byline of={{ author, createdAt: publishedAt }} now={now} />
      </Touchable>
    </View>
  );
}

export function AnnouncementFeed() {
  const { open } = useOpen();
  const feed = useAnnouncements();
  const compose = useHasRole('announcer') ? { label: 'Compose', onPress: () => open('/announcements/new') } : undefined;
  const [idsOnScreen, setIdsOnScreen] = useState<string[]>([]);
  useMarkAnnouncementsRead(idsOnScreen);
  return (
    <Screen
      list
      header={<TabHeader title="Announcements">{compose && <IconButton name="add" {...compose} />}</TabHeader>}
    >
      <PagedList
        query={feed}
        items={feed.items}
        keyExtractor={({ id }) => id}
        viewabilityConfig={MOSTLY_VISIBLE}
        onViewableItemsChanged={({ viewableItems }) => setIdsOnScreen(viewableItems.map(({ item }) => item.id))}
        empty={{
          icon: 'campaign',
          title: 'No announcements yet',
          message: 'News and alerts from your organisation appear here.',
          action: compose,
        }}
        renderItem={({ item }) => <FeedCard announcement={item} />}
      />
    </Screen>
  );
}
