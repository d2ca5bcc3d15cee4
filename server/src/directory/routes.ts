import { buffer } from 'node:stream/consumers';
import { directoryRoutes } from '@muster/contract';
import { onRoute, uploadedFile } from '../platform';
import { accessPerson } from './access';
import { importStaff } from './importStaff';
import { listDepartments, presentPerson, searchDirectory } from './queries';

export const routes = [
  onRoute(directoryRoutes.search, ({ ctx, query }) => searchDirectory(ctx, query)),
  onRoute(directoryRoutes.person, async ({ ctx, params }) => presentPerson(await accessPerson(ctx, params.id))),
  onRoute(directoryRoutes.departments, async ({ ctx }) => ({ items: await listDepartments(ctx) })),
  onRoute(directoryRoutes.importStaff, async ({ ctx, actor, query, request }) => {
    const { bytes } = await uploadedFile(request);
    return importStaff(ctx, await buffer(bytes), { dryRun: query.dryRun, actorId: actor.id });
  }),
];
