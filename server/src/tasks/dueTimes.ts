import { ALL_DAY_REMINDER_HOUR, DAY, MINUTE, MINUTES_PER_DAY, shiftDay } from '@muster/contract';
import { DateTime } from 'luxon';
import { repeatOf } from './rows';
import { NO_DUE, type TaskRow } from './tables';

const MAX_REMEMBERED = 5000;
/** A task due sooner than this gets no reminder. */
const MIN_TIME_TO_REMIND = 2 * MINUTE;

export type Due = Pick<TaskRow, 'dueAt' | 'dueDate' | 'timeZone'>;

/** A time-zone look-up costs more than storing a task, and most tasks share a few days. */
const remembered = new Map<string, number>();
function momentOn(day: string, zone: string, name: string, pick: (start: DateTime) => DateTime): number {
  const key = `${day} ${zone} ${name}`;
  if (remembered.size > MAX_REMEMBERED) remembered.clear();
  if (!remembered.has(key)) remembered.set(key, pick(DateTime.fromISO(day, { zone })).toMillis());
  return remembered.get(key)!;
}

export const startOfDay = (day: string, zone: string) => momentOn(day, zone, 'start', (start) => start);
export const endOfDay = (day: string, zone: string) => momentOn(day, zone, 'end', (start) => start.endOf('day'));
const morningOf = (day: string, zone: string) =>
  momentOn(day, zone, 'morning', (start) => start.set({ hour: ALL_DAY_REMINDER_HOUR }));

export const localDay = (time: number, zone: string) => DateTime.fromMillis(time, { zone }).toISODate()!;
export const dueDayOf = (due: Due) => due.dueDate ?? localDay(due.dueAt, due.timeZone);

/** Due at the same local time, or all day, on another day. */
export function dueOn({ dueAt, dueDate, timeZone }: Due, day: string): Due {
  if (dueDate) return { dueAt: endOfDay(day, timeZone), dueDate: day, timeZone };
  const { hour, minute, second, millisecond } = DateTime.fromMillis(dueAt, { zone: timeZone });
  const local = DateTime.fromISO(day, { zone: timeZone }).set({ hour, minute, second, millisecond });
  return { dueAt: local.toMillis(), dueDate: null, timeZone };
}

export const opensAtOf = (task: TaskRow) =>
  repeatOf(task)?.notBeforeDay ? startOfDay(dueDayOf(task), task.timeZone) : null;

/**
 * When someone in this time zone is reminded. If the time asked for had passed when it was set, an all-day task reminds
 * on its own morning. Failing that, the reminder comes halfway to the due time.
 */
export function reminderTime(task: TaskRow, zone = task.timeZone): number | null {
  const { dueAt, dueDate, reminderMinutes, remindersFrom } = task;
  if (dueAt === NO_DUE || reminderMinutes === null) return null;
  const choices = dueDate
    ? [Math.floor(reminderMinutes / MINUTES_PER_DAY), 0]
        .map((daysBefore) => morningOf(shiftDay(dueDate, -daysBefore), zone))
        // Far to the west, the day is over in the task's zone before their morning.
        .map((morning) => (morning < dueAt ? morning : morning - DAY))
    : [dueAt - reminderMinutes * MINUTE];
  const halfway = dueAt - remindersFrom < MIN_TIME_TO_REMIND ? null : Math.floor((remindersFrom + dueAt) / 2);
  return choices.find((time) => time > remindersFrom) ?? halfway;
}
