import { signInNameOf } from '@muster/contract';
import { useEffect, useState } from 'react';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { useChangePassword } from '@/hooks/security/useChangePassword';
import { useConfirmIdentity, useConfirmWithPasskey } from '@/hooks/security/useConfirmIdentity';
import { usePasskeySupport } from '@/hooks/security/usePasskeySupport';
import { useSecuritySummary } from '@/hooks/security/useSecuritySummary';
import { useMe } from '@/hooks/useMe';
import { useConfirmation } from '@/services/api/confirmation';
import { AutofillGroup } from './AutofillGroup';
import { AnyCodeField, CurrentPasswordField, NewPasswordField, SignInNameField } from './fields';
import { PasskeyButton } from './PasskeyButton';

export function ChangePasswordSheet({ onClose }: { onClose(): void }) {
  const [me, factors] = [useMe(), useSecuritySummary().data?.secondFactor];
  const [prefersCode, setPrefersCode] = useState(false);
  const usesPasskey = usePasskeySupport().isAvailable && !!factors?.accepts.passkey && !prefersCode;
  const form = useChangePassword(onClose, usesPasskey);
  return (
    <Sheet title="Change password" onClose={onClose}>
      <AutofillGroup>
        <SignInNameField readOnly value={signInNameOf(me)} />
        <CurrentPasswordField autoFocus label="Current password" {...form.field('currentPassword')} />
        <NewPasswordField
          owner={{ name: me.name, email: signInNameOf(me), current: form.values.currentPassword }}
          {...form.field('newPassword')}
          onSubmitEditing={form.submit}
        />
      </AutofillGroup>
      {factors?.isOn && !usesPasskey && (
        <AnyCodeField hasApp={factors.accepts.app} {...form.field('code')} onSubmitEditing={form.submit} />
      )}
      <Notice text={form.problem} />
      <Button label="Save password" loading={form.isPending} onPress={form.submit} />
      {usesPasskey && (
        <Button variant="ghost" label="Use a code instead of my passkey" onPress={() => setPrefersCode(true)} />
      )}
    </Sheet>
  );
}

function ConfirmSheet({ answer }: { answer(isConfirmed: boolean): void }) {
  const { secondFactor: factors, signInMethod } = useSecuritySummary().data ?? {};
  const form = useConfirmIdentity(() => answer(true));
  const passkey = useConfirmWithPasskey(() => answer(true));
  const hasPasskey = !!factors?.accepts.passkey;
  const hasPassword = signInMethod !== 'oidc';
  return (
    <Sheet interrupts title="Confirm that it is you" onClose={() => answer(false)}>
      <Text tone="muted">This change affects security. You will not be asked again for a quarter of an hour.</Text>
      {hasPasskey && <PasskeyButton explains label="Confirm with a passkey" action={passkey} />}
      {hasPassword ? (
        <>
          <CurrentPasswordField autoFocus={!hasPasskey} {...form.field('password')} onSubmitEditing={form.submit} />
          {factors?.isOn && (
            <AnyCodeField hasApp={factors.accepts.app} {...form.field('code')} onSubmitEditing={form.submit} />
          )}
          <Notice text={form.problem} />
          <Button
            variant={hasPasskey ? 'secondary' : 'primary'}
            label="Confirm"
            loading={form.isPending}
            onPress={form.submit}
          />
        </>
      ) : (
        <Text tone="muted">Or sign out, and sign in again.</Text>
      )}
    </Sheet>
  );
}

/** Appears when the server wants the password again, for any request. */
export function PasswordPrompt() {
  const answer = useConfirmation((state) => state.answer);
  useEffect(() => () => useConfirmation.getState().answer?.(false), []);
  return answer && <ConfirmSheet answer={answer} />;
}
