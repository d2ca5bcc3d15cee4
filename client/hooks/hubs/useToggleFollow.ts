import { hubRoutes, type Hub } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { storeHub } from '@/services/hubs/live';

export const useToggleFollow = (hub: Hub) =>
  useAction(async () =>
    storeHub(await api(hub.following ? hubRoutes.unfollow : hubRoutes.follow, { params: { id: hub.id } })),
  );
