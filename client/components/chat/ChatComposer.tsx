import { MAX_MESSAGE_LENGTH, type Chat } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { Composer } from '@/components/ui';
import { useDraft } from '@/hooks/useDraft';
import { chatTitle } from '@/services/chat/chatCache';
import { messageOutbox } from '@/services/chat/messageOutbox';

export function ChatComposer({ chat, topicId }: { chat: Chat; topicId: string | null }) {
  const [text, setText] = useDraft(`chat:${chat.id}:${topicId}`);
  function send() {
    messageOutbox.enqueue({ conversationId: chat.id, topicId, clientId: randomUUID(), body: text.trim() });
    setText('');
  }
  return (
    <Composer
      value={text}
      onChangeText={setText}
      placeholder={`Message ${chatTitle(chat)}`}
      maxLength={MAX_MESSAGE_LENGTH}
      onSend={send}
    />
  );
}
