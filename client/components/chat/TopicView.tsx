import type { Chat, Message } from '@muster/contract';
import { useRef, useState } from 'react';
import { type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text, View } from '@/components/ui';
import { useChatHistory, type ShownMessage } from '@/hooks/chat/useChatHistory';
import { useMessageById } from '@/hooks/chat/useMessageById';
import { useDraft } from '@/hooks/useDraft';
import { draftPrefix } from '@/services/chat/chatCache';
import { ChatComposer } from './ChatComposer';
import { EditComposer } from './EditComposer';
import { MessageMenu } from './MessageMenu';
import { MessageStream } from './MessageStream';

interface Props {
  chat: Chat;
  topicId: string | null;
  /** The message that a link or a quote points to. */
  linkedId?: string;
}

/** One topic's messages and its composer. Key it by chat and topic, so that drafts never cross. */
export function TopicView({ chat, topicId, linkedId }: Props) {
  const { bottom } = useSafeAreaInsets();
  const history = useChatHistory(chat.id, topicId);
  const draftName = `${draftPrefix(chat.id)}${topicId}`;
  const input = useRef<TextInput>(null);
  const [replyToId, setReplyToId] = useDraft(`${draftName}:reply`);
  const original = useMessageById(replyToId, history.items);
  const [chosen, setChosen] = useState<ShownMessage>();
  const [edited, setEdited] = useState<Message>();
  const topic = chat.topics.find(({ id }) => id === topicId);
  const isArchived = chat.archived || topic?.archived;
  const whyClosed = isArchived
    ? `This ${chat.archived ? 'group' : 'topic'} is archived. It can be read but not written in.`
    : chat.peerDisabled && `${chat.peer?.name}’s account is disabled, so they cannot get messages.`;
  const isUnknown = topicId !== null && !topic;

  function reply({ id }: Message) {
    setReplyToId(id);
    // The menu gives focus back to its opener as it closes.
    setTimeout(() => input.current?.focus());
  }

  return (
    <View className="flex-1">
      <MessageStream
        chat={chat}
        topicId={topicId}
        history={history}
        linkedId={linkedId}
        canWrite={!whyClosed}
        onMenu={setChosen}
      />
      {edited && <EditComposer key={edited.id} chat={chat} message={edited} onDone={() => setEdited(undefined)} />}
      {/* Hidden rather than unmounted during an edit, so that an upload carries on. */}
      <View style={edited && { display: 'none' }}>
        {whyClosed ? (
          <View className="bg-field p-4" style={{ paddingBottom: 16 + bottom }}>
            <Text tone="muted" className="text-center">
              {whyClosed}
            </Text>
          </View>
        ) : isUnknown ? null : (
          <ChatComposer
            ref={input}
            chat={chat}
            topicId={topicId}
            draftName={draftName}
            reply={replyToId ? { id: replyToId, original } : undefined}
            onReplyEnd={() => setReplyToId('')}
          />
        )}
      </View>
      {chosen && (
        <MessageMenu
          message={chosen}
          onReply={whyClosed || edited ? undefined : reply}
          onEdit={isArchived || chosen.callId || edited ? undefined : setEdited}
          onClose={() => setChosen(undefined)}
        />
      )}
    </View>
  );
}
