import { SECOND } from '@muster/contract';
import { useEffect, useState } from 'react';

const twoDigits = (count: number) => String(count).padStart(2, '0');

/** How long this device has been talking, by its own clock, as 4:05 or 1:04:05. */
export function useCallDuration(isRunning: boolean): string | null {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    if (!isRunning) return;
    const start = Date.now();
    const timer = setInterval(() => setSeconds(Math.round((Date.now() - start) / SECOND)), SECOND);
    return () => clearInterval(timer);
  }, [isRunning]);
  if (!isRunning) return null;
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}
