import * as z from 'zod';
import { idParams, instantSchema } from '../common';
import { ADMINS_ONLY } from '../directory';
import { defineRoutes } from '../route';

export * from './ldap';
export * from './sso';

export const workCredentialRoutes = defineRoutes({
  links: {
    method: 'GET',
    path: '/admin/users/:id/links',
    summary: 'The directory entry and the single sign-on identity that an account is linked to',
    access: ADMINS_ONLY,
    params: idParams,
    response: z.object({
      items: z.array(z.object({ provider: z.enum(['ldap', 'oidc']), linkedAt: instantSchema })),
    }),
  },
  lockouts: {
    method: 'GET',
    path: '/admin/work-credentials/lockouts',
    summary: 'How many people would lose their way in if these settings were saved',
    access: ADMINS_ONLY,
    query: z.object({ ldap: z.enum(['off', 'ldap', 'oidc']).optional(), sso: z.enum(['off', 'on']).optional() }),
    response: z.object({
      people: z.number(),
      /** Whether synced people would newly depend on single sign-on while it is off. */
      lacksProvider: z.boolean(),
    }),
  },
  unlink: {
    method: 'DELETE',
    path: '/admin/users/:id/links',
    summary: 'Removes those links and ends the sign-ins, so that the account can get a password or be linked afresh',
    access: ADMINS_ONLY,
    params: idParams,
  },
});
