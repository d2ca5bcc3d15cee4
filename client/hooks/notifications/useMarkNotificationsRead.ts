import { notificationRoutes } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';

/** Without ids it marks them all. */
export const useMarkNotificationsRead = () =>
  useAction((ids: string[] | undefined) => api(notificationRoutes.markRead, { body: { ids } }));
