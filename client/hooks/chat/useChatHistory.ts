import { chatRoutes, type Message } from '@muster/contract';
import { useMemo } from 'react';
import { usePages } from '@/hooks/useAnswer';
import { useMe } from '@/hooks/useMe';
import { messagesInput } from '@/services/chat/chatCache';
import { messageOutbox } from '@/services/chat/messageOutbox';
import { useOutbox, type OutboxEntry } from '@/services/offline/outbox';

export type ShownMessage = Pick<Message, 'clientId' | 'sender' | 'body' | 'createdAt'> & { unsent?: OutboxEntry };

/** A topic's messages, oldest first, followed by the person's own unsent ones. */
export function useChatHistory(conversationId: string, topicId: string | null) {
  const me = useMe();
  const history = usePages(chatRoutes.messages, messagesInput(conversationId, topicId), { keep: true });
  const entries = useOutbox((state) => state.entries);
  const shown = useMemo((): ShownMessage[] => {
    const stored = new Set(history.items.map((message) => message.clientId));
    const unsent = messageOutbox
      .among(entries)
      .filter(({ payload }) => payload.conversationId === conversationId && (payload.topicId ?? null) === topicId)
      .filter(({ payload }) => !stored.has(payload.clientId))
      .map((entry) => ({ ...entry.payload, sender: me, createdAt: entry.queuedAt, unsent: entry }));
    return [...[...history.items].reverse(), ...unsent];
  }, [history.items, entries, conversationId, topicId, me]);
  return { history, shown, newest: history.items[0] };
}
