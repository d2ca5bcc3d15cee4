import './messageOutbox';
import { chatRoutes } from '@muster/contract';
import { refetch } from '@/services/offline/cache';
import { onServerEvent } from '@/services/realtime/events';
import { dropChat, storeChat, storeMessage } from './chatCache';

onServerEvent('message:new', storeMessage);

onServerEvent('conversation:update', (chat) => {
  if ('removed' in chat) return dropChat(chat.id);
  storeChat(chat);
  void refetch(chatRoutes.members, { params: { id: chat.id } });
});

onServerEvent('stream:lost', ({ stream }) => {
  const [kind, id] = stream.split(':');
  if (kind === 'conversation' && id) dropChat(id);
});
