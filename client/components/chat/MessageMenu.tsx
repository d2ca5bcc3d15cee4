import type { Message } from '@muster/contract';
import { setStringAsync } from 'expo-clipboard';
import { ActionMenu, type MenuItem } from '@/components/ui';
import type { ShownMessage } from '@/hooks/chat/useChatHistory';
import { useDeleteMessage } from '@/hooks/chat/useDeleteMessage';
import { useMe } from '@/hooks/useMe';
import { openPath } from '@/hooks/useOpen';
import { discardEntry } from '@/services/offline/outbox';
import { toast } from '@/services/toast';

const makeTask = ({ id, conversationId }: Message) =>
  openPath(`/tasks/new?messageId=${id}&conversationId=${conversationId}`);

interface Props {
  message: ShownMessage;
  onReply?(message: Message): void;
  onEdit?(message: Message): void;
  onClose(): void;
}

export function MessageMenu({ message, onReply, onEdit, onClose }: Props) {
  const isOwn = useMe().id === message.sender.id;
  const remove = useDeleteMessage();
  const copy: MenuItem | false = message.body !== '' && {
    label: 'Copy',
    icon: 'content-copy',
    onPress: () => setStringAsync(message.body).then(() => toast.done('Copied'), toast.problem),
  };
  const { unsent } = message;
  return (
    <ActionMenu
      title={isOwn ? 'Your message' : `Message from ${message.sender.name}`}
      onClose={onClose}
      items={
        message.unsent
          ? [
              copy,
              { label: 'Discard', icon: 'delete-outline', destructive: true, onPress: () => discardEntry(unsent!) },
            ]
          : [
              onReply && { label: 'Reply', icon: 'reply', onPress: () => onReply(message) },
              isOwn && onEdit && { label: 'Edit', icon: 'edit', onPress: () => onEdit(message) },
              copy,
              { label: 'Make a task', icon: 'add-task', onPress: () => makeTask(message) },
              isOwn && {
                label: 'Delete',
                icon: 'delete-outline',
                destructive: true,
                onPress: () => remove.run(message.id),
              },
            ]
      }
    />
  );
}
