import { conversationStream, MAX_GROUP_SIZE } from '@muster/contract';
import type { chatRoutes, MemberRole, RouteRequest } from '@muster/contract';
import { peopleDisabled, peopleEnabled, requireActivePeople } from '../directory';
import { withdrawNotifications } from '../notifications';
import { batchesOf, conflict, defineHook, forbidden, inBatches, invalid, notFound } from '../platform';
import { publishPerViewer, publishPerViewerToPeople, type UserActor, type Tx } from '../platform';
import { abilitiesIn, accessConversation, accessManagedGroup, activeMembers, joinedConversations } from './access';
import { lastSeqOfTopic, lockConversation } from './access';

interface MembershipChange {
  conversationId: string;
  userIds: string[];
}
export const membersJoined = defineHook<MembershipChange>();
export const membersLeft = defineHook<MembershipChange>();

export const publishChat = (tx: Tx, id: string) =>
  publishPerViewer(tx, conversationStream(id), 'conversation:update', id);

async function recount(tx: Tx, id: string): Promise<number> {
  const { memberCount } = await activeMembers(tx, id)
    .select((member) => member.fn.countAll<number>().as('memberCount'))
    .executeTakeFirstOrThrow();
  await tx.db.updateTable('conversations').set({ memberCount }).where('id', '=', id).execute();
  return memberCount;
}

/** Newcomers can read all that came before, but it does not count as unread. */
async function markHistoryRead(tx: Tx, conversationId: string, userIds: string[]) {
  const topics = await tx.db
    .selectFrom('topics')
    .select(['id', lastSeqOfTopic])
    .where('conversationId', '=', conversationId)
    .execute();
  for (const { id: topicId, lastSeq: seq } of topics.filter((topic) => topic.lastSeq > 0)) {
    const mark = { seq, readAt: tx.now() };
    for (const batch of batchesOf(userIds)) {
      await tx.db
        .insertInto('readMarks')
        .values(batch.map((userId) => ({ userId, topicId, ...mark })))
        .onConflict((stored) => stored.columns(['userId', 'topicId']).doUpdateSet(mark))
        .execute();
    }
  }
}

/** Adds those who are not yet members, and says how many that was. */
export async function admitMembers(
  tx: Tx,
  conversationId: string,
  candidates: string[],
  adminId?: string,
): Promise<number> {
  const joined = await inBatches([...new Set(candidates)], (batch) =>
    tx.db
      .insertInto('memberships')
      .values(
        batch.map((userId) => ({
          conversationId,
          userId,
          role: userId === adminId ? 'admin' : 'member',
          joinedAt: tx.now(),
        })),
      )
      .onConflict((stored) => stored.doNothing())
      .returning('userId')
      .execute(),
  );
  const userIds = joined.map((row) => row.userId);
  if (userIds.length === 0) return 0;
  const size = await recount(tx, conversationId);
  if (size > MAX_GROUP_SIZE)
    throw invalid(`A group can have up to 5,000 members. This would make ${size.toLocaleString('en')}.`);
  await markHistoryRead(tx, conversationId, userIds);
  publishChat(tx, conversationId);
  tx.signal({ type: 'join', stream: conversationStream(conversationId), userIds });
  publishPerViewerToPeople(tx, userIds, 'conversation:update', conversationId);
  await membersJoined.fire(tx, { conversationId, userIds });
  return userIds.length;
}

export async function addMembers(
  tx: Tx,
  actor: UserActor,
  id: string,
  wanted: RouteRequest<typeof chatRoutes.addMembers>['body'],
) {
  await accessManagedGroup(tx, actor, id);
  await requireActivePeople(tx, wanted.userIds, 'userIds');
  const active = tx.db.selectFrom('users').select(['id', 'email']).where('status', '=', 'active');
  const byDepartment = await inBatches(wanted.departments, (batch) =>
    active.where('department', 'in', batch).execute(),
  );
  const byEmail = await inBatches(wanted.emails, (batch) => active.where('email', 'in', batch).execute());
  const known = new Set(byEmail.map((user) => user.email));
  return {
    added: await admitMembers(tx, id, [...wanted.userIds, ...[...byDepartment, ...byEmail].map((user) => user.id)]),
    unknownEmails: [...new Set(wanted.emails)].filter((email) => !known.has(email)),
  };
}

const hasAdmin = async (tx: Tx, id: string) =>
  Boolean(await activeMembers(tx, id).select('userId').where('role', '=', 'admin').limit(1).executeTakeFirst());

const storeRole = ({ db }: Tx, conversationId: string, userId: string, role: MemberRole) =>
  db
    .updateTable('memberships')
    .set({ role })
    .where((row) => row.and({ conversationId, userId }))
    .returning('userId')
    .executeTakeFirst();

/** After someone has gone: the longest-standing member takes over a group that has no admin left. */
async function settleGroup(tx: Tx, id: string): Promise<void> {
  if (!(await hasAdmin(tx, id))) {
    const eldest = await activeMembers(tx, id)
      .select('userId')
      .orderBy('joinedAt')
      .orderBy('userId')
      .limit(1)
      .executeTakeFirst();
    if (eldest) await storeRole(tx, id, eldest.userId, 'admin');
  }
  await recount(tx, id);
  publishChat(tx, id);
}

export async function setRole(tx: Tx, actor: UserActor, id: string, userId: string, role: MemberRole): Promise<void> {
  await accessManagedGroup(tx, actor, id);
  if (!(await storeRole(tx, id, userId, role))) throw notFound('member');
  if (!(await hasAdmin(tx, id))) throw conflict('Make someone else an admin first.', 'lastAdmin');
  publishChat(tx, id);
}

export async function removeMember(tx: Tx, actor: UserActor, conversationId: string, userId: string): Promise<void> {
  const can = abilitiesIn(await accessConversation(tx, actor, conversationId));
  if (!(userId === actor.id ? can.leave : can.manage)) throw forbidden("Only a group's admins can remove its members.");
  const removed = await tx.db
    .deleteFrom('memberships')
    .where((row) => row.and({ conversationId, userId }))
    .returning('userId')
    .execute();
  if (removed.length === 0) return;
  const userIds = [userId];
  tx.signal({ type: 'leave', stream: conversationStream(conversationId), userIds });
  publishPerViewerToPeople(tx, userIds, 'conversation:update', conversationId);
  await withdrawNotifications(tx, { containerId: conversationId, userIds });
  await settleGroup(tx, conversationId);
  await membersLeft.fire(tx, { conversationId, userIds });
}

async function settleGroupsOf(tx: Tx, { userIds }: { userIds: string[] }) {
  const groups = await inBatches(userIds, (batch) =>
    joinedConversations(tx).where('memberships.userId', 'in', batch).where('kind', '=', 'group').execute(),
  );
  for (const id of [...new Set(groups.map((group) => group.id))].sort()) {
    await lockConversation(tx, id);
    await settleGroup(tx, id);
  }
}

/** A group counts, and is run by, its active members only. */
export const listeners = [peopleDisabled.listen(settleGroupsOf), peopleEnabled.listen(settleGroupsOf)];
