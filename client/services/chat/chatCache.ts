import {
  chatRoutes,
  countUnread,
  excerptOf,
  GENERAL,
  groupRoutes,
  isReadBySending,
  type Chat,
  type Message,
  type Page,
  type ReadMark,
} from '@muster/contract';
import type { InfiniteData } from '@tanstack/react-query';
import {
  cachedItems,
  editAnswer,
  editItems,
  forget,
  keyOf,
  queryClient,
  refetch,
  storeAnswer,
} from '@/services/offline/cache';
import { useSession } from '@/stores/session';

const PAGES_KEPT = 2;

export const chatTitle = (chat: Chat) => chat.name ?? chat.peer?.name ?? '';

export const topicName = (chat: Chat, topicId: string | null) =>
  chat.topics.find(({ id }) => id === topicId)?.name ?? GENERAL;

export const readMarkOf = (chat: Chat, topicId: string | null): Chat['readMarks'][number] =>
  chat.readMarks.find((mark) => mark.topicId === topicId) ?? { topicId, lastSeq: 0, readSeq: 0 };

export const messagesInput = (conversationId: string, topicId: string | null) => ({
  params: { id: conversationId },
  query: topicId ? { topicId } : {},
});

/** Every draft of a chat is stored under a name that starts with this. */
export const draftPrefix = (conversationId: string) => `chat:${conversationId}:`;

export const cachedChat = (id: string) =>
  cachedItems(chatRoutes.list).find((chat) => chat.id === id) ??
  queryClient.getQueryData<Chat>(keyOf(chatRoutes.get, { params: { id } }));

const activeAt = (chat: Chat) => chat.lastMessage?.createdAt ?? chat.createdAt;
const newestFirst = (chats: Chat[]) => chats.sort((a, b) => activeAt(b).localeCompare(activeAt(a)));

/** An answer can be overtaken by an event, so an older version of a message must not replace a newer. */
const laterVersion = (known: Message, incoming: Message) =>
  known.deleted || (!incoming.deleted && (known.editedAt ?? '') > (incoming.editedAt ?? '')) ? known : incoming;

function lastOf(known: Message | null, incoming: Message | null): Message | null {
  if (!known || !incoming) return incoming ?? known;
  if (known.id === incoming.id) return laterVersion(known, incoming);
  const isKnownLater =
    known.topicId === incoming.topicId ? known.seq > incoming.seq : known.createdAt > incoming.createdAt;
  return isKnownLater ? known : incoming;
}

/** A chat and its messages come on different streams, so either may be the newer. Marks only move forward. */
function mergeChat(known: Chat | undefined, incoming: Chat): Chat {
  if (!known) return incoming;
  const readMarks = incoming.readMarks.map(({ topicId, lastSeq, readSeq, deletedSeqs = [] }) => {
    const before = readMarkOf(known, topicId);
    return {
      topicId,
      lastSeq: Math.max(lastSeq, before.lastSeq),
      readSeq: Math.max(readSeq, before.readSeq),
      deletedSeqs: [...new Set([...deletedSeqs, ...(before.deletedSeqs ?? [])])].filter((seq) => seq > readSeq),
    };
  });
  return {
    ...incoming,
    readMarks,
    lastMessage: lastOf(known.lastMessage, incoming.lastMessage),
    unreadCount: countUnread(readMarks),
  };
}

/** As on the server: an empty direct chat is listed only for whoever opened it. */
const isListed = ({ kind, lastMessage, createdBy }: Chat) =>
  kind === 'group' || lastMessage !== null || createdBy === useSession.getState().user?.id;

export function storeChat(incoming: Chat): void {
  const chat = mergeChat(cachedChat(incoming.id), incoming);
  storeAnswer(chatRoutes.get, { params: { id: chat.id } }, chat);
  editItems(chatRoutes.list, {}, (chats, { input: { query } }) => {
    const others = chats.filter(({ id }) => id !== chat.id);
    const belongs =
      others.length < chats.length || (isListed(chat) && !query.q && (query.kind ?? chat.kind) === chat.kind);
    return belongs ? newestFirst([chat, ...others]) : chats;
  });
}

