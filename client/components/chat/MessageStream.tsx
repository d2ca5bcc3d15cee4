import type { Chat } from '@muster/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View, type NativeScrollEvent } from 'react-native';
import { Button, IconButton, Loaded, Placeholder, Text } from '@/components/ui';
import type { ChatHistory, ShownMessage, StreamRow } from '@/hooks/chat/useChatHistory';
import { useMarkRead } from '@/hooks/chat/useMarkRead';
import { useNow } from '@/hooks/useNow';
import { formatDay } from '@/utils/dates';
import { EarlierMessage } from './EarlierMessage';
import { MessageLine } from './MessageLine';

const FROM_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

/** For 100 ms after its first layout, FlashList keeps returning to the position that it started at. */
const SETTLE_MS = 150;

const isNearEnd = ({ contentOffset, contentSize, layoutMeasurement: { height } }: NativeScrollEvent) =>
  contentSize.height - contentOffset.y < 1.5 * height;

function DayHeading({ day }: { day: string }) {
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <View className="h-px flex-1 bg-hairline" />
      <Text size="detail" weight="medium" tone="muted">
        {formatDay(day, useNow())}
      </Text>
      <View className="h-px flex-1 bg-hairline" />
    </View>
  );
}

interface Props {
  chat: Chat;
  topicId: string | null;
  history: ChatHistory;
  linkedId?: string;
  onMenu(message: ShownMessage): void;
}

export function MessageStream({ chat, topicId, history, linkedId, onMenu }: Props) {
  const { rows, items, hasNextPage, isFetchingNextPage, fetchNextPage } = history;
  const list = useRef<FlashListRef<StreamRow>>(null);
  const [isLaidOut, setLaidOut] = useState(false);
  const [isAtEnd, setAtEnd] = useState(true);
  useMarkRead(chat, topicId, items, isAtEnd);

  const linked = linkedId ? rows.find(({ message }) => message?.id === linkedId) : undefined;
  const [quoteTaps, setQuoteTaps] = useState(0);
  const onQuote = useCallback((messageId: string) => {
    router.setParams({ messageId });
    setQuoteTaps((count) => count + 1);
  }, []);
  const showLinked = useEffectEvent(() => linked && list.current?.scrollToItem({ item: linked, viewPosition: 0.5 }));
  useEffect(() => {
    const timer = isLaidOut ? setTimeout(() => showLinked(), SETTLE_MS) : undefined;
    return () => clearTimeout(timer);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is not a dependency
  }, [linked?.key, quoteTaps, isLaidOut]);

  const last = rows.at(-1);
  const justWritten = last?.message?.unsent && last.key;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  if (rows.length === 0) {
    return (
      <Loaded query={history}>
        {() => <Placeholder icon="chat-bubble-outline" title="No messages yet" message="Write the first one below." />}
      </Loaded>
    );
  }
  const loadEarlier = () => hasNextPage && !isFetchingNextPage && fetchNextPage();
  return (
    <View className="flex-1">
      {linkedId && !linked && !history.isPending && (
        <EarlierMessage id={linkedId} conversationId={chat.id} onMenu={onMenu} onQuote={onQuote} />
      )}
      <FlashList
        ref={list}
        data={rows}
        tabIndex={0}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.message ? 'message' : 'day')}
        renderItem={({ item }) =>
          item.message ? (
            <MessageLine message={item.message} isMarked={item === linked} onMenu={onMenu} onQuote={onQuote} />
          ) : (
            <DayHeading day={item.day} />
          )
        }
        maintainVisibleContentPosition={FROM_BOTTOM}
        // Always the same height, so that nothing moves when the last page arrives.
        ListHeaderComponent={
          <View className="h-12 justify-center">
            {hasNextPage && (
              <Button kind="plain" label="Earlier messages" busy={isFetchingNextPage} onPress={loadEarlier} />
            )}
          </View>
        }
        ListFooterComponent={<View className="h-2" />}
        onStartReached={loadEarlier}
        onStartReachedThreshold={1}
        onLoad={() => setLaidOut(true)}
        onScroll={({ nativeEvent }) => setAtEnd(isNearEnd(nativeEvent))}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {!isAtEnd && (
        <View className="absolute bottom-3 right-4 rounded-full bg-filled">
          <IconButton
            name="arrow-downward"
            label="Go to latest"
            colour="white"
            onPress={() => list.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
    </View>
  );
}
