import { siteAdminRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const useSiteCounts = () => useApiQuery(siteAdminRoutes.counts, {}, { alwaysFresh: true });