function editChat(id: string, change: (chat: Chat) => Chat) {
  editAnswer(chatRoutes.get, { params: { id } }, change);
  editItems(chatRoutes.list, {}, (chats) => newestFirst(chats.map((chat) => (chat.id === id ? change(chat) : chat))));
}

export function forgetChat(id: string): void {
  editItems(chatRoutes.list, {}, (chats) => chats.filter((chat) => chat.id !== id));
  for (const route of [chatRoutes.get, chatRoutes.messages, groupRoutes.members]) forget(route, { params: { id } });
  forget(chatRoutes.message);
}

function withMark(chat: Chat, mark: Chat['readMarks'][number], changes: Partial<Chat>): Chat {
  const readMarks = [...chat.readMarks.filter(({ topicId }) => topicId !== mark.topicId), mark];
  return mergeChat(chat, { ...chat, ...changes, readMarks });
}

function withMessage(chat: Chat, message: Message): Chat {
  const { readSeq } = readMarkOf(chat, message.topicId);
  const isRead = message.senderId === useSession.getState().user?.id && isReadBySending(message, readSeq);
  const mark = { topicId: message.topicId, lastSeq: message.seq, readSeq: isRead ? message.seq : readSeq };
  return withDeletion(withMark(chat, mark, { lastMessage: message }), message);
}

const withDeletion = (chat: Chat, { deleted, topicId, seq }: Message) =>
  deleted ? withMark(chat, { ...readMarkOf(chat, topicId), deletedSeqs: [seq] }, {}) : chat;

/** What was read exists, even if its own event has not come yet. */
export const storeReadMark = ({ conversationId, topicId, readSeq, readAt }: ReadMark) =>
  editChat(conversationId, (chat) => withMark(chat, { topicId, lastSeq: readSeq, readSeq }, { lastReadAt: readAt }));

function editHistory({ conversationId: id, topicId }: Message, change: (messages: Message[]) => Message[]) {
  editItems(chatRoutes.messages, { params: { id } }, (messages, { input }) =>
    (input.query.topicId ?? null) === topicId ? change(messages) : messages,
  );
}

export function storeMessage(message: Message): void {
  editHistory(message, (messages) => {
    const known = messages.find(({ id }) => id === message.id) ?? message;
    return [laterVersion(known, message), ...messages.filter((other) => other !== known)].sort((a, b) => b.seq - a.seq);
  });
  editChat(message.conversationId, (chat) => withMessage(chat, message));
  const list = queryClient.getQueryData<InfiniteData<Page<Chat>>>(keyOf(chatRoutes.list, { query: {} }));
  if (!list?.pages.some(({ items }) => items.some(({ id }) => id === message.conversationId)))
    void refetch(chatRoutes.list);
}

/** Applies an edit or a deletion wherever the message shows: the history, quotes of it and the chat's preview. */
export function storeMessageUpdate(revised: Message): void {
  function revise(message: Message): Message {
    if (message.id === revised.id) return laterVersion(message, revised);
    return message.replyToId === revised.id
      ? { ...message, quote: { sender: revised.sender, excerpt: excerptOf(revised) } }
      : message;
  }
  editHistory(revised, (messages) => messages.map(revise));
  editAnswer(chatRoutes.message, {}, revise);
  editChat(revised.conversationId, (chat) =>
    withDeletion({ ...chat, lastMessage: chat.lastMessage && revise(chat.lastMessage) }, revised),
  );
}

/** Lets go of history that was scrolled through, since a stale list is fetched again page by page. */
export function trimHistory(conversationId: string, topicId: string | null): void {
  const queryKey = keyOf(chatRoutes.messages, messagesInput(conversationId, topicId));
  const { data, dataUpdatedAt, isInvalidated } = queryClient.getQueryState<InfiniteData<unknown>>(queryKey) ?? {};
  if (!data || data.pages.length <= PAGES_KEPT) return;
  const kept = { pages: data.pages.slice(0, PAGES_KEPT), pageParams: data.pageParams.slice(0, PAGES_KEPT) };
  queryClient.setQueryData<unknown>(queryKey, kept, { updatedAt: isInvalidated ? 1 : dataUpdatedAt });
}
