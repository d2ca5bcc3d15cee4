import { accessGroup } from '../groups';
import { forbidden, notFound, type Scope, type UserActor } from '../platform';
import { findMessage } from './queries/records';
import type { MessageWithSender } from './tables';

/** Returns the topic's stored id. Without `topicId`, the topic is General. */
export async function accessTopic({ db }: Scope, actor: UserActor, conversationId: string, topicId = conversationId) {
  const topic = await db
    .selectFrom('memberships')
    .leftJoin('topics', (join) => join.on('topics.id', '=', topicId).on('topics.conversationId', '=', conversationId))
    .select('topics.id')
    .where('userId', '=', actor.id)
    .where('memberships.conversationId', '=', conversationId)
    .executeTakeFirst();
  if (!topic?.id) throw notFound(topic ? 'topic' : 'chat');
  return topic.id;
}

/** A message is as visible as its chat. */
export async function accessMessage(scope: Scope, actor: UserActor, id: string): Promise<MessageWithSender> {
  const message = await findMessage(scope, actor, id);
  if (!message) throw notFound('message');
  return message;
}

/** In a transaction, the message stays as loaded until commit. */
export async function accessOwnMessage(scope: Scope, actor: UserActor, id: string) {
  const conversation = await accessGroup(scope, actor, (await accessMessage(scope, actor, id)).conversationId);
  const message = await accessMessage(scope, actor, id);
  if (message.senderId !== actor.id) throw forbidden('You can change only your own messages.');
  return { conversation, message };
}
