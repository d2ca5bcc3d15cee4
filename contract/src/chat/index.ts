import * as z from 'zod';
import { MAX_MESSAGE_LENGTH, mentionsSchema, messageSchema } from './messages';
import { baseSchema, idParams, idSchema, instantSchema, pageOf, pageQuery, textSchema, type Removed } from '../common';
import { personRefSchema } from '../directory';
import { memberIdsSchema, memberRoleSchema } from '../groups';
import { defineRoutes } from '../route';

export * from './messages';

export const MAX_TOPICS = 200;
export const GENERAL = 'General';

const topicSchema = z.object({ id: idSchema, conversationId: idSchema, name: z.string(), archived: z.boolean() });
export type Topic = z.output<typeof topicSchema>;

export const conversationSchema = z.object({
  id: idSchema,
  kind: z.enum(['direct', 'group']),
  name: z.string().nullable(),
  /** The other person in a direct chat. */
  peer: personRefSchema.nullable(),
  /** Whether that person's account is disabled, so that nothing can be sent to them. */
  peerDisabled: z.boolean(),
  /** A site's group, whose id is the site's. Nobody created it. */
  isSite: z.boolean(),
  createdBy: idSchema.nullable(),
  createdAt: instantSchema,
  archived: z.boolean(),
  memberCount: z.number(),
  /** The caller's own membership. */
  role: memberRoleSchema,
  joinedAt: instantSchema,
  lastReadAt: instantSchema,
  muted: z.boolean(),
  /** Named topics, oldest first. */
  topics: z.array(topicSchema),
  unreadCount: z.number(),
  lastMessage: messageSchema.nullable(),
  /** How far each topic has got and how far the caller has read. General's `topicId` is null. */
  readMarks: z.array(
    z.object({
      topicId: idSchema.nullable(),
      lastSeq: z.number(),
      readSeq: z.number(),
      /** Deleted messages after `readSeq`, if there are any. They do not count as unread. */
      deletedSeqs: z.array(z.number()).optional(),
    }),
  ),
  can: z.object({ manage: z.boolean(), edit: z.boolean(), leave: z.boolean() }),
});
export type Chat = z.output<typeof conversationSchema>;

export const countUnread = (marks: Chat['readMarks']) =>
  marks.reduce(
    (sum, { lastSeq, readSeq, deletedSeqs = [] }) =>
      sum + lastSeq - readSeq - deletedSeqs.filter((seq) => seq > readSeq && seq <= lastSeq).length,
    0,
  );

const topicNameSchema = textSchema(1, 40).refine(
  (name) => name.toLowerCase() !== GENERAL.toLowerCase(),
  'Every group already has General',
);

export const newGroupSchema = z.object({
  id: idSchema.optional(),
  kind: z.literal('group'),
  name: textSchema(1, 80),
  memberIds: memberIdsSchema,
  firstTopic: topicNameSchema.nullish(),
});

/** How far the caller has read in one topic, sent to each of their devices. */
export interface ReadMark {
  /** The topic's id, or for General the chat's. */
  id: string;
  conversationId: string;
  topicId: string | null;
  readSeq: number;
  readAt: string;
}

declare module '../events' {
  interface ServerEvents {
    'conversation:update': Chat | Removed;
    'readMark:update': ReadMark;
  }
}

export const chatRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/conversations',
    summary:
      "The caller's chats, most recently active first. An empty direct chat is listed only for whoever opened it",
    query: pageQuery.extend({
      kind: conversationSchema.shape.kind.optional(),
      q: textSchema(0, 80).optional(),
      /** Only the chats that have unread messages and are not muted. */
      unread: z.stringbool().optional(),
    }),
    response: pageOf(conversationSchema),
  },
  get: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One chat',
    params: idParams,
    response: conversationSchema,
  },
  create: {
    method: 'POST',
    path: '/conversations',
    summary: 'Opens the direct chat with a person, or creates a group',
    body: z.discriminatedUnion('kind', [z.object({ kind: z.literal('direct'), userId: idSchema }), newGroupSchema]),
    response: conversationSchema,
  },
  setMuted: {
    method: 'PATCH',
    path: '/conversations/:id',
    summary: 'Mutes or unmutes a chat for the caller',
    params: idParams,
    body: z.object({ muted: z.boolean() }),
    response: conversationSchema,
  },
  topics: {
    method: 'GET',
    path: '/conversations/:id/topics',
    summary: 'Named topics, oldest first, archived ones included',
    params: idParams,
    query: pageQuery,
    response: pageOf(topicSchema),
  },
  createTopic: {
    method: 'POST',
    path: '/conversations/:id/topics',
    summary: 'Adds a topic to a group',
    params: idParams,
    body: z.object({ id: idSchema.optional(), name: topicNameSchema }),
    response: topicSchema,
  },
  archiveTopic: {
    method: 'PATCH',
    path: '/conversations/:id/topics/:topicId',
    summary: 'Archives or restores a topic',
    params: idParams.extend({ topicId: idSchema }),
    body: z.object({ archived: z.boolean() }),
    response: topicSchema,
  },
  messages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'Messages, newest first; General without topicId',
    params: idParams,
    query: pageQuery.extend({ topicId: idSchema.optional() }),
    response: pageOf(messageSchema),
  },
  message: { method: 'GET', path: '/messages/:id', summary: 'One message', params: idParams, response: messageSchema },
  editMessage: {
    method: 'PATCH',
    path: '/messages/:id',
    summary: "Changes the text of the caller's own message. Without mentions, they stay as they were",
    params: idParams,
    body: z.object({ body: textSchema(0, MAX_MESSAGE_LENGTH), mentions: mentionsSchema.optional(), base: baseSchema }),
    response: messageSchema,
  },
  deleteMessage: {
    method: 'DELETE',
    path: '/messages/:id',
    summary: "Erases the text and files of the caller's own message",
    params: idParams,
    response: messageSchema,
  },
});
