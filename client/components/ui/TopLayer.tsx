import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Draws above open sheets, on iOS and the web. Touches beside its children pass through. */
export function TopLayer({ children, modal = false }: { children: ReactNode; modal?: boolean }) {
  if (Platform.OS !== 'ios') return children;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={modal}>{children}</FullWindowOverlay>;
}
