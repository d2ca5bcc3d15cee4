import { router } from 'expo-router';
import { PeopleSearch } from '@/components/directory/PeopleSearch';
import { ColumnBody, PageHeader, Screen } from '@/components/ui';
import { useOpenDirectChat } from '@/hooks/chat/useOpenDirectChat';

export function NewChat() {
  const directChat = useOpenDirectChat(router.replace);
  return (
    <Screen header={<PageHeader title="New chat" back="/chats" besideList />}>
      <ColumnBody>
        <PeopleSearch autoFocus rowFor={({ id }) => ({ onPress: () => directChat.run(id) })} />
      </ColumnBody>
    </Screen>
  );
}
