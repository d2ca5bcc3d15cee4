import { accountAdminRoutes } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { api } from '@/services/api';
import { refetchPeople } from '@/services/directory/refetchPeople';

export const useAccountDevices = (id: string) =>
  useApiQuery(accountAdminRoutes.devices, { params: { id } }, { alwaysFresh: true });

/** One of someone's sign-ins, or all. */
export const useSignOutAccount = (id: string) =>
  useAction((sessionId: string | undefined) =>
    api(accountAdminRoutes.signOut, { params: { id }, query: { sessionId } }).finally(refetchPeople),
  );
