import { X509Certificate } from 'node:crypto';
import type { LdapSettings } from '@muster/contract';
import { FilterParser } from 'ldapts';
import { conflict, hashToken, invalid, type Scope } from '../../platform';
import { connectionSetting, type Connection } from '../connectionSetting';

export type LdapConnection = Connection<LdapSettings>;

export const ldapSetting = connectionSetting<LdapSettings>(
  { name: 'ldap', label: 'your work password' },
  'bindPassword',
  ({ url, caCertificate }) =>
    // Trusting another authority lets another machine answer to the same name.
    caCertificate ? `${url} (CA ${hashToken(caCertificate).slice(0, 22)})` : url,
);

export async function requireDirectory(scope: Scope): Promise<LdapConnection> {
  const connection = await ldapSetting.whenEnabled(scope);
  if (!connection) throw conflict('Turn the directory on and save its settings first.', 'directoryOff');
  return connection;
}

export const ldapAuthority = ({ attributes }: LdapSettings) =>
  ({ provider: 'ldap', authority: attributes.id.toLowerCase() }) as const;

/** Changes with any setting that decides whom a sync finds or what it does to them. */
export const syncScopeOf = ({ url, bindDn, baseDn, filter, attributes, trustEmail, signInMethod }: LdapSettings) =>
  hashToken(JSON.stringify([url, bindDn, baseDn, filter, attributes, trustEmail, signInMethod]));

/** The rules that need the server's libraries. */
export function requireUsable({ filter, caCertificate }: LdapSettings): void {
  const badFilter = invalid('This is not an LDAP filter. Check its brackets.', 'filter');
  // ldapts lets a missing closing bracket pass, which may not be the filter that was meant.
  if (filter.split('(').length !== filter.split(')').length) throw badFilter;
  try {
    FilterParser.parseString(filter);
  } catch {
    throw badFilter;
  }
  try {
    if (caCertificate) new X509Certificate(caCertificate);
  } catch {
    throw invalid('Paste the certificate as PEM text, starting with -----BEGIN CERTIFICATE-----.', 'caCertificate');
  }
}
