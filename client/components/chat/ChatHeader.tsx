import type { Chat } from '@muster/contract';
import { router } from 'expo-router';
import { ChatCallButtons } from '@/components/calls/ChatCallButtons';
import { IconButton, PageHeader } from '@/components/ui';
import { chatTitle } from '@/services/chat/chatCache';
import { ChatAvatar } from './ChatAvatar';

export function ChatHeader({ chat }: { chat: Chat | undefined }) {
  return (
    <PageHeader
      tinted
      besideList
      back="/chats"
      title={chat && chatTitle(chat)}
      leading={chat && <ChatAvatar chat={chat} size={32} />}
    >
      {chat && <ChatCallButtons chat={chat} />}
      {chat?.kind === 'group' && (
        <IconButton name="people-outline" label="Members" onPress={() => router.push(`/chats/${chat.id}/members`)} />
      )}
    </PageHeader>
  );
}
