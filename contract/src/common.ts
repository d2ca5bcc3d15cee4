import * as z from 'zod';

export const MAX_PAGE_SIZE = 100;
export const MAX_JSON_BYTES = 1024 * 1024;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const idSchema = z.guid().toLowerCase();
export const idParams = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime({ offset: true });
export const calendarDateSchema = z.iso.date('Enter a date');

/** PostgreSQL cannot store NUL, and half a surrogate pair would come back as another character. */
const UNSTORABLE = /[\0\p{Cs}]/u;

/** Text that a person types, trimmed. */
export const textSchema = (min: number, max: number) =>
  z
    .string()
    .trim()
    .min(min, min === 1 ? 'Required' : `Use at least ${min} characters`)
    .max(max, `Use at most ${max.toLocaleString('en')} characters`)
    .refine((text) => !UNSTORABLE.test(text), 'Contains a character that cannot be stored');

export const emailSchema = textSchema(1, 254)
  .toLowerCase()
  .regex(/^[^\s@<>,;"]+@[^\s@<>,;".]+(\.[^\s@<>,;".]+)+$/, 'Enter an e-mail address such as name@example.com');

export const timeZoneSchema = textSchema(1, 64).refine(isTimeZone, 'Unknown time zone');

const knownZones = new Set<string>();

function isTimeZone(timeZone: string): boolean {
  if (knownZones.has(timeZone.toLowerCase())) return true;
  try {
    Intl.DateTimeFormat('en', { timeZone });
    knownZones.add(timeZone.toLowerCase());
    return true;
  } catch {
    return false;
  }
}

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(50),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });
export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.output<typeof errorSchema>;

/** For the body of an edit, as `base`. */
export const baseSchema = z
  .record(z.string(), z.unknown())
  .optional()
  .describe(
    'The fields as they were when editing began. Changes made since are then kept, or the answer is 409 staleEdit',
  );
export type EditBase = Record<string, unknown>;

/** What a 409 `staleEdit` adds: the stored values of the fields that both sides changed. */
export interface StaleEdit {
  current: EditBase;
}

/** Sent in place of a record that is gone, or that the receiver may no longer see. */
export interface Removed {
  id: string;
  removed: true;
}

/** The first message for each invalid field, keyed by its dotted path. */
export function messagesByField(error: z.ZodError): Record<string, string> {
  return Object.fromEntries(error.issues.map((issue) => [issue.path.join('.'), issue.message]).reverse());
}
