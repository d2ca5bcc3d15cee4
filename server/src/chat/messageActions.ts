import { conversationStream, personStream, type chatCommands, type Message } from '@muster/contract';
import type { z } from 'zod';
import { newId, notFound, publish, publishPerViewer, type Actor, type Tx } from '../platform';
import { accessConversation, accessTopic } from './access';
import { presentMessages } from './messageQueries';

/** A mark only moves forward. Says whether it moved. */
async function moveReadMark({ db }: Tx, mark: { userId: string; topicId: string; seq: number }): Promise<boolean> {
  const moved = await db
    .insertInto('readMarks')
    .values(mark)
    .onConflict((stored) =>
      stored.columns(['userId', 'topicId']).doUpdateSet({ seq: mark.seq }).where('readMarks.seq', '<', mark.seq),
    )
    .returning('seq')
    .execute();
  return moved.length > 0;
}

export async function sendMessage(
  tx: Tx,
  actor: Actor,
  draft: z.output<typeof chatCommands.send.payload>,
): Promise<Message> {
  const conversation = await accessConversation(tx, actor, draft.conversationId);
  const sentBefore = await tx.db
    .selectFrom('messages')
    .selectAll()
    .where('senderId', '=', actor.id)
    .where('clientId', '=', draft.clientId)
    .execute();
  if (sentBefore.length > 0) return (await presentMessages(tx, sentBefore))[0]!;

  const topic = await accessTopic(tx, conversation, draft.topicId);
  const row = {
    id: newId(),
    conversationId: conversation.id,
    topicId: topic.id,
    seq: topic.lastSeq + 1,
    senderId: actor.id,
    body: draft.body,
    clientId: draft.clientId,
    createdAt: Math.max(tx.now(), conversation.activeAt),
  };
  await tx.db.insertInto('messages').values(row).execute();
  await tx.db.updateTable('topics').set({ lastSeq: row.seq }).where('id', '=', topic.id).execute();
  await tx.db
    .updateTable('conversations')
    .set({ lastMessageId: row.id, activeAt: row.createdAt })
    .where('id', '=', conversation.id)
    .execute();
  await moveReadMark(tx, { userId: actor.id, topicId: topic.id, seq: row.seq });
  const message = (await presentMessages(tx, [row]))[0]!;
  await publish(tx, conversationStream(conversation.id), 'message:new', message);
  return message;
}

export async function markRead(tx: Tx, actor: Actor, read: { conversationId: string; messageId: string }) {
  const conversation = await accessConversation(tx, actor, read.conversationId);
  const message = await tx.db
    .selectFrom('messages')
    .select(['topicId', 'seq'])
    .where('id', '=', read.messageId)
    .where('conversationId', '=', conversation.id)
    .executeTakeFirst();
  if (!message) throw notFound('message');
  if (await moveReadMark(tx, { userId: actor.id, ...message })) {
    await publishPerViewer(tx, personStream(actor.id), 'conversation:update', conversation.id);
  }
}
