import { conversationStream, excerptOf, messagePath, type Message } from '@muster/contract';
import { notify } from '../../notifications';
import { publishPerViewer, type Tx } from '../../platform';

export const publishConversation = (tx: Tx, id: string) =>
  publishPerViewer(tx, conversationStream(id), 'conversation:update', id);

const VERBS = { mention: 'mentioned you', reply: 'replied to you' };

export const notifyOfMessage = (
  tx: Tx,
  kind: keyof typeof VERBS,
  userIds: string[],
  message: Message,
  groupName: string | null,
) =>
  notify(tx, userIds, {
    kind,
    actor: { kind: 'user', id: message.senderId },
    targetType: 'message',
    targetId: message.id,
    containerId: message.conversationId,
    title: `${message.sender.name} ${VERBS[kind]}${groupName ? ` in ${groupName}` : ''}`,
    body: excerptOf(message),
    link: messagePath(message),
    mailIfUnseen: kind === 'mention',
  });
