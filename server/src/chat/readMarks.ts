import { personStream, type ReadMark } from '@muster/contract';
import { sql, type OnConflictBuilder } from 'kysely';
import { inBatches, isoTime, notFound, precompile, publish } from '../platform';
import type { UserActor, Feed, Tables, Tx } from '../platform';
import { accessMessage, namedTopicId, visibleMessages } from './access';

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

const presentReadMark = (conversationId: string, { topicId, seq, readAt }: Omit<ReadMarkRow, 'userId'>): ReadMark => ({
  id: topicId,
  conversationId,
  topicId: namedTopicId({ conversationId, topicId }),
  readSeq: seq,
  readAt: isoTime(readAt),
});

export async function markRead(tx: Tx, actor: UserActor, read: Pick<Reading, 'conversationId' | 'messageId'>) {
  const { conversationId, messageId } = read;
  const [moved] = await moveToMessage(tx.db, { userId: actor.id, conversationId, messageId, readAt: tx.now() });
  if (moved) return publish(tx, personStream(actor.id), 'readMark:update', presentReadMark(conversationId, moved));
  if ((await accessMessage(tx, actor, messageId)).conversationId !== conversationId) throw notFound('message');
}

export const readMarkFeed: Feed<ReadMark> = {
  async load({ db }, actor, topicIds) {
    const mine = db
      .selectFrom('readMarks')
      .innerJoin('topics', 'topics.id', 'readMarks.topicId')
      .innerJoin('memberships', (join) =>
        join.onRef('memberships.conversationId', '=', 'topics.conversationId').on('memberships.userId', '=', actor.id),
      )
      .select(['topics.conversationId', 'topicId', 'seq', 'readAt'])
      .where('readMarks.userId', '=', actor.id);
    const rows = await inBatches(topicIds, (ids) => mine.where('topicId', 'in', ids).execute());
    return rows.map((row) => presentReadMark(row.conversationId, row));
  },
};
