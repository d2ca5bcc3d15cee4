import { publicationRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useRenewedWhileWatched } from '@/hooks/useRenewedWhileWatched';

/** Work becomes overdue without any event. */
export const RENEW_MS = 60_000;

export function usePublications(typed: string, withdrawn: boolean) {
  const q = useDebounced(typed.trim()) || undefined;
  const options = { keep: !q, alwaysFresh: true, holdPrevious: true };
  return useRenewedWhileWatched(
    useApiPages(publicationRoutes.list, { query: { q, withdrawn: String(withdrawn) } }, options),
    RENEW_MS,
  );
}
