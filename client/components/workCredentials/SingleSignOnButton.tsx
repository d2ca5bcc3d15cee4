import type { SignInAnswer } from '@muster/contract';
import { Button, Notice } from '@/components/ui';
import { useSingleSignOn } from '@/hooks/workCredentials/useSingleSignOn';
import { messageOf } from '@/services/api';

export function SingleSignOnButton({ onAnswer }: { onAnswer(answer: SignInAnswer): Promise<void> }) {
  const { label, start, isPending, error } = useSingleSignOn(onAnswer);
  return (
    <>
      {!!label && (
        <Button
          variant="secondary"
          icon="business"
          label={`Continue with ${label}`}
          loading={isPending}
          onPress={start}
        />
      )}
      <Notice text={error && messageOf(error)} />
    </>
  );
}
