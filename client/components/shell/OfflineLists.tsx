import { useAnnouncements } from '@/hooks/announcements/useAnnouncements';
import { useNotifications } from '@/hooks/notifications/useNotifications';
import { useTabBadges } from '@/hooks/shell/useTabBadges';

/** Loads what must be readable offline even if its screen was never opened. The badges load the person's chats and tasks. */
export function OfflineLists() {
  useAnnouncements();
  useNotifications();
  useTabBadges();
  return null;
}
