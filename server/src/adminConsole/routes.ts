import { consoleRoutes } from '@muster/contract';
import { accessPerson, actOnEach } from '../directory';
import { onRoute } from '../platform';
import { changePeople, renameOrganisation, settleReview } from './actions';
import { exportAccounts } from './export';
import { countAccounts, listAccountIds, listAccounts, loadOverview } from './queries';

export const routes = [
  onRoute(consoleRoutes.people, ({ ctx, actor, query }) => listAccounts(ctx, actor, query)),
  onRoute(consoleRoutes.countPeople, async ({ ctx, query }) => ({ total: await countAccounts(ctx, query) })),
  onRoute(consoleRoutes.peopleIds, async ({ ctx, query }) => ({ ids: await listAccountIds(ctx, query) })),
  onRoute(consoleRoutes.exportPeople, async ({ ctx, query, reply }) => exportAccounts(ctx, query, reply)),
  onRoute(consoleRoutes.changePeople, ({ ctx, actor, body }) => changePeople(ctx, actor, body.userIds, body.change)),
  onRoute(consoleRoutes.reviewAddress, ({ ctx, actor, params, body }) =>
    ctx.write(async (tx) => {
      await tx.lock('admins');
      await settleReview(tx, actor, await accessPerson(tx, params.id), body);
    }),
  ),
  onRoute(consoleRoutes.settleReviews, ({ ctx, actor, body }) =>
    actOnEach(ctx, body.reviews, (tx, holder, review) => settleReview(tx, actor, holder, review)),
  ),
  onRoute(consoleRoutes.overview, ({ ctx }) => loadOverview(ctx)),
  onRoute(consoleRoutes.renameOrganisation, ({ ctx, actor, body }) =>
    ctx.write((tx) => renameOrganisation(tx, actor, body)),
  ),
];
