import type { Chat } from '@muster/contract';
import { Avatar } from '@/components/ui';
import { chatTitle } from '@/services/chat/chatCache';

export function ChatAvatar({ chat, size }: { chat: Chat; size?: number }) {
  return <Avatar of={chat.peer ?? { id: chat.id, name: chatTitle(chat) }} group={chat.kind === 'group'} size={size} />;
}
