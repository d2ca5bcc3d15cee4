import { siteRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';

/** A publisher may choose any site, and a lead their own. */
export const useSiteChoices = (typed: string, isPublisher: boolean) =>
  useApiPages(
    siteRoutes.list,
    { query: { q: useDebounced(typed.trim()), led: String(!isPublisher) } },
    { holdPrevious: true },
  );
