import { chatRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';

export const useUnreadChatCount = () =>
  useApiPages(chatRoutes.list, { query: {} }, { keep: true }).items.filter(
    (chat) => chat.unreadCount > 0 && !chat.muted,
  ).length;
