import { chatRoutes } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { openPath, type AppPath } from '@/hooks/useOpen';
import { api } from '@/services/api';
import { storeChat } from '@/services/chat/chatCache';

export function useOpenDirectChat(go: (path: AppPath) => void = openPath) {
  return useAction(async (userId: string) => {
    const chat = await api(chatRoutes.create, { body: { kind: 'direct', userId } });
    storeChat(chat);
    go(`/chats/${chat.id}`);
  });
}
