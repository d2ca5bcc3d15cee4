import { MINUTE } from '@muster/contract';
import { Redirect, router } from 'expo-router';
import { useRef } from 'react';
import { Linking, type TextInput } from 'react-native';
import { EntryPage } from '@/components/security/EntryPage';
import { CurrentPasswordField, SignInNameField } from '@/components/security/fields';
import { PasskeyButton } from '@/components/security/PasskeyButton';
import { Button, Notice } from '@/components/ui';
import { SingleSignOnButton } from '@/components/workCredentials/SingleSignOnButton';
import { useLinkValue } from '@/hooks/onboarding/useLinkValue';
import { usePasskeySignIn } from '@/hooks/onboarding/usePasskeySignIn';
import { useSignIn } from '@/hooks/onboarding/useSignIn';
import type { OnAnswer } from '@/hooks/onboarding/useSignInSteps';
import { useOrganisation } from '@/hooks/security/useOrganisation';
import { useGivesUp } from '@/hooks/useGivesUp';
import { useWide } from '@/hooks/useWide';
import { canChooseServer, serverAddress } from '@/services/http/serverAddress';
import { USERNAME_AUTOFILL } from '@/services/session/passkeyDevice';
import { CLIENT_KIND } from '@/services/session/refreshToken';
import { useSession } from '@/stores/session';
import { useIsSiteDevice } from '@/stores/siteDevice';
import { SharedComputerChoice } from './SharedComputerChoice';
import { SignInSteps } from './SignInSteps';

function CredentialsStep({ linkedEmail, onAnswer }: { linkedEmail: string; onAnswer: OnAnswer }) {
  const organisation = useOrganisation({ alwaysFresh: true }).data;
  const endedBecause = useSession((state) => state.endedBecause);
  const offersApp = !useWide() && CLIENT_KIND === 'web' && linkedEmail !== '';
  const form = useSignIn(linkedEmail, onAnswer);
  const email = form.values.username;
  const passkey = usePasskeySignIn(onAnswer, { autofill: true });
  const isSiteDevice = useIsSiteDevice();
  useGivesUp(2 * MINUTE, form.values, () => isSiteDevice && router.replace('/pin'));
  const password = useRef<TextInput>(null);
  const openApp = () => Linking.openURL(`muster://sign-in?${new URLSearchParams({ server: serverAddress()!, email })}`);
  return (
    <EntryPage title="Sign in" subtitle={organisation && `to ${organisation.name}`}>
      {organisation?.needsSetup && (
        <Notice
          variant="info"
          text="This server has no admin yet. Open the one-time link that it printed when it started."
        />
      )}
      <SignInNameField
        autoComplete={USERNAME_AUTOFILL}
        returnKeyType="next"
        submitBehavior="submit"
        {...form.field('username')}
        onSubmitEditing={() => password.current?.focus()}
      />
      <CurrentPasswordField
        ref={password}
        returnKeyType="go"
        {...form.field('password')}
        onSubmitEditing={form.submit}
      />
      {!isSiteDevice && <SharedComputerChoice />}
      <Notice text={form.problem ?? (form.isDirty ? null : endedBecause)} />
      <Button label="Sign in" loading={form.isPending} onPress={form.submit} />
      <PasskeyButton label="Sign in with a passkey" variant="secondary" action={passkey} />
      <SingleSignOnButton onAnswer={onAnswer} passwordFailed={!!form.problem?.startsWith('Wrong')} />
      <Button
        variant="ghost"
        label="Forgot password"
        onPress={() => router.push(`/forgot#${new URLSearchParams({ email })}`)}
      />
      {offersApp && <Button variant="ghost" label="Open in the phone app" onPress={openApp} />}
      {isSiteDevice ? (
        <Button variant="ghost" label="Use a PIN" onPress={() => router.replace('/pin')} />
      ) : (
        <Button variant="ghost" label="Set up a site device" onPress={() => router.push('/enrol')} />
      )}
      {canChooseServer && !isSiteDevice && (
        <Button variant="ghost" label="Change server" onPress={() => router.replace('/server')} />
      )}
    </EntryPage>
  );
}

export function SignInFlow() {
  const [server, email] = [useLinkValue('server'), useLinkValue('email')];
  // Anyone can make a link, so the person sees and accepts a new server before typing a password for it.
  if (!serverAddress() || (canChooseServer && server && server !== serverAddress())) {
    return <Redirect href={{ pathname: '/server', params: { server, email } }} />;
  }
  return (
    <SignInSteps>{(onAnswer) => <CredentialsStep key={email} linkedEmail={email} onAnswer={onAnswer} />}</SignInSteps>
  );
}
