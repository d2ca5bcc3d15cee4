import { ssoRoutes, type SignInAnswer } from '@muster/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiQuery } from '@/hooks/useApiQuery';
import { takeReturnedVisit, type Returned } from '@/services/workCredentials/providerVisit';
import { signInWithProvider } from '@/services/workCredentials/singleSignOn';

/** Starts a single sign-on, and finishes one that the page has just returned from. */
export function useSingleSignOn(onAnswer: (answer: SignInAnswer) => Promise<void>) {
  const label = useApiQuery(ssoRoutes.offer, {}, { alwaysFresh: true }).data?.label;
  const { mutate, isPending, error } = useMutation({
    async mutationFn(returned?: Returned) {
      const answer = await signInWithProvider(returned);
      if (answer) await onAnswer(answer);
    },
  });
  useEffect(() => {
    const returned = takeReturnedVisit();
    if (returned) mutate(returned);
  }, [mutate]);

  return { label, start: () => mutate(undefined), isPending, error };
}
