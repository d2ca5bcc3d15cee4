import { useWindowDimensions } from 'react-native';
import { usePath } from '@/stores/path';

const FULL_WIDTH = /^\/tasks\/board/;
const OVERVIEWS = /^\/tasks\/(calendar|tracking)/;
const OVERVIEW_BESIDE_LIST_FROM = 1200;

/** The board takes the list's room. The calendar and the tracking page do so where there is not enough for both. */
export function useRoomForList(): boolean {
  const { width } = useWindowDimensions();
  return usePath(({ path }) => !FULL_WIDTH.test(path) && (width >= OVERVIEW_BESIDE_LIST_FROM || !OVERVIEWS.test(path)));
}
