import { accountAdminRoutes, type IdentityCheck } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { refetchPeople } from '@/services/directory/refetchPeople';
import { toast } from '@/services/toast';

export function useResetSecondFactor(id: string, onDone: () => void) {
  return useForm({
    initial: { checked: null as IdentityCheck | null },
    schema: accountAdminRoutes.resetSecondFactor.query,
    async onSubmit(query) {
      await api(accountAdminRoutes.resetSecondFactor, { params: { id }, query });
      toast.done('Second factor reset');
      onDone();
      refetchPeople();
    },
  });
}
