import { firstDayOf, shiftDay, type Repeat } from '@muster/contract';
import type { ParsedResult } from 'chrono-node';
import { dayOf, timeOf } from '@/utils/dates';
import type { Due } from '../draft';
import { numberIn, weekdaysIn, type Phrase } from './phrases';

export type DateReader = (text: string, now: Date) => ParsedResult[];

export async function loadDateReader(): Promise<DateReader> {
  const { casual, GB } = await import('chrono-node/en');
  const monthComesFirst = new Date(2000, 11, 31).toLocaleDateString().startsWith('12');
  return (text, now) => (monthComesFirst ? casual : GB).parse(text, now, { forwardDate: true });
}

const NAMED_HOURS: Record<string, number> = { morning: 9, noon: 12, midday: 12, afternoon: 14, evening: 18 };
/** Without "am" or "pm", an hour up to this one is in the afternoon. */
const LAST_AFTERNOON_HOUR = 6;
const NAMED_REPEATS: [RegExp, Repeat][] = [
  [/weekday/, { every: 'week', weekdays: [1, 2, 3, 4, 5] }],
  [/fortnight/, { every: 'week', interval: 2 }],
  [/quarter/, { every: 'month', interval: 3 }],
  [/month/, { every: 'month' }],
  [/year|annual/, { every: 'year' }],
  [/\bdays?$|daily|morning|afternoon|evening/, { every: 'day' }],
];
const WEEKS_OF_MONTH = ['first', 'second', 'third', 'fourth'];

const namedHourIn = (words: string) => NAMED_HOURS[words.split(' ').at(-1)!];

function readTime(words: string, isEvening: boolean): string | undefined {
  const [, hours = '', minutes = '00', half] = /^(\d+)(?:[:.](\d\d))? ?([ap]m)?/.exec(words) ?? [];
  let hour = namedHourIn(words) ?? Number(hours);
  if (hour > (half ? 12 : 23) || Number(minutes) > 59) return undefined;
  if (half) hour = (hour % 12) + (half === 'pm' ? 12 : 0);
  else if (/^[1-9]/.test(hours) && hour <= (isEvening ? 11 : LAST_AFTERNOON_HOUR)) hour += 12;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** The next day with this number in its month, today included. */
function nextDayNumbered(number: number, today: string): string | undefined {
  return Array.from({ length: 62 }, (_, ahead) => shiftDay(today, ahead)).find(
    (day) => Number(day.slice(8)) === number,
  );
}

const dayNumberIn = (words: string) => Number(/\b(\d+)(?:st|nd|rd|th)(?: of|$)/.exec(words)?.[1]) || undefined;

function readRepeat(words: string): Repeat {
  const repeat = NAMED_REPEATS.find(([pattern]) => pattern.test(words))?.[1] ?? { every: 'week' };
  const interval = numberIn(/^(?:every|each) (\w+) /.exec(words)?.[1] ?? '');
  const weekdays = weekdaysIn(words);
  const [, week] =
    /(first|second|third|fourth|last|[1-4](?=\w\w ))\w* (?:mon|tue|wed|thu|fri|sat|sun)/.exec(words) ?? [];
  const weekOfMonth = week === 'last' ? -1 : Number(week) || WEEKS_OF_MONTH.indexOf(week!) + 1;
  return {
    ...repeat,
    ...(interval > 1 && { interval }),
    ...(weekdays.length > 0 && { weekdays }),
    ...(week && { weekOfMonth: weekOfMonth as Repeat['weekOfMonth'] }),
    ...(words.includes('last day') && { lastDayOfMonth: true }),
  };
}

function readDay(words: string, now: Date, readDates: DateReader): Due | undefined {
  if (words.includes('end of')) return { day: dayOf(new Date(now.getFullYear(), now.getMonth() + 1, 0)), time: null };
  if (/^the \d+\w\w$/.test(words)) {
    const day = nextDayNumbered(dayNumberIn(words)!, dayOf(now));
    return day ? { day, time: null } : undefined;
  }
  const moment = readDates(words, now)[0]?.start.date();
  return moment && { day: dayOf(moment), time: /minute|hour/.test(words) ? timeOf(moment) : null };
}

/** What the phrases mean, or nothing if one of them names no real day or time. */
export function readSchedule(
  phrases: Phrase[],
  now: Date,
  readDates: DateReader,
): { due: Due; repeat?: Repeat } | undefined {
  const [repeatWords, dayWords, timeWords] = ['repeat', 'day', 'time'].map(
    (kind) => phrases.find((phrase) => phrase.kind === kind)?.words,
  );
  const given = dayWords ? readDay(dayWords, now, readDates) : undefined;
  const clockWords = timeWords ?? (repeatWords && namedHourIn(repeatWords) ? repeatWords : undefined);
  const time = clockWords ? readTime(clockWords, /tonight|evening/.test(`${dayWords} ${repeatWords}`)) : given?.time;
  if ((dayWords && !given) || (clockWords && !time)) return undefined;

  const hasPassedToday = !!time && time <= timeOf(now) && !timeWords?.startsWith('this ');
  const earliest = given?.day ?? shiftDay(dayOf(now), hasPassedToday ? 1 : 0);
  if (!repeatWords) return { due: { day: earliest, time: time ?? null } };
  const repeat = readRepeat(repeatWords);
  const dayNumber = dayNumberIn(repeatWords);
  const day = dayNumber ? nextDayNumbered(dayNumber, earliest) : firstDayOf(repeat, earliest);
  return day ? { due: { day, time: time ?? null }, repeat } : undefined;
}
