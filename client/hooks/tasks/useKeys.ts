import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { storedValue } from '@/services/storage/storedValue';

/** Single letters get in the way of speech input, so they can be switched off. */
export const shortcutsOff = storedValue<boolean>('device:taskShortcutsOff');

/** Shortcuts in a browser, while this screen is on show and nobody is typing or in a dialog. */
export function useKeys(actions: Record<string, () => void>): void {
  // Not `useIsFocused`, which would draw the whole list again as a task opens over it.
  const navigation = useNavigation();
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    function onKey(event: KeyboardEvent) {
      const action = actions[event.key];
      if (!action || !navigation.isFocused()) return;
      if (event.ctrlKey || event.metaKey || event.altKey || shortcutsOff.read()) return;
      if ((event.target as Element).closest('input, textarea') || document.querySelector('[aria-modal]')) return;
      event.preventDefault();
      action();
    }
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  });
}
