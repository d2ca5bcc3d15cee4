import { notificationRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const useUnreadNotificationCount = () =>
  useApiQuery(notificationRoutes.unread, {}, { keep: true }).data?.count ?? 0;
