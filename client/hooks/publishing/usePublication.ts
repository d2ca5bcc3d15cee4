import { publicationRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRenewedWhileWatched } from '@/hooks/useRenewedWhileWatched';
import { RENEW_MS } from './usePublications';

export const usePublication = (id: string, day?: string) =>
  useRenewedWhileWatched(
    useApiQuery(
      publicationRoutes.get,
      { params: { id }, query: { day } },
      { keep: !day, alwaysFresh: true, holdPrevious: true },
    ),
    RENEW_MS,
  );
