import { ALL_DAY_REMINDER_HOUR, MINUTE, MINUTES_PER_DAY, type Repeat } from '@muster/contract';
import { DateTime } from 'luxon';
import { NO_DUE, type TaskRow } from '../tables';

const MAX_REMEMBERED = 5000;

type Due = Pick<TaskRow, 'dueAt' | 'dueDate' | 'timeZone'>;

/** A time-zone look-up costs more than storing a task, and most tasks share a few days. */
const remembered = new Map<string, number>();
function momentOn(day: string, zone: string, name: string, pick: (start: DateTime) => DateTime): number {
  const key = `${day} ${zone} ${name}`;
  if (remembered.size > MAX_REMEMBERED) remembered.clear();
  if (!remembered.has(key)) remembered.set(key, pick(DateTime.fromISO(day, { zone })).toMillis());
  return remembered.get(key)!;
}

export const endOfDay = (day: string, zone: string) => momentOn(day, zone, 'end', (start) => start.endOf('day'));

export function reminderTime({ dueAt, dueDate, timeZone }: Due, minutes: number | null): number | null {
  if (dueAt === NO_DUE || minutes === null) return null;
  if (!dueDate) return dueAt - minutes * MINUTE;
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  return momentOn(dueDate, timeZone, `-${days}`, (start) => start.minus({ days }).set({ hour: ALL_DAY_REMINDER_HOUR }));
}

export const lastMomentOf = ({ until }: Repeat, zone: string) =>
  until === undefined ? Infinity : until.includes('T') ? Date.parse(until) : endOfDay(until, zone);

/**
 * The first occurrence due after a moment, or null past the end. Each is counted from the first rather than from the
 * one before, so that the 31st comes back after February, and 02:30 after the night that has none.
 */
export function nextDue(first: Due, repeat: Repeat, after: number): Due | null {
  const { every, interval = 1 } = repeat;
  const { timeZone } = first;
  const anchor = DateTime.fromMillis(first.dueAt, { zone: timeZone });
  const weekdays = repeat.weekdays?.length ? repeat.weekdays.map((day) => day || 7).sort() : [anchor.weekday];
  const elapsed = DateTime.fromMillis(after, { zone: timeZone }).diff(anchor, every).as(every);

  for (let period = Math.max(0, Math.floor(elapsed / interval) - 1); ; period++) {
    for (const weekday of weekdays) {
      const local = anchor.plus({
        [every]: period * interval,
        ...(every === 'week' && { day: weekday - anchor.weekday }),
      });
      const dueDate = first.dueDate && local.toISODate();
      const dueAt = dueDate ? endOfDay(dueDate, timeZone) : local.toMillis();
      if (dueAt <= Math.max(after, first.dueAt)) continue;
      return dueAt > lastMomentOf(repeat, timeZone) ? null : { dueAt, dueDate, timeZone };
    }
  }
}
