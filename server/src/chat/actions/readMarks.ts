import { personStream } from '@muster/contract';
import { sql, type OnConflictBuilder } from 'kysely';
import { notFound, precompile, publish, type Tables, type Tx, type UserActor } from '../../platform';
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
  const topics = tx.db.selectFrom('topics').select(['id', lastSeqOfTopic]).where('conversationId', '=', conversationId);
  const marks = tx.db
    .selectFrom('memberships')
    .innerJoin(topics.as('topics'), (join) => join.on('lastSeq', '>', 0))
    .select(['userId', 'topics.id', 'lastSeq', sql`cast(${tx.now()} as bigint)`.as('readAt')])
    .where('conversationId', '=', conversationId)
    .where('userId', 'in', userIds);
  await tx.db
    .insertInto('readMarks')
    .columns(['userId', 'topicId', 'seq', 'readAt'])
    .expression(marks)
    .onConflict(onlyForward)
    .execute();
}
