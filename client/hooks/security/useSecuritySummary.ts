import { securityRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const useSecuritySummary = () => useApiQuery(securityRoutes.summary, {}, { alwaysFresh: true });
