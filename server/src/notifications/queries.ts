import { audienceStream, MAX_UNREAD_COUNTED, NOTIFICATION_SWITCHES } from '@muster/contract';
import type { Notification, NotificationSwitch, NotificationSwitches, PageQuery } from '@muster/contract';
import { sql } from 'kysely';
import { fetchPage, inBatches, precompile, type UserActor, type Db, type Flag, type Scope } from '../platform';
import { presentNotification } from './presenters';

const SHOWN = ['id', 'kind', 'targetType', 'targetId', 'title', 'body', 'link', 'createdAt'] as const;

export const audiencesOf = ({ department }: { department: string }) => [
  ...new Set([audienceStream(), audienceStream(department)]),
];

type Reader = { userId: string; department: string };
const asReader = (actor: UserActor): Reader => ({ userId: actor.id, department: audienceStream(actor.department) });

/** What a person's audiences have been told since their account was made, in the kinds that they have switched on. */
const sharedWith = (db: Db, { userId, department }: Reader) =>
  db
    .selectFrom('notifications')
    .select(SHOWN)
    .select(
      sql<Flag>`cast(coalesce((select m."read" from "audienceMarks" m
        where m."userId" = ${userId} and m."notificationId" = notifications.id), 0) as integer)`.as('read'),
    )
    .where('userId', 'in', [audienceStream(), department])
    .where('createdAt', '>=', db.selectFrom('users').select('createdAt').where('id', '=', userId))
    .where(
      'kind',
      'not in',
      db
        .selectFrom('silencedKinds')
        .select('kind')
        .where('userId', '=', userId)
        .$castTo<{ kind: Notification['kind'] }>(),
    );

/**
 * A union, so that a page is read from the index instead of by sorting all that the person ever had.
 * SQLite does that only if both halves' columns have the same types, hence the cast above.
 */
const inboxOf = (db: Db, reader: Reader) =>
  db.selectFrom(
    db
      .selectFrom('notifications')
      .select(SHOWN)
      .select('read')
      .where('userId', '=', reader.userId)
      .unionAll(sharedWith(db, reader))
      .as('inbox'),
  );

export async function listNotifications({ db }: Scope, actor: UserActor, query: PageQuery) {
  const page = await fetchPage(
    inboxOf(db, asReader(actor)).selectAll(),
    { by: { createdAt: 'number', id: 'text' }, direction: 'desc' },
    query,
  );
  return { ...page, items: page.items.map((row) => presentNotification(row, actor.id)) };
}

export async function loadNotifications({ db }: Scope, actor: UserActor, ids: string[]) {
  const rows = await inBatches(ids, (batch) =>
    inboxOf(db, asReader(actor)).selectAll().where('id', 'in', batch).execute(),
  );
  const found = new Map(rows.map((row) => [row.id, presentNotification(row, actor.id)]));
  return ids.map((id) => found.get(id) ?? { id, removed: true as const });
}

export async function listUnread({ db }: Scope, actor: UserActor) {
  const rows = await inboxOf(db, asReader(actor))
    .select(['id', 'targetId', 'link', 'createdAt'])
    .where('read', '=', sql.lit(0))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(MAX_UNREAD_COUNTED))
    .execute();
  return { count: rows.length, items: rows.map(({ id, targetId, link }) => ({ id, targetId, link })) };
}

export const unreadShared = ({ db }: Scope, actor: UserActor) =>
  db
    .selectFrom(sharedWith(db, asReader(actor)).as('shared'))
    .selectAll()
    .where('read', '=', 0);

export async function readSwitches({ db }: Scope, actor: UserActor): Promise<NotificationSwitches> {
  const silenced = await db.selectFrom('silencedKinds').select('kind').where('userId', '=', actor.id).execute();
  const switches = NOTIFICATION_SWITCHES.map((name) => [name, !silenced.some((row) => row.kind === name)]);
  return Object.fromEntries(switches);
}

// Precompiled because creating a task notifies its assignee.
const selectSilenced = precompile((db, { userIds, name }: { userIds: string[]; name: NotificationSwitch }) =>
  db.selectFrom('silencedKinds').select('userId').where('kind', '=', name).where('userId', 'in', userIds),
);

/** Who among these people has turned a switch off. */
export async function whoSilenced({ db }: Scope, userIds: string[], name: NotificationSwitch) {
  const rows = await inBatches(userIds, (ids) => selectSilenced(db, { userIds: ids, name }));
  return new Set(rows.map((row) => row.userId));
}
