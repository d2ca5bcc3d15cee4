import { excerptOf, MAX_MESSAGE_LENGTH, type Chat, type Message } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import { AttachButton, UploadList } from '@/components/files/AttachButton';
import { contentOf, EMPTY_DRAFT, MentionComposer, useMentionDraft } from '@/components/mentions';
import { useDraftUploads } from '@/hooks/chat/useDraftUploads';
import { useAtDesk } from '@/hooks/useWide';
import { topicName } from '@/services/chat/chatCache';
import { messageOutbox } from '@/services/chat/messageOutbox';
import { ComposerQuote } from './Quote';

export const mentionableIn = ({ id, peer }: Chat) => (peer ? { people: [peer] } : { groupId: id });

interface Props {
  chat: Chat;
  topicId: string | null;
  draftName: string;
  reply?: { id: string; original?: Message };
  onReplyEnd(): void;
  ref: Ref<TextInput>;
}

export function ChatComposer({ chat, topicId, draftName, reply, onReplyEnd, ref }: Props) {
  const [draft, setDraft] = useMentionDraft(draftName);
  const uploads = useDraftUploads(`${draftName}:files`);

  const { attachments } = uploads;
  const isAtDesk = useAtDesk();
  const original = reply?.original;

  function send() {
    const { body, mentioned } = contentOf(draft);
    messageOutbox.enqueue({
      conversationId: chat.id,
      topicId,
      clientId: randomUUID(),
      body,
      mentioned,
      attachments,
      replyToId: reply?.id ?? null,
    });
    setDraft(EMPTY_DRAFT);
    uploads.clear();
    onReplyEnd();
  }

  return (
    <MentionComposer
      ref={ref}
      autoFocus={isAtDesk}
      {...mentionableIn(chat)}
      draft={draft}
      onChange={setDraft}
      placeholder={`Message ${chat.peer?.name ?? topicName(chat, topicId)}`}
      maxLength={MAX_MESSAGE_LENGTH}
      ready={!uploads.isBusy && (draft.text.trim() !== '' || attachments.length > 0)}
      leading={<AttachButton uploads={uploads} />}
      onSend={send}
    >
      {reply && (
        <ComposerQuote
          heading={`Replying to ${original?.sender.name ?? 'an earlier message'}`}
          excerpt={original && excerptOf(original)}
          cancelLabel="Cancel reply"
          onCancel={onReplyEnd}
        />
      )}
      <UploadList uploads={uploads} />
    </MentionComposer>
  );
}
