import { apiTokenRoutes } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';

export const useUnconfirmedAddress = (id: string) =>
  useApiQuery(apiTokenRoutes.unconfirmedAddress, { params: { id } }, { alwaysFresh: true }).data?.unconfirmed;

export const useConfirmAddress = (id: string) =>
  useAction(async (email: string) => {
    await api(apiTokenRoutes.confirmAddress, { params: { id }, body: { email } }).finally(() =>
      refetch(apiTokenRoutes.unconfirmedAddress),
    );
  });
