import { toast } from '@/services/toast';
import { useGuardedMutation } from './useGuardedMutation';

/** A change made by a button. A failure shows as a toast. */
export function useAction<Input = void, Result = unknown>(perform: (input: Input) => Promise<Result>) {
  const { mutate, isPending, data } = useGuardedMutation(perform, toast.problem);
  return { run: mutate, isPending, result: data };
}
