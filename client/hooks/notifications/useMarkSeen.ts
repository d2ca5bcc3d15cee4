import { notificationRoutes } from '@muster/contract';
import { useEffect } from 'react';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useIsWatched } from '@/hooks/useIsWatched';
import { api } from '@/services/api';
import { useConnection } from '@/stores/connection';

/** Marks the notifications about these records read while this screen is on show, so that they are not e-mailed. */
export function useMarkSeen(targetIds: string[]): void {
  const isWatched = useIsWatched();
  const isOnline = useConnection(({ state }) => state === 'online');
  const unread = useApiQuery(notificationRoutes.unread, {}, { keep: true }).data?.items ?? [];
  const shown = new Set(targetIds);
  const seen = unread.flatMap(({ id, targetId }) => (shown.has(targetId) ? id : [])).join();
  useEffect(() => {
    // A lost mark is sent again on reconnecting.
    if (seen && isWatched && isOnline)
      api(notificationRoutes.markRead, { body: { ids: seen.split(',') } }).catch(() => {});
  }, [seen, isWatched, isOnline]);
}
