import type { Person } from '@muster/contract';
import { View } from 'react-native';
import { PersonCallButtons } from '@/components/calls/PersonCallButtons';
import { Button } from '@/components/ui';
import { useOpenDirectChat } from '@/hooks/chat/useOpenDirectChat';
import { openPath } from '@/hooks/useOpen';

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
      <PersonCallButtons person={person} />
      <Button
        kind="secondary"
        icon="add-task"
        label="Assign task"
        className="grow"
        onPress={() => openPath(`/tasks/new?assigneeUserId=${person.id}`)}
      />
    </View>
  );
}
