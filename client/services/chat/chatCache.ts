import { chatRoutes, countUnread, type Chat, type Message } from '@muster/contract';
import { cachedItems, editAnswer, editItems, forget, refetch, storeAnswer } from '@/services/offline/cache';
import { useSession } from '@/stores/session';

export const chatTitle = (chat: Chat) => chat.name ?? chat.peer?.name ?? '';

export const messagesInput = (conversationId: string, topicId: string | null) => ({
  params: { id: conversationId },
  query: topicId ? { topicId } : {},
});

const activeAt = (chat: Chat) => chat.lastMessage?.createdAt ?? chat.createdAt;
const newestFirst = (chats: Chat[]) => chats.sort((a, b) => activeAt(b).localeCompare(activeAt(a)));

/** A chat and its messages come on different streams, so either may be the newer. Marks only move forward. */
function mergeChat(known: Chat | undefined, incoming: Chat): Chat {
  if (!known) return incoming;
  const readMarks = incoming.readMarks.map((mark) => {
    const before = known.readMarks.find(({ topicId }) => topicId === mark.topicId) ?? mark;
    return {
      ...mark,
      lastSeq: Math.max(mark.lastSeq, before.lastSeq),
      readSeq: Math.max(mark.readSeq, before.readSeq),
    };
  });
  const { lastMessage } = activeAt(known) > activeAt(incoming) ? known : incoming;
  return { ...incoming, readMarks, lastMessage, unreadCount: countUnread(readMarks) };
}

export function storeChat(incoming: Chat): void {
  const known = cachedItems(chatRoutes.list).find(({ id }) => id === incoming.id);
  const chat = mergeChat(known, incoming);
  storeAnswer(chatRoutes.get, { params: { id: chat.id } }, chat);
  editItems(chatRoutes.list, {}, (chats, { input: { query } }) => {
    const others = chats.filter(({ id }) => id !== chat.id);
    const belongs = others.length < chats.length || (!query.q && (query.kind ?? chat.kind) === chat.kind);
    return belongs ? newestFirst([chat, ...others]) : chats;
  });
}

export function dropChat(id: string): void {
  editItems(chatRoutes.list, {}, (chats) => chats.filter((chat) => chat.id !== id));
  for (const route of [chatRoutes.get, chatRoutes.messages, chatRoutes.members]) forget(route, { params: { id } });
}

function withMessage(chat: Chat, message: Message): Chat {
  const isOwn = message.senderId === useSession.getState().user?.id;
  const readMarks = chat.readMarks.map((mark) =>
    mark.topicId === message.topicId
      ? { ...mark, lastSeq: message.seq, readSeq: isOwn ? message.seq : mark.readSeq }
      : mark,
  );
  return mergeChat(chat, { ...chat, readMarks, lastMessage: message });
}

export function storeMessage(message: Message): void {
  const { conversationId: id } = message;
  editItems(chatRoutes.messages, { params: { id } }, (messages, { input }) =>
    (input.query.topicId ?? null) === message.topicId
      ? [message, ...messages.filter((other) => other.id !== message.id)].sort((a, b) => b.seq - a.seq)
      : messages,
  );
  editAnswer(chatRoutes.get, { params: { id } }, (chat) => withMessage(chat, message));
  editItems(chatRoutes.list, {}, (chats) =>
    newestFirst(chats.map((chat) => (chat.id === id ? withMessage(chat, message) : chat))),
  );
  if (!cachedItems(chatRoutes.list).some((chat) => chat.id === id)) void refetch(chatRoutes.list);
}
