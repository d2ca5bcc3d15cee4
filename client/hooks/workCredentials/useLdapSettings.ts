import { ldapRoutes, type LdapSettings, type RouteInput } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { api } from '@/services/api';
import { refetch, storeAnswer } from '@/services/offline/cache';
import { confirmLockouts } from './confirmLockouts';

type Body = RouteInput<typeof ldapRoutes.save>['body'];

export const useLdapSettings = () => useApiQuery(ldapRoutes.settings, {}, { alwaysFresh: true });

export const useLdapConnection = (before: LdapSettings | null, onTurnedOn: () => void) => ({
  test: (body: Body) => api(ldapRoutes.test, { body }, { timeout: 30_000 }),
  confirm: (body: Body) => confirmLockouts({ ldap: body.enabled ? body.signInMethod : 'off' }),
  async save(body: Body) {
    storeAnswer(ldapRoutes.settings, {}, await api(ldapRoutes.save, { body }));
    await refetch(ldapRoutes.syncStatus);
    if (body.enabled && !before?.enabled) onTurnedOn();
  },
});
