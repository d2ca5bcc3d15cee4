import { hubRoutes, postRoutes } from '@muster/contract';
import { onRoute } from '../platform';
import { accessHub, accessPost } from './access';
import { createHub, setFollowing } from './actions/hubs';
import { castVote, createPost, removePost, removeReply, replyToPost, setPinned } from './actions/posts';
import { presentHub, presentPost, presentReplies } from './presenters';
import { listHubs, listPosts, listReplies } from './queries';

export const routes = [
  onRoute(hubRoutes.list, ({ ctx, actor, query }) => listHubs(ctx, actor, query)),
  onRoute(hubRoutes.get, async ({ ctx, actor, params }) => presentHub(ctx, actor, await accessHub(ctx, params.id))),
  onRoute(hubRoutes.create, async ({ ctx, actor, body }) =>
    presentHub(ctx, actor, await ctx.write((tx) => createHub(tx, actor, body))),
  ),
  ...[hubRoutes.follow, hubRoutes.unfollow].map((route) =>
    onRoute(route, async ({ ctx, actor, params }) =>
      presentHub(ctx, actor, await ctx.write((tx) => setFollowing(tx, actor, params.id, route === hubRoutes.follow))),
    ),
  ),
  onRoute(postRoutes.list, async ({ ctx, actor, params, query }) =>
    listPosts(ctx, actor, await accessHub(ctx, params.id), query),
  ),
  onRoute(postRoutes.get, async ({ ctx, actor, params }) => presentPost(ctx, actor, await accessPost(ctx, params.id))),
  onRoute(postRoutes.create, async ({ ctx, actor, params, body }) =>
    presentPost(ctx, actor, await ctx.write((tx) => createPost(tx, actor, params.id, body))),
  ),
  onRoute(postRoutes.remove, ({ ctx, actor, params }) => ctx.write((tx) => removePost(tx, actor, params.id))),
  ...[postRoutes.pin, postRoutes.unpin].map((route) =>
    onRoute(route, async ({ ctx, actor, params }) =>
      presentPost(ctx, actor, await ctx.write((tx) => setPinned(tx, params.id, route === postRoutes.pin))),
    ),
  ),
  onRoute(postRoutes.vote, async ({ ctx, actor, params, body }) =>
    presentPost(ctx, actor, await ctx.write((tx) => castVote(tx, actor, params.id, body.optionIndex))),
  ),
  onRoute(postRoutes.replies, async ({ ctx, actor, params, query }) =>
    listReplies(ctx, actor, await accessPost(ctx, params.id), query),
  ),
  onRoute(postRoutes.reply, async ({ ctx, actor, params, body }) => {
    const reply = await ctx.write((tx) => replyToPost(tx, actor, params.id, body));
    return (await presentReplies(ctx, actor, [reply]))[0]!;
  }),
  onRoute(postRoutes.removeReply, ({ ctx, actor, params }) => ctx.write((tx) => removeReply(tx, actor, params.id))),
];
