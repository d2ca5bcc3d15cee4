import { chatRoutes } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { useNewId } from '@/hooks/useNewId';
import { api } from '@/services/api';

export const useCreateTopic = (id: string, onCreated: (topicId: string) => void) =>
  useForm({
    initial: { id: useNewId(), name: '' },
    schema: chatRoutes.createTopic.body,
    onSubmit: async (body) => onCreated((await api(chatRoutes.createTopic, { params: { id }, body })).id),
  });
