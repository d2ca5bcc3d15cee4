import { create } from 'zustand';
import { storedValue } from '@/services/storage/storedValue';

type SchemeChoice = 'system' | 'light' | 'dark';

const stored = storedValue<SchemeChoice>('device:scheme');

export const useAppearance = create(() => ({ scheme: stored.read() ?? 'system' }));

export function chooseScheme(scheme: SchemeChoice): void {
  stored.write(scheme);
  useAppearance.setState({ scheme });
}
