import * as z from 'zod';
import { baseSchema, idParams, idSchema, instantSchema, textSchema } from '../common';
import { ADMINS_ONLY } from '../directory';
import { defineRoutes, TOKEN_SCOPES } from '../route';

export * from './scim';

export const MAX_API_TOKENS = 100;

const apiTokenSchema = z.object({
  id: idSchema,
  name: z.string(),
  scopes: z.array(z.enum(TOKEN_SCOPES)),
  /** The groups that it may give tasks to. */
  groups: z.array(z.object({ id: idSchema, name: z.string() })),
  createdAt: instantSchema,
  expiresAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});
export type ApiToken = z.output<typeof apiTokenSchema>;

const scimSettingsSchema = z.object({
  /** The path of the attribute that names a person's site. Empty leaves sites alone. */
  siteAttribute: z
    .string()
    .trim()
    .max(200)
    .regex(
      /^((urn:[\w:.-]+:)?\w+(\[type eq "\w+"\])?(\.\w+)?)?$/,
      'Give a path such as addresses[type eq "work"].locality',
    )
    .default(''),
});

export const apiTokenRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/admin/api-tokens',
    summary: 'The API tokens that have not been revoked, newest first',
    access: ADMINS_ONLY,
    response: z.object({ items: z.array(apiTokenSchema), next: z.null() }),
  },
  create: {
    method: 'POST',
    path: '/admin/api-tokens',
    summary: 'Makes an API token, which is shown only now. Sending the same id again replaces its secret.',
    access: ADMINS_ONLY,
    body: z.object({
      id: idSchema.optional(),
      name: textSchema(1, 80),
      scopes: z.array(z.enum(TOKEN_SCOPES)).min(1, 'Choose what it may do').max(TOKEN_SCOPES.length),
      /** Groups of sites, or groups that the caller is in. */
      groupIds: z.array(idSchema).max(500).default([]),
      /** A year from now, unless given. */
      expiresAt: instantSchema.optional(),
    }),
    response: apiTokenSchema.extend({ token: z.string() }),
  },
  revoke: {
    method: 'DELETE',
    path: '/admin/api-tokens/:id',
    summary: 'Ends an API token at once',
    access: ADMINS_ONLY,
    params: idParams,
  },
  scimSettings: {
    method: 'GET',
    path: '/admin/scim',
    summary: 'How SCIM users are read',
    access: ADMINS_ONLY,
    response: scimSettingsSchema,
  },
  setScimSettings: {
    method: 'PUT',
    path: '/admin/scim',
    summary: 'Changes how SCIM users are read',
    access: ADMINS_ONLY,
    body: scimSettingsSchema.extend({ base: baseSchema }),
    response: scimSettingsSchema,
  },
  unconfirmedAddress: {
    method: 'GET',
    path: '/admin/users/:id/unconfirmed-address',
    summary: 'The address that an API token gave this person, while it gets no password links',
    access: ADMINS_ONLY,
    params: idParams,
    response: z.object({ unconfirmed: z.object({ email: z.string(), tokenName: z.string() }).nullable() }),
  },
  confirmAddress: {
    method: 'POST',
    path: '/admin/users/:id/address-confirmation',
    summary: 'Lets password links go to the address that an API token set',
    access: ADMINS_ONLY,
    params: idParams,
    body: z.object({ email: textSchema(1, 320) }),
  },
});
