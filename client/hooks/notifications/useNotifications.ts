import { notificationRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';

export const useNotifications = () => useApiPages(notificationRoutes.list, { query: {} }, { keep: true });
