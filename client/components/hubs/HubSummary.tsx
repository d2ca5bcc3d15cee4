import type { Hub } from '@muster/contract';
import { Avatar, Text, View } from '@/components/ui';
import { countOf } from '@/utils/text';

/** A hub's picture, name and number of followers, for a row. With `isHeading` it tops the hub's own page. */
export function HubSummary({ hub, isHeading }: { hub: Hub; isHeading?: boolean }) {
  const look = isHeading ? ({ role: 'heading', size: 'title' } as const) : ({ size: 'row', numberOfLines: 2 } as const);
  return (
    <>
      <Avatar group of={hub} size={isHeading ? 56 : 48} />
      <View className="flex-1">
        <Text {...look}>{hub.name}</Text>
        <Text size="detail" tone="muted">
          {countOf(hub.followerCount, 'follower')}
        </Text>
      </View>
    </>
  );
}
