import type { PersonRef } from '@muster/contract';
import { Text, View } from '@/components/ui';
import { formatRecent } from '@/utils/dates';
import { ExternalBadge } from './PersonRow';

export function Byline({ of, now }: { of: { author: PersonRef; createdAt: string }; now: number }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text weight="medium" numberOfLines={1} className="shrink">
        {of.author.name}
      </Text>
      <ExternalBadge person={of.author} />
      <Text size="detail" tone="muted">
        {formatRecent(of.createdAt, now)}
      </Text>
    </View>
  );
}
