import { trackingRoutes, type TaskView } from '@muster/contract';
import { saveCsv } from '@/services/files/csv';
import { withTimeZone } from './viewStore';

export const exportView = (view: TaskView) =>
  saveCsv(trackingRoutes.exportView, { query: withTimeZone(view) }, 'tasks.csv');
