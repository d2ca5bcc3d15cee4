import type { Feature } from '../platform';
import { ldapMethod } from './ldap/checkPassword';
import { scheduledSyncJob } from './ldap/sync';
import { routes } from './routes';
import { oidcMethod } from './sso/provider';

export { staysLocal } from './links';

export const workCredentials: Feature = { routes, jobs: [scheduledSyncJob], signInMethods: [ldapMethod, oidcMethod] };
