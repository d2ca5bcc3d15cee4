import { personStream, type newGroupSchema } from '@muster/contract';
import type { z } from 'zod';
import { requireActivePeople } from '../../directory';
import { createGroup, setMuted } from '../../groups';
import { isRetry, newId, publishPerViewer, type Tx, type UserActor } from '../../platform';
import { insertTopic } from './topics';

/** Returns the id of the pair's one direct chat, creating it the first time. */
export async function openDirectChat(tx: Tx, actor: UserActor, userId: string): Promise<string> {
  const memberIds = [actor.id, userId].sort();
  const pair = memberIds.join(' ');
  const existing = await tx.db.selectFrom('conversations').select('id').where('pair', '=', pair).executeTakeFirst();
  if (existing) return existing.id;
  await requireActivePeople(tx, [userId], 'userId', actor);
  const id = newId();
  await createGroup(tx, { id, kind: 'direct', name: null, pair, createdBy: actor.id }, { memberIds });
  return id;
}

export async function createGroupChat(tx: Tx, actor: UserActor, group: z.output<typeof newGroupSchema>) {
  const { id = newId(), name, memberIds, firstTopic } = group;
  // General takes its group's id, so looking among topics finds every id that is taken.
  const existing = await tx.db
    .selectFrom('topics')
    .leftJoin('conversations', 'conversations.id', 'topics.id')
    .select('createdBy')
    .where('topics.id', '=', id)
    .executeTakeFirst();
  if (isRetry(actor, existing?.createdBy)) return id;
  await requireActivePeople(tx, memberIds, 'memberIds', actor);
  await createGroup(
    tx,
    { id, kind: 'group', name, pair: null, createdBy: actor.id },
    { memberIds, adminIds: [actor.id] },
  );
  if (firstTopic) await insertTopic(tx, { id: newId(), conversationId: id, name: firstTopic });
  return id;
}

export async function muteChat(tx: Tx, actor: UserActor, id: string, muted: boolean): Promise<void> {
  await setMuted(tx, actor, id, muted);
  publishPerViewer(tx, personStream(actor.id), 'conversation:update', id);
}
