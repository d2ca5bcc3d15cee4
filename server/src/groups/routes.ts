import { chatRoutes } from '@muster/contract';
import { onRoute } from '../platform';
import { accessGroup } from './access';
import { addMatchingPeople, removeMembers, setRole } from './actions';
import { listMembers } from './queries';

export const routes = [
  onRoute(chatRoutes.members, async ({ ctx, actor, params, query }) =>
    listMembers(ctx, await accessGroup(ctx, actor, params.id), query),
  ),
  onRoute(chatRoutes.addMembers, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => addMatchingPeople(tx, actor, params.id, body)),
  ),
  onRoute(chatRoutes.setRole, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => setRole(tx, actor, params.id, params.userId, body.role)),
  ),
  onRoute(chatRoutes.removeMember, async ({ ctx, actor, params }) => {
    await ctx.write((tx) => removeMembers(tx, params.id, [params.userId], { actor }));
  }),
];
