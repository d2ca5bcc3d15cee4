import { conversationStream } from '@muster/contract';
import { peopleDisabled, peopleEnabled } from '../directory';
import type { Feature } from '../platform';
import { refreshGroupsOf } from './actions';
import { groupIdsOf } from './queries';
import { routes } from './routes';

export { accessGroup, accessManagedGroup, groupAbilities, lockGroups } from './access';
export { addMembers, createGroup, removeMembers, setMuted } from './actions';
export * from './hooks';
export {
  activeMemberIds,
  activeMembers,
  emptyGroupIds,
  findJoinedGroup,
  groupIdsOf,
  groupIdsOfPeople,
  joinedGroups,
  loadGroups,
  membersAmong,
  rolesIn,
} from './queries';
export type { GroupRow, JoinedGroup } from './tables';

export const groups: Feature = {
  routes,
  listeners: [peopleDisabled.listen(refreshGroupsOf), peopleEnabled.listen(refreshGroupsOf)],
  streamsOf: async (scope, actor) =>
    (await groupIdsOf(scope, actor.id).execute()).map((row) => conversationStream(row.conversationId)),
};
