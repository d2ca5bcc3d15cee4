import { siteAdminRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';

export const useAdminRegions = () => useApiPages(siteAdminRoutes.regions, { query: {} }, { alwaysFresh: true });
