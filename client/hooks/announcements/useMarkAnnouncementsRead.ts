import { announcementRoutes } from '@muster/contract';
import { useMarkSeen } from '@/hooks/notifications/useMarkSeen';
import { useReportSeen } from '@/hooks/useReportSeen';
import { api } from '@/services/api';
import { useUnreadAnnouncements } from './useUnreadAnnouncements';

const markRead = (ids: string[]) => api(announcementRoutes.markRead, { body: { ids } });

/** Marks these announcements and their alerts read. Pass only what is on screen. */
export function useMarkAnnouncementsRead(ids: string[]): void {
  useMarkSeen(ids);
  useReportSeen(
    useUnreadAnnouncements().filter((id) => ids.includes(id)),
    markRead,
  );
}
