import { useState } from 'react';
import { TabHeader } from '@/components/shell/TabHeader';
import { ActionMenu, IconButton, PagedList, Screen, SearchField, View } from '@/components/ui';
import { useChatSearch } from '@/hooks/chat/useChatSearch';
import { useDebounced } from '@/hooks/useDebounced';
import { openPath, useOpen } from '@/hooks/useOpen';
import { ChatRow } from './ChatRow';

export function ChatList() {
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
        renderItem={({ item }) => <ChatRow chat={item} current={isOpen(`/chats/${item.id}`)} onOpen={open} />}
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
