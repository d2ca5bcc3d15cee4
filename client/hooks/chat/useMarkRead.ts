import { chatCommands, type Chat, type Message } from '@muster/contract';
import { useEffect } from 'react';
import { useMarkSeen } from '@/hooks/notifications/useMarkSeen';
import { useIsWatched } from '@/hooks/useIsWatched';
import { readMarkOf } from '@/services/chat/chatCache';
import { watchTopic } from '@/services/chat/messagePush';
import { sendCommand } from '@/services/realtime/socket';
import { useConnection } from '@/stores/connection';

/** Marks a topic's messages and their notifications read, while its end is really on screen. */
export function useMarkRead(chat: Chat, topicId: string | null, newestFirst: Message[], isAtEnd: boolean): void {
  const isReading = useIsWatched() && isAtEnd;
  const isOnline = useConnection(({ state }) => state === 'online');
  const [newest] = newestFirst;
  const messageId = newest && newest.seq > readMarkOf(chat, topicId).readSeq ? newest.id : undefined;
  const conversationId = chat.id;

  useMarkSeen(isAtEnd ? newestFirst.map(({ id }) => id) : []);
  useEffect(
    () => (isReading ? watchTopic({ conversationId, topicId }) : undefined),
    [conversationId, topicId, isReading],
  );
  useEffect(() => {
    // A lost mark is sent again on reconnecting.
    if (messageId && isReading && isOnline)
      sendCommand(chatCommands.read, { conversationId, messageId }).catch(() => {});
  }, [conversationId, messageId, isReading, isOnline]);
}
