import { PRIORITY_RANKS, showsFinished } from '@muster/contract';
import type { Page, PageQuery, RouteAnswer, Task, TaskSection, trackingRoutes, ZonedView } from '@muster/contract';
import { sql, type RawBuilder } from 'kysely';
import { DateTime } from 'luxon';
import { fetchPage, inBatches, isoTime, type Scope } from '../platform';
import { NO_DUE, presentTasks, type TaskRow } from '../tasks';
import { countWhere, moment, queryView } from './views';

type Item = ReturnType<typeof queryView>['item'];

const priorityRank = sql`case task.priority ${sql.join(
  Object.entries(PRIORITY_RANKS).map(([priority, rank]) => sql`when ${sql.lit(priority)} then ${sql.lit(rank)}`),
  sql` `,
)} end`;

interface Order {
  keys(item: Item): Record<string, RawBuilder<unknown>>;
  direction?: 'desc';
  withTask?: true;
}

const ORDERS: Record<NonNullable<ZonedView['sort']> | 'finished', Order> = {
  due: { keys: (item) => ({ dueAt: item('dueAt') }) },
  priority: { keys: (item) => ({ rank: priorityRank, dueAt: item('dueAt') }), withTask: true },
  title: { keys: () => ({ title: sql`lower(task.title)` }), withTask: true },
  newest: { keys: () => ({ createdAt: sql`task."createdAt"` }), direction: 'desc', withTask: true },
  finished: { keys: (item) => ({ completedAt: item('completedAt') }), direction: 'desc' },
};

/** Pages through the ids first, which an index can often give alone, and then reads only those tasks. */
export async function pageOfRows(scope: Scope, viewerId: string, view: ZonedView & PageQuery): Promise<Page<TaskRow>> {
  const order = ORDERS[view.sort ?? (view.status === 'done' ? 'finished' : 'due')];
  const { id, item, from } = queryView(scope, viewerId, view, order);
  const keys = Object.entries({ ...order.keys(item), id });
  const columns = sql.join(keys.map(([name, key]) => sql`${key} as ${sql.id(name)}`));
  // Always true of done tasks, but the index of finishing times is used only if the query says so.
  const finishedOnly = order === ORDERS.finished ? sql`and ${item('completedAt')} is not null` : sql``;
  const keyed = scope.db
    .selectFrom(sql<{ id: string }>`(select ${columns} ${from} ${finishedOnly})`.as('keyed'))
    .selectAll();
  const by = Object.fromEntries(
    keys.map(([name]) => [name, name === 'id' || name === 'title' ? 'text' : 'number'] as const),
  );
  const { items, next } = await fetchPage(keyed, { by, direction: order.direction }, view);
  const ids = items.map((key) => key.id);
  const rows = await inBatches(ids, (batch) =>
    scope.db.selectFrom('tasks').selectAll().where('id', 'in', batch).execute(),
  );
  const byId = new Map(rows.map((row) => [row.id, row]));
  return { items: ids.map((taskId) => byId.get(taskId)!), next };
}

export async function listTasks(scope: Scope, viewerId: string, view: ZonedView & PageQuery): Promise<Page<Task>> {
  const { items, next } = await pageOfRows(scope, viewerId, view);
  return { items: await presentTasks(scope, viewerId, items), next };
}

export async function countSections(
  scope: Scope,
  viewerId: string,
  view: ZonedView,
): Promise<RouteAnswer<typeof trackingRoutes.counts>> {
  const { item, from } = queryView(scope, viewerId, view);
  const dueAt = item('dueAt');
  const now = moment(scope.now());
  const today = DateTime.fromMillis(scope.now(), { zone: view.timeZone }).endOf('day');
  const comingBy = (day: DateTime) =>
    countWhere(
      sql`${dueAt} >= ${now} and coalesce(${item('dueDate')} <= ${day.toISODate()}, ${dueAt} <= ${moment(day.toMillis())})`,
    );
  const { rows } = await sql<Record<TaskSection, number> & { nextDue: number | null }>`
    select ${countWhere(sql`${dueAt} < ${now}`)} as overdue, ${comingBy(today)} as today,
      ${comingBy(today.plus({ days: 7 }))} as week,
      ${countWhere(sql`${dueAt} >= ${now} and ${dueAt} < ${sql.lit(NO_DUE)}`)} as later,
      ${countWhere(sql`${dueAt} = ${sql.lit(NO_DUE)}`)} as "none",
      min(${dueAt}) filter (where ${dueAt} >= ${now}) as "nextDue"
    ${from}`.execute(scope.db);
  const { nextDue, ...upTo } = rows[0]!;
  return {
    sections: { ...upTo, week: upTo.week - upTo.today, later: upTo.later - upTo.week },
    validUntil: isoTime(Math.min(today.toMillis(), nextDue ?? NO_DUE)),
  };
}

export async function countDays(scope: Scope, viewerId: string, { month, ...view }: ZonedView & { month: string }) {
  const first = DateTime.fromISO(`${month}-01`, { zone: view.timeZone });
  const days = Array.from({ length: first.daysInMonth! }, (_, at) => first.plus({ days: at }));
  const [dueFrom, dueTo] = [days[0]!.toISODate()!, days.at(-1)!.toISODate()!];
  const { item, from } = queryView(scope, viewerId, {
    ...view,
    dueFrom: view.dueFrom && view.dueFrom > dueFrom ? view.dueFrom : dueFrom,
    dueTo: view.dueTo && view.dueTo < dueTo ? view.dueTo : dueTo,
  });
  const localDay = sql.join(
    days.map((day) => sql`when ${item('dueAt')} <= ${day.endOf('day').toMillis()} then ${day.toISODate()}`),
    sql` `,
  );
  const overdue = showsFinished(view) ? sql`0` : countWhere(sql`${item('dueAt')} < ${scope.now()}`);
  const { rows } = await sql<{ day: string; due: number; overdue: number }>`
    select coalesce(${item('dueDate')}, case ${localDay} end) as "day", count(*) as due, ${overdue} as overdue
    ${from} group by 1 order by 1`.execute(scope.db);
  return rows;
}
