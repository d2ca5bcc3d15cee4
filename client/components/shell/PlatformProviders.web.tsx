import '@/theme/web.css';
import { useEffect, type ReactNode } from 'react';
import { usePalette, useScheme } from '@/theme';

/** Gives the browser's own scroll bars and overscroll area the app's colours. */
export function PlatformProviders({ children }: { children: ReactNode }) {
  const colorScheme = useScheme();
  const { page } = usePalette();
  useEffect(
    () => void Object.assign(document.documentElement.style, { colorScheme, backgroundColor: page }),
    [colorScheme, page],
  );
  return children;
}
