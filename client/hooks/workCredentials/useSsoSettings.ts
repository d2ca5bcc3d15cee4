import { ssoRoutes, type RouteInput } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { api } from '@/services/api';
import { storeAnswer } from '@/services/offline/cache';
import { confirmLockouts } from './confirmLockouts';

type Body = RouteInput<typeof ssoRoutes.save>['body'];

export const useSsoSettings = () => useApiQuery(ssoRoutes.settings, {}, { alwaysFresh: true });

export const useSsoConnection = () => ({
  test: (body: Body) => api(ssoRoutes.test, { body }),
  confirm: (body: Body) => confirmLockouts({ sso: body.enabled ? 'on' : 'off' }),
  save: async (body: Body) => storeAnswer(ssoRoutes.settings, {}, await api(ssoRoutes.save, { body })),
});
