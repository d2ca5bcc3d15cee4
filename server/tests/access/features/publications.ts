import { publicationRoutes } from '@muster/contract';
import { on } from '../world';

export const OPEN = 'GET /publications, GET /publications/options';

/** Leads, managers and workers are in ../publishedTasks.test.ts. */
export async function privateCalls({ server, owner, group }) {
  const deputy = await server.person('Pia', { roles: ['publisher'] });
  const audience = { groupIds: [group.id] };
  const create = (body) =>
    owner.call(publicationRoutes.create, { body: { title: 'Private', groupMode: 'everyone', ...body } });
  const publication = await create({ audience: { departments: ['Board'] } });
  const toGroup = await create({ audience });
  return {
    'POST /publications/preview': { body: { audience } },
    'POST /publications': { body: { title: 'Intruding', audience } },
    'GET /publications/:id': on(toGroup),
    'PATCH /publications/:id': on(toGroup, { title: 'Changed', baseVersion: toGroup.version }),
    'GET /publications/:id/regions': on(toGroup),
    'GET /publications/:id/groups': on(toGroup),
    'GET /publications/:id/people': on(toGroup),
    'GET /publications/:id/photos': on(toGroup),
    'GET /publications/:id/export.csv': on(toGroup),
    'GET /publications/:id/remind': on(toGroup),
    'POST /publications/:id/remind': on(toGroup),
    'PUT /publications/:id/shares/:userId': on(publication, { shared: true }, { userId: deputy.id }),
    'POST /publications/:id/hand-over': on(publication, { userId: deputy.id }),
    'DELETE /publications/:id': on(toGroup),
  };
}
