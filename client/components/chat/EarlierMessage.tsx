import type { Message } from '@muster/contract';
import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { IconButton, SectionLabel } from '@/components/ui';
import type { ShownMessage } from '@/hooks/chat/useChatHistory';
import { useMessageById } from '@/hooks/chat/useMessageById';
import { useMarkSeen } from '@/hooks/notifications/useMarkSeen';
import { useNow } from '@/hooks/useNow';
import { formatMoment } from '@/utils/dates';
import { MessageLine } from './MessageLine';

interface Props extends Pick<Message, 'id' | 'conversationId'> {
  onMenu(message: ShownMessage): void;
  onQuote(originalId: string): void;
}

/** A linked message that lies before the loaded history, shown above it rather than by loading all that came since. */
export function EarlierMessage({ id, conversationId, ...actions }: Props) {
  const now = useNow();
  const message = useMessageById(id, []);
  useMarkSeen([id]);
  if (message?.conversationId !== conversationId) return null;
  return (
    <View className="mx-4 my-1 max-h-[45%] overflow-hidden rounded-xl bg-card">
      <View className="flex-row items-center pl-4">
        <SectionLabel className="flex-1">Earlier message</SectionLabel>
        <IconButton
          name="close"
          size={20}
          colour="muted"
          label="Close earlier message"
          onPress={() => router.setParams({ messageId: undefined })}
        />
      </View>
      <ScrollView>
        <MessageLine message={message} when={formatMoment(message.createdAt, now)} {...actions} />
      </ScrollView>
    </View>
  );
}
