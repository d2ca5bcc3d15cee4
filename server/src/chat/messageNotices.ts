import { excerptOf, messagePath, type Message } from '@muster/contract';
import { notify } from '../notifications';
import { inBatches, type Scope, type Tx } from '../platform';
import { activeMembers } from './access';

/** Keeps the order. Others are left out, not refused: someone may leave while a message waits to be sent. */
export async function membersAmong(scope: Scope, conversationId: string, userIds: string[]): Promise<string[]> {
  const wanted = [...new Set(userIds)];
  const rows = await inBatches(wanted, (ids) =>
    activeMembers(scope, conversationId).select('userId').where('userId', 'in', ids).execute(),
  );
  return wanted.filter((id) => rows.some((row) => row.userId === id));
}

const DEEDS = { mention: 'mentioned you', reply: 'replied to you' };

export const notifyOfMessage = (
  tx: Tx,
  kind: keyof typeof DEEDS,
  userIds: string[],
  message: Message,
  groupName: string | null,
) =>
  notify(tx, userIds, {
    kind,
    actorId: message.senderId,
    targetType: 'message',
    targetId: message.id,
    containerId: message.conversationId,
    title: `${message.sender.name} ${DEEDS[kind]}${groupName ? ` in ${groupName}` : ''}`,
    body: excerptOf(message),
    link: messagePath(message),
    mailIfUnseen: kind === 'mention',
  });
