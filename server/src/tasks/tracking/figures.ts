import { TRACKED_WEEKS } from '@muster/contract';
import type { Page, PageQuery, TrackingFigures, TrackingScope, Workload } from '@muster/contract';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import { loadPersonRefs } from '../../directory';
import { accessGroup } from '../../groups';
import { yieldingBatches, invalid, isInList, isoTime, type Scope, type UserActor } from '../../platform';
import { COUNTED_STATES } from '../rows';
import type { ListState, TaskRow } from '../tables';
import { countWhere, inScope, stateList } from './views';

const UNCLAIMED = '';
/** The people table reads about this many parts before it lets other requests run. */
const PARTS_PER_READ = 10_000;

/** Which tasks are tracked, and the Mondays on which the viewer's last weeks began. */
async function accessTracked(scope: Scope, actor: UserActor, tracked: TrackingScope) {
  if (tracked.filter === 'team' && tracked.groupId) await accessGroup(scope, actor, tracked.groupId);
  const thisWeek = DateTime.fromMillis(scope.now(), { zone: tracked.timeZone }).startOf('week');
  const mondays = Array.from({ length: TRACKED_WEEKS }, (_, at) => thisWeek.minus({ weeks: TRACKED_WEEKS - 1 - at }));
  const since = mondays[0]!.toMillis();
  const tasks = sql`from tasks as task where ${inScope(actor.id, tracked)}`;
  const inStates = (...states: ListState[]) => sql`${tasks} and "listState" in ${stateList(states)}`;
  return {
    mondays,
    since,
    unfinished: inStates('unfinished'),
    finished: sql`${inStates('done', 'couldNot', 'missed')} and "completedAt" >= ${since}`,
    inReview: sql`${inStates(...COUNTED_STATES)} and review is not null and review in ('waiting', 'sentBack')`,
  };
}

/** The figures as columns of a query on tasks or on parts, which name their state alike. */
function figureColumns(now: number, since: number) {
  const is = (state: ListState) => sql`"listState" = ${sql.lit(state)}`;
  const lately = (state: ListState) => sql`${is(state)} and "completedAt" >= ${since}`;
  const conditions = {
    open: is('unfinished'),
    overdue: sql`${is('unfinished')} and "dueAt" < ${now}`,
    onTime: sql`${lately('done')} and "completedAt" <= "dueAt"`,
    late: sql`${lately('done')} and "completedAt" > "dueAt"`,
    couldNot: lately('couldNot'),
    missed: lately('missed'),
    accepted: sql`review = 'accepted' and "completedAt" >= ${since}`,
    waiting: sql`review = 'waiting'`,
    sentBack: sql`review = 'sentBack'`,
  } satisfies Record<keyof Figures, unknown>;
  return (...names: (keyof Figures)[]) =>
    sql.join(names.map((name) => sql`${countWhere(conditions[name])} as ${sql.id(name)}`));
}

type Figures = Omit<Workload, 'person'>;
const FIGURES = ['open', 'overdue', 'onTime', 'late', 'couldNot', 'missed', 'accepted', 'waiting', 'sentBack'] as const;

const noFigures = () => Object.fromEntries(FIGURES.map((name) => [name, 0])) as Figures;

function addTo(total: Figures, row: Partial<Figures>): Figures {
  for (const name of FIGURES) total[name] += row[name] ?? 0;
  return total;
}

export async function countFigures(scope: Scope, actor: UserActor, tracked: TrackingScope): Promise<TrackingFigures> {
  const { mondays, since, unfinished, finished, inReview } = await accessTracked(scope, actor, tracked);
  const count = figureColumns(scope.now(), since);
  const week = sql.join(
    mondays.map((monday, at) => sql`when "completedAt" >= ${monday.toMillis()} then ${sql.lit(at)}`).reverse(),
    sql` `,
  );
  const results = await Promise.all(
    [
      sql`select ${count('open', 'overdue')} ${unfinished}`,
      sql`select ${count('waiting', 'sentBack')} ${inReview}`,
      sql`select case ${week} end as week, ${count('onTime', 'late', 'couldNot', 'missed', 'accepted')} ${finished} group by 1`,
    ].map((query) => query.$castTo<Partial<Figures> & { week?: number }>().execute(scope.db)),
  );
  const rows = results.flatMap((result) => result.rows);
  const { onTime: _onTime, late: _late, ...totals } = rows.reduce(addTo, noFigures());
  return {
    ...totals,
    weeks: mondays.map((monday, at) => {
      const { onTime = 0, late = 0 } = rows.find((row) => row.week === at) ?? {};
      return { day: monday.toISODate()!, from: isoTime(monday.toMillis()), onTime, late };
    }),
  };
}

/** Splits tasks into runs with about `PARTS_PER_READ` parts. */
function* runsOf(tasks: Pick<TaskRow, 'id' | 'partsTotal'>[]): Generator<string[]> {
  let [ids, size]: [string[], number] = [[], 0];
  for (const { id, partsTotal } of tasks) {
    ids.push(id);
    // Finding a task's parts costs about as much as reading a few more.
    size += partsTotal + 4;
    if (size < PARTS_PER_READ) continue;
    yield ids;
    [ids, size] = [[], 0];
  }
  if (ids.length > 0) yield ids;
}

/** Counts parts, so an `everyone` task counts once for each member, and a finish stays with whoever made it. */
export async function listWorkloads(
  scope: Scope,
  actor: UserActor,
  query: TrackingScope & PageQuery,
): Promise<Page<Workload>> {
  const start = Number(query.cursor ?? 0);
  if (!Number.isSafeInteger(start) || start < 0) throw invalid('This cursor does not belong to this list.', 'cursor');
  const { since, unfinished, finished, inReview } = await accessTracked(scope, actor, query);
  const selections = [unfinished, finished, inReview].map(
    (from) => sql`select id, "partsTotal", "assigneeGroupId" ${from}`,
  );
  const { rows: tasks } = await sql<TaskRow>`${sql.join(selections, sql` union `)}`.execute(scope.db);
  const groupIds = new Set(tasks.map((task) => task.assigneeGroupId));

  const count = figureColumns(scope.now(), since);
  const totals = new Map<string, Figures>();
  for await (const [ids] of yieldingBatches([...runsOf(tasks)], 1)) {
    const { rows } = await sql<
      Figures & { id: string }
    >`select "assigneeId" as id, ${count(...FIGURES)} from "taskParts"
      where ${isInList(scope.db, 'taskId', ids!)} and "listState" in ${stateList(COUNTED_STATES)} group by 1`.execute(
      scope.db,
    );
    for (const row of rows) {
      const id = groupIds.has(row.id) ? UNCLAIMED : row.id;
      totals.set(id, addTo(totals.get(id) ?? noFigures(), row));
    }
  }

  const ranked = [...totals]
    .filter(([, figures]) => Object.values(figures).some(Boolean))
    .sort(([idA, a], [idB, b]) => b.overdue - a.overdue || b.open - a.open || (idA < idB ? 1 : -1));
  const page = ranked.slice(start, start + query.limit);
  const person = await loadPersonRefs(
    scope,
    page.map(([id]) => id),
  );
  return {
    items: page.map(([id, figures]) => ({ person: id === UNCLAIMED ? null : person(id), ...figures })),
    next: start + query.limit < ranked.length ? String(start + query.limit) : null,
  };
}
