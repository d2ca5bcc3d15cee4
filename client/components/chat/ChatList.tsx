import { excerptOf, type Chat } from '@muster/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { TabHeader } from '@/components/shell/TabHeader';
import { ActionMenu, CountBadge, Icon, IconButton, PagedList, Row, Screen, SearchField, Text } from '@/components/ui';
import { useChatSearch } from '@/hooks/chat/useChatSearch';
import { useDebounced } from '@/hooks/useDebounced';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { openPath, useOpen } from '@/hooks/useOpen';
import { chatTitle, topicName } from '@/services/chat/chatCache';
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

export function ChatList() {
  const me = useMe();
  const now = useNow();
  const { open, isOpen } = useOpen();
  const [typed, setTyped] = useState('');
  const [isAdding, setAdding] = useState(false);
  const q = useDebounced(typed.trim());
  const chats = useChatSearch(q);
  const directory = { label: 'Open Directory', onPress: () => openPath('/directory') };

  return (
    <Screen
      list
      header={
        <TabHeader title="Chats">
          <IconButton name="add" label="New chat or group" onPress={() => setAdding(true)} />
        </TabHeader>
      }
    >
      <View className="px-4 pb-2">
        <SearchField placeholder="Search" label="Search chats" maxLength={80} value={typed} onChangeText={setTyped} />
      </View>
      <PagedList
        query={chats}
        items={chats.items}
        keyExtractor={(chat) => chat.id}
        empty={
          q
            ? { icon: 'search-off', title: `No chat matches “${q}”`, action: directory }
            : { icon: 'chat-bubble-outline', title: 'No chats yet — find a colleague in Directory.', action: directory }
        }
        renderItem={({ item: chat }) => (
          <Row
            title={chatTitle(chat)}
            titleExtra={<ExternalBadge person={chat.peer} />}
            subtitle={previewOf(chat, me.id)}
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
            current={isOpen(`/chats/${chat.id}`)}
            onPress={() => open(`/chats/${chat.id}`)}
          />
        )}
      />
      {isAdding && (
        <ActionMenu
          title="Start a conversation"
          onClose={() => setAdding(false)}
          items={[
            { label: 'New chat', icon: 'person-outline', onPress: () => open('/chats/new') },
            { label: 'New group', icon: 'people-outline', onPress: () => open('/chats/new-group') },
          ]}
        />
      )}
    </Screen>
  );
}
