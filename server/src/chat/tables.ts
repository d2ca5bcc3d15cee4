import type { MemberRole } from '@muster/contract';
import type { Generated } from 'kysely';
import type { UserRow } from '../directory';
import type { Flag } from '../platform';

export interface ConversationRow {
  id: string;
  kind: 'direct' | 'group';
  name: string | null;
  /** For a direct chat, its two people's ids in order. Being unique, it keeps each pair to one chat. */
  pair: string | null;
  createdBy: string;
  createdAt: number;
  archived: Flag;
  memberCount: number;
  lastMessageId: string | null;
  activeAt: number;
}

/** General is stored as a topic too, under its conversation's id. */
export interface TopicRow {
  id: string;
  conversationId: string;
  name: string;
  archived: Flag;
  createdAt: number;
}

export interface MessageRow {
  id: string;
  conversationId: string;
  topicId: string;
  seq: number;
  senderId: string;
  body: string;
  /** JSON lists: of attachments, and of the ids of the people mentioned. */
  attachments: string;
  mentions: string;
  replyToId: string | null;
  taskId: string | null;
  clientId: string;
  createdAt: number;
  editedAt: number | null;
  deleted: Flag;
}

/** A message with its sender, who is loaded in the same query. */
export type SentMessage = MessageRow & Pick<UserRow, 'name' | 'photoFileId' | 'isExternal'>;

declare module '../platform/database/store' {
  interface Tables {
    conversations: ConversationRow;
    memberships: { conversationId: string; userId: string; role: MemberRole; joinedAt: number; muted: Generated<Flag> };
    topics: TopicRow;
    readMarks: { userId: string; topicId: string; seq: number; readAt: number };
    messages: MessageRow;
  }
}
