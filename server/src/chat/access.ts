import type { MemberRole } from '@muster/contract';
import { sql } from 'kysely';
import { forbidden, notFound, precompile, type UserActor, type Db, type Flag, type Scope } from '../platform';
import type { ConversationRow, SentMessage } from './tables';

export type JoinedConversation = ConversationRow & { userId: string; role: MemberRole; joinedAt: number; muted: Flag };

export const joinedConversations = ({ db }: Pick<Scope, 'db'>) =>
  db
    .selectFrom('memberships')
    .innerJoin('conversations', 'conversations.id', 'memberships.conversationId')
    .selectAll('conversations')
    .select(['memberships.userId', 'memberships.role', 'memberships.joinedAt', 'memberships.muted']);

/** How far a row of `topics` has got. Reading the end of an index saves each message a write. */
export const lastSeqOfTopic = sql<number>`coalesce((select max(seq) from messages where "topicId" = topics.id), 0)`.as(
  'lastSeq',
);

/** To clients, General is the topic `null`. */
export const namedTopicId = (row: { conversationId: string; topicId: string }) =>
  row.topicId === row.conversationId ? null : row.topicId;

export const lockConversation = (scope: Scope, id: string) => scope.lock(`conversation:${id}`);

const selectJoined = precompile((db, { userId, id }: { userId: string; id: string }) =>
  joinedConversations({ db }).where('memberships.userId', '=', userId).where('memberships.conversationId', '=', id),
);

export const abilitiesIn = ({ kind, role }: JoinedConversation) => ({
  manage: kind === 'group' && role === 'admin',
  leave: kind === 'group',
});

/** Only members see a conversation. In a transaction, its membership cannot change until commit. */
export async function accessConversation(scope: Scope, actor: UserActor, id: string): Promise<JoinedConversation> {
  await lockConversation(scope, id);
  const [conversation] = await selectJoined(scope.db, { userId: actor.id, id });
  if (!conversation) throw notFound('chat');
  return conversation;
}

export async function accessManagedGroup(scope: Scope, actor: UserActor, id: string): Promise<JoinedConversation> {
  const group = await accessConversation(scope, actor, id);
  if (!abilitiesIn(group).manage) throw forbidden("Only a group's admins can do this.");
  return group;
}

export const sentMessages = (db: Db) =>
  db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .selectAll('messages')
    .select(['name', 'photoFileId', 'isExternal']);

export const visibleMessages = ({ db }: Pick<Scope, 'db'>, userId: string) =>
  sentMessages(db)
    .innerJoin('memberships', 'memberships.conversationId', 'messages.conversationId')
    .where('memberships.userId', '=', userId);

const selectMessage = precompile((db, { userId, id }: { userId: string; id: string }) =>
  visibleMessages({ db }, userId).where('messages.id', '=', id),
);

export const findMessage = async (
  { db }: Scope,
  actor: Pick<UserActor, 'id'>,
  id: string,
): Promise<SentMessage | undefined> => (await selectMessage(db, { userId: actor.id, id }))[0];

/** A message is as visible as its chat. */
export async function accessMessage(scope: Scope, actor: UserActor, id: string): Promise<SentMessage> {
  const message = await findMessage(scope, actor, id);
  if (!message) throw notFound('message');
  return message;
}

/** In a transaction, the message stays as loaded until commit. */
export async function accessOwnMessage(scope: Scope, actor: UserActor, id: string) {
  const conversation = await accessConversation(scope, actor, (await accessMessage(scope, actor, id)).conversationId);
  const message = await accessMessage(scope, actor, id);
  if (message.senderId !== actor.id) throw forbidden('You can change only your own messages.');
  return { conversation, message };
}

const selectMemberships = precompile((db, { userId }: { userId: string }) =>
  db.selectFrom('memberships').select('conversationId').where('userId', '=', userId),
);

export const conversationIdsOf = async ({ db }: Scope, actor: UserActor) =>
  (await selectMemberships(db, { userId: actor.id })).map((row) => row.conversationId);

export const activeMembers = ({ db }: Scope, conversationId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .where('conversationId', '=', conversationId)
    .where('users.status', '=', 'active');

export async function activeMemberIds(scope: Scope, conversationId: string): Promise<string[]> {
  return (await activeMembers(scope, conversationId).select('userId').execute()).map((row) => row.userId);
}
