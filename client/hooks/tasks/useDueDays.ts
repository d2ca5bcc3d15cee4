import { trackingRoutes, type TaskView } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { withTimeZone } from '@/services/tasks/viewStore';

export const useDueDays = (view: TaskView, month: string) =>
  useApiQuery(trackingRoutes.month, { query: withTimeZone({ ...view, month }) }, { keep: true, alwaysFresh: true })
    .data;
