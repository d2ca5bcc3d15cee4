import { replaceEqualDeep, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/** A mutation that ignores a repeat of an input that is still under way. `isPending` changes too late for that. */
export function useGuardedMutation<Input, Result>(
  perform: (input: Input) => Promise<Result>,
  onError: (error: Error) => void,
) {
  const underWay = useRef(new Set<Input>());
  const mutation = useMutation({
    mutationFn: (input: Input) => perform(input),
    onError,
    onSettled: (_result, _error, input) => void underWay.current.delete(input),
  });
  function mutate(input: Input) {
    if ([...underWay.current].some((earlier) => replaceEqualDeep(earlier, input) === earlier)) return;
    underWay.current.add(input);
    mutation.mutate(input);
  }
  return { ...mutation, mutate };
}
