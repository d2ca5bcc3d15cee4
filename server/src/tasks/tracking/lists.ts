import {
  pageQuery,
  personShownIn,
  PRIORITY_RANKS,
  showsFinished,
  sortOf,
  taskFilterSchema,
  TITLES_PER_DAY,
} from '@muster/contract';
import type {
  DueDay,
  Page,
  PageQuery,
  RouteAnswer,
  Task,
  TaskSection,
  trackingRoutes,
  ZonedView,
} from '@muster/contract';
import { sql, type RawBuilder } from 'kysely';
import { DateTime } from 'luxon';
import { fetchPage, isoTime, precompilePage, type Db, type Scope } from '../../platform';
import { loadTasks } from '../access';
import { presentTasks } from '../presenters';
import type { Onlooker } from '../publications/oversight';
import { NO_DUE, type TaskRow } from '../tables';
import { countWhere, moment, queryView } from './views';

const USUAL_PAGE_SIZE = pageQuery.parse({}).limit;

const rankOf = (priority: RawBuilder<unknown>) =>
  sql`case ${priority} ${sql.join(
    Object.entries(PRIORITY_RANKS).map(([name, rank]) => sql`when ${sql.lit(name)} then ${sql.lit(rank)}`),
    sql` `,
  )} end`;

interface Order {
  keys(columns: ReturnType<typeof queryView>): Record<string, RawBuilder<unknown>>;
  direction?: 'desc';
}

const ORDERS: Record<ReturnType<typeof sortOf>, Order> = {
  due: { keys: ({ item }) => ({ dueAt: item('dueAt') }) },
  priority: { keys: ({ item, fact }) => ({ rank: rankOf(fact('priority')), dueAt: item('dueAt') }) },
  title: { keys: ({ fact }) => ({ title: fact('sortTitle') }) },
  newest: { keys: ({ fact }) => ({ createdAt: fact('createdAt') }), direction: 'desc' },
  finished: { keys: ({ item }) => ({ completedAt: item('completedAt') }), direction: 'desc' },
};

/** The top of each list as it first opens, which is most of what is ever asked for, in one prepared query. */
const OPENING_PAGES = new Map(
  taskFilterSchema.options.map((filter) => [
    filter,
    precompilePage(
      (db: Db, { viewerId }: { viewerId: string }) => {
        const { id, item, from } = queryView(viewerId, { filter, timeZone: 'UTC' }, 0);
        const top = sql<string>`(select ${id} ${from} order by ${item('dueAt')}, ${id} limit ${sql.lit(USUAL_PAGE_SIZE + 1)})`;
        return db.selectFrom('tasks').selectAll().where('id', 'in', top);
      },
      { by: { dueAt: 'number', id: 'text' } },
    ),
  ]),
);

const isOpeningPage = ({ filter: _filter, timeZone: _zone, limit, ...narrowing }: ZonedView & PageQuery) =>
  limit === USUAL_PAGE_SIZE && !Object.values(narrowing).some(Boolean);

/** Pages through the ids first, which an index can often give alone, and then reads only those tasks. */
export async function pageOfRows(scope: Scope, viewerId: string, view: ZonedView & PageQuery): Promise<Page<TaskRow>> {
  if (isOpeningPage(view)) return OPENING_PAGES.get(view.filter)!(scope.db, { viewerId }, view);
  const order = ORDERS[sortOf(view)];
  const source = queryView(viewerId, view, scope.now());
  const { id, item, from } = source;
  const keys = Object.entries({ ...order.keys(source), id });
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
  const rows = await loadTasks(scope, ids);
  const byId = new Map(rows.map((row) => [row.id, row]));
  return { items: ids.map((taskId) => byId.get(taskId)!), next };
}

export async function listTasks(scope: Scope, viewer: Onlooker, view: ZonedView & PageQuery): Promise<Page<Task>> {
  const { items, next } = await pageOfRows(scope, viewer.id, view);
  const personId = view.filter === 'assigned' ? undefined : personShownIn(view, viewer.id);
  return { items: await presentTasks(scope, viewer, items, personId), next };
}

export async function countSections(
  scope: Scope,
  viewerId: string,
  view: ZonedView,
): Promise<RouteAnswer<typeof trackingRoutes.counts>> {
  const { item, from } = queryView(viewerId, view, scope.now());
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

export async function listDueDays(
  scope: Scope,
  viewerId: string,
  { month, ...view }: ZonedView & { month: string },
): Promise<DueDay[]> {
  const first = DateTime.fromISO(`${month}-01`, { zone: view.timeZone });
  const days = Array.from({ length: first.daysInMonth! }, (_, at) => first.plus({ days: at }));
  const [dueFrom, dueTo] = [days[0]!.toISODate()!, days.at(-1)!.toISODate()!];
  const inMonth = {
    ...view,
    dueFrom: view.dueFrom && view.dueFrom > dueFrom ? view.dueFrom : dueFrom,
    dueTo: view.dueTo && view.dueTo < dueTo ? view.dueTo : dueTo,
  };
  const { id, item, from } = queryView(viewerId, inMonth, scope.now());
  const localDay = sql.join(
    days.map((day) => sql`when ${item('dueAt')} <= ${day.endOf('day').toMillis()} then ${day.toISODate()}`),
    sql` `,
  );
  const overdueBefore = showsFinished(view) ? 0 : scope.now();
  const { rows } = await sql<Omit<DueDay, 'titles'> & { title: string }>`
    select "day", due, overdue, (select title from tasks where tasks.id = placed.id) as title from (
      select "day", id, row_number() over whole as place, count(*) over whole as due,
        ${countWhere(sql`"dueAt" < ${overdueBefore}`)} over whole as overdue
      from (select coalesce(${item('dueDate')}, case ${localDay} end) as "day", ${id} as id,
        ${item('dueAt')} as "dueAt" ${from}) as dated
      window whole as (partition by "day" order by "dueAt", id rows between unbounded preceding and unbounded following)
    ) as placed where place <= ${sql.lit(TITLES_PER_DAY)} order by "day", place`.execute(scope.db);
  const byDay = new Map<string, DueDay>();
  for (const { title, ...day } of rows)
    byDay.set(day.day, { ...day, titles: [...(byDay.get(day.day)?.titles ?? []), title] });
  return [...byDay.values()];
}
