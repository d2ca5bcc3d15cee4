import { NOTIFICATION_KINDS, type Notification, type NotificationSwitches, type PageQuery } from '@muster/contract';
import { sql } from 'kysely';
import { fetchPage, inBatches, isoTime, type Actor, type Scope } from '../platform';
import type { NotificationRow } from './tables';

const MAX_COUNTED = 100;

export const presentNotification = ({ containerId: _, ...row }: NotificationRow): Notification => ({
  ...row,
  read: row.read === 1,
  createdAt: isoTime(row.createdAt),
});

const ownNotifications = ({ db }: Scope, actor: Actor) => db.selectFrom('notifications').where('userId', '=', actor.id);

export async function listNotifications(scope: Scope, actor: Actor, query: PageQuery) {
  const page = await fetchPage(
    ownNotifications(scope, actor).selectAll(),
    { by: { id: 'text' }, direction: 'desc' },
    query,
  );
  return { ...page, items: page.items.map(presentNotification) };
}

export async function loadNotifications(scope: Scope, actor: Actor, ids: string[]) {
  const rows = await inBatches(ids, (batch) =>
    ownNotifications(scope, actor).selectAll().where('id', 'in', batch).execute(),
  );
  const found = new Map(rows.map((row) => [row.id, presentNotification(row)]));
  return ids.map((id) => found.get(id) ?? { id, removed: true as const });
}

export async function countUnreadNotifications(scope: Scope, actor: Actor): Promise<number> {
  const unread = ownNotifications(scope, actor).select('userId').where('read', '=', sql.lit(0));
  return (await unread.limit(MAX_COUNTED).execute()).length;
}

export async function readSwitches({ db }: Scope, actor: Actor): Promise<NotificationSwitches> {
  const silenced = await db.selectFrom('silencedKinds').select('kind').where('userId', '=', actor.id).execute();
  const switches = NOTIFICATION_KINDS.map((kind) => [kind, !silenced.some((row) => row.kind === kind)]);
  return Object.fromEntries(switches);
}
