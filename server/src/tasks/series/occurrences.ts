import { isUnfinished, MINUTE, shiftDay } from '@muster/contract';
import { loadGroups, lockGroups, rolesIn } from '../../groups';
import { newId, schedule, SYSTEM, unschedule, type Job, type Tx } from '../../platform';
import { lockTask } from '../access';
import { changedAspects } from '../actions/origin';
import { insertTask, saveDeletion, taskSaved } from '../actions/save';
import { saveStatus } from '../actions/status';
import { dueDayOf, dueOn, localDay } from '../dueTimes';
import { isActivePerson, partsOf } from '../queries/parts';
import { blankTask, repeatOf } from '../rows';
import { NO_DUE, type TaskRow } from '../tables';
import { firstDue, firstSlotFrom, slotsFrom, type Slot } from './schedule';

const MISSED_PER_RUN = 10;
/** An occurrence is made just after the one before it falls due, which may be the very time of its own reminder. */
const REMINDER_GRACE_MS = 10 * MINUTE;

export const ASSIGNEE_COLUMNS = ['assigneeUserId', 'assigneeGroupId', 'groupMode'] as const;
export const CONTENT_COLUMNS = [
  'title',
  'description',
  'priority',
  'checklist',
  'reminderMinutes',
  'checkedBy',
] as const;
const OTHER_COLUMNS = ['creatorId', 'creatorName', 'dueAt', 'dueDate', 'timeZone', 'repeat'] as const;
const PATTERN_COLUMNS = [...ASSIGNEE_COLUMNS, ...CONTENT_COLUMNS, ...OTHER_COLUMNS];
export type Pattern = Pick<TaskRow, (typeof PATTERN_COLUMNS)[number]>;

export const pickColumns = (task: Pattern, columns: readonly (keyof Pattern)[]): Partial<Pattern> =>
  Object.fromEntries(columns.map((column) => [column, task[column]]));

export interface Series {
  id: string;
  pattern: Pattern;
  stoppedBy: string | null;
}

/** The caller has locked one of its occurrences, or calls `lockSeries`. */
export async function loadSeries({ db }: Tx, id: string): Promise<Series> {
  const series = await db.selectFrom('taskSeries').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  return { ...series, pattern: JSON.parse(series.pattern) };
}

async function lockSeries(tx: Tx, id: string): Promise<Series> {
  const { assigneeGroupId } = (await loadSeries(tx, id)).pattern;
  if (assigneeGroupId) await lockGroups(tx, assigneeGroupId);
  await tx.lock(`taskSeries:${id}`);
  return loadSeries(tx, id);
}

export async function storeSeries({ db }: Tx, { id, pattern, stoppedBy }: Series): Promise<void> {
  const columns = { pattern: JSON.stringify(pattern), stoppedBy };
  await db
    .insertInto('taskSeries')
    .values({ id, ...columns })
    .onConflict((stored) => stored.column('id').doUpdateSet(columns))
    .execute();
}

/** Null while the series is stopped. */
export const activeRepeat = ({ pattern, stoppedBy }: Series) => (stoppedBy ? null : repeatOf(pattern));

export const occurrencesOf = ({ db }: Tx, seriesId: string) =>
  db.selectFrom('tasks').where('seriesId', '=', seriesId).orderBy('slot');

/** Returns the task as the first occurrence of a new series. Call `alignSeries` once it is stored. */
export async function startSeries(tx: Tx, draft: TaskRow): Promise<TaskRow> {
  const due = firstDue(draft, repeatOf(draft)!);
  const task = { ...draft, ...(isUnfinished(draft.status) && due), seriesId: newId() };
  const pattern = pickColumns({ ...task, ...due }, PATTERN_COLUMNS) as Pattern;
  await storeSeries(tx, { id: task.seriesId, pattern, stoppedBy: null });
  return { ...task, slot: dueDayOf(task) };
}

/** Whoever the series names, unless they have gone: then its group, whoever took over the last one, or its creator. */
async function nextAssignee(tx: Tx, { id, pattern }: Series): Promise<string | null> {
  const { assigneeUserId, assigneeGroupId } = pattern;
  if (!assigneeUserId) return null;
  if (assigneeGroupId) return (await rolesIn(tx, assigneeGroupId, [assigneeUserId])).size > 0 ? assigneeUserId : null;
  if (await isActivePerson(tx, assigneeUserId)) return assigneeUserId;
  const latestFirst = occurrencesOf(tx, id).clearOrderBy().orderBy('slot', 'desc').where('slot', 'is not', null);
  const successorId = (await latestFirst.select('assigneeUserId').limit(1).executeTakeFirst())?.assigneeUserId;
  if (successorId && (await isActivePerson(tx, successorId))) return successorId;
  return pattern.creatorName ? assigneeUserId : pattern.creatorId;
}

/** The schedule runs on meanwhile, so the series resumes if the group is restored. */
const isInArchivedGroup = async (tx: Tx, { assigneeGroupId: id }: Pattern) =>
  id !== null && (await loadGroups(tx, [id])).get(id)!.archived === 1;

