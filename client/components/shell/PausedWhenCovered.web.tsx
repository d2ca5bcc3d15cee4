import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';

/** Keeps a covered screen's state and subscriptions, but draws its changes only once it is on show again. */
export function PausedWhenCovered({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(true);
  // After the screen has learnt that it is covered, and before a list finds that it has no size and loses its place.
  useEffect(() => setWasFocused(isFocused), [isFocused]);
  return <Freeze freeze={!isFocused && !wasFocused}>{children}</Freeze>;
}
