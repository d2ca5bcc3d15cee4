import { hubRoutes, postRoutes } from '@muster/contract';
import { onRoute, type UserActor, type Context } from '../platform';
import { accessHub, accessPost } from './access';
import { createHub, setFollowing } from './hubActions';
import { castVote, createPost, removePost, replyToPost, setPinned } from './postActions';
import { listHubs, listPosts, listReplies, presentHubs, presentPosts, presentReplies } from './queries';
import type { HubRow, PostRow } from './tables';

const showHub = async (ctx: Context, actor: UserActor, hub: Promise<HubRow>) =>
  (await presentHubs(ctx, actor, [await hub]))[0]!;
const showPost = async (ctx: Context, actor: UserActor, post: Promise<PostRow>) =>
  (await presentPosts(ctx, actor, [await post]))[0]!;

export const routes = [
  onRoute(hubRoutes.list, ({ ctx, actor, query }) => listHubs(ctx, actor, query)),
  onRoute(hubRoutes.get, ({ ctx, actor, params }) => showHub(ctx, actor, accessHub(ctx, params.id))),
  onRoute(hubRoutes.create, ({ ctx, actor, body }) => {
    const hub = ctx.write((tx) => createHub(tx, actor, body));
    return showHub(ctx, actor, hub);
  }),
  ...[hubRoutes.follow, hubRoutes.unfollow].map((route) =>
    onRoute(route, ({ ctx, actor, params }) => {
      const hub = ctx.write((tx) => setFollowing(tx, actor, params.id, route === hubRoutes.follow));
      return showHub(ctx, actor, hub);
    }),
  ),
  onRoute(postRoutes.list, async ({ ctx, actor, params, query }) =>
    listPosts(ctx, actor, await accessHub(ctx, params.id), query),
  ),
  onRoute(postRoutes.get, ({ ctx, actor, params }) => showPost(ctx, actor, accessPost(ctx, params.id))),
  onRoute(postRoutes.create, ({ ctx, actor, params, body }) => {
    const post = ctx.write((tx) => createPost(tx, actor, params.id, body));
    return showPost(ctx, actor, post);
  }),
  onRoute(postRoutes.remove, ({ ctx, actor, params }) => ctx.write((tx) => removePost(tx, actor, params.id))),
  ...[postRoutes.pin, postRoutes.unpin].map((route) =>
    onRoute(route, ({ ctx, actor, params }) => {
      const post = ctx.write((tx) => setPinned(tx, params.id, route === postRoutes.pin));
      return showPost(ctx, actor, post);
    }),
  ),
  onRoute(postRoutes.vote, ({ ctx, actor, params, body }) => {
    const post = ctx.write((tx) => castVote(tx, actor, params.id, body.optionIndex));
    return showPost(ctx, actor, post);
  }),
  onRoute(postRoutes.replies, async ({ ctx, params, query }) =>
    listReplies(ctx, await accessPost(ctx, params.id), query),
  ),
  onRoute(postRoutes.reply, async ({ ctx, actor, params, body }) => {
    const reply = await ctx.write((tx) => replyToPost(tx, actor, params.id, body));
    return (await presentReplies(ctx, [reply]))[0]!;
  }),
];
