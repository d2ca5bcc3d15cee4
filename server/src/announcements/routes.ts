import { announcementRoutes } from '@muster/contract';
import { onRoute } from '../platform';
import { accessAnnouncement } from './access';
import { publishAnnouncement } from './actions';
import { presentAnnouncement } from './presenters';
import { listAnnouncements } from './queries';

export const routes = [
  onRoute(announcementRoutes.list, ({ ctx, actor, query }) => listAnnouncements(ctx, actor, query)),
  onRoute(announcementRoutes.get, async ({ ctx, actor, params }) =>
    presentAnnouncement(ctx, await accessAnnouncement(ctx, actor, params.id)),
  ),
  onRoute(announcementRoutes.create, ({ ctx, actor, body }) => ctx.write((tx) => publishAnnouncement(tx, actor, body))),
];
