import { useEffect, useState } from 'react';

/** The time, renewed on each whole minute, so that "Today" and overdue marks change without a refresh. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), 60_001 - (now % 60_000));
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}
