import { router } from 'expo-router';
import { EntryPage } from '@/components/security/EntryPage';
import { EmailField, NewPasswordField } from '@/components/security/fields';
import { Button, Notice, TextField } from '@/components/ui';
import { useLinkValue } from '@/hooks/onboarding/useLinkValue';
import { useSetUp } from '@/hooks/onboarding/useSetUp';
import type { OnAnswer } from '@/hooks/onboarding/useSignInSteps';
import { SignInSteps } from './SignInSteps';

function SetupStep({ onAnswer }: { onAnswer: OnAnswer }) {
  const token = useLinkValue('token');
  const form = useSetUp(token, onAnswer);
  return (
    <EntryPage title="Set up Muster" subtitle="Name your organisation and create its first admin.">
      <TextField label="Organisation" autoComplete="organization" {...form.field('organisation')} />
      <TextField label="Your name" autoComplete="name" {...form.field('name')} />
      <EmailField {...form.field('email')} />
      <NewPasswordField
        label="Password"
        owner={form.values}
        {...form.field('password')}
        onSubmitEditing={form.submit}
      />
      <Notice text={form.problem} />
      <Button label="Create admin" loading={form.isPending} onPress={form.submit} />
    </EntryPage>
  );
}

export function FirstAdminForm() {
  return (
    <SignInSteps onCancel={() => router.replace('/sign-in')}>
      {(onAnswer) => <SetupStep onAnswer={onAnswer} />}
    </SignInSteps>
  );
}
