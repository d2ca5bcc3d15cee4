import { messagesByField } from '@muster/contract';
import { useState } from 'react';
import type { z } from 'zod';
import { ApiError, messageOf } from '@/services/api';
import { useGuardedMutation } from './useGuardedMutation';

interface FormOptions<Values, Schema extends z.ZodType, Result> {
  initial: Values;
  /** The contract's schema, so that the form and the server apply the same rules. */
  schema: Schema;
  /** Turns what is on screen into the schema's input, where the two differ. */
  toInput?(values: Values): unknown;
  onSubmit(valid: z.output<Schema>): Promise<Result>;
}

export function useForm<Values extends object, Schema extends z.ZodType, Result>(
  options: FormOptions<Values, Schema, Result>,
) {
  const [initial] = useState(options.initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});
  const mutation = useGuardedMutation(options.onSubmit, (error) =>
    setErrors(error instanceof ApiError ? error.fields : {}),
  );

  function set(changes: Partial<Values>) {
    setValues((current) => ({ ...current, ...changes }));
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([path]) => !(path.split('.')[0]! in changes))),
    );
    if (mutation.isError) mutation.reset();
  }

  function submit() {
    if (mutation.isPending) return;
    const parsed = options.schema.safeParse(options.toInput ? options.toInput(values) : values);
    setErrors(parsed.error ? messagesByField(parsed.error) : {});
    if (parsed.success) mutation.mutate(parsed.data);
  }

  const isShownAtField = Object.keys(errors).some((path) => path.split('.')[0]! in values);
  const unplaced = mutation.error ? messageOf(mutation.error) : Object.values(errors)[0];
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
