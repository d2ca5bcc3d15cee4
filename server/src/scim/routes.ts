import { apiTokenRoutes, scimRoutes as api } from '@muster/contract';
import { notFound, onRoute, type ApiError } from '../platform';
import { changeScimUser, createScimUser, deleteScimUser, setScimSettings } from './actions';
import { resourceTypes, schemas, serviceProviderConfig } from './discovery';
import { patchResource } from './patch';
import { listResponse, presentScimUser, scimUrl } from './presenters';
import { accessScimPerson, findScimPeople, MAX_RESULTS } from './queries';
import { parseResource } from './resource';
import { scimSetting } from './staffFields';

const protocol = {
  contentType: 'application/scim+json',
  errorBody: ({ status, code, message }: ApiError) => ({
    schemas: ['urn:ietf:params:scim:api:messages:2.0:Error'],
    status: String(status),
    scimType: status === 400 || status === 409 ? code.replace(/^invalid$/, 'invalidValue') : undefined,
    detail: message,
  }),
};

function withId<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw notFound('resource');
  return item;
}

const scimHandlers = [
  onRoute(api.listUsers, async ({ ctx, query }) => {
    const startIndex = Math.max(1, query.startIndex);
    const count = Math.min(Math.max(0, query.count), MAX_RESULTS);
    const { people, total } = await findScimPeople(ctx, query.filter, startIndex - 1, count);
    const users = people.map((person) => presentScimUser(ctx, person, query));
    return listResponse(users, total, startIndex);
  }),
  onRoute(api.getUser, async ({ ctx, params, query }) =>
    presentScimUser(ctx, await accessScimPerson(ctx, params.id), query),
  ),
  onRoute(api.createUser, async ({ ctx, actor, query, body, reply }) => {
    const person = await ctx.write((tx) => createScimUser(tx, actor, parseResource(body)));
    reply.header('location', scimUrl(ctx, `Users/${person.id}`));
    return presentScimUser(ctx, person, query);
  }),
  onRoute(api.replaceUser, async ({ ctx, actor, params, query, body }) => {
    const person = await ctx.write((tx) => changeScimUser(tx, actor, params.id, () => parseResource(body)));
    return presentScimUser(ctx, person, query);
  }),
  onRoute(api.patchUser, async ({ ctx, actor, params, query, body }) => {
    const person = await ctx.write((tx) =>
      changeScimUser(tx, actor, params.id, (current) => patchResource(current, body)),
    );
    return presentScimUser(ctx, person, query);
  }),
  onRoute(api.deleteUser, ({ ctx, actor, params }) => ctx.write((tx) => deleteScimUser(tx, actor, params.id))),

  onRoute(api.serviceProviderConfig, async ({ ctx }) => serviceProviderConfig(ctx)),
  onRoute(api.resourceTypes, async ({ ctx }) => listResponse(resourceTypes(ctx))),
  onRoute(api.resourceType, async ({ ctx, params }) => withId(resourceTypes(ctx), params.id)),
  onRoute(api.schemas, async ({ ctx }) => listResponse(schemas(ctx))),
  onRoute(api.schema, async ({ ctx, params }) => withId(schemas(ctx), params.id)),
];

export const routes = [
  ...scimHandlers.map((handler) => ({ ...handler, protocol })),
  onRoute(apiTokenRoutes.scimSettings, ({ ctx }) => scimSetting.read(ctx)),
  onRoute(apiTokenRoutes.setScimSettings, ({ ctx, actor, body }) =>
    ctx.write((tx) => setScimSettings(tx, actor, body)),
  ),
];
