import { publicationTotalsSchema, type PublicationTotals, type RollUpState } from '@muster/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { flag, precompile, type Tx } from '../../platform';
import { COUNTED_STATES, soleAssigneeOf } from '../rows';
import { SHARED, type TaskRow } from '../tables';
import { countWhere, moment, stateList } from '../tracking/views';
import type { CopyRow, Tally } from './tables';

const isState = (state: string) => sql<SqlBool>`part."listState" = ${sql.lit(state)}`;
/** A part with a priority is a sole part, whose answers are the task's. */
const ANSWER_OWNER = sql`case when part.priority is null then part."assigneeId" else ${sql.lit(SHARED)} end`;
const OUT_OF_RANGE = sql<SqlBool>`exists (select 1 from "taskAnswers" as reading where reading."taskId" = part."taskId"
  and reading."ownerId" = ${ANSWER_OWNER} and reading."outOfRange" = 1)`;
const WAITING = sql<SqlBool>`(${isState('done')} and part.review = 'waiting')`;
const IN_TROUBLE = sql<SqlBool>`(part."listState" in ('couldNot', 'missed') or ${WAITING} or ${OUT_OF_RANGE})`;

/** What each count counts, as a condition on `taskParts`, named `part`. */
const COUNTS: Record<keyof Tally, RawBuilder<SqlBool>> = {
  total: sql`part."listState" in ${stateList(COUNTED_STATES)}`,
  done: isState('done'),
  late: sql`(${isState('done')} and part."completedAt" > part."dueAt")`,
  unfinished: isState('unfinished'),
  couldNot: isState('couldNot'),
  missed: isState('missed'),
  waiting: WAITING,
  outOfRange: OUT_OF_RANGE,
  attention: IN_TROUBLE,
  attentionIfOverdue: sql`(${isState('unfinished')} or ${IN_TROUBLE})`,
  departed: sql`part."removedAt" is not null`,
};

export const TALLY_NAMES = Object.keys(COUNTS) as (keyof Tally)[];
export const TALLY_COLUMNS = TALLY_NAMES.map((name) => countWhere(COUNTS[name]).as(name));
export const NOTHING_COUNTED = Object.fromEntries(TALLY_NAMES.map((name) => [name, 0])) as Tally;
export const IS_COUNTED = COUNTS.total;

/** The parts that a figure of the totals counts. */
export function countedBy(figure: keyof PublicationTotals, now: number): RawBuilder<SqlBool> {
  const isOverdue = sql<SqlBool>`(${COUNTS.unfinished} and part."dueAt" < ${moment(now)})`;
  if (figure === 'overdue') return isOverdue;
  if (figure === 'toDo') return sql`(${COUNTS.unfinished} and not ${isOverdue})`;
  return figure === 'attention' ? sql`(${isOverdue} or ${IN_TROUBLE})` : COUNTS[figure];
}

const FIGURES = publicationTotalsSchema.keyof().options;

export function totalsOf(tallies: (Tally & { dueAt: number })[], now: number): PublicationTotals {
  const totals = Object.fromEntries(FIGURES.map((figure) => [figure, 0])) as PublicationTotals;
  for (const tally of tallies) {
    const isOverdue = tally.dueAt < now;
    totals[isOverdue ? 'overdue' : 'toDo'] += tally.unfinished;
    totals.attention += isOverdue ? tally.attentionIfOverdue : tally.attention;
    for (const name of ['total', 'done', 'late', 'couldNot', 'missed', 'waiting', 'outOfRange'] as const) {
      totals[name] += tally[name];
    }
  }
  return totals;
}

/** The order in which lists put things, trouble first. */
export const TROUBLE_FIRST = ['overdue', 'missed', 'couldNot', 'outOfRange', 'waiting', 'toDo'] as const;

export const worstState = (totals: PublicationTotals): RollUpState =>
  (['overdue', 'missed', 'couldNot', 'toDo', 'late'] as const).find((state) => totals[state] > 0) ?? 'done';

const selectCopy = precompile((db, { taskId }: { taskId: string }) =>
  db.selectFrom('publicationCopies').selectAll().where('taskId', '=', taskId),
);

export const loadCopy = async ({ db }: Tx, taskId: string): Promise<CopyRow> => (await selectCopy(db, { taskId }))[0]!;

/** A site's own copy counts once, whoever had it before. */
const selectTally = precompile((db, { taskId, soleId }: { taskId: string; soleId: string }) =>
  db
    .selectFrom('taskParts as part')
    .select(TALLY_COLUMNS)
    .where('part.taskId', '=', taskId)
    .where(sql<SqlBool>`cast(${soleId} as text) in ('', part."assigneeId")`)
    .where(IS_COUNTED),
);

type Recount = Tally & Pick<CopyRow, 'taskId' | 'isPending' | 'dueAt' | 'changedAt'>;
const RECOUNTED = [...TALLY_NAMES, 'isPending', 'dueAt', 'changedAt'] as const;

const updateCopy = precompile((db, values: Recount) =>
  db
    .updateTable('publicationCopies')
    .set(Object.fromEntries(RECOUNTED.map((column) => [column, values[column]])))
    .where('taskId', '=', values.taskId),
);

/** Counts a locked copy's parts anew, in the transaction that changed them, so that its counts cannot drift. */
export async function recountCopy(tx: Tx, task: TaskRow): Promise<Tally> {
  const [tally] = await selectTally(tx.db, { taskId: task.id, soleId: soleAssigneeOf(task) ?? '' });
  const isPending = flag(task.listState === 'unfinished' || tally!.waiting > 0);
  await updateCopy(tx.db, { ...tally!, taskId: task.id, isPending, dueAt: task.dueAt, changedAt: tx.now() });
  return tally!;
}
