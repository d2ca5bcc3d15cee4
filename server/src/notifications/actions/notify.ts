import { MINUTE, personStream } from '@muster/contract';
import { canMail, defineBatchJob, defineListJob, newId, publish, rowInserter, schedule } from '../../platform';
import { batchesOf, type ActorRef, type Tx } from '../../platform';
import { audienceMailJob, personalMailJob } from '../jobs';
import { presentNotification } from '../presenters';
import { whoSilenced } from '../queries';
import type { NotificationRow } from '../tables';

const MAX_BODY_LENGTH = 200;
const UNSEEN_AFTER_MS = 10 * MINUTE;
const BATCH_SIZE = 250;

type Content = Pick<NotificationRow, 'kind' | 'targetType' | 'targetId' | 'title' | 'body' | 'link'> & {
  containerId?: string | null;
  /** E-mails it, where SMTP is set up, to those who have not seen it after 10 minutes. */
  mailIfUnseen?: boolean;
};
type SharedColumns = Omit<NotificationRow, 'id' | 'userId'>;

const sharedColumns = (tx: Tx, content: Content): SharedColumns => ({
  kind: content.kind,
  targetType: content.targetType,
  targetId: content.targetId,
  containerId: content.containerId ?? null,
  title: content.title,
  body: [...content.body].slice(0, MAX_BODY_LENGTH).join(''),
  link: content.link,
  read: 0,
  createdAt: tx.now(),
  mailAt: content.mailIfUnseen && canMail(tx) ? tx.now() + UNSEEN_AFTER_MS : null,
});

const insertNotifications = rowInserter('notifications');

async function insertFor({ db }: Tx, recipients: string[], columns: SharedColumns): Promise<NotificationRow[]> {
  const rows = recipients.map((userId) => ({ id: newId(), userId, ...columns }));
  await insertNotifications(db, rows);
  return rows;
}

export const notifyJob = defineListJob<string, SharedColumns>({
  kind: 'notify',
  label: 'Notifying people',
  batchSize: BATCH_SIZE,
  async runBatch(tx, userIds, columns) {
    const silenced = columns.kind === 'account' ? new Set() : await whoSilenced(tx, userIds, columns.kind);
    const recipients = userIds.filter((userId) => !silenced.has(userId));
    const rows = await insertFor(tx, recipients, columns);
    const [first] = rows;
    if (!first) return;
    const shown = presentNotification(first, null);
    for (const { id, userId } of rows) publish(tx, personStream(userId), 'notification:new', { ...shown, id, userId });
    if (first.mailAt) await schedule(tx, personalMailJob, { key: first.id, runAt: first.mailAt, payload: null });
  },
});

/** Notifies any number of people, except the actor and those who have switched the kind off. */
export function notify(tx: Tx, userIds: string[], content: Content & { actor?: ActorRef }): Promise<void> {
  const items = [...new Set(userIds)].filter((userId) => userId !== content.actor?.id);
  return notifyJob.start(tx, { items, payload: sharedColumns(tx, content) });
}

/** Notifies everyone on these audience streams, with one row and one event for each stream. */
export async function notifyAudience(tx: Tx, streams: string[], content: Content): Promise<void> {
  for (const row of await insertFor(tx, streams, sharedColumns(tx, content))) {
    publish(tx, row.userId, 'notification:new', presentNotification(row, null));
    if (row.mailAt)
      await schedule(tx, audienceMailJob, { key: row.id, runAt: row.mailAt, payload: { id: row.id, afterUserId: '' } });
  }
}

/** Keeps the text of notifications in step with an edited record. */
export async function rewordNotifications(tx: Tx, targetId: string, body: string): Promise<void> {
  const rows = await tx.db
    .updateTable('notifications')
    .set({ body })
    .where('targetId', '=', targetId)
    .returningAll()
    .execute();
  for (const row of rows) {
    publish(tx, personStream(row.userId), 'notification:update', presentNotification(row, row.userId));
  }
}

type Withdrawal = { targetId: string; userIds?: string[] } | { containerId: string; userIds: string[] };

export const withdrawJob = defineBatchJob<Withdrawal & { madeBy: number }>({
  kind: 'withdrawNotifications',
  label: 'Removing notifications',
  async runBatch(tx, { userIds, madeBy, ...about }) {
    const batch = tx.db
      .selectFrom('notifications')
      .select('id')
      .where((row) => row.and(about))
      .$if(userIds !== undefined, (all) => all.where('userId', 'in', userIds!))
      .where('createdAt', '<=', madeBy)
      .limit(BATCH_SIZE);
    const removed = await tx.db
      .deleteFrom('notifications')
      .where('id', 'in', batch)
      .returning(['id', 'userId'])
      .execute();
    for (const { id, userId } of removed)
      publish(tx, personStream(userId), 'notification:update', { id, removed: true });
    return removed.length < BATCH_SIZE ? null : { cursor: '', done: removed.length };
  },
});

/** Removes notifications about a record that is gone, or about a record or container that some people have lost. */
export async function withdrawNotifications(tx: Tx, withdrawal: Withdrawal): Promise<void> {
  const people = withdrawal.userIds && new Set(withdrawal.userIds);
  await notifyJob.dropItems(
    tx,
    (pending) =>
      'targetId' in withdrawal
        ? pending.targetId === withdrawal.targetId
        : pending.containerId === withdrawal.containerId,
    (userId) => people?.has(userId) ?? true,
  );
  const parts = withdrawal.userIds
    ? batchesOf(withdrawal.userIds, BATCH_SIZE).map((userIds) => ({ ...withdrawal, userIds }))
    : [withdrawal];
  for (const [at, part] of parts.entries()) {
    await withdrawJob.start(tx, { payload: { ...part, madeBy: tx.now() }, defer: at > 0 });
  }
}
