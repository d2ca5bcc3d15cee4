import { securityRoutes } from '@muster/contract';
import { useEffect } from 'react';
import { CurrentPasswordField, EmailField, NewPasswordField } from '@/components/onboarding/fields';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useMe } from '@/hooks/useMe';
import { api } from '@/services/api';
import { useConfirmation } from '@/services/api/confirmation';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';

export function ChangePasswordSheet({ onClose }: { onClose(): void }) {
  const me = useMe();
  const form = useForm({
    initial: { currentPassword: '', newPassword: '' },
    schema: securityRoutes.changePassword.body,
    async onSubmit(body) {
      await api(securityRoutes.changePassword, { body });
      toast.done('Password changed. Your other devices were signed out.');
      onClose();
      await refetch(securityRoutes.devices);
    },
  });
  return (
    <Sheet title="Change password" onClose={onClose}>
      <EmailField readOnly value={me.email} />
      <CurrentPasswordField autoFocus label="Current password" {...form.field('currentPassword')} />
      <NewPasswordField owner={me} {...form.field('newPassword')} onSubmitEditing={form.submit} />
      <Notice text={form.problem} />
      <Button label="Save password" busy={form.isPending} onPress={form.submit} />
    </Sheet>
  );
}

function ConfirmSheet({ answer }: { answer(isConfirmed: boolean): void }) {
  const form = useForm({
    initial: { password: '' },
    schema: securityRoutes.confirm.body,
    onSubmit: (body) => api(securityRoutes.confirm, { body }).then(() => answer(true)),
  });
  return (
    <Sheet title="Confirm that it is you" onClose={() => answer(false)}>
      <Text tone="muted">Enter your password again to make this change.</Text>
      <CurrentPasswordField autoFocus {...form.field('password')} onSubmitEditing={form.submit} />
      <Notice text={form.problem} />
      <Button label="Confirm" busy={form.isPending} onPress={form.submit} />
    </Sheet>
  );
}

/** Appears when the server wants the password again, for any request. */
export function PasswordPrompt() {
  const answer = useConfirmation((state) => state.answer);
  useEffect(() => () => useConfirmation.getState().answer?.(false), []);
  return answer && <ConfirmSheet answer={answer} />;
}
