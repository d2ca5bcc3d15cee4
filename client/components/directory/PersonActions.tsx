import type { Person } from '@muster/contract';
import { Button, View } from '@/components/ui';
import { useOpenDirectChat } from '@/hooks/chat/useOpenDirectChat';
import { openPath } from '@/hooks/useOpen';
import { PersonCallButtons } from './PersonCallButtons';

export function PersonActions({ person }: { person: Person }) {
  const directChat = useOpenDirectChat();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        icon="chat-bubble-outline"
        label="Message"
        className="grow"
        loading={directChat.isPending}
        onPress={() => directChat.run(person.id)}
      />
      <PersonCallButtons person={person} />
      <Button
        variant="secondary"
        icon="add-task"
        label="Assign task"
        className="grow"
        onPress={() => openPath(`/tasks/new?assigneeUserId=${person.id}`)}
      />
    </View>
  );
}
