import type { Message } from '@muster/contract';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { IconButton, SectionLabel, View } from '@/components/ui';
import type { ChatHistory, ShownMessage } from '@/hooks/chat/useChatHistory';
import { useMessageById } from '@/hooks/chat/useMessageById';
import { useMarkSeen } from '@/hooks/notifications/useMarkSeen';
import { useNow } from '@/hooks/useNow';
import { formatMoment } from '@/utils/dates';
import { MessageLine } from './MessageLine';

/** How many messages are fetched to reach a linked one. */
const MOST_TO_LOAD = 500;

interface Props extends Pick<Message, 'id' | 'conversationId'> {
  history: ChatHistory;
  onMenu(message: ShownMessage): void;
  onQuote(originalId: string): void;
}

/** A linked message that lies before the loaded history. It stands above the chat until the history reaches it, if it can. */
export function EarlierMessage({ id, conversationId, history, ...actions }: Props) {
  const now = useNow();
  const message = useMessageById(id, []);
  useMarkSeen(message ? [id] : []);

  const { items, hasNextPage, isFetching, isError, fetchNextPage } = history;
  const [newest, oldest] = [items[0], items.at(-1)];
  const isWithinReach =
    message?.conversationId === conversationId &&
    message.topicId === newest?.topicId &&
    newest.seq - message.seq < MOST_TO_LOAD;
  useEffect(() => {
    if (isWithinReach && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [isWithinReach, oldest, hasNextPage, isFetching, isError, fetchNextPage]);

  if (message?.conversationId !== conversationId) return null;
  return (
    <View className="mx-4 my-1 max-h-[45%] overflow-hidden rounded-xl bg-card">
      <View className="flex-row items-center pl-4">
        <SectionLabel className="flex-1">Earlier message</SectionLabel>
        <IconButton
          name="close"
          size={20}
          color="muted"
          label="Close earlier message"
          onPress={() => router.setParams({ messageId: undefined })}
        />
      </View>
      <ScrollView>
        <MessageLine message={message} when={formatMoment(message.createdAt, now)} {...actions} />
      </ScrollView>
    </View>
  );
}
