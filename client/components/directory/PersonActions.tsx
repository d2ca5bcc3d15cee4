import type { Person } from '@muster/contract';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { useOpenDirectChat } from '@/hooks/chat/useOpenDirectChat';

export function PersonActions({ person }: { person: Person }) {
  const directChat = useOpenDirectChat();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        icon="chat-bubble-outline"
        label="Message"
        className="grow"
        busy={directChat.isPending}
        onPress={() => directChat.run(person.id)}
      />
    </View>
  );
}
