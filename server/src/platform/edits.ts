import type { EditBase, StaleEdit } from '@muster/contract';
import { ApiError } from './errors';

const withSortedKeys = (_key: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

export const canonicalJson = (value: unknown) => JSON.stringify(value, withSortedKeys);

/** Missing, null, '' and [] all mean "not set". */
const comparable = (value: unknown) => canonicalJson(value ?? null).replace(/^(""|\[\])$/, 'null');
const isSame = (a: unknown, b: unknown) => comparable(a) === comparable(b);

/**
 * Merges an edit with what was saved since its `base`. A field that the sender left as it was takes its current value,
 * and one that both changed is refused. `current` is the locked record in the shape of the edit; a field that is not
 * in it, such as a secret, passes unchecked. Without a `base` the edit is taken as it is.
 */
export function mergeEdit<Edit extends { base?: EditBase }>(
  current: { [Field in keyof Edit]?: unknown },
  { base, ...edit }: Edit,
): Omit<Edit, 'base'> {
  if (!base) return edit;
  const merged: EditBase = { ...edit };
  const conflicts: EditBase = {};
  for (const [field, stored] of Object.entries(current)) {
    const sent = merged[field];
    if (sent === undefined || isSame(stored, base[field]) || isSame(stored, sent)) continue;
    if (isSame(sent, base[field])) merged[field] = stored;
    else conflicts[field] = stored ?? null;
  }
  const fields = Object.keys(conflicts);
  if (fields.length === 0) return merged as typeof edit;
  const message = 'This was changed after you opened it. Save again to replace that change with yours.';
  throw new ApiError(409, 'staleEdit', message, {
    fields: Object.fromEntries(fields.map((field) => [field, 'Changed since you opened this'])),
    details: { current: conflicts } satisfies StaleEdit,
  });
}
