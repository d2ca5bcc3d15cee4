import type { EditBase, FieldDef, Submission } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { entryIn, unsentEntries, type Entry, type Unsent } from '@/services/forms/entries';

export interface FormToFill {
  templateId: string;
  templateVersion: number;
  fields: FieldDef[];
  draft?: Submission;
}

/** The answers on screen: a draft's, with what was typed on this device over them. Typing is kept across restarts. */
export function useAnswers({ templateId, fields, draft }: FormToFill) {
  const stored = unsentEntries(templateId, fields, draft);
  const [unsent, setUnsent] = useState(stored.read);
  // Uploads in two fields can end before the next render.
  const latest = useRef(unsent);

  function update(changes: Partial<Unsent>) {
    latest.current = { ...latest.current, ...changes };
    setUnsent(latest.current);
    if (Object.keys(latest.current.entries).length > 0) stored.write(latest.current);
    else stored.remove();
  }

  const entryFor = (field: FieldDef) =>
    field.key in unsent.entries ? (unsent.entries[field.key] ?? undefined) : draft && entryIn(draft, field);
  return {
    id: draft?.id ?? unsent.id,
    entries: Object.fromEntries(fields.map((field) => [field.key, entryFor(field)])),
    base: draft && { ...draft.answers, ...unsent.base },
    enter(key: string, entry?: Entry) {
      const { entries, base } = latest.current;
      update({ entries: { ...entries, [key]: entry ?? null }, base: { [key]: draft?.answers[key] ?? null, ...base } });
    },
    rebase: (current: EditBase) => update({ base: { ...latest.current.base, ...current } }),
    renewId: () => update({ id: randomUUID() }),
    /** Drops what this render shows, now that it is saved. A draft stays open, so it keeps what was typed meanwhile. */
    markSaved() {
      const typedSince = Object.entries(latest.current.entries).filter(([key, entry]) => entry !== unsent.entries[key]);
      update({ entries: draft ? Object.fromEntries(typedSince) : {}, base: {} });
    },
  };
}
