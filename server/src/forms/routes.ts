import { formRoutes, submissionRoutes } from '@muster/contract';
import { onRoute } from '../platform';
import { accessForm, accessSubmission } from './access';
import { decideSubmission, withdrawSubmission } from './actions/approvals';
import { copyDraft } from './actions/copyDraft';
import { createForm, transferForms, updateForm } from './actions/forms';
import { presentForm, presentSubmission } from './presenters';
import { countApprovals, countFormsOf, listForms, listSubmissions } from './queries';
import { discardDraft, saveSubmission } from './actions/submissions';

export const routes = [
  onRoute(formRoutes.list, ({ ctx, actor, query }) => listForms(ctx, actor, query)),
  onRoute(formRoutes.get, async ({ ctx, actor, params }) =>
    presentForm(ctx, actor, await accessForm(ctx, actor, params.id)),
  ),
  onRoute(formRoutes.create, async ({ ctx, actor, body }) =>
    presentForm(ctx, actor, await ctx.write((tx) => createForm(tx, actor, body))),
  ),
  onRoute(formRoutes.update, async ({ ctx, actor, params, body }) =>
    presentForm(ctx, actor, await ctx.write((tx) => updateForm(tx, actor, params.id, body))),
  ),
  onRoute(formRoutes.ownedBy, ({ ctx, params }) => countFormsOf(ctx, params.id)),
  onRoute(formRoutes.transfer, async ({ ctx, actor, params, body }) => ({
    transferred: await ctx.write((tx) => transferForms(tx, actor, params.id, body.successorId)),
  })),
  onRoute(submissionRoutes.approvalCount, ({ ctx, actor }) => countApprovals(ctx, actor)),
  onRoute(submissionRoutes.list, ({ ctx, actor, query }) => listSubmissions(ctx, actor, query)),
  onRoute(submissionRoutes.get, async ({ ctx, actor, params }) =>
    presentSubmission(ctx, actor, await accessSubmission(ctx, actor, params.id)),
  ),
  onRoute(submissionRoutes.save, async ({ ctx, actor, body }) =>
    presentSubmission(ctx, actor, await ctx.write((tx) => saveSubmission(tx, actor, body))),
  ),
  onRoute(submissionRoutes.copy, async ({ ctx, actor, params, body }) =>
    presentSubmission(ctx, actor, await copyDraft(ctx, actor, params.id, body.id)),
  ),
  onRoute(submissionRoutes.discard, ({ ctx, actor, params }) => ctx.write((tx) => discardDraft(tx, actor, params.id))),
  onRoute(submissionRoutes.decide, async ({ ctx, actor, params, body }) =>
    presentSubmission(ctx, actor, await ctx.write((tx) => decideSubmission(tx, actor, params.id, body))),
  ),
  onRoute(submissionRoutes.withdraw, async ({ ctx, actor, params }) =>
    presentSubmission(ctx, actor, await ctx.write((tx) => withdrawSubmission(tx, actor, params.id))),
  ),
];
