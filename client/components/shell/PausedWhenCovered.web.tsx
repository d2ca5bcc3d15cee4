import { useIsFocused } from '@react-navigation/native';
import { Suspense, use, useEffect, useState, type ReactNode } from 'react';

const NEVER = new Promise<never>(() => {});

/** Not react-freeze: it throws its promise, and React 19 then retries two paused screens in turn without end. */
const Pausable = ({ isPaused, children }: { isPaused: boolean; children: ReactNode }) =>
  isPaused ? use(NEVER) : children;

/** Keeps a covered screen's state and subscriptions, but draws its changes only once it is on show again. */
export function PausedWhenCovered({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(true);
  // After the screen has learnt that it is covered, and before a list finds that it has no size and loses its place.
  useEffect(() => setWasFocused(isFocused), [isFocused]);
  return (
    <Suspense>
      <Pausable isPaused={!isFocused && !wasFocused}>{children}</Pausable>
    </Suspense>
  );
}
