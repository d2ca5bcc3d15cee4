import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { Loaded, Screen } from '@/components/ui';
import { useChat } from '@/hooks/chat/useChat';
import { ChatComposer } from './ChatComposer';
import { ChatHeader } from './ChatHeader';
import { MessageStream } from './MessageStream';

export function ChatPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useChat(id);
  return (
    <Screen header={<ChatHeader chat={query.data} />}>
      <Loaded query={query}>
        {(chat) => (
          <View key={chat.id} className="flex-1">
            <MessageStream chat={chat} topicId={null} />
            <ChatComposer chat={chat} topicId={null} />
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
