import { securityRoutes } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { explainLostAnswer } from '@/services/session/savingPassword';
import { toast } from '@/services/toast';
import { keepForLock } from './keepForLock';
import { askForPasskey } from './usePasskeySupport';

export function useChangePassword(onDone: () => void, usesPasskey: boolean) {
  const [attempt] = useState(randomUUID);
  return useForm({
    initial: { currentPassword: '', newPassword: '', code: '' },
    schema: securityRoutes.changePassword.body,
    toInput: (values) => ({ ...values, code: values.code || undefined }),
    async onSubmit(body) {
      const passkey = usesPasskey ? await askForPasskey() : undefined;
      await api(securityRoutes.changePassword, { body: { ...body, attempt, passkey } }).catch(explainLostAnswer);
      await keepForLock(body.newPassword);
      toast.done('Password changed. Your other devices were signed out.');
      onDone();
      await refetch(securityRoutes.devices);
    },
  });
}
