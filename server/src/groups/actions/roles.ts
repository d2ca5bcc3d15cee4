import type { MemberRole } from '@muster/contract';
import { conflict, forbidden, inBatches, notFound, type Tx, type UserActor } from '../../platform';
import { accessToChangeMembers, lockGroups } from '../access';
import { groupChanged } from '../hooks';
import { activeAdmins, activeMembers } from '../queries';
import { publishMembers } from './publish';

const hasAdmin = async (tx: Tx, groupId: string) =>
  Boolean(await activeAdmins(tx, groupId).limit(1).executeTakeFirst());

/** Checks nobody's authority. Returns those of these people who are members. */
export async function storeRole(tx: Tx, groupId: string, candidateIds: string[], role: MemberRole): Promise<string[]> {
  await lockGroups(tx, groupId);
  const update = tx.db
    .updateTable('memberships')
    .set({ role })
    .where('conversationId', '=', groupId)
    .returning('userId');
  const rows = await inBatches(candidateIds, (batch) => update.where('userId', 'in', batch).execute());
  const userIds = rows.map((row) => row.userId);
  if (userIds.length > 0) await groupChanged.fire(tx, { groupId, userIds });
  return userIds;
}

/** The longest-standing member takes over a group that has no active admin left. */
export async function ensureAdmin(tx: Tx, groupId: string): Promise<void> {
  if (await hasAdmin(tx, groupId)) return;
  const members = activeMembers(tx, groupId).select('userId');
  const longest = await members.orderBy('joinedAt').orderBy('userId').limit(1).executeTakeFirst();
  if (longest) await storeRole(tx, groupId, [longest.userId], 'admin');
}

export async function setRole(tx: Tx, actor: UserActor, groupId: string, userId: string, role: MemberRole) {
  const { isSite } = await accessToChangeMembers(tx, actor, groupId);
  if (isSite) throw forbidden("A site's admins are its leads, whom a directory admin chooses.");
  if ((await storeRole(tx, groupId, [userId], role)).length === 0) throw notFound('member');
  if (!(await hasAdmin(tx, groupId))) throw conflict('Make someone else an admin first.', 'lastAdmin');
  await publishMembers(tx, groupId);
}
