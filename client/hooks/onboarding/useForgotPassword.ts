import { authRoutes } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';

export function useForgotPassword(username: string) {
  return useForm({
    initial: { username },
    schema: authRoutes.forgot.body,
    onSubmit: (body) => api(authRoutes.forgot, { body }),
  });
}
