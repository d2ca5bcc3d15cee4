import { useIsFocused } from '@react-navigation/native';
import { Suspense, use, useEffect, useState, type ReactNode } from 'react';

/** Long enough for the covering screen to have been drawn, and for this one to have learnt that it is covered. */
const PAUSE_AFTER_MS = 200;
const NEVER = new Promise<never>(() => {});

const Gate = ({ isShut, children }: { isShut: boolean; children: ReactNode }) => (isShut ? use(NEVER) : children);

/** Keeps a covered screen's state and subscriptions, but draws its changes only once it is on show again. */
export function PausedWhenCovered({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [isPaused, setPaused] = useState(false);
  if (isFocused && isPaused) setPaused(false);
  useEffect(() => {
    const timer = isFocused ? undefined : setTimeout(() => setPaused(true), PAUSE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);
  return (
    <Suspense>
      <Gate isShut={isPaused}>{children}</Gate>
    </Suspense>
  );
}
