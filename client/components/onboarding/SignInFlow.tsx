import { authRoutes, type SignInAnswer } from '@muster/contract';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { SingleSignOnButton } from '@/components/workCredentials/SingleSignOnButton';
import { Button, Notice, PasswordField } from '@/components/ui';
import { useAnswer } from '@/hooks/useAnswer';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { canChooseServer, serverAddress } from '@/services/api/serverAddress';
import { CLIENT_KIND } from '@/services/session/refreshToken';
import { beginSession } from '@/services/session/session';
import { useSession } from '@/stores/session';
import { EntryPage } from './EntryPage';
import { EmailField, NewPasswordField } from './fields';

interface StepProps {
  onAnswer(answer: SignInAnswer): Promise<void>;
}

function CredentialsStep({ onAnswer }: StepProps) {
  const organisation = useAnswer(authRoutes.organisation, {}, { alwaysFresh: true }).data;
  const endedBecause = useSession((state) => state.endedBecause);
  const form = useForm({
    initial: { email: '', password: '', client: CLIENT_KIND },
    schema: authRoutes.login.body,
    onSubmit: async (body) => onAnswer(await api(authRoutes.login, { body })),
  });
  return (
    <EntryPage title="Sign in" subtitle={organisation && `to ${organisation.name}`}>
      {organisation?.needsSetup && (
        <Notice
          kind="info"
          text="This server has no admin yet. Open the one-time link that it printed when it started."
        />
      )}
      <EmailField {...form.field('email')} onSubmitEditing={form.submit} />
      <PasswordField
        label="Password"
        autoComplete="current-password"
        {...form.field('password')}
        onSubmitEditing={form.submit}
      />
      <Notice text={form.problem ?? (form.isDirty ? null : endedBecause)} />
      <Button label="Sign in" busy={form.isPending} onPress={form.submit} />
      <SingleSignOnButton onAnswer={onAnswer} />
      <Button kind="plain" label="Forgot password" onPress={() => router.push('/forgot')} />
      {canChooseServer && <Button kind="plain" label="Change server" onPress={() => router.replace('/server')} />}
    </EntryPage>
  );
}

function NewPasswordStep({ ticket, onAnswer, onCancel }: StepProps & { ticket: string; onCancel(): void }) {
  const form = useForm({
    initial: { ticket, newPassword: '', client: CLIENT_KIND },
    schema: authRoutes.continue.body,
    onSubmit: async (body) => onAnswer(await api(authRoutes.continue, { body })),
  });
  return (
    <EntryPage icon="key" title="Choose your password" subtitle="It replaces the temporary one.">
      <NewPasswordField autoFocus {...form.field('newPassword')} onSubmitEditing={form.submit} />
      <Notice text={form.problem} />
      <Button label="Save and continue" busy={form.isPending} onPress={form.submit} />
      <Button kind="plain" label="Back to sign in" onPress={onCancel} />
    </EntryPage>
  );
}

export function SignInFlow() {
  const [ticket, setTicket] = useState<string>();
  const onAnswer = async (answer: SignInAnswer) => ('step' in answer ? setTicket(answer.ticket) : beginSession(answer));
  if (!serverAddress()) return <Redirect href="/server" />;
  return ticket ? (
    <NewPasswordStep ticket={ticket} onAnswer={onAnswer} onCancel={() => setTicket(undefined)} />
  ) : (
    <CredentialsStep onAnswer={onAnswer} />
  );
}
