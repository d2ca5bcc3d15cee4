import { chatCommands, type Chat, type Message } from '@muster/contract';
import { useCallback, useEffect } from 'react';
import { useMarkSeen } from '@/hooks/notifications/useMarkSeen';
import { useDebounced } from '@/hooks/useDebounced';
import { useIsWatched } from '@/hooks/useIsWatched';
import { useReportSeen } from '@/hooks/useReportSeen';
import { readMarkOf } from '@/services/chat/chatCache';
import { watchTopic } from '@/services/chat/messagePush';
import { sendCommand } from '@/services/realtime/socket';

/** While scrolling, only the place where it pauses is sent. */
const SCROLL_PAUSE_MS = 200;

export interface ReadingPlace {
  isAtEnd: boolean;
  /** Unread messages lie above those that are loaded, so only reaching the last message marks the topic read. */
  hasMoreAbove: boolean;
}

/** Marks a topic read up to the last message on screen, and the notifications of just those messages. */
export function useMarkRead(
  chat: Chat,
  topicId: string | null,
  onScreen: Message[],
  { isAtEnd, hasMoreAbove }: ReadingPlace,
): void {
  const isReading = useIsWatched() && isAtEnd;
  const conversationId = chat.id;
  const { readSeq, lastSeq } = readMarkOf(chat, topicId);
  const last = onScreen.at(-1);
  const unreadId = last && last.seq > readSeq ? last.id : undefined;
  const pausedAtId = useDebounced(unreadId, SCROLL_PAUSE_MS);
  const isSettled = last?.seq === lastSeq || (pausedAtId === unreadId && !hasMoreAbove);

  const sendRead = useCallback(
    ([messageId]: string[]) => sendCommand(chatCommands.read, { conversationId, messageId: messageId! }),
    [conversationId],
  );
  useReportSeen(unreadId && isSettled ? [unreadId] : [], sendRead);
  useMarkSeen(onScreen.flatMap(({ id, callId }) => (callId ? [id, callId] : id)));
  useEffect(
    () => (isReading ? watchTopic({ conversationId, topicId }) : undefined),
    [conversationId, topicId, isReading],
  );
}
