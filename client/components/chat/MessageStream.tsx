import type { Chat } from '@muster/contract';
import { FlashList } from '@shopify/flash-list';
import { Loaded, Placeholder } from '@/components/ui';
import { useChatHistory } from '@/hooks/chat/useChatHistory';
import { useMarkRead } from '@/hooks/chat/useMarkRead';
import { useNow } from '@/hooks/useNow';
import { MessageRow } from './MessageRow';

export function MessageStream({ chat, topicId }: { chat: Chat; topicId: string | null }) {
  const now = useNow();
  const { history, shown, newest } = useChatHistory(chat.id, topicId);
  useMarkRead(chat, newest);
  if (shown.length === 0) {
    return (
      <Loaded query={history}>
        {() => <Placeholder icon="chat-bubble-outline" title="No messages yet" message="Write the first one below." />}
      </Loaded>
    );
  }
  return (
    <FlashList
      data={shown}
      tabIndex={0}
      keyExtractor={(message) => message.sender.id + message.clientId}
      renderItem={({ item }) => <MessageRow message={item} now={now} />}
      maintainVisibleContentPosition={{ startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 }}
      onStartReached={() => history.hasNextPage && !history.isFetchingNextPage && history.fetchNextPage()}
      keyboardDismissMode="interactive"
    />
  );
}
