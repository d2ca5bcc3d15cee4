import { audienceStream, DAY } from '@muster/contract';
import { sql, type ExpressionBuilder } from 'kysely';
import { addressesChanged, peopleDisabled } from '../directory';
import { appLink, batchesOf, cancelUnseenMail, canMail, defineBatchJob, newId, queueMail, schedule } from '../platform';
import type { Job, Tables, Tx } from '../platform';
import { audiencesOf } from './queries';
import type { NotificationRow } from './tables';

/** Each run is a transaction, so a large audience is mailed in batches between which other writes get through. */
const PEOPLE_PER_RUN = 100;
const CANCELLED_PER_BATCH = 1000;
const USEFUL_MS = 3 * DAY;
const MAX_LISTED = 20;
const AUDIENCE_PREFIX = audienceStream();

const isShared = sql<boolean>`"userId" like ${sql.lit(`${AUDIENCE_PREFIX}%`)}`;

function composeMail(tx: Tx, to: string | null, unseen: NotificationRow[]) {
  const ranked = unseen.sort(
    (a, b) => Number(b.kind === 'alert') - Number(a.kind === 'alert') || a.createdAt - b.createdAt,
  );
  const heading = ({ kind, title }: NotificationRow) => (kind === 'alert' ? `Alert: ${title}` : title);
  const paragraphs = ranked
    .slice(0, MAX_LISTED)
    .map((row) => [heading(row), row.body, appLink(tx, row.link)].filter(Boolean).join('\n'));
  if (ranked.length > MAX_LISTED)
    paragraphs.push(`${ranked.length - MAX_LISTED} more: ${appLink(tx, '/notifications')}`);
  return {
    to,
    subject: heading(ranked[0]!) + (ranked.length > 1 ? ` (and ${ranked.length - 1} more)` : ''),
    text: [...paragraphs, `You can switch these e-mails off in Settings: ${appLink(tx, '/settings')}`].join('\n\n'),
  };
}

/** Sends each of these people one message with all that waits for them, due or not, and settles those notifications. */
async function mailUnseen(tx: Tx, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  const { db } = tx;
  const people = await db
    .selectFrom('users')
    .select(['id', 'email', 'department', 'createdAt'])
    .where('id', 'in', userIds)
    .where('status', '=', 'active')
    .execute();
  const silenced = await db.selectFrom('silencedKinds').selectAll().where('userId', 'in', userIds).execute();
  const personal = await db
    .updateTable('notifications')
    .set({ mailAt: null })
    .where('userId', 'in', userIds)
    .where('mailAt', 'is not', null)
    .returningAll()
    .execute();
  const shared = await db
    .selectFrom('notifications')
    .selectAll()
    .where('mailAt', 'is not', null)
    .where('userId', 'in', [AUDIENCE_PREFIX, ...new Set(people.flatMap(audiencesOf))])
    .execute();

  // A mark that exists already means read or mailed, so only the new ones are unseen.
  const marks = people.flatMap((person) =>
    shared
      .filter((row) => audiencesOf(person).includes(row.userId) && row.createdAt >= person.createdAt)
      .map((row) => ({ userId: person.id, notificationId: row.id, read: 0 as const })),
  );
  const unseen = personal.filter((row) => row.read === 0);
  for (const batch of batchesOf(marks)) {
    const added = await db
      .insertInto('audienceMarks')
      .values(batch)
      .onConflict((stored) => stored.doNothing())
      .returningAll()
      .execute();
    unseen.push(
      ...added.map(({ userId, notificationId }) => ({ ...shared.find(({ id }) => id === notificationId)!, userId })),
    );
  }

  for (const { id, email } of people) {
    const isOff = (name: string) => silenced.some((row) => row.userId === id && row.kind === name);
    const theirs = unseen.filter((row) => row.userId === id && !isOff(row.kind));
    if (theirs.length === 0 || isOff('mail')) continue;
    const purpose = theirs.some(({ kind }) => kind === 'alert') ? 'alert' : 'unseen';
    await queueMail(tx, composeMail(tx, email, theirs), { purpose, userId: id, usefulUntil: tx.now() + USEFUL_MS });
  }
}

type Subject = Pick<NotificationRow, 'kind' | 'targetId'> & { userId?: string };

export const cancelMailJob = defineBatchJob<Subject & { madeBy: number }>({
  kind: 'cancelUnseenMail',
  label: 'Cancelling mail that is no longer needed',
  async runBatch({ db }, { madeBy, ...about }, cursor) {
    const isAbout = (row: ExpressionBuilder<Tables, 'notifications'>) => row.and(about).and('userId', '>', cursor);
    const people = db.selectFrom('notifications').select('userId').where(isAbout).orderBy('userId');
    const last = about.userId ? undefined : await people.offset(CANCELLED_PER_BATCH).limit(1).executeTakeFirst();
    await db
      .updateTable('notifications')
      .set({ mailAt: null })
      .where(isAbout)
      .$if(!!last, (rest) => rest.where('userId', '<=', last!.userId))
      .where('mailAt', 'is not', null)
      .where('createdAt', '<=', madeBy)
      .execute();
    return last ? { cursor: last.userId, done: CANCELLED_PER_BATCH } : null;
  },
});

/** Leaves these notifications unread, but no longer waiting to be e-mailed. */
export async function cancelMail(tx: Tx, about: Subject): Promise<void> {
  if (canMail(tx)) await cancelMailJob.start(tx, { payload: { ...about, madeBy: tx.now() } });
}

/** Mail that is still queued reaches neither a leaver nor whoever has their old address now. */
export const listeners = [peopleDisabled, addressesChanged].map((hook) =>
  hook.listen((tx, { userIds }) => cancelUnseenMail(tx, userIds)),
);

/** Two runs at once could split one person's notifications between two messages. */
const lockUnseenMail = (tx: Tx) => tx.lock('unseenMail');

export const personalMailJob: Job<null> = {
  kind: 'mailUnseen',
  label: 'Preparing mail about unseen notifications',
  priority: 'bulk',
  async run(tx) {
    await lockUnseenMail(tx);
    const due = await tx.db
      .selectFrom('notifications')
      .select('userId')
      .where('mailAt', '<=', tx.now())
      .where(({ not }) => not(isShared))
      .orderBy('mailAt')
      .limit(PEOPLE_PER_RUN)
      .execute();
    await mailUnseen(tx, [...new Set(due.map((row) => row.userId))]);
    if (due.length === PEOPLE_PER_RUN) await schedule(tx, personalMailJob, { key: newId(), payload: null });
  },
};

export const audienceMailJob: Job<{ id: string; afterUserId: string }> = {
  kind: 'mailUnseenAlert',
  label: 'Preparing mail about an unseen alert',
  priority: 'bulk',
  async run(tx, { id, afterUserId }) {
    await lockUnseenMail(tx);
    const shared = await tx.db
      .selectFrom('notifications')
      .select('userId as stream')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const department = shared.stream.slice(AUDIENCE_PREFIX.length);
    const people = await tx.db
      .selectFrom('users')
      .select('id')
      .$if(department !== '', (everyone) => everyone.where('department', '=', department))
      .where('id', '>', afterUserId)
      .orderBy('id')
      .limit(PEOPLE_PER_RUN)
      .execute();
    await mailUnseen(
      tx,
      people.map((person) => person.id),
    );
    if (people.length === PEOPLE_PER_RUN)
      await schedule(tx, audienceMailJob, { key: id, payload: { id, afterUserId: people.at(-1)!.id } });
    else await tx.db.updateTable('notifications').set({ mailAt: null }).where('id', '=', id).execute();
  },
};
