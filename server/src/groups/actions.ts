import { conversationStream, MAX_GROUP_SIZE } from '@muster/contract';
import type { groupRoutes, MemberRole, RouteRequest } from '@muster/contract';
import { requireActivePeople } from '../directory';
import { withdrawNotifications } from '../notifications';
import { conflict, flag, forbidden, inBatches, invalid, notFound, type Tx, type UserActor } from '../platform';
import { accessGroup, accessManagedGroup, groupAbilities, lockGroups } from './access';
import { groupChanged, groupCreated, membersJoined, membersLeft } from './hooks';
import { activeMembers, groupIdsOfPeople } from './queries';
import type { GroupRow } from './tables';

/** Creates a group whose first members are `memberIds` and `adminIds`. */
export async function createGroup(
  tx: Tx,
  fields: Pick<GroupRow, 'id' | 'kind' | 'name' | 'pair' | 'createdBy'>,
  { memberIds = [], adminIds = [] }: { memberIds?: string[]; adminIds?: string[] },
): Promise<void> {
  await tx.db
    .insertInto('conversations')
    .values({ ...fields, createdAt: tx.now(), activeAt: tx.now(), archived: 0, memberCount: 0 })
    .execute();
  await groupCreated.fire(tx, { groupId: fields.id });
  await addMembers(tx, fields.id, [...adminIds, ...memberIds]);
  await storeRole(tx, fields.id, adminIds, 'admin');
}

/** Recounts the group and announces the change. Returns its size. */
async function refreshGroup(tx: Tx, groupId: string): Promise<number> {
  const { memberCount } = await activeMembers(tx, groupId)
    .select(({ fn }) => fn.countAll<number>().as('memberCount'))
    .executeTakeFirstOrThrow();
  await tx.db.updateTable('conversations').set({ memberCount }).where('id', '=', groupId).execute();
  await groupChanged.fire(tx, { groupId });
  return memberCount;
}

/** Returns those who were not members yet. An actor must be one of the group's admins. */
export async function addMembers(
  tx: Tx,
  groupId: string,
  candidateIds: string[],
  { actor, role = 'member' }: { actor?: UserActor; role?: MemberRole } = {},
): Promise<string[]> {
  await (actor ? accessManagedGroup(tx, actor, groupId) : lockGroups(tx, groupId));
  const joined = await inBatches([...new Set(candidateIds)], (batch) =>
    tx.db
      .insertInto('memberships')
      .values(batch.map((userId) => ({ conversationId: groupId, userId, role, joinedAt: tx.now() })))
      .onConflict((stored) => stored.doNothing())
      .returning('userId')
      .execute(),
  );
  const userIds = joined.map((row) => row.userId);
  if (userIds.length === 0) return [];
  const size = await refreshGroup(tx, groupId);
  if (size > MAX_GROUP_SIZE) {
    throw invalid(`A group can have up to 5,000 members. This would make ${size.toLocaleString('en')}.`);
  }
  tx.signal({ type: 'join', stream: conversationStream(groupId), userIds });
  await membersJoined.fire(tx, { groupId, userIds, actor });
  return userIds;
}

/** Adds people by id, department or address. */
export async function addMatchingPeople(
  tx: Tx,
  actor: UserActor,
  groupId: string,
  wanted: RouteRequest<typeof groupRoutes.addMembers>['body'],
) {
  await accessManagedGroup(tx, actor, groupId);
  await requireActivePeople(tx, wanted.userIds, 'userIds');
  const active = tx.db.selectFrom('users').select(['id', 'email']).where('status', '=', 'active');
  const matches = [
    ...(await inBatches(wanted.departments, (batch) => active.where('department', 'in', batch).execute())),
    ...(await inBatches(wanted.emails, (batch) => active.where('email', 'in', batch).execute())),
  ];
  const added = await addMembers(tx, groupId, [...wanted.userIds, ...matches.map(({ id }) => id)], { actor });
  const knownEmails = new Set(matches.map(({ email }) => email));
  return { added: added.length, unknownEmails: [...new Set(wanted.emails)].filter((email) => !knownEmails.has(email)) };
}

/** Returns those who were members. An actor may leave, and one of the group's admins may remove anyone. */
export async function removeMembers(
  tx: Tx,
  groupId: string,
  candidateIds: string[],
  { actor }: { actor?: UserActor } = {},
): Promise<string[]> {
  await lockGroups(tx, groupId);
  if (actor) {
    const can = groupAbilities(await accessGroup(tx, actor, groupId));
    const isAllowed = candidateIds.every((id) => (id === actor.id ? can.leave : can.manage));
    if (!isAllowed) throw forbidden("Only a group's admins can remove its members.");
  }
  const members = tx.db.deleteFrom('memberships').where('conversationId', '=', groupId).returning('userId');
  const removed = await inBatches(candidateIds, (batch) => members.where('userId', 'in', batch).execute());
  const userIds = removed.map((row) => row.userId);
  if (userIds.length === 0) return [];
  tx.signal({ type: 'leave', stream: conversationStream(groupId), userIds });
  await withdrawNotifications(tx, { containerId: groupId, userIds });
  await ensureAdmin(tx, groupId);
  await refreshGroup(tx, groupId);
  await membersLeft.fire(tx, { groupId, userIds, actor });
  return userIds;
}

const hasAdmin = async (tx: Tx, groupId: string) =>
  Boolean(await activeMembers(tx, groupId).select('userId').where('role', '=', 'admin').limit(1).executeTakeFirst());

function storeRole({ db }: Tx, groupId: string, userIds: string[], role: MemberRole) {
  const members = db.updateTable('memberships').set({ role }).where('conversationId', '=', groupId).returning('userId');
  return inBatches(userIds, (batch) => members.where('userId', 'in', batch).execute());
}

/** The longest-standing member takes over a group that has no active admin left. */
async function ensureAdmin(tx: Tx, groupId: string): Promise<void> {
  if (await hasAdmin(tx, groupId)) return;
  const members = activeMembers(tx, groupId).select('userId');
  const longest = await members.orderBy('joinedAt').orderBy('userId').limit(1).executeTakeFirst();
  if (longest) await storeRole(tx, groupId, [longest.userId], 'admin');
}

export async function setRole(tx: Tx, actor: UserActor, groupId: string, userId: string, role: MemberRole) {
  await accessManagedGroup(tx, actor, groupId);
  if ((await storeRole(tx, groupId, [userId], role)).length === 0) throw notFound('member');
  if (!(await hasAdmin(tx, groupId))) throw conflict('Make someone else an admin first.', 'lastAdmin');
  await groupChanged.fire(tx, { groupId });
}

export async function setMuted(tx: Tx, actor: UserActor, groupId: string, muted: boolean): Promise<void> {
  await accessGroup(tx, actor, groupId);
  await tx.db
    .updateTable('memberships')
    .set({ muted: flag(muted) })
    .where((row) => row.and({ conversationId: groupId, userId: actor.id }))
    .execute();
}

/** After people are disabled or enabled, since a group counts and is run by its active members only. */
export async function refreshGroupsOf(tx: Tx, { userIds }: { userIds: string[] }): Promise<void> {
  const groupIds = await groupIdsOfPeople(tx, userIds);
  await lockGroups(tx, ...groupIds);
  for (const groupId of groupIds) {
    await ensureAdmin(tx, groupId);
    await refreshGroup(tx, groupId);
  }
}
