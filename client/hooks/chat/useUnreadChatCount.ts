import { chatRoutes, MAX_PAGE_SIZE } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';

/** The list holds the chats that become unread; the second request finds those that lie beyond its loaded pages. */
export function useUnreadChatCount(): number {
  const listed = useApiPages(chatRoutes.list, { query: {} }, { keep: true });
  const further = useApiPages(
    chatRoutes.list,
    { query: { unread: 'true', limit: MAX_PAGE_SIZE } },
    { keep: true, enabled: listed.hasNextPage },
  );
  const chats = new Map([...(listed.hasNextPage ? further.items : []), ...listed.items].map((chat) => [chat.id, chat]));
  return [...chats.values()].filter((chat) => chat.unreadCount > 0 && !chat.muted).length;
}
