import { MAX_GROUP_SIZE, type groupRoutes, type RouteRequest } from '@muster/contract';
import { browsableIds, requireActivePeople } from '../../directory';
import { forbidden, inBatches, invalid, type Tx, type UserActor } from '../../platform';
import { accessGroup, accessToChangeMembers, groupAbilities, lockGroups, requireOpenGroup } from '../access';
import { activeMembers, membersAmong } from '../queries';
import { finishChanges, insertMemberships } from './changes';

export function requireRoom(size: number): void {
  if (size <= MAX_GROUP_SIZE) return;
  throw invalid(`A group can have up to 5,000 members. This would make ${size.toLocaleString('en')}.`);
}

/** Returns those who were not members yet. An actor must be one of the group's admins. */
export async function addMembers(
  tx: Tx,
  groupId: string,
  candidateIds: string[],
  { actor }: { actor?: UserActor } = {},
): Promise<string[]> {
  await lockGroups(tx, groupId);
  if (actor) requireOpenGroup(await accessToChangeMembers(tx, actor, groupId));
  const newIds = new Set(candidateIds);
  for (const userId of await membersAmong(tx, groupId, [...newIds])) newIds.delete(userId);
  if (newIds.size === 0) return [];
  // A site may have any number of staff, so only its guests count.
  const guests = activeMembers(tx, groupId).where('isSiteStaff', '=', 0);
  const { count } = await guests.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  requireRoom(count + newIds.size);
  const joined = await insertMemberships(
    tx,
    [...newIds].map((userId) => ({ conversationId: groupId, userId, role: 'member' })),
  );
  await finishChanges(tx, { joined }, actor);
  return joined.map((row) => row.userId);
}

/** Adds people by id, department or address. */
export async function addMatchingPeople(
  tx: Tx,
  actor: UserActor,
  groupId: string,
  wanted: RouteRequest<typeof groupRoutes.addMembers>['body'],
) {
  await accessToChangeMembers(tx, actor, groupId);
  await requireActivePeople(tx, wanted.userIds, 'userIds', actor);
  const { only } = await browsableIds(tx, actor);
  let active = tx.db.selectFrom('users').select(['id', 'email']).where('status', '=', 'active');
  if (only) active = active.where('id', 'in', only);
  const matches = [
    ...(await inBatches(wanted.departments, (batch) => active.where('department', 'in', batch).execute())),
    ...(await inBatches(wanted.emails, (batch) => active.where('email', 'in', batch).execute())),
  ];
  const added = await addMembers(tx, groupId, [...wanted.userIds, ...matches.map(({ id }) => id)], { actor });
  const knownEmails = new Set(matches.map(({ email }) => email));
  return { added: added.length, unknownEmails: [...new Set(wanted.emails)].filter((email) => !knownEmails.has(email)) };
}

async function requireRemovable(tx: Tx, actor: UserActor, groupId: string, userIds: string[]) {
  const group = await accessGroup(tx, actor, groupId);
  const can = groupAbilities(group);
  const otherIds = userIds.filter((id) => id !== actor.id);
  if (userIds.includes(actor.id) && !can.leave) {
    throw forbidden(
      group.isSite ? "You can mute your site's group, but not leave it." : 'A direct chat cannot be left.',
    );
  }
  if (otherIds.length > 0 && !can.manage) throw forbidden("Only a group's admins can remove its members.");
  if (!group.isSite) return;
  if (otherIds.length > 0) await accessToChangeMembers(tx, actor, groupId);
  const members = tx.db.selectFrom('memberships').selectAll().where('conversationId', '=', groupId);
  const others = await inBatches(otherIds, (ids) => members.where('userId', 'in', ids).execute());
  if (others.some(({ isSiteStaff, role }) => isSiteStaff || role === 'admin')) {
    throw forbidden("Only guests can be removed from a site's group. A directory admin changes its staff and leads.");
  }
}

/** Returns those who were members. An actor may leave, and one of the group's admins may remove others. */
export async function removeMembers(
  tx: Tx,
  groupId: string,
  candidateIds: string[],
  { actor }: { actor?: UserActor } = {},
): Promise<string[]> {
  await lockGroups(tx, groupId);
  if (actor) await requireRemovable(tx, actor, groupId, candidateIds);
  const members = tx.db.deleteFrom('memberships').where('conversationId', '=', groupId).where('isSiteStaff', '=', 0);
  const left = await inBatches(candidateIds, (ids) =>
    members.where('userId', 'in', ids).returning(['conversationId', 'userId']).execute(),
  );
  await finishChanges(tx, { left }, actor);
  return left.map((row) => row.userId);
}
