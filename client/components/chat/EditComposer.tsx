import { excerptOf, MAX_MESSAGE_LENGTH, type Chat, type Message } from '@muster/contract';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { MentionComposer } from '@/components/mentions';
import { useEditMessage } from '@/hooks/chat/useEditMessage';
import { mentionableIn } from './ChatComposer';
import { ComposerQuote } from './Quote';

/** Takes the composer's place while a message is edited.  */
export function EditComposer({ chat, message, onDone }: { chat: Chat; message: Message; onDone(): void }) {
  const input = useRef<TextInput>(null);
  const { draft, setDraft, save, finish } = useEditMessage(message, onDone);
  // After the menu has closed and given focus back to its opener.
  useEffect(() => void setTimeout(() => input.current?.focus()), []);

  return (
    <MentionComposer
      ref={input}
      {...mentionableIn(chat)}
      draft={draft}
      onChange={setDraft}
      placeholder="Edit message"
      maxLength={MAX_MESSAGE_LENGTH}
      ready={!save.isPending && (draft.text.trim() !== '' || message.attachments.length > 0)}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && finish()}
      onSend={save.run}
    >
      <ComposerQuote heading="Editing" excerpt={excerptOf(message)} cancelLabel="Cancel edit" onCancel={finish} />
    </MentionComposer>
  );
}
