import { useEffect, useEffectEvent } from 'react';

/** Calls `giveUp` once `progress` has stayed the same for a while, so that the next person finds a clean screen. */
export function useGivesUp(afterMs: number, progress: unknown, giveUp: () => void): void {
  const onTimeout = useEffectEvent(giveUp);
  useEffect(() => {
    const timer = setTimeout(() => onTimeout(), afterMs);
    return () => clearTimeout(timer);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is not a dependency
  }, [afterMs, progress]);
}
