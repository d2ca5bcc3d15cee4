import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether this screen is the one on show, in an app or browser tab that is in front. */
export function useIsWatched(): boolean {
  const isInFront = useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
  return useIsFocused() && isInFront;
}
