import type { Feature, Scope } from '../platform';
import { checkPassword } from './ldap/checkPassword';
import { ldapSetting } from './ldap/settings';
import { scheduledSyncJob } from './ldap/sync';
import { routes } from './routes';
import { ssoSetting } from './sso/provider';

async function passwordHelp(scope: Scope): Promise<string | null> {
  const inUse = [await ldapSetting.read(scope), await ssoSetting.read(scope)].filter((settings) => settings?.enabled);
  if (inUse.length === 0) return null;
  return inUse.map((settings) => settings?.passwordHelp).find(Boolean) ?? 'Ask your IT helpdesk to reset it.';
}

export const workCredentials: Feature = {
  routes,
  jobs: [scheduledSyncJob],
  workSignIn: { checkPassword, passwordHelp },
};
