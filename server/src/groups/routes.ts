import { groupRoutes } from '@muster/contract';
import { onRoute } from '../platform';
import { accessGroup } from './access';
import { archiveGroupWithoutAdmin, editGroup } from './actions/groups';
import { addMatchingPeople, removeMembers } from './actions/members';
import { setRole } from './actions/roles';
import { listGroupsWithoutAdmin, listMembers } from './queries';

export const routes = [
  onRoute(groupRoutes.members, async ({ ctx, actor, params, query }) =>
    listMembers(ctx, await accessGroup(ctx, actor, params.id), query),
  ),
  onRoute(groupRoutes.addMembers, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => addMatchingPeople(tx, actor, params.id, body)),
  ),
  onRoute(groupRoutes.setRole, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => setRole(tx, actor, params.id, params.userId, body.role)),
  ),
  onRoute(groupRoutes.removeMember, async ({ ctx, actor, params }) => {
    await ctx.write((tx) => removeMembers(tx, params.id, [params.userId], { actor }));
  }),
  onRoute(groupRoutes.edit, ({ ctx, actor, params, body }) => ctx.write((tx) => editGroup(tx, actor, params.id, body))),
  onRoute(groupRoutes.withoutAdmin, ({ ctx, query }) => listGroupsWithoutAdmin(ctx, query)),
  onRoute(groupRoutes.archiveWithoutAdmin, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => archiveGroupWithoutAdmin(tx, actor, params.id, body.archived)),
  ),
];
