import type { Attachment, DateRange, EditBase, FieldDef, Submission } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { storedValue } from '@/services/storage/storedValue';
import { asTypedNumber, decimalsIn, readTypedNumber } from '@/utils/numbers';

/** An answer as its control holds it: a number is still text, and files are whole records. */
export type Entry = string | DateRange | Attachment[];
type Entries = Record<string, Entry | undefined>;

export function entryIn({ answers, decimals, attachments }: Submission, { key }: FieldDef): Entry | undefined {
  const answer = answers[key];
  if (Array.isArray(answer)) return attachments.filter(({ fileId }) => answer.includes(fileId));
  // A submission that the device saved before the upgrade has no `decimals`.
  return typeof answer === 'number' ? asTypedNumber(answer, decimals?.[key]) : answer;
}

function answerFrom({ type }: FieldDef, entry?: Entry) {
  if (Array.isArray(entry)) return entry.map(({ fileId }) => fileId);
  if (typeof entry === 'object') return entry.start || entry.end ? entry : undefined;
  // Text that is no number goes on as text, for the contract to refuse.
  return type === 'number' && entry ? (readTypedNumber(entry) ?? entry) : entry;
}

export const answersFrom = (fields: FieldDef[], entries: Entries) =>
  Object.fromEntries(fields.map((field) => [field.key, answerFrom(field, entries[field.key])]));

export const decimalsFrom = (fields: FieldDef[], entries: Entries) =>
  Object.fromEntries(
    fields
      .filter(({ key, type }) => type === 'number' && entries[key])
      .map(({ key }) => [key, decimalsIn(entries[key] as string)]),
  );

const hasSameField = (fields: FieldDef[], field: FieldDef) =>
  fields.some(({ key, type }) => key === field.key && type === field.type);

/** What was typed and not yet sent. */
export interface Unsent {
  /** The id of a new submission. Sending again after a lost answer, even after a restart, makes no second one. */
  id: string;
  /** Only the answers that were touched here, so that the rest follow a draft that is saved elsewhere. Null is a cleared one. */
  entries: Record<string, Entry | null>;
  /** The draft's answers that those entries started from. */
  base: EditBase;
}

export function unsentEntries(templateId: string, fields: FieldDef[], draft?: Submission) {
  const stored = storedValue<Partial<Unsent> & { fields: FieldDef[] }>(`draft:form:${draft?.id ?? templateId}`);
  return {
    read(): Unsent {
      const { id = randomUUID(), entries = {}, base = {}, fields: typedIn = [] } = stored.read() ?? {};
      const kept = fields.filter((field) => field.key in entries && hasSameField(typedIn, field));
      return { id, base, entries: Object.fromEntries(kept.map(({ key }) => [key, entries[key]!])) };
    },
    write: (unsent: Unsent) => stored.write({ ...unsent, fields }),
    remove: stored.remove,
  };
}
