/** No person may call these. The tests of API tokens cover which token may call what. */
export const BY_ROLE = `
  GET /scim/v2/Users, POST /scim/v2/Users
  GET /scim/v2/Users/:id, PUT /scim/v2/Users/:id, PATCH /scim/v2/Users/:id, DELETE /scim/v2/Users/:id
  GET /scim/v2/ServiceProviderConfig, GET /scim/v2/ResourceTypes, GET /scim/v2/ResourceTypes/:id
  GET /scim/v2/Schemas, GET /scim/v2/Schemas/:id
`;
