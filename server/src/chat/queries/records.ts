import { sql } from 'kysely';
import { batchesOf, inBatches, type Db, type Scope, type UserActor } from '../../platform';
import type { JoinedGroup } from '../../groups';
import type { MessageWithSender } from '../tables';

/** The number of the last message in a row of `topics`. Reading it from the index saves a write for each message. */
export const lastSeqOfTopic = sql<number>`coalesce((select max(seq) from messages where "topicId" = topics.id), 0)`.as(
  'lastSeq',
);

/** For a row of `conversations`: 1 if it is a direct chat with someone who is disabled. `pair` is two ids and a space. */
export const isPeerDisabled = sql<number>`(select count(*) from users as peers
  where peers.id in (substr(pair, 1, 36), substr(pair, 38)) and peers.status = 'disabled')`.as('isPeerDisabled');

export const messagesWithSender = (db: Db) =>
  db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .selectAll('messages')
    .select(['name', 'photoFileId', 'isExternal']);

export const visibleMessages = ({ db }: Pick<Scope, 'db'>, userId: string) =>
  messagesWithSender(db)
    .innerJoin('memberships', 'memberships.conversationId', 'messages.conversationId')
    .where('memberships.userId', '=', userId);

export const findMessage = (
  scope: Scope,
  actor: Pick<UserActor, 'id'>,
  id: string,
): Promise<MessageWithSender | undefined> =>
  visibleMessages(scope, actor.id).where('messages.id', '=', id).executeTakeFirst();

export const messagesById = ({ db }: Scope, ids: (string | null)[]): Promise<MessageWithSender[]> =>
  inBatches([...new Set(ids.filter((id) => id !== null))], (batch) =>
    messagesWithSender(db).where('messages.id', 'in', batch).execute(),
  );

const selectTopics = (db: Db, ids: string[]) =>
  db
    .selectFrom('topics')
    .selectAll()
    .select(lastSeqOfTopic)
    .where('conversationId', 'in', ids)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

const selectMarks = (db: Db, userIds: string[], ids: string[]) =>
  db
    .selectFrom('readMarks')
    .selectAll()
    .where('userId', 'in', userIds)
    .where('topicId', 'in', db.selectFrom('topics').select('id').where('conversationId', 'in', ids))
    .execute();

/** By topic, the numbers of the deleted messages that come after the given one. */
async function loadDeletedSeqs(db: Db, after: [topicId: string, seq: number][]) {
  const seqs = new Map(after.map(([topicId]) => [topicId, [] as number[]]));
  // SQLite limits how deep an expression may be.
  for (const batch of batchesOf(after, 100)) {
    const rows = await db
      .selectFrom('messages')
      .select(['topicId', 'seq'])
      // Each branch repeats the literal, so that each can use the partial index.
      .where((row) =>
        row.or(
          batch.map(([topicId, seq]) =>
            row('topicId', '=', topicId).and('seq', '>', seq).and('deleted', '=', sql.lit(1)),
          ),
        ),
      )
      .execute();
    for (const { topicId, seq } of rows) seqs.get(topicId)!.push(seq);
  }
  return seqs;
}

const distinct = (rows: JoinedGroup[], column: 'id' | 'userId') => [...new Set(rows.map((row) => row[column]))];

/** Returns a function that gives a conversation's topics, each with that member's read mark and the deleted messages after it. */
export async function loadReadProgress({ db }: Scope, rows: JoinedGroup[]) {
  const [topics, marks] = await Promise.all([
    inBatches(distinct(rows, 'id'), (ids) => selectTopics(db, ids)),
    inBatches(rows, (batch) => selectMarks(db, distinct(batch, 'userId'), distinct(batch, 'id'))),
  ]);
  const markOf = new Map(marks.map((mark) => [mark.userId + mark.topicId, mark]));
  const topicsOf = new Map(rows.map((row) => [row.id, [] as typeof topics]));
  for (const topic of topics) topicsOf.get(topic.conversationId)!.push(topic);

  const leastRead = new Map<string, number>();
  for (const { id, userId } of rows) {
    for (const topic of topicsOf.get(id)!) {
      const readSeq = markOf.get(userId + topic.id)?.seq ?? 0;
      if (readSeq < (leastRead.get(topic.id) ?? topic.lastSeq)) leastRead.set(topic.id, readSeq);
    }
  }
  const deleted = await loadDeletedSeqs(db, [...leastRead]);
  return ({ id, userId }: JoinedGroup) =>
    topicsOf.get(id)!.map((topic) => {
      const mark = markOf.get(userId + topic.id);
      return { topic, mark, deletedSeqs: deleted.get(topic.id)?.filter((seq) => seq > (mark?.seq ?? 0)) ?? [] };
    });
}

export async function disabledAmong({ db }: Scope, userIds: string[]): Promise<Set<string>> {
  const disabled = db.selectFrom('users').select('id').where('status', '=', 'disabled');
  const rows = await inBatches(userIds, (ids) => disabled.where('id', 'in', ids).execute());
  return new Set(rows.map(({ id }) => id));
}
