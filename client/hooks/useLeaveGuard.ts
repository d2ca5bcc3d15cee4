import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { askToConfirm, type Question } from '@/stores/prompts';
import { useSession } from '@/stores/session';

const DISCARD: Question = { title: 'Discard your changes?', action: 'Discard', destructive: true };

/** Asks before a screen with unsaved changes is closed, or its browser tab closed or reloaded. */
export function useLeaveGuard(hasChanges: boolean, question = DISCARD, onLeave?: () => void): void {
  const navigation = useNavigation();
  const isSignedIn = useSession((state) => state.user !== null);
  const [wasSignedIn] = useState(isSignedIn);
  // Signing in or out leaves the screen whatever the answer.
  const isGuarded = hasChanges && isSignedIn === wasSignedIn;
  usePreventRemove(isGuarded, async ({ data }) => {
    if (!(await askToConfirm(question))) return;
    onLeave?.();
    navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (!isGuarded || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isGuarded]);
}
