import { DAY } from '@muster/contract';

const format = (options: Intl.DateTimeFormatOptions) => {
  let formatter: Intl.DateTimeFormat | undefined;
  return (date: Date) => (formatter ??= new Intl.DateTimeFormat(undefined, options)).format(date);
};
const clock = format({ hour: '2-digit', minute: '2-digit' });
const weekday = format({ weekday: 'short' });
const dayAndMonth = format({ weekday: 'short', day: 'numeric', month: 'short' });
const fullDate = format({ day: 'numeric', month: 'short', year: 'numeric' });
const twoDigits = (value: number) => String(value).padStart(2, '0');

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The `YYYY-MM-DD` of a moment, on this device's clock. */
export function dayOf(moment: string | number | Date): string {
  const date = new Date(moment);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** The `HH:MM` of a moment, on this device's clock. */
export function timeOf(moment: string | number | Date): string {
  const date = new Date(moment);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** A day and time on this device's clock. */
export const localMoment = (day: string, time = '00:00') => new Date(`${day}T${time}:00`);

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY;

export const formatClock = (moment: string | number) => clock(new Date(moment));
export const formatDate = (day: string) => fullDate(localMoment(day));

/** "Today", "Tomorrow", "Yesterday", "Fri 8 Jan", or with the year if it is another. */
export function formatDay(day: string, now: number): string {
  const today = dayOf(now);
  const nearby = ['Yesterday', 'Today', 'Tomorrow'][daysBetween(today, day) + 1];
  return nearby ?? (day.slice(0, 4) === today.slice(0, 4) ? dayAndMonth(localMoment(day)) : formatDate(day));
}

export const formatMoment = (moment: string, now: number) => `${formatDay(dayOf(moment), now)}, ${formatClock(moment)}`;

/** The short form for a list row: a time today, a weekday this week, else a date. */
export function formatRecent(moment: string, now: number): string {
  const age = daysBetween(dayOf(moment), dayOf(now));
  if (age <= 0) return formatClock(moment);
  return age > 1 && age < 7 ? weekday(new Date(moment)) : formatDay(dayOf(moment), now);
}

/** A term lasts through its last day, on this device's clock. */
export const endOfDay = (day: string) => localMoment(day, '23:59').toISOString();

/** The time alone today, and otherwise the day too. */
export const formatWhen = (moment: string, now: number) =>
  dayOf(moment) === dayOf(now) ? formatClock(moment) : formatMoment(moment, now);
