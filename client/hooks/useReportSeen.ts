import { useEffect } from 'react';
import { useConnection } from '@/stores/connection';
import { useIsWatched } from './useIsWatched';

/** Sends these ids while this screen is on show. A lost report is sent again on reconnecting. Keep `report` stable. */
export function useReportSeen(ids: string[], report: (ids: string[]) => Promise<unknown>): void {
  const isWatched = useIsWatched();
  const isOnline = useConnection(({ state }) => state === 'online');
  const joined = ids.join();
  useEffect(() => {
    if (joined && isWatched && isOnline) report(joined.split(',')).catch(() => {});
  }, [joined, isWatched, isOnline, report]);
}
