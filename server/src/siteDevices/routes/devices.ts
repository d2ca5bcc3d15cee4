import { siteDeviceRoutes } from '@muster/contract';
import { onRoute } from '../../platform';
import { accessLedSite } from '../../sites';
import { offerEnrolment, removeDevice, renameDevice } from '../actions/devices';
import { presentDevice } from '../presenters';
import { listDevices } from '../queries';

export const deviceHandlers = [
  onRoute(siteDeviceRoutes.list, async ({ ctx, actor, params, query }) => {
    const site = await accessLedSite(ctx, actor, params.id);
    const page = await listDevices(ctx, site.id, query);
    return { ...page, items: page.items.map(presentDevice), siteName: site.name };
  }),
  onRoute(siteDeviceRoutes.create, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => offerEnrolment(tx, actor, params.id, body)),
  ),
  onRoute(siteDeviceRoutes.rename, async ({ ctx, actor, params, body }) =>
    presentDevice(await ctx.write((tx) => renameDevice(tx, actor, params, body))),
  ),
  onRoute(siteDeviceRoutes.remove, ({ ctx, actor, params }) => ctx.write((tx) => removeDevice(tx, actor, params))),
];
