import { MAX_TOPICS, type Topic } from '@muster/contract';
import { accessManagedGroup, requireOpenGroup } from '../../groups';
import { conflict, flag, invalid, newId, notFound, type Tx, type UserActor } from '../../platform';
import { presentTopic } from '../presenters';
import type { TopicRow } from '../tables';
import { publishConversation } from './notify';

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
  requireOpenGroup(await accessManagedGroup(tx, actor, conversationId));
  const topics = await tx.db
    .selectFrom('topics')
    .selectAll()
    .where((topic) => topic('conversationId', '=', conversationId).or('id', '=', id))
    .execute();
  const existing = topics.find((topic) => topic.id === id);
  if (existing?.conversationId === conversationId && id !== conversationId) return presentTopic(existing);
  if (existing) throw conflict('This id is already in use.', 'idTaken');
  const sameName = topics.find((topic) => topic.name.toLowerCase() === name.toLowerCase());
  if (sameName)
    throw invalid(`This group already has ${sameName.archived ? 'an archived' : 'a'} topic with this name.`, 'name');
  if (topics.length > MAX_TOPICS) throw invalid(`A group can have up to ${MAX_TOPICS} topics.`, 'name');
  const topic = await insertTopic(tx, { id, conversationId, name });
  publishConversation(tx, conversationId);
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
  publishConversation(tx, id);
  return presentTopic(topic);
}
