import { backgroundWorkRoutes, SECOND } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRenewedWhileWatched } from '@/hooks/useRenewedWhileWatched';

const RENEW_WHILE_BUSY_MS = 5 * SECOND;

/** Failed and waiting work, of everyone or of one person. */
export function useBackgroundWork(personId?: string) {
  const all = useApiQuery(backgroundWorkRoutes.list, {}, { alwaysFresh: true, enabled: !personId });
  const params = { id: personId ?? '' };
  const own = useApiQuery(backgroundWorkRoutes.listForPerson, { params }, { alwaysFresh: true, enabled: !!personId });
  const query = personId ? own : all;
  return useRenewedWhileWatched(query, query.data?.items.length ? RENEW_WHILE_BUSY_MS : undefined);
}
