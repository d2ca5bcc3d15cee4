import { notificationRoutes } from '@muster/contract';
import { onRoute } from '../platform';
import { markRead, registerDevice, setSwitches } from './actions/inbox';
import { listNotifications, listUnread, readSwitches } from './queries';

export const routes = [
  onRoute(notificationRoutes.list, ({ ctx, actor, query }) => listNotifications(ctx, actor, query)),
  onRoute(notificationRoutes.unread, ({ ctx, actor }) => listUnread(ctx, actor)),
  onRoute(notificationRoutes.markRead, ({ ctx, actor, body }) => ctx.write((tx) => markRead(tx, actor, body.ids))),
  onRoute(notificationRoutes.switches, ({ ctx, actor }) => readSwitches(ctx, actor)),
  onRoute(notificationRoutes.setSwitches, async ({ ctx, actor, body }) => {
    await ctx.write((tx) => setSwitches(tx, actor, body));
    return readSwitches(ctx, actor);
  }),
  onRoute(notificationRoutes.registerDevice, ({ ctx, actor, body }) =>
    ctx.write((tx) => registerDevice(tx, actor, body)),
  ),
];
