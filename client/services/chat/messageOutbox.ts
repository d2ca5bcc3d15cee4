import { chatCommands, type Message } from '@muster/contract';
import { outboxKind } from '@/services/offline/outbox';
import { sendCommand } from '@/services/realtime/socket';
import { storeMessage } from './chatCache';
import type { Named } from './richText';

/** Holds enough to draw the message while it waits. */
export type UnsentMessage = Pick<
  Message,
  'conversationId' | 'topicId' | 'clientId' | 'body' | 'replyToId' | 'attachments'
> & { mentioned: Named[] };

export const messageOutbox = outboxKind<UnsentMessage>('message', async ({ attachments, mentioned, ...draft }) => {
  const ids = { fileIds: attachments.map(({ fileId }) => fileId), mentions: mentioned.map(({ id }) => id) };
  storeMessage(await sendCommand(chatCommands.send, { ...draft, ...ids }));
});
