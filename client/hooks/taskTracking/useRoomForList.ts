import { usePathname } from 'expo-router';
import { useWindowDimensions } from 'react-native';

const OVERVIEWS = /^\/tasks\/(board|calendar|tracking)/;
const OVERVIEW_BESIDE_LIST_FROM = 1200;

/** The board, the calendar and the tracking page need more width than a task, so the list gives way sooner. */
export function useRoomForList(): boolean {
  const { width } = useWindowDimensions();
  return !OVERVIEWS.test(usePathname()) || width >= OVERVIEW_BESIDE_LIST_FROM;
}
