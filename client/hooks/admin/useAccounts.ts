import { consoleRoutes, type PeopleFilter } from '@muster/contract';
import { useApiPages, useApiQuery } from '@/hooks/useApiQuery';

export function useAccounts(filter: PeopleFilter) {
  const options = { holdPrevious: true, alwaysFresh: true };
  return {
    accounts: useApiPages(consoleRoutes.people, { query: filter }, options),
    total: useApiQuery(consoleRoutes.countPeople, { query: filter }, options).data?.total,
  };
}
