import { conversationStream } from '@muster/contract';
import { peopleDisabled, peopleEnabled } from '../directory';
import type { Feature } from '../platform';
import { refreshGroupsOf } from './actions/changes';
import { followUpJob } from './jobs';
import { groupIdsOf, memberCountFeed } from './queries';
import { routes } from './routes';

export { accessGroup, accessManagedGroup, groupAbilities, lockGroups, requireOpenGroup } from './access';
export { createGroup, setMuted, updateGroup } from './actions/groups';
export { addMembers, removeMembers } from './actions/members';
export { publishMembers } from './actions/publish';
export { storeRole } from './actions/roles';
export { setSiteGroups } from './actions/siteStaff';
export * from './hooks';
export {
  activeMemberIds,
  activeMembers,
  emptyGroupIds,
  groupIdsOf,
  groupIdsOfPeople,
  groupsWithoutAdmin,
  joinedGroups,
  loadGroups,
  membersAmong,
  movedOutAt,
  rolesIn,
} from './queries';
export type { JoinedGroup } from './tables';

export const groups: Feature = {
  routes,
  jobs: [followUpJob],
  feeds: { 'members:update': memberCountFeed },
  listeners: [peopleDisabled.listen(refreshGroupsOf), peopleEnabled.listen(refreshGroupsOf)],
  streamsOf: async (scope, actor) =>
    (await groupIdsOf(scope, actor.id).execute()).map((row) => conversationStream(row.conversationId)),
};
