import { authRoutes, type RouteAnswer } from '@muster/contract';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Button, Loaded, Notice } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { api, hasCode } from '@/services/api';
import { CLIENT_KIND } from '@/services/session/refreshToken';
import { signOut } from '@/services/session/session';
import { toast } from '@/services/toast';
import { useSession } from '@/stores/session';
import { EntryPage } from './EntryPage';
import { EmailField, NewPasswordField } from './fields';
import { SharedComputerChoice } from './SharedComputerChoice';
import { SignInSteps, type OnAnswer } from './SignInSteps';
import { useLinkValue } from './useLinkValue';

const toSignIn = () => router.replace('/sign-in');

interface Props {
  token: string;
  onAnswer: OnAnswer;
}

function ChoiceForm({ token, link, onAnswer }: Props & { link: RouteAnswer<typeof authRoutes.link> }) {
  const isSignedIn = useSession((state) => state.user !== null);
  const form = useForm({
    initial: { token, newPassword: '' },
    schema: authRoutes.reset.body,
    async onSubmit(body) {
      await api(authRoutes.reset, { body });
      if (isSignedIn) await signOut();
      const credentials = { email: link.email, password: body.newPassword, client: CLIENT_KIND };
      await api(authRoutes.login, { body: credentials }).then(onAnswer, () => {
        toast.done('Your password is saved. Sign in with it.');
        toSignIn();
      });
    },
  });
  return (
    <>
      <EmailField readOnly value={link.email} />
      <NewPasswordField autoFocus owner={link} {...form.field('newPassword')} onSubmitEditing={form.submit} />
      {!isSignedIn && <SharedComputerChoice />}
      <Notice text={form.problem} />
      <Button label="Save and sign in" loading={form.isPending} onPress={form.submit} />
    </>
  );
}

function LinkStep({ token, onAnswer }: Props) {
  const link = useQuery({
    queryKey: [authRoutes.link.path, token],
    queryFn: () => api(authRoutes.link, { body: { token } }),
    gcTime: 0,
  });
  if (hasCode(link.error, 'linkExpired')) {
    return (
      <EntryPage icon="link-off" title="This link no longer works" subtitle="It has been used, or it has expired.">
        <Button label="Get a new link" onPress={() => router.replace('/forgot')} />
        <Button variant="ghost" label="Back to sign in" onPress={toSignIn} />
      </EntryPage>
    );
  }
  const subtitle = link.data?.isInvitation ? `Welcome, ${link.data.name}.` : '';
  return (
    <EntryPage icon="key" title="Choose your password" subtitle={subtitle}>
      <Loaded query={link}>{(data) => <ChoiceForm token={token} link={data} onAnswer={onAnswer} />}</Loaded>
    </EntryPage>
  );
}

/** Where invitations and reset links lead. */
export function PasswordFromLink() {
  const token = useLinkValue('token');
  return (
    <SignInSteps onSignedIn={() => router.replace('/chats')} onCancel={toSignIn}>
      {(onAnswer) => <LinkStep key={token} token={token} onAnswer={onAnswer} />}
    </SignInSteps>
  );
}
