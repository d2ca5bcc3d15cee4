import { messagesByField, type EditBase } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { z } from 'zod';
import { ApiError, hasCode } from '@/services/api';
import { explainFailure, storedValuesIn } from '@/services/api/conflicts';
import { useGuardedMutation } from './useGuardedMutation';
import { useKeptAtSwitch } from './useKeptAtSwitch';

interface Attempt {
  /** For a create. It stays the same across retries, so nothing is made twice. */
  id: string;
  /** For an edit: the input as it was when the form opened or was last saved. */
  base: EditBase;
}

interface FormOptions<Values, Schema extends z.ZodType, Result> {
  initial: Values;
  /** The id of a create that an earlier visit may have attempted. */
  id?: string;
  /** Names the draft in which a site device keeps what was typed when the person changes. */
  keptAs?: string;
  /** The contract's schema, so that the form and the server apply the same rules. */
  schema: Schema;
  /** Turns what is on screen into the schema's input, where the two differ. */
  toInput?(values: Values): unknown;
  onSubmit(valid: z.output<Schema>, attempt: Attempt): Promise<Result>;
}

export function useForm<Values extends object, Schema extends z.ZodType, Result>(
  options: FormOptions<Values, Schema, Result>,
) {
  const [start] = useState(() => ({ id: options.id ?? randomUUID(), values: options.initial }));
  const initial = start.values;
  // The id is kept with the values, since a change of person can come between a request and its answer.
  const [{ id, values }, setDraft] = useKeptAtSwitch(options.keptAs, start);
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});
  const inputOf = (from: Values) => (options.toInput ? options.toInput(from) : from);
  const [saved, setSaved] = useState<EditBase>({});

  async function send(valid: z.output<Schema>) {
    const opened = inputOf(initial);
    const base = { ...((options.schema.safeParse(opened).data ?? opened) as EditBase), ...saved };
    const result = await options.onSubmit(valid, { id, base });
    setSaved({ ...saved, ...(valid as EditBase) });
    return result;
  }
  // The person has now been told of the conflict, so sending again goes through.
  const mutation = useGuardedMutation(send, (error) => {
    setErrors(error instanceof ApiError ? error.fields : {});
    if (hasCode(error, 'alreadySent')) setDraft((draft) => ({ ...draft, id: randomUUID() }));
    if (hasCode(error, 'staleEdit')) setSaved({ ...saved, ...storedValuesIn(error) });
  });

  function set(changes: Partial<Values>) {
    setDraft((draft) => ({ ...draft, values: { ...draft.values, ...changes } }));
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([path]) => !(path.split('.')[0]! in changes))),
    );
    if (mutation.isError) mutation.reset();
  }

  function submit() {
    if (mutation.isPending) return;
    const parsed = options.schema.safeParse(inputOf(values));
    setErrors(parsed.error ? messagesByField(parsed.error) : {});
    if (parsed.success) mutation.mutate(parsed.data);
  }

  // Not every control shows an error, and a stale edit can concern any of them.
  const isShownAtField =
    !hasCode(mutation.error, 'staleEdit') && Object.keys(errors).some((path) => path.split('.')[0]! in values);
  const unplaced = mutation.error ? explainFailure(mutation.error) : Object.values(errors)[0];
  return {
    values,
    errors,
    set,
    submit,
    isPending: mutation.isPending,
    result: mutation.data,
    /** Whether leaving now would lose something. */
    isDirty: values !== initial && !mutation.isPending && !mutation.isSuccess,
    /** A problem that belongs to no field. */
    problem: isShownAtField ? undefined : unplaced,
    /** Props for a `TextField`. */
    field: (name: keyof Values & string) => ({
      value: values[name] as string,
      onChangeText: (text: string) => set({ [name]: text } as Partial<Values>),
      error: errors[name],
    }),
  };
}
