import { trackingRoutes, type PartFilter, type Task } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { useApiPages, useApiQuery } from '@/hooks/useApiQuery';
import { saveCsv } from '@/services/files/csv';
import { withTimeZone } from '@/services/tasks/viewStore';

const FIRST_PARTS = 5;

export const useParts = ({ id }: Task, query: PartFilter) =>
  useApiPages(trackingRoutes.parts, { params: { id }, query }, { holdPrevious: true, alwaysFresh: true });

export const useFirstParts = ({ id }: Task) =>
  useApiQuery(
    trackingRoutes.parts,
    { params: { id }, query: { limit: FIRST_PARTS } },
    { keep: true, alwaysFresh: true },
  );

export const useExportParts = ({ id }: Task, query: PartFilter) =>
  useAction(() =>
    saveCsv(trackingRoutes.exportParts, { params: { id }, query: withTimeZone(query) }, 'who-has-done-it.csv'),
  );
