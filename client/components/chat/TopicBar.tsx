import { countUnread, GENERAL, type Chat } from '@muster/contract';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { Chip, IconButton, View } from '@/components/ui';
import { readMarkOf } from '@/services/chat/chatCache';
import { NewTopicSheet, TopicsSheet } from './TopicSheets';

/** Leaves the end of the previous pill in view. */
const LEAD_IN = 48;
const ALWAYS_IN_VIEW = 240;

function reveal(bar: ScrollView | null, offset: number | undefined) {
  if (offset !== undefined) bar?.scrollTo({ x: offset < ALWAYS_IN_VIEW ? 0 : offset - LEAD_IN });
}

export function TopicBar({ group, topicId }: { group: Chat; topicId: string | null }) {
  const bar = useRef<ScrollView>(null);
  const [sheet, setSheet] = useState<'new' | 'all'>();
  const unreadIn = (id: string | null) => countUnread([readMarkOf(group, id)]);
  // An archived topic stays until it has been read, or its count could never be cleared.
  const shown = group.topics.filter(({ id, archived }) => !archived || id === topicId || unreadIn(id) > 0);

  // A link, or the list of all topics, can choose a pill that is out of view.
  const offsets = useRef(new Map<string | null, number>());
  useEffect(() => reveal(bar.current, offsets.current.get(topicId)), [topicId]);
  function place(id: string | null, offset: number) {
    offsets.current.set(id, offset);
    if (id === topicId) reveal(bar.current, offset);
  }

  function open(id: string | null) {
    setSheet(undefined);
    router.setParams({ topicId: id ?? undefined, messageId: undefined });
  }
  const sheetProps = { group, onOpen: open, onClose: () => setSheet(undefined) };

  return (
    <View className="flex-row items-center pr-2">
      <ScrollView
        ref={bar}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 py-1 pl-4 pr-2"
      >
        {[{ id: null, name: GENERAL, archived: false }, ...shown].map(({ id, name, archived }) => (
          <View key={id ?? GENERAL} onLayout={({ nativeEvent: { layout } }) => place(id, layout.x)}>
            <Chip
              label={name}
              icon={archived ? 'inventory-2' : undefined}
              selected={id === topicId}
              count={id === topicId ? 0 : unreadIn(id)}
              onPress={() => open(id)}
            />
          </View>
        ))}
        {group.can.manage && !group.archived && <Chip icon="add" label="New topic" onPress={() => setSheet('new')} />}
      </ScrollView>
      {group.topics.length > 0 && (
        <IconButton name="format-list-bulleted" label="All topics" color="muted" onPress={() => setSheet('all')} />
      )}
      {sheet === 'new' && <NewTopicSheet {...sheetProps} />}
      {sheet === 'all' && <TopicsSheet {...sheetProps} onNew={() => setSheet('new')} />}
    </View>
  );
}
