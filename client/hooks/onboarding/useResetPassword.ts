import { authRoutes } from '@muster/contract';
import { router } from 'expo-router';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { explainLostAnswer, wasSavedBefore } from '@/services/session/savingPassword';
import { signOut } from '@/services/session/session';
import { useSession } from '@/stores/session';
import { signInWithSaved } from './signInWithSaved';
import type { OnAnswer } from './useSignInSteps';

interface Options {
  token: string;
  email: string;
  onAnswer: OnAnswer;
  /** Whoever is signed in on this device is signed out, and may have unsent work. */
  confirmSignOut(title: string): Promise<boolean>;
}

export function useResetPassword({ token, email, onAnswer, confirmSignOut }: Options) {
  return useForm({
    initial: { token, newPassword: '' },
    schema: authRoutes.reset.body,
    async onSubmit(body) {
      const { user } = useSession.getState();
      if (user && !(await confirmSignOut(`Sign ${user.name} out?`))) return;
      await api(authRoutes.reset, { body }).catch((error) => wasSavedBefore(error) || explainLostAnswer(error));
      if (user) await signOut();
      const answer = await signInWithSaved(email, body.newPassword);
      await (answer ? onAnswer(answer) : router.replace('/sign-in'));
    },
  });
}
