import type { ReactNode } from 'react';
import { View } from './View';

export const useIsKeyboardShown = () => false;

/** A browser makes room for its keyboard by itself. */
export function KeyboardRoom({ children }: { children: ReactNode }) {
  return <View className="flex-1">{children}</View>;
}
