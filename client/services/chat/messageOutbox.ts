import { chatCommands } from '@muster/contract';
import type { z } from 'zod';
import { outboxKind } from '@/services/offline/outbox';
import { sendCommand } from '@/services/realtime/socket';
import { storeMessage } from './chatCache';

export type MessageDraft = z.input<typeof chatCommands.send.payload>;

export const messageOutbox = outboxKind<MessageDraft>('message', async (draft) =>
  storeMessage(await sendCommand(chatCommands.send, draft)),
);
