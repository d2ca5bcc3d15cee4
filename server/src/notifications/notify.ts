import { MINUTE, personStream, type Notification, type Removed } from '@muster/contract';
import { canMail, inBatches, newId, publish, publishToPeople, rowInserter, schedule, type Tx } from '../platform';
import { presentNotification, whoSilenced } from './queries';
import type { NotificationRow } from './tables';
import { audienceMailJob, personalMailJob } from './unseenMail';

const MAX_BODY_LENGTH = 200;
const UNSEEN_AFTER_MS = 10 * MINUTE;

type Content = Pick<NotificationRow, 'kind' | 'targetType' | 'targetId' | 'title' | 'body' | 'link'> & {
  containerId?: string | null;
  /** E-mails it, where SMTP is set up, to those who have not seen it after 10 minutes. */
  mailIfUnseen?: boolean;
};
type CommonColumns = Omit<NotificationRow, 'id' | 'userId'>;

const commonColumns = (tx: Tx, content: Content): CommonColumns => ({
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

async function insertFor({ db }: Tx, recipients: string[], common: CommonColumns): Promise<NotificationRow[]> {
  const rows = recipients.map((userId) => ({ id: newId(), userId, ...common }));
  await insertNotifications(db, rows);
  return rows;
}

/** Tells each of these people, unless they caused it (`actorId`) or have switched the kind off. */
export async function notify(tx: Tx, userIds: string[], content: Content & { actorId: string | null }): Promise<void> {
  const candidates = [...new Set(userIds)].filter((userId) => userId !== content.actorId);
  const silenced = content.kind === 'account' ? new Set() : await whoSilenced(tx, candidates, content.kind);
  const rows = await insertFor(
    tx,
    candidates.filter((userId) => !silenced.has(userId)),
    commonColumns(tx, content),
  );
  const [first] = rows;
  if (!first) return;
  const shown = presentNotification(first, first.userId);
  if (rows.length === 1) publish(tx, personStream(first.userId), 'notification:new', shown);
  else
    publishToPeople(tx, 'notification:new', new Map(rows.map(({ id, userId }) => [userId, { ...shown, id, userId }])));
  if (first.mailAt) await schedule(tx, personalMailJob, { key: first.id, runAt: first.mailAt, payload: null });
}

/** Tells everyone on these audience streams, with one row and one event for each stream. */
export async function notifyAudience(tx: Tx, streams: string[], content: Content): Promise<void> {
  for (const row of await insertFor(tx, streams, commonColumns(tx, content))) {
    publish(tx, row.userId, 'notification:new', presentNotification(row, null));
    if (row.mailAt)
      await schedule(tx, audienceMailJob, { key: row.id, runAt: row.mailAt, payload: { id: row.id, afterUserId: '' } });
  }
}

/** One publication holds one record a person, so someone with several changes takes several rounds. */
function publishChanges(tx: Tx, changes: [userId: string, record: Notification | Removed][]) {
  const rounds: Map<string, Notification | Removed>[] = [];
  const counts = new Map<string, number>();
  for (const [userId, record] of changes) {
    const round = counts.get(userId) ?? 0;
    counts.set(userId, round + 1);
    (rounds[round] ??= new Map()).set(userId, record);
  }
  for (const round of rounds) publishToPeople(tx, 'notification:update', round);
}

/** Keeps the text of notifications in step with an edited record. */
export async function rewordNotifications(tx: Tx, targetId: string, body: string): Promise<void> {
  const rows = await tx.db
    .updateTable('notifications')
    .set({ body })
    .where('targetId', '=', targetId)
    .returningAll()
    .execute();
  publishChanges(
    tx,
    rows.map((row) => [row.userId, presentNotification(row, row.userId)]),
  );
}

/** Removes notifications about a record that is gone, or about a record or container that some people have lost. */
export async function withdrawNotifications(
  tx: Tx,
  { userIds, ...about }: { targetId: string; userIds?: string[] } | { containerId: string; userIds: string[] },
): Promise<void> {
  const matching = tx.db
    .deleteFrom('notifications')
    .where((row) => row.and(about))
    .returning(['id', 'userId']);
  const removed = await (userIds
    ? inBatches(userIds, (ids) => matching.where('userId', 'in', ids).execute())
    : matching.execute());
  publishChanges(
    tx,
    removed.map(({ id, userId }) => [userId, { id, removed: true }]),
  );
}
