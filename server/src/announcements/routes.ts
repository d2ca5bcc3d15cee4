import { announcementRoutes } from '@muster/contract';
import { onRoute } from '../platform';
import { accessAnnouncement } from './access';
import { markAnnouncementsRead, publishAnnouncement } from './actions';
import { presentAnnouncement } from './presenters';
import { listAnnouncements, listUnreadIds } from './queries';

export const routes = [
  onRoute(announcementRoutes.list, ({ ctx, actor, query }) => listAnnouncements(ctx, actor, query)),
  onRoute(announcementRoutes.unread, async ({ ctx, actor }) => ({ ids: await listUnreadIds(ctx, actor) })),
  onRoute(announcementRoutes.markRead, ({ ctx, actor, body }) =>
    ctx.write((tx) => markAnnouncementsRead(tx, actor, body.ids)),
  ),
  onRoute(announcementRoutes.get, async ({ ctx, actor, params }) =>
    presentAnnouncement(ctx, await accessAnnouncement(ctx, actor, params.id)),
  ),
  onRoute(announcementRoutes.create, ({ ctx, actor, body }) => ctx.write((tx) => publishAnnouncement(tx, actor, body))),
];
