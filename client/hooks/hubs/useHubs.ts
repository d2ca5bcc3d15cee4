import { hubRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';
import { useRenewedWhileWatched } from '@/hooks/useRenewedWhileWatched';

export const useHubs = (filter: 'followed' | 'all') =>
  useRenewedWhileWatched(useApiPages(hubRoutes.list, { query: { filter } }, { keep: true, alwaysFresh: true }));
