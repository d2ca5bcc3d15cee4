import { chatRoutes } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';

export const useCreateTopic = (groupId: string, onCreated: (topicId: string) => void) =>
  useForm({
    initial: { name: '' },
    schema: chatRoutes.createTopic.body,
    onSubmit: async (body, { id }) =>
      onCreated((await api(chatRoutes.createTopic, { params: { id: groupId }, body: { ...body, id } })).id),
  });
