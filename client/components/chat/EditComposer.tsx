import { excerptOf, MAX_MESSAGE_LENGTH, type Chat, type Message } from '@muster/contract';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { MentionComposer } from '@/components/mentions';
import { useEditMessage } from '@/hooks/chat/useEditMessage';
import { mentionableIn } from './ChatComposer';
import { ComposerQuote } from './Quote';

/** Takes the composer's place while a message is edited.  */
export function EditComposer({ chat, message, onDone }: { chat: Chat; message: Message; onDone(): void }) {
  const input = useRef<TextInput>(null);
  const { draft, setDraft, save, finish } = useEditMessage(message, onDone);
  // Set only until the field has focus, since a controlled selection fights typing.
  const [selection, setSelection] = useState<{ start: number; end: number } | undefined>({
    start: draft.text.length,
    end: draft.text.length,
  });
  useEffect(() => {
    // After the menu has closed and given focus back to its opener.
    const timer = setTimeout(() => {
      input.current?.focus();
      setSelection(undefined);
    });
    return () => clearTimeout(timer);
  }, []);

  return (
    <MentionComposer
      ref={input}
      {...mentionableIn(chat)}
      draft={draft}
      selection={selection}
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
