import { submissionRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRenewedWhileWatched } from '@/hooks/useRenewedWhileWatched';

/** Fetched again while on screen, because no event says that an approver's account was disabled. */
export const useSubmission = (id: string) =>
  useRenewedWhileWatched(useApiQuery(submissionRoutes.get, { params: { id } }, { keep: true, alwaysFresh: true }));
