import { passkeyRoutes, securityRoutes, type Passkey } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { deviceName } from '@/services/http/deviceName';
import { refetch } from '@/services/offline/cache';
import { createPasskey } from '@/services/session/passkeyDevice';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { usePasskeyAction } from './usePasskeySupport';

export const usePasskeys = () => useApiQuery(passkeyRoutes.list, {}, { alwaysFresh: true });

const refetchFactors = () => Promise.all([refetch(passkeyRoutes.list), refetch(securityRoutes.summary)]);

export const useAddPasskey = (onRecoveryCodes: (codes: string[]) => void) =>
  usePasskeyAction(async () => {
    const passkey = await createPasskey(await api(passkeyRoutes.creationOptions, {}));
    const { recoveryCodes } = await api(passkeyRoutes.add, { body: { name: deviceName().slice(0, 60), passkey } });
    if (recoveryCodes) onRecoveryCodes(recoveryCodes);
    else toast.done('Passkey added');
    await refetchFactors();
  });

export const useRenamePasskey = ({ id, name }: Passkey, onDone: () => void) =>
  useForm({
    initial: { name },
    schema: passkeyRoutes.rename.body,
    async onSubmit(body, { base }) {
      await api(passkeyRoutes.rename, { params: { id }, body: { ...body, base } });
      await refetch(passkeyRoutes.list);
      onDone();
    },
  });

export const useRemovePasskey = () =>
  useAction(async ({ id, name }: Passkey) => {
    const message = 'It no longer signs you in. Delete it from the device or password manager too.';
    if (!(await askToConfirm({ title: `Remove “${name}”?`, message, action: 'Remove', destructive: true }))) return;
    await api(passkeyRoutes.remove, { params: { id } }).finally(refetchFactors);
    toast.done('Passkey removed');
  });
