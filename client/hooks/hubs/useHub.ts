import { hubRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const useHub = (id: string) => useApiQuery(hubRoutes.get, { params: { id } }, { keep: true, alwaysFresh: true });
