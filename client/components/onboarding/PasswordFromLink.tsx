import { authRoutes, type RouteAnswer } from '@muster/contract';
import { router } from 'expo-router';
import { EntryPage } from '@/components/security/EntryPage';
import { NewPasswordField, SignInNameField } from '@/components/security/fields';
import { confirmSignOut } from '@/components/shell/signOutWithWarning';
import { Button, Loaded, Notice } from '@/components/ui';
import { useLinkValue } from '@/hooks/onboarding/useLinkValue';
import { useMailedLink } from '@/hooks/onboarding/useMailedLink';
import { useResetPassword } from '@/hooks/onboarding/useResetPassword';
import type { OnAnswer } from '@/hooks/onboarding/useSignInSteps';
import { hasCode } from '@/services/api';
import { useSession } from '@/stores/session';
import { SharedComputerChoice } from './SharedComputerChoice';
import { SignInSteps } from './SignInSteps';

const toSignIn = () => router.replace('/sign-in');

interface Props {
  token: string;
  onAnswer: OnAnswer;
}

function ChoiceForm({ token, link, onAnswer }: Props & { link: RouteAnswer<typeof authRoutes.link> }) {
  const isSignedIn = useSession((state) => state.user !== null);
  const form = useResetPassword({ token, email: link.email, onAnswer, confirmSignOut });
  return (
    <>
      <SignInNameField readOnly value={link.email} />
      <NewPasswordField autoFocus owner={{ token }} {...form.field('newPassword')} onSubmitEditing={form.submit} />
      {!isSignedIn && <SharedComputerChoice />}
      <Notice text={form.problem} />
      <Button label="Save and sign in" loading={form.isPending} onPress={form.submit} />
    </>
  );
}

function LinkStep({ token, onAnswer }: Props) {
  const link = useMailedLink(token);
  if (hasCode(link.error, 'linkExpired')) {
    return (
      <EntryPage
        icon="link-off"
        title="This link no longer works"
        subtitle="It has been used, or it has expired. If you saved a password with it, sign in with that."
      >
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
