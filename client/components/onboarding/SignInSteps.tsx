import { authRoutes } from '@muster/contract';
import type { ReactNode } from 'react';
import { codeSchema, EnrolmentForm, RecoveryCodes } from '@/components/security/enrolment';
import { EntryPage } from '@/components/security/EntryPage';
import { AnyCodeField, EmailField, NewPasswordField } from '@/components/security/fields';
import { Button, Notice } from '@/components/ui';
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
      <EmailField readOnly value={email} />
      <NewPasswordField autoFocus owner={{ ticket }} {...form.field('newPassword')} onSubmitEditing={form.submit} />
      <Notice text={form.problem} />
      <Button label="Save and continue" loading={form.isPending} onPress={form.submit} />
      {children}
    </EntryPage>
  );
}

function CodeStep({ proceed, children }: StepProps) {
  const form = useForm({ initial: { code: '' }, schema: codeSchema, onSubmit: proceed });
  return (
    <EntryPage icon="phonelink-lock" title="Enter your code" subtitle="Your account has a second factor.">
      <AnyCodeField autoFocus {...form.field('code')} onSubmitEditing={form.submit} />
      <Notice text={form.problem} />
      <Button label="Continue" loading={form.isPending} onPress={form.submit} />
      {children}
    </EntryPage>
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
        {back}
      </EntryPage>
    );
  }
  if (answer.step === 'code') return <CodeStep proceed={proceed}>{back}</CodeStep>;
  return (
    <NewPasswordStep email={email} ticket={answer.ticket} proceed={proceed}>
      {back}
    </NewPasswordStep>
  );
}
