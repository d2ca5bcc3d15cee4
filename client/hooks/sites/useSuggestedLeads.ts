import { siteAdminRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const useSuggestedLeads = () => useApiQuery(siteAdminRoutes.suggestedLeads, {}, { alwaysFresh: true });
