import { NOTIFICATION_KINDS, personStream, type NotificationSwitches } from '@muster/contract';
import { batchesOf, inBatches, newId, publish, publishToPeople, type Actor, type Tx } from '../platform';
import { presentNotification } from './queries';
import type { NotificationRow } from './tables';

type Content = Pick<NotificationRow, 'kind' | 'targetType' | 'targetId' | 'title' | 'body' | 'link'> & {
  containerId?: string | null;
  /** Who caused it. They are never told. */
  actorId: string | null;
};

const MAX_BODY_LENGTH = 200;

/** Tells each of these people, unless they have switched the kind off. */
export async function notify(tx: Tx, userIds: string[], { actorId, containerId = null, ...content }: Content) {
  const recipients = new Set(userIds);
  if (actorId) recipients.delete(actorId);
  const silenced = await inBatches([...recipients], (ids) =>
    tx.db
      .selectFrom('silencedKinds')
      .select('userId')
      .where('userId', 'in', ids)
      .where('kind', '=', content.kind)
      .execute(),
  );
  for (const { userId } of silenced) recipients.delete(userId);

  const shared = {
    ...content,
    containerId,
    body: [...content.body].slice(0, MAX_BODY_LENGTH).join(''),
    createdAt: tx.now(),
  };
  const rows = [...recipients].map((userId): NotificationRow => ({ ...shared, id: newId(), userId, read: 0 }));
  for (const batch of batchesOf(rows)) await tx.db.insertInto('notifications').values(batch).execute();
  await publishToPeople(tx, 'notification:new', new Map(rows.map((row) => [row.userId, presentNotification(row)])));
}

/** Removes notifications about a record that is gone, or about a record or container that some people have lost. */
export async function withdrawNotifications(
  tx: Tx,
  { userIds, ...about }: { targetId: string; userIds?: string[] } | { containerId: string; userIds: string[] },
): Promise<void> {
  const matching = tx.db
    .deleteFrom('notifications')
    .where((row) => row.and(about))
    .returning('userId');
  const removed = await (userIds
    ? inBatches(userIds, (ids) => matching.where('userId', 'in', ids).execute())
    : matching.execute());
  await publishToPeople(tx, 'notification:reset', new Map(removed.map(({ userId }) => [userId, { id: userId }])));
}

export async function markRead(tx: Tx, actor: Actor, ids?: string[]): Promise<void> {
  const unread = tx.db
    .updateTable('notifications')
    .set({ read: 1 })
    .where('userId', '=', actor.id)
    .where('read', '=', 0);
  if (!ids) {
    await unread.execute();
    return publish(tx, personStream(actor.id), 'notification:reset', { id: actor.id });
  }
  for (const row of await unread.where('id', 'in', ids).returningAll().execute()) {
    await publish(tx, personStream(actor.id), 'notification:update', presentNotification(row));
  }
}

export async function setSwitches({ db }: Tx, { id: userId }: Actor, switches: Partial<NotificationSwitches>) {
  for (const kind of NOTIFICATION_KINDS.filter((kind) => kind in switches)) {
    await db
      .deleteFrom('silencedKinds')
      .where((row) => row.and({ userId, kind }))
      .execute();
    if (!switches[kind]) await db.insertInto('silencedKinds').values({ userId, kind }).execute();
  }
}

export async function registerDevice({ db }: Tx, actor: Actor, device: { token: string; platform: string }) {
  await db
    .insertInto('deviceTokens')
    .values({ sessionId: actor.sessionId, userId: actor.id, ...device })
    .onConflict((stored) => stored.column('sessionId').doUpdateSet(device))
    .execute();
}
