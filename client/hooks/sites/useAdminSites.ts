import { siteAdminRoutes, type SiteState } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';

export const useAdminSites = (search: string, state: SiteState) =>
  useApiPages(
    siteAdminRoutes.list,
    { query: { q: useDebounced(search.trim()), state } },
    { holdPrevious: true, alwaysFresh: true },
  );
