import { signInNameOf } from '@muster/contract';
import { useEffect } from 'react';
import { AutofillGroup } from './AutofillGroup';
import { AnyCodeField, CurrentPasswordField, EmailField, NewPasswordField } from './fields';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { useChangePassword } from '@/hooks/security/useChangePassword';
import { useConfirmIdentity } from '@/hooks/security/useConfirmIdentity';
import { useSecuritySummary } from '@/hooks/security/useSecuritySummary';
import { useMe } from '@/hooks/useMe';
import { useConfirmation } from '@/services/api/confirmation';

/** Proving who you are takes a code too, if signing in does. */
const useHasSecondFactor = () => useSecuritySummary().data?.secondFactor.isOn;

export function ChangePasswordSheet({ onClose }: { onClose(): void }) {
  const [me, hasSecondFactor] = [useMe(), useHasSecondFactor()];
  const form = useChangePassword(onClose);
  return (
    <Sheet title="Change password" onClose={onClose}>
      <AutofillGroup>
        <EmailField readOnly value={signInNameOf(me)} />
        <CurrentPasswordField autoFocus label="Current password" {...form.field('currentPassword')} />
        <NewPasswordField
          owner={{ name: me.name, email: signInNameOf(me), current: form.values.currentPassword }}
          {...form.field('newPassword')}
          onSubmitEditing={form.submit}
        />
      </AutofillGroup>
      {hasSecondFactor && <AnyCodeField {...form.field('code')} onSubmitEditing={form.submit} />}
      <Notice text={form.problem} />
      <Button label="Save password" loading={form.isPending} onPress={form.submit} />
    </Sheet>
  );
}

function ConfirmSheet({ answer }: { answer(isConfirmed: boolean): void }) {
  const hasSecondFactor = useHasSecondFactor();
  const form = useConfirmIdentity(() => answer(true));
  return (
    <Sheet interrupts title="Confirm that it is you" onClose={() => answer(false)}>
      <Text tone="muted">This change affects security. You will not be asked again for a quarter of an hour.</Text>
      <CurrentPasswordField autoFocus {...form.field('password')} onSubmitEditing={form.submit} />
      {hasSecondFactor && <AnyCodeField {...form.field('code')} onSubmitEditing={form.submit} />}
      <Notice text={form.problem} />
      <Button label="Confirm" loading={form.isPending} onPress={form.submit} />
    </Sheet>
  );
}

/** Appears when the server wants the password again, for any request. */
export function PasswordPrompt() {
  const answer = useConfirmation((state) => state.answer);
  useEffect(() => () => useConfirmation.getState().answer?.(false), []);
  return answer && <ConfirmSheet answer={answer} />;
}
