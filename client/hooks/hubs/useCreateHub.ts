import { hubRoutes } from '@muster/contract';
import { router } from 'expo-router';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { storeHub } from '@/services/hubs/live';

export function useCreateHub() {
  return useForm({
    keptAs: 'hub:new',
    initial: { name: '', description: '' },
    schema: hubRoutes.create.body,
    async onSubmit(body, { id }) {
      storeHub(await api(hubRoutes.create, { body: { ...body, id } }));
      router.replace(`/hubs/${id}`);
    },
  });
}
