import { accountAdminRoutes, type RouteInput } from '@muster/contract';
import { api } from '@/services/api';
import { storeAnswer } from '@/services/offline/cache';
import { refetchPeople } from './refetchPeople';

export async function saveAccount(id: string, body: RouteInput<typeof accountAdminRoutes.update>['body']) {
  const account = await api(accountAdminRoutes.update, { params: { id }, body });
  storeAnswer(accountAdminRoutes.get, { params: { id } }, account);
  refetchPeople();
  return account;
}
