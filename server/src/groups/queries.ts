import type { PageQuery } from '@muster/contract';
import { matchesName } from '../directory';
import { fetchPage, inBatches, precompile, type Scope } from '../platform';
import { presentMember } from './presenters';
import type { JoinedGroup } from './tables';

type Reader = Pick<Scope, 'db'>;

export const joinedGroups = ({ db }: Reader) =>
  db
    .selectFrom('memberships')
    .innerJoin('conversations', 'conversations.id', 'memberships.conversationId')
    .selectAll('conversations')
    .select(['memberships.userId', 'memberships.role', 'memberships.joinedAt', 'memberships.muted']);

export const findJoinedGroup = (scope: Reader, userId: string, id: string): Promise<JoinedGroup | undefined> =>
  joinedGroups(scope).where('userId', '=', userId).where('conversationId', '=', id).executeTakeFirst();

/** By id. `role` is the viewer's, or null if they are not a member. */
export async function loadGroups({ db }: Reader, ids: string[], viewerId = '') {
  const groups = db
    .selectFrom('conversations')
    .leftJoin('memberships', (join) => join.onRef('conversationId', '=', 'id').on('userId', '=', viewerId))
    .select(['id', 'name', 'memberCount', 'archived', 'role']);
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
    .select(['conversationId', 'userId', 'role', 'joinedAt'])
    .$if(query.q !== '', (all) => all.where(matchesName(query.q)));
  const page = await fetchPage(members, { by: { joinedAt: 'number', userId: 'text' } }, query);
  return { ...page, items: page.items.map(presentMember) };
}
