import { securityRoutes } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';

export function useChangePassword(onDone: () => void) {
  return useForm({
    initial: { currentPassword: '', newPassword: '', code: '' },
    schema: securityRoutes.changePassword.body,
    toInput: (values) => ({ ...values, code: values.code || undefined }),
    async onSubmit(body) {
      await api(securityRoutes.changePassword, { body });
      toast.done('Password changed. Your other devices were signed out.');
      onDone();
      await refetch(securityRoutes.devices);
    },
  });
}
