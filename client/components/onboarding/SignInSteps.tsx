import { authRoutes, type SignInAnswer } from '@muster/contract';
import { useState, type ReactNode } from 'react';
import { codeSchema, EnrolmentForm, RecoveryCodes } from '@/components/security/enrolment';
import { Button, Notice } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { api, hasCode } from '@/services/api';
import { CLIENT_KIND } from '@/services/session/refreshToken';
import { beginSession } from '@/services/session/session';
import { toast } from '@/services/toast';
import { EntryPage } from './EntryPage';
import { AnyCodeField, EmailField, NewPasswordField } from './fields';

export type OnAnswer = (answer: SignInAnswer, email?: string) => Promise<void>;

interface StepProps {
  proceed(proof: { code?: string; newPassword?: string }): Promise<void>;
  children: ReactNode;
}

const proofSchema = authRoutes.continue.body.pick({ newPassword: true });

function NewPasswordStep({ email, proceed, children }: StepProps & { email: string }) {
  const form = useForm({ initial: { newPassword: '' }, schema: proofSchema, onSubmit: proceed });
  return (
    <EntryPage icon="key" title="Choose your password" subtitle="It replaces the temporary one.">
      <EmailField readOnly value={email} />
      <NewPasswordField
        autoFocus
        owner={{ name: '', email }}
        {...form.field('newPassword')}
        onSubmitEditing={form.submit}
      />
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

interface Props {
  /** The form that starts the sign-in. */
  children(onAnswer: OnAnswer): ReactNode;
  onSignedIn?(): void;
  onCancel?(): void;
}

/** Takes over from any first form until the server has no further step. */
export function SignInSteps({ children, onSignedIn, onCancel }: Props) {
  const [answer, setAnswer] = useState<SignInAnswer>();
  const [email, setEmail] = useState('');

  const onAnswer: OnAnswer = async (next, typedEmail) => {
    if (typedEmail) setEmail(typedEmail);
    if ('step' in next || next.recoveryCodes) return setAnswer(next);
    await beginSession(next);
    onSignedIn?.();
  };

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

  const startAgain = () => (setAnswer(undefined), onCancel?.());
  const proceed: StepProps['proceed'] = (proof) =>
    api(authRoutes.continue, { body: { ...proof, ticket: answer.ticket, client: CLIENT_KIND } }).then(
      onAnswer,
      (error) => {
        if (!hasCode(error, 'ticketExpired')) throw error;
        toast.problem(error);
        startAgain();
      },
    );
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
    <NewPasswordStep email={email} proceed={proceed}>
      {back}
    </NewPasswordStep>
  );
}
