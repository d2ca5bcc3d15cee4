import { personStream } from '@muster/contract';
import { notFound, precompile, publishPerViewer, type Actor, type Tables, type Tx } from '../platform';
import { accessMessage } from './access';

/** A mark only moves forward. A row comes back if it moved. */
export const moveReadMark = precompile((db, { userId, topicId, seq, readAt }: Tables['readMarks']) =>
  db
    .insertInto('readMarks')
    .values({ userId, topicId, seq, readAt })
    .onConflict((stored) =>
      stored.columns(['userId', 'topicId']).doUpdateSet({ seq, readAt }).where('readMarks.seq', '<', seq),
    )
    .returning('seq'),
);

export async function markRead(tx: Tx, actor: Actor, read: { conversationId: string; messageId: string }) {
  const { conversationId, topicId, seq } = await accessMessage(tx, actor, read.messageId);
  if (conversationId !== read.conversationId) throw notFound('message');
  const moved = await moveReadMark(tx.db, { userId: actor.id, topicId, seq, readAt: tx.now() });
  if (moved.length > 0) await publishPerViewer(tx, personStream(actor.id), 'conversation:update', conversationId);
}
