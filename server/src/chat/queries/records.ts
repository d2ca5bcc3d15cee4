import { sql } from 'kysely';
import { inBatches, type Db, type Scope, type UserActor } from '../../platform';
import type { JoinedGroup } from '../../groups';
import type { MessageWithSender } from '../tables';

/** The number of the last message in a row of `topics`. Reading it from the index saves a write for each message. */
export const lastSeqOfTopic = sql<number>`coalesce((select max(seq) from messages where "topicId" = topics.id), 0)`.as(
  'lastSeq',
);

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

const distinct = (rows: JoinedGroup[], column: 'id' | 'userId') => [...new Set(rows.map((row) => row[column]))];

/** Returns a function that gives a conversation's topics, each with that member's read mark. */
export async function loadReadProgress({ db }: Scope, rows: JoinedGroup[]) {
  const [topics, marks] = await Promise.all([
    inBatches(distinct(rows, 'id'), (ids) => selectTopics(db, ids)),
    inBatches(rows, (batch) => selectMarks(db, distinct(batch, 'userId'), distinct(batch, 'id'))),
  ]);
  const markOf = new Map(marks.map((mark) => [mark.userId + mark.topicId, mark]));
  const topicsOf = new Map(rows.map((row) => [row.id, [] as typeof topics]));
  for (const topic of topics) topicsOf.get(topic.conversationId)!.push(topic);
  return ({ id, userId }: JoinedGroup) =>
    topicsOf.get(id)!.map((topic) => ({ topic, mark: markOf.get(userId + topic.id) }));
}