async function addOccurrence(tx: Tx, series: Series, slot: Slot): Promise<void> {
  const draft: TaskRow = {
    ...blankTask(newId(), series.pattern.creatorId, tx.now()),
    ...series.pattern,
    ...slot,
    seriesId: series.id,
    assigneeUserId: await nextAssignee(tx, series),
    remindersFrom: tx.now() - REMINDER_GRACE_MS,
  };
  await insertTask(tx, draft, { actor: SYSTEM });
}

/** Whether anyone has done anything with it that would be lost with it. */
export async function hasWork(tx: Tx, task: TaskRow): Promise<boolean> {
  if (task.status !== 'open' || task.commentCount > 0 || task.attachments !== '[]') return true;
  if ('status' in JSON.parse(task.fieldVersions)) return true;
  const answers = tx.db.selectFrom('taskAnswers').select('taskId').where('taskId', '=', task.id);
  const started = partsOf(tx, task.id).select('taskId').where('fieldVersions', '!=', '{}');
  const finished = partsOf(tx, task.id).select('taskId').where('status', '!=', 'open');
  return (await answers.unionAll(started).unionAll(finished).limit(1).execute()).length > 0;
}

/** Takes back an occurrence that should not be there yet, or any more, and frees its slot. */
export const withdrawOccurrence = (tx: Tx, task: TaskRow) =>
  saveDeletion(tx, task, { actor: SYSTEM, quiet: true }, { seriesId: null, slot: null, repeat: null });

async function isAsMade(tx: Tx, { pattern }: Series, task: TaskRow): Promise<boolean> {
  const made = { ...task, ...pattern, ...dueOn(pattern, task.slot!), repeat: task.repeat };
  return changedAspects(made, task).length === 0 && !(await hasWork(tx, task));
}

/**
 * Makes sure that the series has one occurrence to come: that of its first slot that is neither past nor already
 * finished or skipped. Slots that passed while the server was down stay empty.
 */
export async function alignSeries(tx: Tx, seriesId: string): Promise<void> {
  const series = await lockSeries(tx, seriesId);
  const { pattern } = series;
  const repeat = activeRepeat(series);
  if (!repeat) return unschedule(tx, seriesJob, seriesId);
  const today = localDay(tx.now(), pattern.timeZone);
  const made = await occurrencesOf(tx, seriesId).selectAll().where('slot', '>=', today).execute();
  const isAhead = (slot: string) => dueOn(pattern, slot).dueAt >= tx.now();
  const coming = made.filter((task) => task.listState === 'unfinished' && isAhead(task.slot!));

  let nextDueAt: number | undefined;
  for (const slot of slotsFrom(pattern, repeat, today)) {
    if (slot.dueAt < tx.now()) continue;
    nextDueAt ??= slot.dueAt;
    if (coming[0] && coming[0].slot! <= slot.slot) break;
    if (made.some((task) => task.slot === slot.slot)) continue;
    if (await isInArchivedGroup(tx, pattern)) break;
    await addOccurrence(tx, series, slot);
    return alignSeries(tx, seriesId);
  }
  // One that was made only because an earlier one was finished goes again when that is undone.
  for (const { id } of coming.slice(1)) {
    const task = await lockTask(tx, id);
    if (await isAsMade(tx, series, task)) await withdrawOccurrence(tx, task);
  }
  const dueAt = Math.min(nextDueAt ?? NO_DUE, coming[0] ? dueOn(pattern, coming[0].slot!).dueAt : NO_DUE);
  if (dueAt !== NO_DUE) await schedule(tx, seriesJob, { key: seriesId, payload: seriesId, runAt: dueAt + 1 });
}

/** Closes overdue occurrences whose next slot has fallen due. Says whether there may be more. */
async function closeMissed(tx: Tx, series: Series): Promise<boolean> {
  const repeat = activeRepeat(series);
  if (!repeat?.closeMissed) return false;
  const overdue = await occurrencesOf(tx, series.id)
    .select(['id', 'slot'])
    .where('slot', '<', localDay(tx.now(), series.pattern.timeZone))
    .where('listState', '=', 'unfinished')
    .where('dueAt', '<', tx.now())
    .limit(MISSED_PER_RUN)
    .execute();
  const missed = overdue.filter(
    ({ slot }) => (firstSlotFrom(series.pattern, repeat, shiftDay(slot!, 1))?.dueAt ?? NO_DUE) < tx.now(),
  );
  for (const { id } of missed) {
    await saveStatus(tx, await lockTask(tx, id), 'cancelled', { actor: SYSTEM, cause: 'missed', quiet: true });
  }
  return missed.length === MISSED_PER_RUN;
}

/** Runs as each slot falls due, whatever has become of that slot's occurrence. */
export const seriesJob: Job<string> = {
  kind: 'taskSeries',
  label: 'Repeating a task',
  async run(tx, seriesId) {
    const hasMore = await closeMissed(tx, await lockSeries(tx, seriesId));
    await (hasMore ? schedule(tx, seriesJob, { key: seriesId, payload: seriesId }) : alignSeries(tx, seriesId));
  },
};

export const followOccurrences = taskSaved.listen(async (tx, { before, after }) => {
  if (!before?.seriesId || !after.seriesId || after.cause === 'missed') return;
  if ((before.listState === 'unfinished') !== (after.listState === 'unfinished')) await alignSeries(tx, after.seriesId);
});
