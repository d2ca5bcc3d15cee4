import { trackingRoutes, type RouteInput } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { saveCsv } from '@/services/files/csv';

export const useExportFigures = (query: RouteInput<typeof trackingRoutes.exportFigures>['query']) =>
  useAction(() => saveCsv(trackingRoutes.exportFigures, { query }, 'tracking.csv'));
