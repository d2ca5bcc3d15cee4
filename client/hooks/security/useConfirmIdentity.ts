import { securityRoutes } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { askForPasskey, usePasskeyAction } from './usePasskeySupport';

export function useConfirmIdentity(onDone: () => void) {
  return useForm({
    initial: { password: '', code: '' },
    schema: securityRoutes.confirm.body,
    toInput: (values) => ({ ...values, code: values.code || undefined }),
    onSubmit: (body) => api(securityRoutes.confirm, { body }).then(onDone),
  });
}

export const useConfirmWithPasskey = (onDone: () => void) =>
  usePasskeyAction(async () => api(securityRoutes.confirm, { body: { passkey: await askForPasskey() } }).then(onDone));
