import { backgroundWorkRoutes, SECOND } from '@muster/contract';
import { useEffect } from 'react';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useIsWatched } from '@/hooks/useIsWatched';

const REFRESH_MS = 3 * SECOND;

/** Failed and waiting work, of everyone or of one person. It is kept current while there is any. */
export function useBackgroundWork(personId?: string) {
  const all = useApiQuery(backgroundWorkRoutes.list, {}, { alwaysFresh: true, enabled: !personId });
  const params = { id: personId ?? '' };
  const own = useApiQuery(backgroundWorkRoutes.listForPerson, { params }, { alwaysFresh: true, enabled: !!personId });
  const query = personId ? own : all;
  const { refetch } = query;
  const keepsCurrent = useIsWatched() && !!query.data?.items.length;
  useEffect(() => {
    if (!keepsCurrent) return;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), REFRESH_MS);
    return () => clearInterval(timer);
  }, [keepsCurrent, refetch]);
  return query;
}
