import { chatRoutes, type Chat } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { storeChat } from '@/services/chat/chatCache';

export const useMute = ({ id }: Chat) =>
  useAction(async (muted: boolean) => storeChat(await api(chatRoutes.setMuted, { params: { id }, body: { muted } })))
    .run;
