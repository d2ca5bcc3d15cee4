import { conversationStream, excerptOf, messagePath, type Message } from '@muster/contract';
import { membersAmong } from '../../groups';
import { notify, whoSilenced } from '../../notifications';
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

/** Someone who is both mentioned and replied to gets one notification, of a kind that they have switched on. */
export async function notifyOfNewMessage(tx: Tx, message: Message, groupName: string | null): Promise<void> {
  const { conversationId, mentions, quote } = message;
  if (mentions.length > 0) await notifyOfMessage(tx, 'mention', mentions, message, groupName);
  if (!quote) return;
  const repliedTo = [quote.sender.id];
  if (mentions.includes(quote.sender.id) && (await whoSilenced(tx, repliedTo, 'mention')).size === 0) return;
  await notifyOfMessage(tx, 'reply', await membersAmong(tx, conversationId, repliedTo), message, groupName);
}
