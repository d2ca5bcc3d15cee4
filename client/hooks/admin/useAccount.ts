import { accountAdminRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const useAccount = (id: string) =>
  useApiQuery(accountAdminRoutes.get, { params: { id } }, { alwaysFresh: true });
