import { backgroundWorkRoutes, type WorkAction } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';

export const useResolveFailures = (body: WorkAction, personId?: string) =>
  useAction(async () => {
    if (personId) await api(backgroundWorkRoutes.actForPerson, { params: { id: personId }, body });
    else await api(backgroundWorkRoutes.act, { body });
    toast.done(body.action === 'retry' ? 'Trying again' : 'Dismissed');
    await Promise.all([refetch(backgroundWorkRoutes.list), refetch(backgroundWorkRoutes.listForPerson)]);
  });
