import { authRoutes } from '@muster/contract';
import { router } from 'expo-router';
import { Button, Notice, TextField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { CLIENT_KIND } from '@/services/session/refreshToken';
import { EntryPage } from './EntryPage';
import { EmailField, NewPasswordField } from './fields';
import { SignInSteps, type OnAnswer } from './SignInSteps';
import { useLinkValue } from './useLinkValue';

function SetupStep({ onAnswer }: { onAnswer: OnAnswer }) {
  const token = useLinkValue('token');
  const form = useForm({
    initial: { organisation: '', name: '', email: '', password: '' },
    schema: authRoutes.setup.body,
    toInput: (values) => ({ ...values, token, client: CLIENT_KIND }),
    onSubmit: async (body) => onAnswer(await api(authRoutes.setup, { body })),
  });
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
