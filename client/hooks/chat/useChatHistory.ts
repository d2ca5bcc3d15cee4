import { chatRoutes, excerptOf, type Message } from '@muster/contract';
import { useEffect, useMemo } from 'react';
import { useApiPages } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { messagesInput, trimHistory } from '@/services/chat/chatCache';
import { messageOutbox, type UnsentMessage } from '@/services/chat/messageOutbox';
import { useOutbox, type OutboxEntry } from '@/services/offline/outbox';
import { dayOf } from '@/utils/dates';

export type ShownMessage =
  | (Message & { unsent?: undefined })
  | (UnsentMessage & Pick<Message, 'sender' | 'quote'> & Partial<Omit<Message, 'mentioned'>> & { unsent: OutboxEntry });

export type StreamRow = { key: string } & ({ day: string; message?: undefined } | { message: ShownMessage });

/** The same before and after sending, so that the row stays in place. */
const keyOf = ({ sender, clientId }: ShownMessage) => sender.id + clientId;

/** A day's heading is a row of its own, and only where the day is known to start, so loading older rows moves nothing. */
function withDays(oldestFirst: Message[]): StreamRow[] {
  let previousDay: string | undefined;
  return oldestFirst.flatMap((message) => {
    const [key, day] = [keyOf(message), dayOf(message.createdAt)];
    const startsDay = previousDay ? day !== previousDay : message.seq === 1;
    previousDay = day;
    return [...(startsDay ? [{ key: `day:${key}`, day }] : []), { key, message }];
  });
}

export type ChatHistory = ReturnType<typeof useChatHistory>;

/** A topic's messages, and the rows that show them: oldest first, followed by the person's own unsent ones. */
export function useChatHistory(conversationId: string, topicId: string | null) {
  const me = useMe();
  const query = useApiPages(chatRoutes.messages, messagesInput(conversationId, topicId), { keep: true });
  const entries = useOutbox((state) => state.entries);
  const { items } = query;
  useEffect(() => () => trimHistory(conversationId, topicId), [conversationId, topicId]);

  const sent = useMemo(() => withDays([...items].reverse()), [items]);
  const rows = useMemo(() => {
    const waiting = messageOutbox
      .among(entries)
      .filter(({ payload }) => payload.conversationId === conversationId && payload.topicId === topicId)
      .filter(({ payload }) => !items.some(({ clientId }) => clientId === payload.clientId))
      .map((unsent): StreamRow => {
        const original = items.find(({ id }) => id === unsent.payload.replyToId);
        const quote = original ? { sender: original.sender, excerpt: excerptOf(original) } : null;
        const message = { ...unsent.payload, sender: me, quote, unsent };
        return { key: keyOf(message), message };
      });
    return [...sent, ...waiting];
  }, [sent, items, entries, conversationId, topicId, me]);
  return { ...query, rows };
}
