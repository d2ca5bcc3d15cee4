import { authRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

/** What the sign-in screens show. */
export const useOrganisation = ({ alwaysFresh = false } = {}) =>
  useApiQuery(authRoutes.organisation, {}, { alwaysFresh });

export const useCanMail = () => useOrganisation().data?.canMail ?? false;
