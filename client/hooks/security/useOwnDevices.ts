import { securityRoutes } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';

export const useOwnDevices = () => useApiQuery(securityRoutes.devices, {}, { alwaysFresh: true });

/** One device, or with `null` all but this one. */
export const useSignOutDevice = () =>
  useAction((id: string | null) =>
    (id ? api(securityRoutes.signOutDevice, { params: { id } }) : api(securityRoutes.signOutOthers, {})).finally(() =>
      refetch(securityRoutes.devices),
    ),
  );
