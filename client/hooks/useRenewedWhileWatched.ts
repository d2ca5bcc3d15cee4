import { useEffect, useRef } from 'react';
import { useConnection } from '@/stores/connection';
import { useIsWatched } from './useIsWatched';

const RENEW_EVERY_MS = 20_000;

/** For data without live events: fetches a query again when its screen comes back into view, and while it stays there. */
export function useRenewedWhileWatched<Query extends { refetch(options: { cancelRefetch: boolean }): unknown }>(
  query: Query,
  everyMs = RENEW_EVERY_MS,
): Query {
  const { refetch } = query;
  const isOnline = useConnection(({ state }) => state === 'online');
  const isActive = useIsWatched() && isOnline;
  const wasActive = useRef(true);
  useEffect(() => {
    const renew = () => void refetch({ cancelRefetch: false });
    if (isActive && !wasActive.current) renew();
    wasActive.current = isActive;
    if (!isActive) return;
    const timer = setInterval(renew, everyMs);
    return () => clearInterval(timer);
  }, [isActive, refetch, everyMs]);
  return query;
}
