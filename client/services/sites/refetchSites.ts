import { siteAdminRoutes, siteRoutes } from '@muster/contract';
import { refetch } from '@/services/offline/cache';

const { list, get, counts, suggestedLeads, regions } = siteAdminRoutes;

/** Sites have no live events, so every change made here refreshes all that shows them. */
export const refetchSites = () =>
  Promise.all(
    [list, get, counts, suggestedLeads, regions, siteRoutes.list, siteRoutes.regions].map((route) => refetch(route)),
  );
