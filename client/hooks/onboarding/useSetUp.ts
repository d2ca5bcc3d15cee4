import { authRoutes } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { CLIENT_KIND } from '@/services/session/refreshToken';
import type { OnAnswer } from './useSignInSteps';

export function useSetUp(token: string, onAnswer: OnAnswer) {
  return useForm({
    initial: { organisation: '', name: '', email: '', password: '' },
    schema: authRoutes.setup.body,
    toInput: (values) => ({ ...values, token, client: CLIENT_KIND }),
    onSubmit: async (body) => onAnswer(await api(authRoutes.setup, { body })),
  });
}
