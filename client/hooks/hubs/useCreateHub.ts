import { hubRoutes } from '@muster/contract';
import { router } from 'expo-router';
import { useForm } from '@/hooks/useForm';
import { useNewId } from '@/hooks/useNewId';
import { api } from '@/services/api';
import { storeHub } from '@/services/hubs/live';

export function useCreateHub() {
  const id = useNewId();
  return useForm({
    initial: { name: '', description: '' },
    schema: hubRoutes.create.body,
    async onSubmit(body) {
      storeHub(await api(hubRoutes.create, { body: { ...body, id } }));
      router.replace(`/hubs/${id}`);
    },
  });
}
