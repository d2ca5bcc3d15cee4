import type { TaskPriority } from '@muster/contract';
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
  /** The words that were read as the due date. */
  dueText?: string;
  /** What followed "@". */
  name?: string;
  priority?: TaskPriority;
}

const PRIORITY = /(?:^|\s)!(high|normal|low)(?=\s|$)/i;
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
  const tidy = (title: string) => title.replace(/\s+/g, ' ').trim();

  // "May" or "morning" alone is more likely part of the title than a due date.
  const found = readDates?.(rest, now)
    .filter(({ start }) => (['day', 'weekday', 'hour'] as const).some((part) => start.isCertain(part)))
    .at(-1);
  if (!found || found.text === notADate) return { title: tidy(rest), name, priority };
  const lead = rest.slice(0, found.index).replace(/\b(?:by|on|at|due|before)\s*$/i, '');
  const moment = found.start.date();
  return {
    title: tidy(lead + rest.slice(found.index + found.text.length)),
    due: { day: dayOf(moment), time: found.start.isCertain('hour') ? timeOf(moment) : null },
    dueText: found.text,
    name,
    priority,
  };
}
