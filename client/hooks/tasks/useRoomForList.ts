import { useWindowDimensions } from 'react-native';
import { usePath } from '@/stores/path';

const OVERVIEWS = /^\/tasks\/(board|calendar|tracking)/;
const OVERVIEW_BESIDE_LIST_FROM = 1200;

/** The board, the calendar and the tracking page need more width than a task, so the list gives way sooner. */
export function useRoomForList(): boolean {
  const { width } = useWindowDimensions();
  return usePath(({ path }) => width >= OVERVIEW_BESIDE_LIST_FROM || !OVERVIEWS.test(path));
}
