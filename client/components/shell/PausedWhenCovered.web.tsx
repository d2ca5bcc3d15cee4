import { useIsFocused } from '@react-navigation/native';
import { Suspense, use, useEffect, useState, type ReactNode } from 'react';

const NEVER = new Promise<never>(() => {});

const Gate = ({ isShut, children }: { isShut: boolean; children: ReactNode }) => (isShut ? use(NEVER) : children);

/** Keeps a covered screen's state and subscriptions, but draws its changes only once it is on show again. */
export function PausedWhenCovered({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [isPaused, setPaused] = useState(false);
  if (isFocused && isPaused) setPaused(false);
  // After the screen has learnt that it is covered, and before a list finds that it has no size and loses its place.
  useEffect(() => setPaused(!isFocused), [isFocused]);
  return (
    <Suspense>
      <Gate isShut={isPaused}>{children}</Gate>
    </Suspense>
  );
}
