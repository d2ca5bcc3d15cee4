import { buffer } from 'node:stream/consumers';
import { directoryRoutes } from '@muster/contract';
import type { FastifyRequest } from 'fastify';
import { hint, onRoute, sessionRoom, uploadedFile } from '../platform';
import { accessProfile, directorySetting } from './access';
import { setDirectorySettings } from './actions';
import { listDepartments } from './counts';
import { importStaff, previewImport } from './import/importStaff';
import { setPhoto } from './photos';
import { presentPerson, presentProfile } from './presenters';
import { searchDirectory } from './search';

const uploadedBytes = async (request: FastifyRequest) => buffer((await uploadedFile(request)).bytes);

export const routes = [
  onRoute(directoryRoutes.search, ({ ctx, actor, query }) => searchDirectory(ctx, actor, query)),
  onRoute(directoryRoutes.person, async ({ ctx, actor, params }) =>
    presentProfile(ctx, actor, await accessProfile(ctx, actor, params.id)),
  ),
  onRoute(directoryRoutes.departments, async ({ ctx }) => ({ items: await listDepartments(ctx) })),

  onRoute(directoryRoutes.setPhoto, async ({ ctx, actor, params, body }) =>
    presentPerson(await setPhoto(ctx, actor, params.id, body.fileId)),
  ),

  onRoute(directoryRoutes.settings, ({ ctx }) => directorySetting.read(ctx)),
  onRoute(directoryRoutes.setSettings, ({ ctx, actor, body }) =>
    ctx.write((tx) => setDirectorySettings(tx, actor, body)),
  ),

  onRoute(directoryRoutes.previewImport, async ({ ctx, actor, query, request }) =>
    previewImport(ctx, await uploadedBytes(request), { ...query, actor }),
  ),

  onRoute(directoryRoutes.importStaff, async ({ ctx, actor, query, request }) =>
    importStaff(ctx, await uploadedBytes(request), {
      ...query,
      actor,
      holdsLargeChanges: actor.kind === 'token',
      onProgress(done, total) {
        if (actor.kind === 'token') return;
        const signal = hint([sessionRoom(actor.sessionId)], 'import:progress', { done, total });
        ctx.signalListeners.forEach((listener) => listener([signal]));
      },
    }),
  ),
];
