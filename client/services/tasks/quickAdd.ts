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

export interface Understood {
  title: string;
  due?: Due;
  /** The words that were read as the due date. */
  dueText?: string;
  /** What followed "@". */
  name?: string;
  priority?: TaskPriority;
}

const PRIORITY = /(?:^|\s)!(high|normal|low)(?=\s|$)/i;
const NAME = /(?:^|\s)@([\p{L}\p{M}\p{N}'’.-]+)/u;

/** Reads "Order gloves Friday 3pm @ana !high". Words in `keepText` are not a date, whatever they look like. */
export function understand(text: string, readDates: DateReader | undefined, now: Date, keepText?: string): Understood {
  const priority = PRIORITY.exec(text)?.[1]?.toLowerCase() as TaskPriority | undefined;
  const name = NAME.exec(text)?.[1];
  const rest = text.replace(PRIORITY, '').replace(NAME, '');
  const tidy = (title: string) => title.replace(/\s+/g, ' ').trim();

  // "May" or "morning" alone is more likely part of the title than a due date.
  const found = readDates?.(rest, now)
    .filter(({ start }) => (['day', 'weekday', 'hour'] as const).some((part) => start.isCertain(part)))
    .at(-1);
  if (!found || found.text === keepText) return { title: tidy(rest), name, priority };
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
