import * as z from 'zod';
import { idSchema, instantSchema, textSchema } from '../common';
import { personRefSchema } from '../directory';
import { defineCommands } from '../events';
import { attachmentSchema, fileIdsSchema } from '../files';

export const MAX_MESSAGE_LENGTH = 4000;
const MAX_MENTIONS = 100;
export const MESSAGE_DELETED = 'Message deleted';
const EXCERPT_LENGTH = 200;

export const mentionsSchema = z.array(idSchema).max(MAX_MENTIONS, `Mention at most ${MAX_MENTIONS} people`);

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  topicId: idSchema.nullable(),
  /** The message's place in its topic, in commit order, from 1. */
  seq: z.number(),
  senderId: idSchema,
  sender: personRefSchema,
  body: z.string(),
  attachments: z.array(attachmentSchema),
  replyToId: idSchema.nullable(),
  /** The message replied to, as it is now. */
  quote: z.object({ sender: personRefSchema, excerpt: z.string() }).nullable(),
  mentions: z.array(idSchema),
  /** The same people with their names, which the body holds as "@Name". */
  mentioned: z.array(personRefSchema),
  /** The task whose card is drawn under the message. */
  taskId: idSchema.nullable(),
  /** The call that this message stands for, because someone missed it. */
  callId: idSchema.nullable(),
  clientId: z.string(),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  deleted: z.boolean(),
});
export type Message = z.output<typeof messageSchema>;

/** What stands for a message in a preview, a quote or a notification. */
export function excerptOf({ body, attachments, deleted }: Pick<Message, 'body' | 'attachments' | 'deleted'>): string {
  if (deleted) return MESSAGE_DELETED;
  const text = body || attachments.map((file) => file.name).join(', ');
  return [...text.replace(/\s+/g, ' ')].slice(0, EXCERPT_LENGTH).join('');
}

/** The path in the app that opens a message in its chat and topic. */
export const messagePath = ({ id, conversationId, topicId }: Pick<Message, 'id' | 'conversationId' | 'topicId'>) =>
  `/chats/${conversationId}?${topicId ? `topicId=${topicId}&` : ''}messageId=${id}` as const;

/** Writing in a topic reads it. A task's card or a missed call is posted from elsewhere, so it leaves unread messages unread. */
export const isReadBySending = ({ seq, taskId, callId }: Pick<Message, 'seq' | 'taskId' | 'callId'>, readSeq: number) =>
  !(taskId || callId) || readSeq === seq - 1;

declare module '../events' {
  interface ServerEvents {
    'message:new': Message;
    'message:update': Message;
  }
}

export const chatCommands = defineCommands({
  send: {
    event: 'message:send',
    payload: z.object({
      conversationId: idSchema,
      topicId: idSchema.nullish(),
      clientId: textSchema(1, 100),
      body: textSchema(0, MAX_MESSAGE_LENGTH),
      replyToId: idSchema.nullish(),
      mentions: mentionsSchema.optional(),
      fileIds: fileIdsSchema.optional(),
    }),
    response: messageSchema,
  },
  read: { event: 'read', payload: z.object({ conversationId: idSchema, messageId: idSchema }) },
});
