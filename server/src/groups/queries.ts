import type { MemberCount, PageQuery } from '@muster/contract';
import { matchesName } from '../directory';
import { fetchPage, inBatches, precompile, type Feed, type Scope } from '../platform';
import { presentGroupSummary, presentMember } from './presenters';
import type { JoinedGroup } from './tables';

type Reader = Pick<Scope, 'db'>;

export const joinedGroups = ({ db }: Reader) =>
  db
    .selectFrom('memberships')
    .innerJoin('conversations', 'conversations.id', 'memberships.conversationId')
    .selectAll('conversations')
    .select(['memberships.userId', 'memberships.role', 'memberships.joinedAt', 'memberships.muted', 'isSiteStaff']);

export const findJoinedGroup = (scope: Reader, userId: string, id: string): Promise<JoinedGroup | undefined> =>
  joinedGroups(scope).where('userId', '=', userId).where('conversationId', '=', id).executeTakeFirst();

/** By id. `role` is the viewer's, or null if they are not a member. */
export async function loadGroups({ db }: Reader, ids: string[], viewerId = '') {
  const groups = db
    .selectFrom('conversations')
    .leftJoin('memberships', (join) => join.onRef('conversationId', '=', 'id').on('userId', '=', viewerId))
    .select(['id', 'kind', 'name', 'isSite', 'memberCount', 'archived', 'role']);
  const rows = await inBatches([...new Set(ids)], (batch) => groups.where('id', 'in', batch).execute());
  return new Map(rows.map((row) => [row.id, row]));
}

export const groupIdsOf = ({ db }: Reader, userId: string) =>
  db.selectFrom('memberships').select('conversationId').where('userId', '=', userId);

export const emptyGroupIds = ({ db }: Reader) =>
  db.selectFrom('conversations').select('conversations.id').where('memberCount', '=', 0);

/** Sorted, and without direct chats. */
export async function groupIdsOfPeople(scope: Reader, userIds: string[]): Promise<string[]> {
  const ids = joinedGroups(scope).clearSelect().select('id').distinct().where('kind', '=', 'group');
  const rows = await inBatches(userIds, (batch) => ids.where('userId', 'in', batch).execute());
  return [...new Set(rows.map(({ id }) => id))].sort();
}

export const activeMembers = ({ db }: Reader, groupId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .where('conversationId', '=', groupId)
    .where('users.status', '=', 'active');

export const activeAdmins = (scope: Reader, groupId: string) =>
  activeMembers(scope, groupId).select('userId').where('role', '=', 'admin');

export const activeMemberIds = async (scope: Reader, groupId: string) =>
  (await activeMembers(scope, groupId).select('userId').execute()).map((row) => row.userId);

const selectRoles = precompile((db, { groupId, userIds }: { groupId: string; userIds: string[] }) =>
  activeMembers({ db }, groupId).select(['userId', 'role']).where('userId', 'in', userIds),
);

/** The role of each of these people who is an active member. */
export async function rolesIn({ db }: Reader, groupId: string | null, userIds: string[]) {
  const members = groupId ? await inBatches(userIds, (batch) => selectRoles(db, { groupId, userIds: batch })) : [];
  return new Map(members.map(({ userId, role }) => [userId, role]));
}

/** Those of these people who are active members, in the order given. */
export async function membersAmong(scope: Reader, groupId: string, userIds: string[]): Promise<string[]> {
  const roles = await rolesIn(scope, groupId, userIds);
  return [...new Set(userIds)].filter((id) => roles.has(id));
}

export async function listMembers(scope: Reader, group: JoinedGroup, query: PageQuery & { q: string }) {
  const members = activeMembers(scope, group.id)
    .selectAll('users')
    .select(['userId', 'role', 'joinedAt', 'isSiteStaff'])
    .$if(query.q !== '', (all) => all.where(matchesName(query.q)));
  const page = await fetchPage(members, { by: { joinedAt: 'number', userId: 'text' } }, query);
  return { ...page, items: page.items.map((row) => presentMember(group, row)) };
}

/** When a move to another site took this person out of the group, unless they are in it again. */
export async function movedOutAt(scope: Reader, groupId: string, userId: string): Promise<number | undefined> {
  const departure = await scope.db
    .selectFrom('siteDepartures')
    .select('movedAt')
    .where((row) => row.and({ userId, conversationId: groupId }))
    .where('conversationId', 'not in', groupIdsOf(scope, userId))
    .executeTakeFirst();
  return departure?.movedAt;
}

/** Sites aside. While a group has any active member, one of them is promoted, so these are the groups with none. */
export const groupsWithoutAdmin = ({ db }: Reader) =>
  db.selectFrom('conversations').where((group) => group.and({ kind: 'group', isSite: 0, memberCount: 0 }));

export async function listGroupsWithoutAdmin(scope: Reader, query: PageQuery) {
  const ordering = { by: { archived: 'number', id: 'text' } } as const;
  const page = await fetchPage(groupsWithoutAdmin(scope).selectAll(), ordering, query);
  return { ...page, items: page.items.map(presentGroupSummary) };
}

export const memberCountFeed: Feed<MemberCount> = {
  async load(scope, actor, ids) {
    const groups = [...(await loadGroups(scope, ids, actor.id)).values()];
    return groups.filter(({ role }) => role !== null).map(({ id, memberCount }) => ({ id, memberCount }));
  },
};
