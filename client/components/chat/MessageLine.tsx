import { MESSAGE_DELETED } from '@muster/contract';
import { memo } from 'react';
import { Platform } from 'react-native';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { AttachmentList } from '@/components/files/AttachmentList';
import { RichText } from '@/components/mentions';
import { TaskChatCard } from '@/components/tasks/detail/TaskChatCard';
import { Avatar, Holdable, Icon, Text, Touchable, View } from '@/components/ui';
import type { ShownMessage } from '@/hooks/chat/useChatHistory';
import { retryEntry, type OutboxEntry } from '@/services/offline/outbox';
import { formatClock } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { Quote } from './Quote';

function Failure({ entry }: { entry: OutboxEntry }) {
  return (
    <Touchable onPress={() => retryEntry(entry)} className="min-h-11 justify-center">
      <Text size="detail" weight="medium" tone="danger">
        failed – tap to retry
      </Text>
      <Text size="detail" tone="muted">
        {entry.problem?.message}
      </Text>
    </Touchable>
  );
}

function Content({ message, onQuote }: Pick<Props, 'message' | 'onQuote'>) {
  const { body, mentioned, quote, replyToId, attachments, taskId, unsent } = message;
  if (message.callId) {
    return (
      <View className="flex-row items-center gap-2">
        <Icon name="call-end" size={18} />
        <Text tone="muted">{body}</Text>
      </View>
    );
  }
  return (
    <>
      {quote && (
        <Touchable onPress={() => onQuote(replyToId!)} className="min-h-11 flex-row items-center">
          <Quote heading={quote.sender.name} excerpt={quote.excerpt} />
        </Touchable>
      )}
      {body !== '' && <RichText text={body} mentioned={mentioned} tone={unsent ? 'muted' : 'ink'} />}
      <AttachmentList attachments={attachments} />
      {taskId && <TaskChatCard key={taskId} taskId={taskId} />}
      {unsent?.problem && <Failure entry={unsent} />}
    </>
  );
}

interface Props {
  message: ShownMessage;
  isMarked?: boolean;
  /** In place of the time of day. */
  when?: string;
  onMenu(message: ShownMessage): void;
  onQuote(originalId: string): void;
}

export const MessageLine = memo(function MessageLine({ message, isMarked, when, onMenu, onQuote }: Props) {
  const { sender, deleted } = message;
  const openMenu = () => !deleted && onMenu(message);
  const status = message.unsent
    ? !message.unsent.problem && 'sending'
    : joinDetails(when ?? formatClock(message.createdAt), message.editedAt && !deleted && 'edited');
  return (
    // Not a button, since it holds links and buttons: a keyboard gets "…", and a screen reader an action on the name.
    <Holdable onLongPress={openMenu} className={`group flex-row gap-3 px-4 py-2 ${isMarked ? 'bg-field' : ''}`}>
      <Avatar of={sender} size={40} />
      <View className="max-w-[760px] flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text
            weight="medium"
            numberOfLines={1}
            className="shrink"
            accessibilityActions={[{ name: 'longpress', label: 'Message actions' }]}
            onAccessibilityAction={openMenu}
          >
            {sender.name}
          </Text>
          <ExternalBadge person={sender} />
          <Text size="detail" tone="muted">
            {status}
          </Text>
        </View>
        {deleted ? (
          <Text tone="muted" className="italic">
            {MESSAGE_DELETED}
          </Text>
        ) : (
          <Content message={message} onQuote={onQuote} />
        )}
      </View>
      {Platform.OS === 'web' && !deleted && (
        <Touchable
          aria-label="Message actions"
          onPress={openMenu}
          className="absolute right-2 top-0 h-11 w-11 items-center justify-center rounded-full bg-field opacity-0 focus:opacity-100 group-hover:opacity-100"
        >
          <Icon name="more-horiz" />
        </Touchable>
      )}
    </Holdable>
  );
});
