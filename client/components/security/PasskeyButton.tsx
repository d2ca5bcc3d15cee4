import type { ComponentProps } from 'react';
import { Button, Notice } from '@/components/ui';
import { usePasskeySupport } from '@/hooks/security/usePasskeySupport';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  action: { run(input: undefined): void; isPending: boolean; problem: string | null };
  /** Says why passkeys cannot be used here, rather than draw nothing. */
  explains?: boolean;
};

export function PasskeyButton({ action, explains, ...button }: Props) {
  const { isAvailable, obstacle } = usePasskeySupport();
  if (!isAvailable) return <Notice variant="info" text={explains ? obstacle : null} />;
  return (
    <>
      <Button icon="fingerprint" {...button} loading={action.isPending} onPress={() => action.run(undefined)} />
      <Notice text={action.problem} />
    </>
  );
}
