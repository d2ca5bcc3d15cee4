import type { UserRow } from '../directory';
import type { Flag } from '../platform';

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
  callId: string | null;
  clientId: string;
  createdAt: number;
  editedAt: number | null;
  deleted: Flag;
}

export type MessageWithSender = MessageRow & Pick<UserRow, 'name' | 'photoFileId' | 'isExternal'>;

declare module '../platform/database/store' {
  interface Tables {
    topics: TopicRow;
    readMarks: { userId: string; topicId: string; seq: number; readAt: number };
    messages: MessageRow;
  }
}
