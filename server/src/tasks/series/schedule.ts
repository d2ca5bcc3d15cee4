import { firstDayOf, isDayOf, shiftDay, weekdayOf, weekOfMonthOf, type Repeat } from '@muster/contract';
import { DateTime } from 'luxon';
import { invalid } from '../../platform';
import { dueDayOf, dueOn, endOfDay, type Due } from '../dueTimes';

const LAST_DAY = '2199-12-31';

export const lastMomentOf = ({ until = LAST_DAY }: Repeat, zone: string) =>
  until.includes('T') ? Date.parse(until) : endOfDay(until, zone);

export function requireValidRepeat(repeat: Repeat, due: Due): void {
  const { every, weekdays = [], weekOfMonth, lastDayOfMonth } = repeat;
  const refuse = (message: string) => invalid(message, 'repeat');
  if ((weekOfMonth || lastDayOfMonth) && every !== 'month')
    throw refuse('A day of the month goes with a monthly repeat.');
  if (weekOfMonth && (weekdays.length !== 1 || lastDayOfMonth)) throw refuse('A week of the month takes one weekday.');
  if (weekdays.length > 0 && every !== 'week' && !weekOfMonth) throw refuse('Weekdays go with a weekly repeat.');
  if (lastMomentOf(repeat, due.timeZone) < firstDue(due, repeat).dueAt)
    throw refuse('The repeat ends before the task is due.');
}

/** A repeat starts on a day that it names: one for Mondays that is made on a Saturday starts on Monday. */
export function firstDue(due: Due, repeat: Repeat): Due {
  const day = dueDayOf(due);
  const { dueAt, dueDate, timeZone } = isDayOf(repeat, day) ? due : dueOn(due, firstDayOf(repeat, day));
  return { dueAt, dueDate, timeZone };
}

function daysInPeriod(repeat: Repeat, day: DateTime): string[] {
  if (repeat.weekOfMonth || repeat.lastDayOfMonth) return [firstDayOf(repeat, day.startOf('month').toISODate()!)];
  if (!repeat.weekdays?.length) return [day.toISODate()!];
  const monday = day.startOf('week').toISODate()!;
  return [0, 1, 2, 3, 4, 5, 6].map((days) => shiftDay(monday, days)).filter((it) => isDayOf(repeat, it));
}

export type Slot = Due & { slot: string };

/**
 * A schedule's slots from a day on, until its end. Each is counted from the anchor rather than from the one before, so
 * that the 31st comes back after February, and 02:30 after the night that has none.
 */
export function* slotsFrom(anchor: Due, repeat: Repeat, fromDay: string): Generator<Slot, undefined> {
  const { every, interval = 1 } = repeat;
  const firstDay = dueDayOf(anchor);
  const start = DateTime.fromISO(firstDay, { zone: 'utc' });
  const elapsed = DateTime.fromISO(fromDay, { zone: 'utc' }).diff(start, every).as(every);
  for (let period = Math.max(0, Math.floor(elapsed / interval) - 1); ; period++) {
    for (const slot of daysInPeriod(repeat, start.plus({ [every]: period * interval }))) {
      if (slot < firstDay || slot < fromDay) continue;
      const due = dueOn(anchor, slot);
      if (due.dueAt > lastMomentOf(repeat, anchor.timeZone)) return;
      yield { ...due, slot };
    }
  }
}

export const firstSlotFrom = (anchor: Due, repeat: Repeat, day: string) => slotsFrom(anchor, repeat, day).next().value;

/** The repeat that names `to` as it named `from`: moving a Monday task to Wednesday makes it a Wednesday task. */
export function movedRepeat(repeat: Repeat, from: string, to: string): Repeat {
  if (isDayOf(repeat, to)) return repeat;
  if (repeat.lastDayOfMonth) return { ...repeat, lastDayOfMonth: undefined };
  const kept = repeat.weekdays!.filter((weekday) => (weekday || 7) !== weekdayOf(from));
  if (repeat.weekOfMonth) return { ...repeat, weekdays: [weekdayOf(to)], weekOfMonth: weekOfMonthOf(to) };
  return { ...repeat, weekdays: [...kept, weekdayOf(to)].sort() };
}
