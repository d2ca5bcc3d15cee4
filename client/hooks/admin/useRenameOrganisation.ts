import { authRoutes, consoleRoutes } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';

export const useRenameOrganisation = (name: string) =>
  useForm({
    initial: { name },
    schema: consoleRoutes.renameOrganisation.body,
    async onSubmit(body, { base }) {
      await api(consoleRoutes.renameOrganisation, { body: { ...body, base } });
      await refetch(authRoutes.organisation);
      toast.done('Saved');
    },
  });
