import type { Scope } from '../platform';
import { scimUrl } from './presenters';
import { MAX_RESULTS } from './queries';
import { ENTERPRISE, USER_SCHEMA } from './resource';

function described(scope: Scope, resourceType: string, path: string) {
  return {
    schemas: [`urn:ietf:params:scim:schemas:core:2.0:${resourceType}`],
    meta: { resourceType, location: scimUrl(scope, path) },
  };
}

export const serviceProviderConfig = (scope: Scope) => ({
  ...described(scope, 'ServiceProviderConfig', 'ServiceProviderConfig'),
  patch: { supported: true },
  filter: { supported: true, maxResults: MAX_RESULTS },
  bulk: { supported: false, maxOperations: 0, maxPayloadSize: 0 },
  changePassword: { supported: false },
  sort: { supported: false },
  etag: { supported: false },
  authenticationSchemes: [
    { type: 'oauthbearertoken', name: 'API token', description: 'An API token with the scope scim' },
  ],
});

export const resourceTypes = (scope: Scope) => [
  {
    ...described(scope, 'ResourceType', 'ResourceTypes/User'),
    id: 'User',
    name: 'User',
    endpoint: '/Users',
    schema: USER_SCHEMA,
    schemaExtensions: [{ schema: ENTERPRISE, required: false }],
  },
];

const attribute = (name: string, differences: object = {}) => ({
  name,
  type: 'string',
  multiValued: false,
  required: false,
  caseExact: false,
  mutability: 'readWrite',
  returned: 'default',
  uniqueness: 'none',
  ...differences,
});
const texts = (...names: string[]) => names.map((name) => attribute(name));
const complex = (name: string, subAttributes: object[]) => attribute(name, { type: 'complex', subAttributes });
const listOf = (name: string, ...parts: string[]) => ({
  ...complex(name, [...texts('type', ...parts), attribute('primary', { type: 'boolean' })]),
  multiValued: true,
});

const SCHEMAS = [
  {
    id: USER_SCHEMA,
    name: 'User',
    attributes: [
      attribute('userName', { required: true, uniqueness: 'server' }),
      ...texts('displayName', 'title'),
      attribute('active', { type: 'boolean' }),
      complex('name', texts('formatted', 'givenName', 'familyName')),
      listOf('emails', 'value'),
      listOf('addresses', 'formatted', 'streetAddress', 'locality', 'region', 'postalCode', 'country'),
    ],
  },
  {
    id: ENTERPRISE,
    name: 'EnterpriseUser',
    attributes: [
      ...texts('employeeNumber', 'department', 'costCenter', 'organization', 'division'),
      complex('manager', texts('value')),
    ],
  },
];

export const schemas = (scope: Scope) =>
  SCHEMAS.map((schema) => ({ ...described(scope, 'Schema', `Schemas/${schema.id}`), ...schema }));
