import { chatRoutes } from '@muster/contract';
import { usePages } from './useAnswer';

/** The number on each tab, by destination name. */
export function useTabBadges(): Record<string, number> {
  const chats = usePages(chatRoutes.list, { query: {} }, { keep: true });
  return {
    chats: chats.items.filter((chat) => chat.unreadCount > 0).length,
  };
}
