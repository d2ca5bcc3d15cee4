import { accountAdminRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const useSignInPolicy = () => useApiQuery(accountAdminRoutes.policy, {});
