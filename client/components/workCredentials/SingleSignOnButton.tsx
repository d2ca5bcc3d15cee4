import { ssoRoutes, type SignInAnswer } from '@muster/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Button, Notice } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { messageOf } from '@/services/api';
import { takeReturnedVisit, type Returned } from '@/services/workCredentials/providerVisit';
import { signInWithProvider } from '@/services/workCredentials/singleSignOn';

export function SingleSignOnButton({ onAnswer }: { onAnswer(answer: SignInAnswer): Promise<void> }) {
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

  return (
    <>
      {!!label && (
        <Button
          variant="secondary"
          icon="business"
          label={`Continue with ${label}`}
          loading={isPending}
          onPress={() => mutate(undefined)}
        />
      )}
      <Notice text={error && messageOf(error)} />
    </>
  );
}
