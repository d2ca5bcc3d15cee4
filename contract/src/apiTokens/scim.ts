import * as z from 'zod';
import { defineRoutes } from '../route';

const forScim = { access: [], tokenScope: 'scim' } as const;
const resource = z.record(z.string(), z.unknown());
const byId = z.object({ id: z.string().max(200) });
const selection = z.object({
  attributes: z.string().max(2000).optional(),
  excludedAttributes: z.string().max(2000).optional(),
});
const oneUser = { ...forScim, path: '/scim/v2/Users/:id', params: byId, query: selection, response: resource } as const;
const discovery = { ...forScim, method: 'GET', response: resource } as const;

/** RFC 7643 and RFC 7644 give the shapes of these bodies, answers and errors. */
export const scimRoutes = defineRoutes({
  listUsers: {
    ...forScim,
    method: 'GET',
    path: '/scim/v2/Users',
    summary: 'SCIM: finds staff',
    query: selection.extend({
      filter: z.string().max(2000).optional(),
      startIndex: z.coerce.number().int().default(1),
      count: z.coerce.number().int().default(100),
    }),
    response: resource,
  },
  createUser: {
    ...forScim,
    method: 'POST',
    path: '/scim/v2/Users',
    summary: 'SCIM: creates a person, or takes on one who is already here',
    upsert: true,
    query: selection,
    body: resource,
    response: resource,
    status: 201,
  },
  getUser: { ...oneUser, method: 'GET', summary: 'SCIM: a person' },
  replaceUser: { ...oneUser, method: 'PUT', summary: "SCIM: replaces a person's attributes", body: resource },
  patchUser: { ...oneUser, method: 'PATCH', summary: "SCIM: changes a person's attributes", body: resource },
  deleteUser: {
    ...forScim,
    method: 'DELETE',
    path: '/scim/v2/Users/:id',
    summary: 'SCIM: disables a person',
    params: byId,
  },
  serviceProviderConfig: { ...discovery, path: '/scim/v2/ServiceProviderConfig', summary: 'SCIM: what is supported' },
  resourceTypes: { ...discovery, path: '/scim/v2/ResourceTypes', summary: 'SCIM: the kinds of resource' },
  resourceType: { ...discovery, path: '/scim/v2/ResourceTypes/:id', summary: 'SCIM: a kind of resource', params: byId },
  schemas: { ...discovery, path: '/scim/v2/Schemas', summary: 'SCIM: the attributes that are read' },
  schema: { ...discovery, path: '/scim/v2/Schemas/:id', summary: 'SCIM: one schema', params: byId },
});
