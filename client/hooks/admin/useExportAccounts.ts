import { consoleRoutes, type PeopleFilter } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { saveCsv } from '@/services/files/csv';

export const useExportAccounts = (filter: PeopleFilter) =>
  useAction(() => saveCsv(consoleRoutes.exportPeople, { query: filter }, 'people.csv'));
