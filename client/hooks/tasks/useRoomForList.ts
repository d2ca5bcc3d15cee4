import { useWindowDimensions } from 'react-native';
import { usePath } from '@/stores/path';

/** Pages that take the list's room in a window narrower than this. */
const BESIDE_LIST_FROM: [RegExp, number][] = [
  [/^\/tasks\/board/, Infinity],
  [/^\/tasks\/(calendar|tracking)/, 1200],
  [/^\/tasks\/published\/(?!new)[^/]+$/, 1360],
];

export function useRoomForList(): boolean {
  const { width } = useWindowDimensions();
  return usePath(({ path }) => BESIDE_LIST_FROM.every(([page, from]) => width >= from || !page.test(path)));
}
