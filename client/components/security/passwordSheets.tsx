import { securityRoutes } from '@muster/contract';
import { useEffect } from 'react';
import { AutofillGroup } from '@/components/onboarding/AutofillGroup';
import { AnyCodeField, CurrentPasswordField, EmailField, NewPasswordField } from '@/components/onboarding/fields';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useForm } from '@/hooks/useForm';
import { useMe } from '@/hooks/useMe';
import { api } from '@/services/api';
import { useConfirmation } from '@/services/api/confirmation';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';

/** Proving who you are takes a code too, if signing in does. */
const useHasSecondFactor = () => useApiQuery(securityRoutes.summary, {}, { alwaysFresh: true }).data?.secondFactor.isOn;
const withoutEmptyCode = <Values extends { code: string }>(values: Values) => ({
  ...values,
  code: values.code || undefined,
});

export function ChangePasswordSheet({ onClose }: { onClose(): void }) {
  const [me, hasSecondFactor] = [useMe(), useHasSecondFactor()];
  const form = useForm({
    initial: { currentPassword: '', newPassword: '', code: '' },
    schema: securityRoutes.changePassword.body,
    toInput: withoutEmptyCode,
    async onSubmit(body) {
      await api(securityRoutes.changePassword, { body });
      toast.done('Password changed. Your other devices were signed out.');
      onClose();
      await refetch(securityRoutes.devices);
    },
  });
  return (
    <Sheet title="Change password" onClose={onClose}>
      <AutofillGroup>
        <EmailField readOnly value={me.email} />
        <CurrentPasswordField autoFocus label="Current password" {...form.field('currentPassword')} />
        <NewPasswordField owner={me} {...form.field('newPassword')} onSubmitEditing={form.submit} />
      </AutofillGroup>
      {hasSecondFactor && <AnyCodeField {...form.field('code')} onSubmitEditing={form.submit} />}
      <Notice text={form.problem} />
      <Button label="Save password" loading={form.isPending} onPress={form.submit} />
    </Sheet>
  );
}

function ConfirmSheet({ answer }: { answer(isConfirmed: boolean): void }) {
  const hasSecondFactor = useHasSecondFactor();
  const form = useForm({
    initial: { password: '', code: '' },
    schema: securityRoutes.confirm.body,
    toInput: withoutEmptyCode,
    onSubmit: (body) => api(securityRoutes.confirm, { body }).then(() => answer(true)),
  });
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
