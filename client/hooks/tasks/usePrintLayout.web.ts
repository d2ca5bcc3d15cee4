import { useFocusEffect } from 'expo-router';

function markPage() {
  document.documentElement.classList.add('prints');
  return () => document.documentElement.classList.remove('prints');
}

/** While this screen is on show, printing gives only its element of the class `printed`. Returns how to print. */
export function usePrintLayout(): (() => void) | undefined {
  useFocusEffect(markPage);
  return () => window.print();
}
