import { authRoutes, type AcceptedFactors } from '@muster/contract';
import type { ReactNode } from 'react';
import { codeSchema, EnrolmentForm, RecoveryCodes } from '@/components/security/enrolment';
import { EntryPage } from '@/components/security/EntryPage';
import { AnyCodeField, NewPasswordField, SignInNameField } from '@/components/security/fields';
import { PasskeyButton } from '@/components/security/PasskeyButton';
import { Button, Notice } from '@/components/ui';
import { useEnrolPasskey, usePasskeySignIn } from '@/hooks/onboarding/usePasskeySignIn';
import { useSignInSteps, type OnAnswer, type Proceed, type SignInCallbacks } from '@/hooks/onboarding/useSignInSteps';
import { useForm } from '@/hooks/useForm';

interface StepProps {
  proceed: Proceed;
  children: ReactNode;
}

const proofSchema = authRoutes.continue.body.pick({ newPassword: true });

function NewPasswordStep({ email, ticket, proceed, children }: StepProps & { email: string; ticket: string }) {
  const form = useForm({ initial: { newPassword: '' }, schema: proofSchema, onSubmit: proceed });
  return (
    <EntryPage icon="key" title="Choose your password" subtitle="It replaces the temporary one.">
      <SignInNameField readOnly value={email} />
      <NewPasswordField autoFocus owner={{ ticket }} {...form.field('newPassword')} onSubmitEditing={form.submit} />
      <Notice text={form.problem} />
      <Button label="Save and continue" loading={form.isPending} onPress={form.submit} />
      {children}
    </EntryPage>
  );
}

interface PasskeyStepProps {
  ticket: string;
  onAnswer: OnAnswer;
}

function CodeStep({
  accepts,
  ticket,
  onAnswer,
  proceed,
  children,
}: StepProps & PasskeyStepProps & { accepts: AcceptedFactors }) {
  const form = useForm({ initial: { code: '' }, schema: codeSchema, onSubmit: proceed });
  const passkey = usePasskeySignIn(onAnswer, { ticket });
  const hasOnlyFormerPasskeys = !accepts.app && !accepts.passkey;
  return (
    <EntryPage
      icon="phonelink-lock"
      title={accepts.passkey ? 'Use your passkey' : 'Enter your code'}
      subtitle="Your account has a second factor."
    >
      {accepts.passkey && <PasskeyButton explains label="Use a passkey" action={passkey} />}
      {hasOnlyFormerPasskeys && (
        <Notice variant="info" text="Your passkeys no longer work, because this server's address has changed." />
      )}
      <AnyCodeField
        hasApp={accepts.app}
        autoFocus={!accepts.passkey}
        {...form.field('code')}
        onSubmitEditing={form.submit}
      />
      <Notice text={form.problem} />
      <Button
        variant={accepts.passkey ? 'secondary' : 'primary'}
        label="Continue"
        loading={form.isPending}
        onPress={form.submit}
      />
      {children}
    </EntryPage>
  );
}

function NewPasskeyButton({ ticket, onAnswer, isOnlyWay }: PasskeyStepProps & { isOnlyWay?: boolean }) {
  const enrol = useEnrolPasskey(onAnswer, ticket);
  return isOnlyWay ? (
    <PasskeyButton explains label="Add a passkey" action={enrol} />
  ) : (
    <PasskeyButton variant="secondary" label="Add a passkey instead" action={enrol} />
  );
}

interface Props extends SignInCallbacks {
  /** The form that starts the sign-in. */
  children(onAnswer: OnAnswer): ReactNode;
}

/** Takes over from any first form until the server has no further step. */
export function SignInSteps({ children, ...callbacks }: Props) {
  const { answer, email, onAnswer, proceed, startAgain } = useSignInSteps(callbacks);
  if (!answer) return children(onAnswer);
  if (!('step' in answer)) {
    return (
      <EntryPage icon="verified-user" title="Save your recovery codes">
        <RecoveryCodes
          codes={answer.recoveryCodes ?? []}
          onDone={() => onAnswer({ ...answer, recoveryCodes: undefined })}
        />
      </EntryPage>
    );
  }

  const back = <Button variant="ghost" label="Back to sign in" onPress={startAgain} />;
  if (answer.step === 'enrol') {
    return (
      <EntryPage icon="phonelink-lock" title="Add a second factor" subtitle="Your organisation requires one.">
        <EnrolmentForm enrolment={answer} onSubmit={proceed} />
        <NewPasskeyButton ticket={answer.ticket} onAnswer={onAnswer} />
        {back}
      </EntryPage>
    );
  }
  if (answer.step === 'passkey') {
    return (
      <EntryPage
        icon="fingerprint"
        title="Add a passkey"
        subtitle="Your organisation requires one of admins and the helpdesk."
      >
        <NewPasskeyButton isOnlyWay ticket={answer.ticket} onAnswer={onAnswer} />
        {back}
      </EntryPage>
    );
  }
  if (answer.step === 'code')
    return (
      <CodeStep accepts={answer.accepts} ticket={answer.ticket} onAnswer={onAnswer} proceed={proceed}>
        {back}
      </CodeStep>
    );
  return (
    <NewPasswordStep email={email} ticket={answer.ticket} proceed={proceed}>
      {back}
    </NewPasswordStep>
  );
}
