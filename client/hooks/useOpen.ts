import { router, type Href } from 'expo-router';
import { usePath } from '@/stores/path';
import { useWide } from './useWide';

/** An address within the app, which the compiler checks against the files under `app/`. */
export type AppPath = Extract<Href, string>;

const currentSegments = () => usePath.getState().path.split('/').slice(1);
const isInThisTab = (path: string) => path.startsWith(`/${currentSegments()[0]}/`);

/** Opens a path with its tab's list beneath it, so that Back leads somewhere even after a deep link. */
export const openPath = (path: AppPath) => router.navigate(path, { withAnchor: !isInThisTab(path) });

/** For a link that the server wrote, which the compiler cannot check. */
export const openLink = (link: string) => openPath(link as AppPath);

function replaceDetail(path: AppPath) {
  if (currentSegments().length > 1 && isInThisTab(path)) router.replace(path);
  else openPath(path);
}

/** For the rows of a list. Beside the list, a row replaces the open detail instead of stacking on it. */
export function useOpen() {
  const wide = useWide();
  const besideList = usePath(({ path }) => (wide ? path : ''));
  return {
    isOpen: (path: string) => besideList === path || besideList.startsWith(`${path}/`),
    open: wide ? replaceDetail : openPath,
  };
}

export function goBack(fallback: AppPath): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
