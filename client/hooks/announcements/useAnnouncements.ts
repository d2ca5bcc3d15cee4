import { announcementRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';

export const useAnnouncements = () => useApiPages(announcementRoutes.list, { query: {} }, { keep: true });
