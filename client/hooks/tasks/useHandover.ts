import { trackingRoutes, type TaskView } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';
import { useHasRole } from '@/hooks/useMe';
import { withTimeZone } from '@/services/tasks/viewStore';

export const HANDOVER_VIEW: TaskView = { filter: 'created', personId: 'departed' };

/** Whether any task that the person created has nobody to do it. */
export const useNeedsHandover = () =>
  useApiPages(trackingRoutes.list, { query: withTimeZone(HANDOVER_VIEW) }, { keep: true }).items.length > 0;

/** For admins: disabled people who created tasks that are unfinished. */
export function useLeavers(userId?: string, enabled = true) {
  const options = { enabled: useHasRole('directoryAdmin') && enabled, alwaysFresh: true };
  return useApiPages(trackingRoutes.leavers, { query: { userId, limit: 10 } }, options);
}
