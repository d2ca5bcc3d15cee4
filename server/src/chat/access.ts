import { accessGroup } from '../groups';
import { forbidden, notFound, precompile, type Scope, type UserActor } from '../platform';
import { findMessage } from './queries/records';
import type { MessageWithSender } from './tables';

const selectTopic = precompile((db, ids: Record<'userId' | 'conversationId' | 'topicId', string>) =>
  db
    .selectFrom('memberships')
    .leftJoin('topics', (join) =>
      join.on('topics.id', '=', ids.topicId).onRef('topics.conversationId', '=', 'memberships.conversationId'),
    )
    .select('topics.id')
    .where('userId', '=', ids.userId)
    .where('memberships.conversationId', '=', ids.conversationId),
);

/** Returns the topic's stored id. Without `topicId`, the topic is General. */
export async function accessTopic({ db }: Scope, actor: UserActor, conversationId: string, topicId = conversationId) {
  const [topic] = await selectTopic(db, { userId: actor.id, conversationId, topicId });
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
