import type { Repeat, TaskPriority } from '@muster/contract';
import type { Due } from '../draft';
import { readSchedule, type DateReader } from './readSchedule';
import { schedulePhrases } from './schedulePhrases';

export { loadDateReader, type DateReader } from './readSchedule';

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

interface Reading {
  readDates?: DateReader;
  now: Date;
  /** Words that are not a date, whatever they look like. */
  notADate?: string;
  /** How many of the words after "@" are the name. */
  nameLength?: number;
}

const PRIORITY = /(?:^|\s)!(high|normal|low)(?=\s|$)/i;
const WORD = "[\\p{L}\\p{M}\\p{N}'’.&-]+";
const namePattern = (length: number) => new RegExp(`(?:^|\\s)@(${WORD}(?: +${WORD}){0,${length - 1}})`, 'u');

/** Blanks quoted text, so that no pattern finds anything in it. Every character keeps its place. */
const withoutQuoted = (text: string) =>
  text.replace(/(?<=^|\s)["“„].*?(?:["”“]|$)/g, (quoted) => '"'.repeat(quoted.length));

/** The text without the pattern's first match outside quotation marks, and that match's group. */
function take(text: string, pattern: RegExp): [rest: string, found?: string] {
  const match = pattern.exec(withoutQuoted(text));
  return match ? [text.slice(0, match.index) + text.slice(match.index + match[0].length), match[1]] : [text];
}

const tidy = (title: string) => title.replace(/\s+/g, ' ').trim();

/** Reads "Order gloves Friday 3pm @ana !high". */
export function understand(text: string, { readDates, now, notADate, nameLength = 1 }: Reading): Understood {
  const [unnamed, name] = take(text, namePattern(nameLength));
  const [remainder, priority] = take(unnamed, PRIORITY);
  const rest = tidy(remainder);
  const undated = { title: rest, name, priority: priority?.toLowerCase() as TaskPriority | undefined };

  const phrases = schedulePhrases(withoutQuoted(rest));
  if (phrases.length === 0 || !readDates) return undated;
  const [start, end] = [phrases[0]!.start, phrases.at(-1)!.end];
  const dueText = rest.slice(start, end);
  const schedule = dueText === notADate ? undefined : readSchedule(phrases, now, readDates);
  if (!schedule) return undated;
  const title = `${rest.slice(0, start).replace(/[\s,:–-]+$/, '')}${rest.slice(end)}`.replace(/^[\s,:–-]+/, '');
  return { ...undated, ...schedule, title, dueText };
}
