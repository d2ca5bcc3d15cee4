import { callRoutes, type Chat } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

/** The call that is going on in a group. */
export const useOngoingCall = ({ id, kind }: Chat) =>
  useApiQuery(callRoutes.ongoing, { params: { id } }, { enabled: kind === 'group' }).data?.call;
