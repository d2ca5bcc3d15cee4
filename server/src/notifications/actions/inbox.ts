import { NOTIFICATION_SWITCHES, personStream, type NotificationSwitches } from '@muster/contract';
import { batchesOf, publish, type UserActor, type Tx } from '../../platform';
import { presentNotification } from '../presenters';
import { unreadShared } from '../queries';

const publishReset = (tx: Tx, { id }: UserActor) => publish(tx, personStream(id), 'notification:reset', { id });

/** Marks these notifications read, or all of them. */
export async function markRead(tx: Tx, actor: UserActor, ids?: string[]): Promise<void> {
  const shared = await unreadShared(tx, actor)
    .$if(ids !== undefined, (all) => all.where('id', 'in', ids!))
    .execute();
  for (const batch of batchesOf(shared)) {
    await tx.db
      .insertInto('audienceMarks')
      .values(batch.map(({ id }) => ({ userId: actor.id, notificationId: id, read: 1 })))
      .onConflict((stored) => stored.columns(['userId', 'notificationId']).doUpdateSet({ read: 1 }))
      .execute();
  }
  const markOwn = tx.db
    .updateTable('notifications')
    .set({ read: 1, mailAt: null })
    .where('userId', '=', actor.id)
    .where('read', '=', 0);
  if (!ids) {
    await markOwn.execute();
    return publishReset(tx, actor);
  }
  for (const row of [...shared, ...(await markOwn.where('id', 'in', ids).returningAll().execute())]) {
    publish(tx, personStream(actor.id), 'notification:update', presentNotification({ ...row, read: 1 }, actor.id));
  }
}

export async function setSwitches(tx: Tx, actor: UserActor, switches: Partial<NotificationSwitches>) {
  for (const kind of NOTIFICATION_SWITCHES.filter((name) => name in switches)) {
    const silence = { userId: actor.id, kind };
    await tx.db
      .deleteFrom('silencedKinds')
      .where((row) => row.and(silence))
      .execute();
    if (!switches[kind]) await tx.db.insertInto('silencedKinds').values(silence).execute();
  }
  publishReset(tx, actor);
}

export async function registerDevice({ db }: Tx, actor: UserActor, device: { token: string; platform: string }) {
  await db
    .insertInto('deviceTokens')
    .values({ sessionId: actor.sessionId, userId: actor.id, ...device })
    .onConflict((stored) => stored.column('sessionId').doUpdateSet(device))
    .execute();
}
