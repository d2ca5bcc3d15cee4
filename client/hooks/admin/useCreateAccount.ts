import { accountAdminRoutes, type RouteInput } from '@muster/contract';
import { api } from '@/services/api';
import { refetchPeople } from '@/services/directory/refetchPeople';

/** Creates an account, and invites the person or issues a temporary password. */
export const useCreateAccount =
  (invites: boolean) => async (body: RouteInput<typeof accountAdminRoutes.create>['body']) => {
    const created = await api(invites ? accountAdminRoutes.createInvited : accountAdminRoutes.create, { body });
    refetchPeople();
    return created;
  };
