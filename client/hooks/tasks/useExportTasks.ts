import { trackingRoutes, type TaskView } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { saveCsv } from '@/services/files/csv';
import { withTimeZone } from '@/services/tasks/viewStore';

export const useExportTasks = (view: TaskView) =>
  useAction(() => saveCsv(trackingRoutes.exportView, { query: withTimeZone(view) }, 'tasks.csv'));
