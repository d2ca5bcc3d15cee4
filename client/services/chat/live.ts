import { groupRoutes } from '@muster/contract';
import { refetch } from '@/services/offline/cache';
import { discardEntry, reloadOutbox } from '@/services/offline/outbox';
import { tray } from '@/services/push/tray';
import { onServerEvent } from '@/services/realtime/events';
import { removeStored } from '@/services/storage/storedValue';
import { toast } from '@/services/toast';
import {
  cachedChat,
  draftPrefix,
  forgetChat,
  storeChat,
  storeMessage,
  storeReadMark,
  storeMessageUpdate,
} from './chatCache';
import { messageOutbox } from './messageOutbox';

/** Removes all that this device holds of a chat that the person has left or been removed from. */
function removeChatFromDevice(id: string) {
  const unsent = messageOutbox.among(reloadOutbox()).filter(({ payload }) => payload.conversationId === id);
  if (unsent.length > 0)
    toast.problem(`Your messages were not sent: you are no longer in ${cachedChat(id)?.name ?? 'the group'}.`);
  unsent.forEach(discardEntry);
  removeStored((key) => key.startsWith(`draft:${draftPrefix(id)}`));
  forgetChat(id);
  void tray.dismiss(id);
}

function dismissIfRead(id: string) {
  if (cachedChat(id)?.unreadCount === 0) void tray.dismiss(id);
}

onServerEvent('message:new', storeMessage);

onServerEvent('message:update', (message) => {
  storeMessageUpdate(message);
  if (message.deleted) void tray.dismiss(message.conversationId);
});

onServerEvent('conversation:update', (chat) => {
  if ('removed' in chat) return removeChatFromDevice(chat.id);
  storeChat(chat);
  dismissIfRead(chat.id);
  void refetch(groupRoutes.members, { params: { id: chat.id } });
});

onServerEvent('readMark:update', (mark) => {
  storeReadMark(mark);
  dismissIfRead(mark.conversationId);
});

onServerEvent('stream:lost', ({ stream }) => {
  const [kind, id] = stream.split(':');
  if (kind === 'conversation' && id) removeChatFromDevice(id);
});
