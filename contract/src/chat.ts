import { z } from 'zod';
import { idParams, idSchema, instantSchema, pageOf, pageQuery, textSchema, type Removed } from './common';
import { personRefSchema, personSchema } from './directory';
import { defineCommands } from './events';
import { defineRoutes } from './route';

export const MAX_GROUP_SIZE = 5000;
export const MAX_MESSAGE_LENGTH = 4000;

export const conversationStream = (conversationId: string) => `conversation:${conversationId}`;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  topicId: idSchema.nullable(),
  /** The message's place in its topic, in commit order, from 1. */
  seq: z.number(),
  senderId: idSchema,
  sender: personRefSchema,
  body: z.string(),
  clientId: z.string(),
  createdAt: instantSchema,
});
export type Message = z.output<typeof messageSchema>;

const memberRoleSchema = z.enum(['member', 'admin']);
export type MemberRole = z.output<typeof memberRoleSchema>;

export const conversationSchema = z.object({
  id: idSchema,
  kind: z.enum(['direct', 'group']),
  name: z.string().nullable(),
  /** The other person in a direct chat. */
  peer: personRefSchema.nullable(),
  createdBy: idSchema,
  createdAt: instantSchema,
  archived: z.boolean(),
  memberCount: z.number(),
  unreadCount: z.number(),
  lastMessage: messageSchema.nullable(),
  /** How far each topic has got and how far the caller has read. General's `topicId` is null. */
  readMarks: z.array(z.object({ topicId: idSchema.nullable(), lastSeq: z.number(), readSeq: z.number() })),
  can: z.object({ manage: z.boolean(), leave: z.boolean() }),
});
export type Chat = z.output<typeof conversationSchema>;

export const countUnread = (marks: Chat['readMarks']) =>
  marks.reduce((sum, mark) => sum + mark.lastSeq - mark.readSeq, 0);

export const memberSchema = z.object({ person: personSchema, role: memberRoleSchema, joinedAt: instantSchema });
export type Member = z.output<typeof memberSchema>;

const memberIdsSchema = z.array(idSchema).max(MAX_GROUP_SIZE, 'A group can have up to 5,000 members');
const memberParams = idParams.extend({ userId: idSchema });

export const newGroupSchema = z.object({
  id: idSchema.optional(),
  kind: z.literal('group'),
  name: textSchema(1, 80),
  memberIds: memberIdsSchema,
});

declare module './events' {
  interface ServerEvents {
    'message:new': Message;
    'conversation:update': Chat | Removed;
  }
}

export const chatRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/conversations',
    summary: "The caller's chats, most recently active first",
    query: pageQuery.extend({ kind: conversationSchema.shape.kind.optional(), q: textSchema(0, 80).optional() }),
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
  members: {
    method: 'GET',
    path: '/conversations/:id/members',
    summary: 'Members, longest-standing first',
    params: idParams,
    query: pageQuery.extend({ q: textSchema(0, 100).default('') }),
    response: pageOf(memberSchema),
  },
  addMembers: {
    method: 'POST',
    path: '/conversations/:id/members',
    summary: 'Adds people by id, department or address',
    params: idParams,
    body: z.object({
      userIds: memberIdsSchema.default([]),
      departments: z.array(textSchema(1, 120)).max(100).default([]),
      emails: z.array(textSchema(1, 254).toLowerCase()).max(MAX_GROUP_SIZE).default([]),
    }),
    response: z.object({ added: z.number(), unknownEmails: z.array(z.string()) }),
  },
  setRole: {
    method: 'PATCH',
    path: '/conversations/:id/members/:userId',
    summary: 'Makes a member an admin, or an admin a member',
    params: memberParams,
    body: z.object({ role: memberRoleSchema }),
  },
  removeMember: {
    method: 'DELETE',
    path: '/conversations/:id/members/:userId',
    summary: 'Removes a member, or leaves',
    params: memberParams,
  },
  messages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'Messages, newest first; General without topicId',
    params: idParams,
    query: pageQuery.extend({ topicId: idSchema.optional() }),
    response: pageOf(messageSchema),
  },
});

export const chatCommands = defineCommands({
  send: {
    event: 'message:send',
    payload: z.object({
      conversationId: idSchema,
      topicId: idSchema.nullish(),
      clientId: textSchema(1, 100),
      body: textSchema(1, MAX_MESSAGE_LENGTH),
    }),
    response: messageSchema,
  },
  read: { event: 'read', payload: z.object({ conversationId: idSchema, messageId: idSchema }) },
});
