import { useNavigationState, useRoute } from '@react-navigation/native';

const OVERVIEWS = ['board', 'calendar', 'tracking', 'handover', 'check', '[id]/index', 'published/[id]/index'];

/** Whether this screen covers a page that it was opened from, and so needs Back even beside the list. */
export function useIsOverOverview(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes }) =>
    OVERVIEWS.includes(routes[routes.findIndex((route) => route.key === key) - 1]?.name ?? ''),
  );
}
