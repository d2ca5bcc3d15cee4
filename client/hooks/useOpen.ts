import { router } from 'expo-router';
import { usePath } from '@/stores/path';
import { useWide } from './useWide';

/** Opens a path with its tab's list beneath it, so that Back leads somewhere even after a deep link. */
export const openPath = (path: string) => router.navigate(path, { withAnchor: true });

/** For the rows of a list. Beside the list, a row replaces the open detail instead of stacking on it. */
export function useOpen() {
  const wide = useWide();
  const besideList = usePath(({ path }) => (wide ? path : ''));
  const [, section, detail] = besideList.split('/');
  return {
    isOpen: (path: string) => besideList === path || besideList.startsWith(`${path}/`),
    open: (path: string) => (detail && path.startsWith(`/${section}/`) ? router.replace(path) : openPath(path)),
  };
}

export function goBack(fallback: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
