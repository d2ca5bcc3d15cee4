import { submissionRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';
import { useRenewedWhileWatched } from '@/hooks/useRenewedWhileWatched';

export const useSubmissions = (filter: 'mine' | 'toApprove') =>
  useRenewedWhileWatched(useApiPages(submissionRoutes.list, { query: { filter } }, { keep: true, alwaysFresh: true }));
