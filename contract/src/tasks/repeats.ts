import * as z from 'zod';
import { calendarDateSchema, DAY, instantSchema } from '../common';

const isPlausibleYear = (date: string) => date >= '1970' && date < '2200';
const IMPLAUSIBLE_YEAR = 'Use a year from 1970 to 2199';
export const dueDateSchema = calendarDateSchema.refine(isPlausibleYear, IMPLAUSIBLE_YEAR);
export const dueAtSchema = instantSchema.refine(isPlausibleYear, IMPLAUSIBLE_YEAR);

export const repeatSchema = z.object({
  every: z.enum(['day', 'week', 'month', 'year']),
  interval: z.int().min(1, 'Use 1 or more').max(365, 'Use at most 365').optional(),
  /** 1 is Monday and 7 is Sunday; 0 is Sunday too. */
  weekdays: z.array(z.int().min(0).max(7)).max(7).optional(),
  /** Monthly, with one weekday: 2 and `weekdays: [2]` is the second Tuesday, and -1 the last. */
  weekOfMonth: z.literal([1, 2, 3, 4, -1]).optional(),
  /** Monthly, on the last day. */
  lastDayOfMonth: z.boolean().optional(),
  /** The last day, or moment, at which an occurrence may be due. */
  until: z.union([dueDateSchema, dueAtSchema]).optional(),
  /** An unfinished occurrence is cancelled as `missed` when the next one falls due. */
  closeMissed: z.boolean().optional(),
  /** An occurrence cannot be answered or finished before the day on which it is due. */
  notBeforeDay: z.boolean().optional(),
});
export type Repeat = z.output<typeof repeatSchema>;

/** Days here are `YYYY-MM-DD`, and belong to no time zone. */
export const shiftDay = (day: string, days: number) =>
  new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

export const weekdayOf = (day: string) => new Date(day).getUTCDay() || 7;

const isInNextMonth = (day: string, days: number) => shiftDay(day, days).slice(0, 7) !== day.slice(0, 7);

/** A fifth weekday is the last one. */
export function weekOfMonthOf(day: string): NonNullable<Repeat['weekOfMonth']> {
  const week = Math.ceil(Number(day.slice(8)) / 7);
  return week === 5 ? -1 : (week as 1 | 2 | 3 | 4);
}

/** Whether a day is one of the weekdays, or the day of the month, that a repeat names. */
export function isDayOf({ weekdays, weekOfMonth, lastDayOfMonth }: Repeat, day: string): boolean {
  if (lastDayOfMonth) return isInNextMonth(day, 1);
  if (weekdays?.length && !weekdays.some((weekday) => (weekday || 7) === weekdayOf(day))) return false;
  return !weekOfMonth || (weekOfMonth === -1 ? isInNextMonth(day, 7) : weekOfMonth === weekOfMonthOf(day));
}

/** The day on which a repeat starts: `from`, or the first day after it that the repeat names. */
export const firstDayOf = (repeat: Repeat, from: string): string =>
  isDayOf(repeat, from) ? from : firstDayOf(repeat, shiftDay(from, 1));
