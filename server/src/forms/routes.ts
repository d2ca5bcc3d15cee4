import { formRoutes, submissionRoutes } from '@muster/contract';
import { onRoute } from '../platform';
import { accessForm, accessSubmission } from './access';
import { createForm, updateForm } from './actions/forms';
import { presentForm, presentSubmission } from './presenters';
import { listForms, listSubmissions } from './queries';
import { decideSubmission, discardDraft, saveSubmission, withdrawSubmission } from './actions/submissions';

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
  onRoute(submissionRoutes.list, ({ ctx, actor, query }) => listSubmissions(ctx, actor, query)),
  onRoute(submissionRoutes.get, async ({ ctx, actor, params }) =>
    presentSubmission(ctx, actor, await accessSubmission(ctx, actor, params.id)),
  ),
  onRoute(submissionRoutes.save, async ({ ctx, actor, body }) =>
    presentSubmission(ctx, actor, await ctx.write((tx) => saveSubmission(tx, actor, body))),
  ),
  onRoute(submissionRoutes.discard, ({ ctx, actor, params }) => ctx.write((tx) => discardDraft(tx, actor, params.id))),
  onRoute(submissionRoutes.decide, async ({ ctx, actor, params, body }) =>
    presentSubmission(ctx, actor, await ctx.write((tx) => decideSubmission(tx, actor, params.id, body))),
  ),
  onRoute(submissionRoutes.withdraw, async ({ ctx, actor, params }) =>
    presentSubmission(ctx, actor, await ctx.write((tx) => withdrawSubmission(tx, actor, params.id))),
  ),
];
