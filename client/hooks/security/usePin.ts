import { pinRoutes, typedPinSchema } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';

export const repeatedPinSchema = pinRoutes.set.body
  .extend({ again: typedPinSchema })
  .refine(({ pin, again }) => pin === again, { path: ['again'], error: 'The two PINs differ' });

export const usePinStatus = () => useApiQuery(pinRoutes.status, {}, { alwaysFresh: true });

export const useSetPin = (onSet: () => void) =>
  useForm({
    initial: { pin: '', again: '' },
    schema: repeatedPinSchema,
    async onSubmit({ pin }) {
      await api(pinRoutes.set, { body: { pin } });
      await refetch(pinRoutes.status);
      toast.done('PIN saved');
      onSet();
    },
  });

export const useRemovePin = () =>
  useAction(async () => {
    const message = "You then need your password on your site's devices.";
    if (!(await askToConfirm({ title: 'Remove your PIN?', message, action: 'Remove', destructive: true }))) return;
    await api(pinRoutes.remove, {});
    await refetch(pinRoutes.status);
  });
