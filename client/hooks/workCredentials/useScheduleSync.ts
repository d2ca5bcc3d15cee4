import { ldapRoutes, type SyncStatus } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { storeAnswer } from '@/services/offline/cache';

export const useScheduleSync = () =>
  useAction(async (hours: string) => {
    const body = { everyHours: Number(hours) as SyncStatus['everyHours'] };
    storeAnswer(ldapRoutes.syncStatus, {}, await api(ldapRoutes.schedule, { body }));
  });
