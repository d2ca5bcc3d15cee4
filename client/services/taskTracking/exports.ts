import { trackingRoutes, type TaskView } from '@muster/contract';
import { saveCsv } from '@/services/files/csv';
import { zoned } from './viewStore';

export const exportView = (view: TaskView) => saveCsv(trackingRoutes.exportView, { query: zoned(view) }, 'tasks.csv');
