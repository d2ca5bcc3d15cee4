import { useUnreadAnnouncements } from '@/hooks/announcements/useUnreadAnnouncements';
import { useUnreadChatCount } from '@/hooks/chat/useUnreadChatCount';
import { useApprovalCount } from '@/hooks/forms/useApprovalCount';
import { useDueTaskCount } from '@/hooks/tasks/useDueTaskCount';

/** The number on each tab, by destination name. On a phone, announcements are under More. */
export function useTabBadges(): Record<string, number> {
  const announcements = useUnreadAnnouncements().length;
  return {
    chats: useUnreadChatCount(),
    tasks: useDueTaskCount(),
    forms: useApprovalCount(),
    announcements,
    more: announcements,
  };
}
