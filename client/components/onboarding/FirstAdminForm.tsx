import { authRoutes } from '@muster/contract';
import { useLocalSearchParams } from 'expo-router';
import { Button, Notice, TextField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { CLIENT_KIND } from '@/services/session/refreshToken';
import { beginSession } from '@/services/session/session';
import { EntryPage } from './EntryPage';
import { EmailField, NewPasswordField } from './fields';

export function FirstAdminForm() {
  const token = new URLSearchParams(useLocalSearchParams<{ '#': string }>()['#']).get('token') ?? '';
  const form = useForm({
    initial: { organisation: '', name: '', email: '', password: '' },
    schema: authRoutes.setup.body,
    toInput: (values) => ({ ...values, token, client: CLIENT_KIND }),
    async onSubmit(body) {
      const answer = await api(authRoutes.setup, { body });
      if (!('step' in answer)) await beginSession(answer);
    },
  });
  return (
    <EntryPage title="Set up Muster" subtitle="Name your organisation and create its first admin.">
      <TextField label="Organisation" autoComplete="organization" {...form.field('organisation')} />
      <TextField label="Your name" autoComplete="name" {...form.field('name')} />
      <EmailField {...form.field('email')} />
      <NewPasswordField label="Password" {...form.field('password')} onSubmitEditing={form.submit} />
      <Notice text={form.problem} />
      <Button label="Create admin" busy={form.isPending} onPress={form.submit} />
    </EntryPage>
  );
}
