import { firstDayOf, type Repeat, type TaskPriority } from '@muster/contract';
import type { ParsedResult } from 'chrono-node';
import { dayOf, timeOf } from '@/utils/dates';
import { loadChrono } from './chrono';
import type { Due } from './draft';

export type DateReader = (text: string, now: Date) => ParsedResult[];

export async function loadDateReader(): Promise<DateReader> {
  const { casual, GB } = await loadChrono();
  const monthComesFirst = new Date(2000, 11, 31).toLocaleDateString().startsWith('12');
  return (text, now) => (monthComesFirst ? casual : GB).parse(text, now, { forwardDate: true });
}

interface Understood {
  title: string;
  due?: Due;
  repeat?: Repeat;
  /** The words that were read as the due date and the repeat. */
  dueText?: string;
  /** What followed "@". */
  name?: string;
  priority?: TaskPriority;
}

const PRIORITY = /(?:^|\s)!(high|normal|low)(?=\s|$)/i;
const RHYTHM = /\bevery (weekday\b|day\b|week\b|month\b|year\b|(?=(?:mon|tues|wednes|thurs|fri|satur|sun)day\b))/i;
const REPEATS: Record<string, Repeat | undefined> = {
  day: { every: 'day' },
  weekday: { every: 'week', weekdays: [1, 2, 3, 4, 5] },
  month: { every: 'month' },
  year: { every: 'year' },
};
const WORD = "[\\p{L}\\p{M}\\p{N}'’.-]+";
const FIRST_NAME = new RegExp(`(?:^|\\s)@(${WORD})`, 'u');
const FULL_NAME = new RegExp(`(?:^|\\s)@(${WORD} ${WORD})`, 'u');

interface Reading {
  readDates?: DateReader;
  now: Date;
  /** Words that are not a date, whatever they look like. */
  notADate?: string;
  /** Takes the two words after "@" as the name. */
  fullName?: boolean;
}

/** Reads "Order gloves Friday 3pm @ana !high". */
export function understand(text: string, { readDates, now, notADate, fullName }: Reading): Understood {
  const namePattern = fullName ? FULL_NAME : FIRST_NAME;
  const priority = PRIORITY.exec(text)?.[1]?.toLowerCase() as TaskPriority | undefined;
  const name = namePattern.exec(text)?.[1];
  const rest = text.replace(namePattern, '').replace(PRIORITY, '');
  const rhythm = RHYTHM.exec(rest);
  const period = rhythm?.[1]!.toLowerCase();
  // In "every Monday" the weekday stays, to be read as the first due day.
  const dated = rest.replace(RHYTHM, '');
  const tidy = (title: string) => title.replace(/\s+/g, ' ').trim();

  // "May" or "morning" alone is more likely part of the title than a due date.
  const found = readDates?.(dated, now)
    .filter(({ start }) => (['day', 'weekday', 'hour'] as const).some((part) => start.isCertain(part)))
    .at(-1);
  const dueText = [rhythm?.[0], found?.text].join('');
  if (!dueText || dueText === notADate) return { title: tidy(rest), name, priority };
  const repeat = period === undefined ? undefined : (REPEATS[period] ?? { every: 'week' });
  const moment = found?.start.date() ?? now;
  const day = repeat ? firstDayOf(repeat, dayOf(moment)) : dayOf(moment);
  const lead = dated.slice(0, found?.index).replace(/\b(?:by|on|at|due|before|from)\s*$/i, '');
  return {
    title: tidy(found ? lead + dated.slice(found.index + found.text.length) : dated),
    due: { day, time: found?.start.isCertain('hour') ? timeOf(moment) : null },
    repeat,
    dueText,
    name,
    priority,
  };
}
