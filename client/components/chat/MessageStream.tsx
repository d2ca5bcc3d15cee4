import type { Chat } from '@muster/contract';
import { router } from 'expo-router';
import { useCallback, useEffect, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { Button, IconButton, Loaded, Placeholder, Spinner, Text, View } from '@/components/ui';
import type { ChatHistory, ShownMessage, StreamRow } from '@/hooks/chat/useChatHistory';
import { useFirstUnread } from '@/hooks/chat/useFirstUnread';
import { useMarkRead, type ReadingPlace } from '@/hooks/chat/useMarkRead';
import { useNow } from '@/hooks/useNow';
import { formatDay } from '@/utils/dates';
import { EarlierMessage } from './EarlierMessage';
import { MessageLine } from './MessageLine';
import { MessageScroller, type ScrollerHandle } from './MessageScroller';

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

function NewLine({ hasMoreAbove }: { hasMoreAbove: boolean }) {
  return (
    <View className="flex-row items-center gap-3 px-4 py-1">
      <View className="h-px flex-1 bg-danger" />
      <Text size="detail" weight="medium" tone="danger">
        {hasMoreAbove ? 'New, with more above' : 'New'}
      </Text>
    </View>
  );
}

interface TrackerProps extends Pick<Props, 'chat' | 'topicId'>, ReadingPlace {
  rows: StreamRow[];
  /** Call it with the keys of the rows on screen. */
  ref: Ref<(keys: string[]) => void>;
}

/** A component of its own, so that scrolling does not draw the messages again. */
function ReadTracker({ chat, topicId, rows, ref, ...place }: TrackerProps) {
  const [keys, setKeys] = useState<string[]>([]);
  useImperativeHandle(ref, () => setKeys, []);
  const onScreen = rows.flatMap(({ key, message }) =>
    message && !message.unsent && keys.includes(key) ? message : [],
  );
  useMarkRead(chat, topicId, onScreen, place);
  return null;
}

interface Props {
  chat: Chat;
  topicId: string | null;
  history: ChatHistory;
  linkedId?: string;
  canWrite: boolean;
  onMenu(message: ShownMessage): void;
}

export function MessageStream({ chat, topicId, history, linkedId, canWrite, onMenu }: Props) {
  const { rows, hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage } = history;
  const scroller = useRef<ScrollerHandle>(null);
  const [isAtEnd, setAtEnd] = useState(true);
  const tracker = useRef<(keys: string[]) => void>(null);
  const [wasOpenedByLink] = useState(!!linkedId);
  const { newKey, hasMoreAbove, startKey, isSeeking } = useFirstUnread(chat, topicId, history, !wasOpenedByLink);

  const linkedKey = linkedId && rows.find(({ message }) => message?.id === linkedId)?.key;
  const [quoteTaps, setQuoteTaps] = useState(0);
  const onQuote = useCallback((messageId: string) => {
    router.setParams({ messageId });
    setQuoteTaps((count) => count + 1);
  }, []);
  const target = useMemo(() => (linkedKey ? { key: linkedKey, quoteTaps } : undefined), [linkedKey, quoteTaps]);

  const last = rows.at(-1);
  const justWritten = last?.message?.unsent && last.key;
  useEffect(() => {
    if (justWritten) scroller.current?.scrollToEnd();
  }, [justWritten]);

  if (isSeeking) return <Spinner />;
  if (rows.length === 0) {
    return (
      <Loaded query={history}>
        {() =>
          canWrite ? (
            <Placeholder icon="chat-bubble-outline" title="No messages yet" message="Write the first one below." />
          ) : (
            <Placeholder icon="chat-bubble-outline" title="No messages" />
          )
        }
      </Loaded>
    );
  }
  const loadEarlier = () => hasNextPage && !isFetchingNextPage && fetchNextPage();
  return (
    <View className="flex-1">
      {linkedId && !linkedKey && !history.isPending && (
        <EarlierMessage id={linkedId} conversationId={chat.id} history={history} onMenu={onMenu} onQuote={onQuote} />
      )}
      <ReadTracker
        ref={tracker}
        chat={chat}
        topicId={topicId}
        rows={rows}
        isAtEnd={isAtEnd}
        hasMoreAbove={hasMoreAbove}
      />
      <MessageScroller
        ref={scroller}
        rows={rows}
        renderRow={(row) =>
          row.message ? (
            <>
              {row.key === newKey && <NewLine hasMoreAbove={hasMoreAbove} />}
              <MessageLine message={row.message} isMarked={row.key === linkedKey} onMenu={onMenu} onQuote={onQuote} />
            </>
          ) : (
            <DayHeading day={row.day} />
          )
        }
        header={
          // Always the same height, so that nothing moves when the last page arrives.
          <View className="h-12 justify-center">
            {hasNextPage && (
              <Button
                variant="ghost"
                label={isFetchNextPageError ? 'Earlier messages did not load. Retry' : 'Earlier messages'}
                loading={isFetchingNextPage}
                onPress={loadEarlier}
              />
            )}
          </View>
        }
        target={target}
        startKey={startKey}
        onVisible={(keys) => tracker.current?.(keys)}
        onNearStart={() => !isFetchNextPageError && loadEarlier()}
        onNearEnd={setAtEnd}
      />
      {!isAtEnd && (
        <View className="absolute bottom-3 right-4 rounded-full border border-track bg-base">
          <IconButton
            name="arrow-downward"
            label="Go to latest"
            color="link"
            onPress={() => scroller.current?.scrollToEnd()}
          />
        </View>
      )}
    </View>
  );
}
