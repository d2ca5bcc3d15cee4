import { useLocalSearchParams } from 'expo-router';
import { OngoingCallBar } from '@/components/calls/OngoingCallBar';
import { Loaded, Screen } from '@/components/ui';
import { useChat } from '@/hooks/chat/useChat';
import { ChatHeader } from './ChatHeader';
import { TopicBar } from './TopicBar';
import { TopicView } from './TopicView';

export function ChatPage() {
  const {
    id,
    topicId: wantedTopicId,
    messageId,
  } = useLocalSearchParams<{ id: string; topicId?: string; messageId?: string }>();
  const query = useChat(id);
  const topicId = wantedTopicId || null;
  return (
    <Screen header={<ChatHeader chat={query.data} />}>
      <Loaded query={query}>
        {(chat) => (
          <>
            {chat.kind === 'group' && <TopicBar group={chat} topicId={topicId} />}
            {chat.kind === 'group' && <OngoingCallBar group={chat} />}
            <TopicView key={chat.id + topicId} chat={chat} topicId={topicId} linkedId={messageId} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
