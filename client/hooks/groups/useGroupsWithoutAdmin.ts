import { groupRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';

export const useGroupsWithoutAdmin = () => useApiPages(groupRoutes.withoutAdmin, { query: {} }, { alwaysFresh: true });
