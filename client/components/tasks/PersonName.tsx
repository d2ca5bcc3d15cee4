import type { PersonRef } from '@muster/contract';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { Avatar, Text, View } from '@/components/ui';

/** The first cell of a row about one person. */
export function PersonName({ person, detail }: { person: PersonRef; detail?: string }) {
  return (
    <>
      <Avatar of={person} size={28} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1">
        <Text numberOfLines={2} className="shrink">
          {person.name}
        </Text>
        <ExternalBadge person={person} />
        {!!detail && (
          <Text size="detail" tone="muted" numberOfLines={2} className="w-full">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}
