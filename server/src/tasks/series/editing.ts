import { firstDayOf, isDayOf, isUnfinished, TASK_ASPECTS, type Repeat, type TaskFields } from '@muster/contract';
import { defineListJob, type Tx } from '../../platform';
import { lockTask, type AccessedTask, type NamedActor } from '../access';
import type { TaskEdit } from '../actions/fields';
import { changedAspects } from '../actions/origin';
import { saveTask } from '../actions/save';
import { saveStatus } from '../actions/status';
import { dueDayOf, dueOn } from '../dueTimes';
import { repeatOf } from '../rows';
import { NO_DUE, type TaskRow } from '../tables';
import {
  activeRepeat,
  alignSeries,
  ASSIGNEE_COLUMNS,
  CONTENT_COLUMNS,
  hasWork,
  loadSeries,
  occurrencesOf,
  pickColumns,
  storeSeries,
  withdrawOccurrence,
} from './occurrences';
import type { Pattern, Series } from './occurrences';
import { firstSlotFrom, lastMomentOf, movedRepeat } from './schedule';

interface SeriesChange {
  seriesId: string;
  actor: NamedActor;
  /** The columns that later occurrences take from the pattern. */
  columns: (keyof Pattern)[];
  isRetimed: boolean;
}

async function followSeries(tx: Tx, series: Series, task: TaskRow, { actor, columns, isRetimed }: SeriesChange) {
  const { pattern } = series;
  const repeat = activeRepeat(series);
  const due = dueOn(pattern, task.slot!);
  const isPastEnd = repeat !== null && due.dueAt > lastMomentOf(repeat, pattern.timeZone);
  const isOnSchedule = !repeat || firstSlotFrom(pattern, repeat, task.slot!)?.slot === task.slot;
  if (isPastEnd || (!isOnSchedule && task.dueAt >= tx.now())) {
    if (!(await hasWork(tx, task))) return withdrawOccurrence(tx, task);
    if (isPastEnd) return saveStatus(tx, task, 'cancelled', { actor, reason: 'The repeat now ends before this day.' });
  }
  const changes = { ...pickColumns(pattern, columns), ...(isRetimed && due), repeat: repeat && pattern.repeat };
  const aspects = changedAspects(task, { ...task, ...changes });
  if (aspects.length > 0) await saveTask(tx, task, changes, { actor, keepsWork: aspects.includes('assignee') });
}

export const seriesChangeJob = defineListJob<string, SeriesChange>({
  kind: 'taskSeriesChange',
  label: 'Changing the later occurrences of a task',
  batchSize: 5,
  async runBatch(tx, ids, change) {
    for (const id of ids) {
      const task = await lockTask(tx, id);
      if (task.listState !== 'unfinished' || task.seriesId !== change.seriesId) continue;
      await followSeries(tx, await loadSeries(tx, change.seriesId), task, change);
    }
  },
  finish: (tx, { seriesId }) => alignSeries(tx, seriesId),
});

/** Brings the unfinished occurrences after this one in line with the stored series. */
async function changeLater(tx: Tx, actor: NamedActor, task: TaskRow, change: Partial<SeriesChange> = {}) {
  const seriesId = task.seriesId!;
  const later = await occurrencesOf(tx, seriesId)
    .select('id')
    .where('slot', '>', task.slot ?? dueDayOf(task))
    .where('listState', '=', 'unfinished')
    .where('id', '!=', task.id)
    .execute();
  const by = { kind: actor.kind, id: actor.id, name: actor.name } as NamedActor;
  const payload = { seriesId, actor: by, columns: [], isRetimed: false, ...change };
  await seriesChangeJob.start(tx, { items: later.map(({ id }) => id), payload });
}

export async function stopSeries(tx: Tx, actor: NamedActor, deleted: TaskRow): Promise<void> {
  await storeSeries(tx, { ...(await loadSeries(tx, deleted.seriesId!)), stoppedBy: deleted.id });
  await changeLater(tx, actor, deleted);
}

export async function resumeSeries(tx: Tx, actor: NamedActor, restored: TaskRow): Promise<void> {
  const series = await loadSeries(tx, restored.seriesId!);
  if (series.stoppedBy !== restored.id || !restored.repeat) return;
  await storeSeries(tx, { ...series, stoppedBy: null });
  await changeLater(tx, actor, restored);
}

export async function transferSeries(tx: Tx, seriesId: string, creatorId: string): Promise<void> {
  const series = await loadSeries(tx, seriesId);
  await storeSeries(tx, { ...series, pattern: { ...series.pattern, creatorId } });
}

