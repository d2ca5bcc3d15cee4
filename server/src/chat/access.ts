import type { MemberRole } from '@muster/contract';
import { forbidden, notFound, type Actor, type Scope } from '../platform';
import type { ConversationRow, TopicRow } from './tables';

export type JoinedConversation = ConversationRow & { userId: string; role: MemberRole };

export const joinedConversations = ({ db }: Scope) =>
  db
    .selectFrom('memberships')
    .innerJoin('conversations', 'conversations.id', 'memberships.conversationId')
    .selectAll('conversations')
    .select(['memberships.userId', 'memberships.role']);

export const abilitiesIn = ({ kind, role }: JoinedConversation) => ({
  manage: kind === 'group' && role === 'admin',
  leave: kind === 'group',
});

/** Only members see a conversation. In a transaction, its membership cannot change until commit. */
export async function accessConversation(scope: Scope, actor: Actor, id: string): Promise<JoinedConversation> {
  await scope.lock(`conversation:${id}`);
  const conversation = await joinedConversations(scope)
    .where('memberships.userId', '=', actor.id)
    .where('memberships.conversationId', '=', id)
    .executeTakeFirst();
  if (!conversation) throw notFound('chat');
  return conversation;
}

export async function accessManagedGroup(scope: Scope, actor: Actor, id: string): Promise<JoinedConversation> {
  const group = await accessConversation(scope, actor, id);
  if (!abilitiesIn(group).manage) throw forbidden("Only a group's admins can do this.");
  return group;
}

export async function accessTopic(
  { db }: Scope,
  conversation: JoinedConversation,
  id?: string | null,
): Promise<TopicRow> {
  const topic = await db
    .selectFrom('topics')
    .selectAll()
    .where('id', '=', id ?? conversation.id)
    .executeTakeFirst();
  if (topic?.conversationId !== conversation.id) throw notFound('topic');
  return topic;
}

export async function conversationIdsOf({ db }: Scope, actor: Actor): Promise<string[]> {
  const rows = await db.selectFrom('memberships').select('conversationId').where('userId', '=', actor.id).execute();
  return rows.map((row) => row.conversationId);
}

export const activeMembers = ({ db }: Scope, conversationId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .where('conversationId', '=', conversationId)
    .where('users.status', '=', 'active');

export async function activeMemberIds(scope: Scope, conversationId: string): Promise<string[]> {
  return (await activeMembers(scope, conversationId).select('userId').execute()).map((row) => row.userId);
}
