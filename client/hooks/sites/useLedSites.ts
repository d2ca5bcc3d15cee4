import { siteRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';

export const useLedSites = () => useApiPages(siteRoutes.list, { query: { led: 'true' } }, { alwaysFresh: true });
