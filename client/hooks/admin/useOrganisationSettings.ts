import { authRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const useOrganisationSettings = () => useApiQuery(authRoutes.organisation, {});
