import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { askToConfirm } from '@/stores/prompts';
import { useSession } from '@/stores/session';

/** Asks before a screen with unsaved changes is closed, or its browser tab closed or reloaded. */
export function useLeaveGuard(hasChanges: boolean): void {
  const navigation = useNavigation();
  const isSignedIn = useSession((state) => state.user !== null);
  const isGuarded = hasChanges && isSignedIn;
  usePreventRemove(isGuarded, async ({ data }) => {
    if (await askToConfirm({ title: 'Discard your changes?', action: 'Discard', destructive: true }))
      navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (!isGuarded || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isGuarded]);
}
