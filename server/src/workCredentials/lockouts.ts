import { workCredentialRoutes, type RouteRequest } from '@muster/contract';
import type { UserRow } from '../directory';
import type { Scope } from '../platform';
import { ldapSetting } from './ldap/settings';
import { ssoSetting } from './sso/provider';

type Change = RouteRequest<typeof workCredentialRoutes.lockouts>['query'];
type Settings = Required<Change>;

interface Kind {
  signInMethod: UserRow['signInMethod'];
  isSynced: unknown;
  hasUsedProvider: unknown;
}

function hasWayIn({ signInMethod, isSynced, hasUsedProvider }: Kind, { ldap, sso }: Settings): boolean {
  // The next sync gives everyone whom it finds the directory's method.
  const method = isSynced && ldap !== 'off' ? ldap : signInMethod;
  return method === 'oidc' ? sso === 'on' : ldap !== 'off' || (sso === 'on' && !!hasUsedProvider);
}

/** Counts those who can sign in with work credentials now, and could not after a change. */
export async function countLockouts(scope: Scope, change: Change) {
  const [ldap, sso] = [await ldapSetting.read(scope), await ssoSetting.read(scope)];
  const before: Settings = { ldap: ldap?.enabled ? ldap.signInMethod : 'off', sso: sso?.enabled ? 'on' : 'off' };
  const after = { ldap: change.ldap ?? before.ldap, sso: change.sso ?? before.sso };
  const kinds = await scope.db
    .selectFrom('users')
    .leftJoin('workLinks as entry', (on) => on.onRef('entry.userId', '=', 'users.id').on('entry.provider', '=', 'ldap'))
    .leftJoin('workLinks as sso', (on) => on.onRef('sso.userId', '=', 'users.id').on('sso.provider', '=', 'oidc'))
    .select(['signInMethod', 'entry.provider as isSynced', 'sso.provider as hasUsedProvider'])
    .select(({ fn }) => fn.countAll().as('people'))
    .where('status', '=', 'active')
    .where('signInMethod', '!=', 'password')
    .groupBy(['signInMethod', 'entry.provider', 'sso.provider'])
    .execute();
  const lacksProvider = (settings: Settings) => settings.ldap === 'oidc' && settings.sso === 'off';
  const losing = kinds.filter((kind) => hasWayIn(kind, before) && !hasWayIn(kind, after));
  return {
    people: losing.reduce((sum, { people }) => sum + Number(people), 0),
    lacksProvider: lacksProvider(after) && !lacksProvider(before),
  };
}
