import type { TrackingFigures, TrackingScope, Workload } from '@muster/contract';
import { sql, type RawBuilder } from 'kysely';
import type { DateTime } from 'luxon';
import { accessGroup } from '../../groups';
import { isoTime, type Scope, type UserActor } from '../../platform';
import { publishedParts } from '../publications/tracked';
import { COUNTED_STATES } from '../rows';
import type { ListState } from '../tables';
import { periodOf, type Period } from './period';
import { countWhere, inScope, stateList } from './views';

const endedIn = ({ since, until }: Period) => sql`"completedAt" >= ${since} and "completedAt" < ${until}`;

/** The tracked tasks that the viewer created, or that their groups have. */
export async function accessTracked(
  scope: Scope,
  actor: UserActor,
  filter: 'created' | 'team',
  groupId: string | undefined,
  period: Period,
) {
  if (filter === 'team' && groupId) await accessGroup(scope, actor, groupId);
  const tasks = sql`from tasks as task where ${inScope(actor.id, { filter, groupId })}`;
  const inStates = (...states: ListState[]) => sql`${tasks} and "listState" in ${stateList(states)}`;
  return {
    unfinished: inStates('unfinished'),
    finished: sql`${inStates('done', 'couldNot', 'missed')} and ${endedIn(period)}`,
    inReview: sql`${inStates(...COUNTED_STATES)} and review is not null and review in ('waiting', 'sentBack')`,
  };
}

/** The figures as columns of a query on tasks or on parts, which name their state alike. */
export function figureColumns(now: number, period: Period) {
  const is = (state: ListState) => sql`"listState" = ${sql.lit(state)}`;
  const lately = (state: ListState) => sql`${is(state)} and ${endedIn(period)}`;
  const conditions = {
    open: is('unfinished'),
    overdue: sql`${is('unfinished')} and "dueAt" < ${now}`,
    onTime: sql`${lately('done')} and "completedAt" <= "dueAt"`,
    late: sql`${lately('done')} and "completedAt" > "dueAt"`,
    couldNot: lately('couldNot'),
    missed: lately('missed'),
    accepted: sql`review = 'accepted' and ${endedIn(period)}`,
    waiting: sql`review = 'waiting'`,
    sentBack: sql`review = 'sentBack'`,
  } satisfies Record<keyof Figures, unknown>;
  return (...names: (keyof Figures)[]) =>
    sql.join(names.map((name) => sql`${countWhere(conditions[name])} as ${sql.id(name)}`));
}

export type Figures = Omit<Workload, 'person' | 'place'>;
export const FIGURES = [
  'open',
  'overdue',
  'onTime',
  'late',
  'couldNot',
  'missed',
  'accepted',
  'waiting',
  'sentBack',
] as const;

export const noFigures = () => Object.fromEntries(FIGURES.map((name) => [name, 0])) as Figures;

export function addTo(total: Figures, row: Partial<Figures>): Figures {
  for (const name of FIGURES) total[name] += row[name] ?? 0;
  return total;
}

export async function countFigures(scope: Scope, actor: UserActor, tracked: TrackingScope): Promise<TrackingFigures> {
  const period = periodOf(tracked, scope.now());
  const count = figureColumns(scope.now(), period);
  // Finishes are counted by the finest span that is shown, and a week is then the sum of its days.
  const spans = period.days.length > 0 ? period.days : period.weeks;
  const span = sql.join(
    spans.map((start, at) => sql`when "completedAt" >= ${start.toMillis()} then ${sql.lit(at)}`).reverse(),
    sql` `,
  );
  const rows: (Partial<Figures> & { span?: number })[] = [];
  const read = async (query: RawBuilder<(typeof rows)[number]>) => rows.push(...(await query.execute(scope.db)).rows);
  if (tracked.filter === 'published') {
    for await (const { parts } of publishedParts(scope, actor, period))
      await read(sql`select case ${span} end as span, ${count(...FIGURES)} from "taskParts" where ${parts} group by 1`);
  } else {
    const { unfinished, finished, inReview } = await accessTracked(
      scope,
      actor,
      tracked.filter,
      tracked.groupId,
      period,
    );
    await Promise.all([
      read(sql`select ${count('open', 'overdue')} ${unfinished}`),
      read(sql`select ${count('waiting', 'sentBack')} ${inReview}`),
      read(
        sql`select case ${span} end as span, ${count('onTime', 'late', 'couldNot', 'missed', 'accepted')} ${finished} group by 1`,
      ),
    ]);
  }
  const finishesFrom = (starts: DateTime[]) =>
    starts.map((start, at) => {
      const isWithin = (time?: DateTime) => time && time >= start && +time < +(starts[at + 1] ?? period.until);
      const { onTime, late } = rows.filter((row) => isWithin(spans[row.span ?? -1])).reduce(addTo, noFigures());
      return { day: start.toISODate()!, from: isoTime(start.toMillis()), onTime, late };
    });
  const { onTime: _onTime, late: _late, ...totals } = rows.reduce(addTo, noFigures());
  return {
    ...totals,
    weeks: finishesFrom(period.weeks),
    days: finishesFrom(period.days),
    until: isoTime(period.until),
  };
}
