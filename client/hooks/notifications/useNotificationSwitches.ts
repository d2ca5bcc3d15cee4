import { notificationRoutes, type NotificationSwitches } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { api } from '@/services/api';
import { storeAnswer } from '@/services/offline/cache';

export function useNotificationSwitches() {
  const switches = useApiQuery(notificationRoutes.switches, {}, { keep: true, alwaysFresh: true });
  const change = useAction(async (body: Partial<NotificationSwitches>) =>
    storeAnswer(notificationRoutes.switches, {}, await api(notificationRoutes.setSwitches, { body })),
  );
  return { switches, change };
}
