import { apiTokenRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { storeAnswer } from '@/services/offline/cache';
import { toast } from '@/services/toast';

const { scimSettings, setScimSettings } = apiTokenRoutes;

export const useScimSettings = () => useApiQuery(scimSettings, {}, { alwaysFresh: true });

export const useSaveScimSettings = (siteAttribute: string) =>
  useForm({
    initial: { siteAttribute },
    schema: setScimSettings.body,
    async onSubmit(body, { base }) {
      storeAnswer(scimSettings, {}, await api(setScimSettings, { body: { ...body, base } }));
      toast.done('Saved');
    },
  });
