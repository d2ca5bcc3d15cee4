import { chatRoutes, groupRoutes, type Chat } from '@muster/contract';
import { editAnswer, editItems, refetch } from '@/services/offline/cache';
import { onServerEvent } from '@/services/realtime/events';

onServerEvent('members:update', ({ id, memberCount }) => {
  const recounted = (chat: Chat) => (chat.id === id ? { ...chat, memberCount } : chat);
  editAnswer(chatRoutes.get, { params: { id } }, recounted);
  editItems(chatRoutes.list, {}, (chats) => chats.map(recounted));
  void refetch(groupRoutes.members, { params: { id } });
});
