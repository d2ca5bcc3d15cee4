import type { ReactNode } from 'react';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

export const useIsKeyboardShown = () => useKeyboardState((state) => state.isVisible);

/** Shrinks by the height of the on-screen keyboard. */
export function KeyboardRoom({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
