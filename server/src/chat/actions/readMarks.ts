import { personStream } from '@muster/contract';
import { sql, type OnConflictBuilder } from 'kysely';
import { batchesOf, notFound, precompile, publish, type Tables, type Tx, type UserActor } from '../../platform';
import { accessMessage } from '../access';
import { presentReadMark } from '../presenters';
import { lastSeqOfTopic, visibleMessages } from '../queries/records';

type ReadMarkRow = Tables['readMarks'];

const onlyForward = (stored: OnConflictBuilder<Tables, 'readMarks'>) =>
  stored
    .columns(['userId', 'topicId'])
    .doUpdateSet(({ ref }) => ({ seq: ref('excluded.seq'), readAt: ref('excluded.readAt') }))
    .whereRef('readMarks.seq', '<', 'excluded.seq');

export const moveReadMark = precompile((db, { userId, topicId, seq, readAt }: ReadMarkRow) =>
  db.insertInto('readMarks').values({ userId, topicId, seq, readAt }).onConflict(onlyForward),
);

type Reading = { userId: string; conversationId: string; messageId: string; readAt: number };

/** Authorises and writes in one statement. A row comes back if the mark moved. */
const moveToMessage = precompile((db, { userId, conversationId, messageId, readAt }: Reading) =>
  db
    .insertInto('readMarks')
    .columns(['userId', 'topicId', 'seq', 'readAt'])
    .expression(
      visibleMessages({ db }, userId)
        .clearSelect()
        .select(['userId', 'topicId', 'seq', sql`cast(${readAt} as bigint)`.as('readAt')])
        .where('messages.id', '=', messageId)
        .where('messages.conversationId', '=', conversationId),
    )
    .onConflict(onlyForward)
    .returning(['topicId', 'seq', 'readAt']),
);

export async function markRead(tx: Tx, actor: UserActor, read: Pick<Reading, 'conversationId' | 'messageId'>) {
  const { conversationId, messageId } = read;
  const [moved] = await moveToMessage(tx.db, { userId: actor.id, conversationId, messageId, readAt: tx.now() });
  if (moved) return publish(tx, personStream(actor.id), 'readMark:update', presentReadMark(conversationId, moved));
  if ((await accessMessage(tx, actor, messageId)).conversationId !== conversationId) throw notFound('message');
}

/** Newcomers can read all that came before, but it does not count as unread. */
export async function markHistoryRead(tx: Tx, conversationId: string, userIds: string[]) {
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
