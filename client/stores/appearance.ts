import { Appearance } from 'react-native';
import { create } from 'zustand';
import { storedValue } from '@/services/storage/storedValue';

type SchemeChoice = 'system' | 'light' | 'dark';

const stored = storedValue<SchemeChoice>('device:scheme');

export const useAppearance = create(() => ({ scheme: stored.read() ?? 'system', system: Appearance.getColorScheme() }));

// Not `useColorScheme`: on the web it subscribes again at each render, and so can miss a change.
Appearance.addChangeListener(({ colorScheme }) => useAppearance.setState({ system: colorScheme }));

export function chooseScheme(scheme: SchemeChoice): void {
  stored.write(scheme);
  useAppearance.setState({ scheme });
}
