import { postRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRenewedWhileWatched } from '@/hooks/useRenewedWhileWatched';

export const usePost = (id: string) =>
  useRenewedWhileWatched(useApiQuery(postRoutes.get, { params: { id } }, { keep: true, alwaysFresh: true }));
