import { router, usePathname } from 'expo-router';
import { useWide } from './useWide';

/** Opens a path with its tab's list beneath it, so that Back leads somewhere even after a deep link. */
export const openPath = (path: string) => router.navigate(path, { withAnchor: true });

/** For the rows of a list. Beside the list, a row replaces the open detail instead of stacking on it. */
export function useOpen() {
  const pathname = usePathname();
  const wide = useWide();
  const [, section, detail] = pathname.split('/');
  return {
    isOpen: (path: string) => wide && (pathname === path || pathname.startsWith(`${path}/`)),
    open: (path: string) => (wide && detail && path.startsWith(`/${section}/`) ? router.replace(path) : openPath(path)),
  };
}

export function goBack(fallback: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
