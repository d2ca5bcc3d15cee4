import { chatCommands, type Chat, type Message } from '@muster/contract';
import { useEffect } from 'react';
import { useIsWatched } from '@/hooks/useIsWatched';
import { sendCommand } from '@/services/realtime/socket';
import { useConnection } from '@/stores/connection';

/** Tells the server that the newest message has been seen, while the chat is really on screen. */
export function useMarkRead(chat: Chat, newest: Message | undefined): void {
  const isWatched = useIsWatched();
  const isOnline = useConnection(({ state }) => state === 'online');
  const readSeq = chat.readMarks.find((mark) => mark.topicId === newest?.topicId)?.readSeq ?? 0;
  const messageId = newest && newest.seq > readSeq ? newest.id : undefined;
  useEffect(() => {
    // A lost mark is sent again on reconnecting.
    if (messageId && isWatched && isOnline)
      sendCommand(chatCommands.read, { conversationId: chat.id, messageId }).catch(() => {});
  }, [chat.id, messageId, isWatched, isOnline]);
}
