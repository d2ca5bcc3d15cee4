import { chatRoutes } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { storeMessageUpdate } from '@/services/chat/chatCache';
import { askToConfirm } from '@/stores/prompts';

export const useDeleteMessage = () =>
  useAction(async (id: string) => {
    const message = 'Its text and files are removed for everyone.';
    if (await askToConfirm({ title: 'Delete this message?', message, action: 'Delete', destructive: true }))
      storeMessageUpdate(await api(chatRoutes.deleteMessage, { params: { id } }));
  });
