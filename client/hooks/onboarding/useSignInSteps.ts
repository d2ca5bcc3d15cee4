import { authRoutes, MINUTE, type SignInAnswer } from '@muster/contract';
import { useRef, useState } from 'react';
import { keepForLock } from '@/hooks/security/keepForLock';
import { useGivesUp } from '@/hooks/useGivesUp';
import { api, hasCode } from '@/services/api';
import { CLIENT_KIND } from '@/services/session/refreshToken';
import { explainLostAnswer, wasSavedBefore } from '@/services/session/savingPassword';
import { beginSession } from '@/services/session/session';
import { toast } from '@/services/toast';
import { useSiteDevice } from '@/stores/siteDevice';
import { signInWithSaved } from './signInWithSaved';

export type OnAnswer = (answer: SignInAnswer, email?: string, password?: string) => Promise<void>;
export type Proceed = (proof: { code?: string; newPassword?: string }) => Promise<void>;

export interface SignInCallbacks {
  onSignedIn?(): void;
  onCancel?(): void;
}

/** Follows the server's answers until it has no further step, then begins the session. */
export function useSignInSteps({ onSignedIn, onCancel }: SignInCallbacks) {
  const [answer, setAnswer] = useState<SignInAnswer>();
  const [email, setEmail] = useState('');
  const password = useRef<string>(undefined);

  const onAnswer: OnAnswer = async (next, typedEmail, typedPassword) => {
    password.current = typedPassword ?? password.current;
    if (typedEmail) setEmail(typedEmail);
    if ('step' in next || next.recoveryCodes) return setAnswer(next);
    await beginSession(next);
    await keepForLock(password.current);
    onSignedIn?.();
  };

  function startAgain() {
    password.current = undefined;
    setAnswer(undefined);
    onCancel?.();
  }

  // On a site device, the next person must not be able to finish this sign-in.
  const idleMinutes = useSiteDevice((state) => state.device?.idleMinutes);
  useGivesUp((idleMinutes ?? 0) * MINUTE, answer, () => {
    if (!idleMinutes || !answer) return;
    if (!('step' in answer)) api(authRoutes.logout, { body: { refreshToken: answer.refreshToken } }).catch(() => {});
    startAgain();
  });

  const proceed: Proceed = async (proof) => {
    if (!answer || !('step' in answer)) return;
    try {
      await onAnswer(
        await api(authRoutes.continue, { body: { ...proof, ticket: answer.ticket, client: CLIENT_KIND } }),
        email,
        proof.newPassword,
      );
    } catch (error) {
      if (proof.newPassword && wasSavedBefore(error)) {
        const next = await signInWithSaved(email, proof.newPassword);
        return next ? onAnswer(next, email, proof.newPassword) : startAgain();
      }
      if (!hasCode(error, 'ticketExpired')) throw proof.newPassword ? explainLostAnswer(error) : error;
      toast.problem(error);
      startAgain();
    }
  };

  return { answer, email, onAnswer, proceed, startAgain };
}
