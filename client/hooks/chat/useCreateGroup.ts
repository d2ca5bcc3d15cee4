import { chatRoutes, newGroupSchema, type PersonRef } from '@muster/contract';
import { router } from 'expo-router';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { storeChat } from '@/services/chat/chatCache';

export const useCreateGroup = () =>
  useForm({
    initial: { name: '', firstTopic: '', members: [] as PersonRef[] },
    schema: newGroupSchema,
    toInput: ({ members, firstTopic, ...group }) => ({
      ...group,
      firstTopic: firstTopic.trim() || null,
      kind: 'group',
      memberIds: members.map(({ id }) => id),
    }),
    async onSubmit(body, { id }) {
      const group = await api(chatRoutes.create, { body: { ...body, id } });
      storeChat(group);
      router.replace(`/chats/${group.id}`);
    },
  });
