import { MAX_TOPICS, type Topic } from '@muster/contract';
import { conflict, flag, invalid, newId, notFound, type UserActor, type Tx } from '../platform';
import { accessManagedGroup } from './access';
import { presentTopic } from './conversationQueries';
import { publishChat } from './memberActions';
import type { TopicRow } from './tables';

export async function insertTopic(tx: Tx, topic: Pick<TopicRow, 'id' | 'conversationId' | 'name'>): Promise<TopicRow> {
  const row = { ...topic, archived: 0, createdAt: tx.now() } as const;
  await tx.db.insertInto('topics').values(row).execute();
  return row;
}

export async function createTopic(
  tx: Tx,
  actor: UserActor,
  conversationId: string,
  { id = newId(), name }: { id?: string; name: string },
): Promise<Topic> {
  await accessManagedGroup(tx, actor, conversationId);
  const topics = await tx.db
    .selectFrom('topics')
    .selectAll()
    .where((topic) => topic('conversationId', '=', conversationId).or('id', '=', id))
    .execute();
  const existing = topics.find((topic) => topic.id === id);
  if (existing?.conversationId === conversationId && id !== conversationId) return presentTopic(existing);
  if (existing) throw conflict('This id is already in use.', 'idTaken');
  const namesake = topics.find((topic) => topic.name.toLowerCase() === name.toLowerCase());
  if (namesake)
    throw invalid(`This group already has ${namesake.archived ? 'an archived' : 'a'} topic with this name.`, 'name');
  if (topics.length > MAX_TOPICS) throw invalid(`A group can have up to ${MAX_TOPICS} topics.`, 'name');
  const topic = await insertTopic(tx, { id, conversationId, name });
  publishChat(tx, conversationId);
  return presentTopic(topic);
}

export async function archiveTopic(
  tx: Tx,
  actor: UserActor,
  { id, topicId }: { id: string; topicId: string },
  archived: boolean,
): Promise<Topic> {
  await accessManagedGroup(tx, actor, id);
  const topic = await tx.db
    .updateTable('topics')
    .set({ archived: flag(archived) })
    .where((row) => row.and({ id: topicId, conversationId: id }))
    .where('id', '!=', id)
    .returningAll()
    .executeTakeFirst();
  if (!topic) throw notFound('topic');
  publishChat(tx, id);
  return presentTopic(topic);
}
