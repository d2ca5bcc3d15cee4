import { authRoutes } from '@muster/contract';
import { router } from 'expo-router';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { CLIENT_KIND } from '@/services/session/refreshToken';
import { signOut } from '@/services/session/session';
import { toast } from '@/services/toast';
import { useSession } from '@/stores/session';
import type { OnAnswer } from './useSignInSteps';

export function useResetPassword(token: string, email: string, onAnswer: OnAnswer) {
  return useForm({
    initial: { token, newPassword: '' },
    schema: authRoutes.reset.body,
    async onSubmit(body) {
      await api(authRoutes.reset, { body });
      if (useSession.getState().user) await signOut();
      const credentials = { email, password: body.newPassword, client: CLIENT_KIND };
      await api(authRoutes.login, { body: credentials }).then(onAnswer, () => {
        toast.done('Your password is saved. Sign in with it.');
        router.replace('/sign-in');
      });
    },
  });
}
