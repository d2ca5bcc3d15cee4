import { publicationRoutes, rollUpRoutes } from '@muster/contract';
import { onRoute, optionalIsoTime, type Scope, type UserActor } from '../../platform';
import { accessPublication } from './access';
import { createPublication, handOverPublication, updatePublication, withdrawPublication } from './actions';
import { sharePublication } from './owners';
import { sizeOf } from './places';
import { listPublications, presentOptions, presentPublication } from './presenters';
import { acceptAudience, loadRights } from './rights';
import { exportRollUp } from './rollUp/export';
import { listPeople, listPhotos } from './rollUp/people';
import { listPlaces, listRegions } from './rollUp/places';
import { remind, whoCanBeReminded } from './rollUp/remind';

const show = async (scope: Scope, actor: UserActor, id: string, day?: string) =>
  presentPublication(scope, await accessPublication(scope, actor, id), day);

export const publicationHandlers = [
  onRoute(publicationRoutes.options, ({ ctx, actor }) => presentOptions(ctx, actor)),
  onRoute(publicationRoutes.preview, async ({ ctx, actor, body }) =>
    sizeOf(ctx, await acceptAudience(ctx, actor, body), body.groupMode, await loadRights(ctx, actor.id)),
  ),
  onRoute(publicationRoutes.list, ({ ctx, actor, query }) => listPublications(ctx, actor, query)),
  onRoute(publicationRoutes.get, ({ ctx, actor, params, query }) => show(ctx, actor, params.id, query.day)),
  onRoute(publicationRoutes.create, ({ ctx, actor, body }) =>
    ctx.write(async (tx) => show(tx, actor, await createPublication(tx, actor, body))),
  ),
  onRoute(publicationRoutes.update, ({ ctx, actor, params, body }) =>
    ctx.write(async (tx) => {
      await updatePublication(tx, actor, params.id, body);
      return show(tx, actor, params.id);
    }),
  ),
  onRoute(publicationRoutes.withdraw, ({ ctx, actor, params }) =>
    ctx.write((tx) => withdrawPublication(tx, actor, params.id)),
  ),
  onRoute(publicationRoutes.share, ({ ctx, actor, params, body }) =>
    ctx.write(async (tx) => {
      // Someone who gives up their own share may no longer see it afterwards.
      const publication = await accessPublication(tx, actor, params.id);
      await sharePublication(tx, actor, params.id, params.userId, body.shared);
      return presentPublication(tx, publication);
    }),
  ),
  onRoute(publicationRoutes.handOver, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => handOverPublication(tx, actor, params.id, body.userId)),
  ),

  onRoute(rollUpRoutes.regions, async ({ ctx, actor, params, query }) =>
    listRegions(ctx, await accessPublication(ctx, actor, params.id), query),
  ),
  onRoute(rollUpRoutes.groups, async ({ ctx, actor, params, query }) =>
    listPlaces(ctx, await accessPublication(ctx, actor, params.id), query),
  ),
  onRoute(rollUpRoutes.people, async ({ ctx, actor, params, query }) =>
    listPeople(ctx, await accessPublication(ctx, actor, params.id), query),
  ),
  onRoute(rollUpRoutes.photos, async ({ ctx, actor, params, query }) =>
    listPhotos(ctx, await accessPublication(ctx, actor, params.id), query),
  ),
  onRoute(rollUpRoutes.exportCsv, async ({ ctx, actor, params, query, reply }) =>
    exportRollUp(ctx, reply, await accessPublication(ctx, actor, params.id), query),
  ),
  onRoute(rollUpRoutes.nextReminder, async ({ ctx, actor, params, query }) => {
    const { count, nextAt } = await whoCanBeReminded(ctx, await accessPublication(ctx, actor, params.id), query);
    return { count, at: optionalIsoTime(nextAt) };
  }),
  onRoute(rollUpRoutes.remind, ({ ctx, actor, params, query }) =>
    ctx.write((tx) => remind(tx, actor, params.id, query)),
  ),
];
