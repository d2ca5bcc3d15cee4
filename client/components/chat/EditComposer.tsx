import { chatRoutes, excerptOf, MAX_MESSAGE_LENGTH, type Chat, type Message } from '@muster/contract';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { contentOf, EMPTY_DRAFT, MentionComposer, useMentionDraft, type MentionDraft } from '@/components/mentions';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { draftPrefix, storeRevision } from '@/services/chat/chatCache';
import { mentionableIn } from './ChatComposer';
import { ComposerQuote } from './Quote';

/** Takes the composer's place while a message is edited. An unfinished edit is there again when Edit is next chosen. */
export function EditComposer({ chat, message, onDone }: { chat: Chat; message: Message; onDone(): void }) {
  const input = useRef<TextInput>(null);
  const [unfinished, keep] = useMentionDraft(`${draftPrefix(chat.id)}edit:${message.id}`);
  const [draft, setDraft] = useState<MentionDraft>(
    unfinished.text ? unfinished : { text: message.body, people: message.mentioned },
  );

  function finish() {
    keep(EMPTY_DRAFT);
    onDone();
  }
  const save = useAction(async () => {
    const { body, mentions } = contentOf(draft);
    storeRevision(await api(chatRoutes.editMessage, { params: { id: message.id }, body: { body, mentions } }));
    finish();
  });
  // After the menu has closed and given focus back to its opener.
  useEffect(() => void setTimeout(() => input.current?.focus()), []);

  return (
    <MentionComposer
      ref={input}
      {...mentionableIn(chat)}
      draft={draft}
      onChange={(next) => (setDraft(next), keep(next))}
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
