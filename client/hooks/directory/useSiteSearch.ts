import { siteRoutes } from '@muster/contract';
import { useApiPages, useApiQuery } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';

export const useSiteSearch = (typed: string) =>
  useApiPages(siteRoutes.list, { query: { q: useDebounced(typed.trim()) } }, { holdPrevious: true });

/** Whether the organisation has any, since a filter by site is of no use without. */
export const useHasSites = () => !!useApiQuery(siteRoutes.list, { query: { limit: 1 } }).data?.items.length;
