import { conversationStream } from '@muster/contract';
import { batchesOf, precompileForRows, type Flag, type Tx, type UserActor } from '../../platform';
import { lockGroups } from '../access';
import { startFollowUp, type GroupChange } from '../jobs';
import { groupIdsOfPeople } from '../queries';
import type { MembershipRow } from '../tables';

type Membership = Pick<MembershipRow, 'conversationId' | 'userId'>;
type NewMembership = Membership & Pick<MembershipRow, 'role'> & { isSiteStaff?: Flag };

const insertMissing = precompileForRows((db, rows: (Required<NewMembership> & { joinedAt: number })[]) =>
  db
    .insertInto('memberships')
    .values(rows)
    .onConflict((stored) => stored.doNothing())
    .returning(['conversationId', 'userId']),
);

/** Returns those that did not exist yet. The caller locks the groups, and ends with `finishChanges`. */
export const insertMemberships = (tx: Tx, rows: NewMembership[]): Promise<Membership[]> =>
  insertMissing(
    tx.db,
    rows.map(({ conversationId, userId, role, isSiteStaff = 0 }) => ({
      conversationId,
      userId,
      role,
      isSiteStaff,
      joinedAt: tx.now(),
    })),
  );

async function recount({ db }: Tx, groupIds: string[]): Promise<void> {
  const update = db.updateTable('conversations').set(({ selectFrom }) => ({
    memberCount: selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .whereRef('conversationId', '=', 'conversations.id')
      .where('users.status', '=', 'active'),
  }));
  for (const ids of batchesOf(groupIds)) await update.where('id', 'in', ids).execute();
}

/** Follows every write to memberships. Access and counts are right from the commit, however large the change. */
export async function finishChanges(tx: Tx, rows: { joined?: Membership[]; left?: Membership[] }, actor?: UserActor) {
  const changes = new Map<string, GroupChange>();
  const changeOf = (groupId: string) =>
    changes.get(groupId) ?? changes.set(groupId, { groupId, joinedIds: [], leftIds: [] }).get(groupId)!;
  for (const { conversationId, userId } of rows.left ?? []) changeOf(conversationId).leftIds.push(userId);
  for (const { conversationId, userId } of rows.joined ?? []) changeOf(conversationId).joinedIds.push(userId);
  for (const { groupId, joinedIds, leftIds } of changes.values()) {
    const stream = conversationStream(groupId);
    if (leftIds.length > 0) tx.signal({ type: 'leave', stream, userIds: leftIds });
    if (joinedIds.length > 0) tx.signal({ type: 'join', stream, userIds: joinedIds });
  }
  await recount(tx, [...changes.keys()]);
  await startFollowUp(tx, [...changes.values()], actor);
}

/** After people are disabled or enabled, since a group counts and is run by its active members only. */
export async function refreshGroupsOf(tx: Tx, { userIds }: { userIds: string[] }): Promise<void> {
  const groupIds = await groupIdsOfPeople(tx, userIds);
  await lockGroups(tx, ...groupIds);
  await recount(tx, groupIds);
  await startFollowUp(
    tx,
    groupIds.map((groupId) => ({ groupId, joinedIds: [], leftIds: [] })),
  );
}
