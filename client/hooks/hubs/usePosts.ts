import { postRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';
import { useRenewedWhileWatched } from '@/hooks/useRenewedWhileWatched';

export const usePosts = (hubId: string) =>
  useRenewedWhileWatched(
    useApiPages(postRoutes.list, { params: { id: hubId }, query: {} }, { keep: true, alwaysFresh: true }),
  );
