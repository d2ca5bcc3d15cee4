import { excerptOf, type Chat } from '@muster/contract';
import { memo } from 'react';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { CountBadge, Icon, Row, Text, View } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { chatTitle, topicName } from '@/services/chat/chatCache';
import { messageOutbox } from '@/services/chat/messageOutbox';
import { useOutbox } from '@/services/offline/outbox';
import { formatRecent } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { ChatAvatar } from './ChatAvatar';

function previewOf(chat: Chat, myId: string): string {
  const { lastMessage, kind } = chat;
  if (!lastMessage) return 'No messages yet';
  const { senderId, sender, topicId, deleted } = lastMessage;
  const writer = senderId === myId ? 'You' : kind === 'group' && sender.name.split(' ')[0];
  const prefix = writer && !deleted ? `${writer}: ` : '';
  return joinDetails(topicId && topicName(chat, topicId), prefix + excerptOf(lastMessage));
}

/** A message that failed would otherwise go unnoticed until its topic was opened again. */
function Preview({ chat }: { chat: Chat }) {
  const me = useMe();
  const failedIn = useOutbox(({ entries }) => {
    const failed = messageOutbox.among(entries).find((it) => it.problem && it.payload.conversationId === chat.id);
    return failed?.payload.topicId;
  });
  const hasFailed = failedIn !== undefined;
  return (
    <Text tone={hasFailed ? 'danger' : 'muted'} numberOfLines={1}>
      {hasFailed
        ? joinDetails(failedIn && topicName(chat, failedIn), 'A message was not sent')
        : previewOf(chat, me.id)}
    </Text>
  );
}

interface Props {
  chat: Chat;
  current: boolean;
  onOpen(path: string): void;
}

export const ChatRow = memo(function ChatRow({ chat, current, onOpen }: Props) {
  const now = useNow();
  const topicId = chat.lastMessage?.topicId;
  return (
    <Row
      title={chatTitle(chat)}
      titleExtra={<ExternalBadge person={chat.peer} />}
      subtitle={<Preview chat={chat} />}
      leading={<ChatAvatar chat={chat} />}
      trailing={
        <View className="min-h-10 items-end gap-0.5">
          <Text size="detail" tone="muted">
            {formatRecent(chat.lastMessage?.createdAt ?? chat.createdAt, now)}
          </Text>
          <View className="flex-row items-center gap-1">
            {chat.muted && (
              <View role="img" aria-label="Muted">
                <Icon name="volume-off" size={16} />
              </View>
            )}
            <CountBadge count={chat.unreadCount} />
          </View>
        </View>
      }
      selected={current}
      onPress={() => onOpen(topicId ? `/chats/${chat.id}?topicId=${topicId}` : `/chats/${chat.id}`)}
    />
  );
});
