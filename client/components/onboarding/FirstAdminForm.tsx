import { router } from 'expo-router';
import { EntryPage } from '@/components/security/EntryPage';
import { EmailField, NewPasswordField } from '@/components/security/fields';
import { Button, Notice, TextField } from '@/components/ui';
import { useLinkValue } from '@/hooks/onboarding/useLinkValue';
import { useSetUp } from '@/hooks/onboarding/useSetUp';
import type { OnAnswer } from '@/hooks/onboarding/useSignInSteps';
import { useOrganisation } from '@/hooks/security/useOrganisation';
import { SignInSteps } from './SignInSteps';

function SetupStep({ onAnswer }: { onAnswer: OnAnswer }) {
  const token = useLinkValue('token');
  const form = useSetUp(token, onAnswer);
  const organisation = useOrganisation({ alwaysFresh: true }).data;
  if (organisation?.needsSetup === false && !form.isPending) {
    return (
      <EntryPage icon="link-off" title="Muster is already set up" subtitle="This link worked only once.">
        <Button label="Go to sign in" onPress={() => router.replace('/sign-in')} />
        <Notice variant="info" text="If no admin can sign in, run “muster admin create” on the server." />
      </EntryPage>
    );
  }
  return (
    <EntryPage title="Set up Muster" subtitle="Name your organisation and create its first admin.">
      <TextField label="Organisation" autoComplete="organization" {...form.field('organisation')} />
      <TextField label="Your name" autoComplete="name" {...form.field('name')} />
      <EmailField {...form.field('email')} />
      <NewPasswordField
        label="Password"
        owner={{ name: form.values.name, email: form.values.email, organisation: form.values.organisation }}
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
