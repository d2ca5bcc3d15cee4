import { authRoutes } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { CLIENT_KIND } from '@/services/session/refreshToken';
import type { OnAnswer } from './useSignInSteps';

export function useSignIn(linkedName: string, onAnswer: OnAnswer) {
  return useForm({
    initial: { username: linkedName, password: '', client: CLIENT_KIND },
    schema: authRoutes.login.body,
    onSubmit: async (body) => onAnswer(await api(authRoutes.login, { body }), body.username, body.password),
  });
}
