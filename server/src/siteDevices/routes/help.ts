import { siteHelpRoutes } from '@muster/contract';
import { accessToIssue, issueBadge, newTemporaryPassword, reissue, unlockFor } from '../../accounts';
import { onRoute } from '../../platform';
import { accessSiteToHelp, accessToHelp } from '../access';
import { presentHelpedPerson } from '../presenters';
import { listPeopleToHelp } from '../queries';

export const helpHandlers = [
  onRoute(siteHelpRoutes.list, async ({ ctx, actor, params, query }) => {
    const site = await accessSiteToHelp(ctx, actor, params.id);
    const page = await listPeopleToHelp(ctx, site.id, query);
    return { ...page, items: page.items.map(presentHelpedPerson), siteName: site.name };
  }),

  onRoute(siteHelpRoutes.unlock, ({ ctx, actor, params }) =>
    ctx.write(async (tx) => unlockFor(tx, actor, await accessToHelp(tx, actor, params))),
  ),

  onRoute(siteHelpRoutes.issueSlip, async ({ ctx, actor, params }) => {
    await accessToHelp(ctx, actor, params);
    const { password, hash } = await newTemporaryPassword();
    await ctx.write(async (tx) => {
      const { id } = await accessToHelp(tx, actor, params);
      await reissue(tx, actor, await accessToIssue(tx, actor, id, { takesOver: true }), hash);
    });
    return { temporaryPassword: password };
  }),

  onRoute(siteHelpRoutes.issueBadge, ({ ctx, actor, params }) =>
    ctx.write(async (tx) => issueBadge(tx, actor, await accessToHelp(tx, actor, params))),
  ),
];
