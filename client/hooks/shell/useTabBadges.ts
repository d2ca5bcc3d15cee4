import { useUnreadChatCount } from '@/hooks/chat/useUnreadChatCount';
import { useDueTaskCount } from '@/hooks/tasks/useDueTaskCount';

/** The number on each tab, by destination name. */
export const useTabBadges = (): Record<string, number> => ({ chats: useUnreadChatCount(), tasks: useDueTaskCount() });
