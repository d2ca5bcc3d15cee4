import type { groupRoutes, RouteRequest } from '@muster/contract';
import { recordAudit } from '../../audit';
import { flag, forbidden, mergeEdit, notFound, type Tx, type UserActor } from '../../platform';
import { accessGroup, accessManagedGroup, lockGroups } from '../access';
import { groupArchived, groupChanged, groupCreated } from '../hooks';
import { groupsWithoutAdmin, loadGroups } from '../queries';
import type { GroupRow } from '../tables';
import { finishChanges, insertMemberships } from './changes';
import { requireRoom } from './members';

type NewGroup = Pick<GroupRow, 'id' | 'kind' | 'name' | 'pair' | 'createdBy'> & Partial<Pick<GroupRow, 'isSite'>>;

export async function createGroup(
  tx: Tx,
  fields: NewGroup,
  { memberIds = [], adminIds = [] }: { memberIds?: string[]; adminIds?: string[] } = {},
): Promise<void> {
  const userIds = [...new Set([...adminIds, ...memberIds])];
  requireRoom(userIds.length);
  await tx.db
    .insertInto('conversations')
    .values({ isSite: 0, ...fields, createdAt: tx.now(), activeAt: tx.now(), archived: 0, memberCount: 0 })
    .execute();
  await groupCreated.fire(tx, { groupId: fields.id });
  const joined = await insertMemberships(
    tx,
    userIds.map((userId) => ({
      conversationId: fields.id,
      userId,
      role: adminIds.includes(userId) ? 'admin' : 'member',
    })),
  );
  await finishChanges(tx, { joined });
}

/** Checks nobody's authority. */
export async function updateGroup(tx: Tx, groupId: string, changes: { name?: string; archived?: boolean }) {
  await lockGroups(tx, groupId);
  const before = (await loadGroups(tx, [groupId])).get(groupId)!;
  const after = { name: changes.name ?? before.name, archived: flag(changes.archived ?? before.archived === 1) };
  if (after.name === before.name && after.archived === before.archived) return;
  await tx.db.updateTable('conversations').set(after).where('id', '=', groupId).execute();
  await groupChanged.fire(tx, { groupId });
  if (after.archived > before.archived) await groupArchived.fire(tx, { groupId });
}

export async function editGroup(
  tx: Tx,
  actor: UserActor,
  id: string,
  body: RouteRequest<typeof groupRoutes.edit>['body'],
) {
  const { isSite, name, archived } = await accessManagedGroup(tx, actor, id);
  if (isSite) throw forbidden('A directory admin renames and closes sites.');
  await updateGroup(tx, id, mergeEdit({ name, archived: archived === 1 }, body));
}

/** A directory admin has a say only over a group that has no admin of its own. */
export async function archiveGroupWithoutAdmin(tx: Tx, actor: UserActor, id: string, archived: boolean) {
  await lockGroups(tx, id);
  const group = await groupsWithoutAdmin(tx).selectAll().where('id', '=', id).executeTakeFirst();
  if (!group) throw notFound('group');
  if (group.archived === flag(archived)) return;
  await updateGroup(tx, id, { archived });
  await recordAudit(tx, {
    action: archived ? 'group.archived' : 'group.restored',
    actor,
    details: { group: group.name },
  });
}

export async function setMuted(tx: Tx, actor: UserActor, groupId: string, muted: boolean): Promise<void> {
  await accessGroup(tx, actor, groupId);
  await tx.db
    .updateTable('memberships')
    .set({ muted: flag(muted) })
    .where((row) => row.and({ conversationId: groupId, userId: actor.id }))
    .execute();
}
