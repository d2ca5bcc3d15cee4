import { ldapRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const useSyncStatus = () => useApiQuery(ldapRoutes.syncStatus, {}, { alwaysFresh: true });
