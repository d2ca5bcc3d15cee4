import { chatRoutes } from '@muster/contract';
import { usePages } from '@/hooks/useAnswer';

export const useUnreadChatCount = () =>
  usePages(chatRoutes.list, { query: {} }, { keep: true }).items.filter((chat) => chat.unreadCount > 0 && !chat.muted)
    .length;
