import type { Attachment, DateRange, FieldDef, Submission } from '@muster/contract';
import { storedValue } from '@/services/storage/storedValue';
import { asTypedNumber, readTypedNumber } from './numbers';

/** An answer as its control holds it: a number is still text, and files are whole records. */
export type Entry = string | DateRange | Attachment[];
type Entries = Record<string, Entry | undefined>;

export function entryIn({ answers, attachments }: Submission, { key }: FieldDef): Entry | undefined {
  const answer = answers[key];
  if (Array.isArray(answer)) return attachments.filter(({ fileId }) => answer.includes(fileId));
  return typeof answer === 'number' ? asTypedNumber(answer) : answer;
}

function answerFrom({ type }: FieldDef, entry?: Entry) {
  if (Array.isArray(entry)) return entry.map(({ fileId }) => fileId);
  if (typeof entry === 'object') return entry.start || entry.end ? entry : undefined;
  // Text that is no number goes on as text, for the contract to refuse.
  return type === 'number' && entry ? (readTypedNumber(entry) ?? entry) : entry;
}

export const answersFrom = (fields: FieldDef[], entries: Entries) =>
  Object.fromEntries(fields.map((field) => [field.key, answerFrom(field, entries[field.key])]));

/** What was typed and not yet sent, kept on the device. It gives way to a draft that was saved since. */
export function unsentEntries(templateId: string, fields: FieldDef[], draft?: Submission) {
  const stored = storedValue<{ over?: string; fields: FieldDef[]; entries: Entries }>(
    `draft:form:${draft?.id ?? templateId}`,
  );
  return {
    read(): Entries {
      const kept = stored.read();
      const entryFor = (field: FieldDef) => {
        if (!kept || kept.over !== draft?.updatedAt) return draft && entryIn(draft, field);
        const stillFits = kept.fields.some(({ key, type }) => key === field.key && type === field.type);
        return stillFits ? kept.entries[field.key] : undefined;
      };
      return Object.fromEntries(fields.map((field) => [field.key, entryFor(field)]));
    },
    write: (entries: Entries) => stored.write({ over: draft?.updatedAt, fields, entries }),
    remove: stored.remove,
  };
}
