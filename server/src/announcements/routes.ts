import { announcementRoutes } from '@muster/contract';
import { onRoute } from '../platform';
import { publishAnnouncement } from './actions';
import { accessAnnouncement, listAnnouncements } from './queries';

export const routes = [
  onRoute(announcementRoutes.list, ({ ctx, actor, query }) => listAnnouncements(ctx, actor, query)),
  onRoute(announcementRoutes.get, ({ ctx, actor, params }) => accessAnnouncement(ctx, actor, params.id)),
  onRoute(announcementRoutes.create, ({ ctx, actor, body }) => ctx.write((tx) => publishAnnouncement(tx, actor, body))),
];
