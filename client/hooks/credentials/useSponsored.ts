import { sponsorRoutes } from '@muster/contract';
import { useApiPages, useApiQuery } from '@/hooks/useApiQuery';
import { api } from '@/services/api';
import { refetch, storeAnswer } from '@/services/offline/cache';

export const useSponsoredPeople = ({ alwaysFresh = false } = {}) =>
  useApiPages(sponsorRoutes.list, { query: {} }, { alwaysFresh });

export const useSponsoredPerson = (id: string) =>
  useApiQuery(sponsorRoutes.get, { params: { id } }, { alwaysFresh: true });

export const useExtendSponsored = (id: string) => async (body: { expiresAt: string }) => {
  storeAnswer(sponsorRoutes.get, { params: { id } }, await api(sponsorRoutes.extend, { params: { id }, body }));
  await refetch(sponsorRoutes.list);
};
