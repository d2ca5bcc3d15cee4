import { chatRoutes, groupRoutes, type Chat } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';

export const useRenameGroup = ({ id, name }: Chat, onRenamed: () => void) =>
  useForm({
    initial: { name: name ?? '' },
    schema: groupRoutes.edit.body,
    async onSubmit(body, { base }) {
      await api(groupRoutes.edit, { params: { id }, body: { ...body, base } });
      await refetch(chatRoutes.get, { params: { id } });
      onRenamed();
    },
  });
