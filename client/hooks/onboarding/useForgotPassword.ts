import { authRoutes } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';

export function useForgotPassword(email: string) {
  return useForm({
    initial: { email },
    schema: authRoutes.forgot.body,
    onSubmit: (body) => api(authRoutes.forgot, { body }),
  });
}
