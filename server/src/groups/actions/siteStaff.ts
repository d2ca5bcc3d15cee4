import { batchesOf, inBatches, type Tx } from '../../platform';
import { lockGroups } from '../access';
import { groupChanged } from '../hooks';
import { finishChanges, insertMemberships } from './changes';

/** Makes each person staff of that site's group and of no other, or of none for null. Guests are left alone. */
export async function setSiteGroups(tx: Tx, groupIdByUser: Map<string, string | null>): Promise<void> {
  const { db } = tx;
  const staff = db.selectFrom('memberships').select(['conversationId', 'userId']).where('isSiteStaff', '=', 1);
  const current = await inBatches([...groupIdByUser.keys()], (ids) => staff.where('userId', 'in', ids).execute());
  const currentGroupOf = new Map(current.map((row) => [row.userId, row.conversationId]));
  const left = current.filter((row) => row.conversationId !== groupIdByUser.get(row.userId));
  const arrivals = [...groupIdByUser].flatMap(([userId, conversationId]) =>
    conversationId && conversationId !== currentGroupOf.get(userId) ? { conversationId, userId } : [],
  );
  if (left.length + arrivals.length === 0) return;
  await lockGroups(tx, ...new Set([...left, ...arrivals].map((row) => row.conversationId).sort()));

  for (const batch of batchesOf(left)) {
    const userIds = batch.map((row) => row.userId);
    await db.deleteFrom('memberships').where('isSiteStaff', '=', 1).where('userId', 'in', userIds).execute();
    await db
      .insertInto('siteDepartures')
      .values(batch.map((row) => ({ ...row, movedAt: tx.now() })))
      .onConflict((stored) => stored.columns(['userId', 'conversationId']).doUpdateSet({ movedAt: tx.now() }))
      .execute();
  }
  const joined = await insertMemberships(
    tx,
    arrivals.map((row) => ({ ...row, role: 'member', isSiteStaff: 1 })),
  );
  const joinedIds = new Set(joined.map((row) => row.userId));
  for (const guest of arrivals.filter((row) => !joinedIds.has(row.userId))) {
    await db
      .updateTable('memberships')
      .set({ isSiteStaff: 1 })
      .where((row) => row.and(guest))
      .execute();
    await groupChanged.fire(tx, { groupId: guest.conversationId, userIds: [guest.userId] });
  }
  await finishChanges(tx, { joined, left });
}
