import { MAX_GRID_DAYS, rollUpRoutes, type Publication } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { saveCsv } from '@/services/files/csv';

/** Saves the occurrence on show, with or without those before it. */
export const useExportRollUp = ({ id, title, day }: Publication) =>
  useAction((span: 'day' | 'history') =>
    saveCsv(
      rollUpRoutes.exportCsv,
      { params: { id }, query: { day: day ?? undefined, days: span === 'history' ? MAX_GRID_DAYS : 0 } },
      `${
        [title, day]
          .join(' ')
          .replace(/[^\p{L}\p{N}-]+/gu, ' ')
          .trim() || 'tasks'
      }.csv`,
    ),
  );
