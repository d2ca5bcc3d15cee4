import type { SignInAnswer } from '@muster/contract';
import { Button, Notice } from '@/components/ui';
import { useSingleSignOn } from '@/hooks/workCredentials/useSingleSignOn';
import { messageOf } from '@/services/api';

interface Props {
  onAnswer(answer: SignInAnswer): Promise<void>;
  /** The server does not reveal who has no password here, so everyone whose password fails gets the hint. */
  passwordFailed: boolean;
}

export function SingleSignOnButton({ onAnswer, passwordFailed }: Props) {
  const { label, start, isPending, error } = useSingleSignOn(onAnswer);
  return (
    <>
      <Notice
        variant="info"
        text={
          label && passwordFailed
            ? `If you use ${label} at work, you may have no password here. Continue with it instead.`
            : null
        }
      />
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
