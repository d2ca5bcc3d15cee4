import { useMutation } from '@tanstack/react-query';
import { toast } from '@/services/toast';

/** A change made by a button. A failure shows as a toast. */
export function useAction<Input = void, Result = unknown>(perform: (input: Input) => Promise<Result>) {
  const { mutate, isPending, data } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onError: toast.problem,
  });
  return { run: (input: Input) => mutate(input), isPending, result: data };
}
