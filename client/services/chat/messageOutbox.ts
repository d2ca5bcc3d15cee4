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

const inputFor = ({ attachments, mentioned, ...draft }: UnsentMessage) => ({
  ...draft,
  fileIds: attachments.map(({ fileId }) => fileId),
  mentions: mentioned.map(({ id }) => id),
});

export const messageOutbox = outboxKind<UnsentMessage>(
  'message',
  async (message) => storeMessage(await sendCommand(chatCommands.send, inputFor(message))),
  (message) => ({ call: { name: chatCommands.send.event, input: inputFor(message) } }),
);
