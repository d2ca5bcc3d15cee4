import { announcementRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const useUnreadAnnouncements = () => useApiQuery(announcementRoutes.unread, {}, { keep: true }).data?.ids ?? [];
