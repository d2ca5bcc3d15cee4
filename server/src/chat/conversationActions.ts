import { GENERAL, personStream, type newGroupSchema } from '@muster/contract';
import type { z } from 'zod';
import { requireActivePeople } from '../directory';
import { flag, isRetry, newId, publishPerViewer, type UserActor, type Tx } from '../platform';
import { accessConversation } from './access';
import { admitMembers } from './memberActions';
import type { ConversationRow } from './tables';
import { insertTopic } from './topicActions';

async function insertConversation(
  tx: Tx,
  actor: UserActor,
  fields: Pick<ConversationRow, 'id' | 'kind' | 'name' | 'pair'>,
) {
  const row = {
    ...fields,
    createdBy: actor.id,
    createdAt: tx.now(),
    activeAt: tx.now(),
    archived: 0,
    memberCount: 0,
  } as const;
  await tx.db.insertInto('conversations').values(row).execute();
  await insertTopic(tx, { id: row.id, conversationId: row.id, name: GENERAL });
}

/** Returns the id of the pair's one direct chat, creating it the first time. */
export async function openDirectChat(tx: Tx, actor: UserActor, userId: string): Promise<string> {
  const pair = [actor.id, userId].sort().join(' ');
  const existing = await tx.db.selectFrom('conversations').select('id').where('pair', '=', pair).executeTakeFirst();
  if (existing) return existing.id;
  await requireActivePeople(tx, [userId], 'userId');
  const id = newId();
  await insertConversation(tx, actor, { id, kind: 'direct', name: null, pair });
  await admitMembers(tx, id, [actor.id, userId]);
  return id;
}

export async function createGroup(tx: Tx, actor: UserActor, group: z.output<typeof newGroupSchema>): Promise<string> {
  const { id = newId(), name, memberIds, firstTopic } = group;
  // General takes its group's id, so looking among topics finds every id that is taken.
  const existing = await tx.db
    .selectFrom('topics')
    .leftJoin('conversations', 'conversations.id', 'topics.id')
    .select('createdBy')
    .where('topics.id', '=', id)
    .executeTakeFirst();
  if (isRetry(actor, existing?.createdBy)) return id;
  await requireActivePeople(tx, memberIds, 'memberIds');
  await insertConversation(tx, actor, { id, kind: 'group', name, pair: null });
  if (firstTopic) await insertTopic(tx, { id: newId(), conversationId: id, name: firstTopic });
  await admitMembers(tx, id, [actor.id, ...memberIds], actor.id);
  return id;
}

export async function setMuted(tx: Tx, actor: UserActor, conversationId: string, muted: boolean): Promise<void> {
  await accessConversation(tx, actor, conversationId);
  await tx.db
    .updateTable('memberships')
    .set({ muted: flag(muted) })
    .where((row) => row.and({ conversationId, userId: actor.id }))
    .execute();
  publishPerViewer(tx, personStream(actor.id), 'conversation:update', conversationId);
}
