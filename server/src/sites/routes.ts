import { siteAdminRoutes, siteRoutes, type Page } from '@muster/contract';
import { onRoute, type Scope } from '../platform';
import { acceptLeads, setRegionLeads } from './actions/leads';
import { createSite, updateSite } from './actions/sites';
import { presentRegions, presentSites, withLeads } from './presenters';
import { countSites, listRegions, listSites, loadSite } from './queries';
import { suggestLeads } from './suggestedLeads';

const showSite = async (scope: Scope, id: string) =>
  (await withLeads(scope, await presentSites(scope, [await loadSite(scope, id)])))[0]!;

const mapPage = async <Row, Item>({ items, next }: Page<Row>, present: (rows: Row[]) => Promise<Item[]>) => ({
  items: await present(items),
  next,
});

export const routes = [
  onRoute(siteRoutes.list, async ({ ctx, actor, query }) =>
    mapPage(await listSites(ctx, { ...query, ledBy: query.led ? actor.id : undefined }), (rows) =>
      presentSites(ctx, rows),
    ),
  ),
  onRoute(siteRoutes.regions, async ({ ctx, query }) =>
    mapPage(await listRegions(ctx, query), (rows) => presentRegions(ctx, rows)),
  ),

  onRoute(siteAdminRoutes.list, async ({ ctx, query }) =>
    mapPage(await listSites(ctx, query), async (rows) => withLeads(ctx, await presentSites(ctx, rows))),
  ),
  onRoute(siteAdminRoutes.counts, ({ ctx }) => countSites(ctx)),
  onRoute(siteAdminRoutes.get, ({ ctx, params }) => showSite(ctx, params.id)),
  onRoute(siteAdminRoutes.create, async ({ ctx, actor, body }) =>
    showSite(ctx, await ctx.write((tx) => createSite(tx, actor, body))),
  ),
  onRoute(siteAdminRoutes.update, async ({ ctx, actor, params, body }) => {
    await ctx.write((tx) => updateSite(tx, actor, params.id, body));
    return showSite(ctx, params.id);
  }),
  onRoute(siteAdminRoutes.suggestedLeads, async ({ ctx }) => ({ items: await suggestLeads(ctx) })),
  onRoute(siteAdminRoutes.acceptLeads, ({ ctx, actor, body }) => acceptLeads(ctx, actor, body.leads)),
  onRoute(siteAdminRoutes.regions, async ({ ctx, query }) =>
    mapPage(await listRegions(ctx, query), async (rows) => withLeads(ctx, await presentRegions(ctx, rows))),
  ),
  onRoute(siteAdminRoutes.updateRegion, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => setRegionLeads(tx, actor, params.id, body)),
  ),
];
