import { TRACKED_WEEKS } from '@muster/contract';
import type { Page, PageQuery, TrackingFigures, TrackingScope, Workload } from '@muster/contract';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import { loadPersonRefs } from '../../directory';
import { accessGroup } from '../../groups';
import { fetchPage, isoTime, type Scope, type UserActor } from '../../platform';
import { countWhere, inScope } from './views';

const UNCLAIMED = '';
const NO_OUTCOMES = { couldNot: 0, missed: 0, waiting: 0, accepted: 0, sentBack: 0 };

/** Which tasks are tracked, and the Mondays on which the viewer's last weeks began. */
async function accessTracked(scope: Scope, actor: UserActor, tracked: TrackingScope) {
  if (tracked.filter === 'team' && tracked.groupId) await accessGroup(scope, actor, tracked.groupId);
  const thisWeek = DateTime.fromMillis(scope.now(), { zone: tracked.timeZone }).startOf('week');
  const mondays = Array.from({ length: TRACKED_WEEKS }, (_, at) => thisWeek.minus({ weeks: TRACKED_WEEKS - 1 - at }));
  const since = mondays[0]!.toMillis();
  const tasks = sql`from tasks as task where ${inScope(actor.id, tracked)}`;
  return {
    mondays,
    since,
    tasks,
    unfinished: sql`${tasks} and "listState" = 'unfinished'`,
    done: sql`${tasks} and "listState" = 'done' and "completedAt" >= ${since}`,
  };
}

export async function countFigures(scope: Scope, actor: UserActor, tracked: TrackingScope): Promise<TrackingFigures> {
  const { mondays, unfinished, done } = await accessTracked(scope, actor, tracked);
  const week = sql.join(
    mondays.map((monday, at) => sql`when "completedAt" >= ${monday.toMillis()} then ${sql.lit(at)}`).reverse(),
    sql` `,
  );
  const [current, finished] = await Promise.all([
    sql<{ open: number; overdue: number }>`
      select count(*) as "open", ${countWhere(sql`"dueAt" < ${scope.now()}`)} as overdue ${unfinished}`.execute(
      scope.db,
    ),
    sql<{ week: number; onTime: number; late: number }>`
      select case ${week} end as week, ${countWhere(sql`"completedAt" <= "dueAt"`)} as "onTime",
        ${countWhere(sql`"completedAt" > "dueAt"`)} as late ${done} group by 1`.execute(scope.db),
  ]);
  return {
    ...NO_OUTCOMES,
    ...current.rows[0]!,
    weeks: mondays.map((monday, at) => {
      const { onTime = 0, late = 0 } = finished.rows.find((row) => row.week === at) ?? {};
      return { day: monday.toISODate()!, from: isoTime(monday.toMillis()), onTime, late };
    }),
  };
}

/** An `everyone` task counts once for each of its members, by their own part. */
export async function listWorkloads(
  scope: Scope,
  actor: UserActor,
  query: TrackingScope & PageQuery,
): Promise<Page<Workload>> {
  const { since, tasks, unfinished, done } = await accessTracked(scope, actor, query);
  const assignee = sql`coalesce("assigneeUserId", ${sql.lit(UNCLAIMED)})`;
  const single = sql`coalesce("groupMode", 'anyone') = 'anyone'`;
  const work = sql`
    select ${assignee} as id, "dueAt", cast(null as bigint) as "doneAt" ${unfinished} and ${single}
    union all select ${assignee}, "dueAt", "completedAt" ${done} and ${single}
    union all select "assigneeId", "dueAt", case when "listState" = 'done' then "completedAt" end from "taskParts"
      where "taskId" in (select id ${tasks} and "groupMode" = 'everyone' and ("listState" = 'unfinished' or "updatedAt" >= ${since}))
        and ("listState" = 'unfinished' or ("listState" = 'done' and "completedAt" >= ${since}))`;
  const totals = sql<Omit<Workload, 'person'> & { id: string }>`(
    select id, ${countWhere(sql`"doneAt" is null`)} as "open",
      ${countWhere(sql`"doneAt" is null and "dueAt" < ${scope.now()}`)} as overdue,
      ${countWhere(sql`"doneAt" <= "dueAt"`)} as "onTime", ${countWhere(sql`"doneAt" > "dueAt"`)} as late
    from (${work}) as "work" group by id)`;
  const { items, next } = await fetchPage(
    scope.db.selectFrom(totals.as('totals')).selectAll(),
    { by: { overdue: 'number', open: 'number', id: 'text' }, direction: 'desc' },
    query,
  );
  const person = await loadPersonRefs(
    scope,
    items.map(({ id }) => id),
  );
  return {
    items: items.map(({ id, ...counts }) => ({
      person: id === UNCLAIMED ? null : person(id),
      ...NO_OUTCOMES,
      ...counts,
    })),
    next,
  };
}