/** The fields to copy to the series: those in the request, or all of this occurrence's if its creator names none. */
function columnsForSeries({ before, changes }: OccurrenceEdit): (keyof Pattern)[] {
  if (changes.scope !== 'series') return [];
  const isNamed = (field: keyof TaskFields) => changes[field] !== undefined;
  if (!Object.values(TASK_ASPECTS).flat().some(isNamed)) return before.can.edit ? [...CONTENT_COLUMNS] : [];
  const assignee = ASSIGNEE_COLUMNS.some(isNamed) ? ([...ASSIGNEE_COLUMNS, 'checkedBy'] as const) : [];
  return [...CONTENT_COLUMNS.filter(isNamed), ...assignee];
}

const rhythmOf = (repeat: Repeat | null) =>
  repeat && [repeat.every, repeat.interval ?? 1, repeat.weekOfMonth, repeat.lastDayOfMonth ?? false].join();
const daysOf = (repeat: Repeat | null) =>
  `${rhythmOf(repeat)} ${repeat?.weekdays?.map((day) => day || 7).sort() ?? ''}`;

interface OccurrenceEdit {
  before: AccessedTask;
  wanted: TaskRow;
  changes: TaskEdit;
  save(task: TaskRow): Promise<TaskRow>;
}

/**
 * The schedule after an edit, and the edited occurrence's place in it. The anchor moves only when the day or the rhythm
 * is changed, so a new end date, a new time or a stop that is undone keeps the 31st and every other week.
 */
function rescheduled(tx: Tx, pattern: Pattern, { before, wanted, changes }: OccurrenceEdit) {
  const former = repeatOf(pattern);
  let repeat = (wanted.repeat !== before.repeat && repeatOf(wanted)) || former;
  const slot = before.slot ?? dueDayOf(before);
  if (!repeat) return { schedule: {}, placed: { slot }, isRetimed: false };

  const hasNewDays = daysOf(repeat) !== daysOf(former);
  const hasNewRhythm = rhythmOf(repeat) !== rhythmOf(former);
  const namesDue = changes.dueAt !== undefined || changes.dueDate !== undefined;
  const isRetimed = !former || (namesDue && wanted.dueAt !== NO_DUE && (changes.scope === 'series' || hasNewDays));
  const time = isRetimed ? wanted : pattern;
  let day = isRetimed || hasNewRhythm ? dueDayOf(wanted) : slot;
  if (day !== slot && !hasNewDays) repeat = movedRepeat(repeat, slot, day);
  const startsLater = hasNewDays && !isDayOf(repeat, day) && isUnfinished(wanted.status) && wanted.dueAt >= tx.now();
  if (startsLater) day = firstDayOf(repeat, day);

  const anchor = dueOn(time, day !== slot || hasNewRhythm ? day : dueDayOf(pattern));
  const schedule = { ...anchor, repeat: JSON.stringify(repeat) };
  const isRewritten = wanted.repeat !== null && daysOf(repeat) !== daysOf(repeatOf(wanted)) && day !== slot;
  const placed = { slot: day, ...(startsLater && dueOn(time, day)), ...(isRewritten && { repeat: schedule.repeat }) };
  return { schedule, placed, isRetimed };
}

/** An occurrence that moves takes the new day's slot, unless another that has been worked on is there. */
async function takeSlot(tx: Tx, task: TaskRow, slot: string): Promise<string | null> {
  const other = await occurrencesOf(tx, task.seriesId!).select('id').where('slot', '=', slot).executeTakeFirst();
  if (!other || other.id === task.id) return slot;
  const occupant = await lockTask(tx, other.id);
  if (occupant.listState !== 'unfinished' || (await hasWork(tx, occupant))) return task.slot;
  await withdrawOccurrence(tx, occupant);
  return slot;
}

/** Saves an edit, and carries it over to the series if it asks for that. A change of the repeat always does. */
export async function editOccurrence(tx: Tx, actor: NamedActor, edit: OccurrenceEdit): Promise<TaskRow> {
  const { before, wanted, changes, save } = edit;
  const isRepeatChanged = wanted.repeat !== before.repeat;
  if (changes.scope !== 'series' && !isRepeatChanged) return save(wanted);

  const series = await loadSeries(tx, before.seriesId!);
  const columns = columnsForSeries(edit);
  const { schedule, placed, isRetimed } = rescheduled(tx, series.pattern, edit);
  const stoppedBy = !isRepeatChanged ? series.stoppedBy : wanted.repeat ? null : before.id;
  const pattern = { ...series.pattern, ...pickColumns(wanted, columns), ...schedule };
  await storeSeries(tx, { ...series, pattern, stoppedBy });
  const after = await save({ ...wanted, ...placed, slot: await takeSlot(tx, before, placed.slot) });
  await changeLater(tx, actor, before, { columns, isRetimed });
  return after;
}
