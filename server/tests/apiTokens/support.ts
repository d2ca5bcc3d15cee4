import { apiTokenRoutes } from '@muster/contract';

export const USER = 'urn:ietf:params:scim:schemas:core:2.0:User';
export const ENTERPRISE = 'urn:ietf:params:scim:schemas:extension:enterprise:2.0:User';
export const OFFICE = 'addresses[type eq "work"].formatted';

export const issueToken = (admin, scopes, more = {}) =>
  admin.call(apiTokenRoutes.create, { body: { name: 'HR feed', scopes, ...more } });

/** Calls as an identity provider does. Answers are `{status, headers, body}`. */
export async function scimClient(server, admin) {
  const { token } = await issueToken(admin, ['scim']);
  await admin.call(apiTokenRoutes.setScimSettings, { body: { siteAttribute: OFFICE } });
  async function send(method, path, body = undefined) {
    const answer = await fetch(`${server.url}/scim/v2/${path}`, {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/scim+json; charset=utf-8' },
      body: body && JSON.stringify(body),
    });
    return { status: answer.status, headers: answer.headers, body: JSON.parse((await answer.text()) || 'null') };
  }
  return {
    send,
    create: (attributes) => send('POST', 'Users', { schemas: [USER, ENTERPRISE], ...attributes }),
    patch: ({ id }, ...Operations) =>
      send('PATCH', `Users/${id}`, { schemas: ['urn:ietf:params:scim:api:messages:2.0:PatchOp'], Operations }),
    find: async (filter) => (await send('GET', `Users?${new URLSearchParams({ filter })}`)).body,
  };
}
