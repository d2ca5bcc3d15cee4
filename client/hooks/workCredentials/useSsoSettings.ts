import { ssoRoutes, type RouteInput } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { api } from '@/services/api';
import { storeAnswer } from '@/services/offline/cache';

type Body = RouteInput<typeof ssoRoutes.save>['body'];

export const useSsoSettings = () => useApiQuery(ssoRoutes.settings, {}, { alwaysFresh: true });

export const useSsoConnection = () => ({
  test: (body: Body) => api(ssoRoutes.test, { body }),
  save: async (body: Body) => storeAnswer(ssoRoutes.settings, {}, await api(ssoRoutes.save, { body })),
});
